import { test as baseTest, type Page } from '@playwright/test';
import { openPhonePage } from '@dev/browser/openPhonePage';
import { startPreviewServer } from '@dev/browser/startPreviewServer';
import type { StoredSessionOptions } from '@dev/fakes/storeSession';
import { createMockEngine, type MockEngine } from '@dev/mock-engine/createMockEngine';
import { startMockServer } from '@dev/mock-engine/startMockServer';

interface LaunchOptions extends StoredSessionOptions {
  url?: string;
  colorScheme?: 'dark' | 'light';
}

interface Fixtures {
  engine: MockEngine & { url: string };
  /** Opens the exported preview. By default it is connected to `engine` over HTTP. */
  launchApp: (options?: LaunchOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  engine: async ({}, runTest) => {
    const engine = createMockEngine();
    const server = await startMockServer(engine);
    await runTest({ ...engine, url: server.url });
    await server.close();
  },
  launchApp: async ({ browser, engine }, runTest) => {
    const server = await startPreviewServer();
    await runTest(async ({ url = '/', colorScheme, ...storedSession } = {}) => {
      const page = await openPhonePage(browser, {
        previewUrl: server.url,
        storedSession: { baseUrl: engine.url, settings: { refreshSec: 5 }, ...storedSession },
        contextOptions: { colorScheme },
      });
      await page.goto(url);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.close();
  },
});
