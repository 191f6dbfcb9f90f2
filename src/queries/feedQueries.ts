import { hashKey, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { EngineClient, PageRequest } from '@/engine/EngineClient';
import type { Feed, ItemAccessors } from '@/model/feed';
import {
  matchesLogFilter,
  matchesSignalFilter,
  type LogFilter,
  type SignalFilter,
} from '@/model/filters';
import type { Page } from '@/model/list';
import { getLogEntryKey, LOG_CATEGORIES, type LogEntry } from '@/model/logEntry';
import { getSignalKey, type Signal } from '@/model/signal';
import { queryKeys } from '@/session/queryKeys';
import { useSession } from '@/session/SessionContext';
import { defineFeedQuery, type FeedSource } from './feedDefinition';
import {
  useEngineQuery,
  useIsEngineOffline,
  type EngineQuery,
  type EngineQueryOptions,
} from './useEngineQuery';
import { usePaging, type Paging } from './usePaging';

/** `data.items` is newest first, and matches `filter` even if the engine ignores it. */
export interface FeedQuery<Item, Filter = object> extends EngineQuery<Feed<Item>> {
  /** The filter of `data`, without empty values. While `isPreviousData`, the previous filter. */
  filter: Partial<Filter>;
  /** A hash of `filter`. */
  filterKey: string;
  /** The count of loaded items, including those that `filter` excludes. */
  loadedCount: number;
  accessors: ItemAccessors<Item>;
  paging: Paging;
}

interface FeedEndpoint<Item, Filter> {
  accessors: ItemAccessors<Item>;
  getQueryKey: (filter: Partial<Filter>) => QueryKey;
  matchesFilter: (item: Item, filter: Partial<Filter>) => boolean;
  getPage: (
    client: EngineClient,
    request: PageRequest<Partial<Filter>>,
    abortSignal: AbortSignal,
  ) => Promise<Page<Item>>;
}

const SIGNALS_ENDPOINT: FeedEndpoint<Signal, SignalFilter> = {
  accessors: { getKey: getSignalKey, getTime: (signal) => signal.createdAt },
  getQueryKey: queryKeys.signals,
  matchesFilter: matchesSignalFilter,
  getPage: (client, request, abortSignal) => client.getSignals(request, abortSignal),
};

const LOGS_ENDPOINT: FeedEndpoint<LogEntry, LogFilter> = {
  accessors: { getKey: getLogEntryKey, getTime: (entry) => entry.ts },
  getQueryKey: queryKeys.logs,
  matchesFilter: matchesLogFilter,
  getPage(client, request, abortSignal) {
    // Any other category has a normalized name, which the engine might not recognize.
    const category = LOG_CATEGORIES.find((name) => name === request.category);
    return client.getLogs({ ...request, category }, abortSignal);
  },
};

/** Removes empty values, so that `{ q: '' }` and `{}` are the same query. */
function omitEmptyValues<Filter extends object>(filter: Filter): Partial<Filter> {
  return Object.fromEntries(
    Object.entries(filter).filter(([, value]) => Boolean(value)),
  ) as Partial<Filter>;
}

function useFeedSource<Item, Filter>(
  endpoint: FeedEndpoint<Item, Filter>,
  filter: Partial<Filter>,
): FeedSource<Item> {
  const { client, queryClient } = useSession();
  // Offline, a filter without a cached response is applied to the cached unfiltered feed.
  const isUnavailable =
    useIsEngineOffline() && queryClient.getQueryData(endpoint.getQueryKey(filter)) === undefined;
  const requestFilter: Partial<Filter> = isUnavailable ? {} : filter;
  return {
    queryKey: endpoint.getQueryKey(requestFilter),
    isFiltered: Object.keys(requestFilter).length > 0,
    accessors: endpoint.accessors,
    getPage: (cursor, abortSignal) =>
      endpoint.getPage(client, { ...requestFilter, cursor }, abortSignal),
  };
}

/** The last value of `filter` for which `query` had data of its own. */
function useLoadedFilter<Filter>(filter: Filter, query: EngineQuery<unknown>): Filter {
  const [loadedFilter, setLoadedFilter] = useState(filter);
  const hasOwnData = query.data !== undefined && !query.isPreviousData;
  if (hasOwnData && hashKey([filter]) !== hashKey([loadedFilter])) setLoadedFilter(filter);
  return loadedFilter;
}

function useFeed<Item, Filter extends object>(
  endpoint: FeedEndpoint<Item, Filter>,
  selectedFilter: Filter,
  options?: EngineQueryOptions,
): FeedQuery<Item, Filter> {
  const activeFilter = omitEmptyValues(selectedFilter);
  const source = useFeedSource(endpoint, activeFilter);
  const definition = defineFeedQuery(useSession().queryClient, source);
  // A hidden screen unsubscribes. This idle observer keeps its pages from garbage collection.
  useQuery({ ...definition, enabled: false, notifyOnChangeProps: [] });
  const query = useEngineQuery(definition, options);
  const paging = usePaging(source, query);
  const filter = useLoadedFilter(activeFilter, query);

  const feed = query.data;
  const data = feed && {
    ...feed,
    items: feed.items.filter((item) => endpoint.matchesFilter(item, filter)),
  };
  return {
    ...query,
    data,
    filter,
    filterKey: hashKey([filter]),
    loadedCount: feed?.items.length ?? 0,
    accessors: endpoint.accessors,
    paging,
  };
}

export function useSignals(
  filter: SignalFilter,
  options?: EngineQueryOptions,
): FeedQuery<Signal, SignalFilter> {
  return useFeed(SIGNALS_ENDPOINT, filter, options);
}

export function useLogs(
  filter: LogFilter,
  options?: EngineQueryOptions,
): FeedQuery<LogEntry, LogFilter> {
  return useFeed(LOGS_ENDPOINT, filter, options);
}
