import { GUIDE_LIMITS } from '@/data/guide/contract';

import { getSimilarity, rescale } from '../taste/measures';
import type { ScoredStyle } from './types';

/** The parts of its score that a style loses as a near twin, and as a relative, of an earlier pick. */
const TWIN_PENALTY = 0.15;
const SAME_FAMILY_PENALTY = 0.15;
/** A style below this part of the top score would only be padding, unless any style will do. */
const MIN_SCORE_RATIO = 0.25;

function measureOverlap({ style: picked }: ScoredStyle, { style }: ScoredStyle): number {
  const twinPenalty = TWIN_PENALTY * rescale(getSimilarity(picked.id, style.id), 0.55, 0.9);
  return twinPenalty + (picked.familyId === style.familyId ? SAME_FAMILY_PENALTY : 0);
}

/** Takes the best style, then the best of the rest after a penalty for resembling earlier picks. */
export function selectPicks(
  scoredStyles: readonly ScoredStyle[],
  isOpenRequest: boolean,
): ScoredStyle[] {
  const topScore = Math.max(...scoredStyles.map(({ score }) => score));
  const remaining = scoredStyles.filter(
    ({ score }) => isOpenRequest || topScore <= 0 || score >= MIN_SCORE_RATIO * topScore,
  );
  const picks: ScoredStyle[] = [];
  while (picks.length < GUIDE_LIMITS.recommendationCount && remaining.length > 0) {
    const scores = remaining.map((candidate) => {
      const overlap = Math.max(0, ...picks.map((pick) => measureOverlap(pick, candidate)));
      return candidate.score - overlap * Math.abs(candidate.score);
    });
    picks.push(...remaining.splice(scores.indexOf(Math.max(...scores)), 1));
  }
  return picks;
}
