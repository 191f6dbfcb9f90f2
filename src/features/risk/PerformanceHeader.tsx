import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PerformanceStats } from '@/model/api/performance';
import { useIsEngineOffline, type EngineQuery } from '@/queries/useEngineQuery';
import type { ScrubStore } from '@/ui/charts/scrubStore';
import { layoutStyles } from '@/ui/layoutStyles';
import { PillGroup } from '@/ui/inputs/PillGroup';
import { MutedContext } from '@/ui/theme';
import { OPACITY } from '@/ui/tokens';
import { CurveHeadline } from './CurveHeadline';

/** Fits the longest label on one line, so that scrubbing never moves the chart. */
const MIN_HEADLINE_WIDTH = 150;

export const MAX_RANGE_DAYS = 90;
const RANGE_OPTIONS = [7, 30, MAX_RANGE_DAYS].map((days) => ({
  value: days,
  label: `${days}D`,
  accessibilityLabel: `${days} days`,
}));

interface PerformanceHeaderProps {
  performance: EngineQuery<PerformanceStats>;
  scrubStore: ScrubStore;
  rangeDays: number;
  onRangeChange: (rangeDays: number) => void;
}

/** The equity headline and the range picker. The picker stays usable when a range fails to load. */
export function PerformanceHeader({
  performance,
  scrubStore,
  rangeDays,
  onRangeChange,
}: PerformanceHeaderProps): ReactElement {
  const isOffline = useIsEngineOffline();
  const flexBasis = MIN_HEADLINE_WIDTH * useWindowDimensions().fontScale;
  const { data, error, staleDataTime, isPreviousData } = performance;
  return (
    <View style={[layoutStyles.spreadRow, styles.header]}>
      <View style={[styles.headline, { flexBasis }, isPreviousData && styles.dimmed]}>
        <MutedContext value={staleDataTime !== null}>
          <CurveHeadline
            points={data?.equityCurve}
            isLoading={!data && !error && !isOffline}
            scrubStore={scrubStore}
          />
        </MutedContext>
      </View>
      <PillGroup label="Range" options={RANGE_OPTIONS} value={rangeDays} onChange={onRangeChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Where both do not fit, the picker moves above the headline, which stays next to its chart.
  header: { flexWrap: 'wrap-reverse', rowGap: 6, marginTop: 6, marginBottom: -4 },
  headline: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  dimmed: { opacity: OPACITY.dimmed },
});
