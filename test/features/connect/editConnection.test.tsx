import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { loadConnection, saveConnection } from '@/session/connectionStorage';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { backgroundAndResumeApp } from '@test/support/appLock';
import { createAccount } from '@test/support/builders';
import { addHeader, submitConnection } from '@test/support/connectionForm';
import { createInProcessFetch } from '@test/support/createInProcessFetch';
import {
  advanceTime,
  getButton,
  launchApp,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '@test/support/renderApp';
import { createStoredSession } from '@test/support/storedSession';

const EDIT_ROUTE = '/edit-connection';
const OTHER_URL = 'https://other.example.com';
const SAVED_HEADER = { name: 'X-Key', value: 'saved-header-value' };

async function openEditScreenWithHeader() {
  const { engine, services } = await createStoredSession();
  const { connection } = await loadConnection(services);
  await saveConnection(services, connection, { token: MOCK_TOKEN, extraHeaders: [SAVED_HEADER] });
  await launchApp(services, EDIT_ROUTE);
  return { engine, services };
}

async function navigateToEditScreen() {
  await act(() => router.navigate(EDIT_ROUTE));
  await advanceTime(0);
}

function getFetchCalls(services, baseUrl) {
  return services.fetch.mock.calls.filter(([url]) => url.startsWith(baseUrl));
}

describe('the same engine', () => {
  test('the form starts with the saved URL and name', async () => {
    await renderApp({ url: EDIT_ROUTE });
    expect(screen.getByLabelText('Engine URL')).toHaveDisplayValue(EXAMPLE_ENGINE_URL);
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Home server');
  });

  test('no field holds a saved secret', async () => {
    await openEditScreenWithHeader();
    expect(screen.getByLabelText('API token')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Header 1 value')).toHaveDisplayValue('');
  });

  test('empty secret fields keep the saved secrets', async () => {
    const { services } = await openEditScreenWithHeader();
    await typeText('Name (optional)', 'Renamed');
    await pressButton('Test');
    expect(await loadConnection(services)).toMatchObject({
      connection: { label: 'Renamed' },
      credentials: { token: MOCK_TOKEN, extraHeaders: [SAVED_HEADER] },
    });
  });

  test('success opens Dashboard', async () => {
    const { getPathname } = await renderApp({ url: EDIT_ROUTE });
    await typeText('Name (optional)', 'Renamed');
    await pressButton('Test');
    expect(getPathname()).toBe('/');
    expect(screen.getByText('Renamed')).toBeVisible();
  });

  test('success opens Dashboard when the form was opened from another tab', async () => {
    const { getPathname } = await renderApp({ url: '/positions' });
    await navigateToEditScreen();
    await submitConnection();
    expect(getPathname()).toBe('/');
  });

  test('a failed test keeps the old connection', async () => {
    const { services } = await renderApp({ url: EDIT_ROUTE });
    const expectedConnection = await loadConnection(services);
    await submitConnection({ token: 'wrong-token' });
    expect(await loadConnection(services)).toEqual(expectedConnection);
  });

  test('leaving an unchanged form during a test saves nothing', async () => {
    const engine = createMockEngine({ latencyMs: 2000 });
    const { services } = await renderApp({ engine, url: EDIT_ROUTE });
    const setItem = jest.spyOn(services.secureStore, 'setItem');
    await pressButton('Test');
    await pressButton('Back');
    await advanceTime(3000);
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('another origin', () => {
  test('does not receive the saved token', async () => {
    const { services } = await renderApp({ url: EDIT_ROUTE });
    await submitConnection({ url: OTHER_URL, token: '' });
    expect(screen.getByText(/^Enter the token for this address/)).toBeVisible();
    expect(getFetchCalls(services, OTHER_URL)).toEqual([]);
  });

  test('does not receive a saved header', async () => {
    const { services } = await openEditScreenWithHeader();
    await submitConnection({ url: OTHER_URL, token: 'other-token' });
    expect(screen.getByText(/^Enter the value for this address/)).toBeVisible();
    expect(getFetchCalls(services, OTHER_URL)).toEqual([]);
  });

  test('starts with an empty cache', async () => {
    const { services } = await renderApp({ responses: { account: createAccount({ cash: 777 }) } });
    await advanceTime(2000);
    await relaunchApp(services, EDIT_ROUTE);
    const otherEngine = createMockEngine({ fault: 'delay', faultEndpoint: 'account' });
    services.fetch.mockImplementation(createInProcessFetch(otherEngine, OTHER_URL));
    await submitConnection({ url: OTHER_URL });
    expect(screen.getByText('Controls')).toBeVisible();
    expect(screen.queryByText('$777.00')).toBeNull();
  });
});

describe('without credentials in the keychain', () => {
  async function openEditScreenWithoutCredentials() {
    const { services } = await createStoredSession();
    services.secureStore.items.clear();
    await launchApp(services, EDIT_ROUTE);
  }

  test('the token is required', async () => {
    await openEditScreenWithoutCredentials();
    await pressButton('Test');
    expect(screen.getByText('Enter your engine’s API token.')).toBeVisible();
  });

  test('a new token restores the connection', async () => {
    await openEditScreenWithoutCredentials();
    await submitConnection();
    expect(screen.getByText('Buying power')).toBeVisible();
  });
});

describe('unsaved changes', () => {
  test('survive the app lock', async () => {
    const { services } = await renderApp({ url: EDIT_ROUTE, settings: { biometricLock: true } });
    await addHeader('X-Key', 'typed-value');
    await backgroundAndResumeApp(services);
    expect(screen.getByLabelText('Header 1 value')).toHaveDisplayValue('typed-value');
  });

  test('still need a confirmation to discard after the app lock', async () => {
    const { services } = await renderApp({ url: EDIT_ROUTE, settings: { biometricLock: true } });
    await typeText('API token', 'typed-token');
    await backgroundAndResumeApp(services);
    await pressButton('Back');
    expect(getButton('Discard')).toBeOnTheScreen();
  });

  test('do not return after Discard', async () => {
    await renderApp();
    await navigateToEditScreen();
    await typeText('API token', 'typed-token');
    await pressButton('Back');
    await pressButton('Discard');
    await navigateToEditScreen();
    expect(screen.getByLabelText('API token')).toHaveDisplayValue('');
  });
});
