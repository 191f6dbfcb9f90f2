import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerClockValue } from '@/components/useServerClockValue';
import { formatEnumValue } from '@/format/text';
import { formatDuration, formatTimestamp } from '@/format/time';
import { isScanAgeSuspicious } from '@/model/alerts';
import type { EngineState, EngineStatus } from '@/model/status';
import { useStatus } from '@/queries/engineQueries';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { useSession } from '@/session/SessionContext';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useToneColor, type Tone } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';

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
    <Text variant="caption" tone={isSuspicious ? 'warning' : 'secondary'} isTabular>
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
  const dotColor = useToneColor(status && isFresh ? STATE_TONES[status.state] : 'secondary');

  let stateText = error || isOffline ? 'State unknown' : 'Connecting…';
  if (status && staleDataTime !== null) {
    const state = status.state === 'error' ? 'in error' : status.state;
    stateText = `Was ${state} at ${formatTimestamp(staleDataTime, today)}`;
  } else if (status) {
    stateText = `${formatEnumValue(status.state)} · `;
  }

  return (
    <View style={styles.title}>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.state}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <Text variant="caption" tone="secondary" style={layoutStyles.shrink}>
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
