import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layoutStyles';
import { RowPressable } from '../buttons/RowPressable';
import { Text } from '../Text';

interface RadioRowProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a `radiogroup` on a sheet. */
export function RadioRow({ icon, label, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <RowPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconBadge icon={icon} tone={isSelected ? 'accent' : 'secondary'} size="medium" />
      <Text weight="medium" numberOfLines={2} style={layoutStyles.fill}>
        {label}
      </Text>
      {isSelected && <Icon icon={Check} tone="accent" />}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
