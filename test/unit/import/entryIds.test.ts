import { getSkipReasons, getValues, previewText, readFixture } from './helpers';

const HEADER = 'Beer,Brewery,Date,Rating\n';

async function previewAfter(firstText, secondText, options = {}) {
  const { entries } = await previewText(firstText);
  return previewText(secondText, options, { existingEntries: entries });
}

it.each([
  ['untappd.csv', '4debfc1b-b39c-50bc-b478-1a36970fb601'],
  ['own-sheet-out-of-ten.csv', '24dd968a-7bd8-5648-adef-f44efbe0bae3'],
])('derives the same id from %s in every release', async (fileName, expectedId) => {
  expect((await previewText(readFixture(fileName))).entries[0].id).toBe(expectedId);
});

it.each(['untappd.csv', 'untappd.json', 'untappd-resaved.csv', 'untappd-renamed.csv'])(
  'adds nothing from %s after untappd.csv',
  async (fileName) => {
    const preview = await previewAfter(readFixture('untappd.csv'), readFixture(fileName));
    expect(preview).toMatchObject({ entries: [], existingCount: preview.rowCount });
  },
);

it.each([
  ['own-sheet-out-of-ten.csv', { dateOrder: 'monthFirst', fallbackDate: '2020-01-01' }],
  ['own-sheet-out-of-ten.csv', { ratingScale: 20, columns: { brewery: null, date: null } }],
  ['combined-names.csv', { nameLayout: 'beerOnly' }],
])('adds nothing from %s again with %j', async (fileName, options) => {
  const preview = await previewAfter(readFixture(fileName), readFixture(fileName), options);
  expect(preview).toMatchObject({ entries: [], existingCount: 3, questions: [] });
});

it('recognizes a sheet saved again with other dates, separators and case', async () => {
  const preview = await previewAfter(
    `${HEADER}Bell's Gose,Old Mill,2024-03-04,4.5\n`,
    'rating;date;brewery;beer\n4,5;3/4/24;OLD MILL;Bell’s Gose\n',
  );
  expect(preview).toMatchObject({ entries: [], existingCount: 1 });
});

it('keeps identical rows as separate tastings', async () => {
  const preview = await previewText(HEADER + 'Echo,Old Mill,2024-03-04,4\n'.repeat(3));
  expect(new Set(getValues(preview, 'id')).size).toBe(3);
});

describe('a sheet that has grown by a second tasting on the same day', () => {
  const oldRow = 'Echo,Old Mill,2024-03-04,4\n';
  const newRow = 'Echo,Old Mill,2024-03-04,2\n';

  it.each([
    ['bottom', oldRow + newRow],
    ['top', newRow + oldRow],
  ])('adds only the new row at the %s', async (_position, rows) => {
    const preview = await previewAfter(HEADER + oldRow, HEADER + rows);
    expect(preview).toMatchObject({ entries: [{ rating: 2 }], existingCount: 1 });
  });
});

it('adds a skipped row once it is corrected', async () => {
  const text = `${HEADER}Echo,Old Mill,2024-03-04,great\nEcho,Old Mill,2024-03-04,3\n`;
  const preview = await previewAfter(text, text.replace('great', '5'));
  expect(preview).toMatchObject({ entries: [{ rating: 5 }], existingCount: 1 });
});

it('leaves out an entry that was edited after its import', async () => {
  const text = readFixture('own-sheet-semicolons.csv');
  const { entries } = await previewText(text);
  const existingEntries = entries.map((entry) => ({ ...entry, beerName: 'Edited', rating: 1 }));
  expect((await previewText(text, {}, { existingEntries })).entries).toEqual([]);
});

it('reports a check-in that appears twice', async () => {
  const preview = await previewText('beer_name,checkin_id\nEcho,7\nEcho,7\n');
  expect(getSkipReasons(preview)).toEqual(['duplicateId']);
});

it('keeps check-ins whose ids a spreadsheet shortened to the same number', async () => {
  const preview = await previewText('beer_name,checkin_id\nEcho,1.23E+09\nLow Tide,1.23E+09\n');
  expect(preview.entries).toHaveLength(2);
});
