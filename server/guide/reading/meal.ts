import pluralize from 'pluralize';

import { sumBy } from '../taste/measures';
import type { Prominence } from '../vocabulary/types';
import { isCue } from './cues';
import type { Food, Mention, Token } from './types';

export const PROMINENCE_WEIGHTS: Record<Prominence, number> = { 1: 0.2, 2: 0.5, 3: 1 };
const ACCOMPANIMENT_FACTOR = 0.7;
const LATER_DISH_FACTOR = 0.8;
const MAX_FOOD_COUNT = 8;
const MAX_LABEL_TERM_COUNT = 3;

type FoodMention = Mention<'food'>;

/** Groups adjacent terms, so that "grilled lamb kebabs" is one dish. */
function groupDishes(mentions: readonly FoodMention[]): FoodMention[][] {
  const dishes: FoodMention[][] = [];
  for (const mention of mentions) {
    const dish = dishes.at(-1);
    if (dish?.at(-1)?.tokenIndex === mention.tokenIndex - 1) dish.push(mention);
    else dishes.push([mention]);
  }
  return dishes;
}

function getDishLabel(mentions: readonly FoodMention[]): string {
  // In "eel glazed in soy" the label ends at the eel.
  const headIndex = mentions.findLastIndex(({ role }) => role === 'dish');
  const dish = headIndex < 0 ? mentions : mentions.slice(0, headIndex + 1);
  const labels = new Set(dish.slice(-MAX_LABEL_TERM_COUNT).map(({ label }) => label));
  return [...labels, ...(headIndex < 0 ? ['food'] : [])].join(' ');
}

/** Weighs the foods of a request against each other, largest share first. */
export function readMeal(mentions: readonly FoodMention[], tokens: readonly Token[]): Food[] {
  const dishes = groupDishes(mentions);
  const isNamed = (dish: FoodMention[]) => dish.some(({ role }) => role !== 'preparation');
  const mainDish = dishes.find(isNamed);
  // With no dish and no word about eating, "sticky" in "dank and sticky" describes the beer.
  const isAboutBeer =
    !mainDish &&
    tokens.some(({ sense }) => sense?.kind === 'flavor' || sense?.kind === 'drink') &&
    !tokens.some(({ sense }) => isCue(sense, 'meal', 'pairing'));
  if (isAboutBeer) return [];
  const mainIndex = mainDish?.[0]?.tokenIndex ?? Infinity;
  const sidesIndex = tokens.findIndex(
    ({ sense }, index) => index > mainIndex && isCue(sense, 'with'),
  );

  const foods = dishes.flatMap((dish) => {
    // A detached description, as in "the curry is spicy", belongs to the main dish.
    const label = getDishLabel(isNamed(dish) ? dish : (mainDish ?? dish));
    return dish.map(({ entry, tokenIndex }) => {
      const text = tokens[tokenIndex]?.text ?? '';
      const isSide =
        (sidesIndex >= 0 && tokenIndex > sidesIndex) ||
        (dish !== mainDish && text.endsWith(' sauce'));
      const isLaterDish = dish !== mainDish && isNamed(dish);
      const factor = (isSide ? ACCOMPANIMENT_FACTOR : 1) * (isLaterDish ? LATER_DISH_FACTOR : 1);
      const term = pluralize.singular(text).replaceAll(' ', '');
      return { term, label, entry, share: PROMINENCE_WEIGHTS[entry.prominence] * factor };
    });
  });
  const mainFoods = foods
    .sort((first, second) => second.share - first.share)
    .slice(0, MAX_FOOD_COUNT);
  const total = sumBy(mainFoods, ({ share }) => share);
  return mainFoods.map((food) => ({ ...food, share: food.share / total }));
}
