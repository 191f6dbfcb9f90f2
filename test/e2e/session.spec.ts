import { expect } from '@playwright/test';
import { getButton } from '@dev/browser/interactions';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { test } from './fixtures';

test('connect: a tested connection opens Dashboard, also after a relaunch', async ({
  launchApp,
  engine,
}) => {
  const page = await launchApp({ session: 'none' });
  await getButton(page, 'Connect engine').click();
  await page.getByLabel('Engine URL').fill(engine.url);
  await page.getByLabel('API token', { exact: true }).fill(MOCK_TOKEN);
  await getButton(page, 'Test').click();
  await expect(page.getByText('$104,382.17')).toBeVisible();
  await page.reload();
  await expect(page.getByText('$104,382.17')).toBeVisible();
});

test('demo: a control sends no request', async ({ launchApp }) => {
  const page = await launchApp({ session: 'none' });
  const fetchedUrls = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'fetch') fetchedUrls.push(request.url());
  });
  await getButton(page, 'Explore Demo').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop engine').click();
  await expect(page.getByRole('status')).toContainText('Demo: nothing was sent');
  expect(fetchedUrls).toEqual([]);
});

test('forget: only the settings remain stored', async ({ launchApp }) => {
  const page = await launchApp();
  const getStoredKeys = () => page.evaluate(() => Object.keys(localStorage));
  await expect.poll(getStoredKeys).toContain('storage.cache');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Forget').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Forget/ })
    .click();
  await expect(getButton(page, 'Connect engine')).toBeVisible();
  await expect.poll(getStoredKeys).toEqual(['storage.settings']);
});
