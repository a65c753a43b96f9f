import { createSheet, getSkipReasons, getValues, previewText } from './helpers';

const previewDates = (cells, options = {}) => previewText(createSheet('Date', cells), options);

it.each([
  '2019-03-31',
  '2019-3-31 23:59',
  '2019-03-31T23:41:10-08:00',
  '2019-03-31T00:05:00.000Z',
  '2019/03/31 9:41:10 PM GMT+1',
  '20190331',
  '2019年3月31日',
  '31/03/2019',
  '3/31/19 11:15 pm',
  '31.3.19',
  '31-03-19',
  '31 Mar 2019',
  '31-MAR-19',
  'March 31st, 2019',
  'Sun, 31 Mar 2019 23:41:10 +0000',
  '31. März 2019',
  '31 mrt 2019',
  'dimanche 31 mars 2019 à 20h30',
  '31 de marzo de 2019',
  '31 de março de 2019',
  'March 31, 2019 7:00 PM (GMT+2)',
  'March 31, 2019 → April 2, 2019',
  String(new Date(2019, 2, 31, 23, 30).getTime() / 1000),
  '43555',
  '43555,99',
])('reads "%s" as 2019-03-31', async (cell) => {
  expect(await previewDates([cell])).toMatchObject({
    entries: [{ date: '2019-03-31' }],
    questions: [],
  });
});

it.each([
  ['2023-02-29', 'impossibleDate'],
  ['31/31/2024', 'impossibleDate'],
  ['0204-03-04', 'impossibleDate'],
  ['2026-06-16', 'futureDate'],
  ['13/1/44', 'futureDate'],
  ['March 2024', 'unreadableDate'],
  ['4-Mar', 'unreadableDate'],
  ['2024', 'unreadableDate'],
])('reports "%s" as %s', async (value, reason) => {
  expect((await previewDates([value])).skipped).toEqual([{ rowNumber: 2, reason, value }]);
});

it('settles the order of a column from one unambiguous date', async () => {
  expect(await previewDates(['03/04/2024', '12/31/2024'])).toMatchObject({
    entries: [{ date: '2024-03-04' }, { date: '2024-12-31' }],
    questions: [],
  });
});

it('asks nothing when both orders give the same dates', async () => {
  expect((await previewDates(['03/03/2024'])).questions).toEqual([]);
});

it('asks about the ambiguous dates of a column that mixes orders', async () => {
  const { questions } = await previewDates(['31/01/2024', '01/30/2024', '03/04/2024']);
  expect(questions).toMatchObject([{ kind: 'dateOrder', example: '03/04/2024' }]);
});

it('offers year-first for a date such as 24-03-04', async () => {
  expect(await previewDates(['24-03-04'], { dateOrder: 'yearFirst' })).toMatchObject({
    entries: [{ date: '2024-03-04' }],
    questions: [{ choices: ['dayFirst', 'yearFirst'], answer: 'yearFirst' }],
  });
});

it('suggests the latest date of the file for undated rows', async () => {
  const preview = await previewDates(['2024-05-01', 'n/a', '2023-01-01']);
  expect(getValues(preview, 'date')).toEqual(['2024-05-01', '2024-05-01', '2023-01-01']);
  expect(preview.hasOpenQuestions).toBe(true);
});

it('skips undated rows when fallbackDate is null', async () => {
  const preview = await previewDates(['2024-05-01', ''], { fallbackDate: null });
  expect(getSkipReasons(preview)).toEqual(['missingDate']);
  expect(preview.hasOpenQuestions).toBe(false);
});
