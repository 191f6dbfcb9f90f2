import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModeChip } from '@/components/ModeChip';
import { formatTimestamp, formatTimeWithSeconds } from '@/format/time';
import { isEngineActive } from '@/model/controlRules';
import type { StatusSummary } from '@/model/api/status';
import { useFreshStatus } from '@/queries/engineQueries';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import { useSession } from '@/session/SessionContext';
import { Button } from '@/ui/buttons/Button';
import { Divider } from '@/ui/Divider';
import { Notice } from '@/ui/feedback/Notice';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { SheetHeader } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { MutedContext } from '@/ui/theme';
import { MESSAGE_ICONS } from '@/ui/feedback/toast';
import { useToday } from '@/ui/useClockValue';
import { useFlattenRun, useIsActionPending } from '../ControllerProvider';
import type { FlattenRun } from './createFlattenTracker';
import { describeFlattenRun } from './describeFlattenRun';
import { SymbolProgressRow } from './SymbolProgressRow';
import { useFlattenPolling } from './useFlattenPolling';

const MAX_ROW_COUNT = 20;

function describeEngineState(freshStatus: StatusSummary | null): string {
  if (freshStatus?.state === 'stopped') return 'is stopped';
  return freshStatus && isEngineActive(freshStatus) ? 'is still running' : 'may still be running';
}

function SymbolRows({ run }: { run: FlattenRun }): ReactElement {
  const { symbols } = run.progress;
  // When not every symbol fits, the ones that are not closed matter.
  const listedSymbols =
    symbols.length > MAX_ROW_COUNT
      ? symbols.filter(({ state }) => state !== 'closed').slice(0, MAX_ROW_COUNT)
      : symbols;
  return (
    <View>
      {listedSymbols.map((progress, index) => (
        <Fragment key={progress.symbol}>
          {index > 0 && <Divider />}
          <SymbolProgressRow
            progress={progress}
            isOverdue={run.hasTimedOut || run.hasModeChanged}
          />
        </Fragment>
      ))}
      {listedSymbols.length < symbols.length && (
        <Text variant="caption" tone="secondary">
          {symbols.length - listedSymbols.length} more not listed
        </Text>
      )}
    </View>
  );
}

function RunProgress({ run }: { run: FlattenRun }): ReactElement {
  const { label: engineLabel } = useSession();
  const freshStatus = useFreshStatus();
  const today = useToday();
  const isStale = useFlattenPolling(run);
  const { title, closedPercent, tone, notice } = describeFlattenRun(run, isStale, today);
  const sentTime = formatTimestamp(run.request.sentAt, today, formatTimeWithSeconds);
  const outcome =
    run.request.status === 'accepted'
      ? `Accepted at ${sentTime}`
      : `Sent at ${sentTime}, with no clear answer`;

  return (
    <>
      <SheetHeader
        title={title}
        description={`${outcome}. ${engineLabel} ${describeEngineState(freshStatus)}.`}
      >
        <ModeChip />
      </SheetHeader>
      <MutedContext value={isStale || run.hasModeChanged}>
        <ProgressBar label="Positions closed" percent={closedPercent} />
        {notice && <Notice {...notice} tone={tone} icon={MESSAGE_ICONS[tone]} />}
        <SymbolRows run={run} />
      </MutedContext>
    </>
  );
}

interface FlattenProgressContentProps {
  onStop: () => void;
  onClose: () => void;
}

export function FlattenProgressContent({
  onStop,
  onClose,
}: FlattenProgressContentProps): ReactElement {
  const { label: engineLabel } = useSession();
  const run = useFlattenRun();
  const isSending = useIsActionPending('flatten') || !run;
  const isStopPending = useIsActionPending('stop');
  const isStopOffered = useFreshStatus()?.state !== 'stopped' && !isSending;
  const isOffline = useIsEngineOffline();

  return (
    <>
      {isSending ? (
        <SheetHeader title="Sending flatten…" description={`Waiting for ${engineLabel} to answer.`}>
          <ModeChip />
        </SheetHeader>
      ) : (
        <RunProgress run={run} />
      )}
      <View style={styles.buttons}>
        {isStopOffered && (
          <Button
            label="Stop the engine"
            isDisabled={isOffline}
            isPending={isStopPending}
            onPress={onStop}
          />
        )}
        <Button label="Close" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});
