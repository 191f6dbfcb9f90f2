import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createAccount, createPerformance, createRisk, createStatus } from '@test/support/builders';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '@test/support/renderApp';

test('shows the daily P/L in currency and percent', async () => {
  const account = createAccount({ equity: 9900, dailyPnl: -100, dailyPnlPct: -1 });
  await renderApp({ responses: { account } });
  expect(screen.getByText('−$100.00 (−1.00%)')).toHaveStyle({ color: LIGHT_COLORS.negative });
});

test('dates a daily P/L that is not from today', async () => {
  await renderApp({ responses: { account: createAccount({ asOf: '2013-03-01T11:00:00Z' }) } });
  expect(screen.getByText(/^on Mar [12], 2013$/)).toBeVisible();
});

test('shows the share of equity that is invested', async () => {
  await renderApp({ responses: { account: createAccount(), risk: createRisk() } });
  expect(screen.getByText('50.0% invested')).toBeVisible();
});

test('labels the curve with the range of the response', async () => {
  await renderApp({ responses: { performance: createPerformance({ rangeDays: 3116 }) } });
  expect(screen.getByText('Past 3,116 days')).toBeVisible();
});

test('shows LIVE when the engine reports live mode', async () => {
  await renderApp({ responses: { status: createStatus({ mode: 'live' }) } });
  expect(screen.getByText('LIVE')).toHaveStyle({ color: LIGHT_COLORS.negative });
});

test.each([
  ['running', /^Running/],
  ['scanning', /^Scanning/],
  ['stopped', /^Stopped/],
  ['error', /^Error/],
])('shows the state %s', async (state, expectedText) => {
  await renderApp({ responses: { status: createStatus({ state }) } });
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('shows when the account was last updated', async () => {
  const asOf = new Date(2020, 2, 4, 10, 41, 5).toISOString();
  await renderApp({ responses: { account: createAccount({ asOf }) } });
  expect(screen.getByText('Updated Mar 4, 2020, 10:41:05')).toBeVisible();
});

test('the scan age advances between polls', async () => {
  const status = createStatus({
    lastScanAt: '2020-01-01T10:00:00Z',
    serverTime: '2020-01-01T10:00:42Z',
  });
  await renderApp({ responses: { status } });
  await advanceTime(3000);
  expect(screen.getByText(/^scanned 4[45] s ago$/)).toBeVisible();
});

test('the eye masks every amount and keeps percentages', async () => {
  await renderApp({ responses: { account: createAccount() } });
  await pressByRole('switch', 'Hide amounts');
  expect(screen.getByText('•••• (+1.00%)')).toBeVisible();
  expect(screen.queryByText(/\$/)).toBeNull();
  expect(screen.queryByLabelText(/\$/)).toBeNull();
});

test('Hide amounts survives a relaunch', async () => {
  const { services } = await renderApp();
  await pressByRole('switch', 'Hide amounts');
  await relaunchApp(services);
  expect(screen.getByRole('switch', { name: 'Hide amounts' })).toBeChecked();
});
