import { getValues, previewText, readFixture } from './helpers';

const previewFixture = (fileName, options = {}) => previewText(readFixture(fileName), options);

describe('an Untappd export', () => {
  let preview;
  beforeAll(async () => {
    preview = await previewFixture('untappd.csv');
  });

  it('gives an entry per check-in without questions', () => {
    expect(preview).toMatchObject({ rowCount: 6, skipped: [], questions: [] });
    expect(preview.entries).toHaveLength(6);
  });

  it('rounds ratings to half stars', () => {
    expect(getValues(preview, 'rating')).toEqual([4, 4, 4.5, null, 0.5, 5]);
  });

  it('keeps the source rating only where it was rounded', () => {
    const ratings = getValues(preview, 'imported').map((imported) => imported.rating);
    expect(ratings).toEqual(['3.75', undefined, '4.3', undefined, '0.25', undefined]);
  });

  it('maps styles to the catalog, and cider to none', () => {
    expect(getValues(preview, 'styleId')).toEqual([
      'hazy-ipa',
      'hazy-ipa',
      'imperial-stout',
      'munich-helles',
      null,
      'barley-wine',
    ]);
  });

  it('keeps dates as written', () => {
    expect(getValues(preview, 'date')).toEqual([
      '2024-03-04',
      '2024-03-04',
      '2024-12-31',
      '2023-07-25',
      '2022-01-02',
      '2021-11-13',
    ]);
  });

  it('truncates a long name and keeps the whole of it in imported', () => {
    const { beerName, imported } = preview.entries[5];
    expect(beerName).toHaveLength(100);
    expect(imported.beerName).toMatch(/^The Extraordinarily .* \(2021 Vintage\)$/);
  });

  it('stores no venue or coordinates', () => {
    expect(JSON.stringify(preview.entries)).not.toMatch(/Sample Room|1\.5|2\.5/);
  });

  it.each(['untappd.json', 'untappd-resaved.csv'])('equals %s', async (fileName) => {
    const { entries, questions } = await previewFixture(fileName);
    expect({ entries, questions }).toEqual({ entries: preview.entries, questions: [] });
  });
});

describe('a sheet rated out of ten', () => {
  it('reads Score, not GlobalRating', async () => {
    const preview = await previewFixture('own-sheet-out-of-ten.csv');
    expect(preview.ratingScale).toBe(10);
    expect(getValues(preview, 'rating')).toEqual([4, 4.5, null]);
  });

  it('asks for the date order and for the date of undated rows', async () => {
    expect(await previewFixture('own-sheet-out-of-ten.csv')).toMatchObject({
      hasOpenQuestions: true,
      questions: [
        { kind: 'dateOrder', example: '03/04/2025', choices: ['dayFirst', 'monthFirst'] },
        { kind: 'fallbackDate', rowCount: 1 },
      ],
    });
  });

  it('applies the answers', async () => {
    const answers = { dateOrder: 'monthFirst', fallbackDate: '2020-01-01' };
    const preview = await previewFixture('own-sheet-out-of-ten.csv', answers);
    expect(getValues(preview, 'date')).toEqual(['2025-03-04', '2025-05-06', '2020-01-01']);
    expect(preview.hasOpenQuestions).toBe(false);
  });

  it('gives no style for "NA"', async () => {
    const preview = await previewFixture('own-sheet-out-of-ten.csv');
    expect(getValues(preview, 'styleId')).toEqual(['irish-stout', 'gose', null]);
  });

  it('reads another column when the mapping is changed', async () => {
    const preview = await previewFixture('own-sheet-out-of-ten.csv', { columns: { rating: 4 } });
    expect(getValues(preview, 'rating')).toEqual([3.5, 4, 3]);
  });
});

it('reads a sheet with semicolons, a title and decimal commas', async () => {
  expect(await previewFixture('own-sheet-semicolons.csv')).toMatchObject({
    entries: [
      { styleId: 'hefeweizen', rating: 4.5, date: '2024-12-19', note: 'Banana; clove' },
      { styleId: 'czech-pilsner', rating: 4, date: '2025-01-02' },
    ],
    skipped: [],
    questions: [],
  });
});

it.each([
  ['cellar.csv', 2, 'Vintage|Old Mill|2024-03-04|4.5|'],
  ['check-ins.jsonl', 2, 'Low Tide|Harbor Lane|2024-03-04|3.5|Crisp'],
  ['combined-names.csv', 3, 'Low Tide|Harbor Lane|2024-03-04|4|'],
  ['dutch.tsv', 2, 'Molenwit|De Sluis|2024-03-03|4|Fris'],
  ['form-responses.csv', 2, 'Low Tide|Harbor Lane|2024-03-04|4|salty'],
  ['french.csv', 2, 'La Brume|Brasserie du Quai|2024-11-05|4|Poivrée, sèche'],
  ['german.csv', 2, 'Hell|Talbräu|2024-03-03|3.5|süffig'],
  ['markdown-table.txt', 2, 'Low Tide|Harbor Lane|2024-03-04|4|'],
  ['one-column.txt', 4, 'Low Tide||2026-06-15||'],
  ['spanish.csv', 2, 'La Niebla|Dos Ríos|2024-03-05|4|Mango'],
  ['typed-by-hand.csv', 3, 'Low Tide|Harbor Lane|2019-03-31|4|salt, lime'],
  ['untappd-renamed.csv', 1, 'Second Sun|Northfield Brewing|2024-03-04||'],
  ['yearly-sections.csv', 3, 'Low Tide|Harbor Lane|2023-12-30|4|'],
])('reads %s', async (fileName, expectedCount, expectedFirstEntry) => {
  const { entries } = await previewFixture(fileName);
  const [{ beerName, brewery, date, rating, note }] = entries;
  expect([beerName, brewery, date, rating, note].join('|')).toBe(expectedFirstEntry);
  expect(entries).toHaveLength(expectedCount);
});
