import type { ReactElement } from 'react';
import { useColors, useToneColor, type Tone } from '../theme';
import { SPACING } from '../tokens';
import { ChartDot } from './ChartDot';
import { LazyEChartsCanvas, type ChartProps } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import { ExtremeLabel } from './ExtremeLabel';
import { createLineGeometry, createLineOption } from './lineChartLayout';
import { Scrubber } from './Scrubber';

/** A scrubbable line over a dashed baseline at its first value. Render it inside a `ChartFrame`. */
export function LineChart({
  values,
  tone,
  scrubStore,
  formatValue,
  width,
  height,
}: ChartProps & { tone: Tone }): ReactElement {
  const color = useToneColor(tone);
  const option = createLineOption(values, color, useColors().textSecondary);
  const geometry = createLineGeometry(values, { width, height });
  const { min, max } = getValueRange(values);
  const renderLabel = (kind: 'High' | 'Low', value: number): ReactElement => (
    <ExtremeLabel
      {...geometry.getPosition(values.indexOf(value))}
      kind={kind}
      value={formatValue(value)}
      chartWidth={width}
      minInset={SPACING.screenMargin}
    />
  );

  return (
    <>
      <LazyEChartsCanvas option={option} width={width} height={height} />
      <ChartDot {...geometry.getPosition(values.length - 1)} color={color} />
      {min < max && renderLabel('High', max)}
      {min < max && renderLabel('Low', min)}
      <Scrubber
        geometry={geometry}
        scrubStore={scrubStore}
        dotColor={color}
        gestureTestID="line-chart-scrub"
      />
    </>
  );
}
