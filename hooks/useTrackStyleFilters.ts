import { getActiveGroups, type StyleFilters } from '@/data/styleFilters';
import { METRICS } from '@/data/styleMetrics';

import { useDebouncedTrack } from './useDebouncedTrack';

export function useTrackStyleFilters(filters: StyleFilters, resultCount: number): void {
  const { query, ...groupValues } = filters;
  const { flavorTags, origins, familyIds, bookmarkedOnly, untastedOnly } = groupValues;
  const activeGroups = getActiveGroups(filters);
  const hasQuery = activeGroups.includes('query');
  const hasFilters = activeGroups.some((group) => group !== 'query');
  const ranges = METRICS.filter((metric) => activeGroups.includes(metric));

  useDebouncedTrack('style_searched', hasQuery ? { resultCount } : null, query);
  useDebouncedTrack(
    'styles_filtered',
    hasFilters
      ? {
          flavorTags,
          origins,
          familyIds,
          ranges,
          bookmarkedOnly,
          untastedOnly,
          hasQuery,
          resultCount,
        }
      : null,
    JSON.stringify(groupValues),
  );
}
