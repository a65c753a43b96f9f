import measureEditDistance from 'damerau-levenshtein';
import stem from 'wink-porter2-stemmer';

import { COMMON_PROPER_NOUNS } from '../vocabulary/beers';
import { INFORMAL_WORDS } from '../vocabulary/grammar';
import { isEnglishWord } from './dictionary';
import { isLiteralTerm } from './incidentalWords';
import { LEXICON } from './lexicon';
import { createWordSet } from './words';

const MIN_TYPO_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** The dictionary lists these as words. */
const KEYBOARD_MASH = /^(?:qwerty|azerty|(.)\1{2,})$/;

const knownWords = new Set([...LEXICON.keys()].flatMap((phrase) => phrase.split(' ')));

const foodWords = new Set(
  [...LEXICON].flatMap(([phrase, [sense]]) => (sense?.kind === 'food' ? phrase.split(' ') : [])),
);
const otherRealWords = createWordSet(`${INFORMAL_WORDS}, ${COMMON_PROPER_NOUNS}`);

const wordsByInitial = new Map<string, string[]>();
const wordsBySound = new Map<string, string>();
const wordsByStem = new Map<string, string>();
for (const word of knownWords) {
  const group = wordsByInitial.get(word.charAt(0)) ?? [];
  group.push(word);
  wordsByInitial.set(word.charAt(0), group);

  const kind = LEXICON.get(word)?.[0]?.kind;
  if (kind && !wordsBySound.has(getSoundKey(word))) wordsBySound.set(getSoundKey(word), word);
  if (
    (kind === 'flavor' || kind === 'occasion') &&
    !isLiteralTerm(word) &&
    !wordsByStem.has(stem(word))
  ) {
    wordsByStem.set(stem(word), word);
  }
}

/** Collapses spellings that sound alike, so that "hefeweisen" and "heffevizen" share a key. */
function getSoundKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/s?ch/g, 'sh')
    .replace(/ight/g, 'ite')
    .replace(/(?:ou|ow)e?r/g, 'or')
    .replace(/ck|q|c(?![ehiy])/g, 'k')
    .replace(/z|c(?=[eiy])/g, 's')
    .replace(/w/g, 'v')
    .replace(/ei|ie|ee|ea|ey|y/g, 'i')
    .replace(/oo|ui/g, 'u')
    .replace(/(.)\1+/g, '$1');
}

function countMissingLetters(word: string, other: string): number {
  let count = 0;
  for (const letter of word) if (!other.includes(letter)) count++;
  return count;
}

function findNearestWord(typo: string): string | undefined {
  const maxEdits = typo.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  let nearest: { word: string; cost: number } | undefined;
  for (const word of wordsByInitial.get(typo.charAt(0)) ?? []) {
    if (word.length < MIN_TYPO_LENGTH || Math.abs(word.length - typo.length) > maxEdits) continue;
    const changedLetterCount = countMissingLetters(typo, word) + countMissingLetters(word, typo);
    // One wrong letter in four is more often a name than a typo.
    const maxChangedCount =
      typo.length === MIN_TYPO_LENGTH ? word.length - typo.length : 2 * maxEdits;
    if (changedLetterCount > maxChangedCount) continue;
    const { steps } = measureEditDistance(typo, word);
    // Ties go to a word that is a term by itself, then to one made of the same letters.
    const cost = steps + (LEXICON.has(word) ? 0 : 0.3) + changedLetterCount / 10;
    if (steps <= maxEdits && cost < (nearest?.cost ?? Infinity)) nearest = { word, cost };
  }
  return nearest?.word;
}

export function isRecognizedWord(word: string): boolean {
  if (KEYBOARD_MASH.test(word)) return false;
  return knownWords.has(word) || otherRealWords.has(word) || isEnglishWord(word);
}

/**
 * Returns the vocabulary word that `word` inflects or misspells, or else `word`. A real English
 * word is never treated as a typo.
 */
function repairWord(word: string): string {
  if (knownWords.has(word) || word.length < MIN_TYPO_LENGTH || /[^a-z]/.test(word)) return word;
  const root = word.replace(/(ish|esque|like|e?y)$/, '');
  if (isEnglishWord(word)) {
    if (word.endsWith('ish') && LEXICON.get(root)?.[0]?.kind === 'flavor') return root;
    return (/(ing|ed|ness|ion)$/.test(word) && wordsByStem.get(stem(word))) || word;
  }
  if (otherRealWords.has(word)) return word;
  if (root.length >= MIN_TYPO_LENGTH && LEXICON.has(root)) return root;
  return wordsBySound.get(getSoundKey(word)) ?? findNearestWord(word) ?? word;
}

/** True for a food that is written as one word but was typed as two, such as "sea food". */
function isSplitCompound(first: string, second: string): boolean {
  const isLongEnough = first.length >= 3 && second.length >= 3;
  return isLongEnough && foodWords.has(first + second) && !LEXICON.has(`${first} ${second}`);
}

export function repairWords(words: readonly string[]): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const previous = joined.at(-1) ?? '';
    if (isSplitCompound(previous, word)) joined[joined.length - 1] = previous + word;
    else joined.push(word);
  }
  return joined.map(repairWord);
}
