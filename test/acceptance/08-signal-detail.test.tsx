import { screen } from '@testing-library/react-native';
import { createCheck, createSignal } from '@test/support/builders';
import { openTab, pressButton, renderApp } from '@test/support/renderApp';

async function openSignalWithFailedRsi() {
  const checks = [createCheck({ key: 'rsi', result: 'fail', value: '74.2' })];
  await renderApp({ responses: { signals: [createSignal({ symbol: 'MSFT', checks })] } });
  await openTab('Signals');
  await pressButton(/^MSFT/);
}

describe('8. Signal detail', () => {
  test('shows six criteria', async () => {
    await openSignalWithFailedRsi();
    expect(screen.getAllByText(/^(Trend|VWAP|RSI|MACD|Volume|Higher timeframe)$/)).toHaveLength(6);
  });

  test('marks RSI as failed, with its value', async () => {
    await openSignalWithFailedRsi();
    expect(screen.getByLabelText('RSI, Fail, 74.2')).toHaveTextContent(/RSI.*74\.2.*Fail/);
  });
});
