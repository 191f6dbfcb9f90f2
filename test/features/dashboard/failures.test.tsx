import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createAccount, createStatus } from '@test/support/builders';
import { createEngineWithResponse, MOCK_EQUITY } from '@test/support/engines';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';

const MUTED_STYLE = { color: LIGHT_COLORS.textSecondary };

function renderWithAccountResponse(body, options) {
  return renderApp({ engine: createEngineWithResponse('account', body, options) });
}

async function renderThenFail(options) {
  const app = await renderApp();
  app.engine.setOptions(options);
  await advanceTime(10_000);
  return app;
}

test.each([
  [401, '', /^Token rejected/, 'Connect'],
  [403, '', /^Access denied/, 'Connect'],
  [302, '', /^A redirect answered instead of the engine/, 'Connect'],
  [200, '<html>Sign in</html>', /sign-in page/, 'Connect'],
  [404, '', /^The engine has no such endpoint/, 'Check engine'],
  [429, '', /^Too many requests/, 'Retry'],
  [500, { detail: 'Broker down' }, /HTTP 500: Broker down/, 'Retry'],
])('HTTP %i with body %j shows %s and offers %s', async (status, body, message, remedy) => {
  await renderWithAccountResponse(body, { status });
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByRole('button', { name: remedy })).toBeVisible();
});

test('an oversized response names the limit', async () => {
  await renderWithAccountResponse('', { headers: { 'Content-Length': '50000000' } });
  expect(screen.getByRole('alert')).toHaveTextContent(/10 MB/);
});

test('"Token rejected" links to Connect', async () => {
  const { getPathname } = await renderThenFail({ fault: 'unauthorized' });
  await pressButton('Connect');
  expect(getPathname()).toBe('/edit-connection');
});

test('Retry reads again after a 5xx', async () => {
  const { engine } = await renderApp({ engine: createMockEngine({ fault: 'server-error' }) });
  engine.setOptions({ fault: 'none' });
  await pressButton('Retry');
  expect(screen.getByText(MOCK_EQUITY)).toBeVisible();
});

test.each([
  ['n/a', '"n/a"'],
  ['', '""'],
  [true, 'true'],
  [null, 'null'],
  [undefined, 'nothing'],
])('an equity of %j is malformed, with its path', async (equity, received) => {
  await renderApp({ responses: { account: createAccount({ equity }) } });
  expect(screen.getByRole('alert')).toHaveTextContent(
    `Unexpected data from engineequity: expected a number, received ${received}`,
  );
});

test('a malformed account leaves the other cards readable', async () => {
  await renderApp({ responses: { account: createAccount({ equity: 'n/a' }) } });
  expect(screen.getByText('5 positions')).toBeVisible();
  expect(screen.getByText('Past 30 days')).toBeVisible();
});

test('a missing endpoint leaves the other cards readable', async () => {
  await renderApp({ engine: createEngineWithResponse('performance', '', { status: 404 }) });
  expect(screen.getByRole('alert')).toHaveTextContent(/^The engine has no such endpoint/);
  expect(screen.getByText(MOCK_EQUITY)).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
});

test('a figure whose latest response is malformed is muted, with its time', async () => {
  await renderThenFail({ fault: 'malformed-field', faultEndpoint: 'account' });
  expect(screen.getByText(MOCK_EQUITY)).toHaveStyle(MUTED_STYLE);
  expect(screen.getByRole('alert')).toHaveTextContent(/Last updated \d\d:\d\d/);
});

test('an unknown state is malformed, and is not shown as PAPER', async () => {
  await renderApp({ responses: { status: createStatus({ state: 'paused' }) } });
  expect(screen.getByRole('alert')).toHaveTextContent(/^Unexpected data from enginestate: /);
  expect(screen.queryByText('PAPER')).toBeNull();
});

test('an unknown mode is not shown as PAPER, even after a paper status', async () => {
  const { engine } = await renderApp();
  engine.setResponse('status', createStatus({ mode: 'production' }));
  await advanceTime(10_000);
  expect(screen.getByLabelText('Mode unknown')).toBeVisible();
  expect(screen.queryByText('PAPER')).toBeNull();
});

test.each(['unreachable', 'server-error'])(
  'with %s reads, figures are muted under a banner',
  async (fault) => {
    await renderThenFail({ fault });
    expect(screen.getByText(/^Engine unreachable — last updated \d\d:\d\d$/)).toBeVisible();
    expect(screen.getByText(MOCK_EQUITY)).toHaveStyle(MUTED_STYLE);
  },
);

test('with failing reads, a figure with a longer polling interval is muted too', async () => {
  await renderThenFail({ fault: 'unreachable' });
  expect(screen.getByText('38.1% invested')).toHaveStyle(MUTED_STYLE);
});

test('Hide amounts masks an amount that an error quotes', async () => {
  const account = createAccount({ equity: '51,422.99' });
  await renderApp({ responses: { account }, settings: { hideAmounts: true } });
  expect(screen.getByRole('alert')).toHaveTextContent(/received "••••"$/);
});

test('with failing reads, the state reads as last known', async () => {
  await renderThenFail({ fault: 'unreachable' });
  expect(screen.getByText(/^Was running at \d\d:\d\d$/)).toBeVisible();
});

describe('a relaunch without a network', () => {
  async function relaunchOffline(elapsedMs) {
    jest.useFakeTimers({ now: new Date(2026, 0, 2, 10, 41) });
    const { services } = await renderApp();
    await advanceTime(2000);
    await setNetwork(services, 'offline');
    jest.setSystemTime(Date.now() + elapsedMs);
    await relaunchApp(services);
  }

  test('shows the cached figures muted, with their time', async () => {
    await relaunchOffline(60_000);
    expect(screen.getByText(MOCK_EQUITY)).toHaveStyle(MUTED_STYLE);
    expect(screen.getByText('Offline — last updated 10:41')).toBeVisible();
  });

  test('adds the date after a long weekend', async () => {
    await relaunchOffline(4 * 86_400_000);
    expect(screen.getByText('Offline — last updated Jan 2, 10:41')).toBeVisible();
  });
});
