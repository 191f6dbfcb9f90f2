import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
} from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';
import { injectStoreFailure } from '@test/support/storedSession';

const url = '/settings';

describe('Refresh interval', () => {
  async function selectInterval(intervalSec) {
    await pressButton(/^Refresh interval/);
    await pressByRole('radio', `${intervalSec} seconds`);
  }

  test('is 10 s by default', async () => {
    await renderApp({ url });
    await pressButton(/^Refresh interval/);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('10 seconds');
  });

  test.each([
    [5, 12],
    [60, 1],
  ])('%i s gives %i status reads a minute', async (intervalSec, expectedCount) => {
    const { engine } = await renderApp({ url });
    await selectInterval(intervalSec);
    engine.requests.length = 0;
    await advanceTime(61_000);
    expect(getRequests(engine, '/status')).toHaveLength(expectedCount);
  });

  test('survives a relaunch', async () => {
    const { services } = await renderApp({ url });
    await selectInterval(30);
    await relaunchApp(services, url);
    expect(getButton(/^Refresh interval/)).toHaveTextContent(/30 s$/);
  });

  test('is undone, with a message, when it cannot be saved', async () => {
    const { services } = await renderApp({ url });
    injectStoreFailure(services.storage, 'setItem');
    await selectInterval(30);
    expect(screen.getByText('Setting not saved')).toBeOnTheScreen();
    expect(getButton(/^Refresh interval/)).toHaveTextContent(/10 s$/);
  });
});

describe('Hide amounts', () => {
  test('masks the amounts on Dashboard', async () => {
    await renderApp({ url });
    await pressByRole('switch', 'Hide amounts');
    await pressButton('Back');
    expect(screen.getAllByText('••••')).not.toHaveLength(0);
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('says that the engine’s free text is not altered', async () => {
    await renderApp({ url });
    expect(screen.getByText(/engine’s own text.* is not altered/)).toBeVisible();
  });
});

describe('the app lock switch', () => {
  const name = 'Require Face ID to open';

  test.each([false, true])('changes from %s after authentication', async (biometricLock) => {
    await renderApp({ url, settings: { biometricLock } });
    await pressByRole('switch', name);
    expect(screen.getByRole('switch', { name, checked: !biometricLock })).toBeVisible();
  });

  test.each([false, true])('stays %s when authentication is canceled', async (biometricLock) => {
    const { services } = await renderApp({ url, settings: { biometricLock } });
    services.biometrics.result.setState('canceled');
    await pressByRole('switch', name);
    expect(screen.getByRole('switch', { name, checked: biometricLock })).toBeVisible();
  });

  test('says that it needs a passcode', async () => {
    const { services } = await renderApp({ url });
    services.biometrics.result.setState('noPasscode');
    await pressByRole('switch', name);
    expect(screen.getByText('Not changed: no passcode set')).toBeOnTheScreen();
  });
});
