import { screen, within } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createCheck, createSignal } from '@test/support/builders';
import { enterSearch, POLL_INTERVAL_MS } from '@test/support/feeds';
import { advanceTime, pressButton, renderApp, setNetwork } from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';

async function openSignal(fields = {}) {
  const app = await renderApp({ url: '/signals', responses: { signals: [createSignal(fields)] } });
  await pressButton(/ confidence /);
  return app;
}

test('shows the symbol, action, time, confidence and reason', async () => {
  await openSignal({ createdAt: new Date(2020, 2, 4, 10, 41, 10).toISOString() });
  expect(screen.getByRole('heading', { name: 'AAPL' })).toBeVisible();
  expect(screen.getByText('BUY')).toBeVisible();
  expect(screen.getByText('Mar 4, 2020, 10:41:10')).toBeVisible();
  expect(screen.getByLabelText('Confidence 80 of 100')).toBeVisible();
  expect(screen.getByText('Breakout on volume')).toBeVisible();
});

test.each(['BRK.B', 'BRK/B', 'BTC/USD', 'SPY240304P00480000', 'A%41&B#1', 'W'.repeat(40)])(
  'opens for the symbol %s and shows it whole',
  async (symbol) => {
    await openSignal({ symbol });
    expect(screen.getByRole('heading', { name: symbol })).not.toHaveProp('numberOfLines');
  },
);

test('links to the symbol’s activity', async () => {
  const { getPathname } = await openSignal({ symbol: 'BRK/B' });
  await pressButton('All BRK/B activity');
  expect(getPathname()).toBe('/activity');
  expect(screen.getByRole('heading', { name: /BRK\/B/ })).toBeVisible();
});

describe('checklist', () => {
  test('shows a check’s result, value and note', async () => {
    await openSignal({ checks: [createCheck({ note: 'Between 40 and 70' })] });
    expect(screen.getByLabelText(/^RSI/)).toHaveTextContent(/Between 40 and 70.*58\.3.*Pass/);
  });

  test('counts the results', async () => {
    await openSignal({ checks: [createCheck(), createCheck({ key: 'macd', result: 'fail' })] });
    expect(screen.getByText('1 passed · 1 failed · 4 n/a')).toBeVisible();
  });

  test.each([[[]], [null]])('shows six n/a rows for the checks %j', async (checks) => {
    await openSignal({ checks });
    expect(screen.getAllByLabelText(/, n\/a, Not reported$/)).toHaveLength(6);
  });

  test('reads Python enums and a numeric value', async () => {
    await openSignal({ checks: [{ key: 'CheckKey.RSI', result: 'FAIL', value: 74.2 }] });
    expect(screen.getByLabelText('RSI, Fail, 74.2')).toBeVisible();
  });

  test('shows a null value as a dash', async () => {
    await openSignal({ checks: [createCheck({ value: null })] });
    expect(within(screen.getByLabelText('RSI, Pass')).getByText('—')).toBeVisible();
  });

  test('shows another check under its own name, in neutral style', async () => {
    await openSignal({ checks: [createCheck({ key: 'earnings_gap', result: 'fail' })] });
    const row = within(screen.getByLabelText(/^Earnings gap/));
    expect(row.getByText('Fail')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });
});

describe('lookup', () => {
  test('reads the cache without a request', async () => {
    const { engine } = await openSignal();
    await advanceTime(3 * POLL_INTERVAL_MS);
    expect(getRequests(engine, '/signals')).toHaveLength(1);
  });

  test('keeps showing a signal that only a search returned', async () => {
    const { engine } = await renderApp({ url: '/signals', responses: { signals: [] } });
    engine.setResponse('signals', [createSignal()]);
    await enterSearch('Search symbol', 'AAPL');
    engine.setResponse('signals', []);
    await pressButton(/^AAPL/);
    await advanceTime(90_000);
    expect(screen.getByRole('heading', { name: 'AAPL' })).toBeVisible();
  });

  test('discards the signal when the mode changes', async () => {
    const { engine } = await openSignal();
    engine.data.status.mode = 'live';
    engine.setResponse('signals', []);
    await advanceTime(POLL_INTERVAL_MS);
    expect(screen.getByText('Signal not found')).toBeVisible();
  });

  test('greys the signal while offline', async () => {
    const { services } = await openSignal();
    await setNetwork(services, 'offline');
    expect(screen.getByText('BUY')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });

  test('a link reads the latest signals when none is cached', async () => {
    const signals = [createSignal({ createdAt: 1741100520000 })];
    const url = `/signal?signalKey=${encodeURIComponent('s_1|AAPL|1741100520000')}`;
    await renderApp({ url, responses: { signals } });
    expect(screen.getByRole('heading', { name: 'AAPL' })).toBeVisible();
  });

  test('a failed read is not reported as not found', async () => {
    const engine = createMockEngine({ fault: 'server-error', faultEndpoint: 'signals' });
    await renderApp({ url: '/signal?signalKey=unknown', engine });
    expect(screen.getByText('The engine had an error')).toBeVisible();
  });

  test('the not-found state leads to Signals', async () => {
    const { getPathname } = await renderApp({ url: '/signal?signalKey=unknown' });
    await pressButton('View signals');
    expect(getPathname()).toBe('/signals');
  });
});
