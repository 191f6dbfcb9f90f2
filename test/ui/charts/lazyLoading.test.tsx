/** A module is evaluated once in a test file, so this file holds a single test. */
import { screen } from '@testing-library/react-native';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { waitForDuration } from '@dev/mock-engine/injectFault';
import { createResponse } from '@dev/mock-engine/messages';
import { createAccount } from '@test/support/builders';
import { layOutCharts } from '@test/support/charts';
import { advanceTime, renderApp } from '@test/support/renderApp';

let mockIsEChartsEvaluated = false;
// Every entry point of echarts imports this module.
jest.mock('echarts/lib/core/echarts.js', () => {
  mockIsEChartsEvaluated = true;
  return jest.requireActual('echarts/lib/core/echarts.js');
});

function getEvaluatedLibraries() {
  // Skia defines the global `SkiaApi` when it is evaluated.
  return { echarts: mockIsEChartsEvaluated, skia: 'SkiaApi' in globalThis };
}

test("echarts and Skia are evaluated only after Dashboard's figures are on screen", async () => {
  const engine = createMockEngine();
  engine.setHandler('account', async () => {
    await waitForDuration(2000);
    return createResponse(createAccount({ equity: 10_100 }));
  });
  await renderApp({ engine });
  await layOutCharts();

  await advanceTime(2000);
  expect(screen.getByText('$10,100.00')).toBeVisible();
  expect(getEvaluatedLibraries()).toEqual({ echarts: false, skia: false });

  await layOutCharts();
  expect(getEvaluatedLibraries()).toEqual({ echarts: true, skia: true });
});
