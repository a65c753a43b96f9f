import type { FamilyId } from '@/content/families';
import type { StyleId } from '@/content/styleIds';
import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';
import { getFamilyStyles, getStyle } from '@/data/catalog';
import {
  MIN_HIGH_RATING,
  rankRatedStyles,
  summarizeRatings,
  type RatedStyle,
  type RatingTotals,
} from '@/data/passport/ratings';

import { DEFAULT_FAMILY_RATING } from './rankNearbyStyles';

const SUGGESTION_COUNT = 3;

// Score adjustments, in stars.
const MISSING_STAMP_BONUS = 1.5;
const NEIGHBOR_INDEX_PENALTY = 0.1;
const REPETITION_PENALTY = 0.6;

/** One approachable, widely sold style per family. The first three taste least alike. */
const STARTER_STYLE_IDS: readonly StyleId[] = [
  'munich-helles',
  'american-pale-ale',
  'irish-stout',
  'hefeweizen',
  'american-amber-ale',
  'session-ipa',
  'belgian-blond',
  'gose',
];

export type Suggestion = { style: Style; earnsStamp: boolean } & (
  | { kind: 'neighbor' | 'favorite'; source: RatedStyle }
  | { kind: 'starter' | 'untried'; source?: undefined }
);

type Candidate = Suggestion & { baseScore: number };

function isStampMissing(totals: RatingTotals, familyId: FamilyId): boolean {
  return !getFamilyStyles(familyId).some(({ id }) => totals.has(id));
}

function scoreCandidate(candidate: Candidate, selected: readonly Suggestion[]): number {
  const { style, source, earnsStamp, baseScore } = candidate;
  const repeatsFamily = selected.some((other) => other.style.familyId === style.familyId);
  const repeatsSource = source !== undefined && selected.some((other) => other.source === source);

  let score = baseScore;
  if (repeatsFamily) score -= REPETITION_PENALTY;
  else if (earnsStamp) score += MISSING_STAMP_BONUS;
  if (repeatsSource) score -= REPETITION_PENALTY;
  return score;
}

/** Selects greedily by score, and uses a tier only once the earlier `tiers` are exhausted. */
function selectSuggestions(tiers: readonly Candidate[][]): Suggestion[] {
  const selected: Suggestion[] = [];
  for (const candidates of tiers) {
    while (selected.length < SUGGESTION_COUNT) {
      const [best] = candidates
        .filter(({ style }) => !selected.some((other) => other.style === style))
        .sort(
          (first, second) => scoreCandidate(second, selected) - scoreCandidate(first, selected),
        );
      if (!best) break;
      selected.push(best);
    }
  }
  return selected;
}

/**
 * Suggests up to three untried styles: neighbors of highly rated styles, then starters for missing
 * stamps, then the rest by family average. With no untried style left, returns the best rated.
 */
export function suggestStyles(totals: RatingTotals): Suggestion[] {
  const highlyRatedStyles = rankRatedStyles(totals, STYLES).filter(
    ({ rating }) => rating.average >= MIN_HIGH_RATING,
  );
  const untriedStyles = STYLES.filter(({ id }) => !totals.has(id));
  if (untriedStyles.length === 0) {
    return highlyRatedStyles
      .slice(0, SUGGESTION_COUNT)
      .map((source) => ({ kind: 'favorite', style: source.style, source, earnsStamp: false }));
  }

  const neighbors = highlyRatedStyles
    .flatMap((source) =>
      source.style.nearbyStyleIds.map(getStyle).map((style, index): Candidate => ({
        kind: 'neighbor',
        style,
        source,
        earnsStamp: isStampMissing(totals, style.familyId),
        baseScore: source.rating.average - index * NEIGHBOR_INDEX_PENALTY,
      })),
    )
    .filter(({ style }) => !totals.has(style.id));
  const starters = STARTER_STYLE_IDS.map(getStyle)
    .filter(({ familyId }) => isStampMissing(totals, familyId))
    .map((style): Candidate => ({ kind: 'starter', style, earnsStamp: true, baseScore: 0 }));
  const remaining = untriedStyles.map((style): Candidate => ({
    kind: 'untried',
    style,
    earnsStamp: isStampMissing(totals, style.familyId),
    baseScore:
      summarizeRatings(totals, getFamilyStyles(style.familyId))?.average ?? DEFAULT_FAMILY_RATING,
  }));
  return selectSuggestions([neighbors, starters, remaining]);
}
