import { readFileSync } from 'node:fs';

import wordListPath from 'word-list';

const PREFIX_LENGTH = 3;

const wordList = `\n${readFileSync(wordListPath, 'latin1')}\n`;

/** The span of `wordList` for each prefix. A Set of its 274,000 words takes six times the memory. */
const spansByPrefix = new Map<string, { start: number; end: number }>();
for (const { 0: word, index } of wordList.matchAll(/\w+/g)) {
  const prefix = word.slice(0, PREFIX_LENGTH);
  const span = spansByPrefix.get(prefix) ?? { start: index - 1, end: 0 };
  span.end = index + word.length + 1;
  spansByPrefix.set(prefix, span);
}

export function isEnglishWord(word: string): boolean {
  const span = spansByPrefix.get(word.slice(0, PREFIX_LENGTH));
  return span !== undefined && wordList.slice(span.start, span.end).includes(`\n${word}\n`);
}
