import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Power from 'lucide-react-native/icons/power';
import Server from 'lucide-react-native/icons/server';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Icon } from '@/ui/Icon';
import { applyOpacity, useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const MIN_SIZE = 140;
const MAX_SIZE = 440;

// The lengths below are fractions of the illustration's size.
const MARK_SIZE = 0.25;
const BADGE_SIZE = 0.125;
const INNER_RADIUS = 0.26;
const OUTER_RADIUS = 0.41;
/** The glow and the last ring extend beyond the illustration's box. */
const GLOW_RADIUS = 0.56;

const RINGS = [
  { radius: INNER_RADIUS, opacity: 0.32 },
  { radius: OUTER_RADIUS, opacity: 0.18 },
  { radius: 0.55, opacity: 0.07 },
];

/** `angleDegrees` runs clockwise from the positive x axis. */
const BADGES = [
  { icon: Server, radius: OUTER_RADIUS, angleDegrees: 220 },
  { icon: ShieldHalf, radius: OUTER_RADIUS, angleDegrees: 328 },
  { icon: Power, radius: OUTER_RADIUS, angleDegrees: 46 },
  { icon: ListChecks, radius: INNER_RADIUS, angleDegrees: 150 },
];

function Rings({ size }: { size: number }): ReactElement {
  const { accent } = useColors();
  const glowRadius = size * GLOW_RADIUS;
  const center = { cx: glowRadius, cy: glowRadius };
  return (
    <Svg width={glowRadius * 2} height={glowRadius * 2} style={styles.layer}>
      <Defs>
        <RadialGradient id="glow">
          <Stop offset={0} stopColor={accent} stopOpacity={0.3} />
          <Stop offset={0.5} stopColor={accent} stopOpacity={0.1} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...center} r={glowRadius} fill="url(#glow)" />
      {RINGS.map(({ radius, opacity }) => (
        <Circle
          key={radius}
          {...center}
          r={size * radius}
          fill="none"
          stroke={accent}
          strokeOpacity={opacity}
        />
      ))}
    </Svg>
  );
}

function Badge({ badge, size }: { badge: (typeof BADGES)[number]; size: number }): ReactElement {
  const colors = useColors();
  const diameter = size * BADGE_SIZE;
  const angle = (badge.angleDegrees * Math.PI) / 180;
  const style = {
    width: diameter,
    height: diameter,
    backgroundColor: colors.surface,
    borderColor: applyOpacity(colors.accent, 0.24),
    transform: [
      { translateX: size * badge.radius * Math.cos(angle) },
      { translateY: size * badge.radius * Math.sin(angle) },
    ],
  };
  return (
    <View style={[styles.layer, styles.badge, style]}>
      <Icon icon={badge.icon} tone="accent" size={diameter * 0.46} />
    </View>
  );
}

function AppMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 8px 40px ${applyOpacity(colors.accent, 0.35)}`,
  };
  return (
    <View style={[styles.layer, style]}>
      <Gauge color={colors.background} size={size * 0.58} />
    </View>
  );
}

/** The app's mark inside rings of feature icons. It takes the height that the text leaves. */
export function WelcomeIllustration(): ReactElement {
  const [size, setSize] = useState<number | null>(null);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
      style={styles.container}
    >
      {size !== null && (
        <>
          <Rings size={size} />
          <AppMark size={size * MARK_SIZE} />
          {BADGES.map((badge) => (
            <Badge key={badge.angleDegrees} badge={badge} size={size} />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the scroll view from clipping the top of the glow.
  container: {
    marginTop: '6%',
    flexGrow: 1,
    minHeight: MIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: RADIUS.pill, borderWidth: 1 },
});
