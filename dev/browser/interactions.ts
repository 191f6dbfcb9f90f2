import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses "Hold to flatten" without releasing it. */
async function startHold(page: Page): Promise<void> {
  await getButton(page, 'Hold to flatten').hover();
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
