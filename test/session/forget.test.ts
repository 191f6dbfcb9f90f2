import { noop } from '@tanstack/react-query';
import { queryKeys } from '@/session/queryKeys';
import { createDeferred } from '@test/support/createDeferred';
import {
  createStoredSession,
  injectStoreFailure,
  loadSessionStore,
} from '@test/support/storedSession';

jest.useFakeTimers();

async function loadConnectedStore(settings = {}) {
  const { services } = await createStoredSession({ settings });
  await services.storage.setItem('cache', '{}');
  const store = await loadSessionStore(services);
  return { ...services, store, session: store.getState().session, forget: store.actions.forget };
}

function getKeys(store) {
  return [...store.items.keys()];
}

test('leaves only the settings', async () => {
  const { storage, secureStore, forget } = await loadConnectedStore();
  await forget();
  expect([...getKeys(storage), ...getKeys(secureStore)]).toEqual(['settings']);
});

test('turns off the app lock and keeps the other settings', async () => {
  const { store, forget } = await loadConnectedStore({ biometricLock: true, refreshSec: 30 });
  await forget();
  expect(store.getState().settings).toMatchObject({ biometricLock: false, refreshSec: 30 });
});

test('does not store a response that arrives afterwards', async () => {
  const { storage, session, forget } = await loadConnectedStore();
  const response = createDeferred();
  session.queryClient
    .query({
      queryKey: queryKeys.account,
      queryFn: () => response.promise,
    })
    .catch(noop);
  await forget();
  response.resolve(await session.client.getAccount());
  await jest.runAllTimersAsync();
  expect(getKeys(storage)).toEqual(['settings']);
});

test('cancels a scheduled cache write', async () => {
  const { storage, session, forget } = await loadConnectedStore();
  session.queryClient.setQueryData(queryKeys.account, await session.client.getAccount());
  await forget();
  await jest.runAllTimersAsync();
  expect(getKeys(storage)).toEqual(['settings']);
});

test('deletes the result of a cache write that is in flight', async () => {
  const { storage, session, forget } = await loadConnectedStore();
  const write = createDeferred();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await write.promise;
    storage.items.set(key, text);
  });
  session.queryClient.setQueryData(queryKeys.account, await session.client.getAccount());
  await jest.runAllTimersAsync();

  const pendingForget = forget();
  await jest.runAllTimersAsync();
  write.resolve();
  await pendingForget;
  expect(getKeys(storage)).toEqual(['settings']);
});

test('deletes the connection and cache when the keychain fails', async () => {
  const { storage, secureStore, forget } = await loadConnectedStore();
  injectStoreFailure(secureStore, 'removeItem');
  expect(await forget()).toBe(false);
  expect(getKeys(storage)).toEqual(['settings']);
});

test('deletes the token when the storage fails', async () => {
  const { storage, secureStore, forget } = await loadConnectedStore();
  injectStoreFailure(storage, 'removeItem');
  expect(await forget()).toBe(false);
  expect(getKeys(secureStore)).toEqual([]);
});

test('deletes a token that the keychain can no longer decrypt', async () => {
  const { secureStore, forget } = await loadConnectedStore();
  injectStoreFailure(secureStore, 'getItem');
  expect(await forget()).toBe(true);
  expect(getKeys(secureStore)).toEqual([]);
});

test('keeps the app lock on while the connection remains', async () => {
  const { storage, store, forget } = await loadConnectedStore({ biometricLock: true });
  injectStoreFailure(storage, 'removeItem');
  await forget();
  expect(store.getState().settings.biometricLock).toBe(true);
});
