import { QueryCache, QueryClient, type NetworkMode } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { toEngineError } from '@/engine/EngineError';
import type { TradingMode } from '@/model/api/status';
import { isStatusQuery, subscribeToStatus } from './subscribeToStatus';

/** Bounds `Retry-After`: a wrong value must not stop polling for good, or overflow a timer. */
const MAX_RETRY_AFTER_MS = 3_600_000;

/** What the engine's responses require of all polling. */
export interface PollingState {
  /** Set by a 401. Polling pauses until a manual refresh or the next foreground. */
  isTokenRejected: boolean;
  /** Set by a 429: no poll starts before this time. */
  resumeTime: number;
}

export function createPollingStore(): StoreApi<PollingState> {
  return createStore<PollingState>(() => ({ isTokenRejected: false, resumeTime: 0 }));
}

/** Without this, a read with a long interval would look current under "Engine unreachable". */
function markOtherQueriesStale(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: (query) => !isStatusQuery(query),
    refetchType: 'none',
  });
}

/** Applies the effects of a status response on the other queries. */
function observeStatus(queryClient: QueryClient): void {
  let previousMode: TradingMode | undefined;
  let hasFailed = false;

  subscribeToStatus(queryClient, (status) => {
    if (!status) {
      if (!hasFailed) markOtherQueriesStale(queryClient);
      hasFailed = true;
      return;
    }
    const { mode } = status;
    if (previousMode && previousMode !== mode) {
      // Paper and live are different accounts. A reset also cancels the reads in flight.
      void queryClient.resetQueries({ predicate: (query) => !isStatusQuery(query) });
    } else if (hasFailed) {
      // The engine is back, so a read with a long interval does not wait for its next poll.
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) =>
          (state.isInvalidated || state.status === 'error') && state.fetchStatus === 'idle',
      });
    }
    previousMode = mode;
    hasFailed = false;
  });
}

export function createQueryClient(
  polling: StoreApi<PollingState>,
  networkMode: NetworkMode,
): QueryClient {
  const queryCache = new QueryCache({
    onError(error) {
      const { kind, details } = toEngineError(error);
      if (kind === 'unauthorized') polling.setState({ isTokenRejected: true });
      if (details.retryAfterMs !== undefined) {
        const delayMs = Math.min(details.retryAfterMs, MAX_RETRY_AFTER_MS);
        polling.setState({ resumeTime: Date.now() + delayMs });
      }
    },
  });
  // The next poll is the retry. Data is kept for offline use, however long a tab stays hidden.
  const queries = { retry: false, gcTime: Infinity, networkMode };
  const queryClient = new QueryClient({ queryCache, defaultOptions: { queries } });
  observeStatus(queryClient);
  return queryClient;
}
