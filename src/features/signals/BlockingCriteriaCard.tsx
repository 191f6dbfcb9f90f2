import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { BlockingCriterion, BlockingSummary } from '@/model/history/blockingCriteria';
import { getCheckLabel } from '@/model/history/checklist';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { layoutStyles } from '@/ui/layoutStyles';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/buttons/TextButton';
import { useColors, useToneColor } from '@/ui/theme';
import { DURATION_MS } from '@/ui/tokens';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';

/** At the default text size, without a selected criterion. */
export const BLOCKING_CARD_HEIGHT = 150;
const MAX_BAR_HEIGHT = 42;
const MIN_BAR_HEIGHT = 3;

interface CriterionBarProps {
  criterion: BlockingCriterion;
  sampleSize: number;
  maxCount: number;
  isSelected: boolean;
  isEmphasized: boolean;
  onPress: () => void;
}

function CriterionBar({
  criterion: { key, signals },
  sampleSize,
  maxCount,
  isSelected,
  isEmphasized,
  onPress,
}: CriterionBarProps): ReactElement {
  const colors = useColors();
  const accentColor = useToneColor('accent');
  const isTextLarge = useIsTextLarge();
  const tone = isEmphasized ? 'primary' : 'secondary';
  const backgroundColor = isEmphasized ? accentColor : colors.border;
  const height = Math.max((signals.length / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: DURATION_MS.bar }),
  }));

  return (
    <RowPressable
      role="checkbox"
      aria-label={`${getCheckLabel(key)}, failed in ${signals.length} of ${sampleSize}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, isTextLarge && styles.wideColumn]}
    >
      <Text variant="caption" weight="medium" tone={tone} isTabular>
        {signals.length}
      </Text>
      <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.barLabel}>
        {key === 'htf' ? 'HTF' : getCheckLabel(key)}
      </Text>
    </RowPressable>
  );
}

interface BlockingCriteriaCardProps {
  summary: BlockingSummary;
  selectedCriterion: BlockingCriterion | undefined;
  /** Receives null when the selection is cleared. */
  onSelect: (key: string | null) => void;
}

export function BlockingCriteriaCard({
  summary: { criteria, sampleSize },
  selectedCriterion,
  onSelect,
}: BlockingCriteriaCardProps): ReactElement {
  const selectKey = useSelectionHandler(onSelect);
  const maxCount = Math.max(...criteria.map(({ signals }) => signals.length), 1);

  return (
    <Card>
      <View style={layoutStyles.spreadRow}>
        <Text role="heading" variant="heading">
          What blocks trades
        </Text>
        <Text variant="caption" tone="secondary">
          Last {sampleSize} ignored
        </Text>
      </View>
      <View style={styles.columns}>
        {criteria.map((criterion) => {
          const isSelected = criterion === selectedCriterion;
          return (
            <CriterionBar
              key={criterion.key}
              criterion={criterion}
              sampleSize={sampleSize}
              maxCount={maxCount}
              isSelected={isSelected}
              isEmphasized={selectedCriterion ? isSelected : criterion.signals.length === maxCount}
              onPress={() => selectKey(isSelected ? null : criterion.key)}
            />
          );
        })}
      </View>
      {selectedCriterion && (
        <View style={styles.selection}>
          <Divider />
          <View style={layoutStyles.row}>
            <Text tone="secondary" style={layoutStyles.fill}>
              {selectedCriterion.signals.length} failed {getCheckLabel(selectedCriterion.key)}
            </Text>
            <TextButton label="Show all" onPress={() => selectKey(null)} />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes each column 44 pt wide on a 320 pt screen.
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -4 },
  column: { flexGrow: 1, flexBasis: '15%', alignItems: 'center', justifyContent: 'flex-end' },
  wideColumn: { flexBasis: '30%' },
  bar: { alignSelf: 'stretch', marginHorizontal: 4, marginTop: 4, borderRadius: 6 },
  barLabel: { marginTop: 6 },
  selection: { marginBottom: -14 },
});
