import type { Style } from '@/content/types';
import { groupEntriesByStyle } from '@/data/journal/entriesByStyle';
import type { TastingEntry } from '@/data/journal/types';

/** The lowest rating that counts as high. The rating input calls it "Very good". */
export const MIN_HIGH_RATING = 3.5;

export type RatingSummary = { average: number; count: number };

/** Has a key for every tasted style. `count` and `sum` exclude unrated entries. */
export type RatingTotals = ReadonlyMap<string, { count: number; sum: number }>;

export function sumRatingsByStyle(entries: readonly TastingEntry[]): RatingTotals {
  const totals = new Map<string, { count: number; sum: number }>();
  for (const [styleId, styleEntries] of groupEntriesByStyle(entries)) {
    const total = { count: 0, sum: 0 };
    for (const { rating } of styleEntries) {
      if (rating === null) continue;
      total.count += 1;
      total.sum += rating;
    }
    totals.set(styleId, total);
  }
  return totals;
}

/** Averages the rated entries of `styles`. Returns null if there are none. */
export function summarizeRatings(
  totals: RatingTotals,
  styles: readonly Style[],
): RatingSummary | null {
  let count = 0;
  let sum = 0;
  for (const { id } of styles) {
    count += totals.get(id)?.count ?? 0;
    sum += totals.get(id)?.sum ?? 0;
  }
  return count === 0 ? null : { average: sum / count, count };
}

type Rated = { rating: RatingSummary };

/** Orders by average, then by number of ratings, both descending. */
export function compareBestFirst(first: Rated, second: Rated): number {
  return second.rating.average - first.rating.average || second.rating.count - first.rating.count;
}

export type RatedStyle = Rated & { style: Style };

/** Returns those of `styles` that have a rated entry, best first. */
export function rankRatedStyles(totals: RatingTotals, styles: readonly Style[]): RatedStyle[] {
  return styles
    .flatMap((style) => {
      const rating = summarizeRatings(totals, [style]);
      return rating ? [{ style, rating }] : [];
    })
    .sort(compareBestFirst);
}

export function countTastedStyles(totals: RatingTotals, styles: readonly Style[]): number {
  return styles.filter(({ id }) => totals.has(id)).length;
}
