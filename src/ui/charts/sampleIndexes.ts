import { getValueRange } from './chartGeometry';

/**
 * Selects at most `maxCount` indexes of `values`, in ascending order: the first, the last, and the
 * lowest and highest value of each of a number of equal intervals. Every peak and trough remains.
 */
export function sampleIndexes(values: readonly number[], maxCount: number): number[] {
  if (values.length <= maxCount) return values.map((_value, index) => index);

  const indexes = new Set([0, values.length - 1]);
  const intervalCount = Math.floor((maxCount - indexes.size) / 2);
  const intervalLength = Math.ceil(values.length / intervalCount);
  for (let startIndex = 0; startIndex < values.length; startIndex += intervalLength) {
    const interval = values.slice(startIndex, startIndex + intervalLength);
    const { min, max } = getValueRange(interval);
    indexes.add(startIndex + interval.indexOf(min));
    indexes.add(startIndex + interval.indexOf(max));
  }
  return [...indexes].sort((a, b) => a - b);
}
