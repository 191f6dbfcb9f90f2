/** Every screen and sheet of the app, populated. */
import type { Page } from '@playwright/test';
import type { ReadEndpoint } from '@/engine/endpoints';
import { assignOrderKeys } from '@/model/api/order';
import { getSignalKey } from '@/model/api/signal';
import type { MockEngine } from '../mock-engine/createMockEngine';
import { confirmFlatten, getButton } from './interactions';
import { waitForText, type Scenario } from './Scenario';

/** A chart is the last part of its screen to be drawn. */
const CHART_LABEL = /^High /;

export interface DataScreen extends Scenario {
  /** The endpoint that supplies the screen's main content. */
  endpoint: ReadEndpoint;
}

function createUrl(path: string, parameterName: string, value = ''): string {
  return `${path}?${parameterName}=${encodeURIComponent(value)}`;
}

export function clickButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await getButton(page, name).click();
  };
}

export function setLiveMode(engine: MockEngine): void {
  engine.setOptions({ liveAllowed: true });
  engine.data.status.mode = 'live';
}

/** Leaves the app and returns to it. A phone-sized window hides the panel, hence `force`. */
export async function lockApp(page: Page, biometricResult: string): Promise<void> {
  await waitForText(page, 'Controls');
  await page.getByLabel('Biometric result').selectOption(biometricResult, { force: true });
  for (const appState of ['background', 'active']) {
    await page.getByLabel('App state').selectOption(appState, { force: true });
  }
}

export const DATA_SCREENS: DataScreen[] = [
  { name: 'Dashboard', endpoint: 'account', expectedText: CHART_LABEL },
  { name: 'Positions', url: '/positions', endpoint: 'positions', expectedText: /^\d+ open/ },
  {
    name: 'Orders',
    url: '/positions',
    endpoint: 'orders',
    interact: (page) => page.getByRole('radio', { name: 'Orders' }).click(),
    expectedText: 'Filled',
  },
  { name: 'Signals', url: '/signals', endpoint: 'signals', expectedText: 'What blocks trades' },
  { name: 'Risk', url: '/risk', endpoint: 'performance', expectedText: CHART_LABEL },
  { name: 'Log', url: '/log', endpoint: 'logs', expectedText: 'META at' },
  {
    name: 'Position',
    url: ({ holdings }) =>
      createUrl('/position', 'positionKey', `${holdings[1]?.symbol ?? 'NVDA'}|long`),
    endpoint: 'positions',
    expectedText: 'Latest BUY signal',
  },
  {
    name: 'Order',
    url: ({ orders }) => createUrl('/order', 'orderKey', assignOrderKeys(orders)[0]?.key),
    endpoint: 'orders',
    expectedText: 'Order ID',
  },
  {
    name: 'Signal',
    url: ({ signals }) => createUrl('/signal', 'signalKey', signals.map(getSignalKey)[0]),
    endpoint: 'signals',
    expectedText: 'Checklist',
  },
  {
    name: 'Activity',
    url: '/activity?symbol=NVDA',
    endpoint: 'logs',
    expectedText: 'NVDA stop raised',
  },
];

const OTHER_SCREENS: Scenario[] = [
  { name: 'Welcome', storedSession: { session: 'none' }, expectedText: 'Explore Demo' },
  { name: 'Connect', url: '/connect', storedSession: { session: 'none' }, expectedText: 'Test' },
  { name: 'Settings', url: '/settings', expectedText: 'Version 1.4.2' },
  {
    name: 'Edit connection',
    url: '/edit-connection',
    interact: clickButtons(/^Advanced/, 'Add header'),
    expectedText: 'Header 1 name',
  },
  { name: 'Check engine', url: '/check-engine', expectedText: /^Check again$/ },
  { name: 'About', url: '/about', expectedText: 'Disclaimer' },
  {
    name: 'Locked',
    storedSession: { settings: { biometricLock: true } },
    interact: (page) => lockApp(page, 'canceled'),
    expectedText: /^Locked$/,
  },
  { name: 'Not found', url: '/no-such-screen', expectedText: 'Screen not found' },
];

export const CONTROL_SHEETS: Scenario[] = [
  { name: 'Stop sheet', interact: clickButtons('Stop'), expectedText: '5 positions may be left' },
  {
    name: 'Start sheet',
    prepareEngine: (engine) => (engine.data.status.state = 'stopped'),
    interact: clickButtons('Start'),
    expectedText: 'Start the engine?',
  },
  { name: 'Scan sheet', interact: clickButtons('Run scan'), expectedText: 'Run a scan?' },
  {
    name: 'Paper sheet',
    prepareEngine: setLiveMode,
    interact: clickButtons('Switch to paper'),
    expectedText: '5 positions may be left',
  },
  { name: 'Flatten sheet', interact: clickButtons('Flatten all'), expectedText: 'Flatten 5' },
];

const OTHER_SHEETS: Scenario[] = [
  {
    name: 'Flatten progress sheet',
    prepareEngine: (engine) => engine.setOptions({ unclosableSymbol: 'TSLA' }),
    interact: confirmFlatten,
    expectedText: '4 of 5 closed',
  },
  {
    name: 'Live sheet',
    url: '/settings',
    prepareEngine: (engine) => engine.setOptions({ liveAllowed: true }),
    interact: clickButtons('Request live mode'),
    expectedText: 'Switch to live?',
  },
  {
    name: 'Sort sheet',
    url: '/positions',
    interact: clickButtons(/^Sort by/),
    expectedText: 'P/L, best first',
  },
  {
    name: 'Category sheet',
    url: '/log',
    interact: clickButtons('Category'),
    expectedText: 'All categories',
  },
  {
    name: 'Refresh interval sheet',
    url: '/settings',
    interact: clickButtons(/^Refresh interval/),
    expectedText: /^60/,
  },
  {
    name: 'Forget sheet',
    url: '/settings',
    interact: clickButtons('Forget'),
    expectedText: 'Forget this engine?',
  },
  {
    name: 'Discard sheet',
    url: '/edit-connection',
    async interact(page) {
      await page.getByLabel('Name (optional)').fill('Office');
      await getButton(page, 'Back').click();
    },
    expectedText: 'Keep editing',
  },
];

export const ALL_SCREENS = [...DATA_SCREENS, ...OTHER_SCREENS, ...CONTROL_SHEETS, ...OTHER_SHEETS];
