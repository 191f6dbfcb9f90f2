import type { EChartsCoreOption } from 'echarts/core';
import { applyOpacity } from '../theme';
import {
  clampValue,
  createYScale,
  getAxisRange,
  getValueRange,
  VERTICAL_PADDING,
  type ChartGeometry,
  type Size,
} from './chartGeometry';
import { sampleIndexes } from './sampleIndexes';

/** Leaves room for the dot on the last point. */
const RIGHT_PADDING = 22;
/** About one for each point of a phone's width. */
const MAX_VERTEX_COUNT = 400;

export function createLineGeometry(
  values: readonly number[],
  { width, height }: Size,
): ChartGeometry {
  const lastIndex = values.length - 1;
  const plotWidth = width - RIGHT_PADDING;
  const getY = createYScale(getAxisRange(getValueRange(values)), height);
  return {
    getPosition: (index) => ({
      x: lastIndex === 0 ? plotWidth : (index / lastIndex) * plotWidth,
      y: getY(values[index] ?? 0),
    }),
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
  const baseline = [0, maxIndex].map((index) => [index, values[0]]);
  const vertices = sampleIndexes(values, MAX_VERTEX_COUNT).map((index) => [index, values[index]]);
  const seriesDefaults = { type: 'line', symbol: 'none', silent: true, clip: false };
  const colorStops = [
    { offset: 0, color: applyOpacity(color, 0.24) },
    { offset: 1, color: applyOpacity(color, 0) },
  ];
  return {
    animation: false,
    grid: { ...VERTICAL_PADDING, left: 0, right: RIGHT_PADDING, outerBoundsMode: 'none' },
    xAxis: { type: 'value', show: false, min: 0, max: maxIndex },
    yAxis: { type: 'value', show: false, ...getAxisRange(getValueRange(values)) },
    series: [
      {
        ...seriesDefaults,
        data: baseline,
        lineStyle: { color: applyOpacity(baselineColor, 0.6), width: 1, type: [2, 4] },
      },
      {
        ...seriesDefaults,
        // A single vertex would draw nothing.
        data: vertices.length === 1 ? baseline : vertices,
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
