import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '@/services/ServicesContext';
import { ChartFrame } from '@/ui/charts/ChartFrame';
import { useScrubStore } from '@/ui/charts/scrubStore';
import { ColorsContext, MutedContext } from '@/ui/theme';
import { DARK_COLORS } from '@/ui/tokens';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { getCanvas, layOutCharts } from './charts';
import { createTestServices } from './createTestServices';
import { rasterizeCanvas } from './rasterizeCanvas';

const services = createTestServices(createMockEngine());

/** A chart without a screen around it. */
export function TestChart({ Chart, values, colors = DARK_COLORS, isMuted = false }) {
  const props = { values, scrubStore: useScrubStore(), tone: 'positive', formatValue: String };
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ColorsContext value={colors}>
          <MutedContext value={isMuted}>
            <ChartFrame
              summary="Test chart"
              renderChart={(size) => <Chart {...size} {...props} />}
            />
          </MutedContext>
        </ColorsContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

export function getPaths() {
  return getCanvas(/Test chart/).queryAll((node) => node.type === 'skPath');
}

export function captureImage(colors = DARK_COLORS) {
  return rasterizeCanvas(getCanvas(/Test chart/), colors.background);
}

export async function drawChart(Chart, values, props = {}) {
  await render(<TestChart Chart={Chart} values={values} {...props} />);
  await layOutCharts();
  return captureImage(props.colors);
}
