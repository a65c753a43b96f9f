import { parseImportFile } from '@/services/import/parseImportFile';

/** Returns the header that is read as `field` in a sheet with one row of `cellsByHeader`. */
async function detectHeader(field, cellsByHeader) {
  const record = { Name: 'Low Tide', ...cellsByHeader };
  const { headers, detectedColumns } = await parseImportFile(JSON.stringify([record]));
  return headers[detectedColumns[field]];
}

it.each([
  ['rating', 'Overall rating', { 'Aroma rating': 2, 'Taste rating': 3, 'Overall rating': 4 }],
  ['rating', 'TotalScore', { Aroma: 7, Taste: 7, Overall: 15, TotalScore: 3.6 }],
  ['rating', 'Total (50)', { Aroma: 8, Flavor: 14, 'Overall (10)': 9, 'Total (50)': 37 }],
  ['rating', 'Review score', { 'Review score': 3.5 }],
  ['rating', 'Mine', { Rating: 3.87, Mine: 2 }],
  ['rating', "Sam's rating", { 'RateBeer rating': 3.87, Ratings: 12, "Sam's rating": 2 }],
  [
    'date',
    'When did you try it?',
    { Timestamp: '2024-03-09', 'When did you try it?': '2024-03-04' },
  ],
  ['date', 'Date opened', { 'Date added': '2023-01-01', 'Date opened': '2024-03-04' }],
  ['date', 'Check-in Time', { 'Check-in Time': '3/14/2021 9:41 PM' }],
  ['note', 'Tasting notes', { 'Cellar notes': 'Shelf 2', 'Tasting notes': 'Figs' }],
  ['beer', 'Which beer are you rating?', { 'Which beer are you rating?': 'Echo' }],
  ['brewery', 'Who brewed it?', { 'Who brewed it?': 'Old Mill' }],
])('reads the %s from "%s"', async (field, expectedHeader, cellsByHeader) => {
  expect(await detectHeader(field, cellsByHeader)).toBe(expectedHeader);
});

it.each([
  ['date', { 'Bottle date': '2019-11-01' }],
  ['date', { 'Tried?': 'yes' }],
  ['date', { 'Added by': 'Sam' }],
  ['date', { Time: '21:30' }],
  ['rating', { Price: 2, Quantity: 2, Total: 4 }],
  ['note', { review_aroma: 2.5, review_profilename: 'sam' }],
])('reads no %s from %j', async (field, cellsByHeader) => {
  expect(await detectHeader(field, cellsByHeader)).toBeUndefined();
});

it.each([
  'Birra;Birrificio;Stile;Voto;Data;Note',
  'Cerveja;Cervejaria;Estilo;Nota;Data;Observações',
  'Pivo;Pivovar;Styl;Hodnocení;Datum;Poznámka',
  'Nazwa piwa;Browar;Styl;Ocena;Data;Uwagi',
  'Öl;Bryggeri;Stil;Betyg;Datum;Kommentar',
  'Пиво;Пивоварня;Стиль;Оценка;Дата;Комментарий',
  'ビール名;醸造所;スタイル;評価;日付;メモ',
])('maps every column of "%s"', async (headerLine) => {
  const table = await parseImportFile(`${headerLine}\nLow Tide;Old Mill;Gose;4;2024-03-04;Salty`);
  expect(table.detectedColumns).toEqual({
    beer: 0,
    brewery: 1,
    style: 2,
    rating: 3,
    date: 4,
    note: 5,
  });
});
