import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createExpoServices } from '@/services/expo/createExpoServices';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the splash screen stays until the app hides it', () => {
  const { splashScreen } = createExpoServices();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
  splashScreen.hide();
  expect(hide).toHaveBeenCalledTimes(1);
});
