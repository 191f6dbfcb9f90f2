import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { POSITION_SORTS, type PositionSort } from '@/model/positions/positionSort';
import { Icon } from '@/ui/Icon';
import { RadioRow } from '@/ui/rows/RadioRow';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Sheet, SheetHeader } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';

const SORT_OPTIONS = {
  marketValue: { label: 'Market value', icon: ArrowDownWideNarrow },
  pnlDescending: { label: 'P/L, best first', icon: TrendingUp },
  pnlAscending: { label: 'P/L, worst first', icon: TrendingDown },
  symbol: { label: 'Symbol', icon: ArrowDownAZ },
};

export interface SortProps {
  sort: PositionSort;
  onSortChange: (sort: PositionSort) => void;
}

/** Shows the order of the list, and opens a sheet to change it. */
export function SortButton({ sort, onSortChange }: SortProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectSort = useSelectionHandler((selectedSort: PositionSort) => {
    setIsOpen(false);
    onSortChange(selectedSort);
  });
  const { label } = SORT_OPTIONS[sort];

  return (
    <>
      <RowPressable
        aria-label={`Sort by ${label}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="caption" weight="medium" tone="secondary">
          {label}
        </Text>
        <Icon icon={ArrowDown} tone="secondary" size={14} />
      </RowPressable>
      <Sheet label="Sort positions" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetHeader title="Sort by" />
        <View role="radiogroup" aria-label="Sort order">
          {POSITION_SORTS.map((option) => (
            <RadioRow
              key={option}
              {...SORT_OPTIONS[option]}
              isSelected={option === sort}
              onPress={() => selectSort(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
