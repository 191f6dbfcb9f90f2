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
  passcode_not_set: 'noPasscode',
};

async function getMethodName(): Promise<'Face ID' | 'Touch ID' | 'biometrics'> {
  if (Platform.OS !== 'ios') return 'biometrics';
  const types = await supportedAuthenticationTypesAsync();
  if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) return 'Face ID';
  return types.includes(AuthenticationType.FINGERPRINT) ? 'Touch ID' : 'biometrics';
}

/** iOS reports a denied Face ID permission as missing hardware, but still reports the sensor type. */
async function getUnavailabilityReason(): Promise<AuthenticationResult> {
  return (await getMethodName()) === 'Face ID' ? 'permissionDenied' : 'noHardware';
}

/** Returns the reason why a strong biometric prompt cannot succeed, or null if it can. */
async function checkStrongBiometrics(): Promise<AuthenticationResult | null> {
  if (!(await hasHardwareAsync())) return getUnavailabilityReason();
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
      if (result.success) return 'success';
      // The first prompt asks for the Face ID permission, after the precondition has passed.
      if (result.error === 'not_available') return getUnavailabilityReason();
      return RESULTS_BY_ERROR[result.error] ?? 'failed';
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
    getMethodName,
  };
}
