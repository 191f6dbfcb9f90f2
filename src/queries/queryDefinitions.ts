import type { QueryKey } from '@tanstack/react-query';
import type { EngineClient } from '@/engine/EngineClient';
import type { Account } from '@/model/api/account';
import { matchesOrderFilter, type OrderFilter } from '@/model/api/filters';
import type { List } from '@/model/parsing/list';
import { compareOrders, type Order } from '@/model/api/order';
import type { PerformanceStats } from '@/model/api/performance';
import type { Position } from '@/model/api/position';
import type { RiskSnapshot } from '@/model/api/risk';
import type { StatusSummary } from '@/model/api/status';
import { queryKeys } from '@/session/queryKeys';

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
  select?: (data: Data) => Data;
  gcTime?: number;
  structuralSharing?: (previous: unknown, next: unknown) => unknown;
}

/** Keeps a poll that changes only `serverTime` from rendering. `useServerClockValue` reads it. */
function omitServerTime(status: StatusSummary): StatusSummary & { serverTime: undefined } {
  return { ...status, serverTime: undefined };
}

export function defineStatusQuery(client: EngineClient): QueryDefinition<StatusSummary> {
  return {
    queryKey: queryKeys.status,
    queryFn: ({ signal }) => client.getStatus(signal),
    select: omitServerTime,
  };
}

export function defineAccountQuery(client: EngineClient): QueryDefinition<Account> {
  return { queryKey: queryKeys.account, queryFn: ({ signal }) => client.getAccount(signal) };
}

export function definePositionsQuery(client: EngineClient): QueryDefinition<List<Position>> {
  return { queryKey: queryKeys.positions, queryFn: ({ signal }) => client.getPositions(signal) };
}

export function defineRiskQuery(client: EngineClient): QueryDefinition<RiskSnapshot> {
  return { queryKey: queryKeys.risk, queryFn: ({ signal }) => client.getRisk(signal) };
}

/** The result is newest first, and matches `filter` even if the engine ignores it. */
export function defineOrdersQuery(
  client: EngineClient,
  filter: OrderFilter,
): QueryDefinition<List<Order>> {
  return {
    queryKey: queryKeys.orders(filter),
    async queryFn({ signal }) {
      const orders = await client.getOrders(filter, signal);
      const items = orders.items.filter((order) => matchesOrderFilter(order, filter));
      return { ...orders, items: items.sort(compareOrders) };
    },
  };
}

export function definePerformanceQuery(
  client: EngineClient,
  days: number,
): QueryDefinition<PerformanceStats> {
  return {
    queryKey: queryKeys.performance(days),
    queryFn: ({ signal }) => client.getPerformance(days, signal),
  };
}
