import * as fc from 'fast-check';
import { FLAVOR_NAMES, FLAVOR_TAGS } from '@/content/flavors';
import { STYLES } from '@/content/styles';
import { CLOSEST_FAMOUS_BEERS, FAMOUS_BEERS } from '@/content/styles/famousBeers';
import type { Style } from '@/content/types';
import { splitList } from '@/data/search/lexicon';
import { searchStyles } from '@/data/search/searchStyles';

function searchIds(query: string) {
  return searchStyles(query).map((match) => match.style.id);
}

function findMisrankedQueries(getQueries: (style: Style) => readonly string[]) {
  return STYLES.flatMap((style) =>
    getQueries(style).filter((query) => searchIds(query)[0] !== style.id),
  );
}

describe('the first result', () => {
  test('is the owner of any name, alias or outside style', () => {
    expect(
      findMisrankedQueries((style) => [style.name, ...style.aliases, ...style.closestTo]),
    ).toEqual([]);
  });

  test('is the style of any listed beer', () => {
    const listBeers = ({ id, examples }: Style) => [
      ...examples,
      ...splitList(FAMOUS_BEERS[id]),
      ...splitList(CLOSEST_FAMOUS_BEERS[id]),
    ];
    expect(findMisrankedQueries(listBeers)).toEqual([]);
  });

  test('is the style on a label with unknown words', () => {
    expect(findMisrankedQueries(({ name }) => [`Quiet Harbor ${name} 5.2% 330ml`])).toEqual([]);
  });

  test.each([
    ['folds umlaut spellings', 'maerzen', 'marzen'],
    ['folds ß', 'Weißbier', 'hefeweizen'],
    ['completes a word', 'schw', 'schwarzbier'],
    ['completes the last of several words', 'imperial st', 'imperial-stout'],
    ['completes a spelling of two words', 'new eng', 'hazy-ipa'],
    ['completes a foreign word', 'pszenicz', 'american-wheat'],
    ['corrects a missing letter', 'guiness', 'irish-stout'],
    ['corrects a wrong letter', 'pilzner', 'german-pils'],
    ['corrects a transposition', 'imperail stout', 'imperial-stout'],
    ['corrects a transposition that looks like an umlaut', 'gsoe', 'gose'],
    ['corrects two edits in a long word', 'heffeweisen', 'hefeweizen'],
    ['does not correct a word into another style', 'Better Lager', 'international-pale-lager'],
    ['reads a plural', 'saisons', 'saison'],
    ['reads a compound written apart', 'rauch bier', 'rauchbier'],
    ['reads words written together', 'bluemoon', 'witbier'],
    ['reads the head of an unknown compound', 'herfstbok', 'doppelbock'],
    ['reads another language', 'birra rossa', 'irish-red-ale'],
    ['reads abbreviations', 'NZ pils', 'german-pils'],
    ['reads color and strength', 'strong dark german', 'doppelbock'],
    ['ranks the classic pairing of a dish first', 'what goes with mussels', 'witbier'],
    ['ranks the start of a name before a word of a beer', 'go', 'gose'],
    ['ranks the start of a flavor before the start of a beer', 'car', 'american-amber-ale'],
    ['ranks an abbreviated flavor before a beer or a dish', 'choc', 'schwarzbier'],
    ['reads one word of a dish', 'cheese', 'barley-wine'],
    ['reads a town', 'Bamberg', 'rauchbier'],
    ['ranks a name before a tag', 'bitter', 'english-bitter'],
    ['ranks a prominent tag first', 'coffee', 'irish-stout'],
    ['ranks a known beer before the style in its name', '90 minute IPA', 'double-ipa'],
    ['ignores an adjective in an invented name', 'Low Tide IPA', 'american-ipa'],
    ['finds a known beer among unknown words', 'Duvel anniversary magnum', 'tripel'],
  ])('%s: "%s"', (_behavior, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});

describe('the result set', () => {
  test('matches every word', () => {
    expect(searchIds('belgian sour').sort()).toEqual(['flanders-red', 'fruit-lambic', 'gueuze']);
  });

  test('has no typo matches beside an exact match', () => {
    expect(searchIds('gose')).toEqual(['gose']);
  });

  test.each([
    ['belgian', ['Belgium']],
    ['england', ['England']],
    ['british', ['England', 'Scotland']],
  ])('for "%s" is the styles of %j', (query, origins) => {
    const expectedStyles = STYLES.filter((style) => origins.includes(style.originCountry));
    expect(new Set(searchIds(query))).toEqual(new Set(expectedStyles.map((style) => style.id)));
  });

  test.each(FLAVOR_TAGS)('for the flavor %s includes every style with that tag', (tag) => {
    const expectedIds = STYLES.filter((style) => style.flavorTags.includes(tag)).map(
      ({ id }) => id,
    );
    expect(searchIds(FLAVOR_NAMES[tag])).toEqual(expect.arrayContaining(expectedIds));
  });

  test('for a dish includes every style that pairs with it', () => {
    const missedDishes = STYLES.flatMap(({ id, pairings }) =>
      pairings.filter((dish) => !searchIds(dish).includes(id)),
    );
    expect(missedDishes).toEqual([]);
  });

  test('for a flavor has no style that only pairs with a dish of that flavor', () => {
    expect(searchIds('chocolate')).not.toContain('fruit-lambic');
  });

  test('omits the styles that a negated word describes', () => {
    expect(searchIds('ipa but not too bitter')).toEqual(['hazy-ipa']);
  });

  test('for a negation alone is every other style', () => {
    const expectedIds = STYLES.map(({ id }) => id).filter((id) => id !== 'rauchbier');
    expect(searchIds('something not smoky')).toEqual(expectedIds);
  });

  test('ignores a negation in an invented name', () => {
    expect(searchIds('No Regrets IPA')).toEqual(searchIds('Regrets IPA'));
  });

  test('treats a lone stop word as a prefix', () => {
    expect(searchIds('la')).toContain('vienna-lager');
  });

  test.each([
    '',
    '   ',
    '?!',
    'xyzzy',
    'hello world',
    'purple monkey dishwasher',
    'apple cider',
    'gluten free',
  ])('is empty for "%s"', (query) => {
    expect(searchStyles(query)).toEqual([]);
  });

  test('lists a style at most once for any text', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('reasons', () => {
  test.each([
    ['stout', 'name', 'Irish Stout'],
    ['neipa', 'alias', 'NEIPA'],
    ['maibock', 'closest', 'Maibock'],
    ['orval', 'closest', 'Orval'],
    ['urquell', 'example', 'Pilsner Urquell'],
    ['roasty', 'flavor', 'Chocolate'],
    ['balsamic', 'aroma', 'balsamic'],
    ['austrian', 'origin', 'Austria'],
    ['mussels', 'pairing', 'Mussels'],
  ])('for "%s" give the %s "%s"', (query, field, text) => {
    expect(searchStyles(query)[0]?.reasons).toEqual([{ field, text }]);
  });

  test('explain each word in query order', () => {
    expect(searchStyles('german smoky')[0]?.reasons).toEqual([
      { field: 'origin', text: 'Germany' },
      { field: 'flavor', text: 'Smoke' },
    ]);
  });

  test('name no outside style that the query only shares a word with', () => {
    const fields = searchStyles('lager').flatMap(({ reasons }) =>
      reasons.map(({ field }) => field),
    );
    expect(fields).not.toContain('closest');
  });
});
