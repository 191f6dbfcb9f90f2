import { screen } from '@testing-library/react-native';
import {
  backgroundAndResumeApp,
  deferNextPrompt,
  launchWithLock,
  queryLockScreen,
} from '@test/support/appLock';
import { confirmForget } from '@test/support/confirmForget';
import { confirmControl } from '@test/support/controls';
import {
  advanceTime,
  getButton,
  pressButton,
  pressByRole,
  renderApp,
  setAppState,
} from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

describe('at launch', () => {
  test('one successful prompt opens Dashboard', async () => {
    const { showPrompt } = await launchWithLock();
    expect(showPrompt).toHaveBeenCalledTimes(1);
    expect(getButton('Flatten all')).toBeVisible();
  });

  test('the prompt waits until the app is active', async () => {
    const { services, showPrompt } = await launchWithLock({ appState: 'background' });
    await setAppState(services, 'inactive');
    expect(showPrompt).not.toHaveBeenCalled();
    await setAppState(services, 'active');
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });
});

describe('leaving the app', () => {
  test('locks it without a prompt in the background', async () => {
    const { services, showPrompt } = await launchWithLock();
    showPrompt.mockClear();
    await setAppState(services, 'background');
    expect(queryLockScreen()).toBeVisible();
    expect(showPrompt).not.toHaveBeenCalled();
  });

  test('prompts once on return', async () => {
    const { services, showPrompt } = await launchWithLock();
    showPrompt.mockClear();
    await backgroundAndResumeApp(services);
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  test('does not lock while the app is only inactive', async () => {
    const { services } = await launchWithLock();
    await setAppState(services, 'inactive');
    expect(queryLockScreen()).toBeNull();
  });

  test('locks it once the setting has been turned on', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressByRole('switch', 'Require Face ID to open');
    await setAppState(services, 'background');
    expect(queryLockScreen()).toBeVisible();
  });

  test('does not lock it once the setting has been turned off', async () => {
    const { services } = await launchWithLock({ url: '/settings' });
    await pressByRole('switch', 'Require Face ID to open');
    await setAppState(services, 'background');
    expect(queryLockScreen()).toBeNull();
  });
});

describe.each(['inactive', 'background'])(
  'an unlock prompt that makes the app %s',
  (promptState) => {
    async function completePrompt(result) {
      const { services, showPrompt } = await launchWithLock({ appState: 'inactive' });
      const endPrompt = deferNextPrompt(services);
      await setAppState(services, 'active');
      await setAppState(services, promptState);
      await endPrompt(result);
      await setAppState(services, 'active');
      return showPrompt;
    }

    test('unlocks on success, with no second prompt', async () => {
      expect(await completePrompt('success')).toHaveBeenCalledTimes(1);
      expect(queryLockScreen()).toBeNull();
    });

    test('stays locked on a cancel, with no second prompt', async () => {
      expect(await completePrompt('canceled')).toHaveBeenCalledTimes(1);
      expect(queryLockScreen()).toBeVisible();
    });
  },
);

test('a prompt that succeeds as the operator leaves does not unlock a later return', async () => {
  const { services } = await launchWithLock({ result: 'canceled' });
  const endPrompt = deferNextPrompt(services);
  await pressButton('Unlock');
  await setAppState(services, 'background');
  await endPrompt('success');
  await advanceTime(3000);
  await setAppState(services, 'active');
  expect(queryLockScreen()).toBeVisible();
});

describe('the prompt of a control', () => {
  async function completeLivePrompt(promptState, result) {
    const app = await launchWithLock({ url: '/settings' });
    const endPrompt = deferNextPrompt(app.services);
    await confirmControl('live');
    await setAppState(app.services, promptState);
    await setAppState(app.services, 'active');
    await endPrompt(result);
    return app;
  }

  test('sends the control when it succeeds after the background', async () => {
    const { engine } = await completeLivePrompt('background', 'success');
    expect(getSentControls(engine)).toEqual(['live']);
  });

  test('locks the app when it fails after the background', async () => {
    await completeLivePrompt('background', 'canceled');
    expect(queryLockScreen()).toBeVisible();
  });

  test('does not lock the app when it fails in the foreground', async () => {
    await completeLivePrompt('inactive', 'canceled');
    expect(screen.getByText('Not sent: authentication canceled')).toBeOnTheScreen();
  });
});

describe('the lock screen', () => {
  test('Unlock prompts again', async () => {
    const { services } = await launchWithLock({ result: 'canceled' });
    services.biometrics.result.setState('success');
    await pressButton('Unlock');
    expect(getButton('Flatten all')).toBeVisible();
  });

  test('a double tap on Unlock opens one prompt', async () => {
    const { services, showPrompt } = await launchWithLock({ result: 'canceled' });
    showPrompt.mockClear();
    deferNextPrompt(services);
    await pressButton('Unlock');
    await pressButton('Unlock');
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['failed', 'Still locked: authentication failed'],
    ['lockedOut', 'Still locked: biometrics locked out'],
    ['noPasscode', 'Still locked: no passcode set'],
  ])('explains the result %s', async (result, expectedText) => {
    await launchWithLock({ result });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('offers no Forget while the phone can still authenticate', async () => {
    await launchWithLock({ result: 'failed' });
    expect(screen.queryByRole('button', { name: 'Forget' })).toBeNull();
  });

  test('without a passcode, Forget makes the app usable again', async () => {
    await launchWithLock({ result: 'noPasscode' });
    await confirmForget();
    await pressButton('Explore Demo');
    expect(getButton('Flatten all')).toBeVisible();
  });

  test('has the banner in demo mode', async () => {
    await launchWithLock({ result: 'canceled', session: 'demo' });
    expect(screen.getByText('DEMO')).toBeVisible();
  });
});
