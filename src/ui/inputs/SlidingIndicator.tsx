import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '../tokens';

type Length = number | `${number}%`;

interface SlidingIndicatorProps {
  left: Length;
  width: Length;
  style: StyleProp<ViewStyle>;
}

/** The background of a selected option. It slides when `left` or `width` changes. */
export function SlidingIndicator({ left, width, style }: SlidingIndicatorProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: DURATION_MS.slide }),
    width: withTiming(width, { duration: DURATION_MS.slide }),
  }));
  return <Animated.View style={[styles.indicator, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0 },
});
