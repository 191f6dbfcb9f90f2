import type { LogFilter, OrderFilter, SignalFilter } from '@/model/api/filters';

/** The first element of a key is the endpoint. The stored cache depends on these shapes. */
export const queryKeys = {
  status: ['status'],
  account: ['account'],
  positions: ['positions'],
  risk: ['risk'],
  orders: (filter: OrderFilter) => ['orders', filter],
  performance: (days: number) => ['performance', days],
  signals: (filter: SignalFilter) => ['signals', filter],
  logs: (filter: LogFilter) => ['logs', filter],
} as const;
