import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { createStore, useStore } from 'zustand';
import { AppProviders } from '@/root/AppProviders';
import { confirmControl } from '@test/support/controls';
import { advanceTime, getButton, openTab, pressButton } from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';
import { createStoredSession } from '@test/support/storedSession';

const DASHBOARD = { route: '(private)/(tabs)/index', url: '/' };
const ABOUT = { route: '(private)/about', url: '/about' };

/** Launches the app with `route` replaced by a screen that throws while `shouldThrow` is set. */
async function launchWithRenderError({ route, url }) {
  const shouldThrow = createStore(() => true);
  function FailingScreen() {
    if (useStore(shouldThrow)) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { engine, services } = await createStoredSession();
  await renderRouter(
    { appDir: 'src/app', overrides: { [route]: FailingScreen } },
    { initialUrl: url, wrapper: (props) => <AppProviders services={services} {...props} /> },
  );
  await advanceTime(0);
  return { engine, shouldThrow };
}

test.each([DASHBOARD, ABOUT])('a render error at $url shows the recovery view', async (target) => {
  await launchWithRenderError(target);
  expect(screen.getByRole('heading', { name: 'This screen could not be shown' })).toBeVisible();
});

test('Controls work when Dashboard has failed', async () => {
  const { engine } = await launchWithRenderError(DASHBOARD);
  await confirmControl('stop');
  expect(getSentControls(engine)).toEqual(['stop']);
});

test('the other tabs work when Dashboard has failed', async () => {
  await launchWithRenderError(DASHBOARD);
  await openTab('Log');
  expect(screen.getByRole('heading', { name: 'Log' })).toBeVisible();
});

test('Back leaves a pushed screen that has failed', async () => {
  await launchWithRenderError(ABOUT);
  await pressButton('Back');
  expect(getButton('Settings')).toBeVisible();
});

test('Try again renders the screen again', async () => {
  const { shouldThrow } = await launchWithRenderError(DASHBOARD);
  shouldThrow.setState(false);
  await pressButton('Try again');
  expect(screen.getByText('Recovered')).toBeVisible();
});
