import type { Locator, Page } from '@playwright/test';

/** Longer than a sheet's slide and a bar's animation, which Playwright cannot observe. */
const ANIMATION_DURATION_MS = 600;

export function waitForAnimations(page: Page): Promise<void> {
  return page.waitForTimeout(ANIMATION_DURATION_MS);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses "Hold to flatten" without releasing it. */
async function startHold(page: Page): Promise<void> {
  const button = getButton(page, 'Hold to flatten');
  await button.waitFor();
  // `hover` scrolls its target into view, which would displace a sheet that is still sliding.
  await waitForAnimations(page);
  await button.hover();
  await page.mouse.down();
  await page.getByText('Keep holding…').waitFor();
}

/** Opens the Flatten sheet from Dashboard, and holds until the hold completes. */
export async function confirmFlatten(page: Page): Promise<void> {
  await getButton(page, 'Flatten all').click();
  await startHold(page);
  await page.getByText('Keep holding…').waitFor({ state: 'hidden' });
  await page.mouse.up();
}
