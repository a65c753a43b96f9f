import { splitFoldedWords } from '@/data/text';

import { FOOD_EMOJI } from '../vocabulary/emoji';
import { IGNORED_WORDS } from '../vocabulary/grammar';
import { WORD_REPLACEMENTS } from '../vocabulary/replacements';
import type { TermList } from '../vocabulary/types';

/** Boundary markers. They are symbols, since folding removes punctuation. */
export const STOP = '|';
export const COMMA = '^';
export const COLON = '~';

export function splitTerms(terms: TermList = ''): string[] {
  return terms
    .split(',')
    .map((term) => term.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

export function createWordSet(terms: TermList): Set<string> {
  return new Set(splitFoldedWords(terms));
}

const ignoredWords = createWordSet(IGNORED_WORDS);
const replacements = new Map(
  Object.entries(WORD_REPLACEMENTS).map(([phrase, reading]) => [phrase, splitFoldedWords(reading)]),
);
const pairStarts = new Set(
  [...replacements.keys()].flatMap((phrase) => phrase.split(' ').slice(0, -1)),
);

/** Returns the canonical words of `phrase`. Vocabulary terms and requests both go through it. */
export function splitPhrase(phrase: string): string[] {
  const words: string[] = [];
  let previous = '';
  for (const word of splitFoldedWords(phrase.replace(/[&+]/g, ' and '))) {
    if (ignoredWords.has(word)) continue;
    const pairReading = pairStarts.has(previous)
      ? replacements.get(`${previous} ${word}`)
      : undefined;
    if (pairReading) words.pop();
    const reading = pairReading ?? replacements.get(word);
    if (reading) words.push(...reading);
    else words.push(word);
    previous = word;
  }
  return words;
}

export function createPhrasePattern(terms: TermList): RegExp {
  const phrases = splitTerms(terms).map((term) => splitPhrase(term).join(' '));
  return new RegExp(`\\b(?:${phrases.join('|')})\\b`);
}

export function isBoundary(word: string | undefined): boolean {
  return word === STOP || word === COMMA || word === COLON;
}

/** Returns the canonical words of `text`, with a boundary marker after each clause. */
export function splitText(text: string): string[] {
  const marked = text
    .replace(/\bw\/(o\b)?/gi, (_match, isNegated?: string) => (isNegated ? 'without' : 'with '))
    .replace(/\b(s?he)['’]ll\b/gi, '$1 will')
    .replace(/\b(st|dr|mt|[jw])\./gi, '$1 ')
    .replace(/\b(hates?|dislikes?|avoid) - /gi, '$1: ')
    .replace(/\b[0-3] ?(?:\/|out of) ?10\b|👎|🤮|🤢|❌|🚫|🙅/giu, ' yuck ')
    .replace(
      /\b(hop|smoke|fruit|roast|funk|spice|sugar|bitterness|IPA)[- ]?(?:free|less)\b/gi,
      ', no $1, ',
    )
    .replace(/\bno (?=\w+ yes\b)/gi, 'no, ')
    .replaceAll('/', ' or ')
    .replace(/[^\P{S}+`´]|\ufe0f|\u200d/gu, (symbol) => ` ${FOOD_EMOJI[symbol] ?? ''} `)
    .replace(/[.!?;…\n]+/g, ` ${STOP} `)
    .replaceAll(':', ` ${COLON} `)
    .replace(/[,()–—]| -+ /g, ` ${COMMA} `);
  return splitPhrase(marked).filter(
    (word, index, words) => !(isBoundary(word) && isBoundary(words[index - 1])),
  );
}
