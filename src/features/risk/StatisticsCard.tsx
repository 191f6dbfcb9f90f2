import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import type { PerformanceStats } from '@/model/api/performance';
import { MIN_SAMPLE_TRADE_COUNT } from '@/model/figures/performanceSummary';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Stat } from '@/ui/Stat';
import { StatGrid } from '@/ui/StatGrid';
import { Text } from '@/ui/Text';
import type { Action } from '@/ui/buttons/TextButton';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { describeStatistics, STATISTIC_LABELS } from './describeStatistics';

const MIN_THREE_COLUMN_WIDTH = 360;
const MAX_THREE_COLUMN_VALUE_LENGTH = 11;

function useColumnCount(hasLongValue: boolean): number {
  const isNarrow = useWindowDimensions().width < MIN_THREE_COLUMN_WIDTH;
  return useIsTextLarge() || isNarrow || hasLongValue ? 2 : 3;
}

export function StatisticsCard({ stats }: { stats: PerformanceStats }): ReactElement {
  const statistics = describeStatistics(stats, useAmountFormat());
  const columnCount = useColumnCount(
    Object.values(statistics).some(({ value }) => value.length > MAX_THREE_COLUMN_VALUE_LENGTH),
  );
  return (
    <Card>
      <StatGrid columnCount={columnCount}>
        {STATISTIC_LABELS.map((label) => (
          <Stat key={label} label={label} variant="heading" {...statistics[label]} />
        ))}
      </StatGrid>
      {stats.trades < MIN_SAMPLE_TRADE_COUNT && (
        <Text variant="caption" tone="secondary">
          Small sample: fewer than {MIN_SAMPLE_TRADE_COUNT} trades.
        </Text>
      )}
    </Card>
  );
}

export function StatisticsCardSkeleton(): ReactElement {
  return (
    <Card>
      <StatGrid columnCount={useColumnCount(false)}>
        {STATISTIC_LABELS.map((label) => (
          <Stat key={label} label={label} variant="heading" />
        ))}
      </StatGrid>
    </Card>
  );
}

export function NoTradesCard({ action }: { action: Action | undefined }): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={ChartNoAxesColumn}
        title="Not enough trades"
        help="Statistics appear once the engine closes a trade in this range."
        action={action}
      />
    </Card>
  );
}
