import { FAMILIES_BY_ID } from '@/content/families';
import { FLAVOR_NAMES } from '@/content/flavors';
import type { FilterGroup, StyleFilters } from '@/data/styleFilters';
import { METRIC_SCALES, type Metric, type NumberRange } from '@/data/styleMetrics';
import { t } from '@/i18n';
import { formatMetricRange } from '@/i18n/format';

function describeRange(metric: Metric, range: NumberRange): string {
  const scale = METRIC_SCALES[metric];
  const formatValue = (value: number) => t(`styles.metrics.${metric}.value`, { value });
  if (range.max === scale.max) return t('styles.filters.andUp', { value: formatValue(range.min) });
  if (range.min === scale.min) return t('styles.filters.upTo', { value: formatValue(range.max) });
  return formatMetricRange(metric, range);
}

/** Returns the values of an active group in words, such as "Belgium, Germany". */
export function describeFilterGroup(filters: StyleFilters, group: FilterGroup): string {
  switch (group) {
    case 'query':
      return filters.query.trim();
    case 'flavorTags':
      return filters.flavorTags.map((tag) => FLAVOR_NAMES[tag]).join(', ');
    case 'origins':
      return filters.origins.join(', ');
    case 'familyIds':
      return filters.familyIds.map((familyId) => FAMILIES_BY_ID[familyId].name).join(', ');
    case 'abv':
    case 'ibu':
    case 'srm':
      return describeRange(group, filters[group]);
    case 'bookmarkedOnly':
    case 'untastedOnly':
      return t(`styles.filters.groups.${group}`);
  }
}
