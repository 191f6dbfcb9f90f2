import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EquityChart } from '@/components/EquityChart';
import { QueryContent } from '@/components/query/QueryContent';
import { useServerClockValue } from '@/components/useServerClockValue';
import { formatCount } from '@/format/numbers';
import { formatTimestamp, formatTimeWithSeconds } from '@/format/time';
import { isAccountOutdated } from '@/model/alerts';
import type { PerformanceStats } from '@/model/api/performance';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { Card } from '@/ui/Card';
import type { ScrubStore } from '@/ui/charts/scrubStore';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { TYPOGRAPHY } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';

function UpdatedLabel({ asOf }: { asOf: number }): ReactElement {
  const today = useToday();
  const isOutdated = useServerClockValue((_status, serverTime) =>
    isAccountOutdated(asOf, serverTime),
  );
  return (
    <Text variant="caption" tone={isOutdated ? 'warning' : 'secondary'} isTabular>
      Updated {formatTimestamp(asOf, today, formatTimeWithSeconds)}
    </Text>
  );
}

interface EquityCurveProps {
  performance: EngineQuery<PerformanceStats>;
  /** The account's `asOf`. */
  asOf: number | undefined;
  scrubStore: ScrubStore;
}

/** Takes the height that the other cards leave, so that Controls is visible without scrolling. */
export function EquityCurve({ performance, asOf, scrubStore }: EquityCurveProps): ReactElement {
  return (
    <View style={styles.section}>
      <QueryContent
        query={performance}
        subject="Equity curve"
        skeleton={<Card style={styles.chart} />}
        renderNotLoaded={(message) => (
          <Card style={[styles.chart, styles.centered]}>{message}</Card>
        )}
        style={styles.content}
      >
        {({ equityCurve }) => (
          <EquityChart points={equityCurve} scrubStore={scrubStore} style={styles.chart} />
        )}
      </QueryContent>
      <View style={[layoutStyles.spreadRow, styles.captions]}>
        <Text variant="caption" tone="secondary">
          {performance.data && `Past ${formatCount(performance.data.rangeDays, 'day')}`}
        </Text>
        {asOf !== undefined && <UpdatedLabel asOf={asOf} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: 6 },
  content: { flexGrow: 1, justifyContent: 'center' },
  chart: { flexGrow: 1, minHeight: 72 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  captions: { minHeight: TYPOGRAPHY.caption.lineHeight },
});
