import type { AuthenticationResult } from '@/services/Services';

type AuthenticationFailure = Exclude<AuthenticationResult, 'success'>;

export interface FailureDescription {
  /** A lower-case clause, such as "authentication canceled". */
  cause: string;
  help?: string;
}

const DESCRIPTIONS: Record<AuthenticationFailure, FailureDescription> = {
  canceled: { cause: 'authentication canceled' },
  failed: { cause: 'authentication failed', help: 'The phone did not recognize you.' },
  lockedOut: {
    cause: 'biometrics locked out',
    help: 'Too many attempts. Unlock the phone with its passcode, then try again.',
  },
  notEnrolled: {
    cause: 'no biometrics enrolled',
    help: 'Set up Face ID or a fingerprint in the phone’s settings.',
  },
  noHardware: {
    cause: 'biometrics unavailable',
    help: 'This needs Face ID or a fingerprint sensor.',
  },
  permissionDenied: {
    cause: 'Face ID not allowed',
    help: 'Allow Face ID for this app in the phone’s settings.',
  },
  noPasscode: { cause: 'no passcode set', help: 'Set a passcode in the phone’s settings.' },
};

export function describeAuthenticationFailure(failure: AuthenticationFailure): FailureDescription {
  return DESCRIPTIONS[failure];
}
