import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed browser: CHROMIUM_PATH, then `chromium` on PATH, then Google Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
