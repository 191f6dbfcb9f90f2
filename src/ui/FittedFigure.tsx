import { useState, type ReactElement } from 'react';
import { Text as NativeText, PixelRatio, View } from 'react-native';
import { Text, type TextProps } from './Text';
import { useColors } from './theme';
import { TYPOGRAPHY, type TextVariant } from './tokens';

// Advance widths of Inter SemiBold's tabular glyphs, in em.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.28;

interface FittedFigureProps extends Pick<TextProps, 'tone' | 'weight' | 'style'> {
  text: string;
  variant: TextVariant;
  /** Draws the decimal point and everything after it in the secondary color. */
  hasMutedDecimals?: boolean;
}

function estimateWidth(text: string, variant: TextVariant): number {
  const { fontSize, letterSpacing } = TYPOGRAPHY[variant];
  const digitCount = text.replace(/[.,\s]/g, '').length;
  const emCount = digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH;
  return (emCount * fontSize + text.length * letterSpacing) * PixelRatio.getFontScale();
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
  const scale = width > 0 ? Math.min(width / estimateWidth(text, variant), 1) : 1;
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
        {decimalIndex < 0 ? text : text.slice(0, decimalIndex)}
        {decimalIndex >= 0 && (
          <NativeText style={{ color: colors.textSecondary }}>
            {text.slice(decimalIndex)}
          </NativeText>
        )}
      </Text>
    </View>
  );
}
