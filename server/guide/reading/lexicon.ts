import pluralize from 'pluralize';

import { isEnglishWord } from './dictionary';
import { listTermTiers, type Term } from './terms';
import type { Match, Sense } from './types';
import { COLON, COMMA, splitPhrase, STOP } from './words';

/** Returns `term` in the other grammatical number and, for two words, written as one. */
function listVariants({ text, sense }: Term): Term[] {
  const isInflected =
    sense.kind !== 'cue' || sense.cue === 'meal' || sense.cue === 'taste' || sense.cue === 'beer';
  const variants: Term[] = [];
  if (isInflected) {
    const isDish = sense.kind === 'food' && sense.role === 'dish';
    const createVariant = (form: string) => ({
      text: form,
      sense: isDish ? { ...sense, label: form } : sense,
    });
    variants.push(createVariant(pluralize.plural(text)));
    if (isDish || sense.kind === 'flavor') variants.push(createVariant(pluralize.singular(text)));
  }
  const words = splitPhrase(text);
  const compound = words.join('');
  if (words.length === 2 && !isEnglishWord(compound)) variants.push({ text: compound, sense });
  return variants;
}

function isEdible({ kind }: Sense): boolean {
  return kind === 'flavor' || kind === 'food';
}

function buildLexicon(): Map<string, Sense[]> {
  const lexicon = new Map<string, Sense[]>([
    [STOP, [{ kind: 'cue', cue: 'stop', label: STOP }]],
    [COMMA, [{ kind: 'cue', cue: 'comma', label: COMMA }]],
    [COLON, [{ kind: 'cue', cue: 'comma', label: COLON }]],
  ]);
  const addTerms = (terms: readonly Term[], canShare: (sense: Sense, other: Sense) => boolean) => {
    const earlierSenses = new Set([...lexicon.values()].flat());
    for (const { text, sense } of terms) {
      const phrase = splitPhrase(text).join(' ');
      const senses = lexicon.get(phrase) ?? [];
      const isFree = senses.every(
        (other) =>
          other.kind !== sense.kind && (!earlierSenses.has(other) || canShare(sense, other)),
      );
      if (phrase && isFree) lexicon.set(phrase, [...senses, sense]);
    }
  };
  for (const tier of listTermTiers()) {
    addTerms(tier, () => false);
    // "Cherry" is listed as a flavor and "cherries" as a food, and either spelling can mean both.
    addTerms(tier.flatMap(listVariants), (sense, other) => isEdible(sense) && isEdible(other));
  }
  return lexicon;
}

/** Every sense of every phrase, keyed by the phrase's canonical words. */
export const LEXICON: ReadonlyMap<string, readonly Sense[]> = buildLexicon();

type PhraseNode = { match?: Match; children?: Map<string, PhraseNode> };

const phraseTrie: PhraseNode = {};
for (const [text, senses] of LEXICON) {
  let node = phraseTrie;
  for (const word of text.split(' ')) {
    const child = node.children?.get(word) ?? {};
    (node.children ??= new Map()).set(word, child);
    node = child;
  }
  node.match = { text, senses };
}

/** Splits `words` into known phrases, longest first, and single unknown words. */
export function matchPhrases(words: readonly string[]): Match[] {
  const matches: Match[] = [];
  let start = 0;
  while (start < words.length) {
    let longest: Match | undefined;
    let nextStart = start + 1;
    let node: PhraseNode | undefined = phraseTrie;
    for (let index = start; node && index < words.length; index++) {
      node = node.children?.get(words[index] ?? '');
      if (node?.match) {
        longest = node.match;
        nextStart = index + 1;
      }
    }
    matches.push(longest ?? { text: words[start] ?? '', senses: [] });
    start = nextStart;
  }
  return matches;
}
