import type { StyleId } from '@/content/styleIds';
import { STYLES } from '@/content/styles';
import type { Style, TasteTrait } from '@/content/types';
import { getMetricMidpoint } from '@/data/styleMetrics';

/** Maps `value` linearly so that `from` gives 0 and `to` gives 1, clamped to that interval. */
export function rescale(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns `compute` with its result for each catalog style worked out in advance. */
export function precompute<Value>(compute: (style: Style) => Value): (style: Style) => Value {
  const values = new Map(STYLES.map((style) => [style, compute(style)]));
  return (style) => values.get(style) ?? compute(style);
}

/** Returns the fraction of the flavor tags of `source` that `target` also has. */
export function getSharedTagRatio(source: Style, target: Style): number {
  const sharedTags = source.flavorTags.filter((tag) => target.flavorTags.includes(tag));
  return sharedTags.length / source.flavorTags.length;
}

function computeSimilarity(source: Style, target: Style): number {
  if (source === target) return 1;
  const traits = Object.keys(source.traits) as TasteTrait[];
  const distance = Math.hypot(
    ...traits.map((trait) => source.traits[trait] - target.traits[trait]),
    (getMetricMidpoint(source, 'abv') - getMetricMidpoint(target, 'abv')) / 2,
    (getMetricMidpoint(source, 'srm') - getMetricMidpoint(target, 'srm')) / 6,
  );
  return (
    0.6 * rescale(distance, 7, 1) +
    0.12 * getSharedTagRatio(source, target) +
    (source.familyId === target.familyId ? 0.06 : 0) +
    (source.nearbyStyleIds.includes(target.id) ? 0.15 : 0)
  );
}

const similarities = new Map(
  STYLES.map((source) => [
    source.id,
    new Map(STYLES.map((target) => [target.id, computeSimilarity(source, target)])),
  ]),
);

/** The similarity from which a reason may call two styles close. */
export const CLOSE_SIMILARITY = 0.5;

/** Returns how alike two styles taste, from 0 to 1 (the same style). */
export function getSimilarity(sourceId: StyleId, targetId: StyleId): number {
  return similarities.get(sourceId)?.get(targetId) ?? 0;
}
