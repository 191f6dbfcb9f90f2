/** The API's list filters. The demo client serves with them, and the app reapplies them. */
import type { LogEntry, LogLevel } from './logEntry';
import { isWorkingOrder, type Order } from './order';
import type { Signal, SignalAction } from './signal';

export type OrderFilter = 'open' | 'all';

export interface SignalFilter {
  action?: SignalAction;
  /** Case-insensitive prefix. */
  symbol?: string;
}

export interface LogFilter {
  /** Case-insensitive substring of `message` or `reason`. */
  q?: string;
  level?: LogLevel;
  category?: string;
}

function includesText(text: string | null, query: string): boolean {
  return text?.toLowerCase().includes(query.toLowerCase()) ?? false;
}

export function matchesOrderFilter(order: Order, filter: OrderFilter): boolean {
  return filter === 'all' || isWorkingOrder(order);
}

export function matchesSignalFilter(signal: Signal, { action, symbol }: SignalFilter): boolean {
  return (
    (!action || signal.action === action) &&
    (!symbol || signal.symbol.toLowerCase().startsWith(symbol.toLowerCase()))
  );
}

export function matchesLogFilter(entry: LogEntry, { q, level, category }: LogFilter): boolean {
  return (
    (!level || entry.level === level) &&
    (!category || entry.category === category) &&
    (!q || includesText(entry.message, q) || includesText(entry.reason, q))
  );
}
