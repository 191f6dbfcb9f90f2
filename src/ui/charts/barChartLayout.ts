import type { EChartsCoreOption } from 'echarts/core';
import { getRoundedSign } from '@/format/numbers';
import {
  clampValue,
  createYScale,
  getAxisRange,
  getValueRange,
  VERTICAL_PADDING,
  type ChartGeometry,
  type Size,
  type ValueRange,
} from './chartGeometry';
import { sampleIndexes } from './sampleIndexes';

/** Each bar is a Skia node. Every day of a quarter still gets its own. */
export const MAX_BAR_COUNT = 92;
const MAX_BAR_WIDTH = 24;

interface BarColors {
  positive: string;
  negative: string;
  neutral: string;
}

function getBarAxisRange(values: readonly number[]): ValueRange {
  const { min, max } = getValueRange(values);
  return getAxisRange({ min: Math.min(min, 0), max: Math.max(max, 0) });
}

function getBarColor(value: number, colors: BarColors): string {
  const sign = getRoundedSign(value);
  if (sign === 0) return colors.neutral;
  return sign > 0 ? colors.positive : colors.negative;
}

/** `getIndex` returns only the indexes that have a bar, so the headline matches what is drawn. */
export function createBarGeometry(
  values: readonly number[],
  { width, height }: Size,
): ChartGeometry {
  const indexes = sampleIndexes(values, MAX_BAR_COUNT);
  const columnWidth = width / indexes.length;
  const getY = createYScale(getBarAxisRange(values), height);
  return {
    getPosition: (index) => ({
      x: (indexes.indexOf(index) + 0.5) * columnWidth,
      y: getY(values[index] ?? 0),
    }),
    getIndex: (x) => indexes[clampValue(Math.floor(x / columnWidth), 0, indexes.length - 1)] ?? 0,
  };
}

/** The value axis has an explicit range, so that `createBarGeometry` matches what echarts draws. */
export function createBarOption(values: readonly number[], colors: BarColors): EChartsCoreOption {
  const indexes = sampleIndexes(values, MAX_BAR_COUNT);
  const data = indexes.map((index) => {
    const value = values[index] ?? 0;
    return { value, itemStyle: { color: getBarColor(value, colors) } };
  });
  return {
    animation: false,
    grid: { ...VERTICAL_PADDING, left: 0, right: 0, outerBoundsMode: 'none' },
    xAxis: { type: 'category', show: false, data: indexes },
    yAxis: { type: 'value', show: false, ...getBarAxisRange(values) },
    series: {
      type: 'bar',
      silent: true,
      clip: false,
      data,
      barCategoryGap: '32%',
      barMaxWidth: MAX_BAR_WIDTH,
      barMinHeight: 2,
      itemStyle: { borderRadius: 3 },
    },
  };
}
