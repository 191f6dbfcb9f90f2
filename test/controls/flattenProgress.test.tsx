import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createPosition } from '@test/support/builders';
import { confirmFlatten, getLastOutcome } from '@test/support/controls';
import { advanceTime, getButton, pressButton, renderApp } from '@test/support/renderApp';
import { getRequests, getSentControls } from '@test/support/requests';

/** The mock engine has five positions, and closes one every 0.9 s. */
async function flattenEngine(options = {}) {
  const { engine } = await renderApp({ engine: createMockEngine(options) });
  await confirmFlatten();
  return engine;
}

test('an accepted flatten is not yet flat', async () => {
  await flattenEngine();
  expect(screen.getByText('0 of 5 closed')).toBeOnTheScreen();
});

test('positions are counted as they close', async () => {
  await flattenEngine();
  await advanceTime(2000);
  expect(screen.getByText('2 of 5 closed')).toBeOnTheScreen();
});

test('the account is flat when every position has closed', async () => {
  await flattenEngine();
  await advanceTime(7000);
  expect(screen.getByText(/^Flat at \d\d:\d\d:\d\d$/)).toBeOnTheScreen();
});

test('a position that the engine opens again ends the flat state', async () => {
  const engine = await flattenEngine();
  await advanceTime(7000);
  engine.setResponse('positions', [createPosition({ symbol: 'F' })]);
  await advanceTime(10_000);
  expect(screen.getByText('5 of 6 closed')).toBeOnTheScreen();
});

test('a running engine can be stopped from the progress sheet', async () => {
  const engine = await flattenEngine();
  await pressButton('Stop the engine');
  await pressButton('Stop engine');
  expect(getSentControls(engine)).toEqual(['flatten', 'stop']);
});

test('closing the sheet leaves the progress on Dashboard', async () => {
  await flattenEngine();
  await pressButton('Close');
  await advanceTime(2000);
  expect(getButton('Flatten progress: 2 of 5 closed')).toBeVisible();
});

test('a rejected closing order is named', async () => {
  await flattenEngine({ unclosableSymbol: 'TSLA' });
  expect(screen.getByText('Still open · order rejected')).toBeOnTheScreen();
});

test('after 60 s, a position that is still open is named with the advice to check the broker', async () => {
  await flattenEngine({ unclosableSymbol: 'TSLA' });
  await advanceTime(60_000);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Not confirmed closed: TSLA60 s have passed. Check your broker.',
  );
});

test('the empty account of another mode is not taken for flat', async () => {
  const engine = await flattenEngine();
  engine.data.status.mode = 'live';
  engine.setResponse('positions', []);
  engine.setResponse('orders', []);
  await advanceTime(12_000);
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Not confirmed closed: AAPL.*changed mode\. Check your broker\.$/,
  );
});

test('failing reads confirm nothing', async () => {
  const engine = await flattenEngine();
  engine.setOptions({ fault: 'server-error', faultEndpoint: 'orders' });
  await advanceTime(7000);
  expect(screen.getByText('0 of 5 closed')).toBeOnTheScreen();
  expect(screen.getByText('Progress can’t be read')).toBeOnTheScreen();
});

test('a flatten whose response is dropped is confirmed when the account is flat', async () => {
  await flattenEngine({ fault: 'dropped-response', faultEndpoint: 'control' });
  await pressButton('Close');
  await advanceTime(7000);
  expect(getLastOutcome()).toHaveTextContent(/^Flatten confirmed/);
});

test('a rejected flatten is not followed', async () => {
  await renderApp({ responses: { control: { status: 'rejected', message: 'Market closed' } } });
  await confirmFlatten();
  expect(getLastOutcome()).toHaveTextContent(/^Flatten rejected/);
  expect(screen.queryByText(/of 5 closed/)).toBeNull();
});

test('an account that has been flat for 60 s is no longer polled', async () => {
  const engine = await flattenEngine();
  await advanceTime(67_000);
  const readCount = getRequests(engine, '/orders').length;
  await advanceTime(30_000);
  expect(getRequests(engine, '/orders')).toHaveLength(readCount);
});

test('a rejected flatten does not show the previous one as its result', async () => {
  const engine = await flattenEngine();
  await advanceTime(7000);
  await pressButton('Close');
  engine.setResponse('control', { status: 'rejected' });
  await confirmFlatten();
  expect(screen.queryByText(/Flat at/)).toBeNull();
});

test('a flat result is not shown next to another mode', async () => {
  const engine = await flattenEngine();
  await advanceTime(7000);
  engine.data.status.mode = 'live';
  await advanceTime(10_000);
  expect(screen.queryByText(/Flat at/)).toBeNull();
});

test('slow reads that succeed are not reported as unreadable', async () => {
  const engine = await flattenEngine({ unclosableSymbol: 'TSLA' });
  engine.setOptions({ latencyMs: 1200 });
  await advanceTime(5000);
  expect(screen.queryByText('Progress can’t be read')).toBeNull();
});

test('after a change of mode, positions read as not confirmed instead of still open', async () => {
  const engine = await flattenEngine();
  engine.data.status.mode = 'live';
  await advanceTime(3000);
  expect(screen.getAllByText('Not confirmed')).toHaveLength(5);
});
