import { ORIGINS } from '@/content/origins';
import { STYLES } from '@/content/styles';
import { GENERIC_NAMES } from '@/content/styles/nameVocabulary';
import type { Style } from '@/content/types';
import { createLazyGetter } from './createLazyGetter';
import {
  getSpelling,
  getStyleLexicon,
  getUniqueTerms,
  isImpliedTerm,
  splitLabelWords,
  splitList,
  tokenizeWords,
} from './lexicon';

/** One name of a style, as a set of terms that a text may contain in any order. */
export type NamePattern = {
  style: Style;
  field: 'name' | 'alias' | 'closest' | 'generic';
  text: string;
  /** The terms of `text` other than `impliedTerm`. */
  terms: readonly string[];
  impliedTerm: string | undefined;
  /** The sum of the weights of `terms`. */
  weight: number;
  /** Of two patterns that match a text, the one with the lower rank wins. */
  rank: number;
};

const ORIGIN_WEIGHT = 1;
const MODIFIER_WEIGHT = 2;
/** The weight of a term that is a whole style name by itself, such as "saison". */
const NOUN_WEIGHT = 30;
/** Lighter patterns, such as "sour" and "bitter", also describe drinks other than beer. */
export const MIN_BEER_ONLY_WEIGHT = 20;

/** Exceptions to the default weights, which decide between the styles of a mixed name. */
const TERM_WEIGHTS: Record<string, number> = {
  // A modifier that yields to others: a "Euro Dark Lager" is a dark lager.
  euro: 1,
  // Modifiers that outrank others: an "Imperial Rye IPA" is a Double IPA.
  black: 3,
  smoked: 3,
  farmhouse: 3,
  coupage: 4,
  mars: 4,
  hazy: 4,
  session: 5,
  imperial: 5,
  baltic: 6,
  // Broad categories, which yield to any specific style: "Wheat Beer - Witbier".
  wheat: 10,
  lager: 11,
  wild: 14,
  brett: 14,
  sour: 16,
  // Nouns that also qualify another noun: "Heller Bock", "Keller Pils", "Kriek Lambic".
  bitter: 18,
  mild: 18,
  dunkel: 22,
  helles: 22,
  bruin: 20,
  vienna: 24,
  tripel: 24,
  lambic: 24,
  kellerbier: 20,
  zwickelbier: 20,
  landbier: 20,
  festbier: 23,
  peche: 27,
  cassis: 27,
  framboise: 27,
  // Nouns that other nouns qualify: "Rauch Märzen", "Triple Chocolate Stout".
  rauchbier: 35,
  berliner: 35,
  gose: 36,
  ipa: 40,
  porter: 40,
  stout: 40,
};

function listNames(style: Style, field: NamePattern['field']): readonly string[] {
  switch (field) {
    case 'name':
      return [style.name];
    case 'alias':
      return style.aliases;
    case 'closest':
      return style.closestTo;
    case 'generic':
      return splitList(GENERIC_NAMES[style.id]);
  }
}

function createPatterns(): NamePattern[] {
  const names = (['name', 'alias', 'closest', 'generic'] as const).flatMap((field) =>
    STYLES.flatMap((style) =>
      listNames(style, field).map((text) => {
        const allTerms = getUniqueTerms(tokenizeWords(splitLabelWords(text), getStyleLexicon()));
        const terms = allTerms.filter((term) => !isImpliedTerm(term));
        return { style, field, text, terms, impliedTerm: allTerms.find(isImpliedTerm) };
      }),
    ),
  );
  const origins = new Set(ORIGINS.map(getSpelling));
  const nouns = new Set(
    names.flatMap(({ terms, impliedTerm }) => (terms.length === 1 && !impliedTerm ? terms : [])),
  );
  const getDefaultWeight = (term: string) => {
    if (origins.has(term)) return ORIGIN_WEIGHT;
    return nouns.has(term) ? NOUN_WEIGHT : MODIFIER_WEIGHT;
  };
  const sumWeights = (terms: readonly string[]) =>
    terms.reduce((sum, term) => sum + (TERM_WEIGHTS[term] ?? getDefaultWeight(term)), 0);

  return names
    .map((name) => ({ ...name, weight: sumWeights(name.terms) }))
    .sort((first, second) => second.weight - first.weight)
    .map((name, rank) => ({ ...name, rank }));
}

/** Returns every pattern, keyed by its first term, in order of rank. */
export const getPatternsByTerm = createLazyGetter(() => {
  const patternsByTerm = new Map<string | undefined, readonly NamePattern[]>();
  for (const pattern of createPatterns()) {
    const [firstTerm] = pattern.terms;
    patternsByTerm.set(firstTerm, [...(patternsByTerm.get(firstTerm) ?? []), pattern]);
  }
  return patternsByTerm;
});
