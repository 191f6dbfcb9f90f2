import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/ui/tokens';
import { getChromiumLaunchOptions } from '@dev/browser/chromium';

const ASSET_DIRECTORY = join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
const ICON_BACKGROUND = `radial-gradient(circle, ${DARK_COLORS.accent}59, transparent 85%), ${DARK_COLORS.background}`;

interface ImageStyle {
  /** The width of the mark, as a percentage of the image's. */
  markPercent: number;
  markColor: string;
  background: string;
  cornerRadiusPercent?: number;
}

/** The tile that Welcome shows. */
function createSplashStyle({ background, textPrimary }: Colors): ImageStyle {
  return {
    markPercent: 58,
    markColor: background,
    background: textPrimary,
    cornerRadiusPercent: 29,
  };
}

const markColor = DARK_COLORS.textPrimary;

const IMAGE_STYLES: Record<string, ImageStyle> = {
  'icon.png': { markPercent: 64, markColor, background: ICON_BACKGROUND },
  // A launcher shows the middle two thirds of each layer. The foreground is also the monochrome icon.
  'adaptive-foreground.png': { markPercent: 40, markColor, background: 'none' },
  'adaptive-background.png': { markPercent: 0, markColor, background: ICON_BACKGROUND },
  'splash-light.png': createSplashStyle(LIGHT_COLORS),
  'splash-dark.png': createSplashStyle(DARK_COLORS),
};

function createHtml(markSvg: string, style: ImageStyle): string {
  return `<style>
    div { position: fixed; inset: 0; display: grid; place-items: center; }
    div { background: ${style.background}; border-radius: ${style.cornerRadiusPercent ?? 0}%; }
    svg { width: ${style.markPercent}vw; color: ${style.markColor}; }
  </style><div>${markSvg}</div>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = await readFile(join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, style] of Object.entries(IMAGE_STYLES)) {
    await page.setContent(createHtml(markSvg, style));
    await page.screenshot({ path: join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
