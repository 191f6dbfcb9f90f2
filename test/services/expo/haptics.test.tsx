import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from '@/services/expo/haptics';

jest.mock('expo-haptics');

const { notificationAsync, performAndroidHapticsAsync } = jest.mocked(Haptics);

beforeEach(() => {
  notificationAsync.mockReset().mockResolvedValue();
  performAndroidHapticsAsync.mockReset().mockResolvedValue();
});

test('uses only the haptic engine of the platform', async () => {
  haptics.play('success');
  await jest.runAllTimersAsync();
  const calls = {
    ios: notificationAsync.mock.calls,
    android: performAndroidHapticsAsync.mock.calls,
  };
  const expectedEffect = Platform.select({ ios: 'success', android: 'confirm' });
  expect(calls).toEqual({ ios: [], android: [], [Platform.OS]: [[expectedEffect]] });
});

test('plays an effect that the Android haptic engine lacks', async () => {
  performAndroidHapticsAsync.mockRejectedValue(new Error('Not supported.'));
  haptics.play('error');
  await jest.runAllTimersAsync();
  expect(notificationAsync).toHaveBeenCalledWith('error');
});
