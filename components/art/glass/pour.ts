import type { StyleId } from '@/content/styleIds';
import type { Style } from '@/content/types';
import { getStyleColorRange, mixColors } from '@/data/beerColor';

export type Pour = {
  topColor: string;
  bottomColor: string;
  foamColor: string;
  /** The fraction of the bowl's height that the head fills. */
  headRatio: number;
  /** A billowing head rises above the rim; any other is a low, smooth dome. */
  hasBillowingHead: boolean;
  /** From 0 (opaque) to 1 (brilliant). */
  clarity: number;
  bubbleCount: number;
};

/** From 0 (clear, the default) to 1 (opaque). */
const HAZE_LEVELS: Partial<Record<StyleId, number>> = {
  'hazy-ipa': 1,
  witbier: 1,
  hefeweizen: 0.85,
  dunkelweizen: 0.6,
  'berliner-weisse': 0.7,
  gose: 0.7,
  'american-wheat': 0.4,
  saison: 0.5,
  gueuze: 0.2,
};

/** SRM measures darkness, not hue. These styles are mixed with ruby by the given ratio. */
const RUBY_RATIOS: Partial<Record<StyleId, number>> = {
  'flanders-red': 0.55,
  'irish-red-ale': 0.35,
  'american-amber-ale': 0.12,
  dubbel: 0.15,
  quadrupel: 0.15,
  'wee-heavy': 0.15,
  doppelbock: 0.2,
  'barley-wine': 0.15,
};

function getFoamColor(style: Style, darkness: number): string {
  return style.id === 'fruit-lambic' ? '#FBD5DC' : mixColors('#FFFDF6', '#DDB98A', darkness ** 1.5);
}

export function getPour(style: Style): Pour {
  const [lightest, darkest] = getStyleColorRange(style);
  const haze = HAZE_LEVELS[style.id] ?? 0;
  const darkness = Math.min(1, (style.srmMin + style.srmMax) / 70);
  const clarity = (1 - haze) * (1 - darkness ** 2);
  const { carbonation } = style.traits;
  const getBeerColor = (ratio: number) => {
    const clearColor = mixColors(
      mixColors(lightest, darkest, ratio),
      '#8A1420',
      RUBY_RATIOS[style.id] ?? 0,
    );
    return mixColors(clearColor, '#FBD98A', haze * 0.34 * (1 - darkness));
  };
  return {
    topColor: getBeerColor(0.85 - haze * 0.4),
    bottomColor: getBeerColor(haze * 0.25 + darkness * 0.6),
    foamColor: getFoamColor(style, darkness),
    headRatio: 0.07 + carbonation * 0.028,
    hasBillowingHead: carbonation >= 3,
    clarity,
    bubbleCount: Math.round(carbonation * 6 * clarity),
  };
}
