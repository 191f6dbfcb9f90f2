import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getSpokenText } from '../getSpokenText';
import type { Size } from './chartGeometry';
import type { ScrubStore } from './scrubStore';

/** Evaluating echarts and Skia is the largest cost of a launch, so it follows the first layout. */
export const LazyEChartsCanvas = lazy(() => import('./EChartsCanvas'));

export interface ChartProps extends Size {
  /** Points are equally spaced, so days without trading leave no gap. */
  values: readonly number[];
  scrubStore: ScrubStore;
  formatValue: (value: number) => string;
}

interface ChartFrameProps {
  /** Describes the chart for screen readers. */
  summary: string;
  /** Must give the frame a height. */
  style: StyleProp<ViewStyle>;
  renderChart: (size: Size) => ReactElement;
}

/** Measures the space for a chart, and renders the chart once its size is known. */
export function ChartFrame({ summary, style, renderChart }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={getSpokenText(summary)}
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab reports a width of 0.
        if (layout.width === 0) return;
        setWidth(Math.round(layout.width));
        setHeight(Math.round(layout.height));
      }}
    >
      {width > 0 && height > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Suspense>{renderChart({ width, height })}</Suspense>
        </View>
      )}
    </View>
  );
}
