import { assignUniqueKeys, type Keyed } from '../parsing/list';
import type { Position } from '../api/position';

const POSITION_KEY_PATTERN = /^(.+)\|(?:long|short)(?:\|\d+)?$/;

/**
 * An engine can list a symbol on both sides, or once for each lot. Lots are numbered by their
 * average price, so that a key does not depend on the order of the response.
 */
export function assignPositionKeys(positions: readonly Position[]): Keyed<Position>[] {
  const lots = [...positions].sort((a, b) => (a.avgPrice ?? 0) - (b.avgPrice ?? 0));
  return assignUniqueKeys(lots, ({ symbol, side }) => `${symbol}|${side}`);
}

export function findPosition(
  positions: readonly Position[],
  positionKey: string,
): Position | undefined {
  return assignPositionKeys(positions).find(({ key }) => key === positionKey)?.item;
}

/** Returns null if `positionKey` does not have the format of `assignPositionKeys`. */
export function parsePositionSymbol(positionKey: string): string | null {
  return POSITION_KEY_PATTERN.exec(positionKey)?.[1] ?? null;
}
