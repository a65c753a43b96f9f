import type { StyleId } from '@/content/styleIds';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import { getMetricMidpoint } from '@/data/styleMetrics';

import { isDesired, isUnwanted } from '../reading/stances';
import type { Mention, NumericLimit, Reading } from '../reading/types';
import { sumBy } from '../taste/measures';
import { LOW_ALCOHOL_MAX_ABV, QUALITIES, type QualityId } from '../taste/qualities';
import { type Diet, DIET_PICKS } from '../vocabulary/intents';

export type Constraint = {
  /** Completes "I had to bend on ...". */
  description: string;
  /** 0 when `style` satisfies the constraint, and larger the further it is from doing so. */
  measureViolation(style: Style): number;
};

const AVOIDED_MAX_MEASURE = 0.45;
const MODERATED_MAX_MEASURE = 0.7;
/** "Less sweet than X" allows this fraction of X's measure, or anything below both X and the ceiling. */
const LESS_RATIO = 0.62;
const LESS_CEILING = 0.35;
/** "Sweeter than X" must exceed X by the margin, and reach the floor however low X is. */
const COMPARISON_MARGIN = 0.03;
const MORE_FLOOR = 0.45;
/** Absorbs floating-point error in a midpoint such as (4.2 + 4.8) / 2. */
const EPSILON = 1e-9;

const LIMIT_DESCRIPTIONS = { abv: 'the strength', ibu: 'the bitterness', srm: 'the color' };

/** Styles that are excluded with the key, unless the request asks for one of `qualityIds`. */
const LOOKALIKES: Partial<Record<StyleId, { styleIds: StyleId[]; qualityIds: QualityId[] }>> = {
  'irish-stout': {
    styleIds: ['english-porter', 'american-porter', 'baltic-porter'],
    qualityIds: ['chocolate', 'coffee'],
  },
  'american-ipa': {
    styleIds: ['american-pale-ale'],
    qualityIds: ['hoppy', 'bitter', 'citrus', 'pine', 'tropical'],
  },
};

function requireStyle(description: string, isAllowed: (style: Style) => boolean): Constraint {
  return { description, measureViolation: (style) => Number(!isAllowed(style)) };
}

function requireRange(
  description: string,
  measure: (style: Style) => number,
  { min = -Infinity, max = Infinity },
): Constraint {
  return {
    description,
    measureViolation: (style) =>
      Math.max(0, min - measure(style) - EPSILON, measure(style) - max - EPSILON),
  };
}

export function constrainMetric({ metric, ...bounds }: NumericLimit): Constraint {
  return requireRange(
    LIMIT_DESCRIPTIONS[metric],
    (style) => getMetricMidpoint(style, metric),
    bounds,
  );
}

function listStyleIds(mentions: readonly Mention<'styles'>[]): StyleId[] {
  return [...new Set(mentions.flatMap(({ styleIds }) => styleIds))];
}

function listOrderedStyles({ styles }: Reading): Style[] {
  return listStyleIds(styles.filter((style) => style.role !== 'beer' && isDesired(style))).map(
    getStyle,
  );
}

/** True when the request orders a style, as in "a stout under 4%", and its own limits exclude it. */
export function isOrderUnmet(reading: Reading, allowedStyles: readonly Style[]): boolean {
  const isStartingPoint =
    reading.intents.has('different') ||
    reading.flavors.some(({ stance }) => stance === 'more' || stance === 'less');
  const ordered = listOrderedStyles(reading);
  return (
    !isStartingPoint &&
    ordered.length > 0 &&
    !ordered.some((style) => allowedStyles.includes(style))
  );
}

export function measureGroup(styleIds: readonly StyleId[], qualityId: QualityId): number {
  return sumBy(styleIds, (id) => QUALITIES[qualityId].measure(getStyle(id))) / styleIds.length;
}

/** Returns the beer or style that "weaker" or "more bitter" is relative to. */
export function findBaseline({ styles }: Reading): Mention<'styles'> | undefined {
  return styles.find(({ stance }) => stance === 'baseline') ?? styles.find(isDesired);
}

export function listDiets({ intents }: Reading): Diet[] {
  return (['alcoholFree', 'glutenFree'] as const).filter((diet) => intents.has(diet));
}

function isQualityDesired({ flavors }: Reading, ...qualityIds: QualityId[]): boolean {
  return flavors.some(
    (flavor) => isDesired(flavor) && qualityIds.includes(flavor.entry.qualities[0]),
  );
}

/** Returns the disliked qualities that `constrainDislike` may let through in part. */
export function listRelaxedQualityIds(reading: Reading): QualityId[] {
  const qualityIds = reading.flavors
    .filter(({ stance }) => stance === 'avoided' || stance === 'moderated')
    .map(({ entry }) => entry.qualities[0]);
  return [...new Set(qualityIds)].filter((qualityId) => !isQualityDesired(reading, qualityId));
}

function constrainDislike({ entry, stance }: Mention<'flavor'>, reading: Reading): Constraint {
  const [qualityId] = entry.qualities;
  const { noun, measure, isNoticeable } = QUALITIES[qualityId];
  const description = `the ${noun}`;
  const maxMeasure = stance === 'avoided' ? AVOIDED_MAX_MEASURE : MODERATED_MAX_MEASURE;
  const isAllowed = (style: Style) =>
    isNoticeable ? !isNoticeable(style) : measure(style) <= maxMeasure;

  // "Sour but not too sour" only rules out the extreme.
  if (isQualityDesired(reading, qualityId))
    return requireRange(description, measure, { max: 0.85 });

  // "An IPA that isn't too bitter" is judged among IPAs, none of which meets the usual limit.
  const ordered = listOrderedStyles(reading);
  if (ordered.length > 1 && !ordered.some(isAllowed)) {
    const mildest = Math.min(...ordered.map(measure)) + 0.13;
    return requireStyle(
      description,
      (style) => isAllowed(style) || (ordered.includes(style) && measure(style) <= mildest),
    );
  }
  // "Hoppy but not bitter" is judged on perceived bitterness, since no hoppy style is low in IBU.
  if (qualityId === 'bitter' && isQualityDesired(reading, 'hoppy', 'tropical')) {
    return requireStyle(
      description,
      (style) => isAllowed(style) || (style.traits.hopAroma >= 3 && style.traits.bitterness <= 2),
    );
  }
  return { description, measureViolation: (style) => (isAllowed(style) ? 0 : 1 + measure(style)) };
}

function constrainFlavor(flavor: Mention<'flavor'>, reading: Reading): Constraint[] {
  const [qualityId] = flavor.entry.qualities;
  const { noun, adjective, measure, isDelivered, isNoticeable } = QUALITIES[qualityId];
  const baseline = findBaseline(reading);
  // "Blue Moon is too sweet" means less sweet than that, where the quality has no fixed limit.
  const isComplaint =
    flavor.stance === 'moderated' && baseline?.stance === 'baseline' && !isNoticeable;
  if (baseline && (flavor.stance === 'more' || flavor.stance === 'less' || isComplaint)) {
    const value = measureGroup(baseline.styleIds, qualityId);
    // "A weaker stout" compares within the group, "weaker than a stout" against it.
    const isWithinGroup = baseline.stance !== 'baseline' && baseline.styleIds.length > 1;
    const bounds =
      flavor.stance === 'more'
        ? {
            min: isWithinGroup
              ? value
              : Math.min(1, Math.max(MORE_FLOOR, value + COMPARISON_MARGIN)),
          }
        : {
            max: isWithinGroup
              ? value
              : Math.max(value * LESS_RATIO, Math.min(LESS_CEILING, value - COMPARISON_MARGIN)),
          };
    return [requireRange(`the ${noun}`, measure, bounds)];
  }
  if (qualityId === 'strong' && flavor.stance === 'least' && !baseline)
    return [constrainMetric({ metric: 'abv', min: 0, max: LOW_ALCOHOL_MAX_ABV })];
  if (isUnwanted(flavor)) return [constrainDislike(flavor, reading)];
  if (!isDelivered || !(flavor.stance === 'wanted' || flavor.stance === 'more')) return [];
  return [
    {
      description: `“${adjective}”`,
      measureViolation: (style) => (isDelivered(style) ? 0 : 2 - measure(style)),
    },
  ];
}

/** Few people who rule out stouts would tell a porter from one, or an IPA from a hoppy pale ale. */
function listImpliedExclusions(reading: Reading): StyleId[] {
  const dislikedGroups = reading.styles.filter(
    (mention) => mention.role === 'style' && mention.stance === 'avoided',
  );
  const acceptedIds = listStyleIds(reading.styles.filter((mention) => !isUnwanted(mention)));
  return listStyleIds(dislikedGroups)
    .flatMap((styleId) => LOOKALIKES[styleId] ?? [])
    .filter(({ qualityIds }) => !isQualityDesired(reading, ...qualityIds))
    .flatMap(({ styleIds }) => styleIds.filter((styleId) => !acceptedIds.includes(styleId)));
}

/** Returns the constraints of a request, the last to give way first. */
export function listConstraints(reading: Reading): Constraint[] {
  const { flavors, styles, origins, limits, intents } = reading;
  const diets = listDiets(reading);
  const excludedIds = listStyleIds(
    [...styles, ...origins].filter(
      (mention) => isUnwanted(mention) || mention.stance === 'baseline',
    ),
  );
  excludedIds.push(...listImpliedExclusions(reading));
  if (intents.has('dairyFree')) excludedIds.push('milk-stout');
  const originIds = listStyleIds(origins.filter(isDesired));

  return [
    requireStyle('your diet', ({ id }) => diets.every((diet) => DIET_PICKS[diet].includes(id))),
    ...limits.map(constrainMetric),
    requireStyle('the styles you ruled out', ({ id }) => !excludedIds.includes(id)),
    ...flavors.filter(isUnwanted).flatMap((flavor) => constrainFlavor(flavor, reading)),
    ...flavors.filter(isDesired).flatMap((flavor) => constrainFlavor(flavor, reading)),
    requireStyle('the style', ({ familyId }) => !intents.has('ale') || familyId !== 'lager'),
    requireStyle('the country', ({ id }) => originIds.length === 0 || originIds.includes(id)),
  ];
}
