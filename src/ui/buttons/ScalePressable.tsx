import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS, OPACITY } from '../tokens';

const PRESSED_SCALE = 0.97;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks while pressed, or fades with Reduce Motion. List rows use `RowPressable`. */
export function ScalePressable({ style, disabled, ...props }: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? OPACITY.disabled : 1;
  const opacityChange = isMotionReduced ? 1 - OPACITY.pressed : 0;
  const scaleChange = isMotionReduced ? 0 : 1 - PRESSED_SCALE;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * opacityChange,
    transform: [{ scale: 1 - pressProgress.get() * scaleChange }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATION_MS.press }))}
      style={[style, animatedStyle]}
    />
  );
}
