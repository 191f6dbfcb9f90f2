import { act, screen } from '@testing-library/react-native';
import { createDeferred } from '@test/support/createDeferred';
import { advanceTime, launchApp } from '@test/support/renderApp';
import { createStoredSession, injectStoreFailure } from '@test/support/storedSession';

/** Launches with every storage read pending. Returns the function that completes them. */
async function launchWithPendingStorage(services, url?) {
  const { promise, resolve } = createDeferred();
  const { getItem } = services.storage;
  services.storage.getItem = (key) => promise.then(() => getItem(key));
  await launchApp(services, url);
  return async () => {
    await act(async () => resolve());
    await advanceTime(0);
  };
}

/** Returns the texts that are rendered at the moment when the splash screen first hides. */
async function getFirstFrameTexts(services, url?) {
  let texts;
  services.splashScreen.hide = () => {
    texts ??= screen.queryAllByText(/./).map((element) => element.props.children);
  };
  const completeReads = await launchWithPendingStorage(services, url);
  await completeReads();
  return texts;
}

test('stays while the stored session is loading', async () => {
  const { services } = await createStoredSession();
  const hide = jest.spyOn(services.splashScreen, 'hide');
  await launchWithPendingStorage(services);
  await advanceTime(5000);
  expect(hide).not.toHaveBeenCalled();
});

test.each([
  ['Dashboard', {}, '/', 'Controls'],
  ['Dashboard after a link to Welcome', {}, '/welcome', 'Controls'],
  ['Welcome', { session: 'none' }, '/', 'Connect engine'],
  ['the demo', { session: 'demo' }, '/', 'DEMO'],
  ['the lock screen', { settings: { biometricLock: true } }, '/', 'Locked'],
  ['the not-found screen', {}, '/unknown', 'Screen not found'],
])('hides once %s is rendered', async (_name, storedSession, url, expectedText) => {
  const { services } = await createStoredSession(storedSession);
  expect(await getFirstFrameTexts(services, url)).toContain(expectedText);
});

test('hides once the load failure screen is rendered', async () => {
  const { services } = await createStoredSession();
  injectStoreFailure(services.secureStore, 'getItem');
  expect(await getFirstFrameTexts(services)).toContain('Couldn’t open your saved connection');
});
