import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { RowPressable } from './RowPressable';
import { useColors, type Tone } from '../theme';
import { RADIUS } from '../tokens';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  iconSize?: number;
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  iconSize,
  hasBackground,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <RowPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && { backgroundColor: colors.surface }]}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
