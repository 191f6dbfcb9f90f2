import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatCount } from '@/format/numbers';
import type { PerformanceStats } from '@/model/api/performance';
import { getBreakEvenCount } from '@/model/figures/performanceSummary';
import { layoutStyles } from '@/ui/layoutStyles';
import { PROGRESS_BAR_HEIGHT } from '@/ui/feedback/ProgressBar';
import { Text } from '@/ui/Text';
import { useToneColor, type Tone } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

function Swatch({ tone, style }: { tone: Tone; style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: useToneColor(tone) }, style]} />;
}

/** The shares of winning, break-even and losing trades, as one bar with a legend. */
export function TradeSplit({ stats }: { stats: PerformanceStats }): ReactElement {
  const { wins, losses } = stats;
  const breakEvenCount = getBreakEvenCount(stats);
  const segments = [
    { tone: 'positive', count: wins, label: formatCount(wins, 'win') },
    {
      tone: 'secondary',
      count: breakEvenCount,
      label: formatCount(breakEvenCount, 'break-even', 'break-even'),
    },
    { tone: 'negative', count: losses, label: formatCount(losses, 'loss', 'losses') },
  ] as const;

  return (
    <View accessible style={styles.split}>
      <View style={styles.bar}>
        {segments.map(
          ({ tone, count }) =>
            count > 0 && <Swatch key={tone} tone={tone} style={{ flexGrow: count }} />,
        )}
      </View>
      <View style={layoutStyles.spreadRow}>
        {segments.map(({ tone, label }) => (
          <View key={tone} style={[layoutStyles.row, styles.legendItem]}>
            <Swatch tone={tone} />
            <Text variant="caption" weight="medium">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: 10, paddingTop: 6 },
  bar: { flexDirection: 'row', gap: 3 },
  swatch: { width: PROGRESS_BAR_HEIGHT, height: PROGRESS_BAR_HEIGHT, borderRadius: RADIUS.pill },
  legendItem: { gap: 6 },
});
