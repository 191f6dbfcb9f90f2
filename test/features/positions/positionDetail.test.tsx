import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import {
  createAccount,
  createLogEntry,
  createOrder,
  createPage,
  createPosition,
  createStatus,
} from '@test/support/builders';
import { getField, renderPositions } from '@test/support/positions';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';

const CLOSED_TITLE = 'This position is closed';

async function openPosition(position = createPosition(), options?) {
  const app = await renderPositions([position], options);
  await pressButton(/unrealized P\/L/);
  return app;
}

describe('figures', () => {
  test.each([
    ['Unrealized P/L', '+$100.00+10.00%since entry'],
    ['Side', 'Long'],
    ['Quantity', '10'],
    ['Of equity', '11.0%'],
    ['Average', '$100.00'],
    ['Last', '$110.00'],
    ['Value', '$1,100.00'],
  ])('shows %s', async (label, expectedValue) => {
    await openPosition(createPosition(), {
      responses: { account: createAccount({ equity: 10_000 }) },
    });
    expect(getField(label)).toHaveTextContent(`${label}${expectedValue}`);
  });

  test('P/L updates at the refresh interval', async () => {
    const { engine } = await openPosition();
    engine.setResponse('positions', [createPosition({ unrealizedPnl: -5 })]);
    await advanceTime(10_000);
    expect(screen.getByText('−$5.00')).toHaveStyle({ color: LIGHT_COLORS.negative });
  });

  test('an unknown market value has no share of equity', async () => {
    await openPosition(createPosition({ marketValue: null }));
    expect(getField('Of equity')).toHaveTextContent('Of equity—');
  });

  test('a recomputed percent has a note with the value of the engine', async () => {
    await openPosition(createPosition({ unrealizedPnlPct: 25 }));
    expect(getField('Unrealized P/L')).toHaveTextContent(/\+10\.00%.*Engine reports 25$/);
  });

  test.each(['Unrealized P/L', 'Quantity', 'Value'])('Hide amounts masks %s', async (label) => {
    await openPosition(createPosition(), { settings: { hideAmounts: true } });
    expect(getField(label)).toHaveTextContent(`${label}••••`, { exact: false });
  });

  test('offline, figures are grey', async () => {
    const { services } = await openPosition();
    await setNetwork(services, 'offline');
    expect(screen.getByText('+$100.00')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });
});

describe('the route', () => {
  test.each(['BRK.B', 'BRK/B', 'BTC/USD', 'SPY240304P00480000', 'M&M', 'A%41 #1?'])(
    'opens %s',
    async (symbol) => {
      await openPosition(createPosition({ symbol }));
      expect(screen.getByRole('heading', { name: symbol })).toBeVisible();
      expect(screen.getByText('since entry')).toBeVisible();
    },
  );

  test('opens the short of a symbol that is also held long', async () => {
    await renderPositions([createPosition(), createPosition({ side: 'short', qty: 3 })]);
    await pressButton(/^AAPL .* Short/);
    expect(getField('Quantity')).toHaveTextContent('Quantity3');
  });

  test('a malformed link does not claim that a position is closed', async () => {
    await renderApp({ url: '/position?positionKey=AAPL' });
    expect(screen.getByText('No position in this link')).toBeVisible();
  });
});

describe('a position that the response lacks', () => {
  test('is closed if the response is fresh and readable', async () => {
    const { engine } = await openPosition();
    engine.setResponse('positions', []);
    await advanceTime(10_000);
    expect(screen.getByText(CLOSED_TITLE)).toBeVisible();
    expect(screen.queryByText('+$100.00')).toBeNull();
  });

  test('is not called closed if a row is unreadable', async () => {
    const { engine } = await openPosition();
    engine.setResponse('positions', [createPosition({ avgPrice: 'n/a' })]);
    await advanceTime(10_000);
    expect(screen.getByText('It may be in a row that could not be read.')).toBeVisible();
    expect(screen.queryByText(CLOSED_TITLE)).toBeNull();
  });

  test('is not called closed if the response is stale', async () => {
    const { services } = await renderApp({
      url: '/position?positionKey=AAPL%7Clong',
      responses: { positions: [] },
    });
    await setNetwork(services, 'offline');
    expect(screen.getByText(/which is out of date/)).toBeVisible();
    expect(screen.queryByText(CLOSED_TITLE)).toBeNull();
  });

  test('is not called closed after a change from live to paper', async () => {
    const { engine } = await openPosition(createPosition(), {
      responses: { status: createStatus({ mode: 'live' }) },
    });
    engine.setResponse('status', createStatus({ mode: 'paper' }));
    engine.setResponse('positions', []);
    await advanceTime(10_000);
    expect(screen.getByText(/^The engine changed mode/)).toBeVisible();
    expect(screen.queryByText(CLOSED_TITLE)).toBeNull();
  });

  test('keeps its activity', async () => {
    const { engine } = await openPosition();
    engine.setResponse('positions', []);
    engine.setResponse('orders', [createOrder({ side: 'sell', status: 'filled' })]);
    await advanceTime(10_000);
    expect(getButton(/^Sell 10,/)).toBeVisible();
  });
});

describe('activity', () => {
  const logs = Array.from({ length: 6 }, (_, id) =>
    createLogEntry({ id, message: `AAPL entry ${id}` }),
  );

  test('shows five events', async () => {
    await openPosition(createPosition(), { responses: { logs, signals: [], orders: [] } });
    expect(screen.getAllByText(/^AAPL entry/)).toHaveLength(5);
  });

  test('links to the whole timeline', async () => {
    await openPosition(createPosition(), { responses: { logs, signals: [], orders: [] } });
    await pressButton('All AAPL activity');
    expect(screen.getAllByText(/^AAPL entry/)).toHaveLength(6);
  });

  test('says so when an unloaded page could hold one of the five', async () => {
    await openPosition(createPosition(), { responses: { logs: createPage([], 'page-2') } });
    expect(screen.getByText('Older log entries are not loaded.')).toBeVisible();
  });

  test('says so when the engine has none', async () => {
    await openPosition(createPosition(), { responses: { logs: [], signals: [], orders: [] } });
    expect(screen.getByText('The engine lists no activity for AAPL.')).toBeVisible();
  });
});
