import { FLAVORING_DRINKS, NON_BEER_DRINKS } from '@/content/styles/nameVocabulary';
import { createLazyGetter } from './createLazyGetter';
import {
  findCompoundHead,
  getSpelling,
  getStyleLexicon,
  isImpliedTerm,
  splitList,
  tokenizeWords,
  type Token,
} from './lexicon';
import { getPatternsByTerm, MIN_BEER_ONLY_WEIGHT, type NamePattern } from './namePatterns';

type ParsedStyleName = { pattern: NamePattern | undefined; isOtherDrink: boolean };

const MAX_NAME_WORDS = 40;

/** These apply across unknown words ("Imperial Maple Stout"); a color doesn't ("Black Dog IPA"). */
const LONG_RANGE_TERMS = new Set(
  splitList('imperial, session, hazy, baltic, milk, oatmeal, fruit, lager, ipa, porter, stout'),
);

/** Everyday words that name a style at the end of a name: "Harbor Bitter", not "Bitter End". */
const FINAL_WORD_SPELLINGS = new Set(
  splitList(
    'alt, amber, bitter, blond, blonde, brown, fest, hazy, hell, mild, pale, red, triple, wit',
  ),
);

/** Terms that name a style anywhere in a name, even with no "ale" or "beer" beside them. */
const STANDALONE_TERMS = new Set(['sour', 'wheat', 'farmhouse', 'brett', 'pumpkin']);

const getDrinkSpellings = createLazyGetter(() => ({
  nonBeer: new Set(splitList(NON_BEER_DRINKS).map(getSpelling)),
  flavoring: new Set(splitList(FLAVORING_DRINKS).map(getSpelling)),
}));

function tokenizeName(words: readonly string[]): Token[] {
  const lexicon = getStyleLexicon();
  return tokenizeWords(words, lexicon).map((token) => {
    const head = token.terms.length === 0 && findCompoundHead(token.spelling);
    return head ? { spelling: head, terms: lexicon.get(head) ?? [] } : token;
  });
}

/** Splits `tokens` at unknown words and returns the terms that apply to each segment. */
function getSegmentTerms(tokens: readonly Token[]): Set<string>[] {
  const segments: Set<string>[] = [];
  const longRangeTerms = new Set<string>();
  let segment: Set<string> | undefined;
  for (const token of tokens) {
    if (token.terms.length === 0) segment = undefined;
    for (const term of token.terms) {
      if (!segment) {
        segment = new Set(longRangeTerms);
        segments.push(segment);
      }
      segment.add(term);
      if (term === 'ale') segment.add('beer');
      if (LONG_RANGE_TERMS.has(term)) longRangeTerms.add(term);
    }
  }
  return segments;
}

function matchesPattern(
  pattern: NamePattern,
  segment: ReadonlySet<string>,
  tokens: readonly Token[],
): boolean {
  const { terms, impliedTerm } = pattern;
  if (!terms.every((term) => segment.has(term))) return false;
  if (terms.length > 1 || terms.some((term) => STANDALONE_TERMS.has(term))) return true;
  if (segment.has(impliedTerm ?? 'beer')) return true;

  // The only evidence is one word, which may be part of an invented name.
  const token = tokens.findLast((item) => item.terms.some((term) => terms.includes(term)));
  if (token && FINAL_WORD_SPELLINGS.has(token.spelling)) {
    return token === tokens.at(-1) || tokens.every((item) => item.terms.length > 0);
  }
  return !impliedTerm || tokens.every((item) => item === token || item.terms.some(isImpliedTerm));
}

function findBestPattern(tokens: readonly Token[]): NamePattern | undefined {
  const patternsByTerm = getPatternsByTerm();
  let bestPattern: NamePattern | undefined;
  for (const segment of getSegmentTerms(tokens)) {
    for (const term of segment) {
      for (const pattern of patternsByTerm.get(term) ?? []) {
        if (bestPattern && bestPattern.rank <= pattern.rank) break;
        if (matchesPattern(pattern, segment, tokens)) bestPattern = pattern;
      }
    }
  }
  return bestPattern;
}

function namesOtherDrink(tokens: readonly Token[], pattern: NamePattern | undefined): boolean {
  const { nonBeer, flavoring } = getDrinkSpellings();
  const isClearlyBeer =
    (pattern?.weight ?? 0) >= MIN_BEER_ONLY_WEIGHT ||
    tokens.some(({ terms }) => terms.some((term) => isImpliedTerm(term) || term === 'lager'));

  return tokens.some(({ spelling }, index) => {
    const describesBarrel = tokens[index + 1]?.terms.includes('barrel') ?? false;
    if (nonBeer.has(spelling)) return !(describesBarrel && isClearlyBeer);
    return flavoring.has(spelling) && !describesBarrel && !isClearlyBeer;
  });
}

/** Finds the most specific style name among `words`, which come from `splitLabelWords`. */
export function parseStyleName(words: readonly string[]): ParsedStyleName {
  const tokens = tokenizeName(words.slice(0, MAX_NAME_WORDS));
  const pattern = findBestPattern(tokens);
  const isOtherDrink = namesOtherDrink(tokens, pattern);
  return { pattern: isOtherDrink ? undefined : pattern, isOtherDrink };
}
