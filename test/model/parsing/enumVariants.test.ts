import { formatAmount } from '@/format/currency';
import { formatEnumValue } from '@/format/text';
import { isWorkingOrder } from '@/model/api/order';
import { createCheck, createOrder, createStatus } from '@test/support/builders';
import {
  getProblems,
  parseAccount,
  parseLogEntry,
  parseOrder,
  parsePosition,
  parseSignal,
  parseStatus,
} from '@test/support/parsing';

test.each(['BUY', 'Buy', 'bUY', ' buy ', 'OrderSide.BUY', 'orderside.buy'])(
  'the side %p is buy',
  (side) => {
    expect(parseOrder({ side }).side).toBe('buy');
  },
);

test.each([
  'PARTIALLY_FILLED',
  'PartiallyFilled',
  'PARTIALLYFILLED',
  'partially-filled',
  'Partially Filled',
])('the status %p is partially_filled', (status) => {
  expect(parseOrder({ status }).status).toBe('partially_filled');
});

test.each(['cancelled', 'Cancelled', 'OrderStatus.CANCELLED'])(
  'the status %p is canceled',
  (status) => {
    expect(parseOrder({ status }).status).toBe('canceled');
  },
);

test.each(['ignore', 'Action.IGNORE'])('the action %p is IGNORE', (action) => {
  expect(parseSignal({ action }).action).toBe('IGNORE');
});

test.each(['NA', 'n/a', 'Result.N_A'])('the check result %p is na', (result) => {
  expect(parseSignal({ checks: [createCheck({ result })] }).checks[0].result).toBe('na');
});

test.each([
  ['WARNING', 'warn'],
  ['critical', 'error'],
  ['FATAL', 'error'],
  ['debug', 'info'],
  ['LogLevel.TRACE', 'info'],
])('the log level %p is %s', (level, expected) => {
  expect(parseLogEntry({ level }).level).toBe(expected);
});

test.each([
  ['status', 'held', 'Held'],
  ['status', 'OrderStatus.PENDING_NEW', 'Pending new'],
  ['status', 'PendingCancel', 'Pending cancel'],
  ['status', 'constructor', 'Constructor'],
  ['type', 'trailing_stop', 'Trailing stop'],
  ['side', 'sell_short', 'Sell short'],
])('the order %s %p is shown as %p', (field, value, expected) => {
  expect(formatEnumValue(parseOrder({ [field]: value })[field])).toBe(expected);
});

test.each(['broker', 'broker.order'])('the log category %p keeps its name', (category) => {
  expect(parseLogEntry({ category }).category).toBe(category);
});

test('another check key keeps its name', () => {
  expect(parseSignal({ checks: [createCheck({ key: 'ADX' })] }).checks[0].key).toBe('adx');
});

test.each(['', null, 3])('the order status %p is malformed', (status) => {
  expect(getProblems('orders', [createOrder({ status })])).toEqual([
    expect.stringMatching(/^\[0]\.status: expected text/),
  ]);
});

test.each(['new', 'held', 'PreSubmitted', 'pending_cancel', 'done_for_day'])(
  'an order that is %p can still fill',
  (status) => {
    expect(isWorkingOrder(parseOrder({ status }))).toBe(true);
  },
);

test.each(['Filled', 'expired', 'replaced', 'ApiCancelled', 'closed'])(
  'an order that is %p cannot fill',
  (status) => {
    expect(isWorkingOrder(parseOrder({ status }))).toBe(false);
  },
);

test.each(['real', 'dry_run', 'not.paper', '', null, undefined, 0])(
  'the mode %p is malformed',
  (mode) => {
    expect(getProblems('status', createStatus({ mode }))).toEqual([
      expect.stringMatching(/^mode: expected one of paper, live/),
    ]);
  },
);

test('an unknown state is malformed', () => {
  expect(getProblems('status', createStatus({ state: 'paused' }))).toEqual([
    'state: expected one of running, stopped, scanning, error, received "paused"',
  ]);
});

test.each([undefined, null, 'true', 1])(
  'liveAllowedByBackend %p is false',
  (liveAllowedByBackend) => {
    expect(parseStatus({ liveAllowedByBackend }).liveAllowedByBackend).toBe(false);
  },
);

test('the literal true allows live mode', () => {
  expect(parseStatus({ liveAllowedByBackend: true }).liveAllowedByBackend).toBe(true);
});

test.each(['BRK.B', 'BRK/B', 'BTC/USD', 'SPY240304P00480000', 'NaN'])(
  'the symbol %p is kept whole',
  (symbol) => {
    expect(parsePosition({ symbol }).symbol).toBe(symbol);
  },
);

test('a currency without a symbol is shown by its code', () => {
  const { cash, currency } = parseAccount({ cash: 12, currency: 'usdt' });
  expect(formatAmount(cash, currency)).toBe('12.00\u00A0USDT');
});
