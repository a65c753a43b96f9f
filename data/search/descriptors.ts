import type { FlavorTag } from '@/content/flavors';
import type { Style, TasteTrait } from '@/content/types';

/** An adjective that is derived from a style's figures or traits instead of its tags. */
type Descriptor = {
  /** Comma-separated. */
  words: string;
  /** From 0 (barely applies) to 1 (applies fully). Negative when it does not apply. */
  getDegree: (style: Style) => number;
  /** The tags that can be displayed as the reason for a match. */
  flavorTags?: readonly FlavorTag[];
};

const getMeanAbv = (style: Style) => (style.abvMin + style.abvMax) / 2;
const getMeanSrm = (style: Style) => (style.srmMin + style.srmMax) / 2;

/** Scales `value` linearly so that `threshold` is 0 and `extreme` is 1. */
function scaleValue(value: number, threshold: number, extreme: number): number {
  return (value - threshold) / (extreme - threshold);
}

function scaleTrait(trait: TasteTrait, threshold: number): Descriptor['getDegree'] {
  return (style) => scaleValue(style.traits[trait], threshold, 5);
}

function scaleColor(targetSrm: number, tolerance: number): Descriptor['getDegree'] {
  return (style) => scaleValue(Math.abs(getMeanSrm(style) - targetSrm), tolerance, 0);
}

export const DESCRIPTORS: readonly Descriptor[] = [
  { words: 'pale, golden, gold, yellow, straw', getDegree: scaleColor(4, 2) },
  { words: 'amber, copper, red', getDegree: scaleColor(13, 2) },
  { words: 'brown', getDegree: scaleColor(20, 5) },
  { words: 'dark', getDegree: scaleColor(35, 21.5) },
  { words: 'black', getDegree: scaleColor(35, 12) },
  {
    words: 'strong, high, big',
    getDegree: (style) => scaleValue(getMeanAbv(style), 7.2, 10),
  },
  {
    words: 'light, low, weak, sessionable, easy drinking',
    getDegree: (style) => (style.traits.body > 2 ? -1 : scaleValue(getMeanAbv(style), 5.3, 3)),
  },
  { words: 'rich, heavy, thick, full bodied', getDegree: scaleTrait('body', 4) },
  { words: 'fizzy, bubbly, sparkling, effervescent', getDegree: scaleTrait('carbonation', 4) },
  {
    words: 'hoppy, hop',
    getDegree: scaleTrait('hopAroma', 3),
    flavorTags: ['citrus', 'tropical', 'pine', 'floral', 'herbal', 'earthy'],
  },
  {
    words: 'malty, malt',
    getDegree: (style) => (style.traits.hopAroma > 3 ? -1 : scaleValue(style.traits.malt, 3, 5)),
    flavorTags: ['bready', 'biscuit', 'toast', 'nutty', 'caramel', 'chocolate'],
  },
  {
    words: 'roasty, roast, roasted, burnt',
    getDegree: scaleTrait('roast', 2),
    flavorTags: ['coffee', 'chocolate'],
  },
  {
    words: 'fruity, fruit, estery',
    getDegree: scaleTrait('fruit', 3),
    flavorTags: ['citrus', 'tropical', 'orchard-fruit', 'banana', 'red-berry', 'dark-fruit'],
  },
  {
    words: 'spicy, spice, spiced, yeasty',
    getDegree: scaleTrait('spice', 2),
    flavorTags: ['clove', 'pepper', 'coriander'],
  },
  {
    words: 'cloudy, hazy, unfiltered',
    getDegree: (style) => (style.familyId === 'wheat' || style.id === 'hazy-ipa' ? 1 : -1),
  },
  { words: 'beer', getDegree: () => 0 },
  { words: 'ale', getDegree: (style) => (style.familyId === 'lager' ? -1 : 0) },
];
