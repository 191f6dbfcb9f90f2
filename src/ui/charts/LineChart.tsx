import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { useColors, useToneColor, type Tone } from '../theme';
import { SPACING } from '../tokens';
import { ChartDot } from './ChartDot';
import { LazyEChartsCanvas } from './ChartFrame';
import { getValueRange, type Size } from './chartGeometry';
import { createLineGeometry, createLineOption } from './lineChartLayout';
import { Scrubber } from './Scrubber';
import type { ScrubStore } from './scrubStore';

/** About half the width of a label, which centers it over its point. */
const LABEL_OFFSET_X = 36;
const LABEL_OFFSET_Y = { high: -24, low: 5 };

interface LineChartProps extends Size {
  /** At least one value. Points are equally spaced, so days without trading leave no gap. */
  values: readonly number[];
  tone: Tone;
  scrubStore: ScrubStore;
  formatValue: (value: number) => string;
}

interface PointLabelProps {
  text: string;
  x: number;
  y: number;
  chartWidth: number;
}

function PointLabel({ text, x, y, chartWidth }: PointLabelProps): ReactElement {
  const isOnLeft = x < chartWidth / 2;
  const inset = Math.max((isOnLeft ? x : chartWidth - x) - LABEL_OFFSET_X, SPACING.screenMargin);
  return (
    // The chart's summary has these values too, so the labels can keep a size that fits.
    <Text
      variant="label"
      tone="secondary"
      isTabular
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { top: y }, isOnLeft ? { left: inset } : { right: inset }]}
    >
      {text}
    </Text>
  );
}

/** A scrubbable line over a dashed baseline at its first value. Render it inside a `ChartFrame`. */
export function LineChart({
  values,
  tone,
  scrubStore,
  formatValue,
  width,
  height,
}: LineChartProps): ReactElement {
  const color = useToneColor(tone);
  const option = createLineOption(values, color, useColors().textSecondary);
  const geometry = createLineGeometry(values, { width, height });
  const { min, max } = getValueRange(values);
  const lastIndex = values.length - 1;
  const labels = [
    { text: `High ${formatValue(max)}`, index: values.indexOf(max), offsetY: LABEL_OFFSET_Y.high },
    { text: `Low ${formatValue(min)}`, index: values.indexOf(min), offsetY: LABEL_OFFSET_Y.low },
  ];

  return (
    <>
      <LazyEChartsCanvas option={option} width={width} height={height} />
      <ChartDot x={geometry.getX(lastIndex)} y={geometry.getY(lastIndex)} color={color} />
      {min < max &&
        labels.map(({ text, index, offsetY }) => (
          <PointLabel
            key={text}
            text={text}
            x={geometry.getX(index)}
            y={geometry.getY(index) + offsetY}
            chartWidth={width}
          />
        ))}
      <Scrubber
        geometry={geometry}
        scrubStore={scrubStore}
        dotColor={color}
        gestureTestID="line-chart-scrub"
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
