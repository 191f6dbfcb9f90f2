import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { getFontScale } from '../fontScale';
import { useColors } from '../theme';
import { TYPOGRAPHY, type TextVariant } from '../tokens';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = 6 }: SkeletonProps): ReactElement {
  const backgroundColor = useColors().border;
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

/** Takes the height of one line of `variant`, so that nothing moves when the text arrives. */
export function TextSkeleton({
  variant,
  width,
}: {
  variant: TextVariant;
  width: DimensionValue;
}): ReactElement {
  const lineHeight = TYPOGRAPHY[variant].lineHeight * getFontScale(variant);
  return (
    <View style={{ height: lineHeight, width, justifyContent: 'center' }}>
      <Skeleton height={lineHeight * 0.68} />
    </View>
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the skeletons inside it with one animation, and reads as "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
