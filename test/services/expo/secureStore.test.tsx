import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { secureStore } from '@/services/expo/secureStore';
import { createMemoryStore } from '@dev/fakes/createMemoryStore';
import { storeSession } from '@dev/fakes/storeSession';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('an item is readable only on this device, while it is unlocked', async () => {
  await secureStore.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('a keychain error is not reported as a missing item', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Keychain locked.'));
  await expect(secureStore.getItem('key')).rejects.toThrow('Keychain locked.');
});

test('the keys of a saved connection have only characters that SecureStore accepts', async () => {
  await storeSession({ secureStore, storage: createMemoryStore() }, {});
  const keys = setItemAsync.mock.calls.map(([key]) => key);
  expect(keys.join('')).toMatch(/^[\w.-]+$/);
});
