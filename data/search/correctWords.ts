import { foldText, normalizeText } from '../text';
import { findCompoundHead, tokenizeWords } from './lexicon';
import { findDocuments, getSearchLexicon, type DocumentResult } from './searchIndex';

const MIN_FUZZY_LENGTH = 4;
/** Beside other unknown words, a short word is more likely an invented name than a typo. */
const MIN_FUZZY_LENGTH_AMONG_UNKNOWN_WORDS = 6;
/** A short word with another initial ("free", "tree") is a different word, not a typo. */
const MIN_LENGTH_FOR_WRONG_INITIAL = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** MiniSearch counts a transposition as two edits, so transpositions are looked up exactly. */
function findTranspositions(word: string): DocumentResult[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  ).flatMap((transposition) => findDocuments('spellings', [foldText(transposition)]));
}

function findSimilarSpellings(word: string): DocumentResult[] {
  const results = findDocuments('spellings', [word], { fuzzy: 1 });
  if (results.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    return findDocuments('spellings', [word], { fuzzy: 2 });
  }
  return results.filter(
    ({ matchedValues }) =>
      word.length >= MIN_LENGTH_FOR_WRONG_INITIAL || matchedValues[0]?.slice(1) !== word.slice(1),
  );
}

/** Returns the indexed spelling that an unknown word most likely stands for, if any. */
function findCorrection(unfoldedWord: string, minFuzzyLength: number): string | undefined {
  const word = foldText(unfoldedWord);
  if (word.length < 3 || /\d/.test(word)) return undefined;

  // The start of an indexed phrase is left to prefix search, which keeps all of its completions.
  const completions = findDocuments('spellings', [word], { prefix: true });
  if (completions.some(({ document }) => document.entries.length > 0)) return undefined;

  const candidates = [
    ...completions,
    ...findTranspositions(unfoldedWord),
    ...(word.length >= minFuzzyLength ? findSimilarSpellings(word) : []),
  ].map(({ document, matchedValues }) => ({
    spelling: matchedValues[0],
    weight: Math.max(0, ...document.entries.map((entry) => entry.weight)),
  }));
  const [bestCandidate] = candidates.sort((first, second) => second.weight - first.weight);
  return bestCandidate?.spelling ?? findCompoundHead(word);
}

/** Replaces each misspelled word in `words`, which are the folded words of `query`. */
export function correctWords(words: readonly string[], query: string): string[] {
  const unknownWords = tokenizeWords(words, getSearchLexicon())
    .filter((token) => token.terms.length === 0)
    .map((token) => token.spelling);
  const minFuzzyLength =
    unknownWords.length > 1 ? MIN_FUZZY_LENGTH_AMONG_UNKNOWN_WORDS : MIN_FUZZY_LENGTH;
  // Folding would hide the transposition in "gsoe" by reading "oe" as an umlaut.
  const unfoldedWords = normalizeText(query).split(' ');

  return words.map((word) => {
    if (!unknownWords.includes(word)) return word;
    const unfoldedWord = unfoldedWords.find((candidate) => foldText(candidate) === word);
    return findCorrection(unfoldedWord ?? word, minFuzzyLength) ?? word;
  });
}
