import * as fc from 'fast-check';
import { parse, unparse } from 'papaparse';

import { STYLE_IDS } from '@/content/styleIds';
import { addLocalDays } from '@/data/dates';
import { createJournalCsv } from '@/services/export/createJournalCsv';

import { NOW, previewText, TODAY } from './helpers';

const ENTRY = {
  id: '3f2b8c1e-6d4a-4c7b-9e15-0a8d7c6b5e42',
  beerName: 'Low Tide',
  brewery: 'Harbor Lane',
  date: '2024-03-14',
  rating: 4.5,
  styleId: 'gose',
  note: 'Salt, lime',
  createdAt: '2024-03-14T20:00:00.000Z',
  updatedAt: '2024-03-15T08:30:00.000Z',
};

it('starts with a byte-order mark and ends each row with CRLF', () => {
  expect(createJournalCsv([ENTRY])).toMatch(
    /^\uFEFFBeer,Brewery,.*\r\nLow Tide,Harbor Lane,2024-03-14,4\.5,Gose,"Salt, lime",.*\r\n$/,
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+2'])(
  'keeps the note %j from running as a formula',
  (note) => {
    const { data } = parse(createJournalCsv([{ ...ENTRY, note }]), {
      header: true,
      newline: '\r\n',
    });
    expect(data[0].Note).toBe(`'${note}`);
  },
);

it('imports back equal after a spreadsheet has saved it again', async () => {
  const entries = [{ ...ENTRY, note: '=1+1\nsecond line' }];
  const text = unparse(parse(createJournalCsv(entries)).data, { delimiter: ';' }).replace(
    '2024-03-14;4.5',
    '14.03.2024;4,5',
  );
  expect((await previewText(text)).entries).toEqual(entries);
});

it('prefers a style name that was edited in the file to the exported style id', async () => {
  const { entries } = await previewText(createJournalCsv([ENTRY]).replace('Gose', 'Witbier'));
  expect(entries[0].styleId).toBe('witbier');
});

it('refuses an export that was saved again as Windows-1252', async () => {
  const text = createJournalCsv([ENTRY]).slice(1).replace('–', '\uFFFD');
  await expect(previewText(text)).rejects.toMatchObject({ code: 'notUtf8' });
});

it('imports any journal back equal', async () => {
  const fragment = fc.oneof(
    fc.constantFrom('=', "'", '+', '-', '@', '\t', '\r', '\n', '\r\n', '"', ',', ', "', ';', ' '),
    fc.constantFrom('NA', 'Total', 'Beer', '4', ' - ', '---', 'e\u0301', '\uFFFD', '\uFEFF', '\0'),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  const text = fc.string({ unit: fragment, maxLength: 6 });
  const timestamp = fc
    .date({ min: new Date(0), max: NOW, noInvalidDate: true })
    .map((date) => date.toISOString());
  const fields = {
    id: fc.uuid(),
    beerName: text.filter((name) => name.trim() !== ''),
    brewery: text,
    date: fc.integer({ min: -20_000, max: 1 }).map((dayCount) => addLocalDays(TODAY, dayCount)),
    rating: fc.integer({ min: 1, max: 10 }).map((halfStars) => halfStars / 2),
    styleId: fc.oneof(fc.constantFrom(null, 'grodziskie'), fc.constantFrom(...STYLE_IDS)),
    note: text,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const imported = fc.record({ rating: text, styleText: text, note: text }, { requiredKeys: [] });
  const entry = fc.oneof(
    fc.record(fields),
    fc.record({ ...fields, rating: fc.option(fields.rating), imported }),
  );
  const journal = fc.uniqueArray(entry, { minLength: 1, selector: ({ id }) => id });

  const property = fc.asyncProperty(journal, async (entries) => {
    const preview = await previewText(createJournalCsv(entries));
    expect(preview.entries).toEqual(entries);
    expect(preview.questions).toEqual([]);
  });
  const examples = [{ beerName: 'NA' }, { note: '4', rating: null, imported: {} }, { note: "'=1" }];
  await fc.assert(property, {
    seed: 3,
    numRuns: 500,
    examples: examples.map((example) => [[{ ...ENTRY, ...example }]]),
  });
});
