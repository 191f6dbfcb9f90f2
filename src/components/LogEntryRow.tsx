import { useRecyclingState } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { getExcerpt } from '@/format/matches';
import { formatEnumValue } from '@/format/text';
import { formatTimeWithSeconds } from '@/format/time';
import type { LogEntry } from '@/model/api/logEntry';
import { HighlightedText } from '@/ui/HighlightedText';
import { Text } from '@/ui/Text';
import { TimelineRow } from '@/ui/rows/TimelineRow';
import { getLogCategoryIcon } from './getLogCategoryIcon';

const LEVEL_BADGES = {
  info: undefined,
  warn: { icon: TriangleAlert, tone: 'warning' },
  error: { icon: CircleAlert, tone: 'negative' },
} as const;

/**
 * Outside the row's state, because FlashList moves a visible entry to another cell when many new
 * ones arrive. An unchanged entry keeps its object across polls.
 */
const expandedEntries = new WeakSet<LogEntry>();

interface LogEntryRowProps {
  entry: LogEntry;
  hasConnector: boolean;
  /** Highlighted in the message and the reason. */
  searchText?: string;
  /** The formatted time. Defaults to the time of day, for a row below a day heading. */
  time?: string;
  /** Names the log as the source, for a timeline that also has signals and orders. */
  hasSourceLabel?: boolean;
}

/** A tap expands the entry. It works inside and outside a FlashList. */
export const LogEntryRow = memo(function LogEntryRow({
  entry,
  hasConnector,
  searchText = '',
  time: customTime,
  hasSourceLabel,
}: LogEntryRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(() => expandedEntries.has(entry), [entry]);

  function toggleExpansion(): void {
    if (isExpanded) expandedEntries.delete(entry);
    else expandedEntries.add(entry);
    setIsExpanded(!isExpanded);
  }

  const getVisibleText = (text: string): string =>
    isExpanded ? text : getExcerpt(text, searchText);

  const levelBadge = LEVEL_BADGES[entry.level];
  const level = formatEnumValue(entry.level);
  const category = formatEnumValue(entry.category);
  const message = getVisibleText(entry.message);
  const reason = getVisibleText(entry.reason ?? '');
  const time = customTime ?? formatTimeWithSeconds(entry.ts);
  const labelParts = [
    message,
    time,
    hasSourceLabel && 'Log',
    levelBadge && level,
    category,
    reason,
  ];

  return (
    <TimelineRow
      testID="log-row"
      icon={levelBadge?.icon ?? getLogCategoryIcon(entry.category)}
      tone={levelBadge?.tone}
      title={<HighlightedText text={message} searchText={searchText} />}
      subtitle={
        <>
          {hasSourceLabel && 'Log · '}
          {levelBadge && (
            <Text variant="caption" tone={levelBadge.tone}>
              {level}
            </Text>
          )}
          {levelBadge ? ` · ${category}` : category}
          {reason !== '' && ' · '}
          <HighlightedText text={reason} searchText={searchText} />
        </>
      }
      time={time}
      hasConnector={hasConnector}
      isExpanded={isExpanded}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={toggleExpansion}
    />
  );
});
