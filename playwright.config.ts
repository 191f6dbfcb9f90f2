import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  reporter: 'list',
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  // Longer than a read's timeout plus a refresh interval.
  expect: { timeout: 25_000 },
  use: { launchOptions: getChromiumLaunchOptions() },
});
