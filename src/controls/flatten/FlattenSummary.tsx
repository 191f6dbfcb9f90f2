import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/buttons/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/useClockValue';
import { useController, useFlattenRun } from '../ControllerProvider';
import { useOpenControlSheet } from '../OpenSheetContext';
import type { FlattenRun } from './createFlattenTracker';
import { describeFlattenRun } from './describeFlattenRun';
import { useFlattenPolling } from './useFlattenPolling';

function RunSummary({ run }: { run: FlattenRun }): ReactElement {
  const { flattenTracker } = useController();
  const openSheet = useOpenControlSheet();
  const isStale = useFlattenPolling(run);
  const { title, closedPercent, tone, notice } = describeFlattenRun(run, isStale, useToday());
  const hasConcluded = run.progress.isFlat || run.hasTimedOut || run.hasModeChanged;

  return (
    <View style={layoutStyles.row}>
      <RowPressable
        aria-label={`Flatten progress: ${[title, notice?.title, notice?.detail].filter(Boolean).join('. ')}`}
        onPress={() => openSheet('flattenProgress')}
        style={styles.summary}
      >
        <Text variant="caption" weight="medium" tone={isStale ? 'secondary' : 'primary'}>
          {title}
          {notice && (
            <Text variant="caption" weight="medium" tone={tone}>
              {` · ${notice.title}`}
            </Text>
          )}
        </Text>
        {notice ? (
          <Text variant="caption" tone="secondary">
            {notice.detail}
          </Text>
        ) : (
          <View aria-hidden style={styles.bar}>
            <ProgressBar label="Positions closed" percent={closedPercent} />
          </View>
        )}
      </RowPressable>
      {hasConcluded && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            tone="secondary"
            iconSize={18}
            label="Dismiss flatten progress"
            onPress={flattenTracker.clearRun}
          />
        </View>
      )}
    </View>
  );
}

/** The progress of the last flatten on the Controls card. A tap opens the details. */
export function FlattenSummary(): ReactElement | null {
  const run = useFlattenRun();
  return run && <RunSummary run={run} />;
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', marginVertical: -4 },
  bar: { marginTop: 6 },
  dismiss: { margin: -12 },
});
