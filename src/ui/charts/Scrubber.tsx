import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useServices } from '@/services/ServicesContext';
import { useColors } from '../theme';
import { ChartDot } from './ChartDot';
import type { ChartGeometry } from './chartGeometry';
import type { ScrubStore } from './scrubStore';

/** A finger that moves before this delay scrolls the screen instead. */
const ACTIVATION_DELAY_MS = 120;
const HIDDEN_CURSOR = { x: 0, y: 0, opacity: 0 };

interface ScrubberProps {
  geometry: ChartGeometry;
  scrubStore: ScrubStore;
  /** Marks the selected point with a dot of this color. */
  dotColor?: string;
  gestureTestID: string;
}

/** Tracks a finger over a chart. The cursor is a view above the canvas, so the chart never redraws. */
export function Scrubber({
  geometry,
  scrubStore,
  dotColor,
  gestureTestID,
}: ScrubberProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const cursor = useSharedValue(HIDDEN_CURSOR);
  const lineStyle = useAnimatedStyle(() => ({
    opacity: cursor.get().opacity,
    transform: [{ translateX: cursor.get().x }],
  }));
  const dotStyle = useAnimatedStyle(() => ({ transform: [{ translateY: cursor.get().y }] }));

  function selectPoint({ x }: { x: number }): void {
    const index = geometry.getIndex(x);
    if (index === scrubStore.getState()) return;
    scrubStore.setState(index);
    cursor.set({ ...geometry.getPosition(index), opacity: 1 });
    haptics.play('selection');
  }

  function clearSelection(): void {
    scrubStore.setState(null);
    cursor.set(HIDDEN_CURSOR);
  }

  // A chart that unmounts under the finger gets no `onFinalize`, and the headline outlives it.
  useEffect(() => () => scrubStore.setState(null), [scrubStore]);

  const gesture = usePanGesture({
    testID: gestureTestID,
    // Unlike `runOnJS`, this also keeps the callbacks' closures from being copied to the UI runtime.
    disableReanimated: true,
    activateAfterLongPress: ACTIVATION_DELAY_MS,
    onActivate: selectPoint,
    onUpdate: selectPoint,
    onFinalize: clearSelection,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.line, { backgroundColor: colors.textSecondary }, lineStyle]}>
          {dotColor !== undefined && (
            <Animated.View style={dotStyle}>
              <ChartDot x={0.5} y={0} color={dotColor} />
            </Animated.View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1 },
});
