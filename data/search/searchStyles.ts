import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';
import { describesStyle, findHits, isPrefixOnlyHit, type Hit } from './findHits';
import type { Token } from './lexicon';
import type { NamePattern } from './namePatterns';
import { extractNegations } from './negations';
import { hasKeywords, parseQuery, type ParsedQuery } from './parseQuery';
import type { MatchReason } from './searchEntries';

export type { MatchReason };

/** `reasons` is empty when only color, strength or body matched. */
export type StyleMatch = { style: Style; reasons: MatchReason[] };

type Candidate = { style: Style; hits: readonly Hit[] };

const MAX_QUERY_LENGTH = 200;
/** The style that a label names outranks a relative with one more matching attribute, not two. */
const NAMED_STYLE_BONUS = 1.5;

/** Stable, so the order of `items` breaks ties. */
function sortDescending<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}

function countMatchedTokens(hits: readonly Hit[], tokens: readonly Token[]): number {
  return tokens.filter((token) => hits.some((hit) => hit.qualityByToken.has(token))).length;
}

function matchesAllTokens(hits: readonly Hit[], tokens: readonly Token[]): boolean {
  return countMatchedTokens(hits, tokens) === tokens.length;
}

function scoreHits(hits: readonly Hit[], tokens: readonly Token[]): number {
  return tokens.reduce((score, token) => {
    const tokenScores = hits.map(
      ({ entry, qualityByToken, completeness }) =>
        entry.weight * (qualityByToken.get(token) ?? 0) * (1 + completeness),
    );
    return score + Math.max(0, ...tokenScores);
  }, 0);
}

/** Whether the query contains the whole name of a beer, and that name includes all of `tokens`. */
function hasWholeBeerName(hits: readonly Hit[], tokens: readonly Token[]): boolean {
  return hits.some((hit) => hit.entry.kind === 'beerName' && isCompleteMatch(hit, tokens));
}

/** Ranks the style that `pattern` names, and the other styles that share that name. */
function rankByStyleName(
  candidates: readonly Candidate[],
  tokens: readonly Token[],
  pattern: NamePattern,
): Candidate[] {
  const nameTokens = tokens.filter(({ terms }) =>
    terms.some((term) => pattern.terms.includes(term)),
  );
  const otherTokens = tokens.filter((token) => !nameTokens.includes(token));
  const relatives = candidates.filter(({ style, hits }) => {
    const nameHits = hits.filter((hit) => hit.entry.kind === 'styleName' || hit.completeness === 1);
    return (
      style === pattern.style || (nameTokens.length > 0 && matchesAllTokens(nameHits, nameTokens))
    );
  });

  return sortDescending(relatives, ({ style, hits }) => {
    if (hasWholeBeerName(hits, nameTokens)) return tokens.length + NAMED_STYLE_BONUS;
    const attributeHits = hits.filter((hit) => hit.entry.kind === 'attribute');
    const bonus = style === pattern.style ? NAMED_STYLE_BONUS : 0;
    return countMatchedTokens(attributeHits, otherTokens) + bonus;
  });
}

/** Keeps the candidates that match the most tokens, if that is half of them or a beer's name. */
function selectPartialMatches(
  candidates: readonly Candidate[],
  tokens: readonly Token[],
): Candidate[] {
  const knownTokens = tokens.filter((token) => token.terms.length > 0);
  const plausibleCandidates = candidates.filter(
    ({ hits }) =>
      countMatchedTokens(hits, knownTokens) >= tokens.length / 2 ||
      hits.some(
        ({ entry, completeness, qualityByToken }) =>
          entry.kind === 'beerName' && (completeness === 1 || qualityByToken.size > 1),
      ),
  );
  const tokenCounts = plausibleCandidates.map(({ hits }) => countMatchedTokens(hits, tokens));
  const maxTokenCount = Math.max(...tokenCounts);
  return plausibleCandidates.filter((_, index) => tokenCounts[index] === maxTokenCount);
}

function isCompleteMatch(hit: Hit, tokens: readonly Token[]): boolean {
  return hit.completeness === 1 && matchesAllTokens([hit], tokens);
}

function groupHitsByStyle(hits: readonly Hit[]): Candidate[] {
  return STYLES.map((style) => ({ style, hits: hits.filter((hit) => hit.entry.style === style) }));
}

/** Returns every style with its hits, best first. Part of a dish counts only as a last resort. */
function createCandidates(tokens: readonly Token[]): Candidate[] {
  const allHits = findHits(tokens);
  const preferredHitLists = [
    allHits.filter(
      (hit) => hit.entry.kind !== 'dish' || (isCompleteMatch(hit, tokens) && !isPrefixOnlyHit(hit)),
    ),
    // Without beer names, or "blue cheese" would match Blue Moon together with goat cheese.
    allHits.filter(({ entry }) => entry.kind === 'dish' || describesStyle(entry)),
  ];
  const candidates =
    preferredHitLists
      .map(groupHitsByStyle)
      .find((group) => group.some(({ hits }) => matchesAllTokens(hits, tokens))) ??
    groupHitsByStyle(allHits);
  return sortDescending(candidates, ({ hits }) => scoreHits(hits, tokens));
}

function rankCandidates({ tokens, pattern, isOtherDrink }: ParsedQuery): Candidate[] {
  if (tokens.length === 0) return [];

  const candidates = createCandidates(tokens);
  const fullMatches = candidates.filter(({ hits }) => matchesAllTokens(hits, tokens));
  if (fullMatches.length > 0) {
    return sortDescending(fullMatches, ({ style, hits }) => {
      if (tokens.length > 1 && hasWholeBeerName(hits, tokens)) return 2;
      return style === pattern?.style ? 1 : 0;
    });
  }
  if (isOtherDrink) return [];
  return pattern
    ? rankByStyleName(candidates, tokens, pattern)
    : selectPartialMatches(candidates, tokens);
}

/** Returns the fewest reasons that explain the matched `tokens`, in the order of the query. */
function selectReasons(hits: readonly Hit[], tokens: readonly Token[]): MatchReason[] {
  const sumQuality = (hit: Hit) =>
    [...hit.qualityByToken.values()].reduce((sum, quality) => sum + quality, 0);
  const isWholePhrase = (hit: Hit) => hit.completeness === 1 || hit.entry.reason?.field === 'name';
  const rankedHits = [...hits].sort(
    (first, second) =>
      sumQuality(second) - sumQuality(first) ||
      Number(isWholePhrase(second)) - Number(isWholePhrase(first)) ||
      second.entry.weight - first.entry.weight ||
      second.completeness - first.completeness,
  );
  const reasons = tokens.flatMap(
    (token) => rankedHits.find((hit) => hit.qualityByToken.has(token))?.entry.reason ?? [],
  );
  return reasons.filter(
    (reason, index) => reasons.findIndex(({ text }) => text === reason.text) === index,
  );
}

function findMatches(text: string): StyleMatch[] {
  const parsedQuery = parseQuery(text);
  return rankCandidates(parsedQuery).map(({ style, hits }) => ({
    style,
    reasons: selectReasons(hits, parsedQuery.tokens),
  }));
}

/**
 * Returns the styles that match every word of `query`, best first. When none does, `query` is read
 * as a label with words of its own, and the style or beer that it names is returned. A negated
 * word, as in "not bitter", removes the styles that it describes.
 */
export function searchStyles(query: string): StyleMatch[] {
  if (query.trim() === '') return [];

  const { text, excludedStyles } = extractNegations(query.slice(0, MAX_QUERY_LENGTH));
  const isOnlyNegation = excludedStyles.size > 0 && !hasKeywords(text);
  const matches = isOnlyNegation
    ? STYLES.map((style) => ({ style, reasons: [] }))
    : findMatches(text);
  return matches.filter(({ style }) => !excludedStyles.has(style));
}
