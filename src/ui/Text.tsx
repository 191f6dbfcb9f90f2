import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALES } from './fontScale';
import { getSpokenText } from './getSpokenText';
import { useToneColor, type Tone } from './theme';
import { FONT_FAMILIES, TYPOGRAPHY, type FontWeight, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Gives digits equal widths. Set it on every figure, so that columns align and do not shift. */
  isTabular?: boolean;
}

/** Undefined if a screen reader can speak `children` as they are written. */
function getSpokenLabel(children: TextProps['children']): string | undefined {
  if (typeof children !== 'string') return undefined;
  const spokenText = getSpokenText(children);
  return spokenText === children ? undefined : spokenText;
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
      aria-label={getSpokenLabel(props.children)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
