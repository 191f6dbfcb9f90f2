import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { createPosition } from '@test/support/builders';
import { getRowTitles } from '@test/support/listRows';
import { renderPositions } from '@test/support/positions';
import {
  advanceTime,
  pressButton,
  pressByRole,
  pullToRefresh,
  renderApp,
  setNetwork,
} from '@test/support/renderApp';

const POSITIONS = [
  createPosition({ symbol: 'AMD', marketValue: 200, unrealizedPnl: 5 }),
  createPosition({ symbol: 'TSLA', marketValue: 300, unrealizedPnl: 40 }),
  createPosition({ symbol: 'MSFT', marketValue: 500, unrealizedPnl: -20 }),
];

describe('rows', () => {
  test('a row shows every column', async () => {
    await renderPositions([createPosition()]);
    expect(screen.getByTestId('position-row')).toHaveTextContent(
      ['AAPL', 'last $110.00', '+$100.00', 'Long 10 · avg $100.00', '+10.00%'].join(''),
    );
  });

  test('a row reads as one sentence', async () => {
    await renderPositions([createPosition()]);
    expect(screen.getByTestId('position-row')).toHaveAccessibleName(
      'AAPL last $110.00 unrealized P/L +$100.00 Long 10 · avg $100.00 +10.00%',
    );
  });

  test('a loss has a minus sign and the negative color', async () => {
    await renderPositions(POSITIONS);
    expect(screen.getByText('−$20.00')).toHaveStyle({ color: LIGHT_COLORS.negative });
  });

  test('P/L updates at the refresh interval', async () => {
    const { engine } = await renderPositions([createPosition()], { settings: { refreshSec: 5 } });
    engine.setResponse('positions', [createPosition({ unrealizedPnl: 150 })]);
    await advanceTime(5000);
    expect(screen.getByTestId('position-row')).toHaveTextContent(/\+\$150\.00/);
  });

  test('a pull reads the positions again', async () => {
    const { engine } = await renderPositions([createPosition()]);
    engine.setResponse('positions', [createPosition({ symbol: 'NVDA' })]);
    await pullToRefresh();
    expect(getRowTitles('position-row')).toEqual(['NVDA']);
  });

  test('Hide amounts masks quantities and P/L, and keeps prices and percentages', async () => {
    await renderPositions([createPosition()], { settings: { hideAmounts: true } });
    expect(screen.getByTestId('position-row')).toHaveAccessibleName(
      'AAPL last $110.00 unrealized P/L hidden Long hidden · avg $100.00 +10.00%',
    );
    expect(screen.queryByText(/Long 10|\+\$100|1,100/)).toBeNull();
  });
});

describe('totals', () => {
  test.each([
    ['market value', '$1,000.00'],
    ['P/L', '+$25.00'],
  ])('sums %s', async (_name, expectedTotal) => {
    await renderPositions(POSITIONS);
    expect(screen.getByText(expectedTotal)).toBeVisible();
  });

  test('the allocation bar has a text summary', async () => {
    await renderPositions(POSITIONS);
    expect(
      screen.getByLabelText('Share of market value: MSFT 50%, TSLA 30%, AMD 20%'),
    ).toBeVisible();
  });
});

describe('sorting', () => {
  test('starts with the largest market value', async () => {
    await renderPositions(POSITIONS);
    expect(getRowTitles('position-row')).toEqual(['MSFT', 'TSLA', 'AMD']);
  });

  test.each([
    ['P/L, best first', ['TSLA', 'AMD', 'MSFT']],
    ['P/L, worst first', ['MSFT', 'AMD', 'TSLA']],
    ['Symbol', ['AMD', 'MSFT', 'TSLA']],
  ])('sorts by %s', async (option, expectedSymbols) => {
    await renderPositions(POSITIONS);
    await pressButton('Sort by Market value');
    await pressByRole('radio', option);
    expect(getRowTitles('position-row')).toEqual(expectedSymbols);
  });
});

describe('states', () => {
  test('shows a skeleton until the response arrives', async () => {
    await renderApp({ url: '/positions', engine: createMockEngine({ latencyMs: 3000 }) });
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('an empty response shows "No open positions"', async () => {
    await renderPositions([]);
    expect(screen.getByText('No open positions')).toBeVisible();
  });

  test('Retry loads the list after a 5xx', async () => {
    const engine = createMockEngine({ fault: 'server-error', faultEndpoint: 'positions' });
    await renderPositions([createPosition()], { engine });
    engine.setOptions({ fault: 'none' });
    await pressButton('Retry');
    expect(getRowTitles('position-row')).toEqual(['AAPL']);
  });

  test('figures turn grey when a poll fails', async () => {
    const { engine } = await renderPositions(POSITIONS);
    engine.setOptions({ fault: 'server-error', faultEndpoint: 'positions' });
    await advanceTime(10_000);
    expect(screen.getByText('+$40.00')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });

  test('offline, figures are grey below the time of the last update', async () => {
    const { services } = await renderPositions(POSITIONS);
    await setNetwork(services, 'offline');
    expect(screen.getByText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
    expect(screen.getByText('+$40.00')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  });

  test('demo mode lists positions without a request', async () => {
    const { services } = await renderApp({ url: '/positions', session: 'demo' });
    expect(getRowTitles('position-row')).toContain('NVDA');
    expect(services.fetch).not.toHaveBeenCalled();
  });
});
