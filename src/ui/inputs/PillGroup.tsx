import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { RowPressable } from '../buttons/RowPressable';
import type { SelectProps } from './SelectOption';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from '../Text';
import { useColors } from '../theme';
import { RADIUS } from '../tokens';
import { useSelectionHandler } from './useSelectionHandler';

/** A row of pills, of which one is selected. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const colors = useColors();
  const selectValue = useSelectionHandler(onChange);
  const [layouts, setLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLayout = layouts[selectedIndex];

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {selectedLayout && (
        <SlidingIndicator
          left={selectedLayout.x}
          width={selectedLayout.width}
          style={[pillStyles.background, { backgroundColor: colors.textPrimary }]}
        />
      )}
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const backgroundColor = isSelected ? colors.textPrimary : colors.surface;
        return (
          <RowPressable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              // A hidden tab reports a width of 0.
              if (layout.width > 0) setLayouts((previous) => ({ ...previous, [index]: layout }));
            }}
            style={pillStyles.pill}
          >
            {!(isSelected && selectedLayout) && (
              <View style={[pillStyles.background, { backgroundColor }]} />
            )}
            <Text
              variant="caption"
              weight="medium"
              style={{ color: isSelected ? colors.background : colors.textSecondary }}
            >
              {option.label}
            </Text>
          </RowPressable>
        );
      })}
    </View>
  );
}

/** A pill's touch target is 44 pt high, and its visible background 34 pt. */
export const pillStyles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  background: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
  },
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
});
