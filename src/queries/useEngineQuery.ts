import { hashKey, keepPreviousData, useQuery, type QueryState } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { toEngineError, type EngineError } from '@/engine/EngineError';
import { useIsOffline } from '@/services/ServicesContext';
import { useSession, useSetting } from '@/session/SessionContext';
import { getPollDelayMs, getStaleTimeMs, isPollingPaused, isRefetchDue } from './pollingPolicy';
import type { QueryDefinition } from './queryDefinitions';

export interface EngineQuery<Data> {
  /** The last successful response. It remains after a later read fails. */
  data: Data | undefined;
  /** The failure of the last completed read. */
  error: EngineError | null;
  /** When stale `data` was read. Null while it is fresh, so an unchanged poll renders nothing. */
  staleDataTime: number | null;
  /** True if `data` exists and is current. */
  isFresh: boolean;
  /** True while `data` belongs to the previous filter or range. */
  isPreviousData: boolean;
  refetch: () => Promise<void>;
}

export interface EngineQueryOptions {
  /** Defaults to the refresh interval in Settings. */
  intervalMs?: number;
  isEnabled?: boolean;
}

export function useRefreshIntervalMs(): number {
  return useSetting('refreshSec') * 1000;
}

/** True if the phone has no network and the session needs one. */
export function useIsEngineOffline(): boolean {
  const isOffline = useIsOffline();
  return useSession().kind === 'connected' && isOffline;
}

/**
 * TanStack Query clears the error of a query without data when the next read starts. Retaining it
 * keeps a failing card from alternating between its error and its skeleton.
 */
function useRetainedError(error: Error | null, errorTime: number, hasData: boolean): Error | null {
  const [retained, setRetained] = useState({ error, errorTime });
  if (error && error !== retained.error) setRetained({ error, errorTime });
  return error ?? (!hasData && errorTime === retained.errorTime ? retained.error : null);
}

/** Polls while the calling screen is visible and the app is in the foreground. */
export function useEngineQuery<Data>(
  definition: QueryDefinition<Data>,
  { intervalMs: customIntervalMs, isEnabled = true }: EngineQueryOptions = {},
): EngineQuery<Data> {
  const session = useSession();
  const polling = useStore(session.polling);
  const isOffline = useIsEngineOffline();
  const isFocused = useIsFocused();
  const refreshIntervalMs = useRefreshIntervalMs();
  const intervalMs = customIntervalMs ?? refreshIntervalMs;

  const shouldRefetch = (state: QueryState): boolean =>
    !isPollingPaused(session.polling.getState()) && isRefetchDue(state, intervalMs);
  // `true` would refetch only data that is already stale.
  const getRefetchMode = ({ state }: { state: QueryState }): 'always' | false =>
    shouldRefetch(state) ? 'always' : false;

  const query = useQuery({
    ...definition,
    enabled: isEnabled,
    subscribed: isFocused,
    staleTime: getStaleTimeMs(intervalMs),
    // Offline, the new filter's data never arrives, so the previous filter's must not remain.
    placeholderData: isOffline ? undefined : keepPreviousData,
    refetchInterval: ({ state }) => getPollDelayMs(polling, state.error, intervalMs),
    refetchOnMount: getRefetchMode,
    refetchOnWindowFocus: getRefetchMode,
    refetchOnReconnect: getRefetchMode,
    retryOnMount: !polling.isTokenRejected,
    notifyOnChangeProps: ['data', 'error', 'isStale', 'isPlaceholderData'],
  });

  const { isPlaceholderData, refetch: refetchQuery } = query;
  // `refetchOnMount` does not apply when a mounted screen enables a query or changes its key.
  const refetchIfDue = useEffectEvent(() => {
    const state = session.queryClient.getQueryState(definition.queryKey);
    if (isFocused && state?.fetchStatus === 'idle' && shouldRefetch(state)) void refetchQuery();
  });
  const queryHash = hashKey(definition.queryKey);
  useEffect(() => {
    if (isEnabled) refetchIfDue();
  }, [isEnabled, queryHash]);

  const hasOwnData = query.data !== undefined && !isPlaceholderData;
  const lastError = useRetainedError(query.error, query.errorUpdatedAt, hasOwnData);
  const isPreviousData = isPlaceholderData && !lastError;
  const isStale = query.isStale || lastError !== null || isOffline || polling.isTokenRejected;

  return {
    data: hasOwnData || isPreviousData ? query.data : undefined,
    error: lastError && toEngineError(lastError),
    staleDataTime: hasOwnData && isStale ? query.dataUpdatedAt : null,
    isFresh: hasOwnData && !isStale,
    isPreviousData,
    refetch: async () => {
      session.polling.setState({ isTokenRejected: false });
      await refetchQuery();
    },
  };
}
