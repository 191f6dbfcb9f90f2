import { screen } from '@testing-library/react-native';
import { createPosition } from '@test/support/builders';
import { confirmControl, confirmFlatten, getSheet } from '@test/support/controls';
import { createEngineWithStatus } from '@test/support/engines';
import { advanceTime, pressButton, renderApp } from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

function renderLiveApp(status = {}) {
  return renderApp({ engine: createEngineWithStatus({ mode: 'live', ...status }) });
}

test.each(['Stop', 'Run scan', 'Switch to paper', 'Flatten all'])(
  'the %s sheet names the engine and its mode',
  async (name) => {
    await renderLiveApp();
    await pressButton(name);
    expect(getSheet().getByText(/^Home server will/)).toBeOnTheScreen();
    expect(getSheet().getByText('LIVE')).toBeOnTheScreen();
  },
);

test.each(['Stop', 'Switch to paper'])('the %s sheet names the open positions', async (name) => {
  const { engine } = await renderLiveApp();
  engine.setResponse('positions', [
    createPosition({ symbol: 'AMD' }),
    createPosition({ symbol: 'F' }),
  ]);
  await pressButton(name);
  expect(getSheet().getByRole('alert')).toHaveTextContent(
    '2 positions may be left unmanagedAMD · F',
  );
});

describe('when the mode changes after the sheet opens', () => {
  async function confirmScanAfterModeChange(delayMs = 0) {
    const { engine } = await renderApp();
    await pressButton('Run scan');
    engine.data.status.mode = 'live';
    await advanceTime(delayMs);
    await pressButton('Scan now');
    return engine;
  }

  test.each([
    ['before', 0],
    ['after', 10_000],
  ])('Run scan is not sent %s a poll has seen the change', async (_when, delayMs) => {
    const engine = await confirmScanAfterModeChange(delayMs);
    expect(getSheet().getByText('Not sent: mode changed')).toBeOnTheScreen();
    expect(getSentControls(engine)).toEqual([]);
  });

  test('a second confirmation is for the new mode', async () => {
    const engine = await confirmScanAfterModeChange();
    await pressButton('Scan now');
    expect(getSentControls(engine)).toEqual(['scan']);
  });

  test.each([
    ['Stop', 'Stop engine', 'stop'],
    ['Switch to paper', 'Use paper mode', 'paper'],
  ])('%s is sent', async (name, confirmLabel, action) => {
    const { engine } = await renderLiveApp();
    await pressButton(name);
    engine.data.status.mode = 'paper';
    await advanceTime(10_000);
    await pressButton(confirmLabel);
    expect(getSentControls(engine)).toEqual([action]);
  });
});

test('Run scan is not sent when the status cannot be refetched', async () => {
  const { engine } = await renderApp();
  engine.setOptions({ fault: 'server-error', faultEndpoint: 'status' });
  await confirmControl('scan');
  expect(screen.getByText('Not sent: status unavailable')).toBeOnTheScreen();
  expect(getSentControls(engine)).toEqual([]);
});

test('Cancel during the status refetch sends nothing', async () => {
  const { engine } = await renderApp();
  engine.setOptions({ latencyMs: 3000 });
  await confirmControl('scan');
  await pressButton('Cancel');
  await advanceTime(10_000);
  expect(getSentControls(engine)).toEqual([]);
});

describe('in live mode, with biometrics failing', () => {
  async function renderWithFailingBiometrics(status = {}) {
    const { engine, services } = await renderLiveApp(status);
    services.biometrics.result.setState('failed');
    return engine;
  }

  test.each(['start', 'scan'])('%s is not sent', async (action) => {
    const engine = await renderWithFailingBiometrics({ state: 'stopped' });
    await confirmControl(action);
    expect(screen.getByText('Not sent: authentication failed')).toBeOnTheScreen();
    expect(getSentControls(engine)).toEqual([]);
  });

  test.each(['stop', 'paper'])('%s is sent', async (action) => {
    const engine = await renderWithFailingBiometrics();
    await confirmControl(action);
    expect(getSentControls(engine)).toEqual([action]);
  });

  test('flatten is sent', async () => {
    const engine = await renderWithFailingBiometrics();
    await confirmFlatten();
    expect(getSentControls(engine)).toEqual(['flatten']);
  });
});
