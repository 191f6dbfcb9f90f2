import { getActivity, type ActivityEvent } from '@/model/history/activity';
import { createList, type List } from '@/model/parsing/list';
import type { LogEntry } from '@/model/api/logEntry';
import type { Order } from '@/model/api/order';
import type { Signal } from '@/model/api/signal';
import { useOrders } from './engineQueries';
import { useLogs, useSignals, type FeedQuery } from './feedQueries';
import { useIsEngineOffline, type EngineQuery } from './useEngineQuery';
import type { Paging } from './usePaging';

/**
 * `data` exists when every source has answered or failed, and at least one has data. `error` is
 * set only if none has, so a caller must report partial failures from `sources`.
 */
export interface ActivityQuery extends EngineQuery<List<ActivityEvent>> {
  sources: {
    signals: FeedQuery<Signal>;
    orders: EngineQuery<List<Order>>;
    logs: FeedQuery<LogEntry>;
  };
  /** See `Activity`. */
  contiguousCount: number;
  /** True if every source is loaded to its last page, and every row was readable. */
  isComplete: boolean;
  paging: Paging;
}

function combinePaging(first: Paging, second: Paging): Paging {
  return {
    hasMore: first.hasMore || second.hasMore,
    isLoading: first.isLoading || second.isLoading,
    error: first.error ?? second.error,
    loadMore: () => {
      first.loadMore();
      second.loadMore();
    },
  };
}

export function useActivity(symbol: string): ActivityQuery {
  // The API's filters match a prefix and a substring. `getActivity` then matches the whole symbol.
  const signals = useSignals({ symbol });
  const logs = useLogs({ q: symbol });
  const orders = useOrders('all');
  const isOffline = useIsEngineOffline();
  const { events, contiguousCount } = getActivity(symbol, {
    signals: signals.data,
    orders: orders.data,
    logs: logs.data,
  });

  const queries = [signals, orders, logs];
  const isLoading = !isOffline && queries.some(({ data, error }) => !data && !error);
  const hasData = queries.some(({ data }) => data);
  const staleDataTimes = queries
    .map((query) => query.staleDataTime)
    .filter((time) => time !== null);
  const paging = combinePaging(signals.paging, logs.paging);

  return {
    data: !isLoading && hasData ? createList(events) : undefined,
    error: !isLoading && !hasData ? signals.error : null,
    staleDataTime: !isLoading && staleDataTimes.length > 0 ? Math.min(...staleDataTimes) : null,
    isFresh: queries.every(({ isFresh }) => isFresh),
    isPreviousData: queries.some(({ isPreviousData }) => isPreviousData),
    refetch: async () => {
      await Promise.all(queries.map(({ refetch }) => refetch()));
    },
    sources: { signals, orders, logs },
    contiguousCount,
    isComplete: !paging.hasMore && queries.every(({ data }) => data?.invalidCount === 0),
    paging,
  };
}
