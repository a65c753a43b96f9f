import { describeNearbyPick, describeSuggestion } from '@/components/passport/drinkNextReasons';
import { STYLES } from '@/content/styles';
import { getStyle } from '@/data/catalog';
import { rankNearbyStyles } from '@/data/drinkNext/rankNearbyStyles';
import { suggestStyles } from '@/data/drinkNext/suggestStyles';

import { createTotals } from './createTotals';

const NEIGHBOR_PAIRS = STYLES.flatMap((baseStyle) =>
  rankNearbyStyles(baseStyle, createTotals({}), []).map((pick) => ({
    baseStyle,
    style: pick.style,
    reason: describeNearbyPick(pick, baseStyle),
  })),
);

function getSaisonReason(ratingsByStyleId, ...bookmarkedStyleIds) {
  const baseStyle = { ...getStyle('hefeweizen'), nearbyStyleIds: ['saison'] as const };
  const [pick] = rankNearbyStyles(baseStyle, createTotals(ratingsByStyleId), bookmarkedStyleIds);
  return describeNearbyPick(pick!, baseStyle);
}

it('gives every neighbor a complete sentence that names the base style', () => {
  for (const { baseStyle, reason } of NEIGHBOR_PAIRS) {
    expect(reason).toMatch(/^[A-Z][^.{$]+\.$/);
    expect(reason).toContain(baseStyle.name);
  }
});

it.each([
  ['stronger', 'lower in alcohol', (style) => style.abvMin + style.abvMax],
  ['more bitter', 'less bitter', (style) => style.ibuMin + style.ibuMax],
  ['darker', 'paler', (style) => style.srmMin + style.srmMax],
  ['sweeter', 'drier', (style) => style.traits.sweetness],
  ['more sour', 'less sour', (style) => style.traits.sourness],
  ['smokier', 'less smoky', (style) => style.traits.smoke],
  ['roastier', 'less roasty', (style) => style.traits.roast],
  ['hoppier', 'less hoppy', (style) => style.traits.hopAroma],
])('says "%s" and "%s" only where the catalog agrees', (higherPhrase, lowerPhrase, getValue) => {
  const getDifferenceSigns = (phrase) =>
    new Set(
      NEIGHBOR_PAIRS.filter(({ reason }) => reason.toLowerCase().includes(phrase)).map(
        ({ style, baseStyle }) => Math.sign(getValue(style) - getValue(baseStyle)),
      ),
    );
  expect(getDifferenceSigns(higherPhrase)).toEqual(new Set([1]));
  expect(getDifferenceSigns(lowerPhrase)).toEqual(new Set([-1]));
});

it('states the family average to one decimal', () => {
  expect(getSaisonReason({ tripel: [4, 4, 5] })).toContain(
    'Your Abbey & Farmhouse average is 4.3 stars.',
  );
});

it('does not call a single rating an average', () => {
  expect(getSaisonReason({ tripel: [1] })).toContain(
    'Your one Abbey & Farmhouse rating is 1 star.',
  );
});

it('mentions a bookmark', () => {
  expect(getSaisonReason({}, 'saison')).toContain('You bookmarked it.');
});

it.each([
  [[5], 'Hefeweizen, which you gave 5 stars.'],
  [[4, 5], 'Hefeweizen, which you give 4.5 stars on average.'],
])('cites the ratings %j behind a suggestion', (ratings, expectedText) => {
  const [suggestion] = suggestStyles(createTotals({ hefeweizen: ratings }));
  expect(describeSuggestion(suggestion!)).toContain(expectedText);
});
