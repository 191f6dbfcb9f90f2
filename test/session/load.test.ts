import {
  createStoredSession,
  getStoredItems,
  injectStoreFailure,
  loadSessionStore,
} from '@test/support/storedSession';

test('a launch deletes a cache that has no connection', async () => {
  const { services } = await createStoredSession({ session: 'none' });
  await services.storage.setItem('cache', '{}');
  await loadSessionStore(services);
  expect(getStoredItems(services)).toEqual([]);
});

test('a launch succeeds when an orphaned token cannot be deleted', async () => {
  const { services } = await createStoredSession();
  services.storage.items.clear();
  injectStoreFailure(services.secureStore, 'removeItem');
  const store = await loadSessionStore(services);
  expect(store.getState()).toMatchObject({ loadStatus: 'loaded', session: null });
});

test('a stored connection takes precedence over the demo flag', async () => {
  const { services } = await createStoredSession({ settings: { demo: true } });
  expect((await loadSessionStore(services)).getState().session.kind).toBe('connected');
});

describe.each([
  ['the storage throws', ({ storage }) => injectStoreFailure(storage, 'getItem')],
  ['the keychain throws', ({ secureStore }) => injectStoreFailure(secureStore, 'getItem')],
  ['the connection is corrupt', ({ storage }) => storage.items.set('connection', '{"vers')],
])('when %s', (_name, injectFailure) => {
  test('the load fails', async () => {
    const { services } = await createStoredSession();
    injectFailure(services);
    const store = await loadSessionStore(services);
    expect(store.getState()).toMatchObject({ loadStatus: 'failed', session: null });
  });

  test('nothing is erased', async () => {
    const { services } = await createStoredSession();
    await services.storage.setItem('cache', '{}');
    injectFailure(services);
    const expectedItems = getStoredItems(services);
    await loadSessionStore(services);
    expect(getStoredItems(services)).toEqual(expectedItems);
  });
});
