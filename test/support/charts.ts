import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

export const CHART_SIZE = { width: 360, height: 160 };

export const CHARTS = {
  equity: { name: /^Equity chart/, gestureTestID: 'line-chart-scrub' },
  dailyPnl: { name: /^Daily P\/L chart/, gestureTestID: 'bar-chart-scrub' },
};

type Chart = typeof CHARTS.equity;

/** Sends the layout event that a chart waits for, to every visible chart. */
export async function layOutCharts(size = CHART_SIZE) {
  for (const frame of screen.queryAllByRole('img', { name: /chart/ })) {
    await fireEvent(frame, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  }
  await advanceTime(0);
}

/** The Skia canvas of the chart named `name`. Its children are the nodes that echarts painted. */
export function getCanvas(name: RegExp) {
  return within(screen.getByRole('img', { name })).getByTestId('component').children[0];
}

/** Holds a finger on `chart` at `x`, long enough for scrubbing to start. */
export async function startScrubbing(chart: Chart, x: number) {
  const gesture = createGestureController(chart.gestureTestID);
  await act(() => {
    gesture.begin({ x });
    gesture.activate({ x });
  });
  return {
    moveTo: (nextX: number) => act(() => gesture.update({ x: nextX })),
    release: () => act(() => gesture.end()),
    cancel: () => act(() => gesture.cancel()),
  };
}
