import { sumRatingsByStyle } from '@/data/passport/ratings';
import { createEntry } from '@/test/support/entryFactory';

/** Returns the totals of a journal with one entry per listed rating. Null is an unrated entry. */
export function createTotals(ratingsByStyleId: Record<string, (number | null)[]>) {
  return sumRatingsByStyle(
    Object.entries(ratingsByStyleId).flatMap(([styleId, ratings]) =>
      ratings.map((rating) => createEntry({ styleId, rating })),
    ),
  );
}
