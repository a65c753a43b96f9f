import { splitLabelWords, tokenizeWords, type Token } from './lexicon';
import type { NamePattern } from './namePatterns';
import { parseStyleName } from './parseStyleName';
import { findDocuments, getSearchLexicon } from './searchIndex';

export type ParsedQuery = {
  /** With typos corrected. */
  tokens: readonly Token[];
  /** The style name that the query contains, if any. */
  pattern: NamePattern | undefined;
  isOtherDrink: boolean;
};

const MAX_QUERY_LENGTH = 200;
const MIN_FUZZY_LENGTH = 4;
/** Beside other unknown words, a short word is more likely an invented name than a typo. */
const MIN_FUZZY_LENGTH_AMONG_UNKNOWN_WORDS = 6;

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns the indexed spelling that the unknown `word` most likely stands for, if any. */
function findCorrection(word: string, minFuzzyLength: number): string | undefined {
  if (word.length < 3 || /\d/.test(word)) return undefined;

  const completions = findDocuments('spellings', [word], { prefix: true });
  if (completions.some(({ document }) => document.entries.length > 0)) return undefined;

  const candidates = [
    ...completions,
    ...listTranspositions(word).flatMap((spelling) => findDocuments('spellings', [spelling])),
    ...(word.length >= minFuzzyLength ? findDocuments('spellings', [word], { fuzzy: 1 }) : []),
  ].map(({ document, matchedValues }) => ({
    spelling: matchedValues[0],
    weight: Math.max(0, ...document.entries.map((entry) => entry.weight)),
  }));
  return candidates.sort((first, second) => second.weight - first.weight)[0]?.spelling;
}

function correctWords(words: readonly string[]): string[] {
  const unknownWords = tokenizeWords(words, getSearchLexicon())
    .filter((token) => token.terms.length === 0)
    .map((token) => token.spelling);
  const minFuzzyLength =
    unknownWords.length > 1 ? MIN_FUZZY_LENGTH_AMONG_UNKNOWN_WORDS : MIN_FUZZY_LENGTH;

  return words.map((word) =>
    unknownWords.includes(word) ? (findCorrection(word, minFuzzyLength) ?? word) : word,
  );
}

/** Joins the last two words when they begin a spelling of several words, as in "new eng". */
function joinUnfinishedSpelling(words: readonly string[]): readonly string[] {
  const prefix = words.slice(-2).join('');
  const isUnfinished =
    words.length > 1 &&
    !getSearchLexicon().has(prefix) &&
    findDocuments('spellings', [prefix], { prefix: true }).length > 0;
  return isUnfinished ? [...words.slice(0, -2), prefix] : words;
}

export function parseQuery(query: string): ParsedQuery {
  const typedWords = splitLabelWords(query.slice(0, MAX_QUERY_LENGTH));
  const correctedWords = correctWords(joinUnfinishedSpelling(typedWords));
  const typedName = parseStyleName(typedWords);
  const correctedName = parseStyleName(correctedWords);
  const typedPattern = typedName.kind === 'style' ? typedName.pattern : undefined;
  const correctedPattern = correctedName.kind === 'style' ? correctedName.pattern : undefined;

  // A correction may refine the typed style ("imperail stout") but not replace it ("Better Lager").
  const isRefinement =
    typedPattern?.terms.every((term) => correctedPattern?.terms.includes(term)) ?? true;
  const tokens = tokenizeWords(isRefinement ? correctedWords : typedWords, getSearchLexicon());
  const specificTokens = tokens.filter((token) => token.terms.join() !== 'beer');
  return {
    tokens: specificTokens.length > 0 ? specificTokens : tokens,
    pattern: isRefinement ? correctedPattern : typedPattern,
    isOtherDrink: typedName.kind === 'otherDrink',
  };
}
