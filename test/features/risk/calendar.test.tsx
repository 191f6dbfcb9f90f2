import { screen } from '@testing-library/react-native';
import { applyOpacity } from '@/ui/theme';
import { LIGHT_COLORS } from '@/ui/tokens';
import { createPerformance } from '@test/support/builders';
import { getButton, pressButton, pressByRole, setNetwork } from '@test/support/renderApp';
import { createDailyPnl, renderRiskTab } from '@test/support/risk';

const TWO_MONTHS = [
  { date: '2020-02-28', pnl: -80 },
  { date: '2020-03-02', pnl: 120 },
];

test('opens on the latest month, and shows no other', async () => {
  await renderRiskTab({ performance: { dailyPnl: TWO_MONTHS } });
  expect(screen.getByRole('heading', { name: 'March 2020' })).toBeVisible();
  expect(screen.queryByLabelText(/^February/)).toBeNull();
});

test('Previous month shows the days of that month', async () => {
  await renderRiskTab({ performance: { dailyPnl: TWO_MONTHS } });
  await pressButton('Previous month');
  expect(screen.getByLabelText('February 28: −$80.00')).toBeVisible();
});

test('Next month returns to the later month', async () => {
  await renderRiskTab({ performance: { dailyPnl: TWO_MONTHS } });
  await pressButton('Previous month');
  await pressButton('Next month');
  expect(screen.getByLabelText('March 2: +$120.00')).toBeVisible();
});

test('Next month is disabled on the last month of the range', async () => {
  await renderRiskTab({ performance: { dailyPnl: TWO_MONTHS } });
  expect(getButton('Next month')).toBeDisabled();
});

test('Previous month is disabled on the first month of the range', async () => {
  await renderRiskTab({ performance: { dailyPnl: TWO_MONTHS } });
  await pressButton('Previous month');
  expect(getButton('Previous month')).toBeDisabled();
});

test('returns to the latest month when a new range lacks the selected one', async () => {
  const { engine } = await renderRiskTab({ performance: { dailyPnl: TWO_MONTHS } });
  await pressButton('Previous month');
  engine.setResponse('performance', createPerformance({ dailyPnl: TWO_MONTHS.slice(1) }));
  await pressByRole('radio', '7 days');
  expect(screen.getByRole('heading', { name: 'March 2020' })).toBeVisible();
});

test("shows the month's total", async () => {
  await renderRiskTab({
    performance: { dailyPnl: [...TWO_MONTHS, { date: '2020-03-03', pnl: 5 }] },
  });
  expect(screen.getByText('+$125.00 in 2 trading days')).toBeVisible();
});

test('a cell shows its signed amount in short, and reads it in full', async () => {
  await renderRiskTab({ performance: { dailyPnl: createDailyPnl([-1234.56]) } });
  expect(screen.getByLabelText('March 2: −$1,234.56')).toHaveTextContent(/−\$1\.2K$/);
});

test('a cell is tinted by the sign and size of its result', async () => {
  await renderRiskTab({ performance: { dailyPnl: createDailyPnl([700, -300, 0]) } });
  expect(screen.getByLabelText(/^March 2:/)).toHaveStyle({
    backgroundColor: applyOpacity(LIGHT_COLORS.positive, 0.45),
  });
  expect(screen.getByLabelText(/^March 3:/)).toHaveStyle({
    backgroundColor: applyOpacity(LIGHT_COLORS.negative, 0.25),
  });
  expect(screen.getByLabelText(/^March 4:/)).toHaveStyle({
    backgroundColor: LIGHT_COLORS.surfaceRaised,
  });
});

test('a stale cell has no tint', async () => {
  const { services } = await renderRiskTab({ performance: { dailyPnl: createDailyPnl([700]) } });
  await setNetwork(services, 'offline');
  expect(screen.getByLabelText(/^March 2:/)).toHaveStyle({
    backgroundColor: LIGHT_COLORS.surfaceRaised,
  });
});

test('mounts the cells of one month for 5,000 days', async () => {
  await renderRiskTab({ performance: { dailyPnl: createDailyPnl(Array(5000).fill(10)) } });
  expect(screen.getAllByLabelText(/: \+\$10\.00$/).length).toBeLessThanOrEqual(31);
});
