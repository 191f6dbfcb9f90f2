import { sumValues } from '../figures/arithmetic';
import { countRows, type List } from '../parsing/list';
import type { Position } from '../api/position';

export interface Total {
  /** The sum of the known values. Null when positions exist and no value is known. */
  value: number | null;
  /** Positions that the sum omits: unreadable rows, and rows whose value is null. */
  missingCount: number;
}

export function sumPositions(
  positions: List<Position>,
  field: 'marketValue' | 'unrealizedPnl',
): Total {
  const values = positions.items
    .map((position) => position[field])
    .filter((value) => value !== null);
  const missingCount = countRows(positions) - values.length;
  const isUnknown = values.length === 0 && missingCount > 0;
  return { value: isUnknown ? null : sumValues(values), missingCount };
}
