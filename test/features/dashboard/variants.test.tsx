import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createAccount, createRisk, createStatus } from '@test/support/builders';
import { renderApp } from '@test/support/renderApp';

test.each([
  [{ cash: '101.50' }, '$101.50'],
  [{ cash: '0E-8' }, '$0.00'],
  [{ currency: 'USDT' }, '4,000.00 USDT'],
  [{ dailyPnlPct: 0.01 }, '+$100.00 (+1.00%)'],
  [{ equity: 1_000_100, dailyPnlPct: 0.01 }, '+$100.00 (+0.01%)'],
])('an account with %j shows %s', async (fields, expected) => {
  await renderApp({ responses: { account: createAccount(fields) } });
  expect(screen.getByText(expected)).toBeVisible();
});

test('an exposure sent as a fraction is shown in percent', async () => {
  await renderApp({
    responses: { account: createAccount(), risk: createRisk({ exposurePct: 0.5 }) },
  });
  expect(screen.getByText('50.0% invested')).toBeVisible();
});

test('a loss that rounds to zero is a neutral 0.00', async () => {
  await renderApp({
    responses: { account: createAccount({ dailyPnl: -0.001, dailyPnlPct: -0.00001 }) },
  });
  expect(screen.getByText('$0.00 (0.00%)')).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
});

test.each([
  '2025-03-04T10:02:00-05:00',
  '2025-03-04T15:02:00.000000000Z',
  '2025-03-04 15:02:00.000000+00:00',
  '2025-03-04T15:02:00',
  'Tue, 04 Mar 2025 15:02:00 GMT',
  1741100520,
  1741100520000,
])('a scan at %j is 3 minutes before 15:05:30 UTC', async (lastScanAt) => {
  await renderApp({
    responses: { status: createStatus({ lastScanAt, serverTime: '2025-03-04T15:05:30Z' }) },
  });
  expect(screen.getByText('scanned 3 min ago')).toBeVisible();
});

test.each(['LIVE', 'TradingMode.LIVE'])('the mode %s is live', async (mode) => {
  await renderApp({ responses: { status: createStatus({ mode }) } });
  expect(screen.getByText('LIVE')).toBeVisible();
});
