import type { QualityId } from '../taste/qualities';
import type { Cue } from '../vocabulary/grammar';
import type { DishTrait } from '../vocabulary/types';
import { isCue } from './cues';
import { isIncidental } from './incidentalWords';
import { LEXICON } from './lexicon';
import type { Match, Sense, Token } from './types';

const CONTEXT_TOKEN_COUNT = 8;
const NEGATING_CUES: readonly Cue[] = [
  'negation',
  'dislike',
  'exception',
  'excess',
  'less',
  'least',
];
const BEER_CUES: readonly Cue[] = [
  ...NEGATING_CUES,
  'desire',
  'taste',
  'beer',
  'more',
  'tolerance',
];

/** Taste cues that make no simile by themselves, as in "make my steak taste better". */
const TASTE_VERBS = ['taste', 'tastes', 'tasting', 'smell', 'smells', 'finish', 'finishes'];

const NON_TASTE_QUALITY_IDS: readonly QualityId[] = [
  'hazy',
  'pale',
  'amber',
  'dark',
  'strong',
  'light',
  'lowAlcohol',
];

const DISH_TRAIT_FLAVORS: Partial<Record<DishTrait, string>> = {
  cocoa: 'chocolate',
  caramel: 'caramel',
  fruit: 'fruity',
  smoke: 'smoky',
  nut: 'nutty',
  acid: 'tart',
  spice: 'spicy',
  cream: 'creamy',
  browned: 'toasty',
};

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

/** Decides from the nearest telling word whether `matches[index]` is on the plate or in the glass. */
function findContext(
  matches: readonly Match[],
  index: number,
  food: Sense,
): 'food' | 'flavor' | undefined {
  let followsWith = false;
  const start = Math.max(0, index - CONTEXT_TOKEN_COUNT);
  for (const match of matches.slice(start, index).reverse()) {
    const sense = match.senses[0];
    if (isCue(sense, 'stop', 'comma')) break;
    if (isCue(sense, 'pairing', 'meal') || isOnlyFood(match)) return 'food';
    if (describesBeer(match)) return 'flavor';
    followsWith ||= isCue(sense, 'with');
  }

  const nearby = matches.slice(start, index + CONTEXT_TOKEN_COUNT);
  const isFood =
    food.kind === 'food' && food.role === 'preparation'
      ? food.entry.traits.includes('heat') && nearby.some(isOnlyFood)
      : followsWith ||
        nearby.some(isOnlyFood) ||
        nearby.some(({ text, senses }) => text !== 'for' && isCue(senses[0], 'pairing'));
  return isFood ? 'food' : undefined;
}

/** True in "tastes like a campfire" and "Christmas in a glass". */
function isSimile(matches: readonly Match[], index: number): boolean {
  const previous = matches
    .slice(Math.max(0, index - 2), index)
    .findLast(({ senses }) => senses.length > 0);
  return [previous, matches[index + 1]].some(
    (match) => isCue(match?.senses[0], 'taste') && !TASTE_VERBS.includes(match?.text ?? ''),
  );
}

/** True for the food in "sharp as a Granny Smith", which is not being eaten. */
function isFigurative(matches: readonly Match[], index: number): boolean {
  const [flavor, conjunction] = matches
    .slice(Math.max(0, index - 3), index)
    .filter(({ text }) => text !== 'a' && text !== 'an')
    .slice(-2);
  return (
    conjunction?.text === 'as' &&
    findSense(flavor, 'flavor') !== undefined &&
    findSense(matches[index], 'food') !== undefined
  );
}

/** Returns the flavor that a dish stands for in a simile: brownies for chocolate. */
function findDishFlavor(food: Sense | undefined): Sense | undefined {
  if (food?.kind !== 'food') return undefined;
  const [term] = food.entry.traits.flatMap((trait) => DISH_TRAIT_FLAVORS[trait] ?? []);
  return term ? LEXICON.get(term)?.[0] : undefined;
}

/** True for "juniper" in "venison with juniper". */
function isGarnish(matches: readonly Match[], index: number): boolean {
  const dish = matches[index - 2];
  return (
    dish !== undefined &&
    isOnlyFood(dish) &&
    ['with', 'on', 'in'].includes(matches[index - 1]?.text ?? '')
  );
}

function chooseSense(
  matches: readonly Match[],
  index: number,
  next: Sense | undefined,
): Sense | undefined {
  const match = matches[index];
  const first = match?.senses[0];
  if (!first || first.kind === 'cue' || first.kind === 'intent') return first;
  // After a dish, "wit" is slang for "with" and not a witbier.
  if (match.text === 'wit' && findSense(matches[index - 1], 'food'))
    return LEXICON.get('with')?.[0];
  const food = findSense(match, 'food');
  const isNegated = isCue(matches[index - 1]?.senses[0], ...NEGATING_CUES);

  if (isFigurative(matches, index)) return findSense(match, 'flavor');
  if (isSimile(matches, index)) {
    // In "smoked ham in a glass" the modifier carries the flavor.
    const fallback = food && findSense(matches[index - 1], 'flavor') ? undefined : first;
    return findSense(match, 'flavor') ?? findDishFlavor(food) ?? fallback;
  }
  const occasion = findSense(match, 'occasion');
  if (occasion && !food) return occasion;
  if (first.kind === 'flavor' && isIncidental(matches, index))
    return food?.kind === 'food' && food.role === 'dish' ? food : undefined;

  // A modifier of a dish, as in "bitter greens" or "bourbon glaze", says nothing about the beer.
  if ((next?.kind === 'food' || isCue(next, 'meal')) && !isNegated) {
    return food ?? (first.kind === 'styles' && first.role === 'style' ? first : undefined);
  }
  // The look or strength of another drink, as in "cloudy cider", is not asked of the beer.
  if (next?.kind === 'drink' && !isNegated) {
    if (first.kind === 'food' && first.role !== 'dish') return undefined;
    if (first.kind === 'flavor')
      return NON_TASTE_QUALITY_IDS.includes(first.entry.qualities[0]) ? undefined : first;
  }
  if (isCue(next, 'taste', 'beer') || next?.kind === 'styles')
    return findSense(match, 'flavor') ?? first;
  if (first.kind !== 'styles' && isGarnish(matches, index)) return food;
  const context = food && match.senses.length > 1 ? findContext(matches, index, food) : undefined;
  return (context && findSense(match, context)) ?? first;
}

/** Chooses one sense for each match: "chocolate" is a flavor in a stout and a food on a plate. */
export function chooseSenses(matches: readonly Match[]): Token[] {
  // Right to left, since the last word of a noun phrase decides what its modifiers describe.
  const tokens: Token[] = [];
  let sense: Sense | undefined;
  for (let index = matches.length - 1; index >= 0; index--) {
    sense = chooseSense(matches, index, sense);
    tokens.push({ text: matches[index]?.text ?? '', sense });
  }
  return tokens.reverse();
}
