import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { layOutCharts } from '@test/support/charts';
import { pressButton, renderApp, setNetwork } from '@test/support/renderApp';
import { getStatLines, renderRiskTab } from '@test/support/risk';

const NO_TRADES = { trades: 0, wins: 0, losses: 0 };

test('shows a skeleton for the limits and one for the performance while they load', async () => {
  await renderApp({ url: '/risk', engine: createMockEngine({ latencyMs: 2000 }) });
  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
});

describe('without a trade', () => {
  test('"Not enough trades" replaces the statistics', async () => {
    await renderRiskTab({ performance: NO_TRADES });
    expect(screen.getByText('Not enough trades')).toBeVisible();
    expect(screen.queryByText('Win rate')).toBeNull();
  });

  test('both charts stay, because open positions move equity', async () => {
    await renderRiskTab({ performance: NO_TRADES });
    expect(screen.getAllByRole('img', { name: /chart/ })).toHaveLength(2);
  });

  test('and without any points, no empty chart or card is shown', async () => {
    await renderRiskTab({ performance: { ...NO_TRADES, equityCurve: [], dailyPnl: [] } });
    expect(screen.getByText('Not enough trades')).toBeVisible();
    expect(screen.queryAllByText(/No equity history|Daily P\/L|How did it go/)).toEqual([]);
  });

  test('the longest range is offered until it is selected', async () => {
    await renderRiskTab({ performance: NO_TRADES });
    await pressButton('Show 90 days');
    expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
    expect(screen.queryByRole('button', { name: 'Show 90 days' })).toBeNull();
  });
});

test.each([
  ['equityCurve', 'No equity history yet'],
  ['dailyPnl', 'No daily results yet'],
])('an empty %s reads "%s"', async (field, expected) => {
  await renderRiskTab({ performance: { [field]: [] } });
  expect(screen.getByText(expected)).toBeVisible();
});

test('a malformed risk response leaves the statistics', async () => {
  await renderRiskTab({ risk: { exposure: 'n/a' } });
  expect(screen.getByText('Unexpected data from engine')).toBeVisible();
  expect(getStatLines('Win rate')).toEqual(['60.0%']);
});

test('a malformed performance response leaves the limits', async () => {
  await renderRiskTab({ performance: { trades: 'many' } });
  expect(screen.getByText('Unexpected data from engine')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Exposure' })).toBeVisible();
});

test.each([
  ['risk', 'Daily loss used'],
  ['performance', 'Win rate'],
])('Retry loads %s after a server error', async (faultEndpoint, label) => {
  const engine = createMockEngine({ fault: 'server-error', faultEndpoint });
  await renderApp({ url: '/risk', engine });
  engine.setOptions({ fault: 'none' });
  await pressButton('Retry');
  expect(screen.getByText(label)).toBeVisible();
});

test('offline, the figures of every card are grey', async () => {
  const { services } = await renderRiskTab({ risk: { dailyLossUsed: 900 } });
  await setNetwork(services, 'offline');
  for (const figure of screen.getAllByText(/[$%]/)) {
    expect(figure).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  }
});

test('demo mode fills every card without a request', async () => {
  const { services } = await renderApp({ url: '/risk', session: 'demo' });
  for (const label of [
    'Exposure',
    'Win rate',
    'Daily P/L',
    'Max drawdown',
    /in \d+ trading days?$/,
  ]) {
    expect(screen.getByText(label)).toBeVisible();
  }
  expect(services.fetch).not.toHaveBeenCalled();
});

describe('Hide amounts', () => {
  const settings = { hideAmounts: true };

  test('masks the note of a recomputed figure', async () => {
    await renderRiskTab({ settings, performance: { expectancy: 75 } });
    expect(getStatLines('Expectancy')).toEqual(['••••', 'Engine reports ••••']);
  });

  test('masks every amount, in chart labels too', async () => {
    await renderRiskTab({ settings });
    await layOutCharts();
    expect(screen.getAllByText('High ••••')).toHaveLength(2);
    expect(screen.queryAllByText(/\$/)).toEqual([]);
  });

  test('masks the accessibility labels of the charts and the calendar', async () => {
    await renderRiskTab({ settings });
    expect(screen.getAllByRole('img', { name: /hidden/ })).toHaveLength(3);
    expect(screen.queryAllByLabelText(/\$/)).toEqual([]);
  });

  test('keeps percentages and ratios', async () => {
    await renderRiskTab({ settings });
    expect(screen.getByText('50.0%')).toBeVisible();
    expect(['Win rate', 'Profit factor'].flatMap(getStatLines)).toEqual(['60.0%', '3.00']);
  });
});
