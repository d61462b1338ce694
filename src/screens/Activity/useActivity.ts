import {useMemo, useState} from 'react';
import {
  countActivity,
  filterActivity,
  selectNewestEntries,
} from '../../domain/activity';
import type {ActivityFilter} from '../../domain/activity';
import {useActivityEntries} from '../../hooks/useActivityEntries';
import type {EventView} from '../../types/eventView';

const PAGE_SIZE = 200;

/** The newest entries that match the selected filter, a page at a time. */
export function useActivity(view: EventView) {
  const [selectedFilter, setSelectedFilter] = useState<ActivityFilter>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const allEntries = useActivityEntries(view);
  const counts = useMemo(() => countActivity(allEntries), [allEntries]);
  // Undoing the last entry of a filter removes that filter.
  const filter = counts[selectedFilter] > 0 ? selectedFilter : 'all';
  const entries = useMemo(
    () => selectNewestEntries(filterActivity(allEntries, filter), limit),
    [allEntries, filter, limit],
  );

  return {
    filter,
    counts,
    entries,
    selectFilter(nextFilter: ActivityFilter) {
      setSelectedFilter(nextFilter);
      setLimit(PAGE_SIZE);
    },
    loadNextPage: () => setLimit(entries.length + PAGE_SIZE),
  };
}
