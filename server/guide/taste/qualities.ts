import type { FlavorTag } from '@/content/flavors';
import type { StyleId } from '@/content/styleIds';
import type { Style, TasteTrait } from '@/content/types';
import { getMetricLevel, getMetricMidpoint } from '@/data/styleMetrics';

import { precompute, rescale } from './measures';

type Measure = (style: Style) => number;
type Predicate = (style: Style) => boolean;

type Quality = {
  /** A mass noun that completes "plenty of ...". */
  noun: string;
  /** Completes "it's ...". */
  adjective: string;
  /** From 0 to 1. */
  measure: Measure;
  /** Rules a style out for someone who dislikes the quality. Defaults to a test on `measure`. */
  isNoticeable?: Predicate;
  /** Present where asking for the quality is a limit and not only a preference. */
  isDelivered?: Predicate;
};

export const LOW_ALCOHOL_MAX_ABV = 4.5;
const MAX_TRAIT = 5;
const CLAIM_THRESHOLD = 0.6;
const HAZY_STYLE_IDS: readonly StyleId[] = ['hazy-ipa', 'hefeweizen', 'witbier', 'dunkelweizen'];

const getAbv: Measure = (style) => getMetricMidpoint(style, 'abv');
const getIbu: Measure = (style) => getMetricMidpoint(style, 'ibu');
const getSrm: Measure = (style) => getMetricMidpoint(style, 'srm');

function measureTrait(trait: TasteTrait): Measure {
  return (style) => style.traits[trait] / MAX_TRAIT;
}

function measureTag(style: Style, tag: FlavorTag): number {
  const index = style.flavorTags.indexOf(tag);
  return index < 0 ? 0 : 1 - index * 0.07;
}

/** How much of the palate a style takes up, from 0 (American Lager) to 1 (Imperial Stout). */
function measureIntensity(style: Style): number {
  const { body, bitterness, roast, smoke, sourness, funk, hopAroma, malt, spice } = style.traits;
  const loudestTrait = Math.max(
    bitterness,
    roast,
    smoke,
    funk,
    sourness - 1,
    hopAroma - 1,
    malt - 1,
    spice - 2,
  );
  return (
    0.4 * rescale(getAbv(style), 4, 10) +
    0.2 * rescale(body, 1, 5) +
    0.4 * rescale(loudestTrait, 1, 5)
  );
}

function measureWeight(style: Style): number {
  return (
    0.5 * rescale(style.traits.body, 1, 4.5) +
    0.35 * rescale(getAbv(style), 3.5, 9) +
    0.15 * rescale(getSrm(style), 3, 25)
  );
}

function measureHarshness({ traits }: Style): number {
  return rescale(
    Math.max(traits.bitterness, traits.sourness + 1, traits.smoke, traits.funk + 1),
    1,
    5,
  );
}

function defineTagQuality(tag: FlavorTag, noun: string, adjective: string): Quality {
  return { noun, adjective, measure: (style) => measureTag(style, tag) };
}

const isRoasty: Predicate = ({ traits }) => traits.roast >= 2;
const isPale: Predicate = (style) => ['straw', 'gold'].includes(getMetricLevel(style, 'srm'));

const TAG_QUALITIES: Record<FlavorTag, Quality> = {
  citrus: defineTagQuality('citrus', 'citrus', 'citrusy'),
  tropical: defineTagQuality('tropical', 'tropical fruit', 'tropical'),
  'stone-fruit': defineTagQuality('stone-fruit', 'stone fruit', 'peachy'),
  'orchard-fruit': defineTagQuality('orchard-fruit', 'orchard fruit', 'touched with orchard fruit'),
  banana: defineTagQuality('banana', 'banana', 'banana-scented'),
  'red-berry': defineTagQuality('red-berry', 'red fruit', 'full of red fruit'),
  'dark-fruit': defineTagQuality('dark-fruit', 'dark fruit', 'plummy'),
  pine: defineTagQuality('pine', 'pine', 'piney'),
  floral: defineTagQuality('floral', 'floral aroma', 'floral'),
  herbal: defineTagQuality('herbal', 'herbal snap', 'herbal'),
  earthy: defineTagQuality('earthy', 'earthiness', 'earthy'),
  bready: defineTagQuality('bready', 'bready flavor', 'bready'),
  biscuit: defineTagQuality('biscuit', 'biscuit flavor', 'biscuity'),
  honey: defineTagQuality('honey', 'honeyed flavor', 'honeyed'),
  toast: defineTagQuality('toast', 'toasty malt', 'toasty'),
  nutty: defineTagQuality('nutty', 'nuttiness', 'nutty'),
  caramel: defineTagQuality('caramel', 'caramel', 'laced with caramel'),
  chocolate: defineTagQuality('chocolate', 'chocolate', 'chocolatey'),
  coffee: { ...defineTagQuality('coffee', 'coffee flavor', 'coffee-like'), isNoticeable: isRoasty },
  clove: defineTagQuality('clove', 'clove', 'clove-scented'),
  pepper: defineTagQuality('pepper', 'peppery spice', 'peppery'),
  coriander: defineTagQuality('coriander', 'coriander', 'fragrant with coriander'),
  oak: defineTagQuality('oak', 'oak', 'oaky'),
  crisp: defineTagQuality('crisp', 'crispness', 'crisp'),
  creamy: defineTagQuality('creamy', 'creaminess', 'creamy'),
  salty: defineTagQuality('salty', 'salt', 'a little salty'),
  warming: defineTagQuality('warming', 'warmth', 'warming'),
  dry: {
    noun: 'dryness',
    adjective: 'dry',
    measure: (style) =>
      0.8 * rescale(style.traits.sweetness, 4, 0) + 0.2 * measureTag(style, 'dry'),
  },
  sweet: { noun: 'sweetness', adjective: 'on the sweet side', measure: measureTrait('sweetness') },
  bitter: {
    noun: 'bitterness',
    adjective: 'firmly bitter',
    measure: (style) => 0.12 * style.traits.bitterness + 0.4 * rescale(getIbu(style), 0, 60),
    isNoticeable: (style) => getIbu(style) > 30 || style.traits.bitterness >= 3,
  },
  tart: {
    noun: 'tartness',
    adjective: 'tart',
    measure: measureTrait('sourness'),
    isNoticeable: ({ traits }) => traits.sourness >= 2,
    isDelivered: ({ traits }) => traits.sourness >= 1,
  },
  smoke: {
    noun: 'smoke',
    adjective: 'smoky',
    measure: measureTrait('smoke'),
    isNoticeable: ({ traits }) => traits.smoke >= 1,
  },
  funk: {
    noun: 'funk',
    adjective: 'funky',
    measure: measureTrait('funk'),
    isNoticeable: ({ traits }) => traits.funk >= 2,
  },
};

const OVERALL_QUALITIES = {
  hoppy: {
    noun: 'hop flavor',
    adjective: 'hoppy',
    measure: measureTrait('hopAroma'),
    // Most people who say "not hoppy" also mean "not bitter".
    isNoticeable: (style) => style.traits.hopAroma >= 3 || getIbu(style) > 30,
  },
  malty: {
    noun: 'malt',
    adjective: 'malty',
    measure: ({ traits }) => rescale(traits.malt, 1, 4.3),
  },
  roasty: {
    noun: 'roast',
    adjective: 'roasty',
    measure: measureTrait('roast'),
    isNoticeable: isRoasty,
  },
  fruity: { noun: 'fruit', adjective: 'fruity', measure: measureTrait('fruit') },
  spicy: { noun: 'spice', adjective: 'spicy', measure: measureTrait('spice') },
  fizzy: {
    noun: 'sparkle',
    adjective: 'sparkling',
    measure: ({ traits }) => rescale(traits.carbonation, 1, 5),
    isNoticeable: ({ traits }) => traits.carbonation >= 4,
  },
  dark: {
    noun: 'color',
    adjective: 'dark',
    measure: (style) => rescale(getSrm(style), 2, 26),
    isNoticeable: (style) => getSrm(style) > 10,
    isDelivered: (style) => getSrm(style) >= 17,
  },
  pale: {
    noun: 'gold in the glass',
    adjective: 'pale',
    measure: (style) => Number(isPale(style)),
    isDelivered: isPale,
  },
  amber: {
    noun: 'amber color',
    adjective: 'amber',
    measure: (style) => rescale(Math.abs(getSrm(style) - 12.5), 5, 1),
  },
  hazy: {
    noun: 'haze',
    adjective: 'hazy',
    measure: ({ id }) => Number(HAZY_STYLE_IDS.includes(id)),
  },
  strong: {
    noun: 'alcohol',
    adjective: 'strong',
    measure: (style) => rescale(getAbv(style), 2.5, 10),
    isNoticeable: (style) => getAbv(style) > 5,
    isDelivered: (style) => getAbv(style) >= 7,
  },
  lowAlcohol: {
    noun: 'restraint',
    adjective: 'low in alcohol',
    measure: (style) => rescale(getAbv(style), 6.5, 3.2),
    isDelivered: (style) => getAbv(style) <= LOW_ALCOHOL_MAX_ABV,
  },
  heavy: {
    noun: 'weight',
    adjective: 'rich',
    measure: measureWeight,
    isNoticeable: (style) => style.traits.body >= 4 || getAbv(style) > 5.5,
  },
  light: {
    noun: 'lightness',
    adjective: 'light',
    measure: (style) => 1 - measureWeight(style),
    isDelivered: (style) => style.traits.body <= 3 && getAbv(style) <= 5,
  },
  refreshing: {
    noun: 'refreshment',
    adjective: 'refreshing',
    measure: (style) =>
      (0.7 * (1 - measureWeight(style)) + 0.3 * rescale(style.traits.carbonation, 1, 4)) *
      rescale(getAbv(style), 10, 5),
  },
  easygoing: {
    noun: 'ease',
    adjective: 'easygoing',
    measure: (style) => 1 - Math.max(measureIntensity(style), 0.8 * measureHarshness(style)),
  },
  smooth: {
    noun: 'smoothness',
    adjective: 'smooth',
    measure: (style) =>
      0.6 * (1 - measureHarshness(style)) +
      0.2 * rescale(style.traits.malt, 1, 3) +
      0.2 * measureTag(style, 'creamy'),
  },
  bold: { noun: 'intensity', adjective: 'bold', measure: measureIntensity },
  flavorful: {
    noun: 'flavor',
    adjective: 'full of flavor',
    measure: (style) => rescale(measureIntensity(style), 0, 0.45),
  },
  bland: {
    noun: 'plainness',
    adjective: 'plain',
    measure: (style) => rescale(measureIntensity(style), 0.25, 0),
  },
  complex: {
    noun: 'depth',
    adjective: 'layered',
    measure: (style) => {
      const { fruit, malt, spice, funk, roast } = style.traits;
      return rescale(fruit + malt + getAbv(style) + (spice + roast) / 2 + 1.5 * funk, 9, 21);
    },
  },
  unusual: {
    noun: 'strangeness',
    adjective: 'out of the ordinary',
    measure: ({ traits }) =>
      Math.max(traits.smoke, traits.funk, traits.sourness, traits.spice - 2) / MAX_TRAIT,
  },
} satisfies Record<string, Quality>;

export type QualityId = FlavorTag | keyof typeof OVERALL_QUALITIES;

export const QUALITIES: Record<QualityId, Quality> = { ...TAG_QUALITIES, ...OVERALL_QUALITIES };
for (const quality of Object.values(QUALITIES)) quality.measure = precompute(quality.measure);

/** True when a reason may say that `style` has the quality. */
export function hasQuality(style: Style, qualityId: QualityId): boolean {
  return QUALITIES[qualityId].measure(style) >= CLAIM_THRESHOLD;
}
