import { ORIGIN_SYNONYMS, ORIGINS } from '@/content/origins';
import { STYLES } from '@/content/styles';
import {
  COMPOUND_HEADS,
  FLAVORING_DRINKS,
  GENERIC_NAMES,
  NON_BEER_DRINKS,
  SPELLINGS_BY_TERMS,
  STOP_WORDS,
} from '@/content/styles/nameVocabulary';
import { splitFoldedWords } from '../text';
import { createLazyGetter } from './createLazyGetter';

/** Maps a spelling to the terms that it means. A stop word maps to no terms. */
export type Lexicon = ReadonlyMap<string, readonly string[]>;

export type Token = {
  /** One or more adjacent folded words, joined without spaces. */
  spelling: string;
  /** Empty when `spelling` is not in the lexicon. */
  terms: readonly string[];
};

const MAX_WORDS_PER_SPELLING = 4;
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_COMPOUND_PART_LENGTH = 16;
const COMPOUND_HEAD = new RegExp(`(?:${splitList(COMPOUND_HEADS).join('|')})$`);
const MEASUREMENT_OR_SYMBOL =
  /\b\d{1,4}(?:[.,]\d{1,3})?\s?(?:%|°|(?:ml|cl|l|oz|ibu|abv)\b)|\b\d{1,2}[.,]\d{1,2}\b|[+|=~<>$®™°\p{Extended_Pictographic}]/giu;

export function splitList(commaSeparatedList: string | undefined): string[] {
  return commaSeparatedList?.split(', ') ?? [];
}

/** Returns the folded words of `text`, without measurements such as "4.5%" and "330 ml". */
export function splitLabelWords(text: string): string[] {
  return splitFoldedWords(text.replace(MEASUREMENT_OR_SYMBOL, ' '));
}

export function getSpelling(text: string): string {
  return splitLabelWords(text).join('');
}

/** Returns a copy of `lexicon` in which each new word of `words` is its own term. */
export function extendLexicon(lexicon: Lexicon, words: readonly string[]): Lexicon {
  const extendedLexicon = new Map(lexicon);
  for (const word of words) {
    if (!extendedLexicon.has(word)) extendedLexicon.set(word, [word]);
  }
  return extendedLexicon;
}

/** Returns the lexicon of the words in the names of styles and of other drinks. */
export const getStyleLexicon = createLazyGetter((): Lexicon => {
  const lexicon = new Map<string, readonly string[]>();
  const addSpellings = (texts: readonly string[], terms: readonly string[]) => {
    for (const spelling of texts.map(getSpelling)) {
      if (!lexicon.has(spelling)) lexicon.set(spelling, terms);
    }
  };

  addSpellings(splitList(STOP_WORDS), []);
  for (const [terms, spellings] of Object.entries(SPELLINGS_BY_TERMS)) {
    addSpellings(splitList(spellings), splitLabelWords(terms));
  }
  for (const origin of ORIGINS) {
    addSpellings([origin, ...ORIGIN_SYNONYMS[origin]], [getSpelling(origin)]);
  }

  const styleNames = STYLES.flatMap((style) => [style.name, ...style.aliases, ...style.closestTo]);
  const names = [
    ...styleNames,
    ...Object.values(GENERIC_NAMES),
    ...Object.keys(SPELLINGS_BY_TERMS),
  ];
  const drinks = [NON_BEER_DRINKS, FLAVORING_DRINKS].flatMap(splitList);
  return extendLexicon(lexicon, [...splitLabelWords(names.join(' ')), ...drinks.map(getSpelling)]);
});

function findToken(spelling: string, lexicon: Lexicon): Token | undefined {
  const terms = lexicon.get(spelling);
  return terms && { spelling, terms };
}

/** Reads a `word` that is not in `lexicon` as a plural, a two-part compound or an unknown token. */
function tokenizeUnlistedWord(word: string, lexicon: Lexicon): Token[] {
  const singular = word.length > 3 && word.endsWith('s') && findToken(word.slice(0, -1), lexicon);
  if (singular) return [singular];

  const lastSplitIndex = Math.min(word.length - MIN_COMPOUND_PART_LENGTH, MAX_COMPOUND_PART_LENGTH);
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastSplitIndex; index++) {
    const first = findToken(word.slice(0, index), lexicon);
    const second = first && findToken(word.slice(index), lexicon);
    if (first?.terms.length && second?.terms.length) return [first, second];
  }
  return [{ spelling: word, terms: [] }];
}

/** Groups `words` into the longest spellings that `lexicon` has, and drops stop words. */
export function tokenizeWords(words: readonly string[], lexicon: Lexicon): Token[] {
  const tokens: Token[] = [];
  let nextIndex = 0;
  words.forEach((word, startIndex) => {
    if (startIndex < nextIndex) return;

    let longestToken: Token | undefined;
    let spelling = '';
    const endIndex = Math.min(words.length, startIndex + MAX_WORDS_PER_SPELLING);
    for (let index = startIndex; index < endIndex; index++) {
      spelling += words[index];
      const token = findToken(spelling, lexicon);
      if (token) {
        longestToken = token;
        nextIndex = index + 1;
      }
    }
    tokens.push(...(longestToken ? [longestToken] : tokenizeUnlistedWord(word, lexicon)));
  });
  return tokens.filter((token) => lexicon.get(token.spelling)?.length !== 0);
}

/** Returns the style word that `word` ends in, such as "bok" for "herfstbok". */
export function findCompoundHead(word: string): string | undefined {
  return COMPOUND_HEAD.exec(word)?.[0];
}

export function getUniqueTerms(tokens: readonly Token[]): string[] {
  return [...new Set(tokens.flatMap((token) => token.terms))];
}

/** Labels often omit these terms: "Irish Red" means "Irish Red Ale". */
export function isImpliedTerm(term: string): boolean {
  return term === 'ale' || term === 'beer';
}
