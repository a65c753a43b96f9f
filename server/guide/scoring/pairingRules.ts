import type { FlavorTag } from '@/content/flavors';
import type { Style } from '@/content/types';
import { getMetricMidpoint } from '@/data/styleMetrics';

import type { DishTrait } from '../vocabulary/types';

type PairingRule = { trait: DishTrait; points: number; appliesTo(style: Style): boolean };

function matchTags(...tags: FlavorTag[]): PairingRule['appliesTo'] {
  return (style) => tags.some((tag) => style.flavorTags.includes(tag));
}

function defineRule(
  trait: DishTrait,
  points: number,
  appliesTo: PairingRule['appliesTo'],
): PairingRule {
  return { trait, points, appliesTo };
}

export const PAIRING_RULES = {
  bubblesCutFat: defineRule('fat', 0.6, ({ traits }) => traits.carbonation >= 4),
  acidCutsFat: defineRule('fat', 0.6, ({ traits }) => traits.sourness >= 3),
  bitternessCutsFat: defineRule('fat', 0.6, ({ traits }) => traits.bitterness >= 3),
  crispnessCutsFrying: defineRule('fried', 0.9, matchTags('crisp')),
  bubblesLiftCream: defineRule('cream', 0.7, ({ traits }) => traits.carbonation >= 4),
  berriesTopCream: defineRule('cream', 0.8, matchTags('red-berry')),
  coffeeMeetsCream: defineRule('cream', 0.4, matchTags('coffee')),
  sweetnessCalmsHeat: defineRule(
    'heat',
    0.9,
    ({ traits }) => traits.sweetness >= 2 && traits.bitterness <= 2 && traits.sourness <= 1,
  ),
  crispnessCoolsHeat: defineRule(
    'heat',
    0.6,
    (style) => style.flavorTags.includes('crisp') && style.traits.bitterness <= 2,
  ),
  hopsRaiseHeat: defineRule(
    'heat',
    0.65,
    ({ traits }) => traits.bitterness >= 3 && traits.hopAroma >= 3,
  ),
  spiceEchoesSpice: defineRule('spice', 0.7, ({ traits }) => traits.spice >= 3),
  hopsLiftSpice: defineRule('spice', 0.7, ({ traits }) => traits.hopAroma >= 3),
  maltCarriesSpice: defineRule('spice', 0.5, matchTags('toast')),
  sweetnessOffsetsSalt: defineRule(
    'salt',
    0.65,
    ({ traits }) => traits.sweetness >= 3 && traits.malt >= 3,
  ),
  crispnessAnswersSalt: defineRule('salt', 0.5, matchTags('crisp')),
  maltMeetsSweetness: defineRule(
    'sweet',
    0.6,
    ({ traits }) => traits.sweetness >= 3 && traits.malt >= 3,
  ),
  sweetEnoughForDessert: defineRule('dessert', 0.9, ({ traits }) => traits.sweetness >= 4),
  acidMeetsAcid: defineRule('acid', 0.8, ({ traits }) => traits.sourness >= 3),
  citrusMeetsAcid: defineRule('acid', 0.5, matchTags('citrus')),
  roastEchoesChar: defineRule('char', 1, ({ traits }) => traits.roast >= 2),
  caramelEchoesChar: defineRule('char', 0.7, matchTags('caramel')),
  toastEchoesBrowning: defineRule('browned', 0.8, matchTags('toast', 'biscuit')),
  smokeEchoesSmoke: defineRule('smoke', 1.2, ({ traits }) => traits.smoke >= 3),
  roastMeetsSmoke: defineRule('smoke', 0.8, ({ traits }) => traits.roast >= 2),
  maltDeepensUmami: defineRule('umami', 0.55, ({ traits }) => traits.malt >= 4),
  citrusBrightensSeafood: defineRule('sea', 0.8, matchTags('citrus')),
  crispnessSparesSeafood: defineRule('sea', 0.6, matchTags('crisp')),
  roastSetsOffBrine: defineRule(
    'sea',
    0.7,
    ({ traits }) => traits.roast >= 3 && traits.sweetness <= 3,
  ),
  aromaEchoesHerbs: defineRule('herb', 0.7, matchTags('herbal', 'pepper', 'coriander', 'floral')),
  earthEchoesEarth: defineRule('earth', 0.7, matchTags('earthy')),
  nutMeetsEarth: defineRule('earth', 0.7, matchTags('nutty')),
  nutEchoesNut: defineRule('nut', 1, matchTags('nutty')),
  caramelCoatsNut: defineRule('nut', 0.5, matchTags('caramel')),
  funkEchoesFunk: defineRule('funk', 0.8, ({ traits }) => traits.funk >= 2),
  darkFruitTamesFunk: defineRule('funk', 0.8, matchTags('dark-fruit')),
  darkFruitSaucesBrowning: defineRule('browned', 0.6, matchTags('dark-fruit')),
  chocolateEchoesCocoa: defineRule('cocoa', 1.2, matchTags('chocolate')),
  fruitLiftsCocoa: defineRule('cocoa', 1, matchTags('red-berry', 'dark-fruit')),
  caramelEchoesCaramel: defineRule('caramel', 1.1, matchTags('caramel')),
  fruitEchoesFruit: defineRule('fruit', 0.95, ({ traits }) => traits.fruit >= 3),
};

export type PairingRuleId = keyof typeof PAIRING_RULES;

/** Combinations that go wrong. They lower a score and are never put into words. */
export const PAIRING_CLASHES: readonly PairingRule[] = [
  defineRule('heat', -1, ({ traits }) => traits.bitterness >= 4),
  defineRule('heat', -1.5, (style) => getMetricMidpoint(style, 'abv') >= 8),
  defineRule('dessert', -0.8, ({ traits }) => traits.sweetness <= 1),
  defineRule('sea', -0.8, ({ traits }) => traits.sweetness >= 4),
];
