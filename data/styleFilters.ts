import type { FamilyId } from '@/content/families';
import type { FlavorTag } from '@/content/flavors';
import type { Origin } from '@/content/origins';
import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';

import { searchStyles, type StyleMatch } from './search/searchStyles';
import { getMetricRange, METRIC_SCALES, type Metric, type NumberRange } from './styleMetrics';

/** Groups combine with AND; the values within a list combine with OR. */
export type StyleFilters = Record<Metric, NumberRange> & {
  query: string;
  flavorTags: readonly FlavorTag[];
  origins: readonly Origin[];
  familyIds: readonly FamilyId[];
  bookmarkedOnly: boolean;
  untastedOnly: boolean;
};

export type FilterGroup = keyof StyleFilters;

/** The user data that the `bookmarkedOnly` and `untastedOnly` groups depend on. */
export type FilterContext = {
  bookmarkedStyleIds: ReadonlySet<string>;
  tastedStyleIds: ReadonlySet<string>;
};

export const EMPTY_STYLE_FILTERS: StyleFilters = {
  flavorTags: [],
  origins: [],
  familyIds: [],
  abv: METRIC_SCALES.abv,
  ibu: METRIC_SCALES.ibu,
  srm: METRIC_SCALES.srm,
  bookmarkedOnly: false,
  untastedOnly: false,
  query: '',
};

export const RANGE_PRESETS: Record<Metric, Record<'low' | 'medium' | 'high', NumberRange>> = {
  abv: { low: { min: 2, max: 5 }, medium: { min: 5, max: 7 }, high: { min: 7, max: 12 } },
  ibu: { low: { min: 0, max: 15 }, medium: { min: 25, max: 35 }, high: { min: 55, max: 100 } },
  srm: { low: { min: 1, max: 5 }, medium: { min: 9, max: 13 }, high: { min: 23, max: 40 } },
};

const FILTER_GROUPS = Object.keys(EMPTY_STYLE_FILTERS) as FilterGroup[];
const ALL_STYLE_MATCHES: StyleMatch[] = STYLES.map((style) => ({ style, reasons: [] }));

export function areRangesEqual(range: NumberRange, otherRange: NumberRange): boolean {
  return range.min === otherRange.min && range.max === otherRange.max;
}

export function isGroupActive(filters: StyleFilters, group: FilterGroup): boolean {
  switch (group) {
    case 'query':
      return filters.query.trim() !== '';
    case 'flavorTags':
    case 'origins':
    case 'familyIds':
      return filters[group].length > 0;
    case 'abv':
    case 'ibu':
    case 'srm':
      return !areRangesEqual(filters[group], METRIC_SCALES[group]);
    case 'bookmarkedOnly':
    case 'untastedOnly':
      return filters[group];
  }
}

export function getActiveGroups(filters: StyleFilters): FilterGroup[] {
  return FILTER_GROUPS.filter((group) => isGroupActive(filters, group));
}

export function clearGroup(filters: StyleFilters, group: FilterGroup): StyleFilters {
  return { ...filters, [group]: EMPTY_STYLE_FILTERS[group] };
}

/** A slider at the top of its scale has no upper bound. */
function overlapsRange(style: Style, metric: Metric, range: NumberRange): boolean {
  const styleRange = getMetricRange(style, metric);
  const isOpenEnded = range.max >= METRIC_SCALES[metric].max;
  return styleRange.max >= range.min && (isOpenEnded || styleRange.min <= range.max);
}

function matchesGroup(
  style: Style,
  group: Exclude<FilterGroup, 'query'>,
  filters: StyleFilters,
  context: FilterContext,
): boolean {
  switch (group) {
    case 'flavorTags':
      return filters.flavorTags.some((tag) => style.flavorTags.includes(tag));
    case 'origins':
      return filters.origins.includes(style.originCountry);
    case 'familyIds':
      return filters.familyIds.includes(style.familyId);
    case 'abv':
    case 'ibu':
    case 'srm':
      return overlapsRange(style, group, filters[group]);
    case 'bookmarkedOnly':
      return context.bookmarkedStyleIds.has(style.id);
    case 'untastedOnly':
      return !context.tastedStyleIds.has(style.id);
  }
}

/** Returns the matching styles in search order, or in catalog order without a query. */
export function filterStyles(filters: StyleFilters, context: FilterContext): StyleMatch[] {
  const matches = isGroupActive(filters, 'query') ? searchStyles(filters.query) : ALL_STYLE_MATCHES;
  const groups = getActiveGroups(filters).filter((group) => group !== 'query');
  return matches.filter(({ style }) =>
    groups.every((group) => matchesGroup(style, group, filters, context)),
  );
}

/**
 * Finds the single active group whose removal gives the most results. Returns undefined when no
 * removal gives any, or when only one group is active and removing it equals clearing all filters.
 */
export function findBestRelaxation(
  filters: StyleFilters,
  context: FilterContext,
): { group: FilterGroup; resultCount: number } | undefined {
  const groups = getActiveGroups(filters);
  if (groups.length < 2) return undefined;
  return groups
    .map((group) => ({
      group,
      resultCount: filterStyles(clearGroup(filters, group), context).length,
    }))
    .sort((first, second) => second.resultCount - first.resultCount)
    .find(({ resultCount }) => resultCount > 0);
}
