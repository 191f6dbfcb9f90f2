import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { getStatLines, renderRiskTab } from '@test/support/risk';

// Unless a test overrides them, there are 6 wins of $100 and 4 losses of $50.

test('shows the six statistics', async () => {
  await renderRiskTab();
  const labels = ['Win rate', 'Profit factor', 'Expectancy', 'Avg winner', 'Avg loser', 'Trades'];
  expect(labels.flatMap(getStatLines)).toEqual([
    '60.0%',
    '3.00',
    '+$40.00',
    '+$100.00',
    '−$50.00',
    '10',
  ]);
});

test.each([
  ['Win rate', { winRate: 0.9 }, ['60.0%', 'Engine reports 0.9']],
  ['Profit factor', { profitFactor: 2 }, ['3.00', 'Engine reports 2']],
  ['Expectancy', { expectancy: 75 }, ['+$40.00', 'Engine reports +$75.00']],
])(
  "%s is recomputed when it disagrees, with a note of the engine's",
  async (label, performance, expected) => {
    await renderRiskTab({ performance });
    expect(getStatLines(label)).toEqual(expected);
  },
);

test.each([
  ['Win rate', 'winRate'],
  ['Profit factor', 'profitFactor'],
  ['Expectancy', 'expectancy'],
  ['Avg winner', 'avgWinner'],
  ['Avg loser', 'avgLoser'],
])('%s is a dash when the engine sends null', async (label, field) => {
  await renderRiskTab({ performance: { [field]: null } });
  expect(getStatLines(label)).toEqual(['—']);
});

test('a win rate in percent agrees', async () => {
  await renderRiskTab({ performance: { winRate: 60 } });
  expect(getStatLines('Win rate')).toEqual(['60.0%']);
});

test("a rounded win rate agrees, and the engine's is shown", async () => {
  await renderRiskTab({ performance: { trades: 3, wins: 2, losses: 1, winRate: 0.67 } });
  expect(getStatLines('Win rate')).toEqual(['67.0%']);
});

test('a positive average loser is a magnitude', async () => {
  await renderRiskTab({ performance: { avgLoser: 50 } });
  expect(getStatLines('Avg loser')).toEqual(['−$50.00']);
});

test('with no losses, profit factor and average loser are dashes, whatever the engine sends', async () => {
  await renderRiskTab({ performance: { wins: 10, losses: 0, profitFactor: 999, avgLoser: -1 } });
  expect(['Profit factor', 'Avg loser'].flatMap(getStatLines)).toEqual(['—', '—']);
});

test('profit factor is a dash when the losses sum to zero', async () => {
  await renderRiskTab({ performance: { avgLoser: 0 } });
  expect(getStatLines('Profit factor')).toEqual(['—']);
});

test.each([
  ['the published formula', 40, '+$40.00'],
  ['a plain mean', 50, '+$50.00'],
])(
  'with break-even trades, an expectancy from %s agrees',
  async (_source, expectancy, expected) => {
    await renderRiskTab({ performance: { losses: 2, expectancy } });
    expect(getStatLines('Expectancy')).toEqual([expected]);
  },
);

test('an expectancy that rounds to zero is neutral and has no sign', async () => {
  await renderRiskTab({ performance: { avgLoser: -150, expectancy: -0.004, equityCurve: [] } });
  expect(getStatLines('Expectancy')).toEqual(['$0.00']);
  expect(screen.getByText('$0.00')).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
});

test("amounts are in the account's currency", async () => {
  await renderRiskTab({ account: { currency: 'EUR' } });
  expect(getStatLines('Avg winner')).toEqual(['+€100.00']);
});

test('29 trades are a small sample', async () => {
  await renderRiskTab({ performance: { trades: 29 } });
  expect(screen.getByText('Small sample: fewer than 30 trades.')).toBeVisible();
});

test('30 trades are not a small sample', async () => {
  await renderRiskTab({ performance: { trades: 30 } });
  expect(getStatLines('Trades')).toEqual(['30']);
  expect(screen.queryByText(/Small sample/)).toBeNull();
});
