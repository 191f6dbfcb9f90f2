import { parseResponse } from '@/engine/endpoints';
import { countRows } from '@/model/parsing/list';
import { assignOrderKeys } from '@/model/api/order';
import {
  createAccount,
  createLogEntry,
  createOrder,
  createPage,
  createPerformance,
  createPosition,
} from '@test/support/builders';
import {
  getProblems,
  parseOrder,
  parsePerformance,
  parseSignal,
  setJsonLiteral,
} from '@test/support/parsing';

const TIME = '2026-01-05T15:00:00Z';

describe('ids', () => {
  test('an integer id is text', () => {
    expect(parseOrder({ id: 42 }).id).toBe('42');
  });

  test('a 64-bit cursor keeps every digit', () => {
    const page = setJsonLiteral({ items: [] }, 'nextCursor', '1741100520123456789');
    expect(parseResponse('logs', page).nextCursor).toBe('1741100520123456789');
  });

  test('identical orders with id 0 get distinct keys', () => {
    const order = createOrder({ id: 0 });
    const keys = assignOrderKeys(parseResponse('orders', [order, order, order]).items).map(
      ({ key }) => key,
    );
    expect(new Set(keys).size).toBe(3);
  });
});

describe('lists and pages', () => {
  test.each(['positions', 'orders', 'signals', 'logs'])(
    'null is an empty list of %s',
    (endpoint) => {
      expect(parseResponse(endpoint, null)).toMatchObject({ items: [], invalidCount: 0 });
    },
  );

  test('null items are an empty page', () => {
    expect(parseResponse('logs', createPage(null)).items).toEqual([]);
  });

  test('null checks are an empty list', () => {
    expect(parseSignal({ checks: null }).checks).toEqual([]);
  });

  test('a bare array is the last page', () => {
    expect(parseResponse('logs', [createLogEntry()])).toMatchObject({
      items: [{ id: 'l_1' }],
      nextCursor: null,
    });
  });

  test('an empty cursor ends paging', () => {
    expect(parseResponse('logs', createPage([], '')).nextCursor).toBeNull();
  });
});

describe('series', () => {
  test('curve points are sorted by time', () => {
    const equityCurve = [
      { t: TIME, equity: 2 },
      { t: '2026-01-02T15:00:00Z', equity: 1 },
    ];
    expect(parsePerformance({ equityCurve }).equityCurve.map(({ equity }) => equity)).toEqual([
      1, 2,
    ]);
  });

  test('daily results are sorted by date', () => {
    const dailyPnl = [
      { date: '2026-01-05', pnl: 2 },
      { date: '2025-12-31', pnl: 1 },
    ];
    expect(parsePerformance({ dailyPnl }).dailyPnl.map(({ pnl }) => pnl)).toEqual([1, 2]);
  });

  test.each([null, { t: TIME, equity: null }, { t: TIME, equity: 'NaN' }, { t: null, equity: 5 }])(
    'the curve point %j is left out',
    (point) => {
      const { equityCurve } = parsePerformance({ equityCurve: [point, { t: TIME, equity: 1 }] });
      expect(equityCurve).toEqual([{ t: Date.parse(TIME), equity: 1 }]);
    },
  );

  test('a malformed point is reported at its index in the response', () => {
    const stats = createPerformance({ equityCurve: [null, { t: TIME, equity: 'abc' }] });
    expect(getProblems('performance', stats)).toEqual([
      'equityCurve[1].equity: expected a number, received "abc"',
    ]);
  });
});

describe('malformed data', () => {
  const positions = [
    createPosition(),
    createPosition({ symbol: 'F' }),
    createPosition({ avgPrice: 'n/a' }),
  ];

  test('the readable rows of a list stay', () => {
    expect(parseResponse('positions', positions)).toMatchObject({
      items: [{ symbol: 'AAPL' }, { symbol: 'F' }],
      invalidCount: 1,
    });
  });

  test('a problem has the path, the expected and the received value', () => {
    expect(getProblems('positions', positions)).toEqual([
      '[2].avgPrice: expected a number, received "n/a"',
    ]);
  });

  test('an unreadable position is counted as open', () => {
    expect(countRows(parseResponse('positions', positions))).toBe(3);
  });

  test('every unreadable row is counted', () => {
    expect(parseResponse('orders', Array(500).fill(null)).invalidCount).toBe(500);
  });

  test('only the first 20 problems are described', () => {
    expect(parseResponse('orders', Array(500).fill(null)).problems).toHaveLength(20);
  });

  test.each([
    ['positions', { positions: [] }, 'response: expected a list, received an object'],
    ['orders', '', 'response: expected a list, received ""'],
    ['logs', {}, 'items: expected a list, received nothing'],
    ['signals', false, 'response: expected an object, received false'],
    ['account', [], 'response: expected an object, received a list'],
    ['status', null, 'response: expected an object, received null'],
  ])('%s with the body %j is malformed, not empty', (endpoint, body, expected) => {
    expect(getProblems(endpoint, body)).toEqual([expected]);
  });

  test.each(Object.keys(createAccount()))('an account without %s is malformed', (field) => {
    const account = createAccount();
    delete account[field];
    expect(getProblems('account', account)).toEqual([
      expect.stringMatching(`^${field}: .* received nothing$`),
    ]);
  });

  test.each(Object.keys(createPosition()))('a position without %s is malformed', (field) => {
    const position = createPosition();
    delete position[field];
    expect(getProblems('positions', [position])).toEqual([
      expect.stringMatching(`${field}: .* received nothing$`),
    ]);
  });

  test('a long received value is truncated', () => {
    const [problem] = getProblems('account', createAccount({ cash: 'x'.repeat(20_000) }));
    expect(problem).toMatch(/received "x{59}…$/);
  });

  test('an unknown field is ignored', () => {
    expect(parseOrder({ timeInForce: 'day' })).not.toHaveProperty('timeInForce');
  });
});
