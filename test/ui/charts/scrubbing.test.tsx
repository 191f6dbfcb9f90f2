import { screen } from '@testing-library/react-native';
import { createBarGeometry } from '@/ui/charts/barChartLayout';
import { createAccount, createPerformance } from '@test/support/builders';
import { CHART_SIZE, CHARTS, layOutCharts, startScrubbing } from '@test/support/charts';
import { findRenderedComponents } from '@test/support/findRenderedComponents';
import { advanceTime, pullToRefresh, renderApp } from '@test/support/renderApp';
import { createDailyPnl, createEquityCurve } from '@test/support/risk';

const MIDDLE_X = CHART_SIZE.width / 2;

async function renderCharts(url, performanceFields = {}) {
  const performance = createPerformance({
    equityCurve: createEquityCurve([9000, 9500, 9250.5, 9800, 9900]),
    dailyPnl: createDailyPnl([500, -300, -149.5, 550, 100]),
    ...performanceFields,
  });
  const app = await renderApp({
    url,
    responses: { account: createAccount({ equity: 10_100 }), performance },
  });
  await layOutCharts();
  return app;
}

describe.each([
  {
    name: "Dashboard's equity chart",
    url: '/',
    chart: CHARTS.equity,
    headlineComponent: 'EquityHeadline',
    idleText: '$10,100.00',
    middleDate: 'Equity · Mar 4, 2020',
    middleValue: '$9,250.50',
    firstValue: '$9,000.00',
  },
  {
    name: "Risk's equity chart",
    url: '/risk',
    chart: CHARTS.equity,
    headlineComponent: 'CurveHeadline',
    idleText: '$9,900.00',
    middleDate: 'Equity · Mar 4, 2020',
    middleValue: '$9,250.50',
    firstValue: '$9,000.00',
  },
  {
    name: "Risk's daily P/L chart",
    url: '/risk',
    chart: CHARTS.dailyPnl,
    headlineComponent: 'DailyPnlHeadline',
    idleText: 'Total',
    middleDate: 'Mar 4, 2020',
    middleValue: '−$149.50',
    firstValue: '+$500.00',
  },
])('$name', ({ url, chart, headlineComponent, idleText, middleDate, middleValue, firstValue }) => {
  test('shows the value and date under the finger', async () => {
    await renderCharts(url);
    await startScrubbing(chart, MIDDLE_X);
    expect(screen.getByText(middleValue)).toBeVisible();
    expect(screen.getByText(middleDate)).toBeVisible();
  });

  test('stays on the first point when the finger leaves the chart', async () => {
    await renderCharts(url);
    const gesture = await startScrubbing(chart, MIDDLE_X);
    await gesture.moveTo(-200);
    expect(screen.getByText(firstValue)).toBeVisible();
  });

  test.each(['release', 'cancel'])('restores the headline on %s', async (ending) => {
    await renderCharts(url);
    const gesture = await startScrubbing(chart, MIDDLE_X);
    expect(screen.queryByText(idleText)).toBeNull();
    await gesture[ending]();
    expect(screen.getByText(idleText)).toBeVisible();
  });

  test('plays one haptic for each point, not for each movement', async () => {
    const { services } = await renderCharts(url);
    const playHaptic = jest.spyOn(services.haptics, 'play');
    const gesture = await startScrubbing(chart, MIDDLE_X);
    await gesture.moveTo(MIDDLE_X + 2);
    await gesture.moveTo(CHART_SIZE.width);
    expect(playHaptic.mock.calls).toEqual([['selection'], ['selection']]);
  });

  test('renders only the headline', async () => {
    await renderCharts(url);
    const names = await findRenderedComponents(() => startScrubbing(chart, MIDDLE_X));
    expect(names).toEqual([headlineComponent]);
  });
});

test('among 5,000 days, the finger selects the day of the bar under it', async () => {
  const pnls = Array(5000).fill(10).with(4998, 777);
  await renderCharts('/risk', { dailyPnl: createDailyPnl(pnls) });
  const headline = screen.getByText('Total').parent;
  await startScrubbing(CHARTS.dailyPnl, createBarGeometry(pnls, CHART_SIZE).getPosition(4998).x);
  expect(headline).toHaveTextContent(/^\+\$777\.00/);
});

test('Dashboard returns to the current equity when the chart disappears under the finger', async () => {
  const { engine } = await renderCharts('/');
  await startScrubbing(CHARTS.equity, MIDDLE_X);
  engine.setOptions({ latencyMs: 1000 });
  engine.data.status.mode = 'live';
  await pullToRefresh();
  await advanceTime(3000);
  expect(screen.getByText('$10,100.00')).toBeVisible();
});
