import * as fc from 'fast-check';
import { unparse } from 'papaparse';

import { isTastingEntry } from '@/data/journal/entrySchema';
import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import { describeQuestion, describeSkippedRow } from '@/services/import/messages';
import { mapInTimeSlices } from '@/services/timeSlices';

import { createSheet, getSkipReasons, getValues, previewText, readFixture, TODAY } from './helpers';

it('reports each skipped row with its spreadsheet row number', async () => {
  const { skipped } = await previewText(readFixture('yearly-sections.csv'));
  expect(skipped.map((row) => `${row.rowNumber} ${row.reason}`)).toEqual([
    '6 totalRow',
    '8 repeatedHeader',
    '11 impossibleDate',
    '12 futureDate',
    '13 unreadableDate',
    '14 unreadableRating',
    '15 ratingAboveScale',
  ]);
});

it('skips a row whose cells an unquoted comma has shifted', async () => {
  const preview = await previewText('Beer,Rating,Notes\nEcho,4,5,dry\n');
  expect(getSkipReasons(preview)).toEqual(['extraCells']);
});

it('skips a row with a cell too long to store', async () => {
  const preview = await previewText(createSheet('Notes', ['a'.repeat(20_001)]));
  expect(getSkipReasons(preview)).toEqual(['cellTooLong']);
});

it('truncates a long note by code points and keeps the whole of it in imported', async () => {
  const note = '🍺'.repeat(2001);
  const { entries } = await previewText(createSheet('Notes', [note]));
  expect(entries).toMatchObject([{ note: '🍺'.repeat(2000), imported: { note } }]);
});

it('keeps nothing in imported when no value was changed', async () => {
  const preview = await previewText('Beer,Style,Rating\nLow Tide,Gose,4.5\n');
  expect(getValues(preview, 'imported')).toEqual([{}]);
});

it('skips the rows that exceed the capacity of the journal', async () => {
  const existingEntries = Array.from({ length: MAX_ENTRY_COUNT - 1 }, (_, index) => ({
    id: `${index}`,
  }));
  const preview = await previewText(createSheet('Rating', [4, 5]), {}, { existingEntries });
  expect(preview).toMatchObject({ entries: [{ rating: 4 }], skipped: [{ reason: 'journalFull' }] });
});

describe('brewery and beer in one column', () => {
  it.each([
    ['breweryFirst', 'Low Tide', 'Harbor Lane'],
    ['beerFirst', 'Harbor Lane', 'Low Tide'],
    ['beerOnly', 'Harbor Lane - Low Tide', ''],
  ])('applies the answer %s', async (nameLayout, beerName, brewery) => {
    const preview = await previewText(readFixture('combined-names.csv'), { nameLayout });
    expect(preview.questions).toMatchObject([{ kind: 'nameLayout', answer: nameLayout }]);
    expect(preview.entries[0]).toMatchObject({ beerName, brewery });
  });

  it.each([
    ['Brewery / Beer', 'Old Mill / Echo'],
    ['Beer (Brewery)', 'Echo (Old Mill)'],
    ['Beer and brewery', 'Echo by Old Mill'],
  ])('takes the order from the header "%s"', async (header, cell) => {
    expect(await previewText(`${header},Date\n${cell},2024-03-04\n`)).toMatchObject({
      entries: [{ beerName: 'Echo', brewery: 'Old Mill' }],
      questions: [],
    });
  });
});

describe('timestamps', () => {
  it("increase in the file's order within a day", async () => {
    const preview = await previewText(createSheet('Date', [TODAY, TODAY, TODAY]));
    const timestamps = getValues(preview, 'createdAt');
    expect(timestamps).toEqual([...new Set(timestamps)].sort());
  });

  it('precede now where the local date is ahead of UTC', async () => {
    const now = new Date(`${TODAY}T00:30:00+12:00`);
    const { entries } = await previewText(createSheet('Date', [TODAY]), {}, { now });
    expect(Date.parse(entries[0].updatedAt)).toBeLessThan(now.getTime());
  });
});

describe('messages', () => {
  it('quote the value that caused a skip', () => {
    const message = describeSkippedRow({ rowNumber: 2, reason: 'futureDate', value: '1/3/44' });
    expect(message).toBe('“1/3/44” is in the future. Check the date.');
  });

  it('fill in the example and the row count of a question', async () => {
    const { questions } = await previewText(readFixture('own-sheet-out-of-ten.csv'));
    expect(questions.map(describeQuestion)).toEqual([
      'Which comes first in dates like 03/04/2025?',
      'One beer has no date. Which date should it get?',
    ]);
  });
});

it('stores 10,000 check-ins in under 4 million characters', async () => {
  const [checkIn] = JSON.parse(readFixture('untappd.json'));
  const checkIns = Array.from({ length: 10_000 }, (_, index) => ({
    ...checkIn,
    checkin_url: `c/${index}`,
  }));
  const { entries } = await previewText(unparse(checkIns));
  expect(entries).toHaveLength(10_000);
  expect(JSON.stringify(entries).length).toBeLessThan(4_000_000);
});

it('lets a timer run once a time slice has elapsed', async () => {
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  await mapInTimeSlices(['first', 'second'], (item) => events.push(item));
  clock.mockRestore();
  expect(events).toEqual(['first', 'timer', 'second']);
});

it('turns every row of any sheet into a valid entry or a skipped row', async () => {
  const createCellArbitrary = (...examples) =>
    fc.oneof(fc.constantFrom('', ...examples), fc.string({ maxLength: 120, size: 'max' }));
  const row = fc.tuple(
    fc.nat(),
    createCellArbitrary('Echo', 'Total', 'a - b'),
    createCellArbitrary('Gose'),
    createCellArbitrary('4', '9,5', '★★'),
    createCellArbitrary('3/4/24', '2024-02-30', '45000'),
  );
  const property = fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
    const { entries, skipped } = await previewText(
      unparse([['#', 'Beer', 'Style', 'Rating', 'Date'], ...rows]),
    );
    expect(entries.filter(isTastingEntry).length + skipped.length).toBe(rows.length);
  });
  await fc.assert(property, { seed: 3, numRuns: 200 });
});
