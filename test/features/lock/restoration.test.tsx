import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backgroundAndResumeApp, launchWithLock } from '@test/support/appLock';
import { confirmControl, getLastOutcome } from '@test/support/controls';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  setAppState,
  typeText,
} from '@test/support/renderApp';

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

test('the first unlock opens the link that launched the app', async () => {
  await launchWithLock({ url: '/about' });
  expect(getHeading('About')).toBeVisible();
});

test('unlocking returns to the screen that the operator left', async () => {
  const { services } = await launchWithLock();
  await pressButton('Settings');
  await backgroundAndResumeApp(services);
  expect(getHeading('Settings')).toBeVisible();
});

test('unlocking keeps the history beneath that screen', async () => {
  const { services, getPathname } = await launchWithLock();
  await openTab('Log');
  await pressButton('Settings');
  await backgroundAndResumeApp(services);
  await pressButton('Back');
  expect(getPathname()).toBe('/log');
});

test('the screen is kept through several canceled prompts', async () => {
  const { services } = await launchWithLock();
  await pressButton('Settings');
  services.biometrics.result.setState('canceled');
  await backgroundAndResumeApp(services);
  await backgroundAndResumeApp(services);
  services.biometrics.result.setState('success');
  await pressButton('Unlock');
  expect(getHeading('Settings')).toBeVisible();
});

test('unlocking opens a link that arrived while locked', async () => {
  const { services } = await launchWithLock();
  await setAppState(services, 'background');
  await act(() => router.navigate('/about'));
  await setAppState(services, 'active');
  expect(getHeading('About')).toBeVisible();
});

test('unlocking shows the outcome of a control that finished while locked', async () => {
  const { engine, services } = await launchWithLock();
  engine.setOptions({ latencyMs: 2000 });
  await confirmControl('stop');
  await setAppState(services, 'background');
  await advanceTime(3000);
  await setAppState(services, 'active');
  expect(getLastOutcome()).toHaveTextContent(/Stop accepted/);
});

test('unlocking keeps the URL typed in Edit connection', async () => {
  const { services } = await launchWithLock({ url: '/edit-connection' });
  await typeText('Engine URL', 'https://new.example.com');
  await backgroundAndResumeApp(services);
  expect(screen.getByLabelText('Engine URL')).toHaveDisplayValue('https://new.example.com');
});

test('a valid link after an unknown one does not lock the app', async () => {
  const { services } = await launchWithLock();
  services.biometrics.result.setState('canceled');
  await act(() => router.navigate('/unknown'));
  await act(() => router.navigate('/about'));
  await advanceTime(0);
  expect(getHeading('About')).toBeVisible();
});

test('saving an edited connection does not lock the app', async () => {
  const { services } = await launchWithLock({ url: '/edit-connection' });
  services.biometrics.result.setState('canceled');
  await pressButton(/^Test/);
  expect(getButton('Flatten all')).toBeVisible();
});
