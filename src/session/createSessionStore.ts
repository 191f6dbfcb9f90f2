import { createStore, type StoreApi } from 'zustand';
import type { Connection, Credentials } from '@/model/connection';
import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';
import type { Services } from '@/services/Services';
import { deleteCache } from './cacheStorage';
import {
  deleteConnection,
  deleteCredentials,
  loadConnection,
  saveConnection,
} from './connectionStorage';
import { createConnectedSession, createDemoSession, type Session } from './Session';
import { loadSettings, saveSettings } from './settingsStorage';

export interface SessionState {
  /** `failed`: the phone's storage or keychain could not be read. Nothing was erased. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  session: Session | null;
  settings: Settings;
}

/** Every action but `load` rejects when the phone's storage or keychain fails. */
export interface SessionActions {
  load: () => Promise<void>;
  connect: (
    engine: Pick<Connection, 'baseUrl' | 'label'>,
    credentials: Credentials,
  ) => Promise<void>;
  /** Deletes the connection, its credentials and its cache, and turns the app lock off. */
  forget: () => Promise<void>;
  enterDemo: () => Promise<void>;
  exitDemo: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export interface SessionStore extends StoreApi<SessionState> {
  actions: SessionActions;
}

export function createSessionStore(services: Services): SessionStore {
  const { storage, secureStore } = services;
  const store = createStore<SessionState>(() => ({
    loadStatus: 'loading',
    session: null,
    settings: DEFAULT_SETTINGS,
  }));

  async function deleteUnusedCredentials(connectionId?: string): Promise<void> {
    // A failure loses nothing, and the next launch tries again.
    await deleteCredentials(secureStore, connectionId).catch(() => undefined);
  }

  async function load(): Promise<void> {
    try {
      const [settings, stored] = await Promise.all([
        loadSettings(storage),
        loadConnection(services),
      ]);
      let session: Session | null = null;
      if (stored) session = await createConnectedSession(services, stored);
      else if (settings.demo) session = createDemoSession(services);
      store.setState({ loadStatus: 'loaded', session, settings });
      await deleteUnusedCredentials(stored?.connection.id);
    } catch {
      store.setState({ loadStatus: 'failed' });
    }
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = store.getState().settings;
    const settings = { ...previousSettings, ...changes };
    store.setState({ settings });
    try {
      await saveSettings(storage, settings);
    } catch (error) {
      store.setState({ settings: previousSettings });
      throw error;
    }
  }

  const connect: SessionActions['connect'] = async (engine, credentials) => {
    const previous = store.getState().session;
    const isSameEngine =
      previous?.kind === 'connected' && previous.connection.baseUrl === engine.baseUrl;
    // The stored cache belongs to a connection id, so another engine starts without one.
    const connection = isSameEngine
      ? { ...previous.connection, ...engine }
      : { id: services.createId(), createdAt: new Date().toISOString(), ...engine };

    await saveConnection(services, connection, credentials);
    await previous?.dispose();
    store.setState({
      session: await createConnectedSession(services, { connection, credentials }),
    });
    await deleteUnusedCredentials(connection.id);
  };

  async function forget(): Promise<void> {
    const { session } = store.getState();
    store.setState({ session: null, loadStatus: 'loaded' });
    // Each deletion runs even if another fails.
    const results = await Promise.allSettled([
      deleteCredentials(secureStore),
      Promise.resolve(session?.dispose()).then(() => deleteCache(storage)),
      // The lock stays on if the connection that it protects could not be deleted.
      deleteConnection(storage).then(() => updateSettings({ biometricLock: false, demo: false })),
    ]);
    const failureCount = results.filter((result) => result.status === 'rejected').length;
    if (failureCount > 0) throw new Error(`${failureCount} of ${results.length} deletions failed.`);
  }

  async function enterDemo(): Promise<void> {
    await updateSettings({ demo: true });
    store.setState({ session: createDemoSession(services) });
  }

  async function exitDemo(): Promise<void> {
    const { session } = store.getState();
    await updateSettings({ demo: false });
    store.setState({ session: null });
    await session?.dispose();
  }

  return { ...store, actions: { load, connect, forget, enterDemo, exitDemo, updateSettings } };
}
