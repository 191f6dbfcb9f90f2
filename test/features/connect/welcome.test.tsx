import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@test/support/renderApp';

test('shows the risk disclaimer', async () => {
  await renderApp({ session: 'none' });
  const disclaimer = /Not financial advice.*risk of loss.*no outcome is guaranteed.*hypothetical/;
  expect(screen.getByText(disclaimer)).toBeVisible();
});

test('Explore Demo opens Dashboard in demo mode', async () => {
  await renderApp({ session: 'none' });
  await pressButton('Explore Demo');
  expect(screen.getByText('DEMO')).toBeVisible();
  expect(screen.getByText('Controls')).toBeVisible();
});

test('a storage failure on Explore Demo is shown', async () => {
  const { services } = await renderApp({ session: 'none' });
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full.'));
  await pressButton('Explore Demo');
  expect(screen.getByText('Couldn’t start the demo')).toBeOnTheScreen();
});

test.each(['/connect', '/edit-connection'])('demo mode has no token entry at %s', async (url) => {
  const { getPathname } = await renderApp({ session: 'demo', url });
  expect(getPathname()).toBe('/');
  expect(screen.queryByLabelText('API token', { includeHiddenElements: true })).toBeNull();
});
