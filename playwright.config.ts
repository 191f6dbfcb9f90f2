import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  // Longer than a read's timeout plus a refresh interval.
  expect: { timeout: 25_000 },
  use: { launchOptions: getChromiumLaunchOptions() },
});
