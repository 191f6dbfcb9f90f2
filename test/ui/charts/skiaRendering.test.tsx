/**
 * The browser preview paints charts as SVG, so only these tests run the Skia painter of the phone.
 * With CHART_OUTPUT_DIRECTORY set, they also write a PNG of each chart there.
 */
import { screen } from '@testing-library/react-native';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createRandom } from '@/engine/demo/createRandom';
import { BarChart } from '@/ui/charts/BarChart';
import { createBarGeometry, MAX_BAR_COUNT } from '@/ui/charts/barChartLayout';
import { LineChart } from '@/ui/charts/LineChart';
import { createLineGeometry } from '@/ui/charts/lineChartLayout';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';
import { CHART_SIZE, layOutCharts } from '@test/support/charts';
import { captureImage, drawChart, getPaths, TestChart } from '@test/support/drawChart';
import { advanceTime } from '@test/support/renderApp';

const { background, positive, negative, textSecondary } = DARK_COLORS;

function saveImage(image, name) {
  const outputDirectory = process.env.CHART_OUTPUT_DIRECTORY;
  if (!outputDirectory) return;
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, `${name}.png`), image.encodePng());
}

function createRandomPnls(count) {
  const random = createRandom(7_654_321);
  return Array.from({ length: count }, () => (random() + random() - 0.99) * 900);
}

function createRandomEquities(count) {
  let equity = 100_000;
  return createRandomPnls(count).map((pnl) => (equity += pnl));
}

/** Where the labels and the scrub cursor expect `value` to be. */
function getLinePosition(values, value, size = CHART_SIZE) {
  return createLineGeometry(values, size).getPosition(values.indexOf(value));
}

function getBarPosition(values, value, size = CHART_SIZE) {
  return createBarGeometry(values, size).getPosition(values.indexOf(value));
}

/** The colors 1 pt above and 1 pt below a position. */
function getEdgeColors(image, { x, y }) {
  return [image.getColor({ x, y: y - 1 }), image.getColor({ x, y: y + 1 })];
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('in the %s theme', (theme, colors) => {
  test.each([
    ['line', LineChart],
    ['bar', BarChart],
  ])('a %s chart of 0 points paints nothing', async (_name, Chart) => {
    const image = await drawChart(Chart, [], { colors });
    expect(image.countColors()).toBe(1);
  });

  test.each([
    ['1-point', [100]],
    ['flat', Array(30).fill(100)],
  ])('a %s line is level with its dot', async (name, values) => {
    const image = await drawChart(LineChart, values, { colors });
    saveImage(image, `line-${name}-${theme}`);
    const { y } = getLinePosition(values, 100);
    expect([5, 330].map((x) => image.getColor({ x, y }))).toEqual([
      colors.positive,
      colors.positive,
    ]);
  });

  test.each([30, 5000])(
    'a line of %i points passes through its high, low and end',
    async (count) => {
      const values = createRandomEquities(count);
      const image = await drawChart(LineChart, values, { colors });
      saveImage(image, `line-${count}-points-${theme}`);
      for (const value of [Math.max(...values), Math.min(...values), values.at(-1)]) {
        expect(image.getColor(getLinePosition(values, value))).toBe(colors.positive);
      }
    },
  );

  test('a single bar ends at its value', async () => {
    const image = await drawChart(BarChart, [400], { colors });
    saveImage(image, `bar-1-point-${theme}`);
    expect(getEdgeColors(image, getBarPosition([400], 400))).toEqual([
      colors.background,
      colors.positive,
    ]);
  });

  test('a flat series of zeros has neutral bars', async () => {
    const values = Array(30).fill(0);
    const image = await drawChart(BarChart, values, { colors });
    saveImage(image, `bar-flat-${theme}`);
    expect(getEdgeColors(image, getBarPosition(values, 0))).toContain(colors.textSecondary);
  });

  test.each([30, 5000])('bars of %i points end at their high and low', async (count) => {
    const values = createRandomPnls(count);
    const image = await drawChart(BarChart, values, { colors });
    saveImage(image, `bar-${count}-points-${theme}`);
    const high = getBarPosition(values, Math.max(...values));
    const low = getBarPosition(values, Math.min(...values));
    expect(getEdgeColors(image, high)).toEqual([colors.background, colors.positive]);
    expect(getEdgeColors(image, low)).toEqual([colors.negative, colors.background]);
  });
});

describe('the line chart', () => {
  test('fades its area toward the bottom', async () => {
    const image = await drawChart(LineChart, [0, 10, 10]);
    const [top, middle, bottom] = [30, 80, 130].map((y) =>
      parseInt(image.getColor({ x: 250, y }).slice(3, 5), 16),
    );
    expect(top).toBeGreaterThan(middle);
    expect(middle).toBeGreaterThan(bottom);
  });

  test('has a dashed baseline at its first value', async () => {
    const values = [10, 0, 0];
    const image = await drawChart(LineChart, values);
    const { y } = getLinePosition(values, 10);
    const isPainted = [241, 244, 247, 250].map((x) => image.getColor({ x, y }) !== background);
    expect(isPainted).toEqual([true, false, true, false]);
  });

  test('has at most 400 vertices for 5,000 points', async () => {
    await drawChart(LineChart, createRandomEquities(5000));
    const line = getPaths().find((node) => node.props.strokeWidth === 2);
    expect(line.props.path.countPoints()).toBeLessThanOrEqual(400);
  });

  test('is grey while its data is stale', async () => {
    const image = await drawChart(LineChart, [1, 3, 2], { isMuted: true });
    expect(image.getColor(getLinePosition([1, 3, 2], 3))).toBe(textSecondary);
  });

  test('replaces its line when the values change', async () => {
    await drawChart(LineChart, [1, 3, 2]);
    await screen.rerender(<TestChart Chart={LineChart} values={[2, 1, 3]} />);
    const image = await captureImage();
    expect(image.getColor(getLinePosition([2, 1, 3], 1))).toBe(positive);
    expect(image.getColor(getLinePosition([1, 3, 2], 3))).toBe(background);
  });

  test('follows a resize', async () => {
    const size = { width: 500, height: 240 };
    await drawChart(LineChart, [2, 3, 1]);
    await layOutCharts(size);
    const image = await captureImage();
    expect(image.getColor(getLinePosition([2, 3, 1], 1, size))).toBe(positive);
  });
});

describe('the bar chart', () => {
  test('rounds the corners of a bar outward', async () => {
    const image = await drawChart(BarChart, [400]);
    const { x, y } = getPaths()[0].props.path.getBounds();
    expect(image.getColor({ x: x + 0.4, y: y + 0.4 })).toBe(background);
    expect(image.getColor({ x: x + 1.5, y: y + 1.5 })).toBe(positive);
  });

  test('has a bar for each of 90 points', async () => {
    await drawChart(BarChart, createRandomPnls(90));
    expect(getPaths()).toHaveLength(90);
  });

  test('has a bounded number of nodes for 5,000 points', async () => {
    await drawChart(BarChart, createRandomPnls(5000));
    expect(getPaths().length).toBeLessThanOrEqual(MAX_BAR_COUNT);
  });

  test('is grey while its data is stale', async () => {
    const image = await drawChart(BarChart, [400], { isMuted: true });
    expect(getEdgeColors(image, getBarPosition([400], 400))).toEqual([background, textSecondary]);
  });

  test('replaces its bars when the values change', async () => {
    await drawChart(BarChart, [1, 2, 3]);
    await screen.rerender(<TestChart Chart={BarChart} values={[-5]} />);
    expect(getPaths()).toHaveLength(1);
    expect(getEdgeColors(await captureImage(), getBarPosition([-5], -5))).toEqual([
      negative,
      background,
    ]);
  });

  test('follows a resize', async () => {
    const size = { width: 500, height: 240 };
    await drawChart(BarChart, [1, -2]);
    await layOutCharts(size);
    const position = getBarPosition([1, -2], -2, size);
    expect(getEdgeColors(await captureImage(), position)).toEqual([negative, background]);
  });
});

test.each([
  ['line', LineChart],
  ['bar', BarChart],
])('an idle %s chart schedules no frame', async (_name, Chart) => {
  await drawChart(Chart, [1, 3, 2]);
  expect(jest.getTimerCount()).toBeGreaterThan(0);
  await advanceTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});
