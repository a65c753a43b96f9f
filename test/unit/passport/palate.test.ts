import { STYLES } from '@/content/styles';
import {
  findBestRatedEntries,
  findFavoriteFlavors,
  findFavoriteOrigins,
  rankFamilies,
} from '@/data/passport/palate';
import { countTastedStyles } from '@/data/passport/ratings';
import { createEntry } from '@/test/support/entryFactory';

import { createTotals } from './createTotals';

function getKeys(groups) {
  return groups.map(({ key }) => key);
}

describe('countTastedStyles', () => {
  it('counts each style once, rated or not', () => {
    expect(countTastedStyles(createTotals({ gose: [4, 5], kolsch: [null] }), STYLES)).toBe(2);
  });

  it('ignores a style id outside the catalog', () => {
    expect(countTastedStyles(createTotals({ sahti: [5] }), STYLES)).toBe(0);
  });
});

describe('rankFamilies', () => {
  it('orders families by the average of their rated entries', () => {
    const totals = createTotals({ marzen: [2, 3, null], gose: [4], gueuze: [5] });
    expect(rankFamilies(totals)).toMatchObject([
      { key: 'sour-wild', rating: { average: 4.5, count: 2 } },
      { key: 'lager', rating: { average: 2.5, count: 2 } },
    ]);
  });

  it('omits a family with one rated entry', () => {
    expect(rankFamilies(createTotals({ gose: [5, null] }))).toEqual([]);
  });
});

describe('findFavoriteFlavors', () => {
  it('finds a flavor that two highly rated styles share', () => {
    const totals = createTotals({ hefeweizen: [5], dunkelweizen: [4.5], 'irish-stout': [2] });
    expect(getKeys(findFavoriteFlavors(totals))).toContain('banana');
  });

  it('infers nothing from one highly rated style', () => {
    const totals = createTotals({ hefeweizen: [5, 5, 5], 'american-ipa': [1] });
    expect(findFavoriteFlavors(totals)).toEqual([]);
  });

  it('infers nothing from a journal of two entries', () => {
    expect(findFavoriteFlavors(createTotals({ hefeweizen: [5], dunkelweizen: [4] }))).toEqual([]);
  });
});

describe('findFavoriteOrigins', () => {
  it('keeps only origins above the overall average', () => {
    const totals = createTotals({ tripel: [5, 5], marzen: [4, 4] });
    expect(getKeys(findFavoriteOrigins(totals))).toEqual(['Belgium']);
  });

  it('omits the best origin if it is not rated highly', () => {
    expect(findFavoriteOrigins(createTotals({ tripel: [3, 3], marzen: [1, 1] }))).toEqual([]);
  });
});

describe('findBestRatedEntries', () => {
  function getBestNames(...rows: [string, number | null][]) {
    const entries = rows.map(([beerName, rating]) => createEntry({ beerName, rating }));
    return findBestRatedEntries(entries).map(({ beerName }) => beerName);
  }

  it('returns the top three, ties in journal order', () => {
    expect(getBestNames(['A', 4], ['B', 5], ['C', 4], ['D', 4.5])).toEqual(['B', 'D', 'A']);
  });

  it('lists a repeated beer once', () => {
    expect(getBestNames(['orval', 4], ['Orval', 5], ['B', 4])).toEqual(['Orval', 'B']);
  });

  it('omits beers that are not rated highly', () => {
    expect(getBestNames(['A', 4], ['B', 2])).toEqual(['A']);
  });

  it('ranks nothing with one rated entry', () => {
    expect(getBestNames(['A', 5], ['B', null])).toEqual([]);
  });
});
