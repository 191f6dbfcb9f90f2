import { hashKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Feed, ItemAccessors } from '@/model/history/feed';
import type { LogFilter, SignalFilter } from '@/model/api/filters';
import type { LogEntry } from '@/model/api/logEntry';
import type { Signal } from '@/model/api/signal';
import { useSession } from '@/session/SessionContext';
import { defineFeedQuery, type FeedSource } from './feedDefinition';
import {
  createFeedSource,
  LOGS_ENDPOINT,
  SIGNALS_ENDPOINT,
  type FeedEndpoint,
} from './feedEndpoints';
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
  return createFeedSource(client, endpoint, isUnavailable ? {} : filter);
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
