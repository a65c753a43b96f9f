import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';

import { readRequest } from '../reading/readRequest';
import type { Food } from '../reading/types';
import { rescale, sumBy } from '../taste/measures';
import { measureIntensity } from '../taste/qualities';
import { PAIRING_CLASHES, PAIRING_RULES, type PairingRuleId } from './pairingRules';
import { scoreRank } from './rank';
import type { Evidence } from './types';

const ESTABLISHED_PAIRING_POINTS = 12;
const CATALOG_PAIRING_POINTS = 0.8;
const WEIGHT_MISMATCH_POINTS = -3;
const MAX_MATCHED_WEIGHT_GAP = 0.2;
/** Several rules for one plate overlap, so together they count for no more than this. */
const MAX_RULE_POINTS = 1.5;

const RULE_IDS = Object.keys(PAIRING_RULES) as PairingRuleId[];

const catalogPairings = new Map(
  STYLES.map((style) => [
    style.id,
    new Set(style.pairings.map((pairing) => readRequest(`with ${pairing}`).foods[0]?.entry)),
  ]),
);

function scoreFood(style: Style, { label, entry, share }: Food): Evidence[] {
  const isApplicable = ({ trait, appliesTo }: (typeof PAIRING_CLASHES)[number]) =>
    entry.traits.includes(trait) && appliesTo(style);
  const ruleIds = RULE_IDS.filter((ruleId) => isApplicable(PAIRING_RULES[ruleId]));
  const ruleScale = Math.min(
    1,
    MAX_RULE_POINTS / sumBy(ruleIds, (ruleId) => PAIRING_RULES[ruleId].points),
  );
  const pairingPoints =
    ESTABLISHED_PAIRING_POINTS * scoreRank(entry.picks, style.id) +
    (catalogPairings.get(style.id)?.has(entry) ? CATALOG_PAIRING_POINTS : 0);
  return [
    { topic: 'dish', subject: label, points: share * pairingPoints },
    ...ruleIds.map((topic) => ({
      topic,
      subject: label,
      points: share * ruleScale * PAIRING_RULES[topic].points,
    })),
    { points: share * sumBy(PAIRING_CLASHES.filter(isApplicable), ({ points }) => points) },
  ];
}

export function scoreMeal(style: Style, foods: readonly Food[]): Evidence[] {
  const [mainFood] = foods;
  if (!mainFood) return [];
  const mealWeight = sumBy(foods, ({ entry, share }) => entry.weight * share);
  const gap = Math.abs(rescale(mealWeight, 0.5, 6) - measureIntensity(style));
  const evidence = foods.flatMap((food) => scoreFood(style, food));
  evidence.push({ points: WEIGHT_MISMATCH_POINTS * gap });
  if (gap <= MAX_MATCHED_WEIGHT_GAP)
    evidence.push({ topic: 'dishWeight', subject: mainFood.label, points: 0.05 });
  return evidence;
}
