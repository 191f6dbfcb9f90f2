import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { backgroundAndResumeApp, launchWithLock, queryLockScreen } from '@test/support/appLock';
import { confirmControl } from '@test/support/controls';
import { advanceTime, pressButton, pressByRole, setAppState } from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

/** Includes hidden elements: nothing private may be mounted at all. */
function expectOnlyLockScreen() {
  const privateText = /\d|Home server|paper/i;
  expect(queryLockScreen()).toBeVisible();
  expect(screen.queryAllByText(privateText, { includeHiddenElements: true })).toHaveLength(0);
  expect(screen.queryAllByLabelText(privateText, { includeHiddenElements: true })).toHaveLength(0);
}

test.each(['/', '/positions', '/settings', '/about', '/edit-connection', '/check-engine'])(
  'a launch by a link to %s mounts only the lock screen',
  async (url) => {
    await launchWithLock({ result: 'canceled', url });
    expectOnlyLockScreen();
  },
);

test('the background unmounts every private screen', async () => {
  const { services } = await launchWithLock();
  await pressButton('Settings');
  await setAppState(services, 'background');
  expectOnlyLockScreen();
});

test('a link that arrives while locked mounts only the lock screen', async () => {
  const { services } = await launchWithLock();
  await setAppState(services, 'background');
  await act(() => router.navigate('/settings'));
  await advanceTime(0);
  expectOnlyLockScreen();
});

test('no request is sent before the first unlock', async () => {
  const { engine } = await launchWithLock({ result: 'canceled' });
  await advanceTime(30_000);
  expect(engine.requests).toEqual([]);
});

test('polling stops while locked in the foreground', async () => {
  const { engine, services } = await launchWithLock();
  services.biometrics.result.setState('canceled');
  engine.requests.length = 0;
  await backgroundAndResumeApp(services);
  await advanceTime(30_000);
  expect(engine.requests).toEqual([]);
});

test('a confirmation sheet does not return after unlock', async () => {
  const { services } = await launchWithLock();
  await pressButton('Stop');
  await backgroundAndResumeApp(services);
  expect(screen.queryByText('Stop the engine?')).toBeNull();
});

test('a toast is removed', async () => {
  const { services } = await launchWithLock();
  await confirmControl('stop');
  await setAppState(services, 'background');
  expect(screen.queryByText('Stop accepted', { includeHiddenElements: true })).toBeNull();
});

test('an outcome that arrives while locked is not announced', async () => {
  const { engine, services } = await launchWithLock();
  engine.setOptions({ latencyMs: 2000 });
  await confirmControl('stop');
  await setAppState(services, 'background');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await advanceTime(3000);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a live request that is still being checked is not sent', async () => {
  const { engine, services } = await launchWithLock({ url: '/settings' });
  await pressButton('Request live mode');
  engine.setOptions({ latencyMs: 2000 });
  await pressButton('Use live mode');
  await backgroundAndResumeApp(services);
  await advanceTime(5000);
  expect(getSentControls(engine)).toEqual([]);
});

describe('app switcher protection', () => {
  test('is on while the app lock is on', async () => {
    const { setProtection } = await launchWithLock();
    expect(setProtection.mock.calls).toEqual([[true]]);
  });

  test('ends when the app lock is turned off', async () => {
    const { setProtection } = await launchWithLock({ url: '/settings' });
    await pressByRole('switch', 'Require Face ID to open');
    expect(setProtection).toHaveBeenLastCalledWith(false);
  });
});
