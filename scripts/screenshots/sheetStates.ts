/** The control sheets while data is loading or missing, and after a control was not sent. */
import { confirmFlatten, getButton, waitForAnimations } from '@dev/browser/interactions';
import { waitForText, type Scenario } from '@dev/browser/Scenario';
import { clickButtons } from '@dev/browser/screens';
import { clearData } from './engineStates';

function createSheetScenarios(buttonLabel: string): Scenario[] {
  return [
    {
      name: `${buttonLabel} loading`,
      prepareEngine: (engine) => engine.setOptions({ fault: 'delay', faultEndpoint: 'positions' }),
      interact: clickButtons(buttonLabel),
      expectedText: 'Checking',
    },
    {
      name: `${buttonLabel} empty`,
      prepareEngine: clearData,
      interact: clickButtons(buttonLabel),
      expectedText: 'No open positions',
    },
    {
      name: `${buttonLabel} malformed`,
      prepareEngine: (engine) =>
        engine.setOptions({ fault: 'malformed-field', faultEndpoint: 'positions' }),
      interact: clickButtons(buttonLabel),
      expectedText: '1 unreadable',
    },
    {
      name: `${buttonLabel} offline`,
      async interact(page) {
        // The chart's code is loaded over the network in the preview.
        await waitForText(page, /^High/);
        await getButton(page, buttonLabel).click();
        await waitForText(page, 'AAPL');
        await page.context().setOffline(true);
      },
      expectedText: 'Nothing can be sent',
    },
  ];
}

export const SHEET_STATES: Scenario[] = [
  ...['Stop', 'Flatten all'].flatMap(createSheetScenarios),
  {
    name: 'Scan after a mode change',
    async interact(page, engine) {
      await getButton(page, 'Run scan').click();
      await waitForText(page, 'Run a scan?');
      await waitForAnimations(page);
      engine.data.status.mode = 'live';
      await getButton(page, 'Scan now').click();
    },
    expectedText: 'Not sent: mode changed',
  },
  {
    name: 'Flatten not confirmed',
    async interact(page, engine) {
      await confirmFlatten(page);
      await waitForText(page, 'Accepted at');
      engine.data.status.mode = 'live';
    },
    expectedText: 'Check your broker',
  },
];
