import type { ReactElement } from 'react';
import { TabScreen } from '@/components/screen/TabScreen';
import { useFilter } from '@/components/list/useFilter';
import type { SignalFilter } from '@/model/api/filters';
import { SIGNAL_ACTIONS } from '@/model/api/signal';
import { useSignals } from '@/queries/feedQueries';
import { FilterBar } from '@/ui/inputs/FilterBar';
import { PillGroup } from '@/ui/inputs/PillGroup';
import { SearchField } from '@/ui/inputs/SearchField';
import { SignalList } from './SignalList';

const ACTION_OPTIONS = [
  { value: undefined, label: 'All' },
  ...SIGNAL_ACTIONS.map((action) => ({ value: action, label: action })),
];

export function SignalsScreen(): ReactElement {
  const { filter, searchFieldKey, updateFilter, clearFilter } = useFilter<SignalFilter>();
  const query = useSignals(filter);

  return (
    <TabScreen title="Signals" staleDataTime={query.staleDataTime}>
      <FilterBar
        searchField={
          <SearchField
            key={searchFieldKey}
            label="Search symbol"
            autoCapitalize="characters"
            onSearch={(symbol) => updateFilter({ symbol })}
          />
        }
      >
        <PillGroup
          label="Action"
          options={ACTION_OPTIONS}
          value={filter.action}
          onChange={(action) => updateFilter({ action })}
        />
      </FilterBar>
      <SignalList key={query.filterKey} query={query} onClearFilter={clearFilter} />
    </TabScreen>
  );
}
