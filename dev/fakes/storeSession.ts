import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';
import type { Services } from '@/services/Services';
import { saveConnection } from '@/session/connectionStorage';
import { saveSettings } from '@/session/settingsStorage';
import { MOCK_TOKEN } from '../mock-engine/options';

export const EXAMPLE_ENGINE_URL = 'https://engine.example.com';

export interface StoredSessionOptions {
  session?: 'connected' | 'demo' | 'none';
  baseUrl?: string;
  label?: string;
  settings?: Partial<Settings>;
}

/** Writes what the app would have stored after the operator connected, or entered demo mode. */
export async function storeSession(
  stores: Pick<Services, 'storage' | 'secureStore'>,
  {
    session = 'connected',
    baseUrl = EXAMPLE_ENGINE_URL,
    label = 'Home server',
    settings,
  }: StoredSessionOptions,
): Promise<void> {
  if (session === 'none') return;
  await saveSettings(stores.storage, {
    ...DEFAULT_SETTINGS,
    demo: session === 'demo',
    ...settings,
  });
  if (session === 'demo') return;
  const connection = { id: 'stored', baseUrl, label, createdAt: new Date().toISOString() };
  await saveConnection(stores, connection, { token: MOCK_TOKEN, extraHeaders: [] });
}
