import { GUIDE_LIMITS } from '@/data/guide/contract';

import { getSimilarity, rescale } from '../taste/measures';
import type { ScoredStyle } from './types';

/** The part of the top score that a near twin of an earlier pick loses. */
const TWIN_PENALTY = 0.12;

/** Takes the best style, then the best of the rest after a penalty for resembling earlier picks. */
export function selectPicks(scoredStyles: readonly ScoredStyle[]): ScoredStyle[] {
  const remaining = [...scoredStyles];
  const picks: ScoredStyle[] = [];
  const getAdjustedScore = ({ style, score }: ScoredStyle) => {
    const similarity = Math.max(0, ...picks.map((pick) => getSimilarity(pick.style.id, style.id)));
    return score - TWIN_PENALTY * Math.abs(picks[0]?.score ?? 0) * rescale(similarity, 0.55, 0.9);
  };
  while (picks.length < GUIDE_LIMITS.recommendationCount && remaining.length > 0) {
    const scores = remaining.map(getAdjustedScore);
    picks.push(...remaining.splice(scores.indexOf(Math.max(...scores)), 1));
  }
  return picks;
}
