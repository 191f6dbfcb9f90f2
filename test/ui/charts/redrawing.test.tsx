import { createAccount, createPerformance, createRisk } from '@test/support/builders';
import { CHARTS, getCanvas, layOutCharts } from '@test/support/charts';
import { advanceTime, pullToRefresh, renderApp } from '@test/support/renderApp';
import { getRequests } from '@test/support/requests';
import { createDailyPnl, createEquityCurve } from '@test/support/risk';

describe.each([
  ["Dashboard's equity chart", '/', CHARTS.equity],
  ["Risk's equity chart", '/risk', CHARTS.equity],
  ["Risk's daily P/L chart", '/risk', CHARTS.dailyPnl],
])('%s', (_name, url, chart) => {
  async function renderChart() {
    const { engine } = await renderApp({
      url,
      settings: { refreshSec: 60 },
      responses: { performance: createPerformance() },
    });
    await layOutCharts();
    await advanceTime(1000);
    // Every redraw gives the canvas a new array of nodes.
    const initialNodes = getCanvas(chart.name).props.children;
    return { engine, hasRedrawn: () => getCanvas(chart.name).props.children !== initialNodes };
  }

  test('is not redrawn by an unchanged poll', async () => {
    const { engine, hasRedrawn } = await renderChart();
    await advanceTime(300_000);
    expect(getRequests(engine, '/performance')).toHaveLength(2);
    expect(hasRedrawn()).toBe(false);
  });

  test('is not redrawn when the day changes', async () => {
    const { hasRedrawn } = await renderChart();
    jest.setSystemTime(new Date().setHours(24));
    await advanceTime(2000);
    expect(hasRedrawn()).toBe(false);
  });

  test('is not redrawn when only other figures change', async () => {
    const { engine, hasRedrawn } = await renderChart();
    engine.setResponse('account', createAccount());
    engine.setResponse('risk', createRisk());
    engine.setResponse('performance', createPerformance({ trades: 11 }));
    await pullToRefresh();
    expect(hasRedrawn()).toBe(false);
  });

  test('is redrawn when its points change', async () => {
    const { engine, hasRedrawn } = await renderChart();
    const series = { equityCurve: createEquityCurve([1, 2]), dailyPnl: createDailyPnl([1]) };
    engine.setResponse('performance', createPerformance(series));
    await pullToRefresh();
    expect(hasRedrawn()).toBe(true);
  });
});
