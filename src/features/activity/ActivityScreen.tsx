import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityEventRow } from '@/components/activity/ActivityEventRow';
import { ActivityGap } from '@/components/activity/ActivityGap';
import { ActivityNotices } from '@/components/activity/ActivityNotices';
import { DayHeading, DayHeadingSkeleton } from '@/components/list/DayHeading';
import { QueryList } from '@/components/query/QueryList';
import { useRouteParameter } from '@/components/routes';
import { StackScreen } from '@/components/screen/StackScreen';
import { formatTimeWithSeconds } from '@/format/time';
import type { ActivityEvent } from '@/model/history/activity';
import { insertDayHeadings, type DayListRow } from '@/model/history/dayHeadings';
import { useActivity, type ActivityQuery } from '@/queries/useActivity';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { TimelineSkeleton } from '@/ui/rows/TimelineRow';

const SKELETON_ROW_COUNT = 8;
const GAP_ROW = { type: 'gap', key: 'gap' } as const;

type ActivityRow = DayListRow<ActivityEvent> | typeof GAP_ROW;

/** The gap row marks the time before which the timeline may lack entries. */
function getRows({ data, contiguousCount, paging }: ActivityQuery): ActivityRow[] {
  const events = data?.items ?? [];
  const keyedEvents = events.map((event) => ({ key: event.key, item: event }));
  const rows = insertDayHeadings(keyedEvents, (event) => event.time);
  if (!paging.hasMore) return rows;
  const lastContiguousKey = events[contiguousCount - 1]?.key;
  const gapIndex = rows.findIndex(({ key }) => key === lastContiguousKey) + 1;
  return [...rows.slice(0, gapIndex), GAP_ROW, ...rows.slice(gapIndex)];
}

function getRowType(row: ActivityRow): string {
  return row.type === 'item' ? row.item.type : row.type;
}

function renderRow(row: ActivityRow, activity: ActivityQuery): ReactElement {
  switch (row.type) {
    case 'heading':
      return <DayHeading time={row.time} />;
    case 'gap':
      return <ActivityGap activity={activity} />;
    case 'item':
      return (
        <ActivityEventRow
          event={row.item}
          time={formatTimeWithSeconds(row.item.time)}
          hasConnector={!row.isLastOfDay}
        />
      );
  }
}

function NoActivity({ symbol, isComplete }: { symbol: string; isComplete: boolean }): ReactElement {
  return isComplete ? (
    <EmptyState
      icon={History}
      title="No activity"
      help={`The engine lists no signal, order or log entry for ${symbol}.`}
    />
  ) : (
    <EmptyState
      icon={History}
      title="Activity incomplete"
      help={`Nothing that has loaded mentions ${symbol}.`}
    />
  );
}

function SymbolActivity({ symbol }: { symbol: string }): ReactElement {
  const activity = useActivity(symbol);
  return (
    <StackScreen title={`${symbol} activity`} staleDataTime={activity.staleDataTime}>
      <QueryList
        query={activity}
        subject="Activity"
        rows={getRows(activity)}
        getItemType={getRowType}
        renderItem={({ item }) => renderRow(item, activity)}
        header={<ActivityNotices activity={activity} />}
        skeleton={
          <View>
            <DayHeadingSkeleton />
            <TimelineSkeleton rowCount={SKELETON_ROW_COUNT} />
          </View>
        }
        emptyState={<NoActivity symbol={symbol} isComplete={activity.isComplete} />}
      />
    </StackScreen>
  );
}

export function ActivityScreen(): ReactElement {
  const symbol = useRouteParameter('symbol').trim();
  if (symbol !== '') return <SymbolActivity key={symbol} symbol={symbol} />;
  return (
    <StackScreen title="Activity">
      <EmptyState
        icon={History}
        title="No symbol in this link"
        help="Open a position, an order or a signal to see its activity."
      />
    </StackScreen>
  );
}
