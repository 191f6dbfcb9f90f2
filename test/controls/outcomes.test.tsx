import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { confirmControl, confirmFlatten, getLastOutcome } from '@test/support/controls';
import { createEngineWithStatus } from '@test/support/engines';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';
import { getRequests, getSentControls } from '@test/support/requests';

test.each([
  ['start', { state: 'stopped' }],
  ['stop', {}],
  ['scan', {}],
  ['paper', { mode: 'live' }],
])('confirming %s sends one POST', async (action, status) => {
  const { engine } = await renderApp({ engine: createEngineWithStatus(status) });
  await confirmControl(action);
  expect(getSentControls(engine)).toEqual([action]);
});

test('Cancel sends nothing', async () => {
  const { engine } = await renderApp();
  await pressButton('Stop');
  await pressButton('Cancel');
  await advanceTime(20_000);
  expect(getSentControls(engine)).toEqual([]);
});

test('each control has its own requestId', async () => {
  const { engine } = await renderApp();
  await confirmControl('scan');
  await confirmControl('scan');
  expect(new Set(getRequests(engine, '/control/scan').map(({ body }) => body)).size).toBe(2);
});

test('the new state shows without waiting for a poll', async () => {
  await renderApp();
  await confirmControl('stop');
  expect(screen.getByText(/^Stopped/)).toBeVisible();
});

test('the outcome stays on the Controls card after its toast is gone', async () => {
  await renderApp();
  await confirmControl('stop');
  expect(screen.getAllByText('Stop accepted')).toHaveLength(2);
  await advanceTime(10_000);
  expect(screen.getAllByText('Stop accepted')).toHaveLength(1);
});

test('the outcome is announced to screen readers', async () => {
  await renderApp();
  await confirmControl('scan');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Scan accepted');
});

test.each([
  [200, { status: 'rejected', message: 'Market closed' }],
  [400, { message: 'Market closed' }],
  [422, { detail: 'Market closed' }],
  [429, { message: 'Market closed' }],
])('HTTP %i with a refusal shows the engine’s message', async (status, body) => {
  const { engine } = await renderApp();
  engine.setResponse('control', body, { status });
  await confirmControl('scan');
  expect(getLastOutcome()).toHaveTextContent(/^Scan rejected.*Market closed/);
});

test.each([
  [408, {}],
  [409, {}],
  [502, {}],
  [302, ''],
  [200, 'OK'],
])('HTTP %i with body %j leaves the state unknown', async (status, body) => {
  const { engine } = await renderApp();
  engine.setResponse('control', body, { status });
  await confirmControl('stop');
  expect(screen.getByText('Stop: state unknown, refreshing')).toBeOnTheScreen();
});

test('a message of 20,000 characters is truncated', async () => {
  await renderApp({ responses: { control: { status: 'rejected', message: 'x'.repeat(20_000) } } });
  await confirmControl('scan');
  expect(getLastOutcome()).toHaveTextContent(/^Scan rejectedx{300}…/);
});

test('an unchanged state leaves an unknown outcome unknown', async () => {
  const { engine } = await renderApp();
  engine.setOptions({ fault: 'server-error', faultEndpoint: 'control' });
  await confirmControl('stop');
  await advanceTime(30_000);
  expect(getLastOutcome()).toHaveTextContent(/^Stop: state unknown/);
});

test('a control whose response is dropped is confirmed by the refetched state', async () => {
  const { engine } = await renderApp();
  engine.setOptions({ fault: 'dropped-response', faultEndpoint: 'control' });
  await confirmControl('stop');
  expect(getLastOutcome()).toHaveTextContent(/^Stop confirmed/);
});

describe('a scan that gets no answer', () => {
  async function sendUnansweredScan() {
    const app = await renderApp({ settings: { refreshSec: 60 } });
    app.engine.setHandler('control', () => new Promise(() => {}));
    await confirmControl('scan');
    return app;
  }

  test('is still pending after 14 s', async () => {
    await sendUnansweredScan();
    await advanceTime(14_000);
    expect(getButton('Run scan')).toBeBusy();
  });

  test('times out after 15 s', async () => {
    await sendUnansweredScan();
    await advanceTime(15_000);
    expect(screen.getByText('Scan: state unknown, refreshing')).toBeOnTheScreen();
  });

  test('refetches the status when it times out', async () => {
    const { engine } = await sendUnansweredScan();
    const readCount = getRequests(engine, '/status').length;
    await advanceTime(15_000);
    expect(getRequests(engine, '/status')).toHaveLength(readCount + 1);
  });

  test('ignores a repeat tap', async () => {
    await sendUnansweredScan();
    await pressButton('Run scan');
    expect(screen.queryByText('Run a scan?')).toBeNull();
  });

  test('does not block Stop', async () => {
    const { engine } = await sendUnansweredScan();
    await confirmControl('stop');
    expect(getSentControls(engine)).toEqual(['scan', 'stop']);
  });

  test('is not sent again when the network returns', async () => {
    const { engine, services } = await sendUnansweredScan();
    await setNetwork(services, 'offline');
    await advanceTime(20_000);
    await setNetwork(services, 'online');
    await advanceTime(20_000);
    expect(getSentControls(engine)).toEqual(['scan']);
  });
});

test('reads in flight are aborted before a control is sent', async () => {
  const { engine, services } = await renderApp();
  engine.setOptions({ fault: 'delay' });
  await advanceTime(10_000);
  const [, stalledRead] = services.fetch.mock.calls.findLast(([url]) => url.endsWith('/account'));
  await confirmControl('stop');
  expect(stalledRead.signal.aborted).toBe(true);
});

describe('in demo mode', () => {
  test('a control is pending, then says that nothing was sent', async () => {
    await renderApp({ session: 'demo' });
    await confirmControl('stop');
    expect(getButton('Stop')).toBeBusy();
    await advanceTime(1000);
    expect(getLastOutcome()).toHaveTextContent(/^Demo: nothing was sent/);
  });

  test('a flatten follows nothing', async () => {
    await renderApp({ session: 'demo' });
    await confirmFlatten();
    await advanceTime(2000);
    expect(getLastOutcome()).toHaveTextContent(/^Demo: nothing was sent/);
    expect(screen.queryByText(/closed/)).toBeNull();
  });
});
