import { screen } from '@testing-library/react-native';
import { getButton, pressButton, renderApp } from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

test('an unknown link opens the not-found screen', async () => {
  await renderApp({ url: '/no/such/screen' });
  expect(screen.getByRole('heading', { name: 'Screen not found' })).toBeVisible();
});

test('a link that names a control sends nothing', async () => {
  const { engine } = await renderApp({ url: '/control/flatten?confirm=true' });
  await pressButton('Back to the app');
  expect(getSentControls(engine)).toEqual([]);
});

test.each([
  ['connected', 'Flatten all'],
  ['none', 'Connect engine'],
])('with session %s, the not-found screen leads to the screen with %s', async (session, label) => {
  await renderApp({ url: '/no/such/screen', session });
  await pressButton('Back to the app');
  expect(getButton(label)).toBeVisible();
});

test.each(['/settings', '/about', '/positions'])(
  'without a session, %s opens Welcome',
  async (url) => {
    await renderApp({ url, session: 'none' });
    expect(getButton('Connect engine')).toBeVisible();
  },
);

test.each(['/connect', '/edit-connection', '/check-engine'])(
  'in demo mode, %s opens Dashboard',
  async (url) => {
    await renderApp({ url, session: 'demo' });
    expect(getButton('Flatten all')).toBeVisible();
  },
);
