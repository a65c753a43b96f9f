import type { StyleId } from '@/content/styleIds';

/** Returns 1 for the first of `picks`, less for each later one, and 0 for a style not among them. */
export function scoreRank(picks: readonly StyleId[], styleId: StyleId): number {
  const index = picks.indexOf(styleId);
  return index < 0 ? 0 : Math.max(0.35, 1 - index * 0.12);
}
