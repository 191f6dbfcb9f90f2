/** A symbol's activity is its signals, orders and log entries. They are related only by time. */
import type { Feed } from './feed';
import type { List } from '../parsing/list';
import { getLogEntryKey, type LogEntry } from '../api/logEntry';
import { mentionsSymbol } from './mentionsSymbol';
import { assignOrderKeys, type Order } from '../api/order';
import { getSignalKey, type Signal } from '../api/signal';

export type ActivityEvent = { key: string; time: number } & (
  | { type: 'signal'; signal: Signal }
  | { type: 'order'; order: Order; orderKey: string }
  | { type: 'log'; entry: LogEntry }
);

/** A source that has not loaded is undefined. */
interface ActivitySources {
  signals?: Feed<Signal>;
  orders?: List<Order>;
  logs?: Feed<LogEntry>;
}

export interface Activity {
  /** Newest first. */
  events: ActivityEvent[];
  /** The count of leading events that no entry of an unloaded page can precede. */
  contiguousCount: number;
}

function getSignalEvents(symbol: string, signals: readonly Signal[] = []): ActivityEvent[] {
  return signals
    .filter((signal) => signal.symbol === symbol)
    .map((signal) => ({
      type: 'signal',
      key: `signal|${getSignalKey(signal)}`,
      time: signal.createdAt,
      signal,
    }));
}

function getOrderEvents(symbol: string, orders: readonly Order[] = []): ActivityEvent[] {
  return assignOrderKeys(orders.filter((order) => order.symbol === symbol)).map(
    ({ key, item }) => ({
      type: 'order',
      key: `order|${key}`,
      time: item.submittedAt,
      order: item,
      orderKey: key,
    }),
  );
}

function getLogEvents(symbol: string, entries: readonly LogEntry[] = []): ActivityEvent[] {
  return entries
    .filter(({ message, reason }) => mentionsSymbol(`${message}\n${reason ?? ''}`, symbol))
    .map((entry) => ({ type: 'log', key: `log|${getLogEntryKey(entry)}`, time: entry.ts, entry }));
}

/** The latest time that an unloaded entry of `feed` can have. */
function getMaxUnloadedTime<Item>(
  feed: Feed<Item> | undefined,
  getTime: (item: Item) => number,
): number {
  if (!feed?.nextCursor && !feed?.isTruncated) return -Infinity;
  const oldestItem = feed.items.at(-1);
  return oldestItem === undefined ? Infinity : getTime(oldestItem);
}

export function getActivity(symbol: string, { signals, orders, logs }: ActivitySources): Activity {
  // The sort is stable, so events of the same instant keep this order of sources.
  const events = [
    ...getLogEvents(symbol, logs?.items),
    ...getOrderEvents(symbol, orders?.items),
    ...getSignalEvents(symbol, signals?.items),
  ].sort((a, b) => b.time - a.time);
  const maxUnloadedTime = Math.max(
    getMaxUnloadedTime(signals, (signal) => signal.createdAt),
    getMaxUnloadedTime(logs, (entry) => entry.ts),
  );
  return { events, contiguousCount: events.filter(({ time }) => time >= maxUnloadedTime).length };
}

export function findLatestBuySignal(
  symbol: string,
  signals: readonly Signal[] = [],
): Signal | undefined {
  return signals
    .filter((signal) => signal.symbol === symbol && signal.action === 'BUY')
    .sort((a, b) => b.createdAt - a.createdAt)[0];
}
