import type { ReactElement } from 'react';
import { useToneColor } from '../theme';
import { createBarGeometry, createBarOption } from './barChartLayout';
import { LazyEChartsCanvas, type ChartProps } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import { ExtremeLabel } from './ExtremeLabel';
import { Scrubber } from './Scrubber';

/** Scrubbable bars that rise or fall from zero. Render it inside a `ChartFrame`. */
export function BarChart(chart: ChartProps): ReactElement {
  const { values, scrubStore, width, height } = chart;
  const positive = useToneColor('positive');
  const negative = useToneColor('negative');
  const neutral = useToneColor('secondary');
  const option = createBarOption(values, { positive, negative, neutral });
  const geometry = createBarGeometry(values, { width, height });
  const { min, max } = getValueRange(values);

  return (
    <>
      <LazyEChartsCanvas option={option} width={width} height={height} />
      {max > 0 && <ExtremeLabel kind="High" chart={chart} geometry={geometry} />}
      {min < 0 && <ExtremeLabel kind="Low" chart={chart} geometry={geometry} />}
      <Scrubber geometry={geometry} scrubStore={scrubStore} gestureTestID="bar-chart-scrub" />
    </>
  );
}
