import { useState } from 'react';

interface FilterState<Filter> {
  filter: Partial<Filter>;
  /** The `key` of the screen's `SearchField`. `clearFilter` changes it, which empties the field. */
  searchFieldKey: number;
  updateFilter: (changes: Partial<Filter>) => void;
  clearFilter: () => void;
}

export function useFilter<Filter>(): FilterState<Filter> {
  const [filter, setFilter] = useState<Partial<Filter>>({});
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  return {
    filter,
    searchFieldKey,
    updateFilter: (changes) => setFilter((previous) => ({ ...previous, ...changes })),
    clearFilter: () => {
      setFilter({});
      setSearchFieldKey((key) => key + 1);
    },
  };
}
