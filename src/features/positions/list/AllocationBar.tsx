import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatPercent } from '@/format/numbers';
import { getAllocation, type Allocation } from '@/model/positions/allocation';
import type { Position } from '@/model/api/position';
import { Skeleton, TextSkeleton } from '@/ui/feedback/Skeleton';
import { Text } from '@/ui/Text';
import { applyOpacity, useToneColor } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const BAR_HEIGHT = 8;
const OPACITY_STEP = 0.13;
/** A narrower segment has no room for a symbol. */
const MIN_LABELED_PERCENT = 12;

interface Segment {
  label: string;
  percent: number;
}

function getSegments({ shares, remainder }: Allocation): Segment[] {
  const segments = shares.map(({ symbol, percent }) => ({ label: symbol, percent }));
  if (remainder.count === 0) return segments;
  const label = formatCount(remainder.count, shares.length > 0 ? 'other' : 'small position');
  return [...segments, { label, percent: remainder.percent }];
}

/** Each position's share of the total market value. */
export function AllocationBar({
  positions,
}: {
  positions: readonly Position[];
}): ReactElement | null {
  const color = useToneColor('accent');
  const segments = getSegments(getAllocation(positions));
  if (segments.length === 0) return null;
  const summary = segments
    .map(({ label, percent }) => `${label} ${formatPercent(percent, 0)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Share of market value: ${summary}`} style={styles.row}>
      {segments.map(({ label, percent }, index) => (
        <View key={index} style={[styles.segment, { flex: percent }]}>
          <View
            style={[styles.bar, { backgroundColor: applyOpacity(color, 1 - index * OPACITY_STEP) }]}
          />
          {percent >= MIN_LABELED_PERCENT && (
            <Text variant="label" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export function AllocationBarSkeleton(): ReactElement {
  return (
    <View style={styles.segment}>
      <Skeleton height={BAR_HEIGHT} />
      <TextSkeleton variant="label" width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 4, gap: 6 },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
