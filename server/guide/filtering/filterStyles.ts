import type { Style } from '@/content/types';

import type { Constraint } from './constraints';

type FilterResult = {
  styles: readonly Style[];
  /** The description of each constraint that no remaining style could satisfy. */
  concessions: string[];
};

/**
 * Applies `constraints` in order. One that would leave no style gives way, and keeps only the
 * styles that come closest to it.
 */
export function filterStyles(
  candidates: readonly Style[],
  constraints: readonly Constraint[],
): FilterResult {
  let styles = candidates;
  const concessions = new Set<string>();
  for (const { description, measureViolation } of constraints) {
    const violations = styles.map(measureViolation);
    const smallest = Math.min(...violations);
    if (smallest > 0) concessions.add(description);
    styles = styles.filter((_style, index) => violations[index] === smallest);
  }
  return { styles, concessions: [...concessions] };
}
