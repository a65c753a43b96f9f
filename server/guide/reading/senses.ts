import type { Cue } from '../vocabulary/grammar';
import type { Match, Sense, Token } from './types';

const CONTEXT_TOKEN_COUNT = 8;
const NEGATING_CUES: readonly Cue[] = ['negation', 'dislike', 'exception', 'excess', 'less'];
const BEER_CUES: readonly Cue[] = [
  ...NEGATING_CUES,
  'desire',
  'taste',
  'beer',
  'more',
  'tolerance',
];

export function isCue(sense: Sense | undefined, ...cues: readonly Cue[]): boolean {
  return sense?.kind === 'cue' && cues.includes(sense.cue);
}

function findSense(match: Match | undefined, kind: Sense['kind']): Sense | undefined {
  return match?.senses.find((sense) => sense.kind === kind);
}

function isOnlyFood({ senses }: Match): boolean {
  return senses.length === 1 && senses[0]?.kind === 'food';
}

function describesBeer({ senses }: Match): boolean {
  const [sense] = senses;
  if (isCue(sense, ...BEER_CUES)) return true;
  return senses.length === 1 && (sense?.kind === 'flavor' || sense?.kind === 'styles');
}

/** Decides from the nearest telling word in the clause whether `matches[index]` is on the plate. */
function isInFoodContext(matches: readonly Match[], index: number): boolean {
  let followsWith = false;
  for (const match of matches.slice(Math.max(0, index - CONTEXT_TOKEN_COUNT), index).reverse()) {
    const [sense] = match.senses;
    if (isCue(sense, 'stop', 'comma')) break;
    if (isCue(sense, 'pairing', 'meal') || isOnlyFood(match)) return true;
    if (describesBeer(match)) return false;
    followsWith ||= isCue(sense, 'with');
  }
  if (followsWith) return true;

  const food = findSense(matches[index], 'food');
  if (food?.kind !== 'food') return false;
  const nearby = matches.slice(
    Math.max(0, index - CONTEXT_TOKEN_COUNT),
    index + CONTEXT_TOKEN_COUNT,
  );
  if (food.role === 'preparation')
    return food.entry.traits.includes('heat') && nearby.some(isOnlyFood);
  return nearby.some(({ text, senses }) => text !== 'for' && isCue(senses[0], 'pairing'));
}

function chooseSense(
  matches: readonly Match[],
  index: number,
  next: Sense | undefined,
): Sense | undefined {
  const match = matches[index];
  const first = match?.senses[0];
  if (!first || first.kind === 'cue' || first.kind === 'intent') return first;
  const food = findSense(match, 'food');
  const isNegated = isCue(matches[index - 1]?.senses[0], ...NEGATING_CUES);

  // A modifier of a dish, as in "bitter greens" or "bourbon glaze", says nothing about the beer.
  if ((next?.kind === 'food' || isCue(next, 'meal')) && !isNegated) {
    const isIndependent =
      first.kind === 'occasion' || (first.kind === 'styles' && first.role === 'style');
    return food ?? (isIndependent ? first : undefined);
  }
  if (isCue(next, 'taste', 'beer') || next?.kind === 'styles') return first;
  return food && isInFoodContext(matches, index) ? food : first;
}

/** Chooses one sense for each match: "chocolate" is a flavor in a stout and a food on a plate. */
export function chooseSenses(matches: readonly Match[]): Token[] {
  const tokens: Token[] = matches.map(({ text }) => ({ text, sense: undefined }));
  // Right to left, since the last word of a noun phrase decides what its modifiers describe.
  for (const [index, token] of [...tokens.entries()].reverse()) {
    token.sense = chooseSense(matches, index, tokens[index + 1]?.sense);
  }
  return tokens;
}
