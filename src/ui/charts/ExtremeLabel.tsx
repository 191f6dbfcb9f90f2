import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';

/** About half the width of a label, which centers it over its point. */
const OFFSET_X = 36;
const OFFSET_Y = { High: -22, Low: 5 };

interface ExtremeLabelProps {
  kind: 'High' | 'Low';
  value: string;
  x: number;
  y: number;
  chartWidth: number;
  /** The smallest distance from the left and right edges of the chart. */
  minInset?: number;
}

/** Labels the highest or the lowest point of a chart, which is at (`x`, `y`). */
export function ExtremeLabel({
  kind,
  value,
  x,
  y,
  chartWidth,
  minInset = 0,
}: ExtremeLabelProps): ReactElement {
  const isOnLeft = x < chartWidth / 2;
  const inset = Math.max((isOnLeft ? x : chartWidth - x) - OFFSET_X, minInset);
  const top = y + OFFSET_Y[kind];
  return (
    // The chart's summary has these values too, so the labels can keep a size that fits.
    <Text
      variant="label"
      tone="secondary"
      isTabular
      maxFontSizeMultiplier={1.2}
      style={[styles.label, isOnLeft ? { top, left: inset } : { top, right: inset }]}
    >
      {kind} {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
