import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors, useToneColor, type Tone } from '../theme';
import { DURATION_MS, RADIUS } from '../tokens';

export const PROGRESS_BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** Clamped to the range 0 to 100. */
  percent: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ percent, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const fillColor = useToneColor(tone);
  const clampedPercent = Math.min(Math.max(percent, 0), 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${clampedPercent}%` as const, { duration: DURATION_MS.bar }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: fillColor }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: PROGRESS_BAR_HEIGHT, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
