import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { backgroundAndResumeApp } from '@test/support/appLock';
import { createStatus } from '@test/support/builders';
import { confirmControl } from '@test/support/controls';
import {
  advanceTime,
  getButton,
  pressButton,
  pullToRefresh,
  relaunchApp,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';
import { getSentControls } from '@test/support/requests';

function renderSettings(options = {}) {
  return renderApp({
    url: '/settings',
    engine: createMockEngine({ liveAllowed: true }),
    ...options,
  });
}

function expectDisabledWithReason(reason) {
  expect(getButton('Request live mode')).toBeDisabled();
  expect(screen.getByText(reason)).toBeVisible();
}

test('asks for confirmation before biometrics', async () => {
  const { services } = await renderSettings();
  const showPrompt = jest.spyOn(services.biometrics, 'showPrompt');
  await pressButton('Request live mode');
  expect(screen.getByText('Switch to live?')).toBeOnTheScreen();
  expect(showPrompt).not.toHaveBeenCalled();
});

test('sends one POST after strong biometrics', async () => {
  const { engine, services } = await renderSettings();
  const authenticateStrongly = jest.spyOn(services.biometrics, 'authenticateStrongly');
  await confirmControl('live');
  expect(authenticateStrongly).toHaveBeenCalledTimes(1);
  expect(getSentControls(engine)).toEqual(['live']);
});

test('shows LIVE once the engine reports it', async () => {
  await renderSettings();
  await confirmControl('live');
  expect(screen.getByLabelText('Mode: live')).toBeVisible();
});

test.each([
  ['canceled', 'Not sent: authentication canceled'],
  ['failed', 'Not sent: authentication failed'],
  ['lockedOut', 'Not sent: biometrics locked out'],
  ['notEnrolled', 'Not sent: no biometrics enrolled'],
  ['noHardware', 'Not sent: biometrics unavailable'],
  ['permissionDenied', 'Not sent: Face ID not allowed'],
])('the biometric result %s sends nothing, and says so', async (result, expectedText) => {
  const { engine, services } = await renderSettings();
  services.biometrics.result.setState(result);
  await confirmControl('live');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getSentControls(engine)).toEqual([]);
});

test('is busy while its request is pending', async () => {
  const { engine } = await renderSettings();
  engine.setOptions({ fault: 'delay', faultEndpoint: 'control' });
  await confirmControl('live');
  expect(getButton('Request live mode')).toBeBusy();
});

test('stays PAPER when the engine accepts the request but still reports paper', async () => {
  await renderSettings({ responses: { control: { status: 'accepted' } } });
  await confirmControl('live');
  expect(screen.getByText('Live mode accepted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mode: paper')).toBeVisible();
});

test.each([
  ['a pull to refresh', () => pullToRefresh()],
  ['a return to the foreground', backgroundAndResumeApp],
  ['a relaunch', (services) => relaunchApp(services)],
])('a failed request is not sent again after %s', async (_name, resumeApp) => {
  const { engine, services } = await renderSettings();
  engine.setOptions({ fault: 'server-error', faultEndpoint: 'control' });
  await confirmControl('live');
  engine.setOptions({ fault: 'none' });
  await resumeApp(services);
  await advanceTime(20_000);
  expect(getSentControls(engine)).toEqual(['live']);
});

test.each([undefined, 'true', 1])(
  'is disabled when liveAllowedByBackend is %p',
  async (liveAllowedByBackend) => {
    await renderSettings({ responses: { status: createStatus({ liveAllowedByBackend }) } });
    expectDisabledWithReason(/does not allow live trading/);
  },
);

test('is disabled in live mode', async () => {
  await renderSettings({
    responses: { status: createStatus({ mode: 'live', liveAllowedByBackend: true }) },
  });
  expectDisabledWithReason(/already trading with real money/);
});

test('is disabled offline', async () => {
  const { services } = await renderSettings();
  await setNetwork(services, 'offline');
  expectDisabledWithReason(/can’t be requested without a network/);
});

test('is disabled when the status is stale', async () => {
  const { engine } = await renderSettings();
  engine.setOptions({ fault: 'server-error' });
  await advanceTime(10_000);
  expectDisabledWithReason(/needs a fresh status/);
});

test('is disabled in demo mode', async () => {
  await renderSettings({ session: 'demo' });
  expectDisabledWithReason(/The demo has no live mode/);
});
