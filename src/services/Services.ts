import type { Fetch } from '@/engine/http/sendRequest';

export interface KeyValueStore {
  /** Resolves to null for a missing key, and rejects when the store cannot be read. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A value that changes over time. `subscribe` returns the function that unsubscribes. */
export interface Observable<Value> {
  getState: () => Value;
  subscribe: (listener: (value: Value) => void) => () => void;
}

export type NetworkState = 'online' | 'offline';

/** `inactive` is iOS only: the app switcher, Control Center or a system prompt covers the app. */
export type AppState = 'active' | 'inactive' | 'background';

export type AuthenticationResult =
  | 'success'
  | 'canceled'
  | 'failed'
  | 'lockedOut'
  | 'notEnrolled'
  | 'noHardware'
  | 'permissionDenied'
  | 'noPasscode';

export interface Biometrics {
  /** Strong biometrics with no passcode fallback, for controls that can place real orders. */
  authenticateStrongly: (prompt: string) => Promise<AuthenticationResult>;
  /** Biometrics or the device passcode, for the app lock. */
  authenticateOwner: (prompt: string) => Promise<AuthenticationResult>;
  /** True while a prompt is open. The prompt itself changes the app state. */
  isPromptOpen: () => boolean;
  /** Calls `listener` when any prompt closes. Returns the function that unsubscribes. */
  subscribeToResults: (listener: (result: AuthenticationResult) => void) => () => void;
  /** "Face ID", "Touch ID" or "biometrics". */
  getMethodName: () => Promise<string>;
}

export type HapticEffect = 'selection' | 'press' | 'confirm' | 'success' | 'warning' | 'error';

/** Everything that the app needs from the device. An entry point passes these to `Root`. */
export interface Services {
  secureStore: KeyValueStore;
  storage: KeyValueStore;
  biometrics: Biometrics;
  network: Observable<NetworkState>;
  appState: Observable<AppState>;
  haptics: { play: (effect: HapticEffect) => void };
  screenCaptureProtection: { setEnabled: (isEnabled: boolean) => Promise<void> };
  splashScreen: { hide: () => void };
  fetch: Fetch;
  createId: () => string;
}
