import {
  checkDailyPnlPercent,
  checkExpectancy,
  checkExposurePercent,
  checkProfitFactor,
  checkUnrealizedPnlPercent,
  checkWinRate,
  type CheckedFigure,
} from '@/model/figures/displayChecks';
import type { PerformanceStats } from '@/model/api/performance';
import { createOutcome, NO_DATA_OUTCOME, type CheckOutcome } from './report';
import type { EndpointProbes } from './sendProbe';

const EXPECTED_VALUE_DECIMALS = 4;

type FigureEntry = [path: string, figure: CheckedFigure];

function getPerformanceFigures(stats: PerformanceStats): FigureEntry[] {
  const winRate = checkWinRate(stats);
  return [
    // The check's result is in percent, and the API's unit is a fraction.
    [
      '/performance winRate',
      { ...winRate, value: winRate.value === null ? null : winRate.value / 100 },
    ],
    ['/performance profitFactor', checkProfitFactor(stats)],
    ['/performance expectancy', checkExpectancy(stats)],
  ];
}

function getFigures({ account, positions, risk, performance }: EndpointProbes): FigureEntry[] {
  const figures: FigureEntry[] = [];
  if (account?.model) figures.push(['/account dailyPnlPct', checkDailyPnlPercent(account.model)]);
  if (account?.model && risk?.model) {
    figures.push(['/risk exposurePct', checkExposurePercent(risk.model, account.model.equity)]);
  }
  if (performance?.model) figures.push(...getPerformanceFigures(performance.model));
  for (const position of positions?.model?.items ?? []) {
    const path = `/positions ${position.symbol} unrealizedPnlPct`;
    figures.push([path, checkUnrealizedPnlPercent(position)]);
  }
  return figures;
}

export function checkDerivedFigures(probes: EndpointProbes): CheckOutcome {
  const figures = getFigures(probes);
  if (figures.length === 0) return NO_DATA_OUTCOME;
  const problems = figures.flatMap(([path, { value, conflictingValue }]) => {
    if (value === null || conflictingValue === null) return [];
    const expected = `about ${Number(value.toFixed(EXPECTED_VALUE_DECIMALS))}`;
    return [{ path, expected, received: String(conflictingValue) }];
  });
  return createOutcome(problems, {
    passed: 'They agree with the amounts',
    warning: 'Some disagree with the amounts',
    help: 'The expected values are recomputed from the engine’s own amounts and counts.',
  });
}
