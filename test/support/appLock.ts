import { act, screen } from '@testing-library/react-native';
import { createDeferred } from './createDeferred';
import { advanceTime, launchApp, setAppState } from './renderApp';
import { createStoredSession } from './storedSession';

/** Launches with the app lock on. Every prompt ends with `result`. */
export async function launchWithLock({
  result = 'success',
  appState = 'active',
  url = '/',
  session = 'connected',
} = {}) {
  const { engine, services } = await createStoredSession({
    session,
    settings: { biometricLock: true },
  });
  engine.setOptions({ liveAllowed: true });
  services.biometrics.result.setState(result);
  services.appState.setState(appState);
  const showPrompt = jest.spyOn(services.biometrics, 'showPrompt');
  const setProtection = jest.spyOn(services.screenCaptureProtection, 'setEnabled');
  const { getPathname } = await launchApp(services, url);
  return { engine, services, getPathname, showPrompt, setProtection };
}

/** Keeps the next prompt open. Returns the function that ends it with a result. */
export function deferNextPrompt(services) {
  const { promise, resolve } = createDeferred();
  jest.spyOn(services.biometrics, 'showPrompt').mockReturnValueOnce(promise);
  return async (result) => {
    await act(async () => resolve(result));
    await advanceTime(0);
  };
}

export async function backgroundAndResumeApp(services) {
  await setAppState(services, 'background');
  await setAppState(services, 'active');
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Locked' });
}
