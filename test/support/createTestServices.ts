import { createMemoryStore } from '@dev/fakes/createMemoryStore';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import type { MockEngine } from '@dev/mock-engine/createMockEngine';
import { createInProcessFetch } from './createInProcessFetch';

/** A fake phone whose only reachable server is `engine`, at `baseUrl`. */
export function createTestServices(engine: MockEngine, baseUrl = EXAMPLE_ENGINE_URL) {
  return createFakeServices({
    storage: createMemoryStore(),
    secureStore: createMemoryStore(),
    fetch: jest.fn(createInProcessFetch(engine, baseUrl)),
  });
}

export type TestServices = ReturnType<typeof createTestServices>;
