import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createResponse } from '@dev/mock-engine/messages';
import {
  createAccount,
  createLogEntry,
  createOrder,
  createPage,
  createPerformance,
  createPosition,
  createRisk,
  createSignal,
  createStatus,
} from '@test/support/builders';
import { getCheckResult } from '@test/support/diagnostics';
import { createEngineWithResponse, createRewritingEngine } from '@test/support/engines';

const NAIVE_TIME = '2026-02-10 16:00:00';

jest.useFakeTimers({ now: Date.parse('2026-02-10T16:00:00Z') });

function createWarning(...problems) {
  return { status: 'warning', problems };
}

describe('caching', () => {
  test.each([
    [{}, 'nothing'],
    [{ 'Cache-Control': 'no-cache' }, '"no-cache"'],
  ])('the headers %j are reported', async (headers, received) => {
    const engine = createEngineWithResponse('risk', createRisk(), { headers });
    expect(await getCheckResult('Caching', engine)).toMatchObject(
      createWarning(`/risk: expected Cache-Control: no-store, received ${received}`),
    );
  });

  test('no-store among other directives passes', async () => {
    const engine = createEngineWithResponse('risk', createRisk(), {
      headers: { 'Cache-Control': 'private, No-Store' },
    });
    expect((await getCheckResult('Caching', engine)).status).toBe('passed');
  });
});

test.each([
  ['2026-02-10T16:02:00Z', { status: 'passed' }],
  ['2026-02-10T16:02:01Z', { status: 'warning', summary: '2 min ahead of this device' }],
  ['2026-02-10T11:00:00Z', { status: 'warning', summary: '5 h behind this device' }],
])('at 16:00 UTC, the server time %s gives %j', async (serverTime, expected) => {
  const engine = createEngineWithResponse('status', createStatus({ serverTime }));
  expect(await getCheckResult('Clock', engine)).toMatchObject(expected);
});

test.each([
  ['status', 'lastScanAt', createStatus({ lastScanAt: NAIVE_TIME })],
  ['account', 'asOf', createAccount({ asOf: NAIVE_TIME })],
  ['orders', '[1].submittedAt', [createOrder(), createOrder({ submittedAt: NAIVE_TIME })]],
  ['signals', '[0].createdAt', [createSignal({ createdAt: NAIVE_TIME })]],
  ['logs', 'items[0].ts', createPage(Array(3).fill(createLogEntry({ ts: NAIVE_TIME })))],
  [
    'performance',
    'equityCurve[0].t',
    createPerformance({ equityCurve: [{ t: NAIVE_TIME, equity: 1 }] }),
  ],
])('a time without an offset in /%s is reported once, at %s', async (endpoint, path, body) => {
  expect(
    await getCheckResult('Time zones', createEngineWithResponse(endpoint, body)),
  ).toMatchObject(
    createWarning(`/${endpoint} ${path}: expected a time with an offset, received "${NAIVE_TIME}"`),
  );
});

describe('derived figures', () => {
  test.each([
    [
      'account',
      'dailyPnlPct: expected about 1, received 7',
      createAccount({ equity: 101_000, dailyPnl: 1000, dailyPnlPct: 7 }),
    ],
    ['risk', 'exposurePct: expected about 0, received 50', createRisk({ exposure: 0 })],
    [
      'positions',
      'AAPL unrealizedPnlPct: expected about -10, received 10',
      [createPosition({ side: 'short' })],
    ],
    [
      'performance',
      'winRate: expected about 0.6, received 0.9',
      createPerformance({ winRate: 0.9 }),
    ],
    [
      'performance',
      'profitFactor: expected about 3, received 2',
      createPerformance({ profitFactor: 2 }),
    ],
    [
      'performance',
      'expectancy: expected about 40, received 0.8',
      createPerformance({ expectancy: 0.8 }),
    ],
  ])('/%s %s', async (endpoint, problem, body) => {
    expect(
      await getCheckResult('Derived figures', createEngineWithResponse(endpoint, body)),
    ).toMatchObject(createWarning(`/${endpoint} ${problem}`));
  });

  test('a fraction in place of a percent passes', async () => {
    const engine = createEngineWithResponse('positions', [
      createPosition({ unrealizedPnlPct: 0.1 }),
    ]);
    expect((await getCheckResult('Derived figures', engine)).status).toBe('passed');
  });
});

describe('filters', () => {
  test.each(['status', 'action', 'symbol', 'days', 'q', 'level', 'category'])(
    'the ignored parameter %s is named',
    async (name) => {
      const engine = createRewritingEngine(({ query }) => ({
        query: { ...query, [name]: undefined },
      }));
      expect(await getCheckResult('Filters', engine)).toMatchObject(
        createWarning(expect.stringContaining(`?${name}=`)),
      );
    },
  );

  test('a filter that the engine refuses is named', async () => {
    const engine = createRewritingEngine(({ query }) => query.category && { path: '/missing' });
    expect(await getCheckResult('Filters', engine)).toMatchObject(
      createWarning('/logs?category=risk: expected only matching rows, received HTTP 404'),
    );
  });

  test('without rows, the check is skipped and not passed', async () => {
    const engine = createMockEngine();
    Object.assign(engine.data, { orders: [], signals: [], logs: [] });
    expect((await getCheckResult('Filters', engine)).status).toBe('skipped');
  });
});

describe('paging', () => {
  /** A higher id is a newer entry. */
  function createLogPage(ids: number[], nextCursor: string | null = null) {
    const entries = ids.map((id) => createLogEntry({ id, ts: `2026-02-10T15:0${id}:00Z` }));
    return createResponse(createPage(entries, nextCursor));
  }

  test.each([
    ['/logs page 2: expected older rows, received 1 row of page 1', createLogPage([3, 2])],
    [
      '/logs page 2 nextCursor: expected a new cursor or null, received the cursor of page 1',
      createLogPage([2], 'a'),
    ],
    [
      '/logs: expected the newest row first, received an older row before a newer one',
      createLogPage([5]),
    ],
    ['/logs page 2: expected older rows, received HTTP 500', createResponse('', { status: 500 })],
    [
      '/logs page 2 items[0]: expected an object, received null',
      createResponse(createPage([null])),
    ],
  ])('%s', async (problem, secondPage) => {
    const engine = createMockEngine();
    engine.setHandler('logs', ({ query }) =>
      query.cursor ? secondPage : createLogPage([4, 3], 'a'),
    );
    expect(await getCheckResult('Paging', engine)).toMatchObject(createWarning(problem));
  });

  test('a misspelled cursor field is reported', async () => {
    const engine = createEngineWithResponse('signals', {
      items: [createSignal()],
      next_cursor: 'a',
    });
    expect(await getCheckResult('Paging', engine)).toMatchObject(
      createWarning('/signals nextCursor: expected a cursor or null, received nothing'),
    );
  });

  test('a bare array passes', async () => {
    const engine = createEngineWithResponse('signals', [createSignal()]);
    expect((await getCheckResult('Paging', engine)).status).toBe('passed');
  });
});
