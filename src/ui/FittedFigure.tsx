import { useState, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { getFontScale } from './fontScale';
import { Text, type TextProps } from './Text';
import { useColors } from './theme';
import { TYPOGRAPHY, type TextVariant } from './tokens';

// Advance widths of Inter SemiBold's tabular glyphs, in em.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.28;
/** The width of M, so that a currency code or a unit such as K always fits. */
const CAPITAL_WIDTH = 0.93;
/** Widths and font sizes are rounded to pixels, so an exact fit can still wrap. */
const USABLE_WIDTH_RATIO = 0.96;

interface FittedFigureProps extends Pick<TextProps, 'tone' | 'weight' | 'style'> {
  text: string;
  variant: TextVariant;
  /** Draws the decimal point and everything after it in the secondary color. */
  hasMutedDecimals?: boolean;
}

function getGlyphWidth(glyph: string): number {
  if (/[A-Z]/.test(glyph)) return CAPITAL_WIDTH;
  return /[.,\s]/.test(glyph) ? SEPARATOR_WIDTH : DIGIT_WIDTH;
}

function estimateWidth(text: string, variant: TextVariant): number {
  const { fontSize, letterSpacing } = TYPOGRAPHY[variant];
  const emCount = Array.from(text).reduce((sum, glyph) => sum + getGlyphWidth(glyph), 0);
  return (emCount * fontSize + text.length * letterSpacing) * getFontScale(variant);
}

/**
 * A figure that shrinks to its container's width, because a wrapped or truncated amount can be
 * misread. `adjustsFontSizeToFit` would not scale the variant's negative letter spacing.
 */
export function FittedFigure({
  text,
  variant,
  hasMutedDecimals,
  style,
  ...props
}: FittedFigureProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const scale =
    width > 0 ? Math.min((width * USABLE_WIDTH_RATIO) / estimateWidth(text, variant), 1) : 1;
  const { fontSize, letterSpacing } = TYPOGRAPHY[variant];
  const decimalIndex = hasMutedDecimals ? text.lastIndexOf('.') : -1;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text
        {...props}
        variant={variant}
        isTabular
        style={[
          style,
          scale < 1 && { fontSize: fontSize * scale, letterSpacing: letterSpacing * scale },
        ]}
      >
        {decimalIndex < 0 ? (
          text
        ) : (
          <>
            {text.slice(0, decimalIndex)}
            <NativeText style={{ color: colors.textSecondary }}>
              {text.slice(decimalIndex)}
            </NativeText>
          </>
        )}
      </Text>
    </View>
  );
}
