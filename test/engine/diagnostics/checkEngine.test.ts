import { checkEngine } from '@/engine/diagnostics/checkEngine';
import { summarizeReport } from '@/engine/diagnostics/report';
import { READ_ENDPOINTS } from '@/engine/endpoints';
import { createMockEngine, isAuthorized } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { createAccount, createPosition } from '@test/support/builders';
import { getCheckResult } from '@test/support/diagnostics';
import {
  createEngineWithResponse,
  createRewritingEngine,
  createUnprotectedEngine,
} from '@test/support/engines';
import { createInProcessTarget } from '@test/support/httpTargets';

jest.useFakeTimers();

async function getSentRequests(options = {}, credentials = {}) {
  const engine = createMockEngine(options);
  await checkEngine(createInProcessTarget(engine, credentials));
  return engine.requests;
}

test('the mock engine passes every check', async () => {
  const report = await checkEngine(createInProcessTarget(createMockEngine()));
  expect(summarizeReport(report)).toEqual({
    status: 'passed',
    title: 'No problems found',
    counts: '15 passed',
  });
});

describe('requests', () => {
  test('go to every read endpoint and to no control', async () => {
    const requestLines = (await getSentRequests()).map(({ method, path }) => `${method} ${path}`);
    expect([...new Set(requestLines)]).toEqual(
      READ_ENDPOINTS.map((endpoint) => `GET /${endpoint}`),
    );
  });

  test('are at most 25', async () => {
    expect((await getSentRequests()).length).toBeLessThanOrEqual(25);
  });

  test.each(['unreachable', 'unauthorized'])('stop after two with the fault %s', async (fault) => {
    expect(await getSentRequests({ fault })).toHaveLength(2);
  });

  test('continue when only the status is unreachable', async () => {
    const engine = createMockEngine({ fault: 'unreachable', faultEndpoint: 'status' });
    expect((await getCheckResult('/logs', engine)).status).toBe('passed');
  });

  test('stop when the check is aborted', async () => {
    const engine = createMockEngine();
    const controller = new AbortController();
    const target = { ...createInProcessTarget(engine), abortSignal: controller.signal };
    await expect(checkEngine(target, () => controller.abort())).rejects.toThrow();
    expect(engine.requests).toHaveLength(1);
  });
});

describe('endpoints', () => {
  test('a result has its latency', async () => {
    const result = getCheckResult('/risk', createMockEngine({ latencyMs: 120 }));
    await jest.runAllTimersAsync();
    expect((await result).latencyMs).toBe(120);
  });

  test.each(READ_ENDPOINTS)(
    'a malformed field fails /%s and no other check',
    async (faultEndpoint) => {
      const report = await checkEngine(
        createInProcessTarget(createMockEngine({ fault: 'malformed-field', faultEndpoint })),
      );
      expect(report.filter(({ status }) => status === 'failed')).toMatchObject([
        { title: `/${faultEndpoint}` },
      ]);
    },
  );

  test('every malformed field is listed', async () => {
    const engine = createEngineWithResponse(
      'account',
      createAccount({ cash: undefined, asOf: 'today' }),
    );
    expect((await getCheckResult('/account', engine)).problems).toEqual([
      'cash: expected a number, received nothing',
      'asOf: expected a date and time, received "today"',
    ]);
  });

  test('unreadable rows are counted', async () => {
    const engine = createEngineWithResponse('positions', [
      createPosition(),
      createPosition({ avgPrice: 'n/a' }),
    ]);
    expect((await getCheckResult('/positions', engine)).summary).toBe(
      '1 of 2 rows could not be read',
    );
  });

  test('a server error has the engine’s message', async () => {
    const engine = createEngineWithResponse('risk', { detail: 'Broker down' }, { status: 503 });
    expect(await getCheckResult('/risk', engine)).toMatchObject({
      status: 'failed',
      help: 'HTTP 503: Broker down',
    });
  });
});

describe('token', () => {
  test('one unprotected endpoint is a failure', async () => {
    const engine = createUnprotectedEngine(({ path }) => path === '/risk');
    expect(await getCheckResult('Token', engine)).toMatchObject({
      status: 'failed',
      problems: ['/risk with a wrong token: expected HTTP 401, received a successful response'],
    });
  });

  test('accepting a request without the header is a failure', async () => {
    const engine = createUnprotectedEngine(({ headers }) => !headers.authorization);
    expect(await getCheckResult('Token', engine)).toMatchObject({
      status: 'failed',
      problems: ['/status with no token: expected HTTP 401, received a successful response'],
    });
  });

  test('a refusal with another status is a warning', async () => {
    const engine = createRewritingEngine(
      ({ headers }) => !headers.authorization && { path: '/hidden' },
    );
    expect(await getCheckResult('Token', engine)).toMatchObject({
      status: 'warning',
      problems: ['/status with no token: expected HTTP 401, received HTTP 404'],
    });
  });

  test('a probe keeps the extra headers', async () => {
    const extraHeaders = [{ name: 'X-Proxy-Key', value: 'key' }];
    const probes = (await getSentRequests({}, { extraHeaders })).filter(
      (request) => !isAuthorized(request),
    );
    expect(probes.map(({ headers }) => headers['x-proxy-key'])).toEqual(Array(9).fill('key'));
  });

  test('a probe omits an extra header that repeats the token', async () => {
    const extraHeaders = [{ name: 'X-Api-Key', value: MOCK_TOKEN }];
    const probes = (await getSentRequests({}, { extraHeaders })).filter(
      (request) => !isAuthorized(request),
    );
    expect(probes).toHaveLength(9);
    expect(JSON.stringify(probes)).not.toContain(MOCK_TOKEN);
  });
});
