import { screen } from '@testing-library/react-native';
import { createResponse } from '@dev/mock-engine/messages';
import { confirmControl } from '@test/support/controls';
import { createEngineWithStatus } from '@test/support/engines';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

test.each([
  ['running', 'Stop'],
  ['scanning', 'Stop'],
  ['error', 'Stop'],
  ['stopped', 'Start'],
])('a fresh %s status offers %s', async (state, name) => {
  await renderApp({ engine: createEngineWithStatus({ state }) });
  expect(getButton(name)).toBeEnabled();
});

test('Stop is offered after Start, before the status has been read again', async () => {
  const { engine } = await renderApp({ engine: createEngineWithStatus({ state: 'stopped' }) });
  engine.setHandler('control', () => {
    engine.setOptions({ fault: 'delay', faultEndpoint: 'status' });
    return createResponse({ status: 'accepted' });
  });
  await confirmControl('start');
  expect(getButton('Stop')).toBeEnabled();
});

test('a fresh paper status disables Switch to paper, with the reason', async () => {
  await renderApp();
  expect(getButton('Switch to paper')).toBeDisabled();
  expect(screen.getByText('Already in paper mode')).toBeVisible();
});

test('zero positions leaves the hold enabled', async () => {
  await renderApp({ responses: { positions: [] } });
  await pressButton('Flatten all');
  expect(getButton('Hold to flatten')).toBeEnabled();
});

test('going offline disables an open sheet', async () => {
  const { services } = await renderApp();
  await pressButton('Stop');
  await setNetwork(services, 'offline');
  expect(getButton('Stop engine')).toBeDisabled();
});

describe.each(['unreachable', 'server-error', 'unauthorized', 'malformed-json'])(
  'after a stopped paper engine’s reads fail with %s',
  (fault) => {
    async function renderWithFailingReads() {
      const { engine } = await renderApp({ engine: createEngineWithStatus({ state: 'stopped' }) });
      engine.setOptions({ fault });
      await advanceTime(10_000);
      return engine;
    }

    test('only the controls that reduce risk are enabled', async () => {
      await renderWithFailingReads();
      expect(getButton('Stop')).toBeEnabled();
      expect(getButton('Switch to paper')).toBeEnabled();
      expect(getButton('Flatten all')).toBeEnabled();
      expect(getButton('Run scan')).toBeDisabled();
    });

    test('Stop is sent', async () => {
      const engine = await renderWithFailingReads();
      await confirmControl('stop');
      expect(getSentControls(engine)).toEqual(['stop']);
    });
  },
);
