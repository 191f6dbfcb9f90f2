export interface Size {
  width: number;
  height: number;
}

/** Maps between point indexes and pixels, for the views that are drawn over the canvas. */
export interface ChartGeometry {
  getX: (index: number) => number;
  getY: (index: number) => number;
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
