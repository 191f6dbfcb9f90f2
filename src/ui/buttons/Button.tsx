import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ScalePressable } from './ScalePressable';
import { Text } from '../Text';
import { applyOpacity, useColors } from '../theme';
import { MIN_TOUCH_SIZE, RADIUS, type Colors } from '../tokens';

export const BUTTON_HEIGHT = 54;

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores taps. */
  isPending?: boolean;
}

function getVariantColors(
  variant: ButtonVariant,
  colors: Colors,
): [background: string, text: string] {
  switch (variant) {
    case 'primary':
      return [colors.textPrimary, colors.background];
    case 'secondary':
      return [colors.surfaceRaised, colors.textPrimary];
    case 'destructive':
      return [applyOpacity(colors.negative, colors.tintOpacity), colors.negative];
    case 'plain':
      return ['transparent', colors.textPrimary];
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  isDisabled,
  isPending,
}: ButtonProps): ReactElement {
  const [backgroundColor, color] = getVariantColors(variant, useColors());
  return (
    <ScalePressable
      onPress={isPending ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isPending}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
    >
      {isPending && <ActivityIndicator aria-hidden color={color} />}
      <Text
        variant={isCompact ? 'body' : 'heading'}
        weight="semibold"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 28 },
  label: { flexShrink: 1, textAlign: 'center' },
});
