import type { FlavorTag } from '@/content/flavors';
import type { Style } from '@/content/types';
import {
  getMetricLevel,
  getMetricMidpoint,
  getMetricRange,
  METRICS,
  type Metric,
} from '@/data/styleMetrics';

import { isUniqueValue } from './columns';

const MAX_CLAIM_COUNT = 3;

const COMPARED_TRAITS = ['sourness', 'smoke', 'roast', 'sweetness', 'hopAroma'] as const;

/** The smallest difference worth a claim: between range midpoints, or on the 0 to 5 trait scale. */
const MIN_METRIC_GAPS: Record<Metric, number> = { ibu: 7, abv: 0.7, srm: 3 };
const MIN_TRAIT_GAP = 2;

/** The bitterness and strength claims cover these tags, and could contradict them. */
const METRIC_TAGS: readonly FlavorTag[] = ['bitter', 'warming'];

/** A way in which one style exceeds every other compared style. */
export type Claim = {
  kind: `${Metric}${'High' | 'Low'}` | (typeof COMPARED_TRAITS)[number];
  /** The ranges overlap, so the claim holds for typical beers but not for all. */
  hasOverlap: boolean;
  /** The gap to the nearest other style, as a multiple of the minimum gap. */
  magnitude: number;
};

/** A style's most prominent flavor that no other compared style lists. */
export type UniqueFlavor = { style: Style; tag: FlavorTag };

type Summary = {
  /** The style that differs most, or null if no difference is large enough for a claim. */
  lead: { style: Style; claims: Claim[] } | null;
  uniqueFlavors: UniqueFlavor[];
};

function measureMetricGap(higherStyle: Style, lowerStyle: Style, metric: Metric) {
  const higher = getMetricRange(higherStyle, metric);
  const lower = getMetricRange(lowerStyle, metric);
  const gap = getMetricMidpoint(higherStyle, metric) - getMetricMidpoint(lowerStyle, metric);
  // A range that extends past the other at both ends is neither higher nor lower.
  const isOrdered = higher.min >= lower.min && higher.max >= lower.max;
  return {
    hasOverlap: higher.min <= lower.max,
    magnitude: isOrdered ? gap / MIN_METRIC_GAPS[metric] : 0,
  };
}

function combineGaps(kind: Claim['kind'], gaps: readonly Omit<Claim, 'kind'>[]): Claim {
  return {
    kind,
    hasOverlap: gaps.some((gap) => gap.hasOverlap),
    magnitude: Math.min(...gaps.map((gap) => gap.magnitude)),
  };
}

function findClaims(style: Style, others: readonly Style[]): Claim[] {
  // SRM does not describe a beer that is colored by fruit.
  const hasFruitColor = [style, ...others].some((item) => getMetricLevel(item, 'srm') === 'red');
  const metrics = METRICS.filter((metric) => metric !== 'srm' || !hasFruitColor);
  const metricClaims = metrics.flatMap((metric) => {
    const gapsAbove = others.map((other) => measureMetricGap(style, other, metric));
    const gapsBelow = others.map((other) => measureMetricGap(other, style, metric));
    return [combineGaps(`${metric}High`, gapsAbove), combineGaps(`${metric}Low`, gapsBelow)];
  });
  const traitClaims = COMPARED_TRAITS.map((trait): Claim => {
    const gap = style.traits[trait] - Math.max(...others.map((other) => other.traits[trait]));
    return { kind: trait, hasOverlap: false, magnitude: gap / MIN_TRAIT_GAP };
  });

  return [...metricClaims, ...traitClaims]
    .filter((claim) => claim.magnitude >= 1 && !contradictsTaste(claim, style, others))
    .sort((first, second) => second.magnitude - first.magnitude)
    .slice(0, MAX_CLAIM_COUNT);
}

/** Sweetness masks bitterness, so the style with more IBU can taste less bitter. */
function contradictsTaste({ kind }: Claim, style: Style, others: readonly Style[]): boolean {
  const gaps = others.map((other) => style.traits.bitterness - other.traits.bitterness);
  if (kind === 'ibuHigh') return gaps.some((gap) => gap < 0);
  return kind === 'ibuLow' && gaps.some((gap) => gap > 0);
}

export function isMetricClaim({ kind }: Claim): boolean {
  return METRICS.some((metric) => kind.startsWith(metric));
}

function sumMagnitudes(claims: readonly Claim[]): number {
  return claims.reduce((sum, claim) => sum + claim.magnitude, 0);
}

/** Finds what separates two or three `styles`. The earlier style wins a tie for the lead. */
export function summarizeDifferences(styles: readonly Style[]): Summary {
  const [lead = null] = styles
    .map((style) => {
      const others = styles.filter((other) => other !== style);
      return { style, claims: findClaims(style, others) };
    })
    .filter(({ claims }) => claims.length > 0)
    .sort((first, second) => sumMagnitudes(second.claims) - sumMagnitudes(first.claims));

  const tagColumns = styles.map((style) => style.flavorTags);
  const uniqueFlavors = styles.flatMap((style) => {
    const tag = style.flavorTags.find(
      (candidate) => !METRIC_TAGS.includes(candidate) && isUniqueValue(candidate, tagColumns),
    );
    return tag ? { style, tag } : [];
  });
  return { lead, uniqueFlavors };
}
