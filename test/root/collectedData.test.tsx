import { READ_ENDPOINTS } from '@/engine/endpoints';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import { advanceTime, openTab, renderApp } from '@test/support/renderApp';

async function visitEveryTab() {
  const { services } = await renderApp();
  for (const tab of ['Positions', 'Signals', 'Risk', 'Log']) await openTab(tab);
  await advanceTime(10_000);
  return services;
}

test('every request is a read from the engine', async () => {
  const { fetch } = await visitEveryTab();
  const requestLines = fetch.mock.calls.map(
    ([url, { method }]) => `${method} ${url.split('?')[0]}`,
  );
  const allowedLines = READ_ENDPOINTS.map((endpoint) => `GET ${EXAMPLE_ENGINE_URL}/${endpoint}`);
  expect(requestLines).not.toEqual([]);
  expect(allowedLines).toEqual(expect.arrayContaining(requestLines));
});

test('only the connection, the settings and the cache are stored', async () => {
  const { storage } = await visitEveryTab();
  expect([...storage.items.keys()].sort()).toEqual(['cache', 'connection', 'settings']);
});
