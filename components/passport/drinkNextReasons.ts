import { FAMILIES_BY_ID } from '@/content/families';
import type { Style } from '@/content/types';
import { summarizeDifferences } from '@/data/compare/summary';
import type { NearbyPick } from '@/data/drinkNext/rankNearbyStyles';
import type { Suggestion } from '@/data/drinkNext/suggestStyles';
import type { RatingSummary } from '@/data/passport/ratings';
import { t } from '@/i18n';
import { capitalizeText } from '@/i18n/format';

const MAX_CLAIM_COUNT = 2;

/** Shortens the Compare summary to a clause about `style` that ends in the name of `baseStyle`. */
function describeContrast(style: Style, baseStyle: Style): string {
  const { name } = baseStyle;
  const { lead, uniqueFlavors } = summarizeDifferences([style, baseStyle]);
  if (!lead) {
    const tag = uniqueFlavors.find((flavor) => flavor.style === style)?.tag;
    if (!tag) return t('passport.drinkNext.noDifference', { name });
    const flavor = t(`compare.summary.flavors.${tag}`);
    return t('passport.drinkNext.flavorDifference', { name, flavor });
  }

  const keyPrefix =
    lead.style === style
      ? 'compare.summary.comparatives'
      : 'passport.drinkNext.inverseComparatives';
  const phrase = lead.claims
    .slice(0, MAX_CLAIM_COUNT)
    .map(({ kind }): string => t(`${keyPrefix}.${kind}`))
    .reduce((start, end) => t('compare.summary.conjunction', { start, end }));
  return t('passport.drinkNext.differences', { name, claims: capitalizeText(phrase) });
}

function describeRating(
  messageKey: 'neighbor' | 'favorite' | 'familyRating',
  subject: string,
  { average, count }: RatingSummary,
): string {
  const stars = t('passport.drinkNext.stars', { count: Number(average.toFixed(1)) });
  return t(`passport.drinkNext.${messageKey}`, { subject, stars, count });
}

/** Says how a pick differs from `baseStyle`, then what in the journal affects its rank. */
export function describeNearbyPick(
  { style, familyRating, isBookmarked }: NearbyPick,
  baseStyle: Style,
): string {
  const sentences = [`${describeContrast(style, baseStyle)}.`];
  if (familyRating)
    sentences.push(
      describeRating('familyRating', FAMILIES_BY_ID[style.familyId].name, familyRating),
    );
  if (isBookmarked) sentences.push(t('passport.drinkNext.bookmarked'));
  return sentences.join(' ');
}

export function describeSuggestion({ kind, style, source }: Suggestion): string {
  if (!source) return `${t(`passport.drinkNext.${kind}`)} ${style.summary}`;
  const subject = kind === 'favorite' ? style.name : describeContrast(style, source.style);
  return describeRating(kind, subject, source.rating);
}
