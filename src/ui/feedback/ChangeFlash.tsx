import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTintColor, type Tone } from '../theme';
import { DURATION_MS } from '../tokens';

interface ChangeFlashProps {
  value: number | null;
  /** What `value` belongs to. When a list recycles the view for another item, nothing flashes. */
  itemKey?: string;
  children: ReactNode;
}

function Flash({ tone }: { tone: Tone }): ReactElement {
  const backgroundColor = useTintColor(tone);
  const opacity = useSharedValue(useReducedMotion() ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(0, { duration: DURATION_MS.flash })), [opacity]);
  return <Animated.View style={[styles.flash, { backgroundColor }, animatedStyle]} />;
}

/** Flashes green behind its children when `value` rises, and red when it falls. */
export function ChangeFlash({ value, itemKey, children }: ChangeFlashProps): ReactElement {
  const [last, setLast] = useState({ value, itemKey, change: 0 });
  if (!Object.is(value, last.value) || itemKey !== last.itemKey) {
    const isComparable = itemKey === last.itemKey && value !== null && last.value !== null;
    setLast({ value, itemKey, change: isComparable ? value - (last.value ?? 0) : 0 });
  }

  return (
    <View>
      {last.change !== 0 && (
        <Flash key={last.value} tone={last.change > 0 ? 'positive' : 'negative'} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', top: 0, bottom: 0, left: -4, right: -4, borderRadius: 8 },
});
