import type { Style } from '@/content/types';
import {
  isMetricClaim,
  summarizeDifferences,
  type Claim,
  type UniqueFlavor,
} from '@/data/compare/summary';
import { t } from '@/i18n';

/** Returns "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
function joinPhrases(phrases: readonly string[]): string {
  const start = phrases.slice(0, -1).join(', ');
  const end = phrases.at(-1) ?? '';
  return start === '' ? end : t('compare.summary.conjunction', { start, end });
}

/** Claims with overlapping ranges come last, after one "usually". */
function describeClaims(claims: readonly Claim[], degree: 'comparatives' | 'superlatives'): string {
  const describeClaim = ({ kind }: Claim) => t(`compare.summary.${degree}.${kind}`);
  const certainPhrases = claims.filter((claim) => !claim.hasOverlap).map(describeClaim);
  const typicalPhrases = claims.filter((claim) => claim.hasOverlap).map(describeClaim);
  if (typicalPhrases.length === 0) return joinPhrases(certainPhrases);
  const typicalText = t('compare.summary.usually', { claims: joinPhrases(typicalPhrases) });
  return joinPhrases([...certainPhrases, typicalText]);
}

function describeFlavor(
  { style, tag }: UniqueFlavor,
  template: 'leadFlavor' | 'otherFlavor' | 'firstFlavor' | 'nextFlavor',
): string {
  const flavor = t(`compare.summary.flavors.${tag}`);
  return t(`compare.summary.${template}`, { name: style.name, flavor });
}

/** Returns one sentence on what separates two or three `beerStyles`. */
export function describeDifferences(beerStyles: readonly Style[]): string {
  const { lead, uniqueFlavors } = summarizeDifferences(beerStyles);
  const leadFlavor = uniqueFlavors.find(({ style }) => style === lead?.style);
  const otherFlavors = uniqueFlavors.filter((flavor) => flavor !== leadFlavor);
  const flavors = joinPhrases(
    otherFlavors.map((flavor, index) =>
      describeFlavor(flavor, index === 0 ? 'firstFlavor' : 'nextFlavor'),
    ),
  );
  if (!lead) {
    return t(flavors ? 'compare.summary.flavorsOnly' : 'compare.summary.noDifference', { flavors });
  }

  // With more claims the sentence gets too long, and a trait claim would repeat the flavor.
  const canNameFlavor = leadFlavor && lead.claims.length === 1 && lead.claims.every(isMetricClaim);
  const subject = canNameFlavor ? describeFlavor(leadFlavor, 'leadFlavor') : lead.style.name;
  const otherStyle = beerStyles.find((style) => style !== lead.style);
  if (otherStyle && beerStyles.length === 2) {
    return t('compare.summary.pair', {
      subject,
      claims: describeClaims(lead.claims, 'comparatives'),
      other: otherFlavors[0] ? describeFlavor(otherFlavors[0], 'otherFlavor') : otherStyle.name,
    });
  }
  return t(flavors ? 'compare.summary.tripleWithFlavors' : 'compare.summary.triple', {
    subject,
    claims: describeClaims(lead.claims, 'superlatives'),
    flavors,
  });
}
