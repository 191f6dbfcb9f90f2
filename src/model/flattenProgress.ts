import type { List } from './parsing/list';
import { getWorkingOrderSymbols, type Order } from './api/order';
import type { Position } from './api/position';

/** The responses of one check, all read after the flatten was sent. */
export interface FlattenSnapshot {
  positions: List<Position>;
  openOrders: List<Order>;
  /** Orders that were submitted after the flatten was sent, and rejected. */
  rejectedOrders: Order[];
}

export interface SymbolProgress {
  symbol: string;
  /** `unknown`: not checked yet, or an unreadable row could be this symbol. */
  state: 'unknown' | 'open' | 'rejected' | 'orderWorking' | 'closed';
  /** The largest quantity seen. */
  totalQty: number;
  openQty: number;
}

export interface FlattenProgress {
  symbols: SymbolProgress[];
  unreadableRowCount: number;
  /** Fully readable responses showed no position and no working order. */
  isFlat: boolean;
}

function sumQuantitiesBySymbol(positions: readonly Position[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { symbol, qty } of positions)
    quantities.set(symbol, (quantities.get(symbol) ?? 0) + qty);
  return quantities;
}

/** `positions` are the last known ones when the flatten is sent. */
export function createFlattenProgress(positions: readonly Position[]): FlattenProgress {
  const symbols = [...sumQuantitiesBySymbol(positions)].map(([symbol, qty]): SymbolProgress => ({
    symbol,
    state: 'unknown',
    totalQty: qty,
    openQty: qty,
  }));
  return { symbols, unreadableRowCount: 0, isFlat: false };
}

/** Keeps every symbol of `previous`, and adds each new one that has a position or a working order. */
export function updateFlattenProgress(
  previous: FlattenProgress,
  snapshot: FlattenSnapshot,
): FlattenProgress {
  const openQuantities = sumQuantitiesBySymbol(snapshot.positions.items);
  const workingSymbols = getWorkingOrderSymbols(snapshot.openOrders.items);
  const rejectedSymbols = new Set(snapshot.rejectedOrders.map((order) => order.symbol));
  const totalQuantities = new Map(
    previous.symbols.map(({ symbol, totalQty }) => [symbol, totalQty]),
  );
  const unreadableRowCount = snapshot.positions.invalidCount + snapshot.openOrders.invalidCount;

  function getState(symbol: string): SymbolProgress['state'] {
    if (openQuantities.has(symbol)) {
      return rejectedSymbols.has(symbol) && !workingSymbols.has(symbol) ? 'rejected' : 'open';
    }
    if (workingSymbols.has(symbol)) return 'orderWorking';
    return unreadableRowCount > 0 ? 'unknown' : 'closed';
  }

  const allSymbols = new Set([
    ...totalQuantities.keys(),
    ...openQuantities.keys(),
    ...workingSymbols,
  ]);
  const symbols = [...allSymbols].map((symbol): SymbolProgress => {
    const openQty = openQuantities.get(symbol) ?? 0;
    const totalQty = Math.max(totalQuantities.get(symbol) ?? 0, openQty);
    return { symbol, state: getState(symbol), totalQty, openQty };
  });
  const isFlat = unreadableRowCount === 0 && symbols.every(({ state }) => state === 'closed');
  return { symbols, unreadableRowCount, isFlat };
}

/** For an account that can no longer be read: a position that was open may have closed since. */
export function markUnclosedAsUnknown(progress: FlattenProgress): FlattenProgress {
  const symbols = progress.symbols.map((entry): SymbolProgress =>
    entry.state === 'closed' ? entry : { ...entry, state: 'unknown' },
  );
  return { ...progress, symbols };
}
