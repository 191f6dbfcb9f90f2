import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppState, useServices } from '@/services/ServicesContext';
import { Button, BUTTON_HEIGHT } from './Button';
import { Text } from '../Text';
import { applyOpacity, useColors, useTintColor } from '../theme';
import { DURATION_MS, OPACITY, RADIUS } from '../tokens';

const HOLD_DURATION_MS = 1500;
// The fill shows the remaining time, so Reduce Motion does not remove it.
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  /** A lower-case verb, such as "flatten". */
  verb: string;
  onConfirm: () => void;
  onHoldStart: () => void;
  isDisabled: boolean;
}

/** Confirms after an unbroken hold. A screen reader, which cannot hold, gets a second button instead. */
export function HoldButton({
  verb,
  onConfirm,
  onHoldStart,
  isDisabled,
}: HoldButtonProps): ReactElement {
  const { haptics } = useServices();
  const fillColor = applyOpacity(useColors().negative, 0.3);
  const backgroundColor = useTintColor('negative');
  // Pressable skips `onPressOut` between fast taps, so each press needs a value of its own.
  const [pressTime, setPressTime] = useState<number | null>(null);
  const [isAwaitingConfirmation, setIsAwaitingConfirmation] = useState(false);
  const canHold = useAppState() === 'active' && !isDisabled;
  const isHolding = pressTime !== null;
  if (!canHold && isHolding) setPressTime(null);
  if (!canHold && isAwaitingConfirmation) setIsAwaitingConfirmation(false);

  const fillProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillProgress.get() }] }));

  const completeHold = useEffectEvent(() => {
    setPressTime(null);
    haptics.play('confirm');
    onConfirm();
  });

  // A timer, not the animation, measures the hold.
  useEffect(() => {
    if (pressTime === null) return;
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    fillProgress.set(withTiming(1, FILL_ANIMATION));
    return () => {
      clearTimeout(timer);
      fillProgress.set(withTiming(0, { duration: DURATION_MS.slide }));
    };
  }, [pressTime, fillProgress]);

  function startHold(): void {
    haptics.play('press');
    setPressTime(Date.now());
    onHoldStart();
  }

  function requestConfirmation(): void {
    if (isDisabled) return;
    setIsAwaitingConfirmation(true);
    onHoldStart();
    AccessibilityInfo.announceForAccessibility(
      `Nothing sent yet. Activate “Confirm ${verb}” to continue.`,
    );
  }

  if (isAwaitingConfirmation) {
    return <Button label={`Confirm ${verb}`} variant="destructive" onPress={onConfirm} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={`Hold to ${verb}`}
      accessibilityHint="Asks for a second confirmation"
      accessibilityActions={[{ name: 'activate', label: verb }]}
      // TalkBack sends the action, and VoiceOver the tap.
      onAccessibilityAction={requestConfirmation}
      onAccessibilityTap={requestConfirmation}
      disabled={isDisabled}
      // Keeps a scroll view from taking over the touch when the thumb drifts.
      cancelable={false}
      blockNativeResponder
      onPressIn={startHold}
      onPressOut={() => setPressTime(null)}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: fillColor }, fillStyle]}
      />
      <Text variant="heading" tone={isHolding ? 'primary' : 'negative'} selectable={false}>
        {isHolding ? 'Keep holding…' : `Hold to ${verb}`}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    padding: 8,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { transformOrigin: 'left' },
  disabled: { opacity: OPACITY.disabled },
});
