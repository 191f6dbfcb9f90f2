/** Recomputes the engine's derived figures from its amounts, and decides which value to show. */
import type { Account } from '../api/account';
import type { PerformanceStats } from '../api/performance';
import type { Position } from '../api/position';
import type { RiskSnapshot } from '../api/risk';

export interface CheckedFigure {
  /** The value to show. Null is unknown or undefined, and is shown as a dash. */
  value: number | null;
  /** The engine's value as sent, when it disagrees with the recomputed `value`. */
  conflictingValue: number | null;
}

const UNKNOWN_FIGURE: CheckedFigure = { value: null, conflictingValue: null };
const FLOAT_TOLERANCE = 1e-9;
const MAX_DECIMALS = 9;
/** Engines divide by different bases, such as the previous or the current equity. */
const BASE_TOLERANCE_RATIO = 0.25;

/** The largest error of `value` if it was rounded, to no fewer than `minDecimals` decimals. */
function getRoundingError(value: number, minDecimals: number): number {
  let decimals = minDecimals;
  while (decimals < MAX_DECIMALS && Number(value.toFixed(decimals)) !== value) decimals += 1;
  return 0.5 / 10 ** decimals + FLOAT_TOLERANCE;
}

function divideOrNull(dividend: number, divisor: number): number | null {
  const quotient = dividend / divisor;
  return Number.isFinite(quotient) ? quotient : null;
}

function acceptFigure(value: number | null): CheckedFigure {
  return { value, conflictingValue: null };
}

/** Compares `engineValue`, a percent or a fraction, with `expectedPercent`. */
function checkPercent(
  engineValue: number,
  expectedPercent: number,
  { minDecimals, inputError }: { minDecimals: number; inputError: number },
): CheckedFigure {
  const isFraction =
    Math.abs(engineValue * 100 - expectedPercent) < Math.abs(engineValue - expectedPercent);
  const percent = isFraction ? engineValue * 100 : engineValue;
  const roundingError = isFraction
    ? getRoundingError(engineValue, minDecimals + 2) * 100
    : getRoundingError(engineValue, minDecimals);
  return Math.abs(percent - expectedPercent) <= roundingError + inputError
    ? acceptFigure(percent)
    : { value: expectedPercent, conflictingValue: engineValue };
}

/** Compares `engineValue`, a percent or a fraction, with `amount / base`. */
function checkRatio(engineValue: number | null, amount: number, base: number): CheckedFigure {
  const expectedPercent = divideOrNull(amount * 100, base);
  if (engineValue === null || expectedPercent === null) return acceptFigure(engineValue);
  return checkPercent(engineValue, expectedPercent, {
    minDecimals: 0,
    inputError: Math.abs(expectedPercent) * BASE_TOLERANCE_RATIO,
  });
}

/** The engine's value even in a conflict, multiplied by 100 only if it proved to be a fraction. */
function getEnginePercent({ value, conflictingValue }: CheckedFigure): number | null {
  return conflictingValue ?? value;
}

export function checkDailyPnlPercent({ dailyPnlPct, dailyPnl, equity }: Account): CheckedFigure {
  return checkRatio(dailyPnlPct, dailyPnl, equity - dailyPnl);
}

export function getDailyPnlPercent(account: Account): number | null {
  return getEnginePercent(checkDailyPnlPercent(account));
}

export function checkExposurePercent(risk: RiskSnapshot, equity: number): CheckedFigure {
  return checkRatio(risk.exposurePct, risk.exposure, equity);
}

/** Returns null without `equity`, because the unit of `exposurePct` is then unknown. */
export function getExposurePercent(risk: RiskSnapshot, equity: number | undefined): number | null {
  return equity === undefined ? null : getEnginePercent(checkExposurePercent(risk, equity));
}

/** A price under 1 is quoted to at least four decimals. */
function getPriceRoundingError(price: number): number {
  return getRoundingError(price, Math.abs(price) < 1 ? 4 : 2);
}

export function checkUnrealizedPnlPercent(position: Position): CheckedFigure {
  const { avgPrice, lastPrice, marketValue, unrealizedPnl, unrealizedPnlPct } = position;
  if (unrealizedPnlPct === null || avgPrice === 0) return UNKNOWN_FIGURE;
  const direction = position.side === 'short' ? -1 : 1;

  if (avgPrice === null || lastPrice === null) {
    if (marketValue === null || unrealizedPnl === null) return UNKNOWN_FIGURE;
    const costBasis = marketValue - direction * unrealizedPnl;
    return acceptFigure(getEnginePercent(checkRatio(unrealizedPnlPct, unrealizedPnl, costBasis)));
  }

  const priceError =
    getPriceRoundingError(lastPrice) +
    getPriceRoundingError(avgPrice) * Math.abs(lastPrice / avgPrice);
  return checkPercent(unrealizedPnlPct, (direction * (lastPrice - avgPrice) * 100) / avgPrice, {
    minDecimals: 1,
    inputError: Math.abs((priceError * 100) / avgPrice),
  });
}

/** The result is in percent. */
export function checkWinRate({ winRate, wins, trades }: PerformanceStats): CheckedFigure {
  if (winRate === null || trades === 0) return UNKNOWN_FIGURE;
  return checkPercent(winRate, (wins * 100) / trades, { minDecimals: 0, inputError: 0 });
}

export function getAverageWinner({ wins, avgWinner }: PerformanceStats): number | null {
  return wins === 0 ? null : avgWinner;
}

export function getAverageLoser({ losses, avgLoser }: PerformanceStats): number | null {
  return losses === 0 ? null : avgLoser;
}

/** Both averages as formula inputs, or null if a required one is unknown. */
function getAverages(stats: PerformanceStats): { winner: number; loser: number } | null {
  const winner = stats.wins === 0 ? 0 : stats.avgWinner;
  const loser = stats.losses === 0 ? 0 : stats.avgLoser;
  return winner === null || loser === null ? null : { winner, loser };
}

export function checkProfitFactor(stats: PerformanceStats): CheckedFigure {
  const { profitFactor, wins, losses } = stats;
  if (profitFactor === null || losses === 0) return UNKNOWN_FIGURE;
  const averages = getAverages(stats);
  if (!averages) return acceptFigure(profitFactor);

  const grossLoss = Math.abs(losses * averages.loser);
  const expected = divideOrNull(wins * averages.winner, grossLoss);
  if (expected === null) return UNKNOWN_FIGURE;
  const inputError =
    (wins * getRoundingError(averages.winner, 2) +
      losses * getRoundingError(averages.loser, 2) * expected) /
    grossLoss;
  return Math.abs(profitFactor - expected) <= getRoundingError(profitFactor, 1) + inputError
    ? acceptFigure(profitFactor)
    : { value: expected, conflictingValue: profitFactor };
}

export function checkExpectancy(stats: PerformanceStats): CheckedFigure {
  const { expectancy, trades, wins, losses } = stats;
  if (expectancy === null || trades === 0) return UNKNOWN_FIGURE;
  const averages = getAverages(stats);
  if (!averages) return acceptFigure(expectancy);

  // The published formula counts a break-even trade as an average loser; the mean counts it as 0.
  const expected = (wins * averages.winner + (trades - wins) * averages.loser) / trades;
  const mean = (wins * averages.winner + losses * averages.loser) / trades;
  // An engine can also apply the formula to its rounded win rate.
  const winRate = (checkWinRate(stats).value ?? (wins * 100) / trades) / 100;
  const roundedExpected = winRate * averages.winner + (1 - winRate) * averages.loser;
  const tolerance =
    getRoundingError(expectancy, 0) +
    getRoundingError(averages.winner, 2) +
    getRoundingError(averages.loser, 2);
  const candidates = [expected, mean, roundedExpected];
  return candidates.some((candidate) => Math.abs(expectancy - candidate) <= tolerance)
    ? acceptFigure(expectancy)
    : { value: expected, conflictingValue: expectancy };
}
