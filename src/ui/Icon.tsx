import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToneColor, type Tone } from './theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package root adds 2 MB to the bundle. */
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the text next to it, or its parent's label, carries the meaning. */
export function Icon({
  icon: Glyph,
  tone = 'primary',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
