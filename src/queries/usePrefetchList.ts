import { noop } from '@tanstack/react-query';
import { useSession } from '@/session/SessionContext';
import { defineUnfilteredFeedQuery, LOGS_ENDPOINT, SIGNALS_ENDPOINT } from './feedEndpoints';
import { isPollingPaused, isRefetchDue } from './pollingPolicy';
import { definePositionsQuery, type QueryDefinition } from './queryDefinitions';
import { useIsEngineOffline, useRefreshIntervalMs } from './useEngineQuery';

export type ListEndpoint = 'positions' | 'signals' | 'logs';

/** Starts the read that a list screen would start on mount, so that it overlaps the first render. */
export function usePrefetchList(): (endpoint: ListEndpoint) => void {
  const session = useSession();
  const intervalMs = useRefreshIntervalMs();
  const isOffline = useIsEngineOffline();

  function prefetchQuery<Data>(definition: QueryDefinition<Data>): void {
    const state = session.queryClient.getQueryState(definition.queryKey);
    if (state && !isRefetchDue(state, intervalMs)) return;
    // The screen shows a failure, from the state of the query.
    session.queryClient.query(definition).catch(noop);
  }

  return (endpoint) => {
    if (isOffline || isPollingPaused(session.polling.getState())) return;
    if (endpoint === 'positions') prefetchQuery(definePositionsQuery(session.client));
    if (endpoint === 'signals') prefetchQuery(defineUnfilteredFeedQuery(session, SIGNALS_ENDPOINT));
    if (endpoint === 'logs') prefetchQuery(defineUnfilteredFeedQuery(session, LOGS_ENDPOINT));
  };
}
