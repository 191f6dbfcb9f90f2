import type { Problem } from './validation';

const AMOUNT_FIELD_PATTERN =
  /(?:equity|cash|buyingPower|pnl|qty|marketValue|exposure|dailyLoss\w+|expectancy|avgWinner|avgLoser)$/i;
/** A number other than a lone 0, with any separators between its digits. */
const NUMBER_PATTERN = /\d(?:[.,\s]?\d)+|[1-9]/g;

/** Replaces the numbers in a problem about a balance, P/L or quantity, for Hide amounts. */
export function maskProblemAmounts(problem: Problem, mask: string): Problem {
  if (!AMOUNT_FIELD_PATTERN.test(problem.path)) return problem;
  return {
    path: problem.path,
    expected: problem.expected.replace(NUMBER_PATTERN, mask),
    received: problem.received.replace(NUMBER_PATTERN, mask),
  };
}
