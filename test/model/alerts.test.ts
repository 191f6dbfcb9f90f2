import { getAlerts, isAccountOutdated, isScanAgeSuspicious, isScanOverdue } from '@/model/alerts';
import { createRisk } from '@test/support/builders';

const MINUTE_MS = 60_000;

test.each([
  ['running', 2 * MINUTE_MS, false],
  ['running', 2 * MINUTE_MS + 1, true],
  ['scanning', 3 * MINUTE_MS, true],
  ['stopped', 60 * MINUTE_MS, false],
])('a %s engine %i ms past nextScanAt is overdue: %s', (state, serverTime, expected) => {
  expect(isScanOverdue({ state, nextScanAt: 0 }, serverTime)).toBe(expected);
});

test('without nextScanAt a scan is never overdue', () => {
  expect(
    isScanOverdue({ state: 'running', lastScanAt: 0, nextScanAt: null }, 600 * MINUTE_MS),
  ).toBe(false);
});

test.each([
  [15 * MINUTE_MS, false],
  [15 * MINUTE_MS + 1, true],
])('without nextScanAt, a scan age of %i ms is suspicious: %s', (serverTime, expected) => {
  expect(
    isScanAgeSuspicious({ state: 'running', lastScanAt: 0, nextScanAt: null }, serverTime),
  ).toBe(expected);
});

test('an old scan is not suspicious while the next one is not yet due', () => {
  const status = { state: 'running', lastScanAt: 0, nextScanAt: 900 * MINUTE_MS };
  expect(isScanAgeSuspicious(status, 600 * MINUTE_MS)).toBe(false);
});

test.each([
  [5 * MINUTE_MS, false],
  [5 * MINUTE_MS + 1, true],
])('an account that is %i ms old is outdated: %s', (serverTime, expected) => {
  expect(isAccountOutdated(0, serverTime)).toBe(expected);
});

test('alerts are ordered by severity', () => {
  const alerts = getAlerts({
    status: { state: 'error' },
    hasOverdueScan: true,
    risk: createRisk({ dailyLossUsed: 900 }),
  });
  expect(alerts.map(({ kind }) => kind)).toEqual(['engineError', 'dailyLoss', 'scanOverdue']);
});

test('a loss without a limit raises no alert', () => {
  const risk = createRisk({ dailyLossLimit: 0, dailyLossUsed: 900 });
  expect(getAlerts({ status: { state: 'running' }, hasOverdueScan: false, risk })).toEqual([]);
});
