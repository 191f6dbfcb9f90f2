import { createDemoClient } from '@/engine/demo/createDemoClient';
import { sumValues } from '@/model/figures/arithmetic';
import { checkExpectancy, checkProfitFactor, checkWinRate } from '@/model/figures/displayChecks';
import { sumPositions } from '@/model/positions/positionTotals';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-02-10T11:00:00') }));

test('the positions sum to the exposure', async () => {
  const client = createDemoClient();
  const { value } = sumPositions(await client.getPositions(), 'marketValue');
  expect((await client.getRisk()).exposure).toBeCloseTo(value, 2);
});

test('equity is cash plus longs minus shorts', async () => {
  const client = createDemoClient();
  const { items } = await client.getPositions();
  const values = items.map(({ side, marketValue }) =>
    side === 'long' ? marketValue : -marketValue,
  );
  const { cash, equity } = await client.getAccount();
  expect(equity).toBeCloseTo(cash + sumValues(values), 2);
});

test('there are long and short positions', async () => {
  const { items } = await createDemoClient().getPositions();
  expect(new Set(items.map(({ side }) => side))).toEqual(new Set(['long', 'short']));
});

test('there is an order in every status', async () => {
  const { items } = await createDemoClient().getOrders('all');
  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['new', 'partially_filled', 'filled', 'canceled', 'rejected']),
  );
});

test('each position has its signal, order and log entry', async () => {
  const client = createDemoClient();
  const orders = await client.getOrders('all');
  for (const { symbol, side, qty, avgPrice } of (await client.getPositions()).items) {
    const action = side === 'long' ? 'BUY' : 'EXIT';
    const q = `${qty} ${symbol} at $${avgPrice.toFixed(2)}`;
    expect((await client.getSignals({ symbol, action })).items).toHaveLength(1);
    expect(orders.items).toContainEqual(
      expect.objectContaining({ symbol, filledQty: qty, filledAvgPrice: avgPrice }),
    );
    expect((await client.getLogs({ q })).items).toHaveLength(1);
  }
});

test('the history has three losing days in a row', async () => {
  const { dailyPnl } = await createDemoClient().getPerformance(90);
  expect(dailyPnl.map(({ pnl }) => (pnl < 0 ? '-' : '+')).join('')).toContain('---');
});

describe.each([
  ['Monday', '2026-02-09T00:30:00', 7],
  ['Friday', '2026-02-13T18:00:00', 30],
  ['Sunday', '2026-03-08T12:00:00', 90],
])('on a %s, at %s, the performance of %p days', (_weekday, time, days) => {
  beforeEach(() => jest.setSystemTime(Date.parse(time)));

  test('ends at the account’s equity', async () => {
    const client = createDemoClient();
    const { equityCurve } = await client.getPerformance(days);
    expect(equityCurve.at(-1).equity).toBe((await client.getAccount()).equity);
  });

  test('has daily results that sum to the change in equity', async () => {
    const { equityCurve, dailyPnl } = await createDemoClient().getPerformance(days);
    expect(sumValues(dailyPnl.map(({ pnl }) => pnl))).toBeCloseTo(
      equityCurve.at(-1).equity - equityCurve[0].equity,
      2,
    );
  });

  test('starts within a weekend of the start of the range', async () => {
    const { equityCurve } = await createDemoClient().getPerformance(days);
    expect(Math.abs((Date.now() - equityCurve[0].t) / DAY_MS - days)).toBeLessThan(3);
  });

  test('passes the display checks', async () => {
    const stats = await createDemoClient().getPerformance(days);
    for (const checkFigure of [checkWinRate, checkProfitFactor, checkExpectancy]) {
      expect(checkFigure(stats)).toEqual({ value: expect.any(Number), conflictingValue: null });
    }
  });
});

test('two clients have the same data', async () => {
  expect(await createDemoClient().getSignals({})).toEqual(await createDemoClient().getSignals({}));
});

test('the newest log entry is from the last minute', async () => {
  const ageMs = Date.now() - (await createDemoClient().getLogs({})).items[0].ts;
  expect(Math.floor(ageMs / 60_000)).toBe(0);
});

test('a scan is never overdue in a demo that is left open', async () => {
  const client = createDemoClient();
  jest.advanceTimersByTime(DAY_MS);
  expect((await client.getStatus()).nextScanAt).toBeGreaterThan(Date.now());
});

test('a control changes nothing', async () => {
  const client = createDemoClient();
  await client.sendControl('stop', 'r_1');
  expect((await client.getStatus()).state).toBe('running');
});
