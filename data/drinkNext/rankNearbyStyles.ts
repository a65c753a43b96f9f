import type { StyleId } from '@/content/styleIds';
import type { Style } from '@/content/types';
import { getFamilyStyles, getStyle } from '@/data/catalog';
import { summarizeRatings, type RatingSummary, type RatingTotals } from '@/data/passport/ratings';

/** Replaces the average of a family that has no rated entry. */
export const DEFAULT_FAMILY_RATING = 3;

export type NearbyPick = {
  style: Style;
  familyRating: RatingSummary | null;
  isBookmarked: boolean;
  isLogged: boolean;
};

function scorePick({ familyRating, isBookmarked }: NearbyPick): number {
  return 2 * (familyRating?.average ?? DEFAULT_FAMILY_RATING) + (isBookmarked ? 1 : 0);
}

/** Scores closer than this differ only by floating-point error, and are a tie. */
const SCORE_TOLERANCE = 1e-12;

function comparePicks(first: NearbyPick, second: NearbyPick): number {
  if (first.isLogged !== second.isLogged) return first.isLogged ? 1 : -1;
  const difference = scorePick(second) - scorePick(first);
  return Math.abs(difference) < SCORE_TOLERANCE ? 0 : difference;
}

/** Orders the neighbors of `baseStyle` by score, logged ones last. Ties keep the authored order. */
export function rankNearbyStyles(
  baseStyle: Style,
  totals: RatingTotals,
  bookmarkedStyleIds: readonly StyleId[],
): NearbyPick[] {
  return baseStyle.nearbyStyleIds
    .map(getStyle)
    .map((style) => ({
      style,
      familyRating: summarizeRatings(totals, getFamilyStyles(style.familyId)),
      isBookmarked: bookmarkedStyleIds.includes(style.id),
      isLogged: totals.has(style.id),
    }))
    .sort(comparePicks);
}
