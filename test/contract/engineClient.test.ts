/** What every `EngineClient` that accepts controls must do. */
import { createHttpClient } from '@/engine/http/createHttpClient';
import { createFakeEngine } from '@dev/fakes/createFakeEngine';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { DEFAULT_MOCK_OPTIONS } from '@dev/mock-engine/options';
import { serveEngine } from '@test/support/httpTargets';

const START_TIME = Date.UTC(2026, 1, 10, 16);
const FLATTEN_DURATION_MS = 5000;

// Fake timers would also stop the sockets, and the fake engine reads only the clock.
function setElapsedTime(elapsedMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + elapsedMs);
}

function getDistinctValues({ items }, field: string) {
  return [...new Set(items.map((item) => item[field]))].sort();
}

async function readAllPages(getPage, cursor?: string) {
  const { items, nextCursor } = await getPage({ cursor });
  return nextCursor === null ? [items] : [items, ...(await readAllPages(getPage, nextCursor))];
}

beforeEach(() => setElapsedTime(0));
afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    'the fake client',
    async (options?) => createFakeEngine(() => ({ ...DEFAULT_MOCK_OPTIONS, ...options })),
  ],
  [
    'the HTTP client with the mock engine',
    async (options?) => createHttpClient(await serveEngine(createMockEngine(options))),
  ],
])('%s', (_name, createClient) => {
  test('reports a running paper engine, with times in epoch milliseconds', async () => {
    const client = await createClient();
    expect(await client.getStatus()).toMatchObject({
      state: 'running',
      mode: 'paper',
      serverTime: START_TIME,
    });
  });

  test('reports the account', async () => {
    const client = await createClient();
    expect(await client.getAccount()).toMatchObject({
      cash: 78_567.91,
      currency: 'USD',
      asOf: START_TIME,
    });
  });

  test('lists as many positions as risk counts', async () => {
    const client = await createClient();
    const { openPositions } = await client.getRisk();
    expect((await client.getPositions()).items).toHaveLength(openPositions);
  });

  test.each([7, 30, 90])('reports the performance of %p days', async (days) => {
    const client = await createClient();
    expect((await client.getPerformance(days)).rangeDays).toBe(days);
  });

  test('open orders are those that can still fill', async () => {
    const client = await createClient();
    expect(getDistinctValues(await client.getOrders('open'), 'status')).toEqual([
      'new',
      'partially_filled',
    ]);
  });

  test.each([
    ['getSignals', { action: 'EXIT' }, 'action', ['EXIT']],
    ['getSignals', { symbol: 'am' }, 'symbol', ['AMD', 'AMZN']],
    ['getSignals', { symbol: 'MZN' }, 'symbol', []],
    ['getLogs', { level: 'warn' }, 'level', ['warn']],
    ['getLogs', { category: 'risk' }, 'category', ['risk']],
    ['getLogs', { q: '82% OF' }, 'message', ['Technology is 82% of exposure']],
    ['getLogs', { q: 'halted' }, 'reason', ['Trading halted']],
  ])('%s applies the filter %j', async (method, filter, field, expected) => {
    const client = await createClient();
    expect(getDistinctValues(await client[method](filter), field)).toEqual(expected);
  });

  describe.each([
    ['getSignals', 'createdAt'],
    ['getLogs', 'ts'],
  ])('%s', (method, timeField) => {
    test('returns each entry on one page only', async () => {
      const pages = await readAllPages((await createClient())[method]);
      const items = pages.flat();
      expect(pages.length).toBeGreaterThan(1);
      expect(getDistinctValues({ items }, 'id')).toHaveLength(items.length);
    });

    test('returns the newest entry first', async () => {
      const pages = await readAllPages((await createClient())[method]);
      const times = pages.flat().map((item) => item[timeField]);
      expect(times).toEqual(times.toSorted((a, b) => b - a));
    });

    test('keeps a cursor valid when new entries arrive', async () => {
      const client = await createClient();
      const { nextCursor: cursor } = await client[method]({});
      const secondPage = await client[method]({ cursor });
      await client.sendControl('scan', 'r_1');
      expect(await client[method]({ cursor })).toEqual(secondPage);
    });
  });

  test.each([
    [['stop'], { state: 'stopped', nextScanAt: null }],
    [['stop', 'start'], { state: 'running' }],
    [['live'], { mode: 'live' }],
    [['live', 'paper'], { mode: 'paper' }],
  ])('the controls %j give the status %j', async (actions, expected) => {
    const client = await createClient({ liveAllowed: true });
    for (const action of actions) await client.sendControl(action, `r_${action}`);
    expect(await client.getStatus()).toMatchObject(expected);
  });

  test('live is rejected unless the engine allows it', async () => {
    const client = await createClient({ liveAllowed: false });
    expect((await client.sendControl('live', 'r_1')).status).toBe('rejected');
    expect((await client.getStatus()).mode).toBe('paper');
  });

  test('stop cancels no order', async () => {
    const client = await createClient();
    const openOrders = structuredClone(await client.getOrders('open'));
    await client.sendControl('stop', 'r_1');
    expect(await client.getOrders('open')).toEqual(openOrders);
  });

  test('scan adds a signal', async () => {
    const client = await createClient();
    await client.sendControl('scan', 'r_1');
    expect((await client.getSignals({})).items[0].createdAt).toBe(START_TIME);
  });

  test('flatten closes positions one at a time', async () => {
    const client = await createClient();
    await client.sendControl('flatten', 'r_1');
    setElapsedTime(FLATTEN_DURATION_MS / 2);
    expect((await client.getPositions()).items).toHaveLength(3);
  });

  test.each([[['flatten']], [['stop', 'flatten']], [['flatten', 'stop']]])(
    'the controls %j end flat',
    async (actions) => {
      const client = await createClient();
      for (const action of actions) await client.sendControl(action, `r_${action}`);
      setElapsedTime(FLATTEN_DURATION_MS);
      expect((await client.getPositions()).items).toEqual([]);
      expect((await client.getOrders('open')).items).toEqual([]);
    },
  );

  test('a second flatten orders no quantity that is already being closed', async () => {
    const client = await createClient();
    await client.sendControl('flatten', 'r_1');
    const orderIds = getDistinctValues(await client.getOrders('open'), 'id');
    await client.sendControl('flatten', 'r_2');
    expect(getDistinctValues(await client.getOrders('open'), 'id')).toEqual(orderIds);
  });
});
