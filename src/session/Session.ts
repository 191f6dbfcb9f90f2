import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import { createDemoClient } from '@/engine/demo/createDemoClient';
import type { EngineClient } from '@/engine/EngineClient';
import { EngineError } from '@/engine/EngineError';
import { createHttpClient } from '@/engine/http/createHttpClient';
import type { HttpTarget } from '@/engine/http/sendRequest';
import type { Services } from '@/services/Services';
import { persistCache, restoreCache } from './cacheStorage';
import type { StoredConnection } from './connectionStorage';
import { createPollingStore, createQueryClient, type PollingState } from './createQueryClient';

interface BaseSession {
  /** Unique to this object. A new id remounts every screen. */
  id: string;
  /** The engine's name, as headers and confirmation sheets show it. */
  label: string;
  client: EngineClient;
  queryClient: QueryClient;
  polling: StoreApi<PollingState>;
  /** Cancels the reads, and resolves when no cache write is in flight. */
  dispose: () => Promise<void>;
}

interface DemoSession extends BaseSession {
  kind: 'demo';
}

interface ConnectedSession extends BaseSession, StoredConnection {
  kind: 'connected';
  target: HttpTarget;
}

export type Session = DemoSession | ConnectedSession;

export function createDemoSession({ createId }: Services): Session {
  const polling = createPollingStore();
  const queryClient = createQueryClient(polling, 'always');
  return {
    kind: 'demo',
    id: createId(),
    label: 'Demo engine',
    client: createDemoClient(),
    queryClient,
    polling,
    dispose() {
      queryClient.clear();
      return Promise.resolve();
    },
  };
}

function createHttpTarget(
  { fetch }: Services,
  { connection, credentials }: StoredConnection,
): HttpTarget {
  const { baseUrl } = connection;
  if (credentials) return { baseUrl, credentials, fetch };
  return {
    baseUrl,
    credentials: { token: '', extraHeaders: [] },
    fetch: () => Promise.reject(new EngineError('missingToken')),
  };
}

export async function createConnectedSession(
  services: Services,
  stored: StoredConnection,
): Promise<Session> {
  const polling = createPollingStore();
  const queryClient = createQueryClient(polling, 'online');
  const cacheTarget = {
    queryClient,
    storage: services.storage,
    connectionId: stored.connection.id,
  };
  await restoreCache(cacheTarget);
  const stopPersisting = persistCache(cacheTarget);
  const target = createHttpTarget(services, stored);
  return {
    ...stored,
    kind: 'connected',
    id: services.createId(),
    label: stored.connection.label,
    target,
    client: createHttpClient(target),
    queryClient,
    polling,
    async dispose() {
      // Persistence stops first, so that no late response is written after the cache is deleted.
      const lastWrite = stopPersisting();
      queryClient.clear();
      await lastWrite;
    },
  };
}
