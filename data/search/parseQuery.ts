import { correctWords } from './correctWords';
import { splitLabelWords, tokenizeWords, type Token } from './lexicon';
import type { NamePattern } from './namePatterns';
import { parseStyleName } from './parseStyleName';
import { findDocuments, getSearchLexicon } from './searchIndex';

export type ParsedQuery = {
  tokens: readonly Token[];
  /** The style name that the query contains, if any. */
  pattern: NamePattern | undefined;
  isOtherDrink: boolean;
};

/** Joins the last two words when they begin a spelling of several words, as in "new eng". */
function joinUnfinishedSpelling(words: readonly string[]): readonly string[] {
  const prefix = words.slice(-2).join('');
  const isUnfinished =
    words.length > 1 &&
    !getSearchLexicon().has(prefix) &&
    findDocuments('spellings', [prefix], { prefix: true }).length > 0;
  return isUnfinished ? [...words.slice(0, -2), prefix] : words;
}

function tokenizeKeywords(words: readonly string[]): Token[] {
  return tokenizeWords(words, getSearchLexicon()).filter((token) => token.terms.join() !== 'beer');
}

/** Whether `text` has any word other than stop words and "beer". */
export function hasKeywords(text: string): boolean {
  return tokenizeKeywords(splitLabelWords(text)).length > 0;
}

function tokenizeQuery(words: readonly string[]): Token[] {
  const tokens = tokenizeKeywords(words);
  // On its own, a stop word is the start of a longer word: "co" on the way to "coffee".
  return tokens.length > 0
    ? tokens
    : words.slice(0, 1).map((spelling) => ({ spelling, terms: [] }));
}

function parseWords(words: readonly string[]): ParsedQuery {
  return { tokens: tokenizeQuery(words), ...parseStyleName(words) };
}

/** A correction may refine a typed style ("imperail stout") but not replace it ("Better Lager"). */
function isRefinement({ pattern, tokens }: ParsedQuery, typedPattern: NamePattern): boolean {
  return (
    tokens.length === 1 ||
    pattern?.style.familyId === typedPattern.style.familyId ||
    typedPattern.terms.every((term) => pattern?.terms.includes(term))
  );
}

/** Tokenizes `query`, with typos corrected, and finds the style name in it. */
export function parseQuery(query: string): ParsedQuery {
  const words = splitLabelWords(query);
  const typed = parseWords(words);
  const corrected = parseWords(correctWords(joinUnfinishedSpelling(words), query));
  return !typed.pattern || isRefinement(corrected, typed.pattern) ? corrected : typed;
}
