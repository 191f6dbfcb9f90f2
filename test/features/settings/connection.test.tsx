import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createStatus } from '@test/support/builders';
import { confirmForget } from '@test/support/confirmForget';
import {
  advanceTime,
  getButton,
  pressButton,
  relaunchApp,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';
import { injectStoreFailure } from '@test/support/storedSession';

const url = '/settings';

test('shows the engine’s version', async () => {
  await renderApp({ url, responses: { status: createStatus({ version: '2.0.1' }) } });
  expect(screen.getByText('Version 2.0.1')).toBeVisible();
});

test('shows the URL while the engine is unreachable', async () => {
  await renderApp({ url, engine: createMockEngine({ fault: 'unreachable' }) });
  expect(screen.getByText('https://engine.example.com')).toBeVisible();
});

test('warns about a plain http connection', async () => {
  await renderApp({ url, baseUrl: 'http://192.168.1.20:8787' });
  expect(screen.getByText('The token is sent unencrypted')).toBeVisible();
});

test.each([
  ['Edit', '/edit-connection'],
  ['Check engine', '/check-engine'],
])('%s opens %s', async (label, expectedPathname) => {
  const { getPathname } = await renderApp({ url });
  await pressButton(label);
  expect(getPathname()).toBe(expectedPathname);
});

describe('Forget', () => {
  test('Cancel keeps the connection', async () => {
    const { services } = await renderApp({ url });
    await pressButton('Forget');
    await pressButton('Cancel');
    await relaunchApp(services);
    expect(screen.getByLabelText('Mode: paper')).toBeVisible();
  });

  test('sends no control', async () => {
    const { engine } = await renderApp({ url });
    await confirmForget();
    expect(getSentControls(engine)).toEqual([]);
  });

  test('works offline', async () => {
    const { services } = await renderApp({ url });
    await setNetwork(services, 'offline');
    await confirmForget();
    expect(getButton('Connect engine')).toBeVisible();
  });

  test('aborts the reads in flight', async () => {
    const { services } = await renderApp({ url, engine: createMockEngine({ latencyMs: 5000 }) });
    await confirmForget();
    const abortStates = services.fetch.mock.calls.map(([, init]) => init.signal.aborted);
    expect(new Set(abortStates)).toEqual(new Set([true]));
  });

  test('ends polling', async () => {
    const { services } = await renderApp({ url });
    services.fetch.mockClear();
    await confirmForget();
    await advanceTime(30_000);
    expect(services.fetch).not.toHaveBeenCalled();
  });

  test('says so when it fails', async () => {
    const { services } = await renderApp({ url });
    injectStoreFailure(services.secureStore, 'removeItem');
    await confirmForget();
    expect(screen.getByRole('heading', { name: 'Forget didn’t finish' })).toBeVisible();
  });

  test('says so when Retry fails too', async () => {
    const { services } = await renderApp({ url });
    injectStoreFailure(services.secureStore, 'removeItem');
    await confirmForget();
    await pressButton('Retry');
    expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  });

  test('Retry completes it', async () => {
    const { services } = await renderApp({ url });
    const failure = injectStoreFailure(services.secureStore, 'removeItem');
    await confirmForget();
    failure.mockRestore();
    await pressButton('Retry');
    expect(services.secureStore.items.size).toBe(0);
    expect(getButton('Connect engine')).toBeVisible();
  });
});

describe('in demo mode', () => {
  test.each(['Edit', 'Check engine', 'Forget'])('there is no %s', async (name) => {
    await renderApp({ url, session: 'demo' });
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  test('a failed Exit demo says so', async () => {
    const { services } = await renderApp({ url, session: 'demo' });
    injectStoreFailure(services.storage, 'setItem');
    await pressButton('Exit demo');
    expect(screen.getByText('Couldn’t exit the demo')).toBeOnTheScreen();
  });
});

test('a connected app has no Exit demo', async () => {
  await renderApp({ url });
  expect(screen.queryByRole('button', { name: 'Exit demo' })).toBeNull();
});
