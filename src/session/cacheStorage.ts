import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '@/services/Services';
import { decodeCache, encodeCache } from './cacheFormat';

const CACHE_KEY = 'cache';
/** Collects the responses of one poll into one write. */
const WRITE_DELAY_MS = 1000;

interface CacheTarget {
  queryClient: QueryClient;
  storage: KeyValueStore;
  connectionId: string;
}

/** Loads the stored responses, marked as stale until the engine confirms them. */
export async function restoreCache({
  queryClient,
  storage,
  connectionId,
}: CacheTarget): Promise<void> {
  // The engine can supply everything in the cache again, so an unreadable cache is not an error.
  const text = await storage.getItem(CACHE_KEY).catch(() => null);
  for (const { queryKey, data, updatedAt } of decodeCache(connectionId, text ?? '')) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores the cache after each change. The result stops that, and awaits any write in flight. */
export function persistCache({
  queryClient,
  storage,
  connectionId,
}: CacheTarget): () => Promise<void> {
  const queryCache = queryClient.getQueryCache();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();

  function writeCache(): void {
    timer = undefined;
    const text = encodeCache(connectionId, queryCache.getAll());
    // After a failed write the previous cache remains, with its own times. The next poll retries.
    lastWrite = lastWrite.then(() => storage.setItem(CACHE_KEY, text)).catch(() => undefined);
  }

  const unsubscribe = queryCache.subscribe((event) => {
    // 'setState' is the action of a reset.
    if (event.type === 'updated' && ['success', 'setState'].includes(event.action.type)) {
      timer ??= setTimeout(writeCache, WRITE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    return lastWrite;
  };
}

export function deleteCache(storage: KeyValueStore): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}
