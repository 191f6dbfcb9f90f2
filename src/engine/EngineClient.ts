import type { Account } from '@/model/api/account';
import type { ControlAction, ControlResponse } from '@/model/api/control';
import type { LogFilter, OrderFilter, SignalFilter } from '@/model/api/filters';
import type { List, Page } from '@/model/parsing/list';
import type { LogEntry } from '@/model/api/logEntry';
import type { Order } from '@/model/api/order';
import type { PerformanceStats } from '@/model/api/performance';
import type { Position } from '@/model/api/position';
import type { RiskSnapshot } from '@/model/api/risk';
import type { Signal } from '@/model/api/signal';
import type { EngineStatus } from '@/model/api/status';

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
