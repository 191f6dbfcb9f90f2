import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServerClockValue } from '@/components/useServerClockValue';
import { formatEnumValue } from '@/format/text';
import { formatDuration, formatTimestamp } from '@/format/time';
import { isScanAgeSuspicious } from '@/model/alerts';
import type { EngineState, EngineStatus } from '@/model/api/status';
import { useStatus } from '@/queries/engineQueries';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { useSession } from '@/session/SessionContext';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useToneColor, type Tone } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';

/** The header does not scroll, so it must leave height for the figures. */
const MAX_FONT_SCALE = 1.4;
/** In a narrower window, the scan's age gets its own line instead of wrapping as it counts. */
const MIN_SINGLE_LINE_WIDTH = 375;

const STATE_TONES: Record<EngineState, Tone> = {
  running: 'positive',
  scanning: 'accent',
  stopped: 'secondary',
  error: 'negative',
};

function describeScanAge({ lastScanAt }: EngineStatus, serverTime: number): string {
  return lastScanAt === null
    ? 'no scan yet'
    : `scanned ${formatDuration(serverTime - lastScanAt)} ago`;
}

/** A component of its own, because it renders every second. */
function ScanAge(): ReactElement {
  const text = useServerClockValue(describeScanAge);
  const isSuspicious = useServerClockValue(isScanAgeSuspicious);
  return (
    <Text
      variant="caption"
      tone={isSuspicious ? 'warning' : 'secondary'}
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

/** The engine's name and state. */
export function EngineTitle(): ReactElement {
  const { label } = useSession();
  const { data: status, error, isFresh, staleDataTime } = useStatus();
  const isOffline = useIsEngineOffline();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const separator = width / fontScale < MIN_SINGLE_LINE_WIDTH ? '\n' : ' · ';
  const dotColor = useToneColor(status && isFresh ? STATE_TONES[status.state] : 'secondary');

  let stateText = error || isOffline ? 'State unknown' : 'Connecting…';
  if (status && staleDataTime !== null) {
    const state = status.state === 'error' ? 'in error' : status.state;
    stateText = `Was ${state} at ${formatTimestamp(staleDataTime, today)}`;
  } else if (status) {
    stateText = formatEnumValue(status.state) + separator;
  }

  return (
    <View style={styles.title}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={styles.state}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <Text
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {stateText}
          {isFresh && <ScanAge />}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 2, paddingBottom: 6 },
  state: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
