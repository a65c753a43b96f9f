import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { groupEntriesByStyle } from '@/data/journal/entriesByStyle';
import { filterStyles, type FilterContext } from '@/data/styleFilters';
import { sortStyleMatches } from '@/data/styleSort';

import { useBookmarksStore, useJournalStore, useStyleListStore } from './useStores';

function useFilterContext(): FilterContext {
  const bookmarkedStyleIds = useBookmarksStore(
    useShallow((state) => new Set(state.bookmarks.map(({ styleId }) => styleId))),
  );
  const tastedStyleIds = useJournalStore(
    useShallow((state) => new Set(groupEntriesByStyle(state.entries).keys())),
  );
  return useMemo(
    () => ({ bookmarkedStyleIds, tastedStyleIds }),
    [bookmarkedStyleIds, tastedStyleIds],
  );
}

/** The current filters and the styles that match them, in the selected order. */
export function useStyleResults() {
  const filters = useStyleListStore((state) => state.filters);
  const sort = useStyleListStore((state) => state.sort);
  const context = useFilterContext();
  const matches = useMemo(
    () => sortStyleMatches(filterStyles(filters, context), sort, filters),
    [filters, sort, context],
  );
  return { filters, sort, context, matches };
}
