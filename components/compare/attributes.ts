import { FAMILIES_BY_ID } from '@/content/families';
import { FLAVOR_NAMES } from '@/content/flavors';
import { GLASS_NAMES } from '@/content/glasses';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import type { TemperatureUnit } from '@/data/settings';
import { getMetricLevel, getMetricRange, METRICS, type Metric } from '@/data/styleMetrics';
import { t } from '@/i18n';
import { capitalizeText, formatMetricRange, formatServingTemperature } from '@/i18n/format';

export type Attribute = {
  id: string;
  label: string;
  /** Draws this metric's bar below the values. */
  metric?: Metric;
  /** Emphasizes the values that only one style has. */
  isTagList?: boolean;
  /** Returns the lines of text in the style's cell. */
  getValues(beerStyle: Style, tempUnit: TemperatureUnit): readonly string[];
};

/** The rows of the Compare screen, in order. */
export const ATTRIBUTES: readonly Attribute[] = [
  ...METRICS.map((metric) => ({
    id: metric,
    label: t(`styles.metrics.${metric}.name`),
    metric,
    getValues: (beerStyle: Style) => [
      formatMetricRange(metric, getMetricRange(beerStyle, metric)),
      t(`styles.levels.${getMetricLevel(beerStyle, metric)}`),
    ],
  })),
  {
    id: 'flavor',
    label: t('styles.filters.groups.flavorTags'),
    isTagList: true,
    getValues: ({ flavorTags }) => flavorTags.map((tag) => FLAVOR_NAMES[tag]),
  },
  {
    id: 'aroma',
    label: t('styles.detail.aroma'),
    isTagList: true,
    getValues: ({ aromaTags }) => aromaTags.map(capitalizeText),
  },
  {
    id: 'temperature',
    label: t('styles.detail.serveAt'),
    getValues: (beerStyle, tempUnit) => [formatServingTemperature(beerStyle, tempUnit)],
  },
  { id: 'glass', label: t('styles.detail.glass'), getValues: ({ glass }) => [GLASS_NAMES[glass]] },
  {
    id: 'pairings',
    label: t('styles.detail.pairings'),
    getValues: ({ pairings }) => pairings,
  },
  {
    id: 'origin',
    label: t('styles.filters.groups.origins'),
    getValues: ({ originCountry }) => [originCountry],
  },
  {
    id: 'family',
    label: t('styles.filters.groups.familyIds'),
    getValues: ({ familyId }) => [FAMILIES_BY_ID[familyId].name],
  },
  {
    id: 'nearby',
    label: t('styles.detail.nearby'),
    getValues: ({ nearbyStyleIds }) => nearbyStyleIds.map((styleId) => getStyle(styleId).name),
  },
];
