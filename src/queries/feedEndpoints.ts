import type { QueryKey } from '@tanstack/react-query';
import type { EngineClient, PageRequest } from '@/engine/EngineClient';
import type { Feed, ItemAccessors } from '@/model/history/feed';
import {
  matchesLogFilter,
  matchesSignalFilter,
  type LogFilter,
  type SignalFilter,
} from '@/model/api/filters';
import type { Page } from '@/model/parsing/list';
import { getLogEntryKey, LOG_CATEGORIES, type LogEntry } from '@/model/api/logEntry';
import { getSignalKey, type Signal } from '@/model/api/signal';
import { queryKeys } from '@/session/queryKeys';
import type { Session } from '@/session/Session';
import { defineFeedQuery, type FeedSource } from './feedDefinition';
import type { QueryDefinition } from './queryDefinitions';

export interface FeedEndpoint<Item, Filter> {
  accessors: ItemAccessors<Item>;
  getQueryKey: (filter: Partial<Filter>) => QueryKey;
  matchesFilter: (item: Item, filter: Partial<Filter>) => boolean;
  getPage: (
    client: EngineClient,
    request: PageRequest<Partial<Filter>>,
    abortSignal: AbortSignal,
  ) => Promise<Page<Item>>;
}

export const SIGNALS_ENDPOINT: FeedEndpoint<Signal, SignalFilter> = {
  accessors: { getKey: getSignalKey, getTime: (signal) => signal.createdAt },
  getQueryKey: queryKeys.signals,
  matchesFilter: matchesSignalFilter,
  getPage: (client, request, abortSignal) => client.getSignals(request, abortSignal),
};

export const LOGS_ENDPOINT: FeedEndpoint<LogEntry, LogFilter> = {
  accessors: { getKey: getLogEntryKey, getTime: (entry) => entry.ts },
  getQueryKey: queryKeys.logs,
  matchesFilter: matchesLogFilter,
  getPage(client, request, abortSignal) {
    // Any other category has a normalized name, which the engine might not recognize.
    const category = LOG_CATEGORIES.find((name) => name === request.category);
    return client.getLogs({ ...request, category }, abortSignal);
  },
};

export function createFeedSource<Item, Filter>(
  client: EngineClient,
  endpoint: FeedEndpoint<Item, Filter>,
  filter: Partial<Filter>,
): FeedSource<Item> {
  return {
    queryKey: endpoint.getQueryKey(filter),
    isFiltered: Object.keys(filter).length > 0,
    accessors: endpoint.accessors,
    getPage: (cursor, abortSignal) => endpoint.getPage(client, { ...filter, cursor }, abortSignal),
  };
}

export function defineUnfilteredFeedQuery<Item, Filter>(
  { client, queryClient }: Session,
  endpoint: FeedEndpoint<Item, Filter>,
): QueryDefinition<Feed<Item>> {
  return defineFeedQuery(queryClient, createFeedSource(client, endpoint, {}));
}
