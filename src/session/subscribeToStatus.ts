import type { Query, QueryClient } from '@tanstack/react-query';
import type { EngineStatus } from '@/model/api/status';
import { queryKeys } from './queryKeys';

export function isStatusQuery(query: Pick<Query, 'queryKey'>): boolean {
  return query.queryKey[0] === queryKeys.status[0];
}

/** Calls `listener` after each read of the status, with null if it failed. Starts no read itself. */
export function subscribeToStatus(
  queryClient: QueryClient,
  listener: (status: EngineStatus | null) => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !isStatusQuery(event.query as Query)) return;
    if (event.action.type === 'error') listener(null);
    if (event.action.type === 'success') listener(event.action.data as EngineStatus);
  });
}
