import { createSessionStore } from '@/session/createSessionStore';
import { storeSession, type StoredSessionOptions } from '@dev/fakes/storeSession';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createTestServices, type TestServices } from './createTestServices';

/** A fake phone with a stored session, on which the app has not been launched yet. */
export async function createStoredSession(
  options: StoredSessionOptions = {},
  engine = createMockEngine(),
) {
  const services = createTestServices(engine, options.baseUrl);
  await storeSession(services, options);
  return { engine, services };
}

/** Does what a launch does, without rendering. */
export async function loadSessionStore(services: TestServices) {
  const store = createSessionStore(services);
  await store.actions.load();
  return store;
}

/** Makes `methodName` of `store` reject until `mockRestore` is called on the result. */
export function injectStoreFailure(store, methodName: 'getItem' | 'setItem' | 'removeItem') {
  return jest.spyOn(store, methodName).mockRejectedValue(new Error(`${methodName} failed.`));
}

/** Every key and value in the storage and the keychain. */
export function getStoredItems({ storage, secureStore }) {
  return [...storage.items, ...secureStore.items];
}
