import { join } from 'node:path';
import type { Browser } from '@playwright/test';
import { openPhonePage } from '@dev/browser/openPhonePage';
import { completeScenario, getScenarioUrl, type Scenario } from '@dev/browser/Scenario';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { startMockServer } from '@dev/mock-engine/startMockServer';
import type { Group } from './groups';

export const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
export const COLOR_SCHEMES = ['dark', 'light'] as const;

const SMALL_PHONE = {
  contextOptions: { viewport: { width: 320, height: 568 } },
  insets: { top: 20, bottom: 0 },
};
const THEME_CHANGE_DURATION_MS = 200;

export function getScreenshotPath(groupName: string, name: string, colorScheme: string): string {
  const fileName = `${name}-${colorScheme}.png`.toLowerCase().replaceAll(' ', '-');
  return join(OUTPUT_DIRECTORY, groupName, fileName);
}

/** Writes one screenshot for each color scheme, also after a failure. Returns the error messages. */
export async function captureScenario(
  browser: Browser,
  previewUrl: string,
  group: Group,
  scenario: Scenario,
): Promise<string[]> {
  const engine = createMockEngine();
  scenario.prepareEngine?.(engine);
  const server = await startMockServer(engine);
  const page = await openPhonePage(browser, {
    previewUrl,
    storedSession: { baseUrl: server.url, ...scenario.storedSession },
    ...(group.isSmall && SMALL_PHONE),
  });
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error));

  await page.emulateMedia({ colorScheme: COLOR_SCHEMES[0] });
  await page.goto(getScenarioUrl(scenario, engine));
  await completeScenario(scenario, page, engine).catch((error: unknown) => errors.push(error));
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    const path = getScreenshotPath(group.name, scenario.name, colorScheme);
    await page.screenshot({ path, scale: 'css' });
  }
  await page.context().close();
  await server.close();
  return errors.map((error) => `${group.name}, ${scenario.name}: ${String(error)}`);
}
