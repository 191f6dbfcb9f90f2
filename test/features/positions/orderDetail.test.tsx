import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createResponse } from '@dev/mock-engine/messages';
import { createOrder } from '@test/support/builders';
import { getField, renderOrders } from '@test/support/positions';
import { advanceTime, pressButton, pressByRole, setNetwork } from '@test/support/renderApp';

async function openOrder(order, options?) {
  const app = await renderOrders([order], options);
  await pressButton(/, Buy /);
  return app;
}

test.each([
  ['Quantity', '10'],
  ['Filled quantity', '4'],
  ['Side', 'Buy'],
  ['Type', 'Stop limit'],
  ['Limit price', '$99.50'],
  ['Stop price', '$99.00'],
  ['Average fill price', '$99.25'],
  ['Order ID', 'o_1'],
])('shows %s', async (label, expectedValue) => {
  await openOrder(
    createOrder({ type: 'stop_limit', stopPrice: 99, filledQty: 4, filledAvgPrice: 99.25 }),
  );
  expect(getField(label)).toHaveTextContent(`${label}${expectedValue}`);
});

test('omits the optional prices that the engine does not send', async () => {
  await openOrder(createOrder());
  expect(screen.getAllByText(/ price$/)).toEqual([screen.getByText('Limit price')]);
});

test('the bar shows the filled share', async () => {
  await openOrder(createOrder({ qty: 10, filledQty: 4 }));
  expect(screen.getByRole('progressbar', { name: 'Filled' })).toHaveAccessibilityValue({ now: 40 });
});

test('an unknown quantity is a dash, without a bar', async () => {
  await openOrder(createOrder({ qty: null }));
  expect(getField('Quantity')).toHaveTextContent('Quantity—');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('Hide amounts masks both quantities', async () => {
  await openOrder(createOrder(), { settings: { hideAmounts: true } });
  expect(getField('Quantity')).toHaveTextContent('Quantity••••');
  expect(getField('Filled quantity')).toHaveTextContent('Filled quantity••••');
});

test('links to the activity of a symbol with a slash', async () => {
  await openOrder(createOrder({ symbol: 'BRK/B' }));
  await pressButton('All BRK/B activity');
  expect(screen.getByRole('heading', { name: 'BRK/B activity' })).toBeVisible();
});

test('an open order is not confused with a filled one of the same id and time', async () => {
  const order = createOrder({ id: 0 });
  await renderOrders([
    { ...order, qty: 1, status: 'filled' },
    { ...order, qty: 2 },
  ]);
  await pressByRole('radio', 'Open');
  await pressButton(/^AAPL/);
  expect(getField('Quantity')).toHaveTextContent('Quantity2');
});

test('follows an order from the Open list after it fills', async () => {
  const order = createOrder();
  const { engine } = await renderOrders([order]);
  await pressByRole('radio', 'Open');
  await pressButton(/^AAPL/);
  engine.setResponse('orders', [{ ...order, status: 'filled', filledQty: 10 }]);
  await advanceTime(10_000);
  expect(screen.getByText('Filled')).toHaveStyle({ color: LIGHT_COLORS.positive });
});

test('keeps an open order current when the full list omits it', async () => {
  const order = createOrder();
  const { engine } = await renderOrders([]);
  engine.setHandler('orders', ({ query }) =>
    createResponse(query.status === 'open' ? [order] : []),
  );
  await pressByRole('radio', 'Open');
  await pressButton(/^AAPL/);
  await advanceTime(30_000);
  expect(screen.getByText('New')).toHaveStyle({ color: LIGHT_COLORS.accent });
});

test('says so when the engine no longer lists the order', async () => {
  const { engine } = await openOrder(createOrder());
  engine.setResponse('orders', []);
  await advanceTime(10_000);
  expect(screen.getByText('Order not found')).toBeVisible();
});

test('says so when the order may be in an unreadable row', async () => {
  const { engine } = await openOrder(createOrder());
  engine.setResponse('orders', [createOrder({ qty: 'abc' })]);
  await advanceTime(10_000);
  expect(screen.getByText('It may be in a row that could not be read.')).toBeVisible();
});

test('offline, the order is grey', async () => {
  const { services } = await openOrder(createOrder());
  await setNetwork(services, 'offline');
  expect(screen.getByText('$99.50')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
});
