import type { Style } from '@/content/types';

import { findBaseline, measureGroup } from '../filtering/constraints';
import { isDesired, isUnwanted } from '../reading/stances';
import type { Mention, Reading } from '../reading/types';
import { formatList, formatMetric } from '../speaking/format';
import { sumBy } from '../taste/measures';
import { hasQuality, QUALITIES, type QualityId } from '../taste/qualities';
import { scoreRank } from './rank';
import type { Evidence } from './types';

const QUALITY_POINTS = 9;
const PICK_POINTS = 4;
const DISLIKE_POINTS = -3;
const MAX_ECHOED_WORD_COUNT = 3;
const MAX_RESTRAINED_MEASURE = 0.45;

/** Completes "it's ... than", for more and for less of a quality, where its noun would be clumsy. */
const COMPARATIVES: Partial<Record<QualityId, [more: string, less: string]>> = {
  strong: ['stronger', 'lower in alcohol'],
  lowAlcohol: ['lower in alcohol', 'stronger'],
  light: ['lighter', 'fuller'],
  heavy: ['richer', 'lighter'],
  dark: ['darker', 'paler'],
  pale: ['paler', 'deeper in color'],
  sweet: ['sweeter', 'drier'],
  dry: ['drier', 'rounder'],
  bitter: ['more bitter', 'less bitter'],
  hoppy: ['hoppier', 'easier on the hops'],
  malty: ['maltier', 'less malty'],
  fruity: ['fruitier', 'less fruity'],
  smooth: ['smoother', 'sharper'],
  crisp: ['crisper', 'softer'],
  bold: ['bolder', 'gentler'],
  flavorful: ['fuller in flavor', 'quieter'],
  fizzy: ['livelier', 'less fizzy'],
};

type Flavor = Mention<'flavor'>;

function scoreDesire(style: Style, { entry }: Flavor): number {
  const [mainId, ...otherIds] = entry.qualities;
  const main = QUALITIES[mainId].measure(style);
  const others = sumBy(otherIds, (qualityId) => QUALITIES[qualityId].measure(style));
  const fit = (2 * main + others) / (2 + otherIds.length);
  return QUALITY_POINTS * fit + PICK_POINTS * scoreRank(entry.picks, style.id);
}

function describeDesires(style: Style, desires: readonly Flavor[]): Omit<Evidence, 'points'> {
  const met = desires.filter(({ entry }) => hasQuality(style, entry.qualities[0]));
  const labels = [...new Set(met.map(({ label }) => label))].slice(0, MAX_ECHOED_WORD_COUNT);
  if (labels.length > 0) return { topic: 'flavor', subject: formatList(labels) };
  const nearby = desires.find(({ entry }) => entry.picks.includes(style.id));
  return nearby ? { topic: 'flavorNearby', subject: nearby.label } : {};
}

function describeDislike(style: Style, qualityId: QualityId): Evidence[] {
  const { noun, measure } = QUALITIES[qualityId];
  if (qualityId === 'strong')
    return [{ topic: 'strength', detail: formatMetric(style, 'abv'), points: 0.01 }];
  if (measure(style) > MAX_RESTRAINED_MEASURE) return [];
  // "Easy on the lightness" would not be English.
  if (
    ['light', 'lowAlcohol', 'pale', 'dark', 'easygoing', 'unusual', 'complex'].includes(qualityId)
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
  const { adjective, measure } = QUALITIES[qualityId];
  const difference = measure(style) - measureGroup(baseline.styleIds, qualityId);
  if (
    baseline.styleIds.includes(style.id) ||
    (stance === 'more' ? difference <= 0 : difference >= 0)
  )
    return [];
  const [more, less] = COMPARATIVES[qualityId] ?? [`more ${adjective}`, `less ${adjective}`];
  return [
    {
      topic: 'comparison',
      subject: formatBaseline(baseline),
      detail: stance === 'more' ? more : less,
      points: 0.02,
    },
  ];
}

export function formatBaseline({ role, label }: Mention<'styles'>): string {
  return role === 'beer' ? label : `your average ${label}`;
}

export function scoreFlavors(style: Style, reading: Reading): Evidence[] {
  const baseline = findBaseline(reading);
  const isRelative = ({ stance }: Flavor) =>
    baseline !== undefined &&
    (stance === 'more' ||
      stance === 'less' ||
      (stance === 'moderated' && baseline.stance === 'baseline'));
  const desires = reading.flavors.filter((flavor) => isDesired(flavor) && !isRelative(flavor));
  const evidence: Evidence[] = [
    {
      ...describeDesires(style, desires),
      points: sumBy(desires, (flavor) => scoreDesire(style, flavor)),
    },
  ];
  for (const flavor of reading.flavors) {
    const [qualityId] = flavor.entry.qualities;
    if (baseline && isRelative(flavor)) {
      evidence.push(...describeComparison(style, flavor, baseline));
      // The filter guarantees the direction, so likeness to the baseline may outweigh distance.
      if (isDesired(flavor)) evidence.push({ points: scoreDesire(style, flavor) / 2 });
    } else if (isUnwanted(flavor)) {
      evidence.push(
        { points: DISLIKE_POINTS * QUALITIES[qualityId].measure(style) },
        ...describeDislike(style, qualityId),
      );
    } else if (isDesired(flavor) && (qualityId === 'strong' || qualityId === 'lowAlcohol')) {
      evidence.push({ topic: 'strength', detail: formatMetric(style, 'abv'), points: 0.01 });
    }
  }
  return evidence;
}
