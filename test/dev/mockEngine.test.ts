import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient } from '@/engine/http/createHttpClient';
import { sendRequest } from '@/engine/http/sendRequest';
import { READ_TIMEOUT_MS } from '@/engine/limits';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { serveRecordings } from '@dev/mock-engine/serveRecordings';
import { createInProcessTarget, serveEngine } from '@test/support/httpTargets';

const headers = { authorization: `Bearer ${MOCK_TOKEN}` };

function createClient(engine, credentials?) {
  return createHttpClient(createInProcessTarget(engine, credentials));
}

async function sendAdminRequest(target, name: string, body?: object) {
  return (await sendRequest(target, { path: `/mock/${name}`, body, timeoutMs: READ_TIMEOUT_MS }))
    .json;
}

describe('in process', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a control with a wrong token is refused and has no effect', async () => {
    const engine = createMockEngine();
    await expect(
      createClient(engine, { token: 'wrong' }).sendControl('stop', 'r_1'),
    ).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(engine.data.status.state).toBe('running');
  });

  test('a repeated request id is not executed again', async () => {
    const client = createClient(createMockEngine());
    await client.sendControl('stop', 'r_1');
    await client.sendControl('start', 'r_2');
    await client.sendControl('stop', 'r_1');
    expect((await client.getStatus()).state).toBe('running');
  });

  test('a repeated request id gets the first response', async () => {
    const engine = createMockEngine({ liveAllowed: false });
    await createClient(engine).sendControl('live', 'r_1');
    engine.setOptions({ liveAllowed: true });
    expect((await createClient(engine).sendControl('live', 'r_1')).status).toBe('rejected');
  });

  test('a control without a request id is refused', async () => {
    await expect(createClient(createMockEngine()).sendControl('stop', '')).rejects.toMatchObject({
      details: { httpStatus: 400 },
    });
  });

  test.each([
    ['GET', '/status/status'],
    ['POST', '/status'],
    ['GET', '/control/stop'],
    ['POST', '/control/pause'],
  ])('%s %s is not found', async (method, path) => {
    const response = await createMockEngine().handleRequest({ method, path, headers });
    expect(response.status).toBe(404);
  });

  test('prices move', async () => {
    const client = createClient(createMockEngine({ pricesMove: true }));
    const positions = await client.getPositions();
    jest.advanceTimersByTime(5000);
    expect(await client.getPositions()).not.toEqual(positions);
  });

  test('a flatten leaves the unclosable symbol open', async () => {
    const client = createClient(createMockEngine({ unclosableSymbol: 'TSLA' }));
    await client.sendControl('flatten', 'r_1');
    jest.advanceTimersByTime(60_000);
    expect((await client.getPositions()).items).toMatchObject([{ symbol: 'TSLA' }]);
  });

  test.each([
    ['unauthorized', 'unauthorized'],
    ['server-error', 'serverError'],
    ['malformed-json', 'malformed'],
    ['malformed-field', 'malformed'],
    ['unreachable', 'unreachable'],
  ])('the fault %s gives the error %s', async (fault, kind) => {
    await expect(createClient(createMockEngine({ fault })).getAccount()).rejects.toMatchObject({
      kind,
    });
  });

  test('a fault on one endpoint leaves the others working', async () => {
    const engine = createMockEngine({ fault: 'malformed-field', faultEndpoint: 'account' });
    expect((await createClient(engine).getStatus()).mode).toBe('paper');
  });

  test('the delay fault answers after 20 s', async () => {
    const startTime = Date.now();
    const request = { method: 'GET', path: '/status', query: {}, headers };
    const responseTime = createMockEngine({ fault: 'delay' }).handleRequest(request).then(Date.now);
    await jest.runAllTimersAsync();
    expect((await responseTime) - startTime).toBe(20_000);
  });

  test('a control whose response is dropped still runs', async () => {
    const engine = createMockEngine({ fault: 'dropped-response' });
    await expect(createClient(engine).sendControl('stop', 'r_1')).rejects.toThrow();
    expect(engine.data.status.state).toBe('stopped');
  });
});

describe('over HTTP', () => {
  test('a CORS preflight needs no token, and allows the requested headers', async () => {
    const { baseUrl } = await serveEngine(createMockEngine());
    const response = await fetch(`${baseUrl}/status`, {
      method: 'OPTIONS',
      headers: { 'Access-Control-Request-Headers': 'authorization' },
    });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization',
    });
  });

  test('an option can be changed while it runs', async () => {
    const target = await serveEngine(createMockEngine());
    await sendAdminRequest(target, 'options', { liveAllowed: true });
    expect((await createHttpClient(target).getStatus()).liveAllowedByBackend).toBe(true);
  });

  test('an unknown option is refused by name', async () => {
    const target = await serveEngine(createMockEngine());
    await expect(sendAdminRequest(target, 'options', { speed: 2 })).rejects.toMatchObject({
      details: { engineMessage: expect.stringContaining('speed') },
    });
  });

  test('requests are listed without their headers', async () => {
    const target = await serveEngine(createMockEngine());
    await createHttpClient(target).getOrders('open');
    expect(await sendAdminRequest(target, 'requests')).toEqual([
      { method: 'GET', path: '/orders', query: { status: 'open' }, body: '' },
    ]);
  });

  test('a restart stops the engine', async () => {
    const target = await serveEngine(createMockEngine());
    await sendAdminRequest(target, 'restart', {});
    expect((await createHttpClient(target).getStatus()).state).toBe('stopped');
  });
});

describe('recordings', () => {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'recordings-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('a file is served byte for byte', async () => {
    const bytes = Buffer.from('\uFEFF{ "equity": NaN }\r\n');
    writeFileSync(join(directory, 'account.json'), bytes);
    const engine = createMockEngine();
    serveRecordings(engine, directory);
    const response = await fetch(`${(await serveEngine(engine)).baseUrl}/account`, { headers });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
  });

  test('an endpoint without a file is not found', async () => {
    writeFileSync(join(directory, 'account.json'), '{}');
    const engine = createMockEngine();
    serveRecordings(engine, directory);
    await expect(createClient(engine).getRisk()).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('a directory without recordings is an error', () => {
    expect(() => serveRecordings(createMockEngine(), directory)).toThrow('No <endpoint>.json');
  });
});
