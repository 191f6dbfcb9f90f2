import { roundToCents, sumValues } from './arithmetic';
import type { DailyPnl, EquityPoint, PerformanceStats } from '../api/performance';

/** Statistics of fewer trades than this are mostly noise. */
export const MIN_SAMPLE_TRADE_COUNT = 30;

/** A decline from a peak to a later trough. Both values are 0 or negative. */
interface Drawdown {
  percent: number;
  amount: number;
}

/** Sums the daily results, because a change in equity also includes deposits. Null without any day. */
export function getNetPnl(days: readonly DailyPnl[]): number | null {
  return days.length === 0 ? null : roundToCents(sumValues(days.map((day) => day.pnl)));
}

/**
 * The largest decline in percent, with the first point counting as a peak. Returns null if equity
 * was never positive, because no percentage is defined then.
 */
export function getMaxDrawdown(points: readonly EquityPoint[]): Drawdown | null {
  let peakEquity = 0;
  let maxDrawdown: Drawdown | null = null;
  for (const { equity } of points) {
    peakEquity = Math.max(peakEquity, equity);
    if (peakEquity === 0) continue;
    const amount = equity - peakEquity;
    const percent = (amount * 100) / peakEquity;
    if (!maxDrawdown || percent < maxDrawdown.percent) maxDrawdown = { percent, amount };
  }
  return maxDrawdown;
}

/** Of days with equal results, the earliest is returned. Null without any day. */
export function getExtremeDays(
  days: readonly DailyPnl[],
): { best: DailyPnl; worst: DailyPnl } | null {
  if (days.length === 0) return null;
  return {
    best: days.reduce((best, day) => (day.pnl > best.pnl ? day : best)),
    worst: days.reduce((worst, day) => (day.pnl < worst.pnl ? day : worst)),
  };
}

export function getBreakEvenCount({ trades, wins, losses }: PerformanceStats): number {
  return trades - wins - losses;
}
