import { createHttpClient } from '@/engine/http/createHttpClient';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { createAccount } from '@test/support/builders';
import { serveEngine, serveListener } from '@test/support/httpTargets';

async function connectClient(credentials?) {
  const engine = createMockEngine();
  return { engine, client: createHttpClient(await serveEngine(engine, credentials)) };
}

test('a read has the token', async () => {
  const { engine, client } = await connectClient();
  await client.getStatus();
  expect(engine.requests[0].headers.authorization).toBe(`Bearer ${MOCK_TOKEN}`);
});

test('a read asks for uncached JSON', async () => {
  const { engine, client } = await connectClient();
  await client.getStatus();
  expect(engine.requests[0].headers).toMatchObject({
    accept: 'application/json',
    'cache-control': 'no-cache, no-store',
  });
});

test('extra headers are sent', async () => {
  const { engine, client } = await connectClient({
    extraHeaders: [{ name: 'X-Proxy-Key', value: 'key' }],
  });
  await client.getStatus();
  expect(engine.requests[0].headers['x-proxy-key']).toBe('key');
});

test('a control is one POST with its request id', async () => {
  const { engine, client } = await connectClient();
  await client.sendControl('stop', 'r_1');
  expect(engine.requests).toMatchObject([
    {
      method: 'POST',
      path: '/control/stop',
      body: '{"requestId":"r_1"}',
      headers: { 'content-type': 'application/json' },
    },
  ]);
});

test('a control whose response is dropped is not sent again', async () => {
  const { engine, client } = await connectClient();
  engine.setOptions({ fault: 'dropped-response' });
  await expect(client.sendControl('flatten', 'r_1')).rejects.toMatchObject({ kind: 'unreachable' });
  expect(engine.requests).toHaveLength(1);
});

test.each(['P&L', '50%', '#1', 'a+b c', 'x=1?y', 'BRK/B', '%41', 'café 🚀'])(
  'the search text %p arrives unchanged',
  async (q) => {
    const { engine, client } = await connectClient();
    await client.getLogs({ q });
    expect(engine.requests[0].query).toEqual({ q });
  },
);

test('empty parameters are omitted', async () => {
  const { engine, client } = await connectClient();
  await client.getSignals({ action: 'BUY', symbol: '', cursor: undefined });
  expect(engine.requests[0].query).toEqual({ action: 'BUY' });
});

test('the path prefix of the base URL is kept', async () => {
  const listener = jest.fn((_request, response) => response.end('[]'));
  const target = await serveListener(listener);
  await createHttpClient({ ...target, baseUrl: `${target.baseUrl}/bots/one` }).getOrders('open');
  expect(listener.mock.calls[0][0].url).toBe('/bots/one/orders?status=open');
});

test('JSON that is labeled as HTML is read', async () => {
  const { engine, client } = await connectClient();
  engine.setResponse('account', createAccount({ cash: 12 }), {
    headers: { 'Content-Type': 'text/html' },
  });
  expect((await client.getAccount()).cash).toBe(12);
});

test('a byte order mark is ignored', async () => {
  const { engine, client } = await connectClient();
  engine.setResponse('account', `\uFEFF${JSON.stringify(createAccount({ cash: 12 }))}`);
  expect((await client.getAccount()).cash).toBe(12);
});

test.each(['message', 'detail'])('a rejected control has the engine’s %s', async (field) => {
  const { engine, client } = await connectClient();
  engine.setResponse('control', { status: 'REJECTED', [field]: 'Market closed' });
  expect(await client.sendControl('scan', 'r_1')).toEqual({
    status: 'rejected',
    message: 'Market closed',
  });
});
