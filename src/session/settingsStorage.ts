import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/model/settings';
import type { KeyValueStore } from '@/services/Services';
import { decodeRecord, encodeRecord } from './versionedStorage';

const SETTINGS_KEY = 'settings';

export async function loadSettings(storage: KeyValueStore): Promise<Settings> {
  const text = await storage.getItem(SETTINGS_KEY);
  if (text === null) return DEFAULT_SETTINGS;
  // An unreadable record gets every field's safe value, so corruption cannot disable the app lock.
  return decodeRecord(text, settingsSchema) ?? settingsSchema.parse({});
}

export function saveSettings(storage: KeyValueStore, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, encodeRecord(settings));
}
