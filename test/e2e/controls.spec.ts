import { expect } from '@playwright/test';
import { confirmFlatten, getButton } from '@dev/browser/interactions';
import { getSentControls } from '@test/support/requests';
import { test } from './fixtures';

test('a hold flattens the account with one POST', async ({ launchApp, engine }) => {
  const page = await launchApp();
  await confirmFlatten(page);
  await expect(page.getByRole('dialog')).toContainText('Flat at');
  expect(getSentControls(engine)).toEqual(['flatten']);
});

test('a flatten that leaves one position open names it', async ({ launchApp, engine }) => {
  engine.setOptions({ unclosableSymbol: 'TSLA' });
  const page = await launchApp();
  await confirmFlatten(page);
  await expect(page.getByRole('dialog')).toContainText(
    /4 of 5 closed.*TSLAStill open · order rejected/,
  );
});

test('a Stop whose response is dropped ends as confirmed', async ({ launchApp, engine }) => {
  engine.setOptions({ fault: 'dropped-response', faultEndpoint: 'control' });
  const page = await launchApp();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop engine').click();
  await expect(page.getByRole('status')).toContainText('Stop confirmed');
});

test('a response that stalls mid-body is unreachable until the engine answers again', async ({
  launchApp,
  engine,
}) => {
  const page = await launchApp();
  await expect(page.getByText(/^Running/)).toBeVisible();
  engine.setOptions({ fault: 'stalled-body' });
  await expect(page.getByText(/^Engine unreachable — last\supdated/)).toBeVisible();
  engine.setOptions({ fault: 'none' });
  await expect(page.getByText(/^Running/)).toBeVisible();
});

test('an engine that restarts is shown in its new state', async ({ launchApp, engine }) => {
  const page = await launchApp();
  await expect(page.getByText(/^Running/)).toBeVisible();
  engine.setOptions({ fault: 'unreachable' });
  await expect(page.getByText(/^Was running at/)).toBeVisible();
  engine.restart();
  engine.setOptions({ fault: 'none' });
  await expect(page.getByText('Stopped · no scan yet')).toBeVisible();
});
