import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useToneColor, type Tone } from './theme';
import { FONT_FAMILIES, TYPOGRAPHY, type FontWeight, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Gives digits equal widths. Set it on every figure, so that columns align and do not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  weight,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        weight && styles[weight],
        isTabular && styles.tabular,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  tabular: { fontVariant: ['tabular-nums'] },
});
