import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createLogEntry, createOrder, createPage, createSignal } from '@test/support/builders';
import { getRowIndex, getRowLabels } from '@test/support/listRows';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';

function renderActivity(responses = {}, options = {}) {
  return renderApp({
    url: '/activity?symbol=AAPL',
    responses: { signals: [], orders: [], logs: [], ...responses },
    ...options,
  });
}

function getTime(minute: number) {
  return new Date(2025, 2, 4, 12, minute).toISOString();
}

describe('the timeline', () => {
  test('joins signals, orders and log entries, newest first', async () => {
    await renderActivity({
      signals: [createSignal({ createdAt: getTime(2) })],
      orders: [createOrder({ submittedAt: getTime(3) })],
      logs: [createLogEntry({ message: 'AAPL added', ts: getTime(1) })],
    });
    expect(getRowLabels(screen.getAllByRole('button', { name: /12:0\d:00/ }))).toEqual([
      'Buy 10, Limit $99.50, 12:03:00, Order, New',
      'BUY, confidence 80, 12:02:00, Signal, Breakout on volume',
      'AAPL added, 12:01:00, Log, Scan',
    ]);
  });

  test('has a heading for each day', async () => {
    await renderActivity({ orders: [createOrder(), createOrder({ submittedAt: getTime(0) })] });
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Mar 4, 2025' })).toBeVisible();
  });

  test.each([
    ['signals', createSignal({ symbol: 'AAPLX' })],
    ['orders', createOrder({ symbol: 'AAPLX' })],
    ['logs', createLogEntry({ message: 'Bought AAPLX' })],
  ])('omits the %s of a symbol with the same prefix', async (endpoint, item) => {
    await renderActivity({ [endpoint]: [item] });
    expect(screen.getByText('No activity')).toBeVisible();
  });

  test('includes a log entry whose reason has the symbol', async () => {
    await renderActivity({ logs: [createLogEntry({ reason: 'Skipped AAPL' })] });
    expect(screen.getByText('Log · Scan · Skipped AAPL')).toBeVisible();
  });

  test('a signal opens its detail', async () => {
    await renderActivity({ signals: [createSignal()] });
    await pressButton(/, Signal, /);
    expect(screen.getByRole('heading', { name: 'Checklist' })).toBeVisible();
  });

  test('an order opens its detail', async () => {
    await renderActivity({ orders: [createOrder({ id: 'o_7' })] });
    await pressButton(/, Order, /);
    expect(screen.getByText('o_7')).toBeVisible();
  });

  test('a log entry expands', async () => {
    const message = `AAPL ${'x'.repeat(20_000)}`;
    await renderActivity({ logs: [createLogEntry({ message })] });
    await pressButton(/^AAPL x/);
    expect(screen.getByText(message)).toBeVisible();
  });

  test('Hide amounts masks the quantity of an order', async () => {
    await renderActivity({ orders: [createOrder()] }, { settings: { hideAmounts: true } });
    expect(getButton(/^Buy hidden,/)).toHaveTextContent(/^Buy •••• · Limit \$99\.50/);
  });

  test('demo mode has the activity of a position', async () => {
    await renderApp({ url: '/activity?symbol=NVDA', session: 'demo' });
    expect(screen.getByText('NVDA stop raised to $132.90')).toBeVisible();
  });

  test('a link without a symbol says so', async () => {
    await renderApp({ url: '/activity' });
    expect(screen.getByText('No symbol in this link')).toBeVisible();
  });
});

describe('unloaded pages', () => {
  test('are marked at the time from which entries can be missing', async () => {
    await renderActivity({
      signals: createPage([createSignal({ createdAt: getTime(2) })], 'page-2'),
      orders: [createOrder({ submittedAt: getTime(1) })],
    });
    const rows = [
      screen.getByText(/^Signal ·/),
      screen.getByText('Older signals are not loaded.'),
      screen.getByText(/^Order ·/),
    ];
    expect(rows.map(getRowIndex)).toEqual([1, 2, 3]);
  });

  test('prevent the claim that there is no activity', async () => {
    await renderActivity({ signals: createPage([], 'page-2'), logs: createPage([], 'page-2') });
    expect(screen.getByText('Older signals and log entries are not loaded.')).toBeVisible();
    expect(screen.queryByText('No activity')).toBeNull();
  });

  test('load from both sources on request', async () => {
    const { engine } = await renderActivity({
      signals: createPage([], 'page-2'),
      logs: createPage([], 'page-2'),
    });
    engine.setResponse('signals', [createSignal()]);
    engine.setResponse('logs', [createLogEntry({ message: 'AAPL added' })]);
    await pressButton('Load older entries');
    expect(screen.getByText('BUY, confidence 80')).toBeVisible();
    expect(screen.getByText('AAPL added')).toBeVisible();
    expect(screen.queryByText(/not loaded/)).toBeNull();
  });

  test('can be retried after a failure', async () => {
    const { engine } = await renderActivity({ signals: createPage([], 'page-2') });
    engine.setResponse('signals', {}, { status: 500 });
    await pressButton('Load older entries');
    engine.setResponse('signals', [createSignal()]);
    await pressButton('Retry');
    expect(screen.getByText('BUY, confidence 80')).toBeVisible();
  });
});

describe('failures', () => {
  test('shows a skeleton until every source has answered', async () => {
    await renderActivity(
      {},
      { engine: createMockEngine({ fault: 'delay', faultEndpoint: 'logs' }) },
    );
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test.each([
    ['signals', 'Signals not loaded'],
    ['orders', 'Orders not loaded'],
    ['logs', 'Log entries not loaded'],
  ])('a failure of /%s is not shown as no activity', async (faultEndpoint, expectedTitle) => {
    await renderActivity(
      {},
      { engine: createMockEngine({ fault: 'server-error', faultEndpoint }) },
    );
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText('No activity')).toBeNull();
  });

  test('the other sources are shown when one fails', async () => {
    await renderActivity(
      { orders: [createOrder()] },
      { engine: createMockEngine({ fault: 'server-error', faultEndpoint: 'logs' }) },
    );
    expect(screen.getByText('Buy 10 · Limit $99.50')).toBeVisible();
  });

  test('an unreadable row is not shown as no activity', async () => {
    await renderActivity({ orders: [createOrder({ qty: 'abc' })] });
    expect(screen.getByText(/^1 row could not be read/)).toBeVisible();
    expect(screen.queryByText('No activity')).toBeNull();
  });

  test('one error is shown when every source fails', async () => {
    await renderActivity({ signals: {}, orders: {}, logs: {} });
    expect(screen.getByText('Unexpected data from engine')).toBeVisible();
  });

  test('a source whose poll fails is named', async () => {
    const { engine } = await renderActivity({ orders: [createOrder()] });
    engine.setOptions({ fault: 'server-error', faultEndpoint: 'orders' });
    await advanceTime(10_000);
    expect(screen.getByText('Orders not updated')).toBeVisible();
  });

  test('offline, the timeline is grey', async () => {
    const { services } = await renderActivity({ orders: [createOrder()] });
    await setNetwork(services, 'offline');
    expect(screen.getByText('Buy 10 · Limit $99.50')).toHaveStyle({
      color: LIGHT_COLORS.textSecondary,
    });
  });
});
