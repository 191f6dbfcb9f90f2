/** Leaves room for the high and low labels. */
export const VERTICAL_PADDING = { top: 24, bottom: 22 };

export interface Size {
  width: number;
  height: number;
}

/** Maps between point indexes and pixels, for the views that are drawn over the canvas. */
export interface ChartGeometry {
  getPosition: (index: number) => { x: number; y: number };
  /** The index of the point nearest to `x`. */
  getIndex: (x: number) => number;
}

export interface ValueRange {
  min: number;
  max: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** `Math.min(...values)` would overflow the call stack on a long series. */
export function getValueRange(values: readonly number[]): ValueRange {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

/** Widens an empty range, so that a flat series is drawn at half height. */
export function getAxisRange({ min, max }: ValueRange): ValueRange {
  return min === max ? { min: min - 1, max: max + 1 } : { min, max };
}

/** Returns the function that maps a value in the axis range to its distance from the chart's top. */
export function createYScale({ min, max }: ValueRange, height: number): (value: number) => number {
  const plotHeight = height - VERTICAL_PADDING.top - VERTICAL_PADDING.bottom;
  return (value) => VERTICAL_PADDING.top + ((max - value) / (max - min)) * plotHeight;
}
