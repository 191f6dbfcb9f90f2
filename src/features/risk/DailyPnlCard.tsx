import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAmountFormat } from '@/components/AmountFormat';
import { formatCount } from '@/format/numbers';
import { formatTradingDate } from '@/format/time';
import type { DailyPnl } from '@/model/api/performance';
import { getNetPnl } from '@/model/figures/performanceSummary';
import { Card } from '@/ui/Card';
import { BarChart } from '@/ui/charts/BarChart';
import { MAX_BAR_COUNT } from '@/ui/charts/barChartLayout';
import { ChartFrame } from '@/ui/charts/ChartFrame';
import { getValueRange } from '@/ui/charts/chartGeometry';
import { useScrubStore, type ScrubStore } from '@/ui/charts/scrubStore';
import { FittedFigure } from '@/ui/FittedFigure';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { getSignTone } from '@/ui/theme';
import { useToday } from '@/ui/useClockValue';
import { DateAxis } from './DateAxis';

interface DailyPnlProps {
  days: readonly DailyPnl[];
  scrubStore: ScrubStore;
}

/** The day that is under the finger, or the total of all days. */
function DailyPnlHeadline({ days, scrubStore }: DailyPnlProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const today = useToday();
  const scrubIndex = useStore(scrubStore);
  const day = scrubIndex === null ? undefined : days[scrubIndex];
  const pnl = day ? day.pnl : getNetPnl(days);
  return (
    <View accessible style={layoutStyles.fill}>
      <FittedFigure
        text={formatAmount(pnl, { isSigned: true })}
        variant="heading"
        tone={getSignTone(pnl)}
        style={styles.headlineText}
      />
      <Text variant="caption" tone="secondary" style={styles.headlineText}>
        {day ? formatTradingDate(day.date, today) : 'Total'}
      </Text>
    </View>
  );
}

function DailyPnlChart({ days, scrubStore }: DailyPnlProps): ReactElement {
  const { formatAmount } = useAmountFormat();
  const today = useToday();
  const first = days.at(0);
  const last = days.at(-1);
  if (!first || !last) return <Text tone="secondary">No daily results yet</Text>;

  const values = days.map((day) => day.pnl);
  const { min, max } = getValueRange(values);
  const formatValue = (value: number): string => formatAmount(value, { isSigned: true });
  const dayCount = formatCount(days.length, 'trading day');

  return (
    <View style={styles.chartWithAxis}>
      <ChartFrame
        summary={`Daily P/L chart: ${dayCount}. High ${formatValue(max)}, low ${formatValue(min)}.`}
        style={styles.chart}
        renderChart={(size) => (
          <BarChart {...size} values={values} scrubStore={scrubStore} formatValue={formatValue} />
        )}
      />
      <DateAxis
        firstDate={formatTradingDate(first.date, today)}
        caption={
          days.length > MAX_BAR_COUNT ? `Peaks of ${formatCount(days.length, 'day')}` : dayCount
        }
        lastDate={formatTradingDate(last.date, today)}
      />
    </View>
  );
}

export function DailyPnlCard({ days }: { days: readonly DailyPnl[] }): ReactElement {
  const scrubStore = useScrubStore();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Daily P/L
        </Text>
        {days.length > 0 && <DailyPnlHeadline days={days} scrubStore={scrubStore} />}
      </View>
      <DailyPnlChart days={days} scrubStore={scrubStore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  header: { flexDirection: 'row', gap: 12 },
  headlineText: { textAlign: 'right' },
  chartWithAxis: { gap: 6 },
  chart: { height: 148 },
});
