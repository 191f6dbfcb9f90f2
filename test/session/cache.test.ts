import { appendPage, createFeed } from '@/model/history/feed';
import { queryKeys } from '@/session/queryKeys';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { createLogEntry, createPage, createPosition } from '@test/support/builders';
import {
  createStoredSession,
  injectStoreFailure,
  loadSessionStore,
} from '@test/support/storedSession';

jest.useFakeTimers();

const ACCESSORS = { getKey: (item) => item.id, getTime: (item) => item.ts ?? item.createdAt };

/** For each endpoint, its query key and the read that produces its cached data. */
const QUERIES = {
  status: [queryKeys.status, (client) => client.getStatus()],
  account: [queryKeys.account, (client) => client.getAccount()],
  risk: [queryKeys.risk, (client) => client.getRisk()],
  positions: [queryKeys.positions, (client) => client.getPositions()],
  orders: [queryKeys.orders('all'), (client) => client.getOrders('all')],
  performance: [queryKeys.performance(30), (client) => client.getPerformance(30)],
  signals: [
    queryKeys.signals({}),
    async (client) => createFeed(await client.getSignals({}), ACCESSORS),
  ],
  logs: [queryKeys.logs({}), async (client) => createFeed(await client.getLogs({}), ACCESSORS)],
};

async function loadSession(services) {
  return (await loadSessionStore(services)).getState().session;
}

async function startSession(options?) {
  const { engine, services } = await createStoredSession(options);
  return { engine, services, session: await loadSession(services) };
}

async function cacheData(session, queryKey, data) {
  session.queryClient.setQueryData(queryKey, data);
  await jest.runAllTimersAsync();
  return data;
}

async function cacheEndpoint(session, endpoint) {
  const [queryKey, readData] = QUERIES[endpoint];
  return cacheData(session, queryKey, await readData(session.client));
}

async function restoreQueries(services) {
  return (await loadSession(services)).queryClient.getQueryCache().getAll();
}

async function restoreQueryKeys(services) {
  return (await restoreQueries(services)).map((query) => query.queryKey);
}

function replaceInCache({ storage }, pattern, replacement) {
  storage.items.set('cache', storage.items.get('cache').replace(pattern, replacement));
}

test.each(['status', 'account', 'risk', 'positions', 'orders', 'performance'])(
  'restores %s unchanged',
  async (endpoint) => {
    const { services, session } = await startSession();
    const expectedData = await cacheEndpoint(session, endpoint);
    const [query] = await restoreQueries(services);
    expect(query.state.data).toEqual(expectedData);
  },
);

test.each(['signals', 'logs'])('restores the entries of %s without a cursor', async (endpoint) => {
  const { services, session } = await startSession();
  const { items } = await cacheEndpoint(session, endpoint);
  const [query] = await restoreQueries(services);
  expect(query.state.data).toEqual(expect.objectContaining({ items, nextCursor: null }));
});

test('restores data as stale, with the time of its read', async () => {
  const { services, session } = await startSession();
  const readTime = Date.now();
  await cacheEndpoint(session, 'account');
  const [query] = await restoreQueries(services);
  expect(query.state).toMatchObject({ isInvalidated: true, dataUpdatedAt: readTime });
});

test.each([
  ['that is not valid JSON', /.$/, ''],
  ['of another version', /^\{"version":\d+/, '{"version":0'],
  ['of another connection', '"connectionId":"stored"', '"connectionId":"other"'],
])('discards a cache %s', async (_name, pattern, replacement) => {
  const { services, session } = await startSession();
  await cacheEndpoint(session, 'account');
  replaceInCache(services, pattern, replacement);
  expect(await restoreQueryKeys(services)).toEqual([]);
});

test('discards only the entry that is invalid', async () => {
  const { services, session } = await startSession();
  await cacheEndpoint(session, 'status');
  await cacheEndpoint(session, 'account');
  replaceInCache(services, '"mode":"paper"', '"mode":"unknown"');
  expect(await restoreQueryKeys(services)).toEqual([queryKeys.account]);
});

test('writes again after a failed write', async () => {
  const { services, session } = await startSession();
  const failure = injectStoreFailure(services.storage, 'setItem');
  await cacheEndpoint(session, 'status');
  failure.mockRestore();
  await cacheEndpoint(session, 'account');
  expect(await restoreQueryKeys(services)).toEqual([queryKeys.status, queryKeys.account]);
});

test('stays under 1 MB of UTF-8', async () => {
  const { engine, services, session } = await startSession();
  engine.setResponse('logs', createPage([createLogEntry({ message: '株'.repeat(300_000) })]));
  engine.setResponse(
    'positions',
    Array.from({ length: 1000 }, (_, index) => createPosition({ symbol: `S${index}` })),
  );
  for (const endpoint of Object.keys(QUERIES)) await cacheEndpoint(session, endpoint);
  expect(Buffer.byteLength(services.storage.items.get('cache'))).toBeLessThan(1_000_000);
});

test('omits an oversized response and keeps the others', async () => {
  const { engine, services, session } = await startSession();
  engine.setResponse('logs', createPage([createLogEntry({ message: 'x'.repeat(1_000_000) })]));
  await cacheEndpoint(session, 'logs');
  await cacheEndpoint(session, 'orders');
  expect(await restoreQueryKeys(services)).toEqual([queryKeys.orders('all')]);
});

test('stores only the first 50 entries of a feed', async () => {
  const { engine, services, session } = await startSession();
  const entries = Array.from({ length: 100 }, (_, index) =>
    createLogEntry({ id: `l_${index}`, ts: new Date(Date.now() - index * 1000).toISOString() }),
  );
  engine.setResponse('logs', createPage(entries.slice(0, 50), 'page-2'));
  const firstPageFeed = await cacheEndpoint(session, 'logs');
  engine.setResponse('logs', createPage(entries.slice(50)));
  const secondPage = await session.client.getLogs({ cursor: 'page-2' });
  await cacheData(session, queryKeys.logs({}), appendPage(firstPageFeed, secondPage, ACCESSORS));
  const [query] = await restoreQueries(services);
  expect(query.state.data.items).toEqual(firstPageFeed.items);
});

test.each([
  ['logs', { q: 'stop' }],
  ['signals', { symbol: 'AAPL' }],
])('does not store %s filtered by %j', async (endpoint, filter) => {
  const { services, session } = await startSession();
  await cacheData(session, queryKeys[endpoint](filter), await cacheEndpoint(session, endpoint));
  expect(await restoreQueryKeys(services)).toEqual([queryKeys[endpoint]({})]);
});

test('does not store a token that the engine echoes', async () => {
  const { engine, services, session } = await startSession();
  engine.setResponse('logs', createPage([createLogEntry({ message: `Bearer ${MOCK_TOKEN}` })]));
  await cacheEndpoint(session, 'logs');
  expect(services.storage.items.get('cache')).toContain('Bearer');
  expect(services.storage.items.get('cache')).not.toContain(MOCK_TOKEN);
});

test('does not store demo data', async () => {
  const { services, session } = await startSession({ session: 'demo' });
  await cacheEndpoint(session, 'account');
  expect([...services.storage.items.keys()]).toEqual(['settings']);
});
