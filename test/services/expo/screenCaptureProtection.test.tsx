import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenCaptureProtection } from '@/services/expo/screenCaptureProtection';

jest.mock('expo-screen-capture');

function getCalledFunctionNames() {
  return Object.entries(ScreenCapture)
    .filter(([, value]) => jest.isMockFunction(value) && value.mock.calls.length > 0)
    .map(([name]) => name);
}

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setEnabled(%s) calls only the function of the platform', async (isEnabled, expectedNames) => {
  jest.clearAllMocks();
  await screenCaptureProtection.setEnabled(isEnabled);
  expect(getCalledFunctionNames()).toEqual([Platform.select(expectedNames)]);
});
