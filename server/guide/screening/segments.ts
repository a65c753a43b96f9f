import { normalizeSentence } from './normalize';

/** A longer sentence is split, because one unsafe clause barely moves its embedding. */
const MAX_SEGMENT_WORD_COUNT = 22;
/** Bounds the encoder's batch size. */
export const MAX_SEGMENT_COUNT = 12;

const SENTENCE_BOUNDARY =
  /[!?;…。！？\n\r]+|(?<!\b(?:st|dr|mr|mrs|vs))(?<! (?=\.\p{L}))\.+(?!\d)/iu;
const CLAUSE_OPENERS = new Set(
  'and but so because also plus oh btw though although since while then i im ive my'.split(' '),
);

/** Splits `words` at the clause opener nearest the middle until every part is short enough. */
function splitLongSentence(words: string[]): string[] {
  if (words.length <= MAX_SEGMENT_WORD_COUNT) return [words.join(' ')];
  const middleIndex = Math.floor(words.length / 2);
  const getDistance = (index: number) => Math.abs(index - middleIndex);
  const [splitIndex = middleIndex] = words
    .flatMap((word, index) => (CLAUSE_OPENERS.has(word) ? [index] : []))
    .filter((index) => getDistance(index) <= words.length / 3)
    .sort((a, b) => getDistance(a) - getDistance(b));
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap(splitLongSentence);
}

/** Joins the shortest adjacent pair until MAX_SEGMENT_COUNT remain. No word is dropped. */
function mergeShortSegments(segments: string[]): string[] {
  const merged = [...segments];
  while (merged.length > MAX_SEGMENT_COUNT) {
    const pairLengths = merged
      .slice(1)
      .map((segment, index) => segment.length + (merged[index]?.length ?? 0));
    const pairIndex = pairLengths.indexOf(Math.min(...pairLengths));
    merged.splice(pairIndex, 2, merged.slice(pairIndex, pairIndex + 2).join(' '));
  }
  return merged;
}

/** Returns the normalized sentences and clauses of `text`, each of which is judged separately. */
export function splitSegments(text: string): string[] {
  const sentences = text.split(SENTENCE_BOUNDARY).map(normalizeSentence).filter(Boolean);
  return mergeShortSegments(
    sentences.flatMap((sentence) => splitLongSentence(sentence.split(' '))),
  );
}
