import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import type { ChartProps } from './ChartFrame';
import { getValueRange, type ChartGeometry } from './chartGeometry';

/** About half the width of a label, which centers it over its point. */
const OFFSET_X = 36;
const OFFSET_Y = { High: -23, Low: 8 };

interface ExtremeLabelProps {
  kind: 'High' | 'Low';
  chart: ChartProps;
  geometry: ChartGeometry;
  /** The smallest distance from the left and right edges of the chart. */
  minInset?: number;
}

/** Labels the highest or the lowest point of a chart. */
export function ExtremeLabel({
  kind,
  chart,
  geometry,
  minInset = 0,
}: ExtremeLabelProps): ReactElement {
  const { min, max } = getValueRange(chart.values);
  const value = kind === 'High' ? max : min;
  const { x, y } = geometry.getPosition(chart.values.indexOf(value));
  const isOnLeft = x < chart.width / 2;
  const inset = Math.max((isOnLeft ? x : chart.width - x) - OFFSET_X, minInset);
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
      {kind} {chart.formatValue(value)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
