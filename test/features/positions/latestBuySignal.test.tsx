import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createResponse } from '@dev/mock-engine/messages';
import { createCheck, createPage, createPosition, createSignal } from '@test/support/builders';
import { renderPositions } from '@test/support/positions';
import { getButton, openTab, pressButton, renderApp } from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';

const NO_BUY_MESSAGE = 'The engine lists no BUY signal for AAPL.';
const IGNORE_PAGE = createPage([createSignal({ id: 's_2', action: 'IGNORE' })], 'page-2');

/** `getBody` returns the body of `/signals` for the request's query parameters. */
async function openPosition(getBody, position = createPosition()) {
  const engine = createMockEngine();
  engine.setHandler('signals', ({ query }) => createResponse(getBody(query)));
  await renderPositions([position], { engine, responses: { orders: [], logs: [] } });
  await pressButton(/^AAPL/);
  return engine;
}

function getCard() {
  return getButton(/^Latest BUY signal/);
}

test('in demo mode, the reason for a position is two taps from Dashboard', async () => {
  await renderApp({ session: 'demo' });
  await openTab('Positions');
  await pressButton(/^NVDA/);
  expect(getCard()).toHaveTextContent(/Reclaimed VWAP/);
});

test('shows the reason, the check results and the confidence', async () => {
  const checks = [createCheck({ key: 'trend' }), createCheck({ result: 'fail' })];
  await openPosition(() => [createSignal({ checks })]);
  expect(getCard()).toHaveTextContent(
    /Breakout on volume1 passed · 1 failed · 4 n\/aConfidence 80$/,
  );
});

test('shows the later of two BUY signals', async () => {
  await openPosition(() => [
    createSignal({ reason: 'First entry', createdAt: '2025-03-03T15:00:00Z' }),
    createSignal({ reason: 'Second entry', createdAt: '2025-03-04T15:00:00Z' }),
  ]);
  expect(getCard()).toHaveTextContent(/Second entry/);
});

test('opens the detail of the signal', async () => {
  await openPosition(() => [createSignal()]);
  await pressButton(/^Latest BUY signal/);
  expect(screen.getByRole('heading', { name: 'Checklist' })).toBeVisible();
});

test('is absent for a short position', async () => {
  await openPosition(() => [createSignal()], createPosition({ side: 'short' }));
  expect(screen.getByText('Short')).toBeVisible();
  expect(screen.queryByText('Latest BUY signal')).toBeNull();
});

test('ignores the BUY of a symbol with the same prefix', async () => {
  await openPosition(() => [createSignal({ symbol: 'AAPLX' })]);
  expect(screen.getByText(NO_BUY_MESSAGE)).toBeVisible();
});

test('needs no request of its own when the first page has a BUY', async () => {
  const engine = await openPosition(() => createPage([createSignal()], 'page-2'));
  expect(getRequests(engine, '/signals')).toHaveLength(1);
});

test('uses the action filter when the first page has no BUY', async () => {
  await openPosition(({ action }) => (action === 'BUY' ? [createSignal()] : IGNORE_PAGE));
  expect(getCard()).toHaveTextContent(/Breakout on volume/);
});

test('does not claim that there is none while pages are unloaded', async () => {
  await openPosition(() => IGNORE_PAGE);
  expect(screen.getByText('None among the signals loaded so far.')).toBeVisible();
});

test('searches older pages on an engine that ignores the action filter', async () => {
  await openPosition(({ cursor }) => (cursor ? [createSignal()] : IGNORE_PAGE));
  await pressButton('Search older signals');
  expect(getCard()).toHaveTextContent(/Breakout on volume/);
});

test('does not claim that there is none when a signal is unreadable', async () => {
  await openPosition(() => [createSignal({ confidence: 'high' })]);
  expect(screen.getByText('None among the signals that could be read.')).toBeVisible();
});

test('does not call a BUY the latest when another signal is unreadable', async () => {
  await openPosition(() => [createSignal({ confidence: 'high' }), createSignal()]);
  expect(screen.getByText('Latest readable BUY signal')).toBeVisible();
});

test('does not claim that there is none when the read fails', async () => {
  await openPosition(() => '{');
  expect(screen.getByText('Unknown until the signals load.')).toBeVisible();
});
