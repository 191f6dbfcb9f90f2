import type { ReactElement } from 'react';
import { useToneColor } from '../theme';
import { createBarGeometry, createBarOption } from './barChartLayout';
import { LazyEChartsCanvas, type ChartProps } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import { ExtremeLabel } from './ExtremeLabel';
import { Scrubber } from './Scrubber';

/** Scrubbable bars that rise or fall from zero. Render it inside a `ChartFrame`. */
export function BarChart({
  values,
  scrubStore,
  formatValue,
  width,
  height,
}: ChartProps): ReactElement {
  const positive = useToneColor('positive');
  const negative = useToneColor('negative');
  const neutral = useToneColor('secondary');
  const option = createBarOption(values, { positive, negative, neutral });
  const geometry = createBarGeometry(values, { width, height });
  const { min, max } = getValueRange(values);
  const renderLabel = (kind: 'High' | 'Low', value: number): ReactElement => (
    <ExtremeLabel
      {...geometry.getPosition(values.indexOf(value))}
      kind={kind}
      value={formatValue(value)}
      chartWidth={width}
    />
  );

  return (
    <>
      <LazyEChartsCanvas option={option} width={width} height={height} />
      {max > 0 && renderLabel('High', max)}
      {min < 0 && renderLabel('Low', min)}
      <Scrubber geometry={geometry} scrubStore={scrubStore} gestureTestID="bar-chart-scrub" />
    </>
  );
}
