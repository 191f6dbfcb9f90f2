import {
  createStoredSession,
  injectStoreFailure,
  loadSessionStore,
} from '@test/support/storedSession';

const VALID_SETTINGS = { refreshSec: 30, biometricLock: false, hideAmounts: false, demo: false };
const SAFE_SETTINGS = { refreshSec: 10, biometricLock: true, hideAmounts: true, demo: false };

async function loadSettingsText(text) {
  const { services } = await createStoredSession();
  await services.storage.setItem('settings', text);
  return (await loadSessionStore(services)).getState().settings;
}

test('a fresh install has the default settings', async () => {
  const { services } = await createStoredSession({ session: 'none' });
  const { settings } = (await loadSessionStore(services)).getState();
  expect(settings).toEqual({
    refreshSec: 10,
    biometricLock: false,
    hideAmounts: false,
    demo: false,
  });
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an empty string', ''],
  ['data of another type', '{"version":1,"data":[]}'],
  ['an unknown version', JSON.stringify({ version: 99, data: VALID_SETTINGS })],
])('%s falls back to the safe value of every setting', async (_name, text) => {
  expect(await loadSettingsText(text)).toEqual(SAFE_SETTINGS);
});

test.each([
  ['refreshSec', 4],
  ['refreshSec', 61],
  ['refreshSec', '30'],
  ['biometricLock', 0],
  ['biometricLock', undefined],
  ['hideAmounts', null],
  ['demo', 'true'],
])('%s = %p falls back without affecting the other settings', async (name, value) => {
  const text = JSON.stringify({ version: 1, data: { ...VALID_SETTINGS, [name]: value } });
  expect(await loadSettingsText(text)).toEqual({ ...VALID_SETTINGS, [name]: SAFE_SETTINGS[name] });
});

describe('two concurrent updates', () => {
  function updateConcurrently({ actions }) {
    return Promise.allSettled([
      actions.updateSettings({ refreshSec: 5 }),
      actions.updateSettings({ hideAmounts: true }),
    ]);
  }

  test('are both undone when neither can be written', async () => {
    const { services } = await createStoredSession({ settings: VALID_SETTINGS });
    const store = await loadSessionStore(services);
    injectStoreFailure(services.storage, 'setItem');
    await updateConcurrently(store);
    expect(store.getState().settings).toEqual(VALID_SETTINGS);
  });

  test('match the stored settings when only the first write fails', async () => {
    const { services } = await createStoredSession({ settings: VALID_SETTINGS });
    const store = await loadSessionStore(services);
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('setItem failed.'));
    await updateConcurrently(store);
    expect(store.getState().settings).toEqual(
      (await loadSessionStore(services)).getState().settings,
    );
  });
});
