import type { Style } from '@/content/types';

import { hasQuality, QUALITIES, type QualityId } from './qualities';

/** Completes "it's ... than", for more and for less of a quality. */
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
  tart: ['tarter', 'less tart'],
  roasty: ['roastier', 'less roasty'],
  spicy: ['spicier', 'less spicy'],
  smoke: ['smokier', 'less smoky'],
  creamy: ['creamier', 'leaner'],
  fizzy: ['livelier', 'less fizzy'],
};

const CONTRAST_QUALITY_IDS = [
  'smoke',
  'tart',
  'dark',
  'hoppy',
  'roasty',
  'fruity',
  'spicy',
  'sweet',
  'dry',
  'strong',
  'light',
  'malty',
  'bitter',
] as const satisfies readonly QualityId[];
const MIN_CONTRAST = 0.3;

export type ContrastQualityId = (typeof CONTRAST_QUALITY_IDS)[number];

export function getComparative(qualityId: QualityId, direction: 'more' | 'less'): string {
  const { noun } = QUALITIES[qualityId];
  const [more, less] = COMPARATIVES[qualityId] ?? [`bigger on ${noun}`, `easier on the ${noun}`];
  return direction === 'more' ? more : less;
}

/** Returns the quality of `style` that most sets it apart from `other`, if any does clearly. */
export function findContrast(style: Style, other: Style): ContrastQualityId | undefined {
  const getDifference = (id: QualityId) =>
    QUALITIES[id].measure(style) - QUALITIES[id].measure(other);
  return CONTRAST_QUALITY_IDS.filter(
    (id) => hasQuality(style, id) && getDifference(id) >= MIN_CONTRAST,
  ).sort((first, second) => getDifference(second) - getDifference(first))[0];
}
