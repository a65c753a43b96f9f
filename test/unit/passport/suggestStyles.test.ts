import * as fc from 'fast-check';

import { STYLE_IDS } from '@/content/styleIds';
import { suggestStyles } from '@/data/drinkNext/suggestStyles';

import { createTotals } from './createTotals';

function getSuggestions(ratingsByStyleId) {
  return suggestStyles(createTotals(ratingsByStyleId));
}

function rateStyles(styleIds, rating) {
  return Object.fromEntries(styleIds.map((styleId) => [styleId, [rating]]));
}

it('suggests starters from three families for an empty journal', () => {
  const suggestions = getSuggestions({});
  expect(suggestions.map(({ kind }) => kind)).toEqual(['starter', 'starter', 'starter']);
  expect(new Set(suggestions.map(({ style }) => style.familyId)).size).toBe(3);
});

it('suggests the neighbors of a highly rated style, a missing stamp first', () => {
  const suggestions = getSuggestions({ hefeweizen: [5] });
  expect(suggestions.map(({ style, earnsStamp }) => [style.id, earnsStamp])).toEqual([
    ['saison', true],
    ['dunkelweizen', false],
    ['witbier', false],
  ]);
});

it('spreads its picks over equally rated styles', () => {
  const suggestions = getSuggestions({ hefeweizen: [5], 'irish-stout': [5], 'hazy-ipa': [5] });
  expect(new Set(suggestions.map(({ source }) => source?.style.id)).size).toBe(3);
});

it.each([2, null])('suggests starters of other families when the only rating is %s', (rating) => {
  const suggestions = getSuggestions({ 'german-pils': [rating] });
  expect(suggestions.map(({ kind }) => kind)).toEqual(['starter', 'starter', 'starter']);
  expect(suggestions.map(({ style }) => style.familyId)).not.toContain('lager');
});

it('starts with the best-rated family when no stamp is missing and no rating is high', () => {
  const dislikedIds = [
    'marzen',
    'witbier',
    'kolsch',
    'hazy-ipa',
    'altbier',
    'milk-stout',
    'tripel',
  ];
  const [first] = getSuggestions({ ...rateStyles(dislikedIds, 2), gose: [3] });
  expect(first).toMatchObject({ kind: 'untried', style: { familyId: 'sour-wild' } });
});

it('returns the highly rated styles once all are tasted', () => {
  const suggestions = getSuggestions({ ...rateStyles(STYLE_IDS, 3), gose: [5], kolsch: [4] });
  expect(suggestions.map(({ kind, style }) => [kind, style.id])).toEqual([
    ['favorite', 'gose'],
    ['favorite', 'kolsch'],
  ]);
});

it('suggests three distinct untried styles, or all that remain', () => {
  const ratingArbitrary = fc.constantFrom(null, 1, 3, 4, 5);
  fc.assert(
    fc.property(
      fc.subarray([...STYLE_IDS], { maxLength: STYLE_IDS.length - 1 }),
      fc.infiniteStream(ratingArbitrary),
      (tastedIds, ratings) => {
        const journal = Object.fromEntries(tastedIds.map((id) => [id, [ratings.next().value]]));
        const suggestedIds = getSuggestions(journal).map(({ style }) => style.id);
        const expectedCount = Math.min(3, STYLE_IDS.length - tastedIds.length);
        expect(suggestedIds).toHaveLength(expectedCount);
        expect(new Set([...tastedIds, ...suggestedIds]).size).toBe(
          tastedIds.length + expectedCount,
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
