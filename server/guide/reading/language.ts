import { FOREIGN_WORDS } from '../vocabulary/grammar';
import { isRecognizedWord } from './spelling';
import type { Match } from './types';
import { createWordSet, isBoundary } from './words';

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
