import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { createBiometrics } from '@/services/expo/createBiometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const library = jest.mocked(LocalAuthentication);
const { AuthenticationType, SecurityLevel } = LocalAuthentication;

function mockDevice({
  sensors = [AuthenticationType.FACIAL_RECOGNITION],
  hasHardware = true,
  isEnrolled = true,
  level = SecurityLevel.BIOMETRIC_STRONG,
  error = null,
} = {}) {
  library.supportedAuthenticationTypesAsync.mockResolvedValue(sensors);
  library.hasHardwareAsync.mockResolvedValue(hasHardware);
  library.isEnrolledAsync.mockResolvedValue(isEnrolled);
  library.getEnrolledLevelAsync.mockResolvedValue(level);
  library.authenticateAsync.mockReset().mockResolvedValue({ success: error === null, error });
}

describe('authenticateStrongly', () => {
  const authenticateStrongly = () => createBiometrics().authenticateStrongly('Confirm');

  test('requests strong biometrics without the passcode fallback', async () => {
    mockDevice();
    await authenticateStrongly();
    expect(library.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
    );
  });

  test.each([
    [null, 'success'],
    ['user_cancel', 'canceled'],
    ['system_cancel', 'canceled'],
    ['app_cancel', 'canceled'],
    ['user_fallback', 'canceled'],
    ['lockout', 'lockedOut'],
    ['not_enrolled', 'notEnrolled'],
    ['passcode_not_set', 'noPasscode'],
    ['authentication_failed', 'failed'],
    ['missing_usage_description', 'failed'],
  ])('maps the prompt error %s to %s', async (error, expectedResult) => {
    mockDevice({ error });
    expect(await authenticateStrongly()).toBe(expectedResult);
  });

  test.each([
    ['no sensor', { hasHardware: false, sensors: [] }, 'noHardware'],
    ['no enrolment', { isEnrolled: false, level: SecurityLevel.SECRET }, 'notEnrolled'],
    ['only a weak method', { level: SecurityLevel.BIOMETRIC_WEAK }, 'notEnrolled'],
    ['an iOS lockout', { level: SecurityLevel.SECRET, error: 'lockout' }, 'lockedOut'],
  ])('names the failure of a device with %s', async (_description, device, expectedResult) => {
    mockDevice(device);
    expect(await authenticateStrongly()).toBe(expectedResult);
  });

  test.each([
    ['before', { hasHardware: false }],
    ['during', { error: 'not_available' }],
  ])('a face sensor unavailable %s the prompt is a denied permission on iOS', async (_, device) => {
    mockDevice(device);
    const expectedResult = Platform.select({ ios: 'permissionDenied', android: 'noHardware' });
    expect(await authenticateStrongly()).toBe(expectedResult);
  });

  test('maps a native exception to failed', async () => {
    mockDevice();
    library.authenticateAsync.mockRejectedValue(new Error('Missing activity.'));
    expect(await authenticateStrongly()).toBe('failed');
  });
});

describe('authenticateOwner', () => {
  test('uses the default options, which allow the passcode', async () => {
    mockDevice({ isEnrolled: false, level: SecurityLevel.SECRET });
    await createBiometrics().authenticateOwner('Unlock');
    expect(library.authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
  });

  test('reports a device without a passcode', async () => {
    mockDevice({ level: SecurityLevel.NONE });
    expect(await createBiometrics().authenticateOwner('Unlock')).toBe('noPasscode');
  });
});

test('isPromptOpen is true until the prompt settles', async () => {
  mockDevice();
  const biometrics = createBiometrics();
  const authentication = biometrics.authenticateOwner('Unlock');
  expect(biometrics.isPromptOpen()).toBe(true);
  await authentication;
  expect(biometrics.isPromptOpen()).toBe(false);
});

test.each([
  ['Face ID', [AuthenticationType.FACIAL_RECOGNITION]],
  ['Touch ID', [AuthenticationType.FINGERPRINT]],
  ['biometrics', []],
])('getMethodName is "%s" on iOS for the sensors %j', async (iosName, sensors) => {
  mockDevice({ sensors });
  const expectedName = Platform.select({ ios: iosName, android: 'biometrics' });
  expect(await createBiometrics().getMethodName()).toBe(expectedName);
});
