import { createStore, type StoreApi } from 'zustand';
import { createPromptTracker } from '@/services/createPromptTracker';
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
  /** The system prompt. It resolves with `result` at once, unless a test replaces it. */
  showPrompt: () => Promise<AuthenticationResult>;
}

/** Device services whose state the preview and the tests can set. */
export interface FakeServices extends Services {
  biometrics: FakeBiometrics;
  network: StoreApi<NetworkState>;
  appState: StoreApi<AppState>;
}

function createFakeBiometrics(): FakeBiometrics {
  const result = createStore<AuthenticationResult>(() => 'success');
  const { trackPrompt, isPromptOpen, subscribeToResults } = createPromptTracker();
  const biometrics: FakeBiometrics = {
    result,
    showPrompt: () => Promise.resolve(result.getState()),
    authenticateStrongly: () => trackPrompt(biometrics.showPrompt),
    authenticateOwner: () => trackPrompt(biometrics.showPrompt),
    isPromptOpen,
    subscribeToResults,
    getMethodName: () => Promise.resolve('Face ID'),
  };
  return biometrics;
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
