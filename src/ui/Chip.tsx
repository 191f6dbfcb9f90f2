import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTintColor, type Tone } from './theme';
import { RADIUS } from './tokens';

/** A chip shares its line with a title, which needs the width. */
const MAX_FONT_SCALE = 1.5;

interface ChipProps {
  label: string;
  tone: Tone;
  accessibilityLabel?: string;
}

export function Chip({ label, tone, accessibilityLabel }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: useTintColor(tone) }]}>
      <Text
        variant="label"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: RADIUS.pill, paddingHorizontal: 9, paddingVertical: 5 },
  label: { letterSpacing: 0.5 },
});
