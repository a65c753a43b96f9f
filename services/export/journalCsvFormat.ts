/** The columns of the export, in order. The importer finds them by these names in any language. */
export const JOURNAL_CSV_HEADERS = {
  beerName: 'Beer',
  brewery: 'Brewery',
  date: 'Date',
  rating: 'Rating (0.5–5)',
  styleName: 'Style',
  note: 'Note',
  styleId: 'Hopstamp style ID',
  id: 'Hopstamp ID',
  createdAt: 'Hopstamp created',
  updatedAt: 'Hopstamp updated',
  imported: 'Hopstamp imported',
} as const;

export type JournalCsvColumn = keyof typeof JOURNAL_CSV_HEADERS;

export const JOURNAL_CSV_HEADER_LINE = `${Object.values(JOURNAL_CSV_HEADERS).join(',')}\r\n`;

/**
 * Cells that get a leading apostrophe, so that a spreadsheet doesn't run them as formulas. A cell
 * that already looks escaped gets one more, which makes `unescapeFormula` exact.
 */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
