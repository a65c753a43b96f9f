import { FAMILY_IDS, type FamilyId } from '@/content/families';
import { FLAVOR_TAGS, type FlavorTag } from '@/content/flavors';
import { ORIGINS, type Origin } from '@/content/origins';
import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';
import { MAX_RATING, RATING_STEP, type TastingEntry } from '@/data/journal/types';

import {
  compareBestFirst,
  MIN_HIGH_RATING,
  rankRatedStyles,
  summarizeRatings,
  type RatingSummary,
  type RatingTotals,
} from './ratings';

/** No average or ranking is based on fewer rated entries. */
const MIN_RATING_COUNT = 2;
/** With one style, the ratings cannot tell its flavors apart. */
const MIN_STYLE_COUNT_PER_FLAVOR = 2;
const MAX_FAVORITE_COUNT = 3;

/** The ratings of all styles that share a family, flavor or origin. */
export type RatedGroup<Key> = {
  key: Key;
  rating: RatingSummary;
  ratedStyleCount: number;
  bestStyle: Style;
};

function rateGroups<Key>(
  totals: RatingTotals,
  keys: readonly Key[],
  isMember: (style: Style, key: Key) => boolean,
): RatedGroup<Key>[] {
  return keys.flatMap((key) => {
    const styles = STYLES.filter((style) => isMember(style, key));
    const rating = summarizeRatings(totals, styles);
    const ratedStyles = rankRatedStyles(totals, styles);
    if (!rating || !ratedStyles[0] || rating.count < MIN_RATING_COUNT) return [];
    return [{ key, rating, ratedStyleCount: ratedStyles.length, bestStyle: ratedStyles[0].style }];
  });
}

/** A favorite is rated highly, and higher than the average over all styles. */
function selectFavorites<Key>(totals: RatingTotals, groups: RatedGroup<Key>[]): RatedGroup<Key>[] {
  const overallAverage = summarizeRatings(totals, STYLES)?.average ?? 0;
  // Shrinks small samples toward the overall average, so that two ratings rarely displace fifty.
  const getWeightedMargin = ({ rating }: RatedGroup<Key>) =>
    ((rating.average - overallAverage) * rating.count) / (rating.count + MIN_RATING_COUNT);

  return groups
    .filter(({ rating }) => rating.average >= MIN_HIGH_RATING && rating.average > overallAverage)
    .sort((first, second) => getWeightedMargin(second) - getWeightedMargin(first))
    .slice(0, MAX_FAVORITE_COUNT)
    .sort(compareBestFirst);
}

export function rankFamilies(totals: RatingTotals): RatedGroup<FamilyId>[] {
  const families = rateGroups(totals, FAMILY_IDS, (style, familyId) => style.familyId === familyId);
  return families.sort(compareBestFirst);
}

export function findFavoriteFlavors(totals: RatingTotals): RatedGroup<FlavorTag>[] {
  const flavors = rateGroups(totals, FLAVOR_TAGS, (style, tag) => style.flavorTags.includes(tag));
  return selectFavorites(
    totals,
    flavors.filter(({ ratedStyleCount }) => ratedStyleCount >= MIN_STYLE_COUNT_PER_FLAVOR),
  );
}

export function findFavoriteOrigins(totals: RatingTotals): RatedGroup<Origin>[] {
  const origins = rateGroups(totals, ORIGINS, (style, origin) => style.originCountry === origin);
  return selectFavorites(totals, origins);
}

/** Returns the best entry of each top-rated beer. Ties keep the order of `entries`. */
export function findBestRatedEntries(entries: readonly TastingEntry[]): TastingEntry[] {
  const ratedEntries = entries.filter((entry) => entry.rating !== null);
  if (ratedEntries.length < MIN_RATING_COUNT) return [];

  const entriesByBeer = new Map<string, TastingEntry>();
  for (let rating = MAX_RATING; rating >= MIN_HIGH_RATING; rating -= RATING_STEP) {
    for (const entry of ratedEntries) {
      if (entriesByBeer.size === MAX_FAVORITE_COUNT) break;
      if (entry.rating !== rating) continue;
      const beerKey = `${entry.beerName}\n${entry.brewery}`.toLowerCase();
      if (!entriesByBeer.has(beerKey)) entriesByBeer.set(beerKey, entry);
    }
  }
  return [...entriesByBeer.values()];
}
