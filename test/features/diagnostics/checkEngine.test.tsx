import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createAccount, createPerformance, createPosition } from '@test/support/builders';
import { createUnprotectedEngine } from '@test/support/engines';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setAppState,
  setNetwork,
} from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';

const url = '/check-engine';

/** Renders the screen with the first of its checks done. */
async function renderRunningCheck() {
  const app = await renderApp({ url, engine: createMockEngine({ latencyMs: 100 }) });
  await advanceTime(100);
  return app;
}

test('opens from Settings', async () => {
  await renderApp({ url: '/settings' });
  await pressButton('Check engine');
  expect(screen.getByText('No problems found')).toBeVisible();
});

test('opens from a card with unexpected data', async () => {
  await renderApp({ responses: { account: createAccount({ equity: 'n/a' }) } });
  await pressButton('Check engine');
  expect(screen.getByLabelText(/^\/account, failed/)).toBeVisible();
});

test('does not open in demo mode', async () => {
  const { getPathname } = await renderApp({ url, session: 'demo' });
  expect(getPathname()).toBe('/');
});

test('a row reads as its endpoint, result and latency', async () => {
  await renderRunningCheck();
  expect(screen.getByLabelText('/status, passed, Version 1.4.2, paper mode, 100 ms')).toBeVisible();
});

test('shows progress while it runs', async () => {
  await renderRunningCheck();
  expect(screen.getByText('1 of 15 checks done')).toBeVisible();
  expect(getButton('Checking…')).toBeBusy();
});

test('shows a problem as its path, the expected and the received value', async () => {
  const positions = [createPosition(), createPosition(), createPosition({ avgPrice: 'n/a' })];
  await renderApp({ url, responses: { positions } });
  expect(screen.getByText('[2].avgPrice: expected a number, received "n/a"')).toBeVisible();
});

test('lists at most 20 problems of a check', async () => {
  await renderApp({
    url,
    responses: { positions: Array(500).fill(createPosition({ unrealizedPnlPct: 55 })) },
  });
  expect(screen.getAllByText(/expected about 10/)).toHaveLength(20);
  expect(screen.getByText('More are not listed.')).toBeVisible();
});

test('an unprotected engine is the headline', async () => {
  await renderApp({ url, engine: createUnprotectedEngine(() => true) });
  expect(screen.getByRole('heading', { name: /^Answers without a valid token/ })).toBeVisible();
});

test('the refused probes are not shown as a rejected token', async () => {
  await renderApp({ url });
  await pressButton('Back');
  expect(screen.queryByText('Token rejected')).toBeNull();
});

test('announces the result', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderApp({ url });
  expect(announce).toHaveBeenCalledWith('No problems found. 15 passed');
});

test('Hide amounts masks an amount in a problem', async () => {
  const performance = createPerformance({ expectancy: 75.25 });
  await renderApp({ url, responses: { performance }, settings: { hideAmounts: true } });
  expect(
    screen.getByText('/performance expectancy: expected about ••••, received ••••'),
  ).toBeVisible();
});

test('Check again shows that a problem is fixed', async () => {
  const { engine } = await renderApp({ url, responses: { risk: '{' } });
  engine.setHandler('risk', null);
  await pressButton('Check again');
  expect(screen.getByText('No problems found')).toBeVisible();
});

test('a complete check is not repeated on return from the background', async () => {
  const { engine, services } = await renderApp({ url });
  const requestCount = getRequests(engine, '/signals').length;
  await setAppState(services, 'background');
  await setAppState(services, 'active');
  expect(getRequests(engine, '/signals')).toHaveLength(requestCount);
});

test.each([
  ['leaving the screen', () => pressButton('Back')],
  ['going to the background', (services) => setAppState(services, 'background')],
  ['going offline', (services) => setNetwork(services, 'offline')],
])('%s stops the check', async (_name, interruptCheck) => {
  const { engine, services } = await renderRunningCheck();
  await interruptCheck(services);
  await advanceTime(3000);
  expect(getRequests(engine, '/signals')).toEqual([]);
});

test('offline, it says when the check starts', async () => {
  const { services } = await renderRunningCheck();
  await setNetwork(services, 'offline');
  expect(screen.getByText('The check starts when the phone is back online.')).toBeVisible();
});

test('an interrupted check starts over when the network returns', async () => {
  const { services } = await renderRunningCheck();
  await setNetwork(services, 'offline');
  await setNetwork(services, 'online');
  await advanceTime(3000);
  expect(screen.getByText('No problems found')).toBeVisible();
});
