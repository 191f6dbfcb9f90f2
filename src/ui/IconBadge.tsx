import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTintColor, useToneColor, type Tone } from './theme';
import { RADIUS } from './tokens';

const SIZES = {
  small: { diameter: 28, iconSize: 15 },
  medium: { diameter: 40, iconSize: 20 },
  large: { diameter: 52, iconSize: 22 },
  hero: { diameter: 72, iconSize: 30 },
};

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
  /** Shows a spinner instead of the icon. */
  isPending?: boolean;
}

/** An icon on a tinted circle. */
export function IconBadge({
  icon,
  tone = 'secondary',
  size = 'small',
  isPending,
}: IconBadgeProps): ReactElement {
  const { diameter, iconSize } = SIZES[size];
  const color = useToneColor(tone);
  const backgroundColor = useTintColor(tone);
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: diameter, height: diameter, backgroundColor }]}
    >
      {isPending ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon icon={icon} tone={tone} size={iconSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
