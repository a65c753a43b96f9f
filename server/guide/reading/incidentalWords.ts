import pluralize from 'pluralize';

import { BARRIER_WORDS, FILLER_WORDS, LINKING_WORDS, PRONOUNS } from '../vocabulary/grammar';
import { LITERAL_TERMS, NON_BEER_NOUNS, TASTE_COMPANIONS } from '../vocabulary/narrative';
import { PREDICATE_VERBS } from '../vocabulary/sentiment';
import { isCue } from './cues';
import { isEnglishWord } from './dictionary';
import type { Match } from './types';
import { createWordSet, splitTerms } from './words';

/** How many matches on either side of a flavor word can show that it is about taste. */
const NEIGHBOR_COUNT = 3;
const SCENE_TOKEN_COUNT = 10;
const MIN_NOUN_LENGTH = 4;

const nonBeerNouns = createWordSet(NON_BEER_NOUNS);
const literalTerms = new Set(
  splitTerms(LITERAL_TERMS).flatMap((term) => [term, pluralize.plural(term)]),
);
const tasteCompanions = createWordSet(
  [TASTE_COMPANIONS, BARRIER_WORDS, FILLER_WORDS, LINKING_WORDS, PRONOUNS, PREDICATE_VERBS].join(),
);

export function isNonBeerNoun(word: string): boolean {
  return nonBeerNouns.has(word);
}

export function isLiteralTerm(text: string): boolean {
  return literalTerms.has(text);
}

function isAboutTaste({ text, senses: [sense] }: Match): boolean {
  if (sense?.kind === 'flavor') return !isLiteralTerm(text);
  if (sense?.kind !== 'cue') return sense?.kind === 'styles' || text === 'anything';
  return !isCue(sense, 'stop', 'comma', 'and', 'with', 'pairing', 'meal', 'reset', 'neutral');
}

function isUnrelatedNoun({ text, senses }: Match): boolean {
  return (
    senses.length === 0 &&
    text.length >= MIN_NOUN_LENGTH &&
    !/(ly|ing|ed)$/.test(text) &&
    !tasteCompanions.has(text) &&
    isEnglishWord(text)
  );
}

function listNeighbors(matches: readonly Match[], index: number, count: number): Match[] {
  return [
    ...matches.slice(Math.max(0, index - count), index),
    ...matches.slice(index + 1, index + 1 + count),
  ];
}

/** True for a flavor word that is not about the beer: "a heavy day", "our barn wedding". */
export function isIncidental(matches: readonly Match[], index: number): boolean {
  const next = matches[index + 1];
  const text = matches[index]?.text ?? '';
  const isLiteral = isLiteralTerm(text);
  const isPhrase = text.includes(' ');
  if (next && isNonBeerNoun(next.text)) return true;
  if (!isLiteral && (isPhrase || !next || !isUnrelatedNoun(next))) return false;

  const nextSense = next?.senses[0];
  if (isLiteral && nextSense?.kind === 'occasion' && nextSense.entry.prominence > 1) return true;
  const hasScene = listNeighbors(matches, index, SCENE_TOKEN_COUNT).some(({ senses: [sense] }) =>
    ['occasion', 'food', 'drink'].includes(sense?.kind ?? ''),
  );
  return hasScene && !listNeighbors(matches, index, NEIGHBOR_COUNT).some(isAboutTaste);
}
