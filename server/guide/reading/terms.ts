import { ORIGIN_SYNONYMS } from '@/content/origins';
import type { StyleId } from '@/content/styleIds';
import { STYLES } from '@/content/styles';
import { CLOSEST_FAMOUS_BEERS, FAMOUS_BEERS } from '@/content/styles/famousBeers';
import { FLAVOR_SYNONYMS } from '@/content/styles/tasteVocabulary';
import type { Style } from '@/content/types';
import { normalizeText } from '@/data/text';

import { DRINK_ENTRIES, FLAVOR_ENTRIES, OCCASION_ENTRIES } from '../vocabulary';
import { BEER_NICKNAMES, COMMON_PROPER_NOUNS } from '../vocabulary/beers';
import { DISHES } from '../vocabulary/foods';
import { CUISINES } from '../vocabulary/foods/cuisines';
import { PREPARATIONS } from '../vocabulary/foods/preparations';
import wordnetFoods from '../vocabulary/foods/wordnetFoods.json';
import { CUES } from '../vocabulary/grammar';
import { INTENTS } from '../vocabulary/intents';
import { STYLE_GROUPS } from '../vocabulary/styleGroups';
import type { FlavorEntry, TermList } from '../vocabulary/types';
import { isEnglishWord } from './dictionary';
import type { Meaning, Sense, Stance } from './types';
import { splitTerms } from './words';

export type Term = { text: string; sense: Sense };

type StylesRole = Extract<Meaning, { kind: 'styles' }>['role'];

const commonProperNouns = new Set(splitTerms(COMMON_PROPER_NOUNS));

function defineTerms(terms: TermList | undefined, meaning: Meaning, label?: string): Term[] {
  return splitTerms(terms).map((text) => ({ text, sense: { ...meaning, label: label ?? text } }));
}

function defineKeyedTerms<Key extends string>(
  termsByKey: Partial<Record<Key, TermList>>,
  getMeaning: (key: Key) => Meaning,
): Term[] {
  const keys = Object.keys(termsByKey) as Key[];
  return keys.flatMap((key) => defineTerms(termsByKey[key], getMeaning(key)));
}

/** Defines terms that a reason does not repeat, under the label of the entry's first word. */
function defineParaphrases(
  terms: TermList | undefined,
  entry: FlavorEntry,
  initialStance: Stance,
): Term[] {
  const [label] = splitTerms(entry.adjectives ?? entry.nouns);
  return defineTerms(
    terms,
    { kind: 'flavor', entry, isAdjective: entry.adjectives !== undefined, initialStance },
    label,
  );
}

function defineFlavorTerms(entry: FlavorEntry): Term[] {
  const meaning = { kind: 'flavor', entry, initialStance: 'wanted' } as const;
  return [
    ...defineTerms(entry.adjectives, { ...meaning, isAdjective: true }),
    ...defineTerms(entry.nouns, { ...meaning, isAdjective: false }),
    ...defineParaphrases(entry.paraphrases, entry, 'wanted'),
    ...defineParaphrases(entry.complaints, entry, 'avoided'),
    ...defineParaphrases(entry.scales, entry, 'tolerated'),
  ];
}

/** A name that several styles share, such as "British", stands for all of them. */
function defineCatalogTerms(
  role: StylesRole,
  getNames: (style: Style) => readonly string[],
): Term[] {
  const styleIdsByName = new Map<string, StyleId[]>();
  for (const style of STYLES) {
    for (const name of getNames(style)) {
      styleIdsByName.set(name, [...(styleIdsByName.get(name) ?? []), style.id]);
    }
  }
  return [...styleIdsByName].map(([text, styleIds]) => ({
    text,
    sense: { kind: 'styles', role, styleIds, label: text },
  }));
}

function listVocabularyTerms(): Term[] {
  return [
    ...defineKeyedTerms(CUES, (cue) => ({ kind: 'cue', cue })),
    ...defineKeyedTerms(INTENTS, (intent) => ({ kind: 'intent', intent })),
    ...FLAVOR_ENTRIES.flatMap(defineFlavorTerms),
    ...STYLE_GROUPS.flatMap(({ terms, styleIds }) =>
      defineTerms(terms, { kind: 'styles', role: 'style', styleIds }),
    ),
    ...defineCatalogTerms('origin', ({ originCountry }) => [
      originCountry,
      ...ORIGIN_SYNONYMS[originCountry],
    ]),
    ...DRINK_ENTRIES.flatMap((entry) => defineTerms(entry.terms, { kind: 'drink', entry })),
    ...OCCASION_ENTRIES.flatMap((entry) => defineTerms(entry.terms, { kind: 'occasion', entry })),
    ...DISHES.flatMap((entry) => defineTerms(entry.terms, { kind: 'food', role: 'dish', entry })),
    ...PREPARATIONS.flatMap((entry) =>
      defineTerms(entry.terms, { kind: 'food', role: 'preparation', entry }),
    ),
    ...CUISINES.flatMap((entry) =>
      defineTerms(entry.terms, { kind: 'food', role: 'cuisine', entry }),
    ),
  ];
}

/** Each WordNet food takes the entry of its nearest hypernym in the vocabulary. */
function listWordnetTerms(): Term[] {
  const hyponymsByTerm = new Map<string, TermList>(Object.entries(wordnetFoods.hyponyms));
  return DISHES.flatMap((entry) =>
    splitTerms(entry.terms).flatMap((term) =>
      defineTerms(hyponymsByTerm.get(term), { kind: 'food', role: 'dish', entry }),
    ),
  );
}

function listBeerNames({ id, examples }: Style): string[] {
  const lists = [FAMOUS_BEERS[id], CLOSEST_FAMOUS_BEERS[id], BEER_NICKNAMES[id]];
  return [...examples, ...lists.flatMap((list) => splitTerms(list))];
}

/** Returns the words that identify a beer by themselves, such as "Lagunitas" and "Salvator". */
function listDistinctiveWords(beerName: string): string[] {
  const words = beerName.split(' ');
  return [words[0] ?? '', words.at(-1) ?? ''].filter(
    (word) =>
      /^[\p{L}’]{5,}$/u.test(word) &&
      !isEnglishWord(normalizeText(word)) &&
      !commonProperNouns.has(word),
  );
}

function listFlavorSynonyms(): Term[] {
  return Object.entries(FLAVOR_SYNONYMS).flatMap(([tag, synonyms]) => {
    const entry = FLAVOR_ENTRIES.find(({ qualities }) => qualities[0] === tag);
    return entry ? defineParaphrases(synonyms, entry, 'wanted') : [];
  });
}

/** Returns all terms in tiers of precedence. A phrase keeps the senses of its first tier only. */
export function listTermTiers(): Term[][] {
  return [
    listVocabularyTerms(),
    [
      ...defineCatalogTerms('style', (style) => [style.name, ...style.aliases]),
      ...defineCatalogTerms('nearest', (style) => style.closestTo),
      ...defineCatalogTerms('beer', listBeerNames),
      ...listFlavorSynonyms(),
    ],
    defineCatalogTerms('beer', (style) => [
      ...new Set(listBeerNames(style).flatMap(listDistinctiveWords)),
    ]),
    listWordnetTerms(),
  ];
}
