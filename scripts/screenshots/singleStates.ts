/** The states that only one screen or sheet has. */
import { confirmFlatten, getButton } from '@dev/browser/interactions';
import { waitForText, type Scenario } from '@dev/browser/Scenario';
import { clickButtons, lockApp } from '@dev/browser/screens';
import { setDailyLossWarning, setEngineError, setOverdueScan } from './engineStates';

export const SINGLE_STATES: Scenario[] = [
  { name: 'Daily loss alert', prepareEngine: setDailyLossWarning, expectedText: '82% of limit' },
  { name: 'Overdue scan alert', prepareEngine: setOverdueScan, expectedText: 'No scan for' },
  {
    name: 'Expanded alerts',
    prepareEngine: setEngineError,
    interact: clickButtons('1 more alert'),
    expectedText: 'Daily loss limit reached',
  },
  {
    name: 'Stop pending',
    prepareEngine: (engine) => engine.setOptions({ fault: 'delay', faultEndpoint: 'control' }),
    interact: clickButtons('Stop', 'Stop engine'),
    expectedText: 'Stop pending',
  },
  {
    name: 'Stop accepted',
    interact: clickButtons('Stop', 'Stop engine'),
    expectedText: 'Stop accepted',
  },
  {
    name: 'Stop outcome unknown',
    prepareEngine: (engine) =>
      engine.setOptions({ fault: 'unreachable', faultEndpoint: 'control' }),
    interact: clickButtons('Stop', 'Stop engine'),
    expectedText: 'Stop: state unknown',
  },
  {
    name: 'Flatten without a status',
    prepareEngine: (engine) => engine.setOptions({ fault: 'unreachable' }),
    interact: clickButtons('Flatten all'),
    expectedText: 'You can still flatten',
  },
  { name: 'Flatten complete', interact: confirmFlatten, expectedText: 'Flat at' },
  {
    name: 'Flatten progress and an alert',
    prepareEngine(engine) {
      setDailyLossWarning(engine);
      engine.setOptions({ unclosableSymbol: 'TSLA' });
    },
    async interact(page) {
      await confirmFlatten(page);
      await waitForText(page, 'Accepted at');
      await getButton(page, 'Close').click();
    },
    expectedText: '4 of 5 closed',
  },
  {
    name: 'Risk near the limit',
    url: '/risk',
    prepareEngine: setDailyLossWarning,
    expectedText: '82%',
  },
  {
    name: 'Chart scrubbing',
    async interact(page) {
      await waitForText(page, /^High/);
      await page.getByRole('img', { name: /^Equity chart/ }).hover();
      await page.mouse.down();
    },
    expectedText: /^since/,
  },
  {
    name: 'Risk calendar',
    url: '/risk',
    async interact(page) {
      await getButton(page, 'Previous month').hover();
      await page.mouse.wheel(0, 2000);
    },
    expectedText: 'Best day',
  },
  {
    name: 'Log search',
    url: '/log',
    interact: (page) => page.getByLabel('Search the log').fill('stop'),
    expectedText: /^stop$/,
  },
  {
    name: 'Log search without a match',
    url: '/log',
    interact: (page) => page.getByLabel('Search the log').fill('dividend'),
    expectedText: 'No entries match',
  },
  {
    name: 'Connect with empty fields',
    url: '/connect',
    storedSession: { session: 'none' },
    interact: clickButtons('Test'),
    expectedText: /^Enter/,
  },
  {
    name: 'Edit with a wrong token',
    url: '/edit-connection',
    async interact(page) {
      await page.getByLabel('API token', { exact: true }).fill('wrong-token');
      await getButton(page, 'Test').click();
    },
    expectedText: 'Token rejected',
  },
  {
    name: 'Check engine with failures',
    url: '/check-engine',
    prepareEngine: (engine) =>
      engine.setOptions({ fault: 'malformed-field', faultEndpoint: 'account' }),
    expectedText: /^Check again$/,
  },
  {
    name: 'Settings in demo mode',
    url: '/settings',
    storedSession: { session: 'demo' },
    expectedText: 'Exit demo',
  },
  {
    name: 'Locked without a passcode',
    storedSession: { settings: { biometricLock: true } },
    interact: (page) => lockApp(page, 'noPasscode'),
    expectedText: 'Still locked',
  },
];
