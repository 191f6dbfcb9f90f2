import { useDeferredValue, type ReactElement } from 'react';
import type { PerformanceStats } from '@/model/api/performance';
import { CalendarCard } from './CalendarCard';
import { DailyPnlCard } from './DailyPnlCard';
import { SummaryCard } from './SummaryCard';

/** The cards below the first screenful. They mount in a later render, so they never delay it. */
export function ResultCards({ stats }: { stats: PerformanceStats }): ReactElement | null {
  const isFirstRender = useDeferredValue(false, true);
  const hasResults = stats.trades > 0 || stats.dailyPnl.length > 0 || stats.equityCurve.length > 1;
  if (isFirstRender || !hasResults) return null;
  return (
    <>
      <DailyPnlCard days={stats.dailyPnl} />
      <SummaryCard stats={stats} />
      <CalendarCard days={stats.dailyPnl} />
    </>
  );
}
