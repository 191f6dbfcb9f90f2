import { screen } from '@testing-library/react-native';
import { createCheck, createSignal } from '@test/support/builders';
import { enterSearch } from '@test/support/feeds';
import { getRowTitles } from '@test/support/listRows';
import { pressButton, pressByRole, renderApp } from '@test/support/renderApp';

function createFailedSignal(symbol: string, action: string, failedKeys: string[]) {
  const checks = failedKeys.map((key) => createCheck({ key, result: 'fail' }));
  return createSignal({ symbol, action, checks, createdAt: '2025-03-04T15:00:00Z' });
}

function renderSignals() {
  const signals = [
    createFailedSignal('AMD', 'IGNORE', ['rsi', 'volume']),
    createFailedSignal('F', 'IGNORE', ['volume']),
    createFailedSignal('META', 'EXIT', ['rsi']),
  ];
  return renderApp({ url: '/signals', responses: { signals } });
}

test('gives the number of signals counted', async () => {
  await renderSignals();
  expect(screen.getByText('Last 2 ignored')).toBeVisible();
});

test('counts the failures of each criterion among IGNORE signals', async () => {
  await renderSignals();
  expect(screen.getByRole('checkbox', { name: 'RSI, failed in 1 of 2' })).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Volume, failed in 2 of 2' })).toBeVisible();
});

test('counts only the searched symbol', async () => {
  await renderSignals();
  await enterSearch('Search symbol', 'F');
  expect(screen.getByRole('checkbox', { name: 'RSI, failed in 0 of 1' })).toBeVisible();
});

test('a tap on a criterion lists the signals that it counts', async () => {
  await renderSignals();
  await pressByRole('checkbox', /^RSI/);
  expect(getRowTitles('signal-row')).toEqual(['AMD']);
});

test('a second tap lists every signal', async () => {
  await renderSignals();
  await pressByRole('checkbox', /^RSI/);
  await pressByRole('checkbox', /^RSI/);
  expect(getRowTitles('signal-row')).toEqual(['AMD', 'F', 'META']);
});

test('"Show all" lists every signal', async () => {
  await renderSignals();
  await pressByRole('checkbox', /^RSI/);
  await pressButton('Show all');
  expect(getRowTitles('signal-row')).toEqual(['AMD', 'F', 'META']);
});

test('a criterion without failures says so', async () => {
  await renderSignals();
  await pressByRole('checkbox', /^MACD/);
  expect(screen.getByText('MACD blocked nothing')).toBeVisible();
});

test('another action filter clears the criterion', async () => {
  await renderSignals();
  await pressByRole('checkbox', /^RSI/);
  await pressByRole('radio', 'IGNORE');
  expect(getRowTitles('signal-row')).toEqual(['AMD', 'F']);
});

test('the card is absent without IGNORE signals', async () => {
  await renderSignals();
  await pressByRole('radio', 'EXIT');
  expect(screen.queryByText('What blocks trades')).toBeNull();
});
