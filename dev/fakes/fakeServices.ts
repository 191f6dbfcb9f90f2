import { createStore, type StoreApi } from 'zustand';
import type {
  AppState,
  AuthenticationResult,
  Biometrics,
  KeyValueStore,
  NetworkState,
  Services,
} from '@/services/Services';

interface FakeBiometrics extends Biometrics {
  /** The result of every prompt. */
  result: StoreApi<AuthenticationResult>;
}

/** Device services whose state the preview and the tests can set. */
export interface FakeServices extends Services {
  biometrics: FakeBiometrics;
  network: StoreApi<NetworkState>;
  appState: StoreApi<AppState>;
}

function createFakeBiometrics(): FakeBiometrics {
  const result = createStore<AuthenticationResult>(() => 'success');
  return {
    result,
    authenticateStrongly: () => Promise.resolve(result.getState()),
    authenticateOwner: () => Promise.resolve(result.getState()),
    isPromptOpen: () => false,
    getMethodName: () => Promise.resolve('Face ID'),
  };
}

export function createFakeServices<Store extends KeyValueStore>(
  adapters: Pick<Services, 'fetch'> & { storage: Store; secureStore: Store },
): FakeServices & typeof adapters {
  return {
    ...adapters,
    biometrics: createFakeBiometrics(),
    network: createStore<NetworkState>(() => 'online'),
    appState: createStore<AppState>(() => 'active'),
    haptics: { play: () => undefined },
    screenCaptureProtection: { setEnabled: () => Promise.resolve() },
    splashScreen: { hide: () => undefined },
    // `crypto.randomUUID` is missing when the preview is opened over plain http on a LAN.
    createId: () => crypto.getRandomValues(new Uint32Array(4)).join('-'),
  };
}
