import { SkiaChart, SkiaRenderer } from '@wuba/react-native-echarts';
import {
  init,
  use as registerExtensions,
  type EChartsCoreOption,
  type EChartsType,
} from 'echarts/core';
// Metro does not tree-shake, so 'echarts/charts' would bundle every chart type.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { useEffect, useRef, type ReactElement } from 'react';

registerExtensions([SkiaRenderer]);

interface EChartsCanvasProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}

/** The only module that evaluates echarts and Skia. `ChartFrame` imports it lazily. */
export default function EChartsCanvas({ option, width, height }: EChartsCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    // echarts types `renderer` as 'canvas' | 'svg', but SkiaRenderer registers 'skia'.
    const chart = init(canvasRef.current, null, { renderer: 'skia' as 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return <SkiaChart ref={canvasRef} handleGesture={false} />;
}
