import type { EChartsCoreOption } from 'echarts/core';
import { applyOpacity } from '../theme';
import {
  clampValue,
  getAxisRange,
  getValueRange,
  type ChartGeometry,
  type Size,
} from './chartGeometry';

/** Leaves room for the high and low labels, and for the dot on the last point. */
const PADDING = { left: 0, right: 22, top: 24, bottom: 20 };

export function createLineGeometry(
  values: readonly number[],
  { width, height }: Size,
): ChartGeometry {
  const { min, max } = getAxisRange(getValueRange(values));
  const lastIndex = values.length - 1;
  const plotWidth = width - PADDING.right;
  const plotHeight = height - PADDING.top - PADDING.bottom;
  return {
    getX: (index) => (lastIndex === 0 ? plotWidth : (index / lastIndex) * plotWidth),
    getY: (index) => PADDING.top + ((max - (values[index] ?? min)) / (max - min)) * plotHeight,
    getIndex: (x) => clampValue(Math.round((x / plotWidth) * lastIndex), 0, lastIndex),
  };
}

/** The axes have explicit ranges, so that `createLineGeometry` matches what echarts draws. */
export function createLineOption(
  values: readonly number[],
  color: string,
  baselineColor: string,
): EChartsCoreOption {
  const maxIndex = Math.max(values.length - 1, 1);
  const seriesDefaults = { type: 'line', symbol: 'none', silent: true, clip: false };
  const colorStops = [
    { offset: 0, color: applyOpacity(color, 0.24) },
    { offset: 1, color: applyOpacity(color, 0) },
  ];
  return {
    animation: false,
    grid: { ...PADDING, outerBoundsMode: 'none' },
    xAxis: { type: 'value', show: false, min: 0, max: maxIndex },
    yAxis: { type: 'value', show: false, ...getAxisRange(getValueRange(values)) },
    series: [
      {
        ...seriesDefaults,
        data: [0, maxIndex].map((index) => [index, values[0]]),
        lineStyle: { color: applyOpacity(baselineColor, 0.6), width: 1, type: [2, 4] },
      },
      {
        ...seriesDefaults,
        data: values.map((value, index) => [index, value]),
        // Keeps the peaks and troughs of a series with more points than pixels.
        sampling: 'minmax',
        lineStyle: { color, width: 2, join: 'round', cap: 'round' },
        areaStyle: {
          origin: 'start',
          opacity: 1,
          color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops },
        },
      },
    ],
  };
}
