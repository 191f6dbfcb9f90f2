import type { Keyed } from '../parsing/list';
import type { Position } from '../api/position';

export const POSITION_SORTS = ['marketValue', 'pnlDescending', 'pnlAscending', 'symbol'] as const;

export type PositionSort = (typeof POSITION_SORTS)[number];

/** `localeCompare` is slow on Hermes, and symbols need no collation. */
function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** An unknown amount is last in both directions. */
function compareAmounts(
  a: number | null,
  b: number | null,
  direction: 'ascending' | 'descending',
): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return direction === 'ascending' ? a - b : b - a;
}

const COMPARATORS: Record<PositionSort, (a: Position, b: Position) => number> = {
  marketValue: (a, b) => compareAmounts(a.marketValue, b.marketValue, 'descending'),
  pnlDescending: (a, b) => compareAmounts(a.unrealizedPnl, b.unrealizedPnl, 'descending'),
  pnlAscending: (a, b) => compareAmounts(a.unrealizedPnl, b.unrealizedPnl, 'ascending'),
  symbol: (a, b) => compareText(a.symbol.toUpperCase(), b.symbol.toUpperCase()),
};

/** Ties are ordered by key, so that rows do not move when the engine reorders its response. */
export function sortPositions(
  positions: readonly Keyed<Position>[],
  sort: PositionSort,
): Keyed<Position>[] {
  const comparePositions = COMPARATORS[sort];
  return [...positions].sort(
    (a, b) => comparePositions(a.item, b.item) || compareText(a.key, b.key),
  );
}
