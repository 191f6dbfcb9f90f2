import { screen } from '@testing-library/react-native';
import { advanceTime, getButton, renderApp } from '@test/support/renderApp';
import { getStoredItems } from '@test/support/storedSession';

describe('1. Fresh install', () => {
  test('Welcome shows Connect and Explore Demo', async () => {
    await renderApp({ session: 'none' });
    expect(getButton('Connect engine')).toBeVisible();
    expect(getButton('Explore Demo')).toBeVisible();
  });

  test('no figure is shown', async () => {
    await renderApp({ session: 'none' });
    expect(screen.queryByText(/\d/, { includeHiddenElements: true })).toBeNull();
  });

  test('nothing is stored', async () => {
    const { services } = await renderApp({ session: 'none' });
    await advanceTime(10_000);
    expect(getStoredItems(services)).toEqual([]);
  });

  test('no request is sent', async () => {
    const { services } = await renderApp({ session: 'none' });
    await advanceTime(10_000);
    expect(services.fetch).not.toHaveBeenCalled();
  });
});
