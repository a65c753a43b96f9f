import type { Style } from '@/content/types';

import type { StyleMatch } from './search/searchStyles';
import { isGroupActive, type StyleFilters } from './styleFilters';
import { getMetricMidpoint, getMetricRange, METRICS } from './styleMetrics';
import { normalizeText } from './text';

export const STYLE_SORTS = ['match', 'name', 'abv', 'ibu', 'srm'] as const;

export type StyleSort = (typeof STYLE_SORTS)[number];

/** Returns 0 for a name match, 1 for an alias match and 2 for any other match. */
function getFieldRank({ reasons }: StyleMatch): number {
  if (reasons.some(({ field }) => field === 'name')) return 0;
  return reasons.some(({ field }) => field === 'alias') ? 1 : 2;
}

function countSelectedFlavors(style: Style, filters: StyleFilters): number {
  return style.flavorTags.filter((tag) => filters.flavorTags.includes(tag)).length;
}

/** Sums, over the active sliders, how far the style's range extends outside the selected range. */
function getRangeMismatch(style: Style, filters: StyleFilters): number {
  let mismatch = 0;
  for (const metric of METRICS) {
    const { min, max } = getMetricRange(style, metric);
    const excess = Math.max(0, filters[metric].min - min) + Math.max(0, max - filters[metric].max);
    mismatch += excess / (max - min);
  }
  return mismatch;
}

/** Tags are authored most prominent first, so a lower index is a stronger flavor. */
function getFirstSelectedFlavorIndex(style: Style, filters: StyleFilters): number {
  return style.flavorTags.findIndex((tag) => filters.flavorTags.includes(tag));
}

function sortByRelevance(matches: StyleMatch[], filters: StyleFilters): StyleMatch[] {
  const rankedGroups = ['flavorTags', ...METRICS] as const;
  if (!rankedGroups.some((group) => isGroupActive(filters, group))) return matches;
  return [...matches].sort(
    (first, second) =>
      getFieldRank(first) - getFieldRank(second) ||
      countSelectedFlavors(second.style, filters) - countSelectedFlavors(first.style, filters) ||
      getRangeMismatch(first.style, filters) - getRangeMismatch(second.style, filters) ||
      getFirstSelectedFlavorIndex(first.style, filters) -
        getFirstSelectedFlavorIndex(second.style, filters),
  );
}

/** Sorts the result of `filterStyles`. Ties keep their order. */
export function sortStyleMatches(
  matches: StyleMatch[],
  sort: StyleSort,
  filters: StyleFilters,
): StyleMatch[] {
  if (sort === 'match') return sortByRelevance(matches, filters);
  if (sort === 'name') {
    return [...matches].sort((first, second) =>
      normalizeText(first.style.name) < normalizeText(second.style.name) ? -1 : 1,
    );
  }
  return [...matches].sort(
    (first, second) => getMetricMidpoint(first.style, sort) - getMetricMidpoint(second.style, sort),
  );
}
