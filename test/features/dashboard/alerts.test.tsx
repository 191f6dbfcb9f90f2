import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createAccount, createLogEntry, createRisk, createStatus } from '@test/support/builders';
import { pressButton, pressByRole, renderApp, setNetwork } from '@test/support/renderApp';

// The engine's clock is years behind the phone's.
const STATUS_WITH_OLD_SCAN = {
  lastScanAt: '2020-01-01T10:00:00Z',
  serverTime: '2020-01-01T10:47:00Z',
};

test('a healthy engine has no alert', async () => {
  await renderApp();
  expect(screen.queryByRole('link')).toBeNull();
});

test('the error state shows the latest error entry', async () => {
  const logs = [
    createLogEntry(),
    createLogEntry({ id: 'l_2', level: 'error', message: 'Broker login failed' }),
  ];
  await renderApp({ responses: { status: createStatus({ state: 'error' }), logs } });
  expect(screen.getByRole('link')).toHaveTextContent(/^Engine error.*Broker login failed$/);
});

test.each([
  [820, 'Daily loss at 82% of limit. $180.00 left'],
  [1100, 'Daily loss limit reached. $0.00 left'],
])('a loss of %i of 1,000 reads "%s"', async (dailyLossUsed, name) => {
  await renderApp({ responses: { risk: createRisk({ dailyLossUsed }) } });
  expect(screen.getByRole('link', { name })).toBeVisible();
});

test('a daily loss alert also marks the Risk tab', async () => {
  await renderApp({ responses: { risk: createRisk({ dailyLossUsed: 800 }) } });
  expect(screen.getByLabelText('Risk, daily loss near the limit')).toBeVisible();
});

test('a malformed risk response reads "Daily loss unknown"', async () => {
  await renderApp({ responses: { risk: createRisk({ dailyLossUsed: -5 }) } });
  expect(screen.getByRole('link', { name: 'Daily loss unknown' })).toBeVisible();
});

test('an overdue scan is measured on the engine’s clock', async () => {
  const status = createStatus({ ...STATUS_WITH_OLD_SCAN, nextScanAt: '2020-01-01T10:05:00Z' });
  await renderApp({ responses: { status } });
  expect(screen.getByRole('link', { name: /^No scan for 47 min/ })).toBeVisible();
});

test('without nextScanAt, an old scan is amber and raises no alert', async () => {
  await renderApp({ responses: { status: createStatus(STATUS_WITH_OLD_SCAN) } });
  expect(screen.getByText('scanned 47 min ago')).toHaveStyle({ color: LIGHT_COLORS.warning });
  expect(screen.queryByRole('link')).toBeNull();
});

test.each([
  ['2020-01-01T10:46:00Z', 'textSecondary'],
  ['2020-01-01T10:41:00Z', 'warning'],
])('at 10:47 on the engine’s clock, "Updated" %s has the %s color', async (asOf, colorName) => {
  await renderApp({
    responses: { status: createStatus(STATUS_WITH_OLD_SCAN), account: createAccount({ asOf }) },
  });
  expect(screen.getByText(/^Updated/)).toHaveStyle({ color: LIGHT_COLORS[colorName] });
});

test.each([
  ['/log', { status: createStatus({ state: 'error' }) }],
  ['/risk', { risk: createRisk({ dailyLossUsed: 900 }) }],
])('an alert links to %s', async (pathname, responses) => {
  const { getPathname } = await renderApp({ responses });
  await pressByRole('link', /./);
  expect(getPathname()).toBe(pathname);
});

test('an alert from stale data has its time', async () => {
  const { services } = await renderApp({ responses: { risk: createRisk({ dailyLossUsed: 900 }) } });
  await setNetwork(services, 'offline');
  expect(screen.getByRole('link')).toHaveTextContent(/As of \d\d:\d\d/);
});

describe('with several alerts', () => {
  function renderTwoAlerts() {
    return renderApp({
      responses: {
        status: createStatus({ state: 'error' }),
        risk: createRisk({ dailyLossUsed: 900 }),
      },
    });
  }

  test('only the most severe is shown', async () => {
    await renderTwoAlerts();
    expect(screen.getByRole('link')).toHaveTextContent(/^Engine error/);
  });

  test('the count expands to the others', async () => {
    await renderTwoAlerts();
    await pressButton('1 more alert');
    expect(screen.getAllByRole('link')).toHaveLength(2);
  });
});
