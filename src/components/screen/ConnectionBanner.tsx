import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeEngineError } from '@/engine/describeEngineError';
import type { EngineError } from '@/engine/EngineError';
import { formatTimestamp } from '@/format/time';
import { useStatus } from '@/queries/engineQueries';
import { useConnectionProblem } from '@/queries/useConnectionProblem';
import { useRefresh } from '@/queries/useRefresh';
import { Notice } from '@/ui/feedback/Notice';
import { SPACING } from '@/ui/tokens';
import { useToday } from '@/ui/useClockValue';
import { ErrorNotice } from '../query/EngineErrorViews';

interface ConnectionBannerProps {
  /** The `staleDataTime` of the screen's main query. */
  staleDataTime: number | null;
}

function ProblemNotice({
  problem,
  staleDataTime,
}: ConnectionBannerProps & { problem: 'offline' | EngineError }): ReactElement {
  const today = useToday();
  const { refresh } = useRefresh();
  const statusTime = useStatus().staleDataTime;
  const updateTime = staleDataTime ?? statusTime;
  const timestamp = updateTime === null ? null : formatTimestamp(updateTime, today);
  const titleSuffix = timestamp === null ? '' : ` — last\u00A0updated\u00A0${timestamp}`;

  if (problem === 'offline')
    return <Notice icon={WifiOff} tone="warning" title={`Offline${titleSuffix}`} />;

  const { remedy, detail } = describeEngineError(problem);
  if (remedy === 'retry') {
    return (
      <ErrorNotice
        error={problem}
        onRetry={refresh}
        tone="warning"
        title={`Engine unreachable${titleSuffix}`}
      />
    );
  }
  return (
    <ErrorNotice
      error={problem}
      detail={timestamp === null ? detail : `${detail}\nLast updated ${timestamp}`}
    />
  );
}

/** Says once, below the header, why nothing on the screen is current. */
export function ConnectionBanner({ staleDataTime }: ConnectionBannerProps): ReactElement | null {
  const problem = useConnectionProblem();
  if (problem === null) return null;
  return (
    <View style={styles.banner}>
      <ProblemNotice problem={problem} staleDataTime={staleDataTime} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screenMargin, marginBottom: SPACING.cardGap },
});
