import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { applyOpacity, useColors } from '../theme';
import { DURATION_MS, RADIUS } from '../tokens';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The picture of a switch. Its row is the touch target, and has the role and state. */
export function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const trackColor = isOn ? colors.positive : applyOpacity(colors.textSecondary, 0.35);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.press }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + TRACK_PADDING * 2,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
