import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { createMemoryStore } from '../fakes/createMemoryStore';
import { storeSession, type StoredSessionOptions } from '../fakes/storeSession';
import { STORAGE_PREFIXES } from '../preview/storagePrefixes';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
};
const PHONE_INSETS = { top: 47, bottom: 34 };

interface PhonePageOptions {
  previewUrl: string;
  storedSession: StoredSessionOptions;
  contextOptions?: BrowserContextOptions;
  insets?: typeof PHONE_INSETS;
}

async function createLocalStorage(
  options: StoredSessionOptions,
): Promise<{ name: string; value: string }[]> {
  const stores = { storage: createMemoryStore(), secureStore: createMemoryStore() };
  await storeSession(stores, options);
  return (['storage', 'secureStore'] as const).flatMap((storeName) =>
    [...stores[storeName].items].map(([key, value]) => ({
      name: STORAGE_PREFIXES[storeName] + key,
      value,
    })),
  );
}

/** Opens a blank, phone-sized page with safe-area insets. `page.goto('/')` launches the app. */
export async function openPhonePage(
  browser: Browser,
  { previewUrl, storedSession, contextOptions, insets = PHONE_INSETS }: PhonePageOptions,
): Promise<Page> {
  const origins = [{ origin: previewUrl, localStorage: await createLocalStorage(storedSession) }];
  const context = await browser.newContext({
    ...PHONE,
    baseURL: previewUrl,
    storageState: { cookies: [], origins },
    ...contextOptions,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}
