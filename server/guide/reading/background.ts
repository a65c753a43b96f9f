import {
  BACKGROUND_PHRASES,
  OWN_TASTE_PHRASES,
  PIVOT_PHRASES,
  THIRD_PERSON_VERBS,
} from '../vocabulary/narrative';
import type { Clause } from './clauses';
import { isAboutBeer } from './scope';
import { isCue } from './cues';
import type { Mention } from './types';
import { createPhrasePattern } from './words';

const BACKGROUND = createPhrasePattern(BACKGROUND_PHRASES);
const PIVOT = createPhrasePattern(PIVOT_PHRASES);
const THIRD_PERSON = createPhrasePattern(THIRD_PERSON_VERBS);
const OWN_TASTE = createPhrasePattern(OWN_TASTE_PHRASES);

function isDish(mention: Mention): boolean {
  return mention.kind === 'food';
}

function listWishes(clauses: readonly Clause[]): Mention[] {
  return clauses.flatMap(({ slots }) =>
    slots.flatMap(({ mention }) => (mention?.stance === 'wanted' ? mention : [])),
  );
}

function findBackgroundClauses(clauses: readonly Clause[]): Clause[] {
  const texts = clauses.map(({ slots }, index) =>
    [clauses[index - 1]?.terminator, ...slots.map(({ text }) => text)].join(' '),
  );
  const pivotIndex = texts.findLastIndex((text) => PIVOT.test(text));
  const ownTasteIndex = texts.findLastIndex((text) => OWN_TASTE.test(text));
  return clauses.filter(({ slots }, index) => {
    const text = texts[index] ?? '';
    const isPraised = slots.some(({ sense }) => isCue(sense, 'desire', 'approval'));
    return (
      index < pivotIndex ||
      (index < ownTasteIndex && THIRD_PERSON.test(text)) ||
      (BACKGROUND.test(text) && !isPraised)
    );
  });
}

/**
 * Returns the terms that only set the scene, as in "I had a porter yesterday, now I want something
 * crisp". A beer or a dish is background only when the request goes on to ask for another.
 */
export function findBackgroundTerms(clauses: readonly Clause[]): Set<Mention> {
  const backgroundClauses = findBackgroundClauses(clauses);
  const background = listWishes(backgroundClauses);
  const foreground = listWishes(clauses.filter((clause) => !backgroundClauses.includes(clause)));
  return new Set(
    [isAboutBeer, isDish].flatMap((isOfClass) =>
      foreground.some(isOfClass) ? background.filter(isOfClass) : [],
    ),
  );
}
