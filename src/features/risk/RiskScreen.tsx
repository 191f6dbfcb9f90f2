import { useState, type ReactElement } from 'react';
import { QueryContent } from '@/components/query/QueryContent';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { TabScreen } from '@/components/screen/TabScreen';
import { usePerformance, useRisk } from '@/queries/engineQueries';
import { useScrubStore } from '@/ui/charts/scrubStore';
import { EquityHistory, EquityHistorySkeleton, UnknownEquityHistory } from './EquityHistory';
import { LimitsCard } from './LimitsCard';
import { MAX_RANGE_DAYS, PerformanceHeader } from './PerformanceHeader';
import { ResultCards } from './ResultCards';
import { NoTradesCard, StatisticsCard, StatisticsCardSkeleton } from './StatisticsCard';

/** The range of Dashboard's curve, so the tab opens with cached figures. */
const DEFAULT_RANGE_DAYS = 30;

export function RiskScreen(): ReactElement {
  const [rangeDays, setRangeDays] = useState(DEFAULT_RANGE_DAYS);
  const risk = useRisk();
  const performance = usePerformance(rangeDays);
  const scrubStore = useScrubStore();
  const widenRangeAction = {
    label: `Show ${MAX_RANGE_DAYS} days`,
    onPress: () => setRangeDays(MAX_RANGE_DAYS),
  };
  const skeleton = (
    <>
      <EquityHistorySkeleton />
      <StatisticsCardSkeleton />
    </>
  );

  return (
    <TabScreen title="Risk" staleDataTime={risk.staleDataTime ?? performance.staleDataTime}>
      <ScreenScrollView>
        <LimitsCard risk={risk} />
        <PerformanceHeader
          performance={performance}
          scrubStore={scrubStore}
          rangeDays={rangeDays}
          onRangeChange={setRangeDays}
        />
        <QueryContent
          query={performance}
          subject="Performance"
          skeleton={skeleton}
          renderNotLoaded={(message) => <UnknownEquityHistory>{message}</UnknownEquityHistory>}
        >
          {(stats) => (
            <>
              <EquityHistory stats={stats} scrubStore={scrubStore} />
              {stats.trades > 0 ? (
                <StatisticsCard stats={stats} />
              ) : (
                <NoTradesCard action={rangeDays < MAX_RANGE_DAYS ? widenRangeAction : undefined} />
              )}
              <ResultCards stats={stats} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </TabScreen>
  );
}
