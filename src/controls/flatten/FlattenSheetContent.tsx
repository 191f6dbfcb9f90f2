import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ModeChip } from '@/components/ModeChip';
import { PositionTotals } from '@/components/PositionTotals';
import { formatCount } from '@/format/numbers';
import { formatTimestamp } from '@/format/time';
import { countRows, type List } from '@/model/parsing/list';
import type { Position } from '@/model/api/position';
import { isEngineActive } from '@/model/controlRules';
import { useFreshStatus, useStatus } from '@/queries/engineQueries';
import { useIsEngineOffline, type EngineQuery } from '@/queries/useEngineQuery';
import { useSession } from '@/session/SessionContext';
import { Button } from '@/ui/buttons/Button';
import { Divider } from '@/ui/Divider';
import { HoldButton } from '@/ui/buttons/HoldButton';
import { SwitchRow } from '@/ui/rows/ListRow';
import { Notice } from '@/ui/feedback/Notice';
import { SheetHeader } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { MutedContext } from '@/ui/theme';
import { useToday } from '@/ui/useClockValue';
import { formatSymbolList } from '../controlMessages';
import { describeMode } from '../sheets/describeConfirmation';
import { NotSentNotice } from '../sheets/NotSentNotice';
import { useConfirmation, type ConfirmationSheetProps } from '../sheets/useConfirmation';
import { useCurrentPositions } from '../sheets/useCurrentPositions';

type PositionsQuery = EngineQuery<List<Position>>;

function describePositions(
  { data: positions, staleDataTime }: PositionsQuery,
  today: number,
): string {
  if (!positions) return 'Position count unknown. Checking…';
  const count = formatCount(countRows(positions), 'position');
  const parts = [
    staleDataTime !== null && `Last known at ${formatTimestamp(staleDataTime, today)}: ${count}`,
    formatSymbolList(positions.items),
    positions.invalidCount > 0 && `${positions.invalidCount} unreadable`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No open positions. Working orders will be canceled.';
}

function PositionsSummary({ query }: { query: PositionsQuery }): ReactElement {
  const today = useToday();
  if (!query.data && query.error) {
    const detail = 'The positions could not be read. You can still flatten.';
    return (
      <Notice icon={TriangleAlert} tone="warning" title="Position count unknown" detail={detail} />
    );
  }
  return (
    <MutedContext value={!query.isFresh}>
      <PositionTotals positions={query.data} />
      <Text variant="caption" tone="secondary">
        {describePositions(query, today)}
      </Text>
    </MutedContext>
  );
}

export function FlattenSheetContent(sheetProps: ConfirmationSheetProps): ReactElement {
  const { label: engineLabel } = useSession();
  const { mode, isPending, notSentMessage, confirm } = useConfirmation('flatten', sheetProps);
  const positions = useCurrentPositions();
  const refetchStatus = useStatus().refetch;
  const freshStatus = useFreshStatus();
  const isOffline = useIsEngineOffline();
  const [isStopSelected, setIsStopSelected] = useState(false);

  const isStopOffered = freshStatus?.state !== 'stopped';
  const isKnownRunning = freshStatus !== null && isEngineActive(freshStatus);
  const subject =
    positions.isFresh && positions.data
      ? formatCount(countRows(positions.data), 'position')
      : 'all positions';

  return (
    <>
      <SheetHeader
        title={`Flatten ${subject}?`}
        description={`${engineLabel} will close every position ${describeMode(mode)}. This can’t be undone.`}
      >
        <ModeChip />
      </SheetHeader>
      <PositionsSummary query={positions} />
      {isStopOffered && (
        <View style={{ gap: 8 }}>
          <Divider />
          <SwitchRow
            label="Also stop the engine"
            detail={`It ${isKnownRunning ? 'is' : 'may be'} running and may open new positions.`}
            detailTone="warning"
            isOn={isStopSelected}
            onChange={setIsStopSelected}
          />
        </View>
      )}
      <NotSentNotice message={notSentMessage} />
      <View>
        {isPending ? (
          <Button label="Sending…" variant="destructive" isPending onPress={sheetProps.onCancel} />
        ) : (
          <HoldButton
            verb="flatten"
            isDisabled={isOffline}
            // The hold gives this read time to reveal a change of mode, without delaying the flatten.
            onHoldStart={() => void refetchStatus()}
            onConfirm={() => void confirm({ shouldStopFirst: isStopOffered && isStopSelected })}
          />
        )}
        <Button
          label={isPending ? 'Close' : 'Cancel'}
          variant="plain"
          onPress={sheetProps.onCancel}
        />
      </View>
    </>
  );
}
