import { FOREIGN_WORDS } from '../vocabulary/grammar';
import { LEXICON, matchPhrases } from './lexicon';
import { isRecognizedWord } from './spelling';
import type { Match } from './types';
import { createWordSet, isBoundary } from './words';

/** Random letters often spell a shorter word. */
const MIN_TELLING_WORD_LENGTH = 3;

const foreignWords = createWordSet(FOREIGN_WORDS);

function isWord(text: string): boolean {
  return !isBoundary(text) && !/\d/.test(text);
}

/** Foreign words inside a known phrase, as in "chili con carne", do not count. */
export function isForeignLanguage(matches: readonly Match[]): boolean {
  const phrases = matches.filter(({ text }) => isWord(text));
  const foreignCount = phrases.filter(({ text }) => foreignWords.has(text)).length;
  return foreignCount >= 2 && foreignCount / phrases.length >= 0.25;
}

/** True when so few words are real that any match among them is probably an accident. */
export function isGibberish(repairedWords: readonly string[]): boolean {
  const words = repairedWords.filter(isWord);
  return words.filter(isRecognizedWord).length < words.length / 2;
}

/** True for text in another language, and for text with no English in it, such as "asdf" or "😀". */
export function lacksEnglish(words: readonly string[]): boolean {
  const hasVocabularyWord = words.some(
    (word) => word.length >= MIN_TELLING_WORD_LENGTH && LEXICON.has(word),
  );
  return (
    !words.some(isWord) ||
    isForeignLanguage(matchPhrases(words)) ||
    (!hasVocabularyWord &&
      isGibberish(words.filter((word) => word.length >= MIN_TELLING_WORD_LENGTH)))
  );
}
