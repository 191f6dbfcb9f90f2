import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { RowPressable } from './RowPressable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { RADIUS } from '../tokens';

export interface TabBadge {
  tone: 'warning' | 'negative';
  /** What the dot means, for screen readers. */
  description: string;
}

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badge?: TabBadge;
  onPressIn: () => void;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  badge,
  onPressIn,
  onPress,
}: TabButtonProps): ReactElement {
  const colors = useColors();
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <RowPressable
      // iOS has no trait for the tab role, so VoiceOver would not announce it as a control.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={badge ? `${label}, ${badge.description}` : label}
      aria-selected={isSelected}
      // As in the system's tab bar, the label keeps its size and a long press enlarges it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPressIn={onPressIn}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={24} tone={tone} strokeWidth={isSelected ? 2.2 : 1.7} />
      <Text variant="label" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {label}
      </Text>
      {badge && <View style={[styles.badge, { backgroundColor: colors[badge.tone] }]} />}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 4 },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: 10,
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
  },
});
