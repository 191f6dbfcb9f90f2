import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@test/support/renderApp';

describe('1. Fresh install', () => {
  test('Welcome shows Connect and Explore Demo', async () => {
    await renderApp({ session: 'none' });
    expect(screen.getByRole('button', { name: 'Connect engine' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Explore Demo' })).toBeVisible();
  });

  test('no figure is shown', async () => {
    await renderApp({ session: 'none' });
    expect(screen.queryByText(/\d/, { includeHiddenElements: true })).toBeNull();
  });

  test('nothing is stored', async () => {
    const { services } = await renderApp({ session: 'none' });
    await advanceTime(10_000);
    expect([...services.storage.items, ...services.secureStore.items]).toEqual([]);
  });

  test('no request is sent', async () => {
    const { services } = await renderApp({ session: 'none' });
    await advanceTime(10_000);
    expect(services.fetch).not.toHaveBeenCalled();
  });
});
