import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_EQUITY } from '@test/support/engines';
import {
  advanceTime,
  openTab,
  pullToRefresh,
  renderApp,
  setAppState,
  setNetwork,
} from '@test/support/renderApp';

/** The number of requests to each path while `action` runs. */
async function countRequests(engine, action) {
  const startIndex = engine.requests.length;
  await action();
  const counts = {};
  for (const { path } of engine.requests.slice(startIndex)) counts[path] = (counts[path] ?? 0) + 1;
  return counts;
}

function countRequestsDuring(engine, durationMs) {
  return countRequests(engine, () => advanceTime(durationMs));
}

test('Dashboard reads status and account at each refresh, and risk at every third', async () => {
  const { engine } = await renderApp();
  expect(await countRequestsDuring(engine, 60_000)).toEqual({
    '/status': 6,
    '/account': 6,
    '/risk': 2,
  });
});

test('performance is read every 5 minutes', async () => {
  const { engine } = await renderApp({ settings: { refreshSec: 60 } });
  expect(await countRequestsDuring(engine, 300_000)).toMatchObject({ '/performance': 1 });
});

test('the refresh interval sets the polling rate', async () => {
  const { engine } = await renderApp({ settings: { refreshSec: 5 } });
  expect(await countRequestsDuring(engine, 20_000)).toMatchObject({ '/account': 4 });
});

test.each(['Positions', 'Signals', 'Risk', 'Log'])('the status is polled on %s', async (tab) => {
  const { engine } = await renderApp();
  await openTab(tab);
  expect(await countRequestsDuring(engine, 30_000)).toMatchObject({ '/status': 3 });
});

test('a hidden tab is not polled', async () => {
  const { engine } = await renderApp();
  await openTab('Positions');
  await openTab('Log');
  expect(await countRequestsDuring(engine, 30_000)).toEqual({
    '/status': 3,
    '/logs': 3,
    '/risk': 1,
  });
});

test('nothing is read in the background', async () => {
  const { engine, services } = await renderApp();
  await setAppState(services, 'background');
  expect(await countRequestsDuring(engine, 60_000)).toEqual({});
});

test('nothing is read while offline', async () => {
  const { engine, services } = await renderApp();
  await setNetwork(services, 'offline');
  expect(await countRequestsDuring(engine, 60_000)).toEqual({});
});

test('after a return to the foreground, old figures are muted until the engine answers', async () => {
  const { engine, services } = await renderApp();
  await setAppState(services, 'background');
  // A suspended app runs no timers.
  jest.setSystemTime(Date.now() + 60_000);
  engine.setOptions({ latencyMs: 2000 });
  await setAppState(services, 'active');
  expect(screen.getByText(MOCK_EQUITY)).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  await advanceTime(2000);
  expect(screen.getByText(MOCK_EQUITY)).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
});

test('a pull reads everything on the screen once', async () => {
  const { engine } = await renderApp();
  expect(await countRequests(engine, pullToRefresh)).toEqual({
    '/status': 1,
    '/account': 1,
    '/risk': 1,
    '/performance': 1,
  });
});

test('a 5xx keeps the polling interval', async () => {
  const { engine } = await renderApp({ engine: createMockEngine({ fault: 'server-error' }) });
  expect(await countRequestsDuring(engine, 30_000)).toEqual({
    '/status': 3,
    '/account': 3,
    '/risk': 1,
  });
});

test('a 429 without Retry-After keeps the polling interval', async () => {
  const { engine } = await renderApp();
  engine.setResponse('account', {}, { status: 429 });
  expect(await countRequestsDuring(engine, 30_000)).toMatchObject({ '/account': 3 });
});

test('a 429 pauses all polling until Retry-After', async () => {
  const { engine } = await renderApp();
  engine.setResponse('account', {}, { status: 429, headers: { 'Retry-After': '45' } });
  await advanceTime(10_000);
  expect(await countRequestsDuring(engine, 44_000)).toEqual({});
  expect(await countRequestsDuring(engine, 11_000)).toMatchObject({ '/account': 1 });
});

describe('after a 401', () => {
  async function renderWithRejectedToken() {
    const app = await renderApp();
    app.engine.setOptions({ fault: 'unauthorized' });
    await advanceTime(10_000);
    app.engine.setOptions({ fault: 'none' });
    return app;
  }

  test('polling pauses', async () => {
    const { engine } = await renderWithRejectedToken();
    expect(await countRequestsDuring(engine, 60_000)).toEqual({});
  });

  test('a pull resumes polling', async () => {
    const { engine } = await renderWithRejectedToken();
    await pullToRefresh();
    expect(await countRequestsDuring(engine, 20_000)).toMatchObject({ '/status': 2 });
  });

  test('the next foreground reads again', async () => {
    const { services } = await renderWithRejectedToken();
    await setAppState(services, 'background');
    await setAppState(services, 'active');
    expect(screen.getByText(MOCK_EQUITY)).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
  });
});

test.each(['unreachable', 'stalled-body'])(
  'recovery from %s shows within one interval',
  async (fault) => {
    const { engine } = await renderApp({ engine: createMockEngine({ fault }) });
    await advanceTime(21_000);
    engine.setOptions({ fault: 'none' });
    await advanceTime(10_000);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('Past 30 days')).toBeVisible();
  },
);

test('a change of mode discards the other account’s figures', async () => {
  const { engine } = await renderApp();
  engine.data.status.mode = 'live';
  engine.setOptions({ fault: 'delay', faultEndpoint: 'account' });
  await advanceTime(10_000);
  expect(screen.getByText('LIVE')).toBeVisible();
  expect(screen.queryByText(MOCK_EQUITY)).toBeNull();
});
