/** Usage: npm run screenshots [-- <group>...]. Without arguments, captures every group. */
import { execSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { getChromiumLaunchOptions } from '@dev/browser/chromium';
import { startPreviewServer } from '@dev/browser/startPreviewServer';
import {
  captureScenario,
  COLOR_SCHEMES,
  getScreenshotPath,
  OUTPUT_DIRECTORY,
} from './captureScenario';
import { GROUPS, type Group } from './groups';
import { writeContactSheet } from './writeContactSheet';

/** A page spends much of its time waiting for a poll or an animation. */
const PARALLEL_PAGE_COUNT = availableParallelism() + 1;
const IMAGES_PER_SHEET = 10;
const CHART_GROUP_NAME = 'skia-charts';
const GROUP_NAMES = [...GROUPS.map((group) => group.name), CHART_GROUP_NAME];

const README_STRIP = {
  outputPath: join(__dirname, '../../docs/images/screens.png'),
  images: [
    getScreenshotPath('populated', 'Dashboard', 'dark'),
    getScreenshotPath('populated', 'Positions', 'light'),
    getScreenshotPath('populated', 'Signal', 'dark'),
    getScreenshotPath('populated', 'Risk', 'light'),
    getScreenshotPath('populated', 'Flatten sheet', 'dark'),
  ].map((path) => ({ path })),
  background: 'transparent',
};

async function captureGroup(browser: Browser, previewUrl: string, group: Group): Promise<void> {
  // The workers share one iterator, so each scenario is captured once.
  const queue = group.scenarios.values();
  const runWorker = async (): Promise<void> => {
    for (const scenario of queue) {
      for (const message of await captureScenario(browser, previewUrl, group, scenario)) {
        console.error(message);
        process.exitCode = 1;
      }
    }
  };
  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runWorker));
}

async function writeGroupSheets(browser: Browser, group: Group): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    const images = group.scenarios.map(({ name }) => ({
      path: getScreenshotPath(group.name, name, colorScheme),
      label: name,
    }));
    for (let sheetNumber = 1; images.length > 0; sheetNumber += 1) {
      await writeContactSheet(browser, {
        outputPath: join(OUTPUT_DIRECTORY, `${group.name}-${colorScheme}-${sheetNumber}.png`),
        images: images.splice(0, IMAGES_PER_SHEET),
      });
    }
  }
}

/** The preview paints charts as SVG, so these come from the test that runs the Skia painter. */
async function captureSkiaCharts(browser: Browser): Promise<void> {
  const directory = join(OUTPUT_DIRECTORY, CHART_GROUP_NAME);
  execSync('jest test/ui/charts/skiaRendering --selectProjects ios', {
    env: { ...process.env, CHART_OUTPUT_DIRECTORY: directory },
    stdio: 'pipe',
  });
  const images = readdirSync(directory).map((fileName) => ({
    path: join(directory, fileName),
    label: basename(fileName, '.png'),
  }));
  await writeContactSheet(browser, { outputPath: `${directory}.png`, images });
}

async function captureScreenshots(groupNames: string[]): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const group of GROUPS.filter(({ name }) => groupNames.includes(name))) {
    console.log(`Capturing ${group.name} (${group.scenarios.length} scenarios)`);
    await captureGroup(browser, server.url, group);
    await writeGroupSheets(browser, group);
  }
  if (groupNames.includes('populated')) await writeContactSheet(browser, README_STRIP);
  if (groupNames.includes(CHART_GROUP_NAME)) await captureSkiaCharts(browser);
  await browser.close();
  await server.close();
  console.log(`Wrote the contact sheets to ${OUTPUT_DIRECTORY}`);
}

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !GROUP_NAMES.includes(name));
if (unknownName === undefined) {
  void captureScreenshots(requestedNames.length > 0 ? requestedNames : GROUP_NAMES);
} else {
  console.error(`Unknown group "${unknownName}". Expected one of: ${GROUP_NAMES.join(', ')}.`);
  process.exitCode = 2;
}
