import Logs from 'lucide-react-native/icons/logs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayHeadingSkeleton } from '@/components/list/DayHeading';
import { FeedList } from '@/components/list/FeedList';
import { LogEntryRow } from '@/components/LogEntryRow';
import { TabScreen } from '@/components/screen/TabScreen';
import { useFilter } from '@/components/list/useFilter';
import { formatEnumValue } from '@/format/text';
import type { LogFilter } from '@/model/api/filters';
import { LOG_LEVELS } from '@/model/api/logEntry';
import { useLogs } from '@/queries/feedQueries';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { FilterBar } from '@/ui/inputs/FilterBar';
import { PillGroup } from '@/ui/inputs/PillGroup';
import { SearchField } from '@/ui/inputs/SearchField';
import { TimelineSkeleton } from '@/ui/rows/TimelineRow';
import { CategoryFilter } from './CategoryFilter';

const LEVEL_OPTIONS = [
  { value: undefined, label: 'All' },
  ...LOG_LEVELS.map((level) => ({ value: level, label: formatEnumValue(level) })),
];

export function LogScreen(): ReactElement {
  const { filter, searchFieldKey, updateFilter, clearFilter } = useFilter<LogFilter>();
  const query = useLogs(filter);
  const searchText = query.filter.q;

  return (
    <TabScreen title="Log" staleDataTime={query.staleDataTime}>
      <FilterBar
        searchField={
          <SearchField
            key={searchFieldKey}
            label="Search the log"
            onSearch={(q) => updateFilter({ q })}
          />
        }
      >
        <PillGroup
          label="Level"
          options={LEVEL_OPTIONS}
          value={filter.level}
          onChange={(level) => updateFilter({ level })}
        />
        <CategoryFilter
          entries={query.data?.items ?? []}
          value={filter.category}
          onChange={(category) => updateFilter({ category })}
        />
      </FilterBar>
      <FeedList
        key={query.filterKey}
        query={query}
        subject="Log"
        pluralNoun="entries"
        renderItem={(entry, isLastOfDay) => (
          <LogEntryRow entry={entry} hasConnector={!isLastOfDay} searchText={searchText} />
        )}
        skeleton={
          <View>
            <DayHeadingSkeleton />
            <TimelineSkeleton rowCount={8} />
          </View>
        }
        emptyState={
          <EmptyState
            icon={Logs}
            title="No log entries yet"
            help="What the engine does, and why, will appear here."
          />
        }
        onClearFilter={clearFilter}
      />
    </TabScreen>
  );
}
