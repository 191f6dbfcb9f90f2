import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EquityChart } from '@/components/EquityChart';
import { formatCount } from '@/format/numbers';
import { formatDate } from '@/format/time';
import type { PerformanceStats } from '@/model/api/performance';
import type { ScrubStore } from '@/ui/charts/scrubStore';
import { Card } from '@/ui/Card';
import { TextSkeleton } from '@/ui/feedback/Skeleton';
import { useToday } from '@/ui/useClockValue';
import { DateAxis } from './DateAxis';

interface EquityHistoryProps {
  stats: PerformanceStats;
  scrubStore: ScrubStore;
}

/** The range is labeled from the response, because an engine can ignore the requested one. */
export function EquityHistory({ stats, scrubStore }: EquityHistoryProps): ReactElement | null {
  const today = useToday();
  const first = stats.equityCurve.at(0);
  const last = stats.equityCurve.at(-1);
  // "Not enough trades" already explains a range without any data.
  if (!first && stats.trades === 0) return null;
  return (
    <View style={styles.history}>
      <EquityChart points={stats.equityCurve} scrubStore={scrubStore} style={styles.chart} />
      <DateAxis
        firstDate={first && formatDate(first.t, today)}
        caption={`Past ${formatCount(stats.rangeDays, 'day')}`}
        lastDate={last && formatDate(last.t, today)}
      />
    </View>
  );
}

/** Takes the chart's height while it cannot be read. `children` say so. */
export function UnknownEquityHistory({ children }: { children: ReactElement }): ReactElement {
  return <Card style={[styles.chart, styles.centered]}>{children}</Card>;
}

export function EquityHistorySkeleton(): ReactElement {
  return (
    <View style={styles.history}>
      <Card style={styles.chart} />
      <TextSkeleton variant="label" width="16%" />
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: 4, marginBottom: 4 },
  chart: { height: 164 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
