import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityEventRow } from '@/components/activity/ActivityEventRow';
import { ActivityGap } from '@/components/activity/ActivityGap';
import { ActivityLink } from '@/components/activity/ActivityLink';
import { ActivityNotices } from '@/components/activity/ActivityNotices';
import { QueryContent } from '@/components/query/QueryContent';
import { formatDay, formatTime, getStartOfDay } from '@/format/time';
import type { ActivityEvent } from '@/model/history/activity';
import type { ActivityQuery } from '@/queries/useActivity';
import { Text } from '@/ui/Text';
import { TimelineSkeleton } from '@/ui/rows/TimelineRow';
import { useToday } from '@/ui/useClockValue';

const MAX_EVENT_COUNT = 5;

interface RecentActivityProps {
  symbol: string;
  activity: ActivityQuery;
}

function RecentEvents({
  symbol,
  activity,
  events,
}: RecentActivityProps & { events: ActivityEvent[] }): ReactElement {
  const today = useToday();
  const hasGap = activity.paging.hasMore && activity.contiguousCount < MAX_EVENT_COUNT;
  if (events.length === 0 && activity.isComplete) {
    return <Text tone="secondary">The engine lists no activity for {symbol}.</Text>;
  }
  return (
    <View>
      {events.map((event, index) => (
        <ActivityEventRow
          key={event.key}
          event={event}
          time={
            getStartOfDay(event.time) === today
              ? formatTime(event.time)
              : formatDay(event.time, today)
          }
          hasConnector={index < events.length - 1}
        />
      ))}
      {hasGap && <ActivityGap activity={activity} />}
      <ActivityLink symbol={symbol} />
    </View>
  );
}

/** The start of the symbol's timeline, and the link to the rest. */
export function RecentActivity({ symbol, activity }: RecentActivityProps): ReactElement {
  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        Activity
      </Text>
      <QueryContent
        query={activity}
        subject="Activity"
        skeleton={<TimelineSkeleton rowCount={MAX_EVENT_COUNT} />}
      >
        {({ items }) => (
          <>
            <ActivityNotices activity={activity} />
            <RecentEvents
              symbol={symbol}
              activity={activity}
              events={items.slice(0, MAX_EVENT_COUNT)}
            />
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 10 },
});
