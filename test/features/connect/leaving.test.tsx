import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { openConnectScreen, submitConnection } from '@test/support/connectionForm';
import { advanceTime, pressButton, renderApp, typeText } from '@test/support/renderApp';
import { getStoredItems } from '@test/support/storedSession';

test('Back leaves an untouched form without a question', async () => {
  const { getPathname } = await openConnectScreen();
  await pressButton('Back');
  expect(getPathname()).toBe('/welcome');
});

test('Back goes to Welcome when a link opened the form', async () => {
  const { getPathname } = await renderApp({ session: 'none', url: '/connect' });
  await pressButton('Back');
  expect(getPathname()).toBe('/welcome');
});

test('"Keep editing" keeps the typed text', async () => {
  await openConnectScreen();
  await typeText('Engine URL', 'example.com');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Engine URL')).toHaveDisplayValue('example.com');
});

test('"Discard" leaves the form', async () => {
  const { getPathname } = await openConnectScreen();
  await typeText('Engine URL', 'example.com');
  await pressButton('Back');
  await pressButton('Discard');
  expect(getPathname()).toBe('/welcome');
});

test('Back during a test saves nothing', async () => {
  const { services } = await openConnectScreen({ engine: createMockEngine({ latencyMs: 2000 }) });
  await submitConnection();
  await pressButton('Back');
  await advanceTime(3000);
  expect(getStoredItems(services)).toEqual([]);
});

test('editing a field during a test saves nothing', async () => {
  const { services } = await openConnectScreen({ engine: createMockEngine({ latencyMs: 2000 }) });
  await submitConnection();
  await typeText('Engine URL', 'other.example.com');
  await advanceTime(3000);
  expect(getStoredItems(services)).toEqual([]);
});
