import { screen } from '@testing-library/react-native';
import { submitConnection } from '@test/support/connectionForm';
import { MOCK_EQUITY } from '@test/support/engines';
import { advanceTime, pressButton, renderApp } from '@test/support/renderApp';
import { openScreen, SCREENS } from '@test/support/screens';

describe.each(SCREENS)('$name', (target) => {
  test('loads without a request', async () => {
    const { services } = await renderApp({ session: 'demo' });
    await openScreen(target);
    expect(screen.getByText(target.text)).toBeOnTheScreen();
    expect(services.fetch).not.toHaveBeenCalled();
  });

  test('has the banner', async () => {
    await renderApp({ session: 'demo' });
    await openScreen(target);
    // An open sheet hides everything behind it from screen readers.
    expect(screen.getByText('DEMO', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('the not-found screen has the banner', async () => {
  await renderApp({ session: 'demo', url: '/unknown' });
  expect(screen.getByText('DEMO')).toBeVisible();
});

test('a connection after the demo starts without its figures', async () => {
  const { engine } = await renderApp({ session: 'demo' });
  expect(screen.getByText(MOCK_EQUITY)).toBeVisible();
  await advanceTime(2000);
  await pressButton('Settings');
  await pressButton('Exit demo');
  engine.setOptions({ fault: 'delay', faultEndpoint: 'account' });
  await pressButton('Connect engine');
  await submitConnection();
  expect(screen.getByText('Controls')).toBeVisible();
  expect(screen.queryByText(MOCK_EQUITY)).toBeNull();
});
