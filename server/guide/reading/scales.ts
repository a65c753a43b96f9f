import { LOW_DEGREE_WORDS } from '../vocabulary/grammar';
import type { Clause } from './clauses';
import { isCue } from './cues';
import type { Slot } from './scope';
import type { Mention } from './types';
import { createWordSet } from './words';

const lowDegreeWords = createWordSet(LOW_DEGREE_WORDS);

function isScale(mention: Mention): boolean {
  if (mention.kind !== 'flavor' || mention.stance !== mention.initialStance) return false;
  return mention.stance === 'tolerated' || mention.label === 'bitterness';
}

function asksForLowDegree(slots: readonly Slot[]): boolean {
  return (
    slots.some(({ text }) => lowDegreeWords.has(text.split(' ')[0] ?? '')) &&
    !slots.some(
      ({ text, sense }) =>
        text === 'any' || isCue(sense, 'negation', 'tolerance', 'acceptance', 'excess', 'with'),
    )
  );
}

/** Returns the scales whose low end is asked for from a distance: "the mildest, alcohol wise". */
export function findLoweredScales(clauses: readonly Clause[]): Mention[] {
  return clauses.flatMap((clause, index) => {
    const isAside = clause.slots.at(-1)?.text === 'wise';
    const context = isAside ? clauses.slice(Math.max(0, index - 1), index + 2) : [clause];
    if (!context.some(({ slots }) => asksForLowDegree(slots))) return [];
    return clause.slots.flatMap(({ mention }) => (mention && isScale(mention) ? mention : []));
  });
}
