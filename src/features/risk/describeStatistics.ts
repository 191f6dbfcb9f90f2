import type { AmountFormat } from '@/components/AmountFormat';
import { formatDecimal, formatPercent, formatUnitless } from '@/format/numbers';
import {
  checkExpectancy,
  checkProfitFactor,
  checkWinRate,
  getAverageLoser,
  getAverageWinner,
  type CheckedFigure,
} from '@/model/figures/displayChecks';
import type { PerformanceStats } from '@/model/api/performance';
import { getSignTone, type Tone } from '@/ui/theme';

export const STATISTIC_LABELS = [
  'Win rate',
  'Profit factor',
  'Expectancy',
  'Avg winner',
  'Avg loser',
  'Trades',
] as const;

interface Statistic {
  value: string;
  tone?: Tone;
  note?: string;
}

function describeConflict(
  { conflictingValue }: CheckedFigure,
  formatValue: (value: number) => string,
): string | undefined {
  return conflictingValue === null ? undefined : `Engine reports ${formatValue(conflictingValue)}`;
}

/** The six statistics as they are shown. A recomputed value has a note with the engine's. */
export function describeStatistics(
  stats: PerformanceStats,
  { formatAmount }: AmountFormat,
): Record<(typeof STATISTIC_LABELS)[number], Statistic> {
  const winRate = checkWinRate(stats);
  const profitFactor = checkProfitFactor(stats);
  const expectancy = checkExpectancy(stats);
  const formatPnl = (pnl: number | null): string => formatAmount(pnl, { isSigned: true });
  const describePnl = (pnl: number | null): Statistic => ({
    value: formatPnl(pnl),
    tone: getSignTone(pnl),
  });

  return {
    'Win rate': {
      value: formatPercent(winRate.value, winRate.value === 100 ? 0 : 1),
      note: describeConflict(winRate, formatUnitless),
    },
    'Profit factor': {
      value: formatDecimal(profitFactor.value, 2),
      note: describeConflict(profitFactor, formatUnitless),
    },
    Expectancy: { ...describePnl(expectancy.value), note: describeConflict(expectancy, formatPnl) },
    'Avg winner': describePnl(getAverageWinner(stats)),
    'Avg loser': describePnl(getAverageLoser(stats)),
    Trades: { value: formatDecimal(stats.trades, 0) },
  };
}
