import { useQuery } from '@tanstack/react-query';
import { toEngineError, type EngineError } from '@/engine/EngineError';
import { appendPage, type Feed } from '@/model/feed';
import {
  matchesLogFilter,
  matchesSignalFilter,
  type LogFilter,
  type SignalFilter,
} from '@/model/filters';
import { getLogEntryKey, type LogEntry } from '@/model/logEntry';
import { getSignalKey, type Signal } from '@/model/signal';
import { queryKeys } from '@/session/queryKeys';
import { useSession } from '@/session/SessionContext';
import { defineFeedQuery, type FeedSource } from './feedDefinition';
import { useEngineQuery, type EngineQuery, type EngineQueryOptions } from './useEngineQuery';

export interface Paging {
  /** False only when every entry of the engine has been loaded. */
  hasMore: boolean;
  isLoading: boolean;
  error: EngineError | null;
  loadMore: () => void;
}

/** `data.items` matches the filter even if the engine ignores it. */
export interface FeedQuery<Item> extends EngineQuery<Feed<Item>> {
  paging: Paging;
}

function usePaging<Item>(source: FeedSource<Item>, feed: Feed<Item> | undefined): Paging {
  const { queryClient } = useSession();
  const cursor = feed?.nextCursor ?? undefined;

  // A page is a query of its own so that a control, a mode change and Forget cancel it.
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['page', source.queryKey, cursor],
    enabled: false,
    gcTime: 0,
    networkMode: 'always',
    queryFn: async ({ signal }) => {
      const page = await source.getPage(cursor, signal);
      const query = queryClient.getQueryCache().find<Feed<Item>>({ queryKey: source.queryKey });
      const current = query?.state.data;
      if (!signal.aborted && current && current.nextCursor === cursor) {
        // `setQueryData` would also mark the first page as fresh.
        query.setState({ data: appendPage(current, page, source.getKey) });
      }
      return null;
    },
  });

  return {
    hasMore: cursor !== undefined || feed?.isTruncated === true,
    isLoading: isFetching,
    error: error && toEngineError(error),
    loadMore: () => {
      if (cursor !== undefined) void refetch({ cancelRefetch: false });
    },
  };
}

function filterFeed<Item>(feed: Feed<Item>, matchesFilter: (item: Item) => boolean): Feed<Item> {
  const items = feed.items.filter(matchesFilter);
  return items.length === feed.items.length ? feed : { ...feed, items };
}

function useFeed<Item>(source: FeedSource<Item>, options?: EngineQueryOptions): FeedQuery<Item> {
  const { queryClient } = useSession();
  const query = useEngineQuery(defineFeedQuery(queryClient, source), options);
  const { data: feed, isPreviousData } = query;
  const paging = usePaging(source, isPreviousData ? undefined : feed);
  const data = feed && !isPreviousData ? filterFeed(feed, source.matchesFilter) : feed;
  return { ...query, data, paging };
}

/** Removes empty values, so that `{ q: '' }` and `{}` are the same query. */
function omitEmptyValues<Filter extends object>(filter: Filter): Partial<Filter> {
  return Object.fromEntries(
    Object.entries(filter).filter(([, value]) => Boolean(value)),
  ) as Partial<Filter>;
}

export function useSignals(filter: SignalFilter, options?: EngineQueryOptions): FeedQuery<Signal> {
  const { client } = useSession();
  const activeFilter = omitEmptyValues(filter);
  const source: FeedSource<Signal> = {
    queryKey: queryKeys.signals(activeFilter),
    isFiltered: Object.keys(activeFilter).length > 0,
    getPage: (cursor, abortSignal) => client.getSignals({ ...activeFilter, cursor }, abortSignal),
    getKey: getSignalKey,
    matchesFilter: (signal) => matchesSignalFilter(signal, activeFilter),
  };
  return useFeed(source, options);
}

export function useLogs(filter: LogFilter, options?: EngineQueryOptions): FeedQuery<LogEntry> {
  const { client } = useSession();
  const activeFilter = omitEmptyValues(filter);
  const source: FeedSource<LogEntry> = {
    queryKey: queryKeys.logs(activeFilter),
    isFiltered: Object.keys(activeFilter).length > 0,
    getPage: (cursor, abortSignal) => client.getLogs({ ...activeFilter, cursor }, abortSignal),
    getKey: getLogEntryKey,
    matchesFilter: (entry) => matchesLogFilter(entry, activeFilter),
  };
  return useFeed(source, options);
}
