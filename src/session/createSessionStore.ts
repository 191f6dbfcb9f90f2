import { createStore, type StoreApi } from 'zustand';
import type { Connection, Credentials } from '@/model/connection/connection';
import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';
import type { Services } from '@/services/Services';
import { deleteCache } from './cacheStorage';
import {
  deleteAllCredentials,
  deleteConnection,
  deleteOrphanedCredentials,
  loadConnection,
  saveConnection,
} from './connectionStorage';
import { createConnectedSession, createDemoSession, type Session } from './Session';
import { loadSettings, saveSettings } from './settingsStorage';

export interface SessionState {
  /** `failed`: the phone's storage or keychain could not be read. Nothing was erased. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** The last `forget` left data on the phone. */
  hasForgetFailed: boolean;
  session: Session | null;
  settings: Settings;
}

/** If the storage or keychain fails, `load` and `forget` resolve to false; the others reject. */
export interface SessionActions {
  load: () => Promise<boolean>;
  connect: (
    engine: Pick<Connection, 'baseUrl' | 'label'>,
    credentials: Credentials,
  ) => Promise<void>;
  /** Deletes the connection, its credentials and its cache, and turns the app lock off. */
  forget: () => Promise<boolean>;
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
    hasForgetFailed: false,
    session: null,
    settings: DEFAULT_SETTINGS,
  }));
  let savedSettings = DEFAULT_SETTINGS;

  /** Deletes what an uninstall, an edit or a failed `forget` left behind. */
  async function deleteOrphanedData(connectionId?: string): Promise<void> {
    const deletions = [deleteOrphanedCredentials(secureStore, connectionId)];
    if (connectionId === undefined) deletions.push(deleteCache(storage));
    // A failure loses nothing, and the next launch tries again.
    await Promise.allSettled(deletions);
  }

  async function load(): Promise<boolean> {
    try {
      const [settings, stored] = await Promise.all([
        loadSettings(storage),
        loadConnection(services),
      ]);
      let session: Session | null = null;
      if (stored) session = await createConnectedSession(services, stored);
      else if (settings.demo) session = createDemoSession(services);
      savedSettings = settings;
      store.setState({ loadStatus: 'loaded', session, settings });
      await deleteOrphanedData(stored?.connection.id);
      return true;
    } catch {
      store.setState({ loadStatus: 'failed' });
      return false;
    }
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    store.setState({ settings });
    try {
      await saveSettings(storage, settings);
      savedSettings = settings;
    } catch (error) {
      // A later update includes `changes`, so its own write decides whether they remain.
      if (store.getState().settings === settings) store.setState({ settings: savedSettings });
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
    // If this fails, the new session's first cache write replaces the previous engine's data.
    if (!isSameEngine) await deleteCache(storage).catch(() => undefined);
    store.setState({
      session: await createConnectedSession(services, { connection, credentials }),
    });
    await deleteOrphanedData(connection.id);
  };

  /** The lock stays on if the connection that it protects could not be deleted. */
  async function deleteConnectionAndLock(): Promise<void> {
    await deleteConnection(storage);
    await updateSettings({ biometricLock: false, demo: false });
  }

  async function forget(): Promise<boolean> {
    const { session } = store.getState();
    store.setState({ session: null });
    // Each deletion runs even if another fails.
    const results = await Promise.allSettled([
      deleteAllCredentials(services).finally(deleteConnectionAndLock),
      Promise.resolve(session?.dispose()).then(() => deleteCache(storage)),
    ]);
    const hasForgetFailed = results.some((result) => result.status === 'rejected');
    store.setState({ loadStatus: 'loaded', hasForgetFailed });
    return !hasForgetFailed;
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
