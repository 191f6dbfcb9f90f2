import { confirmForget } from '@test/support/confirmForget';
import { advanceTime, getButton, pressButton, renderApp } from '@test/support/renderApp';

async function forgetEngine() {
  await pressButton('Settings');
  await confirmForget();
}

describe('12. Forget', () => {
  test('the token is gone from the secure store', async () => {
    const { services } = await renderApp();
    await forgetEngine();
    expect(services.secureStore.items.size).toBe(0);
  });

  test('the cache is deleted', async () => {
    const { services } = await renderApp();
    await advanceTime(2000);
    expect(services.storage.items.has('cache')).toBe(true);
    await forgetEngine();
    expect(services.storage.items.has('cache')).toBe(false);
  });

  test('Welcome shows', async () => {
    await renderApp();
    await forgetEngine();
    expect(getButton('Connect engine')).toBeVisible();
  });
});
