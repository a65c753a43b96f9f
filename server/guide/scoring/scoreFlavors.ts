import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import { getMetricMidpoint } from '@/data/styleMetrics';

import { findBaseline, measureGroup } from '../filtering/constraints';
import { isDesired, isUnwanted } from '../reading/stances';
import type { Mention, Reading } from '../reading/types';
import { formatList, formatMetric } from '../speaking/format';
import { getComparative } from '../taste/comparatives';
import { sumBy } from '../taste/measures';
import { hasQuality, QUALITIES, type QualityId } from '../taste/qualities';
import { scoreRank } from './rank';
import type { Evidence } from './types';

const QUALITY_POINTS = 9;
const PICK_POINTS = 4;
const ENFORCED_FACTOR = 0.4;
const TOLERATED_FACTOR = 0.8;
const RELATIVE_FACTOR = 0.3;
const DISLIKE_POINTS = -4.5;
const LEAST_POINTS = -40;
/** The filter allows up to 30 IBU, but a style above this needs another strong reason. */
const MAX_MILD_IBU = 25;
const BORDERLINE_BITTERNESS_POINTS = -4;
const MAX_ECHOED_WORD_COUNT = 3;
const MAX_RESTRAINED_MEASURE = 0.45;

type Flavor = Mention<'flavor'>;

/** Once the filter has enforced "dark" or "strong", a dish or a named beer decides among the rest. */
function getFactor({ entry }: Flavor, { foods, styles }: Reading): number {
  const { isDelivered } = QUALITIES[entry.qualities[0]];
  if (!isDelivered) return 1;
  const excludesNamedBeer = styles.some(
    ({ role, styleIds }) => role === 'beer' && !styleIds.map(getStyle).some(isDelivered),
  );
  return foods.length > 0 || excludesNamedBeer ? ENFORCED_FACTOR : 1;
}

function scoreDesire(style: Style, { entry }: Flavor): number {
  const [mainId, ...otherIds] = entry.qualities;
  const main = QUALITIES[mainId].measure(style);
  const others = sumBy(otherIds, (qualityId) => QUALITIES[qualityId].measure(style));
  const fit = (2 * main + others) / (2 + otherIds.length);
  return QUALITY_POINTS * fit + PICK_POINTS * scoreRank(entry.picks, style.id);
}

function scoreDislike(style: Style, { entry, stance }: Flavor): number {
  const [qualityId] = entry.qualities;
  const isBorderline =
    (qualityId === 'bitter' || qualityId === 'hoppy') &&
    getMetricMidpoint(style, 'ibu') > MAX_MILD_IBU &&
    !QUALITIES[qualityId].isNoticeable?.(style);
  return (
    (stance === 'least' ? LEAST_POINTS : DISLIKE_POINTS) * QUALITIES[qualityId].measure(style) +
    (isBorderline ? BORDERLINE_BITTERNESS_POINTS : 0)
  );
}

/** Returns a noun phrase, such as "something dark and smooth with chocolate". */
function formatFlavors(flavors: readonly Flavor[]): string {
  const formatLabels = (isAdjective: boolean) =>
    formatList([
      ...new Set(
        flavors.filter((flavor) => flavor.isAdjective === isAdjective).map(({ label }) => label),
      ),
    ]);
  const adjectives = formatLabels(true);
  return [adjectives && `something ${adjectives}`, formatLabels(false)]
    .filter(Boolean)
    .join(' with ');
}

function describeDesires(style: Style, desires: readonly Flavor[]): Omit<Evidence, 'points'> {
  const met = desires.filter(({ entry: { qualities, picks } }) =>
    (picks.includes(style.id) ? [qualities[0]] : qualities).every((id) => hasQuality(style, id)),
  );
  if (met.length > 0)
    return { topic: 'flavor', subject: formatFlavors(met.slice(0, MAX_ECHOED_WORD_COUNT)) };
  const nearby = desires.find(({ entry }) => entry.picks.includes(style.id));
  return nearby ? { topic: 'flavorNearby', subject: formatFlavors([nearby]) } : {};
}

function describeDislike(style: Style, qualityId: QualityId): Evidence[] {
  const { noun, measure } = QUALITIES[qualityId];
  if (qualityId === 'strong')
    return [{ topic: 'strength', detail: formatMetric(style, 'abv'), points: 0.01 }];
  if (measure(style) > MAX_RESTRAINED_MEASURE) return [];
  // "Easy on the lightness" would not be English.
  if (
    ['light', 'lowAlcohol', 'pale', 'dark', 'easygoing', 'unusual', 'complex', 'bland'].includes(
      qualityId,
    )
  )
    return [];
  const isAbsent =
    measure(style) === 0 && ['tart', 'smoke', 'roasty', 'banana', 'funk'].includes(qualityId);
  return [{ topic: isAbsent ? 'flavorAbsent' : 'flavorRestrained', subject: noun, points: 0.01 }];
}

function describeComparison(
  style: Style,
  { entry, stance }: Flavor,
  baseline: Mention<'styles'>,
): Evidence[] {
  const [qualityId] = entry.qualities;
  const { measure } = QUALITIES[qualityId];
  const difference = measure(style) - measureGroup(baseline.styleIds, qualityId);
  if (
    baseline.styleIds.includes(style.id) ||
    (stance === 'more' ? difference <= 0 : difference >= 0)
  )
    return [];
  return [
    {
      topic: 'comparison',
      subject: formatBaseline(baseline),
      detail: getComparative(qualityId, stance === 'more' ? 'more' : 'less'),
      points: 0.02,
    },
  ];
}

export function formatBaseline({ role, label }: Mention<'styles'>): string {
  return role === 'beer' ? label : `a typical ${label}`;
}

export function scoreFlavors(style: Style, reading: Reading): Evidence[] {
  const baseline = findBaseline(reading);
  const isRelative = ({ stance }: Flavor) =>
    baseline !== undefined &&
    (stance === 'more' ||
      stance === 'less' ||
      (stance === 'moderated' && baseline.stance === 'baseline'));
  const desires = reading.flavors.filter((flavor) => isDesired(flavor) && !isRelative(flavor));
  // "Dark is fine" is a hint when nothing else is asked for, and otherwise only permission.
  const hasWish = desires.length + reading.foods.length > 0 || reading.styles.some(isDesired);
  const toleratedFactor = hasWish ? 0 : TOLERATED_FACTOR;
  const evidence: Evidence[] = [
    {
      ...describeDesires(style, desires),
      points: sumBy(desires, (flavor) => getFactor(flavor, reading) * scoreDesire(style, flavor)),
    },
  ];
  for (const flavor of reading.flavors) {
    const [qualityId] = flavor.entry.qualities;
    if (baseline && isRelative(flavor)) {
      evidence.push(...describeComparison(style, flavor, baseline));
      // The filter guarantees the direction, so likeness to the baseline may outweigh distance.
      if (isDesired(flavor))
        evidence.push({ points: RELATIVE_FACTOR * scoreDesire(style, flavor) });
    } else if (flavor.stance === 'tolerated' && flavor.initialStance === 'wanted') {
      evidence.push({
        topic: hasQuality(style, qualityId) ? 'flavorTolerated' : undefined,
        subject: formatFlavors([flavor]),
        points: toleratedFactor * scoreDesire(style, flavor),
      });
    } else if (isUnwanted(flavor)) {
      evidence.push({ points: scoreDislike(style, flavor) }, ...describeDislike(style, qualityId));
    } else if (isDesired(flavor) && (qualityId === 'strong' || qualityId === 'lowAlcohol')) {
      evidence.push({ topic: 'strength', detail: formatMetric(style, 'abv'), points: 0.01 });
    }
  }
  return evidence;
}
