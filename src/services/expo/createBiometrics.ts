import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
  type LocalAuthenticationOptions,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { createPromptTracker } from '../createPromptTracker';
import type { AuthenticationResult, Biometrics } from '../Services';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'canceled',
  app_cancel: 'canceled',
  system_cancel: 'canceled',
  user_fallback: 'canceled',
  lockout: 'lockedOut',
  not_enrolled: 'notEnrolled',
  not_available: 'noHardware',
  passcode_not_set: 'noPasscode',
};

async function hasFaceId(): Promise<boolean> {
  const types = await supportedAuthenticationTypesAsync();
  return Platform.OS === 'ios' && types.includes(AuthenticationType.FACIAL_RECOGNITION);
}

/** Returns the reason why a strong biometric prompt cannot succeed, or null if it can. */
async function checkStrongBiometrics(): Promise<AuthenticationResult | null> {
  // iOS reports a denied Face ID permission as missing hardware, but still reports the sensor type.
  if (!(await hasHardwareAsync())) return (await hasFaceId()) ? 'permissionDenied' : 'noHardware';
  if (!(await isEnrolledAsync())) return 'notEnrolled';
  // On Android, `isEnrolledAsync` also accepts a weak method such as camera face unlock.
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_WEAK ? 'notEnrolled' : null;
}

async function checkPasscode(): Promise<AuthenticationResult | null> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noPasscode' : null;
}

export function createBiometrics(): Biometrics {
  const { trackPrompt, isPromptOpen, subscribeToResults } = createPromptTracker();

  function authenticate(
    checkPrecondition: () => Promise<AuthenticationResult | null>,
    options: LocalAuthenticationOptions,
  ): Promise<AuthenticationResult> {
    return trackPrompt(async () => {
      const preconditionFailure = await checkPrecondition();
      if (preconditionFailure) return preconditionFailure;
      const result = await authenticateAsync(options);
      return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    });
  }

  return {
    authenticateStrongly: (promptMessage) =>
      authenticate(checkStrongBiometrics, {
        promptMessage,
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
        // An empty label hides the "Enter Password" button on iOS.
        fallbackLabel: '',
      }),
    // The default security level: 'strong' with a passcode fallback crashes Android 9 and 10.
    authenticateOwner: (promptMessage) => authenticate(checkPasscode, { promptMessage }),
    isPromptOpen,
    subscribeToResults,
    async getMethodName() {
      if (Platform.OS !== 'ios') return 'biometrics';
      return (await hasFaceId()) ? 'Face ID' : 'Touch ID';
    },
  };
}
