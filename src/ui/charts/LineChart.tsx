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
export function LineChart(chart: ChartProps & { tone: Tone }): ReactElement {
  const { values, tone, scrubStore, width, height } = chart;
  const color = useToneColor(tone);
  const option = createLineOption(values, color, useColors().textSecondary);
  const geometry = createLineGeometry(values, { width, height });
  const { min, max } = getValueRange(values);
  const labelProps = { chart, geometry, minInset: SPACING.screenMargin };

  return (
    <>
      <LazyEChartsCanvas option={option} width={width} height={height} />
      <ChartDot {...geometry.getPosition(values.length - 1)} color={color} />
      {min < max && <ExtremeLabel kind="High" {...labelProps} />}
      {min < max && <ExtremeLabel kind="Low" {...labelProps} />}
      <Scrubber
        geometry={geometry}
        scrubStore={scrubStore}
        dotColor={color}
        gestureTestID="line-chart-scrub"
      />
    </>
  );
}
