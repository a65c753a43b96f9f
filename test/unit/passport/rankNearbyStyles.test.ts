import { getStyle } from '@/data/catalog';
import { rankNearbyStyles } from '@/data/drinkNext/rankNearbyStyles';

import { createTotals } from './createTotals';

// Its neighbors are in the families Abbey & Farmhouse, Lager and Wheat.
const BASE_STYLE = {
  ...getStyle('dubbel'),
  nearbyStyleIds: ['quadrupel', 'doppelbock', 'dunkelweizen'] as const,
};

function getRankedIds(ratingsByStyleId, ...bookmarkedStyleIds) {
  return rankNearbyStyles(BASE_STYLE, createTotals(ratingsByStyleId), bookmarkedStyleIds).map(
    ({ style }) => style.id,
  );
}

it('keeps the authored order for an empty journal', () => {
  expect(getRankedIds({})).toEqual(['quadrupel', 'doppelbock', 'dunkelweizen']);
});

it('ranks an unrated family as an average of 3', () => {
  expect(getRankedIds({ witbier: [3, 3.5], tripel: [3, 2.5] })).toEqual([
    'dunkelweizen',
    'doppelbock',
    'quadrupel',
  ]);
});

it('averages a family over its entries, not over its styles', () => {
  expect(getRankedIds({ marzen: [4, 4, 4], rauchbier: [1] })[0]).toBe('doppelbock');
});

it('leaves unrated entries out of the average', () => {
  expect(getRankedIds({ witbier: [4, null, null] })[0]).toBe('dunkelweizen');
});

it('values a bookmark above a quarter star of average', () => {
  expect(getRankedIds({ marzen: [3, 3.5] }, 'dunkelweizen')[0]).toBe('dunkelweizen');
});

it('ties a bookmark with half a star of average', () => {
  expect(getRankedIds({ tripel: [3.5], witbier: [3.5] }, 'doppelbock')).toEqual([
    'quadrupel',
    'doppelbock',
    'dunkelweizen',
  ]);
});

it('treats scores that differ only by floating-point error as a tie', () => {
  // Both scores are 8/3, but 2 * (2.5 / 3) + 1 exceeds 2 * (4 / 3) in floating point.
  expect(getRankedIds({ tripel: [1, 1, 2], marzen: [0.5, 1, 1] }, 'doppelbock')).toEqual([
    'dunkelweizen',
    'quadrupel',
    'doppelbock',
  ]);
});

it('sorts logged styles last, by score', () => {
  expect(getRankedIds({ quadrupel: [4], doppelbock: [5] }, 'doppelbock')).toEqual([
    'dunkelweizen',
    'doppelbock',
    'quadrupel',
  ]);
});

it('counts a style with only an unrated entry as logged', () => {
  expect(getRankedIds({ quadrupel: [null] }).at(-1)).toBe('quadrupel');
});
