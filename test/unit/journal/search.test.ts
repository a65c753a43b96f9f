import { EMPTY_ENTRY_FILTERS, filterEntries, sortEntries } from '@/data/journal/search';
import { insertHeadings } from '@/data/journal/sections';
import { findPreviousTasting, suggestBeers, suggestBreweries } from '@/data/journal/suggestions';
import { createEntry } from '@/test/support/entryFactory';

const ipa = createEntry({
  beerName: 'Two Hearted',
  brewery: 'Bell’s',
  styleId: 'american-ipa',
  rating: 4.5,
  date: '2026-06-02',
});
const porter = createEntry({
  beerName: 'Mørk',
  brewery: 'Nøgne Ø',
  styleId: 'baltic-porter',
  rating: 3,
  note: 'Licorice',
  date: '2026-06-01',
});
const unrated = createEntry({
  beerName: 'Orchard Row',
  brewery: '',
  rating: null,
  imported: { styleText: 'Cider - Dry' },
});
const olderIpa = createEntry({ beerName: 'two hearted', brewery: "Bell's", rating: 3 });
const entries = [ipa, porter, unrated, olderIpa];

function findEntries(patch) {
  return filterEntries(entries, { ...EMPTY_ENTRY_FILTERS, ...patch });
}

describe('filterEntries', () => {
  test.each([
    ['bells', [ipa, olderIpa]],
    ['Bell’s', [ipa, olderIpa]],
    ['nogne', [porter]],
    ['baltic', [porter]],
    ['licor', [porter]],
    ['cider', [unrated]],
    ['ipa hearted', [ipa]],
    ['hearted licorice', []],
  ])('the query "%s" finds its entries', (query, expectedEntries) => {
    expect(findEntries({ query })).toEqual(expectedEntries);
  });

  test('the family filter excludes entries without a style', () => {
    expect(findEntries({ familyIds: ['ipa'] })).toEqual([ipa]);
  });

  test('the minimum rating is inclusive and excludes unrated entries', () => {
    expect(findEntries({ minimumRating: 3 })).toEqual([ipa, porter, olderIpa]);
  });
});

describe('sortEntries', () => {
  test.each([
    ['oldest', [olderIpa, unrated, porter, ipa]],
    ['highest', [ipa, porter, olderIpa, unrated]],
    ['lowest', [porter, olderIpa, ipa, unrated]],
  ])('sorts %s first', (sort, expectedEntries) => {
    expect(sortEntries(entries, sort)).toEqual(expectedEntries);
  });
});

test('insertHeadings adds one heading per month', () => {
  expect(insertHeadings(entries, 'month').map(({ id }) => id)).toEqual([
    'month:2026-06',
    ipa.id,
    porter.id,
    'month:2026-05',
    unrated.id,
    olderIpa.id,
  ]);
});

describe('suggestions', () => {
  test('a past beer is suggested once, as its latest tasting', () => {
    expect(suggestBeers(entries, 'hear')).toEqual([ipa]);
  });

  test('text in the middle of a word suggests nothing', () => {
    expect(suggestBeers(entries, 'art')).toEqual([]);
  });

  test('an empty brewery suggests the most recent ones', () => {
    expect(suggestBreweries(entries, '')).toEqual(['Bell’s', 'Nøgne Ø']);
  });

  test('the same name from another brewery is not a previous tasting', () => {
    expect(
      findPreviousTasting(entries, { beerName: 'Two Hearted', brewery: 'Old Mill' }),
    ).toBeUndefined();
  });
});
