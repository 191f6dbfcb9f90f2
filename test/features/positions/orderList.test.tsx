import { screen, within } from '@testing-library/react-native';
import { formatTimestamp } from '@/format/time';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createOrder } from '@test/support/builders';
import { getRowTitles } from '@test/support/listRows';
import { renderOrders } from '@test/support/positions';
import { advanceTime, pressButton, pressByRole, setNetwork } from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';

const ORDERS = [
  createOrder({ symbol: 'AMD', status: 'new', submittedAt: '2025-03-04T10:00:00Z' }),
  createOrder({ symbol: 'TSLA', status: 'filled', submittedAt: '2025-03-04T11:00:00Z' }),
  createOrder({ symbol: 'MSFT', status: 'held', submittedAt: '2025-03-04T09:00:00Z' }),
];

function getRowText(text: string) {
  return within(screen.getByTestId('order-row')).getByText(text);
}

describe('rows', () => {
  test('a row shows every column', async () => {
    await renderOrders([createOrder()]);
    expect(screen.getByTestId('order-row')).toHaveTextContent(
      /^AAPLNewBuy 10 · Limit \$99\.50\d\d:\d\d$/,
    );
  });

  test('a row reads as one sentence', async () => {
    await renderOrders([createOrder()]);
    expect(screen.getByTestId('order-row')).toHaveAccessibleName(
      /^AAPL, New, Buy 10, Limit \$99\.50, \d\d:\d\d$/,
    );
  });

  test('orders are newest first', async () => {
    await renderOrders(ORDERS);
    expect(getRowTitles('order-row')).toEqual(['TSLA', 'AMD', 'MSFT']);
  });

  test('Hide amounts masks quantities and keeps prices', async () => {
    await renderOrders([createOrder({ filledQty: 4 })], { settings: { hideAmounts: true } });
    expect(getRowText('Buy •••• of •••• · Limit $99.50')).toBeVisible();
    expect(screen.getByTestId('order-row')).toHaveAccessibleName(/Buy hidden of hidden,/);
  });
});

describe('variants', () => {
  test.each([
    ['decimal strings', { qty: '2.5', limitPrice: '101.50' }, 'Buy 2.5 · Limit $101.50'],
    ['a null quantity', { qty: null }, 'Buy — · Limit $99.50'],
    ['an unset limit price', { limitPrice: Number.MAX_VALUE }, 'Buy 10 · Limit —'],
    ['a price under 1', { limitPrice: 0.4312 }, 'Buy 10 · Limit $0.4312'],
    ['a market order', { type: 'market', limitPrice: null }, 'Buy 10 · Market'],
    ['a partial fill', { filledQty: 4 }, 'Buy 4 of 10 · Limit $99.50'],
    ['Python enums', { side: 'OrderSide.SELL', type: 'LIMIT' }, 'Sell 10 · Limit $99.50'],
    ['the spelling "Cancelled"', { status: 'Cancelled' }, 'Canceled'],
    ['another side', { side: 'sell_short' }, 'Sell short 10 · Limit $99.50'],
    ['another type', { type: 'trailing_stop', limitPrice: null }, 'Buy 10 · Trailing stop'],
    ['a stop price', { type: 'stop', limitPrice: null, stopPrice: 98 }, 'Buy 10 · Stop $98.00'],
    [
      'a stop limit',
      { type: 'stop_limit', stopPrice: 98 },
      'Buy 10 · Stop limit · stop $98.00 · limit $99.50',
    ],
    [
      'a fill price',
      { filledQty: 10, filledAvgPrice: '99.4' },
      'Buy 10 · Limit $99.50 · avg $99.40',
    ],
    ['a fill price of 0 without a fill', { filledAvgPrice: 0 }, 'Buy 10 · Limit $99.50'],
  ])('reads %s', async (_name, fields, expectedText) => {
    await renderOrders([createOrder(fields)]);
    expect(getRowText(expectedText)).toBeVisible();
  });

  test.each([
    '2025-03-04T10:02:00.123456789-05:00',
    '2025-03-04 15:02:00.123456',
    'Tue, 04 Mar 2025 15:02:00 GMT',
    1_741_100_520,
    1_741_100_520_000,
  ])('reads the time %s', async (submittedAt) => {
    await renderOrders([createOrder({ submittedAt })]);
    expect(getRowText(formatTimestamp(Date.UTC(2025, 2, 4, 15, 2), Date.now()))).toBeVisible();
  });

  test('another status is neutral under its own name', async () => {
    await renderOrders([createOrder({ status: 'pending_cancel' })]);
    expect(getRowText('Pending cancel')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });

  test('every order with a repeated integer id is listed', async () => {
    await renderOrders(Array(3).fill(createOrder({ id: 0 })));
    expect(screen.getAllByTestId('order-row')).toHaveLength(3);
  });

  test('an unreadable order is counted above the readable ones', async () => {
    await renderOrders([createOrder(), createOrder({ qty: 'abc' })]);
    expect(screen.getByText(/^1 row could not be read\. \[1\]\.qty/)).toBeVisible();
    expect(getRowTitles('order-row')).toEqual(['AAPL']);
  });

  test('null is an empty list', async () => {
    await renderOrders('null');
    expect(screen.getByText('No orders yet')).toBeVisible();
  });
});

describe('the Open filter', () => {
  test('requests status=open', async () => {
    const { engine } = await renderOrders(ORDERS);
    await pressByRole('radio', 'Open');
    expect(getRequests(engine, '/orders').at(-1).query).toEqual({ status: 'open' });
  });

  test('lists only working orders on an engine that ignores it', async () => {
    await renderOrders(ORDERS);
    await pressByRole('radio', 'Open');
    expect(getRowTitles('order-row')).toEqual(['AMD', 'MSFT']);
  });

  test('offers all orders when none is open', async () => {
    await renderOrders([createOrder({ status: 'filled' })]);
    await pressByRole('radio', 'Open');
    await pressButton('Show all orders');
    expect(getRowTitles('order-row')).toEqual(['AAPL']);
  });

  test('does not claim that none is open while it loads', async () => {
    const { engine } = await renderOrders([]);
    engine.setOptions({ latencyMs: 3000 });
    await pressByRole('radio', 'Open');
    expect(screen.queryByText('No open orders')).toBeNull();
  });

  test('offline, says that it has not loaded', async () => {
    const { services } = await renderOrders(ORDERS);
    await setNetwork(services, 'offline');
    await pressByRole('radio', 'Open');
    expect(screen.getByText('Orders not loaded')).toBeVisible();
  });
});

describe('polling', () => {
  test('the hidden segment is not polled', async () => {
    const { engine } = await renderOrders(ORDERS);
    await advanceTime(30_000);
    expect(getRequests(engine, '/positions')).toHaveLength(1);
  });

  test('a segment that has missed a poll is read when it is shown again', async () => {
    const { engine } = await renderOrders(ORDERS);
    await advanceTime(15_000);
    await pressByRole('radio', 'Positions');
    expect(getRequests(engine, '/positions')).toHaveLength(2);
  });

  test('a filter that has missed a poll is read when it is selected again', async () => {
    const { engine } = await renderOrders(ORDERS);
    await pressByRole('radio', 'Open');
    await advanceTime(15_000);
    engine.setResponse('orders', [createOrder({ symbol: 'NVDA' })]);
    await pressByRole('radio', 'All');
    expect(getRowTitles('order-row')).toEqual(['NVDA']);
  });
});
