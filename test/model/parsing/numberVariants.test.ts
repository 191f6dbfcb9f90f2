import { parseResponse } from '@/engine/endpoints';
import { formatAmount, formatPrice } from '@/format/currency';
import { formatQuantity } from '@/format/numbers';
import { sumPositions } from '@/model/positions/positionTotals';
import {
  createAccount,
  createOrder,
  createPerformance,
  createPosition,
  createRisk,
  createSignal,
} from '@test/support/builders';
import {
  getProblems,
  parseAccount,
  parseOrder,
  parsePerformance,
  parsePosition,
  parseRisk,
  setJsonLiteral,
} from '@test/support/parsing';

test.each([
  ['101.50', '$101.50'],
  ['0E-8', '$0.00'],
  ['-0E-8', '$0.00'],
  ['1.5E+3', '$1,500.00'],
  ['+7', '$7.00'],
  [' -.5 ', '−$0.50'],
])('the decimal string %p is shown as %s', (cash, expected) => {
  expect(formatAmount(parseAccount({ cash }).cash, 'USD')).toBe(expected);
});

test.each(['', ' ', 'abc', '1,200', '12abc', '0x10', '$5', '5%', true, false])(
  'the price %p is malformed',
  (avgPrice) => {
    expect(getProblems('positions', [createPosition({ avgPrice })])).toEqual([
      `[0].avgPrice: expected a number, received ${JSON.stringify(avgPrice)}`,
    ]);
  },
);

describe.each([
  'null',
  'NaN',
  'Infinity',
  '-Infinity',
  '"NaN"',
  '"inf"',
  '1.7976931348623157e308',
  '"1.7976931348623157E308"',
  '1.797693135e+308',
  '9223372036854775807',
  '"170141183460469231731687303715884105727"',
])('the unknown value %s', (literal) => {
  test.each(['avgPrice', 'lastPrice', 'marketValue', 'unrealizedPnl'])(
    'is a dash in %s',
    (field) => {
      const position = parsePosition(setJsonLiteral({}, field, literal));
      expect(formatPrice(position[field], 'USD')).toBe('—');
    },
  );

  test('is a dash in the quantity of an order', () => {
    expect(formatQuantity(parseOrder(setJsonLiteral({}, 'qty', literal)).qty)).toBe('—');
  });

  test('is a dash in a statistic', () => {
    const { avgWinner } = parsePerformance(setJsonLiteral({}, 'avgWinner', literal));
    expect(formatAmount(avgWinner, 'USD')).toBe('—');
  });

  test('is malformed in an account amount', () => {
    const account = setJsonLiteral(createAccount(), 'equity', literal);
    expect(getProblems('account', account)).toEqual([
      expect.stringMatching(/^equity: expected a number/),
    ]);
  });
});

test('a total counts the values that it lacks', () => {
  const positions = parseResponse('positions', [
    createPosition(),
    createPosition({ marketValue: null }),
  ]);
  expect(sumPositions(positions, 'marketValue')).toEqual({ value: 1100, missingCount: 1 });
});

test('the negative quantity and value of a short are magnitudes', () => {
  const position = parsePosition({ side: 'short', qty: '-10', marketValue: '-1100' });
  expect(position).toMatchObject({ side: 'short', qty: 10, marketValue: 1100 });
});

test('the negative value of a long position keeps its sign', () => {
  expect(parsePosition({ lastPrice: -3, marketValue: -30 }).marketValue).toBe(-30);
});

test.each([
  [-10, 'a positive quantity on a long position'],
  [0, 'a quantity other than 0'],
  [null, 'a number'],
])('a long position with the quantity %p is malformed', (qty, expected) => {
  expect(getProblems('positions', [createPosition({ qty })])).toEqual([
    `[0].qty: expected ${expected}, received ${qty}`,
  ]);
});

test('the negative quantities of a sell order are magnitudes', () => {
  expect(parseOrder({ side: 'sell', qty: -10, filledQty: -4 })).toMatchObject({
    qty: 10,
    filledQty: 4,
  });
});

test('a negative quantity on a buy order is malformed', () => {
  expect(getProblems('orders', [createOrder({ side: 'buy', qty: -10 })])).toEqual([
    '[0].qty: expected a positive quantity on a buy order, received -10',
  ]);
});

test('a negative loss limit is a magnitude', () => {
  expect(parseRisk({ dailyLossLimit: -500 }).dailyLossLimit).toBe(500);
});

test('a negative used loss is malformed', () => {
  expect(getProblems('risk', createRisk({ dailyLossUsed: -20 }))).toEqual([
    'dailyLossUsed: expected 0 or a positive amount, received -20',
  ]);
});

test('a count can be a decimal string', () => {
  expect(parsePerformance({ trades: '10.0' }).trades).toBe(10);
});

test('a fractional count is malformed', () => {
  expect(getProblems('risk', createRisk({ openPositions: 1.5 }))).toEqual([
    'openPositions: expected a whole number, received 1.5',
  ]);
});

test('fewer trades than wins and losses is malformed', () => {
  expect(getProblems('performance', createPerformance({ trades: 9, wins: 6, losses: 4 }))).toEqual([
    'trades: expected at least wins plus losses, received 9',
  ]);
});

test.each([-1, 101])('the confidence %p is malformed', (confidence) => {
  expect(getProblems('signals', [createSignal({ confidence })])).toEqual([
    `[0].confidence: expected a number from 0 to 100, received ${confidence}`,
  ]);
});
