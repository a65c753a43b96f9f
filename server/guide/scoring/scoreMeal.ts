import type { Style } from '@/content/types';

import { readRequest } from '../reading/readRequest';
import type { Food } from '../reading/types';
import { splitTerms } from '../reading/words';
import { getSimilarity, precompute, rescale, sumBy } from '../taste/measures';
import { QUALITIES } from '../taste/qualities';
import { CLASSIC_PAIRINGS } from '../vocabulary/classicPairings';
import type { DishTrait, FoodEntry } from '../vocabulary/types';
import { PAIRING_CLASHES, PAIRING_RULES, type PairingRuleId } from './pairingRules';
import { scoreRank } from './rank';
import type { Evidence } from './types';

const PICK_POINTS = 12;
const CLASSIC_PAIRING_POINTS = 6;
const MIN_CLASSIC_RANK = 0.55;
const CATALOG_PAIRING_POINTS = 2;
const SPECIFIC_DISH_FACTOR = 1.4;
/** For resembling the dish's best pick, which matters once a limit has removed the picks. */
const SUBSTITUTE_POINTS = 3.5;
const SUBSTITUTED_PICK_COUNT = 3;
const WEIGHT_MISMATCH_POINTS = -3;
const MAX_MATCHED_WEIGHT_GAP = 0.2;
/** Several rules for one plate overlap, so together they count for no more than this. */
const MAX_RULE_POINTS = 1.5;

const getRules = precompute((style) =>
  (Object.keys(PAIRING_RULES) as PairingRuleId[])
    .map((topic) => ({ topic, ...PAIRING_RULES[topic] }))
    .filter(({ appliesTo }) => appliesTo(style)),
);
const getClashes = precompute((style) =>
  PAIRING_CLASHES.filter(({ appliesTo }) => appliesTo(style)),
);

function readDishTerms(dish: string): string[] {
  return readRequest(`eating ${dish}`).foods.map(({ term }) => term);
}

const getClassicDishes = precompute(({ id }) =>
  splitTerms(CLASSIC_PAIRINGS[id]).map(readDishTerms),
);
const getCatalogDishes = precompute(({ pairings }) => pairings.map(readDishTerms));

/** Returns 1 when the meal is exactly the dish, and less the more else either of them holds. */
function measureDishMatch(terms: readonly string[], foods: readonly Food[]): number {
  const sharedFoods = foods.filter(({ term }) => terms.includes(term));
  if (sharedFoods.length < (terms.length > 1 ? 2 : 1)) return 0;
  const mealCoverage = sumBy(sharedFoods, ({ share }) => share);
  const dishCoverage = Math.min(1, sharedFoods.length / terms.length);
  return mealCoverage ** 2 * dishCoverage * (terms.length > 1 ? SPECIFIC_DISH_FACTOR : 1);
}

function findBestMatch(dishes: readonly string[][], foods: readonly Food[]): number {
  return Math.max(0, ...dishes.map((terms) => measureDishMatch(terms, foods)));
}

/** A classic pairing also lifts a style that the dish's entry ranks low or leaves out. */
function scoreClassicPairing(style: Style, foods: readonly Food[]): number {
  const rank = sumBy(foods, ({ entry, share }) => share * scoreRank(entry.picks, style.id));
  const classicPoints = CLASSIC_PAIRING_POINTS + PICK_POINTS * Math.max(0, MIN_CLASSIC_RANK - rank);
  return Math.max(
    classicPoints * findBestMatch(getClassicDishes(style), foods),
    CATALOG_PAIRING_POINTS * findBestMatch(getCatalogDishes(style), foods),
  );
}

function scoreSubstitute({ id }: Style, { picks }: FoodEntry): number {
  if (picks.includes(id)) return 0;
  const similarities = picks
    .slice(0, SUBSTITUTED_PICK_COUNT)
    .map((pick) => getSimilarity(pick, id));
  return SUBSTITUTE_POINTS * Math.max(...similarities) ** 2;
}

function scoreFood(style: Style, { label, entry, share }: Food): Evidence[] {
  const isRelevant = ({ trait }: { trait: DishTrait }) => entry.traits.includes(trait);
  const rules = getRules(style).filter(isRelevant);
  const ruleShare = share * Math.min(1, MAX_RULE_POINTS / sumBy(rules, ({ points }) => points));
  return [
    {
      topic: 'dish',
      subject: label,
      points: share * PICK_POINTS * scoreRank(entry.picks, style.id),
    },
    { points: share * scoreSubstitute(style, entry) },
    { points: share * sumBy(getClashes(style).filter(isRelevant), ({ points }) => points) },
    ...rules.map(({ topic, points }) => ({ topic, subject: label, points: ruleShare * points })),
  ];
}

export function scoreMeal(style: Style, foods: readonly Food[]): Evidence[] {
  const [mainFood] = foods;
  if (!mainFood) return [];
  const mealWeight = sumBy(foods, ({ entry, share }) => entry.weight * share);
  const gap = Math.abs(rescale(mealWeight, 0.5, 6) - QUALITIES.bold.measure(style));
  const evidence = foods.flatMap((food) => scoreFood(style, food));
  evidence.push(
    { topic: 'dish', subject: mainFood.label, points: scoreClassicPairing(style, foods) },
    { points: WEIGHT_MISMATCH_POINTS * gap },
  );
  if (gap <= MAX_MATCHED_WEIGHT_GAP)
    evidence.push({ topic: 'dishWeight', subject: mainFood.label, points: 0.05 });
  return evidence;
}
