import { splitFoldedWords } from '@/data/text';

import { FOOD_EMOJI } from '../vocabulary/emoji';
import { CONTRACTIONS, IGNORED_WORDS, WORD_REPLACEMENTS } from '../vocabulary/grammar';
import type { TermList } from '../vocabulary/types';

export const STOP = '.';
export const COMMA = ',';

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
const contractions = new Map(Object.entries(CONTRACTIONS));
const replacements = new Map(
  Object.entries(WORD_REPLACEMENTS).map(([word, phrase]) => [word, splitFoldedWords(phrase)]),
);

/** Returns the canonical words of `phrase`. Vocabulary terms and requests both go through it. */
export function splitPhrase(phrase: string): string[] {
  const words: string[] = [];
  for (const word of splitFoldedWords(phrase.replace(/[&+]/g, ' and '))) {
    if (ignoredWords.has(word)) continue;
    const contraction = word === 'not' && contractions.get(words.at(-1) ?? '');
    if (contraction) words[words.length - 1] = contraction;
    else words.push(...(replacements.get(word) ?? [word]));
  }
  return words;
}

/** Returns the canonical words of `text`, with `COMMA` after a clause and `STOP` after a sentence. */
export function splitText(text: string): string[] {
  const sentences = text
    .replace(/\bw\/o\b/gi, 'without')
    .replace(/\bw\//gi, 'with ')
    .replace(/\b(st|dr|mt)\./gi, '$1 ')
    .replace(/\//g, ' or ')
    .replace(/[\p{Extended_Pictographic}\p{Sk}\ufe0f\u200d~=|<>]/gu, (symbol) =>
      '`´'.includes(symbol) ? symbol : ` ${FOOD_EMOJI[symbol] ?? ''} `,
    )
    .split(/[.!?;…\n]+/);
  const words: string[] = [];
  for (const sentence of sentences) {
    for (const clause of sentence.split(/[,:()–—]|\s-+\s/)) {
      const clauseWords = splitPhrase(clause);
      if (clauseWords.length > 0) words.push(...clauseWords, COMMA);
    }
    if (words.length > 0) words[words.length - 1] = STOP;
  }
  return words;
}
