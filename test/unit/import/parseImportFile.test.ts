import { unparse } from 'papaparse';

import { ImportError } from '@/services/import/importError';
import { assertFileSize } from '@/services/import/limits';
import { describeImportError } from '@/services/import/messages';
import { parseImportFile } from '@/services/import/parseImportFile';

import { previewText } from './helpers';

const RECORDS = [
  { Beer: 'Low Tide', Brewery: 'Talbräu', Date: '2024-03-04', Rating: 4, Notes: 'Salt, lime\nDry' },
  { Beer: 'Night Ferry', Brewery: 'Old Mill', Date: '2024-03-05', Rating: 3.5, Notes: '' },
];
const createCsv = (config = {}) => `${unparse(RECORDS, { newline: '\n', ...config })}\n`;
const CSV = createCsv();

it.each([
  ['semicolons', createCsv({ delimiter: ';' })],
  ['tabs', createCsv({ delimiter: '\t' })],
  ['pipes', createCsv({ delimiter: '|' })],
  ['a space after each comma', createCsv({ delimiter: ', ', quotes: true })],
  ['a sep= line', `sep=^\n${createCsv({ delimiter: '^' })}`],
  ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', CSV.replaceAll('\n', '\r')],
  ['mixed line endings', CSV.replace('\n', '\r\n')],
  ['title rows', `Beers\nName,Sam\n\n${CSV}`],
  ['empty rows', `${CSV},,,,\n   \n\n`],
  ['a code fence', `\`\`\`csv\n${CSV}\`\`\`\n`],
  ['decomposed accents', CSV.normalize('NFD')],
  [
    'other header spellings',
    CSV.replace(/.*/, 'BEER_NAME,breweryName,Tried on,My ★,tasting-notes'),
  ],
  ['a JSON array', JSON.stringify(RECORDS, null, 2)],
  ['a wrapped JSON array', JSON.stringify({ version: 1, beers: RECORDS })],
  ['JSON in a code fence', `\`\`\`json\n${JSON.stringify(RECORDS)}\n\`\`\`\n`],
  ['one JSON object per line', RECORDS.map((record) => JSON.stringify(record)).join('\r\n')],
])('reads a file with %s like a clean one', async (_name, text) => {
  const preview = await previewText(text);
  expect(preview.entries).toHaveLength(2);
  expect(preview).toEqual(await previewText(CSV));
});

it('reads quoted cells that span chunk boundaries', async () => {
  const records = Array.from({ length: 4000 }, (_, index) => [
    `Batch ${index}`,
    '"a",\n'.repeat(index % 90),
  ]);
  const { rows } = await parseImportFile(unparse([['Beer', 'Notes'], ...records]));
  expect(rows).toEqual(records.map((cells, index) => ({ rowNumber: index + 2, cells })));
});

it('does not take a row that mentions header words for the header', async () => {
  const { headers } = await parseImportFile('Beer,From,Why\nRed Star,Old Mill Brewery,Fig notes\n');
  expect(headers).toEqual(['Beer', 'From', 'Why']);
});

it('drops the delimiters that pad a one-column list', async () => {
  const { entries } = await previewText('Beer;;\nLow Tide;;\n');
  expect(entries).toMatchObject([{ beerName: 'Low Tide' }]);
});

it('drops the markers of a bulleted list', async () => {
  const { entries } = await previewText('Beers I have tried:\n- Low Tide\n2. Echo\n');
  expect(entries).toMatchObject([{ beerName: 'Low Tide' }, { beerName: 'Echo' }]);
});

it('drops the link of a Notion relation', async () => {
  const text = 'Name,Brewery\nEcho,Old Mill (https://www.notion.so/Old-Mill-0123abcd?pvs=21)\n';
  expect((await previewText(text)).entries).toMatchObject([{ brewery: 'Old Mill' }]);
});

it('accepts 50,000 rows', async () => {
  const { rows } = await parseImportFile(`Beer,Rating\n${'a,4\n'.repeat(50_000)}`);
  expect(rows).toHaveLength(50_000);
});

const decodeBytes = (bytes) => Buffer.from(bytes, 'latin1').toString('utf8');

it.each([
  ['an empty file', 'emptyFile', '\uFEFF\r\n,,\r\n'],
  ['an empty JSON array', 'emptyFile', '[]'],
  ['a header alone', 'noRows', 'Beer,Brewery\n'],
  ['rows quoted as one field', 'rowsQuoted', '"Beer,Brewery"\n"Low Tide,Harbor Lane"\n'],
  ['a table without a beer column', 'noBeerColumn', 'Brewery,Rating\nOld Mill,4\n'],
  ['a title above unknown headers', 'noBeerColumn', 'Beers\nWas;Wer\na;b\nc;d\n'],
  ['a table without a header', 'noBeerColumn', 'Low Tide,Old Mill Brewery,4\nEcho,Two Gates,3\n'],
  ['a list with a beer named like a header', 'noBeerColumn', 'Echo\nDusk\nOak\nPivo\nFern\n'],
  ['an unclosed quote', 'brokenQuotes', 'Beer,Notes\na,"open\nb,c\n'],
  ['a quote that a later row closes', 'brokenQuotes', 'Beer,Notes\na,"open\nb,"c"\n'],
  ['a quote that merges cells', 'brokenQuotes', 'Beer,Brewery,Notes\n"Hop" Stout,Old Mill,"dry"\n'],
  ['truncated JSON', 'invalidJson', JSON.stringify(RECORDS).slice(0, -9)],
  ['an xlsx workbook', 'workbook', 'PK\x03\x04\x14\0'],
  ['an xls workbook', 'workbook', decodeBytes('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1')],
  ['a PNG image', 'binaryFile', decodeBytes('\x89PNG\r\n\x1a\n')],
  ['a JPEG image', 'binaryFile', decodeBytes('\xff\xd8\xff\xe0\0\x10JFIF')],
  ['Windows-1252 text', 'notUtf8', decodeBytes(CSV)],
  ['UTF-16 text', 'notUtf8', Buffer.from('Beer\nLow Tide\n', 'utf16le').toString('utf8')],
  ['a backup', 'backupFile', '{"app":"hopstamp","entries":[{"beerName":"a"}]}'],
  ['more than 25 MB', 'fileTooLarge', 'a'.repeat(25 * 1024 * 1024 + 1)],
  ['50,001 CSV rows', 'tooManyRows', `Beer,Rating\n${'a,4\n'.repeat(50_001)}`],
  ['50,001 JSON lines', 'tooManyRows', '{"beer":"a"}\n'.repeat(50_001)],
  [
    'JSON with 501 different keys',
    'tooManyColumns',
    JSON.stringify(Array.from({ length: 501 }, (_, index) => ({ [`key${index}`]: 1 }))),
  ],
])('refuses %s as %s', async (_name, expectedCode, text) => {
  const error = await parseImportFile(text).catch((reason) => reason);
  expect(error).toBeInstanceOf(ImportError);
  expect(error.code).toBe(expectedCode);
  expect(describeImportError(error)).not.toMatch(/importMessages|\{\{/);
});

it('names the row of a broken quote in a later chunk', async () => {
  const text = `Beer,Notes\n${`Low Tide,${'salt '.repeat(20)}\n`.repeat(6000)}Echo,"open\nb,c\n`;
  await expect(parseImportFile(text)).rejects.toMatchObject({ values: { rowNumber: 6002 } });
});

it('accepts a file size of exactly 25 MB', () => {
  expect(() => assertFileSize(25 * 1024 * 1024)).not.toThrow();
});
