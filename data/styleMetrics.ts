import type { Style } from '@/content/types';

import type { TemperatureUnit } from './settings';

export const METRICS = ['ibu', 'abv', 'srm'] as const;

export type Metric = (typeof METRICS)[number];

/** Both ends are inclusive. */
export type NumberRange = { min: number; max: number };

/** The scale shared by every bar and slider of a metric. */
export const METRIC_SCALES: Record<Metric, NumberRange & { step: number }> = {
  ibu: { min: 0, max: 100, step: 5 },
  abv: { min: 2, max: 12, step: 0.5 },
  srm: { min: 1, max: 40, step: 1 },
};

/** Level names, each with the lowest midpoint that it applies to, in ascending order. */
const LEVEL_THRESHOLDS = {
  ibu: [
    ['faint', 0],
    ['gentle', 12],
    ['balanced', 25],
    ['firm', 35],
    ['bold', 50],
    ['intense', 70],
  ],
  abv: [
    ['light', 0],
    ['moderate', 4.5],
    ['strong', 6.5],
    ['veryStrong', 8.5],
  ],
  srm: [
    ['straw', 0],
    ['gold', 4],
    ['amber', 7],
    ['copper', 12],
    ['brown', 17],
    ['darkBrown', 22],
    ['black', 30],
  ],
} as const;

type Level = (typeof LEVEL_THRESHOLDS)[Metric][number][0] | 'red';

export function getMetricRange(style: Style, metric: Metric): NumberRange {
  return { min: style[`${metric}Min`], max: style[`${metric}Max`] };
}

export function getMetricMidpoint(style: Style, metric: Metric): number {
  const { min, max } = getMetricRange(style, metric);
  return (min + max) / 2;
}

export function getMetricLevel(style: Style, metric: Metric): Level {
  // Fruit Lambic's SRM describes the base beer, before the fruit colors it.
  if (metric === 'srm' && style.id === 'fruit-lambic') return 'red';
  const midpoint = getMetricMidpoint(style, metric);
  const thresholds = LEVEL_THRESHOLDS[metric];
  const [level] = thresholds.findLast(([, minimum]) => midpoint >= minimum) ?? thresholds[0];
  return level;
}

export function getServingTemperatureRange(style: Style, unit: TemperatureUnit): NumberRange {
  const convertCelsius = (celsius: number) =>
    unit === 'C' ? celsius : Math.round(celsius * 1.8 + 32);
  return { min: convertCelsius(style.serveTempMinC), max: convertCelsius(style.serveTempMaxC) };
}
