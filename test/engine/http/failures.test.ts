import { once } from 'node:events';
import { describeEngineError } from '@/engine/describeEngineError';
import { createHttpClient } from '@/engine/http/createHttpClient';
import { sendRequest } from '@/engine/http/sendRequest';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createInProcessTarget, serveEngine, serveListener } from '@test/support/httpTargets';

const MEGABYTE = 1_000_000;

async function getListenerError(listener) {
  return createHttpClient(await serveListener(listener))
    .getPositions()
    .catch((error) => error);
}

function getResponseError(status: number, body = '', headers = {}) {
  return getListenerError((_request, response) => response.writeHead(status, headers).end(body));
}

describe('responses', () => {
  test.each([
    [401, 'Token rejected'],
    [403, 'Access denied'],
    [302, 'A redirect answered instead of the engine'],
    [404, 'The engine has no such endpoint'],
    [422, 'The engine refused the request'],
    [429, 'Too many requests'],
    [500, 'The engine had an error'],
    [502, 'The engine had an error'],
  ])('HTTP %p is shown as %p', async (status, title) => {
    expect(describeEngineError(await getResponseError(status, '<html></html>')).title).toBe(title);
  });

  test('HTML with status 200 is a web page', async () => {
    expect((await getResponseError(200, '\n<!doctype html><title>Sign in')).kind).toBe('htmlPage');
  });

  test.each([
    ['', 'an empty body'],
    ['[{"symbol": ', 'text that is not valid JSON'],
  ])('the body %p is malformed', async (body, received) => {
    expect(describeEngineError(await getResponseError(200, body))).toMatchObject({
      title: 'Unexpected data from engine',
      detail: `response: expected JSON, received ${received}`,
    });
  });

  test.each([
    { message: 'Broker down' },
    { message: '', detail: 'Broker down' },
    { error: { message: 'Broker down' } },
    { detail: [{ msg: 'Broker down' }] },
  ])('the message of the error body %j is shown', async (body) => {
    const error = await getResponseError(503, JSON.stringify(body));
    expect(describeEngineError(error).detail).toBe('HTTP 503: Broker down');
  });

  test.each([
    ['30', 30_000],
    ['Tue, 04 Mar 2025 15:02:45 GMT', 45_000],
    ['Tue, 04 Mar 2025 15:00:00 GMT', 0],
    ['soon', undefined],
  ])('Retry-After %p is %p ms on the server’s clock', async (retryAfter, expected) => {
    const headers = { 'Retry-After': retryAfter, Date: 'Tue, 04 Mar 2025 15:02:00 GMT' };
    expect((await getResponseError(429, '', headers)).details.retryAfterMs).toBe(expected);
  });

  test.each([301, 302, 307, 308])('a %p redirect is not followed', async (status) => {
    const otherEngine = createMockEngine();
    const { baseUrl } = await serveEngine(otherEngine);
    const error = await getResponseError(status, '', { Location: `${baseUrl}/positions` });
    expect(error.kind).toBe('redirect');
    expect(otherEngine.requests).toEqual([]);
  });
});

describe('connections', () => {
  test('a connection that closes before the response is unreachable', async () => {
    expect((await getListenerError((request) => request.destroy())).kind).toBe('unreachable');
  });

  test('a connection that closes inside the body is unreachable', async () => {
    const error = await getListenerError((_request, response) => {
      response.writeHead(200, { 'Content-Length': 100 }).write('[]', () => response.destroy());
    });
    expect(error.kind).toBe('unreachable');
  });

  test('a stalled body times out', async () => {
    const target = await serveEngine(createMockEngine({ fault: 'stalled-body' }));
    await expect(sendRequest(target, { path: '/status', timeoutMs: 300 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  test('aborting a read closes its connection', async () => {
    const controller = new AbortController();
    let closeEvent;
    const target = await serveListener((_request, response) => {
      closeEvent = once(response, 'close');
      controller.abort();
    });
    await expect(createHttpClient(target).getStatus(controller.signal)).rejects.toMatchObject({
      kind: 'unreachable',
    });
    await expect(closeEvent).resolves.toEqual([]);
  });
});

describe.each(['delay', 'stalled-body'])('with the fault %s', (fault) => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['read', 10_000, (client) => client.getStatus()],
    ['control', 15_000, (client) => client.sendControl('stop', 'r_1')],
  ])('a %s times out after %p ms', async (_name, timeoutMs, callClient) => {
    const startTime = Date.now();
    const client = createHttpClient(createInProcessTarget(createMockEngine({ fault })));
    const failure = callClient(client).catch(({ kind }) => ({
      kind,
      elapsedMs: Date.now() - startTime,
    }));
    await jest.runAllTimersAsync();
    expect(await failure).toEqual({ kind: 'timeout', elapsedMs: timeoutMs });
  });
});

describe('size limit', () => {
  test('a declared 50 MB is refused before the body arrives', async () => {
    const error = await getListenerError((_request, response) => {
      response.writeHead(200, { 'Content-Length': 50 * MEGABYTE }).flushHeaders();
    });
    expect(describeEngineError(error).detail).toBe('The engine sent more than the limit of 10 MB.');
  });

  test('50 MB without Content-Length is refused', async () => {
    const body = `[${' '.repeat(50 * MEGABYTE)}]`;
    expect((await getResponseError(200, body, { 'Transfer-Encoding': 'chunked' })).kind).toBe(
      'tooLarge',
    );
  });

  test('the limit counts bytes, not characters', async () => {
    const body = `["${'€'.repeat(4 * MEGABYTE)}"]`;
    expect((await getResponseError(200, body, { 'Transfer-Encoding': 'chunked' })).kind).toBe(
      'tooLarge',
    );
  });

  test('exactly 10 MB is read', async () => {
    const target = await serveListener((_request, response) =>
      response.end('[]'.padEnd(10 * MEGABYTE)),
    );
    expect((await createHttpClient(target).getPositions()).items).toEqual([]);
  });
});
