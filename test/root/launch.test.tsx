import { screen } from '@testing-library/react-native';
import { confirmForget } from '@test/support/confirmForget';
import { advanceTime, getButton, launchApp, pressButton } from '@test/support/renderApp';
import { createStoredSession, injectStoreFailure } from '@test/support/storedSession';
import { queryLockScreen } from '@test/support/appLock';

describe('when the keychain throws', () => {
  async function launchWithFailure(options?) {
    const { services } = await createStoredSession(options);
    const failure = injectStoreFailure(services.secureStore, 'getItem');
    await launchApp(services);
    return { services, failure };
  }

  test('a failure screen replaces Welcome', async () => {
    await launchWithFailure();
    expect(screen.getByText(/Nothing was erased/)).toBeVisible();
    expect(screen.queryByText('Connect engine')).toBeNull();
  });

  test('Retry opens Dashboard once the keychain works', async () => {
    const { failure } = await launchWithFailure();
    failure.mockRestore();
    await pressButton('Retry');
    expect(screen.getByLabelText('Mode: paper')).toBeVisible();
  });

  test('Retry does not bypass the app lock', async () => {
    const { services, failure } = await launchWithFailure({ settings: { biometricLock: true } });
    services.biometrics.result.setState('canceled');
    failure.mockRestore();
    await pressButton('Retry');
    expect(queryLockScreen()).toBeVisible();
  });

  test('a Retry that fails says so', async () => {
    await launchWithFailure();
    await pressButton('Retry');
    expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  });

  test('Forget leads to Welcome after a confirmation', async () => {
    await launchWithFailure();
    await confirmForget();
    expect(getButton('Connect engine')).toBeVisible();
  });
});

describe('when the token is missing', () => {
  async function launchWithoutToken() {
    const { services } = await createStoredSession();
    services.secureStore.items.clear();
    await launchApp(services);
    return services;
  }

  test('Dashboard says so', async () => {
    await launchWithoutToken();
    expect(screen.getByText('Token missing')).toBeVisible();
  });

  test('no request is sent', async () => {
    const services = await launchWithoutToken();
    await advanceTime(20_000);
    expect(services.fetch).not.toHaveBeenCalled();
  });
});
