/** These literals are what released versions store. Add cases for a new version; never edit these. */
import { createStoredSession, loadSessionStore } from '@test/support/storedSession';

const VERSION_1 = {
  storage: {
    connection:
      '{"version":1,"data":{"id":"c1","baseUrl":"https://bot.example.com/api","label":"Home server","createdAt":"2026-01-05T10:00:00.000Z"}}',
    settings:
      '{"version":1,"data":{"refreshSec":30,"biometricLock":false,"hideAmounts":false,"demo":false}}',
  },
  secureStore: {
    'connection-ids': '{"version":1,"data":["c1"]}',
    'credentials.c1':
      '{"version":1,"data":{"token":"secret-token","extraHeaders":[{"name":"CF-Access-Client-Id","value":"client-id"}]}}',
  },
};

async function loadRecords(records) {
  const { services } = await createStoredSession({ session: 'none' });
  for (const [storeName, items] of Object.entries(records)) {
    for (const [key, text] of Object.entries(items)) await services[storeName].setItem(key, text);
  }
  return { services, store: await loadSessionStore(services) };
}

describe('format version 1', () => {
  test('the connection opens', async () => {
    const { store } = await loadRecords(VERSION_1);
    expect(store.getState().session.connection).toEqual({
      id: 'c1',
      baseUrl: 'https://bot.example.com/api',
      label: 'Home server',
      createdAt: '2026-01-05T10:00:00.000Z',
    });
  });

  test('the credentials open', async () => {
    const { store } = await loadRecords(VERSION_1);
    expect(store.getState().session.credentials).toEqual({
      token: 'secret-token',
      extraHeaders: [{ name: 'CF-Access-Client-Id', value: 'client-id' }],
    });
  });

  test('the settings open', async () => {
    const { store } = await loadRecords(VERSION_1);
    expect(store.getState().settings).toMatchObject({
      refreshSec: 30,
      biometricLock: false,
      hideAmounts: false,
      demo: false,
    });
  });

  test('credentials that survived an uninstall are found and deleted', async () => {
    const { services } = await loadRecords({ secureStore: VERSION_1.secureStore });
    expect(services.secureStore.items.size).toBe(0);
  });
});
