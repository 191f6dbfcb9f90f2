import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '../Services';
import { createAppState } from './createAppState';
import { createBiometrics } from './createBiometrics';
import { createNetwork } from './createNetwork';
import { haptics } from './haptics';
import { screenCaptureProtection } from './screenCaptureProtection';
import { secureStore } from './secureStore';

export function createExpoServices(): Services {
  // The splash screen stays until `splashScreen.hide`, when the stored session has loaded.
  void preventAutoHideAsync();
  const appState = createAppState();
  return {
    secureStore,
    storage: AsyncStorage,
    biometrics: createBiometrics(),
    network: createNetwork(appState),
    appState,
    haptics,
    screenCaptureProtection,
    splashScreen: { hide },
    fetch,
    createId: randomUUID,
  };
}
