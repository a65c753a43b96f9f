import pluralize from 'pluralize';

import { isEnglishWord } from './dictionary';
import { listTermTiers, type Term } from './terms';
import type { Match, Sense } from './types';
import { COMMA, splitPhrase, STOP } from './words';

/** Returns `term` in the other grammatical number and, for two words, written as one. */
function listVariants({ text, sense }: Term): Term[] {
  const isInflected =
    sense.kind !== 'cue' || sense.cue === 'meal' || sense.cue === 'taste' || sense.cue === 'beer';
  const variants: Term[] = [];
  if (isInflected) {
    const plural = pluralize.plural(text);
    const isDish = sense.kind === 'food' && sense.role === 'dish';
    variants.push({ text: plural, sense: isDish ? { ...sense, label: plural } : sense });
    if (isDish || sense.kind === 'flavor') variants.push({ text: pluralize.singular(text), sense });
  }
  const words = splitPhrase(text);
  const compound = words.join('');
  if (words.length === 2 && !isEnglishWord(compound)) variants.push({ text: compound, sense });
  return variants;
}

function buildLexicon(): Map<string, Sense[]> {
  const lexicon = new Map<string, Sense[]>([
    [STOP, [{ kind: 'cue', cue: 'stop', label: STOP }]],
    [COMMA, [{ kind: 'cue', cue: 'comma', label: COMMA }]],
  ]);
  for (const terms of listTermTiers().flatMap((tier) => [tier, tier.flatMap(listVariants)])) {
    const earlierPhrases = new Set(lexicon.keys());
    for (const { text, sense } of terms) {
      const phrase = splitPhrase(text).join(' ');
      if (!phrase || earlierPhrases.has(phrase)) continue;
      const senses = lexicon.get(phrase) ?? [];
      if (!senses.some(({ kind }) => kind === sense.kind)) lexicon.set(phrase, [...senses, sense]);
    }
  }
  return lexicon;
}

/** Every sense of every phrase, keyed by the phrase's canonical words. */
export const LEXICON: ReadonlyMap<string, readonly Sense[]> = buildLexicon();

const phrasePrefixes = new Set(
  [...LEXICON.keys()].flatMap((phrase) =>
    [...phrase.matchAll(/ /g)].map(({ index }) => phrase.slice(0, index)),
  ),
);

/** Splits `words` into known phrases, longest first, and single unknown words. */
export function matchPhrases(words: readonly string[]): Match[] {
  const matches: Match[] = [];
  let start = 0;
  while (start < words.length) {
    let phrase = words[start] ?? '';
    let longest = { text: phrase, end: start + 1 };
    for (let end = start + 1; end < words.length && phrasePrefixes.has(phrase); end++) {
      phrase += ` ${words[end]}`;
      if (LEXICON.has(phrase)) longest = { text: phrase, end: end + 1 };
    }
    matches.push({ text: longest.text, senses: LEXICON.get(longest.text) ?? [] });
    start = longest.end;
  }
  return matches;
}
