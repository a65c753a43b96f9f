import { STYLE_IDS } from '@/content/styleIds';
import { getStyle } from '@/data/catalog';
import { EMPTY_STYLE_FILTERS, filterStyles, findBestRelaxation } from '@/data/styleFilters';
import { getMetricLevel, getServingTemperatureRange } from '@/data/styleMetrics';
import { sortStyleMatches } from '@/data/styleSort';

const context = { bookmarkedStyleIds: new Set(['gose']), tastedStyleIds: new Set(['witbier']) };

function findStyleIds(patch, sort = 'match') {
  const filters = { ...EMPTY_STYLE_FILTERS, ...patch };
  return sortStyleMatches(filterStyles(filters, context), sort, filters).map(
    ({ style }) => style.id,
  );
}

describe('filtering', () => {
  test('no filter lists the catalog by family', () => {
    expect(findStyleIds({})).toEqual(STYLE_IDS);
  });

  test('values within a group combine with OR', () => {
    expect(findStyleIds({ origins: ['Poland', 'France'] })).toEqual([
      'baltic-porter',
      'biere-de-garde',
    ]);
  });

  test('groups combine with AND', () => {
    expect(findStyleIds({ flavorTags: ['tart'], origins: ['Germany'] }).sort()).toEqual([
      'berliner-weisse',
      'gose',
    ]);
  });

  test('the query combines with the filters', () => {
    expect(findStyleIds({ query: 'stout', origins: ['Ireland'] })).toEqual(['irish-stout']);
  });

  test('a range matches a style that only touches its bound', () => {
    expect(findStyleIds({ abv: { min: 2, max: 3 } })).toEqual(['berliner-weisse', 'dark-mild']);
  });

  test('bookmarkedOnly keeps the bookmarked styles', () => {
    expect(findStyleIds({ bookmarkedOnly: true })).toEqual(['gose']);
  });

  test('untastedOnly drops the tasted styles', () => {
    expect(findStyleIds({ untastedOnly: true })).toEqual(
      STYLE_IDS.filter((id) => id !== 'witbier'),
    );
  });
});

describe('ordering', () => {
  test('a style with more of the selected flavors comes first', () => {
    expect(findStyleIds({ flavorTags: ['tart', 'salty'] })[0]).toBe('gose');
  });

  test('a style that fits inside the range precedes one that only overlaps it', () => {
    const styleIds = findStyleIds({ abv: { min: 8, max: 12 } });
    expect(styleIds.slice(0, 3)).toEqual(['barley-wine', 'imperial-stout', 'quadrupel']);
  });

  test('sorting by name ignores accents', () => {
    const styleIds = findStyleIds({}, 'name');
    expect(styleIds.indexOf('marzen')).toBe(styleIds.indexOf('milk-stout') - 1);
  });

  test.each([
    ['abv', 'berliner-weisse', 'quadrupel'],
    ['ibu', 'gueuze', 'double-ipa'],
    ['srm', 'berliner-weisse', 'imperial-stout'],
  ])('sorting by %s runs from %s to %s', (sort, expectedFirst, expectedLast) => {
    const styleIds = findStyleIds({}, sort);
    expect([styleIds[0], styleIds.at(-1)]).toEqual([expectedFirst, expectedLast]);
  });
});

describe('findBestRelaxation', () => {
  test('names the group whose removal gives the most styles', () => {
    const filters = { ...EMPTY_STYLE_FILTERS, origins: ['Poland'], familyIds: ['ipa'] };
    expect(findBestRelaxation(filters, context)).toEqual({ group: 'origins', resultCount: 6 });
  });

  test('returns nothing when no single removal gives a result', () => {
    const filters = {
      ...EMPTY_STYLE_FILTERS,
      origins: ['Poland'],
      familyIds: ['ipa'],
      query: 'xqzzy',
    };
    expect(findBestRelaxation(filters, context)).toBeUndefined();
  });
});

describe('plain words for figures', () => {
  test.each([
    ['dubbel', 'ibu', 'gentle'],
    ['dubbel', 'abv', 'strong'],
    ['dubbel', 'srm', 'copper'],
    ['irish-stout', 'srm', 'black'],
    ['fruit-lambic', 'srm', 'red'],
  ])('%s has the %s level %s', (styleId, metric, expectedLevel) => {
    expect(getMetricLevel(getStyle(styleId), metric)).toBe(expectedLevel);
  });

  test('Fahrenheit is rounded to whole degrees', () => {
    const style = { ...getStyle('dubbel'), serveTempMinC: 7, serveTempMaxC: 13 };
    expect(getServingTemperatureRange(style, 'F')).toEqual({ min: 45, max: 55 });
  });
});
