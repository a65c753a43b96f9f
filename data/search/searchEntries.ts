import { FAMILIES_BY_ID } from '@/content/families';
import { FLAVOR_NAMES } from '@/content/flavors';
import { ORIGIN_SYNONYMS } from '@/content/origins';
import { CLOSEST_FAMOUS_BEERS, FAMOUS_BEERS } from '@/content/styles/famousBeers';
import { HOME_TOWNS } from '@/content/styles/homeTowns';
import { FLAVOR_SYNONYMS } from '@/content/styles/tasteVocabulary';
import type { Style } from '@/content/types';
import { DESCRIPTORS } from './descriptors';
import { splitList } from './lexicon';

export type MatchReason = {
  /** 'closest' means that `text` is a style outside the catalog, or a beer of such a style. */
  field:
    'name' | 'alias' | 'closest' | 'example' | 'flavor' | 'aroma' | 'origin' | 'family' | 'pairing';
  /** The display text that matched. */
  text: string;
};

/** One phrase by which a style can be found. */
export type SearchEntry = {
  style: Style;
  phrase: string;
  kind: 'styleName' | 'outsideStyleName' | 'beerName' | 'attribute' | 'dish';
  weight: number;
  /** Undefined for color, strength and body, which have no display text. */
  reason: MatchReason | undefined;
};

const FIELD_WEIGHTS: Record<MatchReason['field'], number> = {
  name: 40,
  alias: 18,
  closest: 10,
  example: 12,
  family: 4,
  origin: 4,
  flavor: 4,
  aroma: 2,
  pairing: 0.5,
};
const DESCRIPTOR_WEIGHT = 4;
/** The most that prominence adds to a weight. Smaller than the gap between two field weights. */
const PROMINENCE_WEIGHT = 1;

export function createSearchEntries(style: Style): SearchEntry[] {
  const entries: SearchEntry[] = [];
  const addEntries = (
    kind: SearchEntry['kind'],
    reason: MatchReason,
    synonyms: readonly string[] = [],
    prominence = 0,
  ) => {
    const weight = FIELD_WEIGHTS[reason.field] + prominence * PROMINENCE_WEIGHT;
    for (const phrase of [reason.text, ...synonyms]) {
      entries.push({ style, phrase, kind, weight, reason });
    }
  };

  addEntries('styleName', { field: 'name', text: style.name });
  for (const text of style.aliases) addEntries('styleName', { field: 'alias', text });
  for (const text of style.closestTo) addEntries('outsideStyleName', { field: 'closest', text });
  for (const text of [...style.examples, ...splitList(FAMOUS_BEERS[style.id])]) {
    addEntries('beerName', { field: 'example', text });
  }
  for (const text of splitList(CLOSEST_FAMOUS_BEERS[style.id])) {
    addEntries('beerName', { field: 'closest', text });
  }

  const { originCountry, familyId } = style;
  addEntries('attribute', { field: 'origin', text: originCountry }, ORIGIN_SYNONYMS[originCountry]);
  for (const text of splitList(HOME_TOWNS[style.id])) {
    addEntries('attribute', { field: 'origin', text });
  }
  addEntries('attribute', { field: 'family', text: FAMILIES_BY_ID[familyId].name });
  style.flavorTags.forEach((tag, index) => {
    const reason: MatchReason = { field: 'flavor', text: FLAVOR_NAMES[tag] };
    addEntries('attribute', reason, splitList(FLAVOR_SYNONYMS[tag]), 1 / (index + 1));
  });
  style.aromaTags.forEach((text, index) => {
    addEntries('attribute', { field: 'aroma', text }, [], 1 / (index + 1));
  });
  style.pairings.forEach((text, index) => {
    addEntries('dish', { field: 'pairing', text }, [], 1 / (index + 1));
  });
  return [...entries, ...createDescriptorEntries(style)];
}

function createDescriptorEntries(style: Style): SearchEntry[] {
  return DESCRIPTORS.flatMap(({ words, getDegree, flavorTags }) => {
    const degree = getDegree(style);
    if (degree < 0) return [];

    const weight = DESCRIPTOR_WEIGHT + degree * PROMINENCE_WEIGHT;
    const tag = style.flavorTags.find((flavorTag) => flavorTags?.includes(flavorTag));
    const reason: MatchReason | undefined = tag && { field: 'flavor', text: FLAVOR_NAMES[tag] };
    return splitList(words).map((phrase) => ({ style, phrase, kind: 'attribute', weight, reason }));
  });
}
