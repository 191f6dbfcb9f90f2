import { queryKeys } from '@/session/queryKeys';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import {
  createStoredSession,
  injectStoreFailure,
  loadSessionStore,
} from '@test/support/storedSession';

const OTHER_ENGINE = { baseUrl: 'https://other.example.com', label: 'Other' };
const CREDENTIALS = {
  token: 'secret-token',
  extraHeaders: [{ name: 'CF-Access-Client-Secret', value: 'secret-header' }],
};

jest.useFakeTimers();

async function loadStoreWithAccount() {
  const { services } = await createStoredSession();
  const store = await loadSessionStore(services);
  const { client, queryClient } = store.getState().session;
  queryClient.setQueryData(queryKeys.account, await client.getAccount());
  await jest.runAllTimersAsync();
  return { services, store };
}

test('the token and extra headers never reach ordinary storage', async () => {
  const { services, store } = await loadStoreWithAccount();
  const setItem = jest.spyOn(services.storage, 'setItem');
  await store.actions.connect(OTHER_ENGINE, CREDENTIALS);
  expect(setItem).toHaveBeenCalled();
  expect(JSON.stringify(setItem.mock.calls)).not.toMatch(/secret/i);
});

test('the token and extra headers survive a relaunch', async () => {
  const { services, store } = await loadStoreWithAccount();
  await store.actions.connect(OTHER_ENGINE, CREDENTIALS);
  expect((await loadSessionStore(services)).getState().session.credentials).toEqual(CREDENTIALS);
});

test('connecting to another engine deletes the previous token', async () => {
  const { services, store } = await loadStoreWithAccount();
  const { token } = store.getState().session.credentials;
  await store.actions.connect(OTHER_ENGINE, CREDENTIALS);
  expect([...services.secureStore.items.values()].join()).not.toContain(token);
});

test('connecting to another engine deletes the previous cache', async () => {
  const { services, store } = await loadStoreWithAccount();
  await store.actions.connect(OTHER_ENGINE, CREDENTIALS);
  expect(store.getState().session.queryClient.getQueryData(queryKeys.account)).toBeUndefined();
  expect(services.storage.items.has('cache')).toBe(false);
});

test('a new token for the same engine keeps the cache', async () => {
  const { store } = await loadStoreWithAccount();
  await store.actions.connect({ baseUrl: EXAMPLE_ENGINE_URL, label: 'Renamed' }, CREDENTIALS);
  expect(store.getState().session.queryClient.getQueryData(queryKeys.account)).toBeDefined();
});

test.each(['storage', 'secureStore'])(
  'a failed write to %s keeps the previous connection',
  async (storeName) => {
    const { services, store } = await loadStoreWithAccount();
    const { connection, credentials } = store.getState().session;
    injectStoreFailure(services[storeName], 'setItem');
    await expect(store.actions.connect(OTHER_ENGINE, CREDENTIALS)).rejects.toThrow(
      'setItem failed.',
    );
    expect((await loadSessionStore(services)).getState().session).toMatchObject({
      connection,
      credentials,
    });
  },
);
