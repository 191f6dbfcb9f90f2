import type { KeyValueStore } from '@/services/Services';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { STORAGE_PREFIXES } from './storagePrefixes';

/** Survives a reload, as the phone's stores survive a relaunch. It is not secure. */
function createBrowserStore(prefix: string): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem(key, value) {
      localStorage.setItem(prefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(prefix + key);
      return Promise.resolve();
    },
  };
}

export function createPreviewServices(): FakeServices {
  const services = createFakeServices({
    storage: createBrowserStore(STORAGE_PREFIXES.storage),
    secureStore: createBrowserStore(STORAGE_PREFIXES.secureStore),
    fetch: (url, init) => fetch(url, init),
  });

  const updateNetwork = (): void =>
    services.network.setState(navigator.onLine ? 'online' : 'offline');
  updateNetwork();
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  document.addEventListener('visibilitychange', () =>
    services.appState.setState(document.hidden ? 'background' : 'active'),
  );
  return services;
}
