import type { Origin } from '@/content/origins';
import type { Style } from '@/content/types';

import { PROMINENCE_WEIGHTS } from '../reading/meal';
import { isDesired, isUnwanted } from '../reading/stances';
import type { Mention, Reading } from '../reading/types';
import { formatList, formatMetric } from '../speaking/format';
import { CLOSE_SIMILARITY, getSimilarity, sumBy } from '../taste/measures';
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
const DISLIKED_SIMILARITY_POINTS = -3;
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

function describeSharedQualities(
  style: Style,
  { qualities }: DrinkEntry | OccasionEntry,
  form: 'noun' | 'adjective',
): string {
  const shared = qualities.filter((qualityId) => hasQuality(style, qualityId));
  return formatList(shared.slice(0, 2).map((qualityId) => QUALITIES[qualityId][form]));
}

function scoreOccasion(style: Style, { entry }: Mention<'occasion'>, factor: number): Evidence {
  const detail = describeSharedQualities(style, entry, 'adjective');
  const points = factor * PROMINENCE_WEIGHTS[entry.prominence] * scoreProfile(style, entry);
  if (detail) return { topic: 'occasion', subject: entry.setting, detail, points };
  return entry.picks.includes(style.id)
    ? { topic: 'occasionPick', subject: entry.setting, points }
    : { points };
}

function scoreDrink(style: Style, drink: Mention<'drink'>): Evidence {
  const points = scoreProfile(style, drink.entry);
  if (isUnwanted(drink)) return { points: -points / 2 };
  const detail = describeSharedQualities(style, drink.entry, 'noun');
  if (detail) return { topic: 'drink', subject: drink.label, detail, points };
  return drink.entry.picks.includes(style.id)
    ? { topic: 'drinkPick', subject: drink.label, points }
    : { points };
}

function scoreNamedStyles(
  style: Style,
  mention: Mention<'styles'>,
  { intents }: Reading,
): Evidence {
  const { styleIds, role, label, stance } = mention;
  const similarity = Math.max(...styleIds.map((styleId) => getSimilarity(styleId, style.id)));
  if (isUnwanted(mention)) return { points: DISLIKED_SIMILARITY_POINTS * similarity };
  const factor = stance === 'tolerated' ? BACKGROUND_FACTOR : 1;

  if (!styleIds.includes(style.id)) {
    const points = factor * SIMILARITY_POINTS * similarity;
    return similarity >= CLOSE_SIMILARITY
      ? { topic: 'neighbor', subject: formatBaseline(mention), points }
      : { points };
  }
  // Someone who names one beer and asks what else is still served by the rest of its style.
  if (role !== 'beer' && intents.has('different')) return { points: 0 };
  const bonus = role === 'beer' ? 0 : NAMED_STYLE_POINTS + 4 * scoreRank(styleIds, style.id);
  return {
    topic: NAMED_STYLE_TOPICS[role],
    subject: label,
    points: factor * (SIMILARITY_POINTS + bonus),
  };
}

function formatOrigin(origin: Origin): string {
  if (origin === 'International') return 'all over the world';
  return origin === 'USA' ? 'the USA' : origin;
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
  const occasionFactor = namesTaste(reading) ? BACKGROUND_FACTOR : 1;
  const evidence: Evidence[] = [
    ...scoreMeal(style, reading.foods),
    ...scoreFlavors(style, reading),
    ...reading.drinks.map((drink) => scoreDrink(style, drink)),
    ...reading.styles.map((mention) => scoreNamedStyles(style, mention, reading)),
    ...reading.occasions.map((occasion) => scoreOccasion(style, occasion, occasionFactor)),
    ...reading.limits.map(({ metric }): Evidence => ({
      topic: 'limit',
      detail: formatMetric(style, metric),
      points: 0.03,
    })),
  ];
  if (reading.origins.some((origin) => isDesired(origin) && origin.styleIds.includes(style.id))) {
    evidence.push({ topic: 'origin', subject: formatOrigin(style.originCountry), points: 0.02 });
  }
  if (isOpenRequest(reading))
    evidence.push({ topic: 'house', points: HOUSE_POINTS * scoreRank(HOUSE_PICKS, style.id) });
  return evidence;
}
