import { fireEvent, screen } from '@testing-library/react-native';
import { createResponse } from '@dev/mock-engine/messages';
import { createPosition } from '@test/support/builders';
import {
  completeHold,
  confirmFlatten,
  openFlattenSheet,
  releaseHold,
  startHold,
} from '@test/support/controls';
import { createEngineWithStatus } from '@test/support/engines';
import {
  advanceTime,
  getButton,
  pressButton,
  pressByRole,
  renderApp,
  setAppState,
  setNetwork,
} from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

async function reopenFlattenSheet() {
  await pressButton('Cancel');
  await pressButton('Flatten all');
}

test.each([
  ['release', () => releaseHold()],
  ['backgrounding', (services) => setAppState(services, 'background')],
  ['the app switcher', (services) => setAppState(services, 'inactive')],
  ['going offline', (services) => setNetwork(services, 'offline')],
  ['closing the sheet', () => pressButton('Cancel')],
])('%s cancels the hold', async (_name, interruptHold) => {
  const { engine, services } = await openFlattenSheet();
  await startHold();
  await advanceTime(1400);
  await interruptHold(services);
  await setAppState(services, 'active');
  await setNetwork(services, 'online');
  await advanceTime(5000);
  expect(getSentControls(engine)).toEqual([]);
});

test('a new press restarts the hold', async () => {
  const { engine } = await openFlattenSheet();
  await startHold();
  await advanceTime(1000);
  await startHold();
  await advanceTime(1000);
  expect(getSentControls(engine)).toEqual([]);
});

test('a change of mode keeps the sheet open and sends nothing', async () => {
  const { engine } = await openFlattenSheet();
  engine.data.status.mode = 'live';
  await completeHold();
  expect(screen.getByText('Not sent: mode changed')).toBeOnTheScreen();
  expect(getSentControls(engine)).toEqual([]);
});

test('a flatten is sent although no read has ever succeeded', async () => {
  const engine = createEngineWithStatus({});
  engine.setOptions({ fault: 'server-error' });
  await renderApp({ engine });
  await confirmFlatten();
  expect(getSentControls(engine)).toEqual(['flatten']);
});

describe('the position count', () => {
  test('is read again each time that the sheet opens', async () => {
    const { engine } = await openFlattenSheet();
    engine.setResponse('positions', [createPosition()]);
    await reopenFlattenSheet();
    expect(screen.getByText('Flatten 1 position?')).toBeOnTheScreen();
  });

  test('includes unreadable positions', async () => {
    await openFlattenSheet({
      responses: { positions: [createPosition(), createPosition({ qty: 'n/a' })] },
    });
    expect(screen.getByText('Flatten 2 positions?')).toBeOnTheScreen();
  });

  test('reads as last known while the read is slow', async () => {
    const { engine } = await openFlattenSheet();
    engine.setOptions({ fault: 'delay', faultEndpoint: 'positions' });
    await reopenFlattenSheet();
    expect(screen.getByText(/^Last known at \d\d:\d\d: 5 positions/)).toBeOnTheScreen();
  });

  test('reads as unknown when no read has succeeded', async () => {
    await openFlattenSheet({ responses: { positions: 'Internal error' } });
    expect(screen.getByText('Position count unknown')).toBeOnTheScreen();
  });
});

describe('Also stop the engine', () => {
  async function flattenWithStop(answerStop?) {
    const { engine, services } = await openFlattenSheet();
    const accepted = createResponse({ status: 'accepted' });
    engine.setHandler('control', ({ path }) =>
      path === '/control/stop' && answerStop ? answerStop() : accepted,
    );
    await pressByRole('switch', 'Also stop the engine');
    await completeHold();
    return { engine, services };
  }

  test('is off by default', async () => {
    await openFlattenSheet();
    expect(screen.getByRole('switch', { name: 'Also stop the engine' })).not.toBeChecked();
  });

  test('is not offered when the engine is known to be stopped', async () => {
    await openFlattenSheet({ engine: createEngineWithStatus({ state: 'stopped' }) });
    expect(screen.queryByRole('switch', { name: 'Also stop the engine' })).toBeNull();
  });

  test('sends stop and then flatten', async () => {
    const { engine } = await flattenWithStop();
    expect(getSentControls(engine)).toEqual(['stop', 'flatten']);
  });

  test('sends flatten when stop fails', async () => {
    const { engine } = await flattenWithStop(() => createResponse({}, { status: 500 }));
    expect(getSentControls(engine)).toEqual(['stop', 'flatten']);
  });

  test('sends flatten at once when the app leaves the foreground', async () => {
    const { engine, services } = await flattenWithStop(() => new Promise(() => {}));
    await setAppState(services, 'background');
    expect(getSentControls(engine)).toEqual(['stop', 'flatten']);
  });

  test('does not send flatten after the app was suspended', async () => {
    const { engine } = await flattenWithStop(() => new Promise(() => {}));
    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(2000);
    expect(getSentControls(engine)).toEqual(['stop']);
  });

  test('waits at most 2 s for stop', async () => {
    const { engine } = await flattenWithStop(() => new Promise(() => {}));
    expect(getSentControls(engine)).toEqual(['stop']);
    await advanceTime(2000);
    expect(getSentControls(engine)).toEqual(['stop', 'flatten']);
  });
});

describe.each(['accessibilityTap', 'accessibilityAction'])('a screen reader’s %s', (eventName) => {
  async function activateHoldButton() {
    const { engine } = await openFlattenSheet();
    await fireEvent(getButton('Hold to flatten'), eventName, {
      nativeEvent: { actionName: 'activate' },
    });
    return engine;
  }

  test('sends nothing by itself', async () => {
    const engine = await activateHoldButton();
    await advanceTime(5000);
    expect(getSentControls(engine)).toEqual([]);
  });

  test('flattens after a second confirmation', async () => {
    const engine = await activateHoldButton();
    await pressButton('Confirm flatten');
    expect(getSentControls(engine)).toEqual(['flatten']);
  });
});
