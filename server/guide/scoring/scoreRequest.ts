import type { Origin } from '@/content/origins';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import { getMetricRange } from '@/data/styleMetrics';

import { constrainMetric } from '../filtering/constraints';
import { PROMINENCE_WEIGHTS } from '../reading/meal';
import { isDesired, isUnwanted } from '../reading/stances';
import type { Mention, NumericLimit, Reading } from '../reading/types';
import { formatList, formatMetric } from '../speaking/format';
import { CLOSE_SIMILARITY, getSharedTagRatio, getSimilarity, sumBy } from '../taste/measures';
import { hasQuality, QUALITIES } from '../taste/qualities';
import { HOUSE_PICKS } from '../vocabulary/intents';
import type { DrinkEntry, OccasionEntry } from '../vocabulary/types';
import { scoreRank } from './rank';
import { formatBaseline, scoreFlavors } from './scoreFlavors';
import { scoreMeal } from './scoreMeal';
import type { Evidence } from './types';

const PICK_POINTS = 8;
const QUALITY_POINTS = 4;
const NAMED_STYLE_POINTS = 8;
const SIMILARITY_POINTS = 10;
const SHARED_TAG_POINTS = 3;
const DISLIKED_DISTANCE_POINTS = 4;
/** Smoke, sourness and strength need a reason, so they lose every tie. */
const ACQUIRED_TASTE_POINTS = -1;
const STRENGTH_POINTS = -1;
const HOUSE_POINTS = 3;
/** The part of its weight that an occasion keeps beside a dish, a flavor or a drink. */
const BACKGROUND_FACTOR = 0.3;

const NAMED_STYLE_TOPICS = {
  style: 'orderedStyle',
  nearest: 'nearestStyle',
  beer: 'beerStyle',
  origin: 'origin',
} as const;

function scoreProfile(style: Style, { qualities, picks }: DrinkEntry | OccasionEntry): number {
  const fit =
    sumBy(qualities, (qualityId) => QUALITIES[qualityId].measure(style)) / qualities.length;
  return PICK_POINTS * scoreRank(picks, style.id) + QUALITY_POINTS * fit;
}

function listSharedQualities(style: Style, { qualities }: DrinkEntry | OccasionEntry) {
  return qualities
    .filter((qualityId) => hasQuality(style, qualityId))
    .map((qualityId) => QUALITIES[qualityId]);
}

function scoreOccasion(style: Style, { entry }: Mention<'occasion'>, factor: number): Evidence {
  const points = factor * PROMINENCE_WEIGHTS[entry.prominence] * scoreProfile(style, entry);
  const detail = listSharedQualities(style, entry)[0]?.adjective;
  const isPick = entry.picks.includes(style.id);
  const isIncidental = entry.prominence === 1 && factor < 1;
  if (isIncidental || !(detail || isPick)) return { points };
  const lines = isPick ? entry.lines : undefined;
  return {
    topic: detail ? 'occasion' : 'occasionPick',
    subject: entry.setting,
    detail,
    lines,
    points,
  };
}

function scoreOccasions(style: Style, reading: Reading): Evidence[] {
  const topProminence = Math.max(...reading.occasions.map(({ entry }) => entry.prominence));
  const hasTaste = namesTaste(reading);
  return reading.occasions.map((occasion) => {
    const isBackground = hasTaste || (occasion.entry.prominence === 1 && topProminence > 1);
    return scoreOccasion(style, occasion, isBackground ? BACKGROUND_FACTOR : 1);
  });
}

function scoreDrink(style: Style, drink: Mention<'drink'>): Evidence {
  const points = scoreProfile(style, drink.entry);
  if (isUnwanted(drink)) return { points: -points / 2 };
  const detail = formatList(
    listSharedQualities(style, drink.entry)
      .slice(0, 2)
      .map(({ noun }) => noun),
  );
  if (detail) return { topic: 'drink', subject: drink.label, detail, points };
  return drink.entry.picks.includes(style.id)
    ? { topic: 'drinkPick', subject: drink.label, points }
    : { points };
}

function scoreNamedStyles(
  style: Style,
  mention: Mention<'styles'>,
  { intents, flavors, limits }: Reading,
): Evidence {
  const { styleIds, role, label, stance } = mention;
  const isRelative = limits.length + flavors.length > 0;
  const similarities = styleIds.map((styleId) => getSimilarity(styleId, style.id));
  // The most typical style of a group counts as much as the nearest one.
  const similarity = ((similarities[0] ?? 0) + Math.max(...similarities)) / 2;
  if (isUnwanted(mention)) {
    const points = DISLIKED_DISTANCE_POINTS * (CLOSE_SIMILARITY - Math.max(...similarities));
    return { topic: 'excludedStyle', subject: label, points };
  }
  const factor = stance === 'tolerated' ? BACKGROUND_FACTOR : 1;

  if (!styleIds.includes(style.id)) {
    // "Old Rasputin but lighter" is far from its baseline in weight, and should still taste like it.
    const tagPoints = isRelative
      ? SHARED_TAG_POINTS *
        Math.max(...styleIds.map((styleId) => getSharedTagRatio(getStyle(styleId), style)))
      : 0;
    const points = factor * (SIMILARITY_POINTS * similarity + tagPoints);
    return similarity >= CLOSE_SIMILARITY
      ? { topic: 'neighbor', subject: formatBaseline(mention), points }
      : { points };
  }
  if (intents.has('different')) return { points: 0 };
  const bonus = role === 'beer' ? 0 : NAMED_STYLE_POINTS + 4 * scoreRank(styleIds, style.id);
  return {
    topic: NAMED_STYLE_TOPICS[role],
    subject: label,
    points: factor * (SIMILARITY_POINTS + bonus + (isRelative ? SHARED_TAG_POINTS : 0)),
  };
}

function formatOrigin(origin: Origin): string {
  if (origin === 'International') return 'all over the world';
  return origin === 'USA' ? 'the USA' : origin;
}

/** The filter judges the middle of a range, so a particular beer can still be outside `limit`. */
function describeLimit(style: Style, limit: NumericLimit): Evidence {
  const { min, max } = getMetricRange(style, limit.metric);
  const evidence = { detail: formatMetric(style, limit.metric), points: 0.03 };
  if (max > limit.max) return { ...evidence, topic: 'limitWarning', subject: 'higher' };
  if (min < limit.min) return { ...evidence, topic: 'limitWarning', subject: 'lower' };
  return { ...evidence, topic: 'limit' };
}

function namesTaste({ flavors, foods, drinks, styles }: Reading): boolean {
  return (
    foods.length > 0 ||
    [...flavors, ...drinks].some(isDesired) ||
    styles.some((mention) => !isUnwanted(mention))
  );
}

/** True when the request at most rules things out, which leaves the choice to the Guide. */
export function isOpenRequest(reading: Reading): boolean {
  return !namesTaste(reading) && reading.occasions.length === 0;
}

export function scoreRequest(style: Style, reading: Reading): Evidence[] {
  const evidence: Evidence[] = [
    { points: ACQUIRED_TASTE_POINTS * QUALITIES.unusual.measure(style) },
    { points: STRENGTH_POINTS * QUALITIES.strong.measure(style) },
    ...scoreMeal(style, reading.foods),
    ...scoreFlavors(style, reading),
    ...reading.drinks.map((drink) => scoreDrink(style, drink)),
    ...reading.styles.map((mention) => scoreNamedStyles(style, mention, reading)),
    ...scoreOccasions(style, reading),
    ...reading.limits
      .filter((limit) => constrainMetric(limit).measureViolation(style) === 0)
      .map((limit) => describeLimit(style, limit)),
  ];
  if (reading.origins.some((origin) => isDesired(origin) && origin.styleIds.includes(style.id))) {
    evidence.push({ topic: 'origin', subject: formatOrigin(style.originCountry), points: 0.02 });
  }
  if (isOpenRequest(reading))
    evidence.push({ topic: 'house', points: HOUSE_POINTS * scoreRank(HOUSE_PICKS, style.id) });
  return evidence;
}
