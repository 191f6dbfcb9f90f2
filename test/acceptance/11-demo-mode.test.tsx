import { screen } from '@testing-library/react-native';
import { confirmControl } from '@test/support/controls';
import {
  advanceTime,
  getButton,
  pressButton,
  relaunchApp,
  renderApp,
} from '@test/support/renderApp';

async function exploreDemo() {
  const { services } = await renderApp({ session: 'none' });
  await pressButton('Explore Demo');
  return services;
}

async function exitDemo() {
  await pressButton('Settings');
  await pressButton('Exit demo');
}

describe('11. Demo mode', () => {
  test('the banner is shown', async () => {
    await exploreDemo();
    await confirmControl('stop');
    expect(screen.getByText('DEMO')).toBeVisible();
  });

  test('Stop makes no network request', async () => {
    const services = await exploreDemo();
    await confirmControl('stop');
    await advanceTime(1000);
    expect(screen.getAllByText('Demo: nothing was sent')).not.toHaveLength(0);
    expect(services.fetch).not.toHaveBeenCalled();
  });

  test('Exit demo returns to Welcome', async () => {
    await exploreDemo();
    await exitDemo();
    expect(getButton('Explore Demo')).toBeVisible();
  });

  test('Exit demo clears the demo flag', async () => {
    const services = await exploreDemo();
    await exitDemo();
    await relaunchApp(services);
    expect(getButton('Explore Demo')).toBeVisible();
  });
});
