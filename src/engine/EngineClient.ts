import type { Account } from '@/model/account';
import type { ControlAction, ControlResponse } from '@/model/control';
import type { LogFilter, OrderFilter, SignalFilter } from '@/model/filters';
import type { List, Page } from '@/model/list';
import type { LogEntry } from '@/model/logEntry';
import type { Order } from '@/model/order';
import type { PerformanceStats } from '@/model/performance';
import type { Position } from '@/model/position';
import type { RiskSnapshot } from '@/model/risk';
import type { Signal } from '@/model/signal';
import type { EngineStatus } from '@/model/status';

export type PageRequest<Filter> = Filter & { cursor?: string };

/** Every method rejects with an `EngineError`. */
export interface EngineClient {
  getStatus: (abortSignal?: AbortSignal) => Promise<EngineStatus>;
  getAccount: (abortSignal?: AbortSignal) => Promise<Account>;
  getPositions: (abortSignal?: AbortSignal) => Promise<List<Position>>;
  getOrders: (status: OrderFilter, abortSignal?: AbortSignal) => Promise<List<Order>>;
  getSignals: (
    request: PageRequest<SignalFilter>,
    abortSignal?: AbortSignal,
  ) => Promise<Page<Signal>>;
  getRisk: (abortSignal?: AbortSignal) => Promise<RiskSnapshot>;
  getPerformance: (days: number, abortSignal?: AbortSignal) => Promise<PerformanceStats>;
  getLogs: (request: PageRequest<LogFilter>, abortSignal?: AbortSignal) => Promise<Page<LogEntry>>;
  sendControl: (action: ControlAction, requestId: string) => Promise<ControlResponse>;
}
