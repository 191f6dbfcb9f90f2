import { readFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';

const COLUMN_COUNT = 5;

interface ContactSheet {
  outputPath: string;
  images: { path: string; label?: string }[];
  /** A CSS color. */
  background?: string;
}

export async function writeContactSheet(
  browser: Browser,
  { outputPath, images, background = '#2a2e37' }: ContactSheet,
): Promise<void> {
  const figures = images.map(
    ({ path, label = '' }) =>
      `<div>${label}<img src="data:image/png;base64,${readFileSync(path, 'base64')}"></div>`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>
    main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 16px; }
    main { padding: 16px; background: ${background}; color: white; font: 18px/32px sans-serif; }
    img { display: block; max-width: 390px; border-radius: 24px; outline: 1px solid #8886; }
  </style><main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath, omitBackground: true });
  await page.close();
}
