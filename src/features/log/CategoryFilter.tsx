import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Logs from 'lucide-react-native/icons/logs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getLogCategoryIcon } from '@/components/getLogCategoryIcon';
import { formatEnumValue } from '@/format/text';
import { LOG_CATEGORIES, type LogEntry } from '@/model/api/logEntry';
import { pillStyles } from '@/ui/inputs/PillGroup';
import { RadioRow } from '@/ui/rows/RadioRow';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Sheet, SheetHeader } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';

/** The sheet is not virtualized, and an engine can use any number of categories. */
const MAX_CATEGORY_COUNT = 30;

interface CategoryFilterProps {
  /** Their categories are offered after the standard ones. */
  entries: readonly LogEntry[];
  /** Undefined selects every category. */
  value: string | undefined;
  onChange: (category: string | undefined) => void;
}

function CategoryOptions({ entries, value, onChange }: CategoryFilterProps): ReactElement {
  const selectCategory = useSelectionHandler(onChange);
  const entryCategories = entries.map((entry) => entry.category);
  const categories = [...new Set([undefined, ...LOG_CATEGORIES, value, ...entryCategories])];

  return (
    <View role="radiogroup" aria-label="Category">
      {categories.slice(0, MAX_CATEGORY_COUNT).map((category) => (
        <RadioRow
          key={category ?? ''}
          icon={category ? getLogCategoryIcon(category) : Logs}
          label={category ? formatEnumValue(category) : 'All categories'}
          isSelected={category === value}
          onPress={() => selectCategory(category)}
        />
      ))}
    </View>
  );
}

/** A pill that shows the selected category, and opens a sheet to change it. */
export function CategoryFilter({ entries, value, onChange }: CategoryFilterProps): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const backgroundColor = value ? colors.textPrimary : colors.surface;
  const color = value ? colors.background : colors.textSecondary;

  return (
    <>
      <RowPressable
        aria-label={value ? `Category, ${formatEnumValue(value)}` : 'Category'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={pillStyles.pill}
      >
        <View style={[pillStyles.background, { backgroundColor }]} />
        <Text variant="caption" weight="medium" style={{ color }}>
          {value ? formatEnumValue(value) : 'Category'}
        </Text>
        <View aria-hidden>
          <ChevronDown color={color} size={14} />
        </View>
      </RowPressable>
      <Sheet label="Filter by category" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetHeader title="Category" />
        <CategoryOptions
          entries={entries}
          value={value}
          onChange={(category) => {
            setIsOpen(false);
            onChange(category);
          }}
        />
      </Sheet>
    </>
  );
}
