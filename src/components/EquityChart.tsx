import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { formatDate } from '@/format/time';
import type { EquityPoint } from '@/model/api/performance';
import { Card } from '@/ui/Card';
import { ChartFrame } from '@/ui/charts/ChartFrame';
import { getValueRange } from '@/ui/charts/chartGeometry';
import { LineChart } from '@/ui/charts/LineChart';
import type { ScrubStore } from '@/ui/charts/scrubStore';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';
import { useAmountFormat } from './AmountFormat';

interface EquityChartProps {
  points: readonly EquityPoint[];
  scrubStore: ScrubStore;
  /** Must give the chart a height. */
  style: StyleProp<ViewStyle>;
}

function describeExtremes(
  points: readonly EquityPoint[],
  formatAmount: (value: number) => string,
): string {
  const { min, max } = getValueRange(points.map((point) => point.equity));
  return `High ${formatAmount(max)}, low ${formatAmount(min)}.`;
}

/** The equity curve, drawn across the screen's margins. */
export function EquityChart({ points, scrubStore, style }: EquityChartProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const today = useToday();
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) {
    return (
      <Card style={[style, styles.empty]}>
        <Text tone="secondary">No equity history yet</Text>
      </Card>
    );
  }

  const values = points.map((point) => point.equity);
  const tone = last.equity < first.equity ? 'negative' : 'positive';
  const formatValue = (value: number): string => formatAmount(value, { decimals: 0 });
  const summary =
    `Equity chart: ${formatAmount(first.equity)} on ${formatDate(first.t, today)} to ` +
    `${formatAmount(last.equity)} on ${formatDate(last.t, today)}. ` +
    describeExtremes(points, formatAmount);

  return (
    <ChartFrame
      summary={summary}
      style={[style, styles.chart]}
      renderChart={(size) => (
        <LineChart
          {...size}
          values={values}
          tone={tone}
          scrubStore={scrubStore}
          formatValue={formatValue}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -SPACING.screenMargin },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
