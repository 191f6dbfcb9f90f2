import type { EngineStatus } from '@/model/api/status';
import { queryKeys } from '@/session/queryKeys';
import type { Session } from '@/session/Session';

/**
 * Sends a new status request and caches its response. `queryClient.query` would join a read that
 * started earlier, and resolve with the cached status if that read is canceled.
 */
export async function readCurrentStatus(
  { client, queryClient }: Pick<Session, 'client' | 'queryClient'>,
  abortSignal?: AbortSignal,
): Promise<EngineStatus> {
  const status = await client.getStatus(abortSignal);
  // A poll that is still in flight could overwrite this response with an older one.
  await queryClient.cancelQueries({ queryKey: queryKeys.status });
  queryClient.setQueryData(queryKeys.status, status);
  return status;
}
