import { screen } from '@testing-library/react-native';
import { createDailyPnl, createEquityCurve, getStatLines, renderRiskTab } from '@test/support/risk';

test('net P/L is the sum of the daily results', async () => {
  await renderRiskTab({
    performance: { rangeDays: 7, dailyPnl: createDailyPnl([120, -45.5, 10]) },
  });
  expect(getStatLines('Net P/L')).toEqual(['+$84.50', 'In 7 days']);
});

test('equity of 100, 90 and 75 is a max drawdown of 25%', async () => {
  await renderRiskTab({ performance: { equityCurve: createEquityCurve([100, 90, 75]) } });
  expect(getStatLines('Max drawdown')).toEqual(['−25.00%', '−$25.00']);
});

test('unsorted curve points are sorted by time', async () => {
  await renderRiskTab({ performance: { equityCurve: createEquityCurve([100, 90, 75]).reverse() } });
  expect(getStatLines('Equity · Mar 4, 2020')).toEqual(['$75.00']);
  expect(getStatLines('Max drawdown')).toEqual(['−25.00%', '−$25.00']);
});

test('a null curve point is left out, not read as zero', async () => {
  await renderRiskTab({ performance: { equityCurve: createEquityCurve([100, null, 90, null]) } });
  expect(getStatLines('Equity · Mar 4, 2020')).toEqual(['$90.00']);
  expect(getStatLines('Max drawdown')).toEqual(['−10.00%', '−$10.00']);
});

test('shows the best and the worst day with their dates', async () => {
  await renderRiskTab({ performance: { dailyPnl: createDailyPnl([10, -45.5, 120]) } });
  expect(getStatLines('Best day')).toEqual(['+$120.00', 'Mar 4, 2020']);
  expect(getStatLines('Worst day')).toEqual(['−$45.50', 'Mar 3, 2020']);
});

test('splits the trades into wins, break-even trades and losses', async () => {
  await renderRiskTab({ performance: { trades: 10, wins: 6, losses: 1 } });
  expect(screen.getByText('6 wins')).toBeVisible();
  expect(screen.getByText('3 break-even')).toBeVisible();
  expect(screen.getByText('1 loss')).toBeVisible();
});

test('figures without any points are dashes, not zeros', async () => {
  await renderRiskTab({ performance: { equityCurve: [], dailyPnl: [] } });
  const labels = ['Net P/L', 'Max drawdown', 'Best day', 'Worst day'];
  expect(labels.map((label) => getStatLines(label)[0])).toEqual(['—', '—', '—', '—']);
});
