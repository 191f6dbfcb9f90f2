import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createStatus } from '@test/support/builders';
import { openConnectScreen, submitConnection } from '@test/support/connectionForm';
import { advanceTime, pressButton, setNetwork, typeText } from '@test/support/renderApp';

test.each([
  [403, '', 'Access denied'],
  [302, '', 'A redirect answered instead of the engine'],
  [200, '<html>Sign in</html>', 'A web page answered instead of the engine'],
  [404, '', 'The engine has no such endpoint'],
  [429, '', 'Too many requests'],
  [503, '', 'The engine had an error'],
  [200, '{"ok":true}', 'Unexpected data from engine'],
])('HTTP %i with the body %j shows "%s"', async (status, body, expectedTitle) => {
  const { engine } = await openConnectScreen();
  engine.setResponse('status', body, { status });
  await submitConnection();
  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('a malformed status names the field', async () => {
  await openConnectScreen({ responses: { status: createStatus({ mode: 'sandbox' }) } });
  await submitConnection();
  expect(screen.getByText(/^mode: expected .*, received "sandbox"$/)).toBeVisible();
});

test('a slow engine is unreachable after 10 s', async () => {
  await openConnectScreen({ engine: createMockEngine({ fault: 'delay' }) });
  await submitConnection();
  await advanceTime(10_000);
  expect(screen.getByText('Engine unreachable')).toBeVisible();
});

test('an unreachable https host mentions the certificate', async () => {
  await openConnectScreen({ engine: createMockEngine({ fault: 'unreachable' }) });
  await submitConnection();
  expect(screen.getByText(/certificate must be trusted/)).toBeVisible();
});

test('an unreachable private address without a scheme suggests http', async () => {
  await openConnectScreen({ baseUrl: 'http://192.168.1.20:8000' });
  await submitConnection({ url: '192.168.1.20:8000' });
  expect(screen.getByText(/put http:\/\/ before the address/)).toBeVisible();
});

test('an unreachable private address mentions the Local Network permission on iOS only', async () => {
  await openConnectScreen();
  await submitConnection({ url: 'http://192.168.1.20:8000' });
  expect(screen.queryAllByText(/Local Network/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('a failure without a network says that the phone is offline', async () => {
  const engine = createMockEngine({ fault: 'unreachable' });
  const { services } = await openConnectScreen({ engine });
  await setNetwork(services, 'offline');
  await submitConnection();
  expect(screen.getByText(/^This phone is offline/)).toBeVisible();
});

test('a failure is announced to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openConnectScreen();
  await submitConnection({ token: 'wrong-token' });
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Token rejected/));
});

test('editing a field clears the failure', async () => {
  await openConnectScreen();
  await submitConnection({ token: 'wrong-token' });
  await typeText('API token', 'another-token');
  expect(screen.queryByText('Token rejected')).toBeNull();
});

test.each(['secureStore', 'storage'])('a failed write to %s is shown', async (storeName) => {
  const { services } = await openConnectScreen();
  jest.spyOn(services[storeName], 'setItem').mockRejectedValue(new Error('Write failed.'));
  await submitConnection();
  expect(screen.getByText('Couldn’t save the connection')).toBeVisible();
});

test('a failed save can be retried without typing again', async () => {
  const { services, getPathname } = await openConnectScreen();
  jest.spyOn(services.secureStore, 'setItem').mockRejectedValueOnce(new Error('Write failed.'));
  await submitConnection();
  await pressButton('Test');
  expect(getPathname()).toBe('/');
});
