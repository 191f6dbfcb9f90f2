import { fireEvent, screen } from '@testing-library/react-native';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { addHeader, openConnectScreen, submitConnection } from '@test/support/connectionForm';
import {
  advanceTime,
  getButton,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '@test/support/renderApp';

describe('fields', () => {
  test('the token is masked', async () => {
    await openConnectScreen();
    expect(screen.getByLabelText('API token')).toHaveProp('secureTextEntry', true);
  });

  test('"Show token" reveals the token', async () => {
    await openConnectScreen();
    await pressButton('Show token');
    expect(screen.getByLabelText('API token')).toHaveProp('secureTextEntry', false);
  });

  test('an empty form reports both required fields', async () => {
    await openConnectScreen();
    await pressButton('Test');
    expect(screen.getByText('Enter your engine’s URL.')).toBeVisible();
    expect(screen.getByText('Enter your engine’s API token.')).toBeVisible();
  });

  test('plain http to a private address shows the warning before Test', async () => {
    await openConnectScreen();
    await typeText('Engine URL', 'http://192.168.1.20:8000');
    expect(screen.getByText(/sent unencrypted on any network this phone joins/)).toBeVisible();
  });

  test('https shows no warning', async () => {
    await openConnectScreen();
    await typeText('Engine URL', 'https://192.168.1.20:8000');
    expect(screen.queryByText('Not encrypted')).toBeNull();
  });

  test('plain http to a public host is refused without a request', async () => {
    const { services } = await openConnectScreen();
    await submitConnection({ url: 'http://10.0.0.1.example.com' });
    expect(screen.getByText(/^Use https/)).toBeVisible();
    expect(services.fetch).not.toHaveBeenCalled();
  });

  test('the parameters of a link fill no field', async () => {
    await renderApp({ session: 'none', url: '/connect?url=https://other.example.com' });
    expect(screen.getByLabelText('Engine URL')).toHaveDisplayValue('');
  });
});

describe('a successful test', () => {
  test('accepts a pasted URL with a path prefix, and a "Bearer" token', async () => {
    const { getPathname } = await openConnectScreen({ baseUrl: 'https://example.com/bot/api' });
    await submitConnection({ url: ' example.com/bot/api/ ', token: ` Bearer ${MOCK_TOKEN}\n` });
    expect(getPathname()).toBe('/');
  });

  test('can be started with the return key', async () => {
    const { getPathname } = await openConnectScreen();
    await typeText('Engine URL', EXAMPLE_ENGINE_URL);
    await typeText('API token', MOCK_TOKEN);
    await fireEvent(screen.getByLabelText('API token'), 'submitEditing');
    await advanceTime(0);
    expect(getPathname()).toBe('/');
  });

  test('shows the name on Dashboard', async () => {
    await openConnectScreen();
    await typeText('Name (optional)', 'Office server');
    await submitConnection();
    expect(screen.getByText('Office server')).toBeVisible();
  });

  test('survives a relaunch', async () => {
    const { services } = await openConnectScreen();
    await submitConnection();
    await relaunchApp(services);
    expect(screen.getByText('PAPER')).toBeVisible();
  });

  test.each([MOCK_TOKEN, 'header-secret'])('stores %s in the keychain only', async (secret) => {
    const { services } = await openConnectScreen();
    await addHeader('X-Key', 'header-secret');
    await submitConnection();
    await advanceTime(2000);
    expect([...services.secureStore.items].join()).toContain(secret);
    expect([...services.storage.items].join()).not.toContain(secret);
  });

  test('ignores a second tap while it is pending', async () => {
    const { engine } = await openConnectScreen({ engine: createMockEngine({ latencyMs: 2000 }) });
    await submitConnection();
    await pressButton('Test');
    expect(engine.requests).toHaveLength(1);
  });
});

describe('extra headers', () => {
  test('are sent with every request', async () => {
    const { engine } = await openConnectScreen();
    await addHeader('CF-Access-Client-Id', 'client-id');
    await addHeader('CF-Access-Client-Secret', 'client-secret');
    await submitConnection();
    expect(engine.requests.length).toBeGreaterThan(1);
    for (const { headers } of engine.requests) {
      expect(headers).toMatchObject({
        'cf-access-client-id': 'client-id',
        'cf-access-client-secret': 'client-secret',
      });
    }
  });

  test('removing one keeps the other', async () => {
    const { engine } = await openConnectScreen();
    await addHeader('X-First', 'first');
    await addHeader('X-Second', 'second');
    await pressButton('Remove header 1');
    await submitConnection();
    expect(engine.requests[0].headers).not.toHaveProperty('x-first');
    expect(engine.requests[0].headers).toHaveProperty('x-second', 'second');
  });

  test('the section stays expanded while an error is corrected', async () => {
    await openConnectScreen();
    await addHeader('X-Key', '');
    await pressButton(/^Advanced/);
    await submitConnection();
    await typeText('Header 1 value', 'a');
    expect(getButton(/^Advanced/)).toBeExpanded();
  });

  test('an invalid one expands the collapsed section', async () => {
    await openConnectScreen();
    await addHeader('X-Key', '');
    await pressButton(/^Advanced/);
    await submitConnection();
    expect(screen.getByText('Enter a value.')).toBeVisible();
  });
});
