import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowPressable } from '../buttons/RowPressable';
import type { SelectProps } from './SelectOption';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from '../Text';
import { useColors } from '../theme';
import { RADIUS } from '../tokens';
import { useSelectionHandler } from './useSelectionHandler';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const colors = useColors();
  const selectValue = useSelectionHandler(onChange);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      <SlidingIndicator
        left={`${selectedIndex * segmentPercent}%`}
        width={`${segmentPercent}%`}
        style={[
          styles.indicator,
          { backgroundColor: colors.surfaceRaised, borderColor: colors.surface },
        ]}
      />
      {options.map((option, index) => (
        <RowPressable
          key={option.label}
          role="radio"
          aria-label={option.accessibilityLabel}
          aria-checked={index === selectedIndex}
          onPress={() => selectValue(option.value)}
          style={styles.segment}
        >
          <Text weight="medium" tone={index === selectedIndex ? 'primary' : 'secondary'}>
            {option.label}
          </Text>
        </RowPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.field },
  indicator: { borderRadius: RADIUS.field, borderWidth: 3 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 8 },
});
