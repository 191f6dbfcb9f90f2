import { sumValues } from '../figures/arithmetic';
import type { Position } from '../api/position';

const MAX_SHARE_COUNT = 6;
const MIN_SHARE_PERCENT = 2;

export interface Allocation {
  /** The largest positions, in descending order of their share of the known market value. */
  shares: { symbol: string; percent: number }[];
  /** All smaller positions together. */
  remainder: { count: number; percent: number };
}

/** Omits positions whose market value is unknown or not positive. */
export function getAllocation(positions: readonly Position[]): Allocation {
  const holdings = positions
    .map(({ symbol, marketValue }) => ({ symbol, value: marketValue ?? 0 }))
    .filter(({ value }) => value > 0);
  const total = sumValues(holdings.map(({ value }) => value));
  const allShares = holdings
    .map(({ symbol, value }) => ({ symbol, percent: (value * 100) / total }))
    .sort((a, b) => b.percent - a.percent);
  const shares = allShares
    .slice(0, MAX_SHARE_COUNT)
    .filter(({ percent }) => percent >= MIN_SHARE_PERCENT);
  const otherPercents = allShares.slice(shares.length).map(({ percent }) => percent);
  return { shares, remainder: { count: otherPercents.length, percent: sumValues(otherPercents) } };
}

/** Null if the market value is unknown, or `equity` is unknown or not positive. */
export function getEquityPercent(
  { marketValue }: Position,
  equity: number | undefined,
): number | null {
  return marketValue !== null && equity !== undefined && equity > 0
    ? (marketValue * 100) / equity
    : null;
}
