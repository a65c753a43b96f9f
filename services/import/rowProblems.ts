import { getCell, isFilled } from './cells';
import { parseDateCell } from './dateCell';
import { MAX_CELL_LENGTH } from './limits';
import { type ColumnMapping, IMPORT_FIELDS, type ImportRow, type SkippedRow } from './types';

export type RowProblem = Omit<SkippedRow, 'rowNumber'>;

const TOTAL_LABEL =
  /^((grand |sub ?)?totals?|sum|average|avg|mean|count|summe|gesamt|insgesamt|durchschnitt|mittelwert|anzahl|totaal|gemiddelde?|aantal|somme|moyenne|suma|promedio|media)( (beers?|ratings?|scores?))?[\d\s:.,]*( beers)?$/i;

/** A beer called "Total" is told from a total by its brewery or date. */
function isTotalRow(row: ImportRow, columns: ColumnMapping): boolean {
  const labels = [row.cells.find((cell) => cell && isFilled(cell)), getCell(row, columns.beer)];
  if (!labels.some((label) => label && TOTAL_LABEL.test(label.trim()))) return false;
  const hasName = [columns.beer, columns.brewery]
    .map((columnIndex) => getCell(row, columnIndex).trim())
    .some((name) => /\p{L}/u.test(name) && !TOTAL_LABEL.test(name) && !/^\d+ beers$/.test(name));
  return !hasName && !parseDateCell(getCell(row, columns.date));
}

function isRepeatedHeader(row: ImportRow, headers: readonly string[]): boolean {
  return headers.every(
    (header, columnIndex) =>
      header === '' || getCell(row, columnIndex).trim().toLowerCase() === header.toLowerCase(),
  );
}

/** Finds what rules a row out before its values are read. */
export function findRowProblem(
  row: ImportRow,
  headers: readonly string[],
  columns: ColumnMapping,
): RowProblem | undefined {
  const value = getCell(row, columns.beer);
  if (isRepeatedHeader(row, headers)) return { reason: 'repeatedHeader', value };
  if (isTotalRow(row, columns)) return { reason: 'totalRow', value };
  if (!isFilled(value)) return { reason: 'missingBeerName', value };
  // An unquoted delimiter has shifted the cells, and there is no telling from which column on.
  if (row.cells.slice(headers.length).some(isFilled)) return { reason: 'extraCells', value };
  for (const field of IMPORT_FIELDS) {
    const cell = getCell(row, columns[field]);
    if (cell.length > MAX_CELL_LENGTH) return { reason: 'cellTooLong', value: cell };
  }
  return undefined;
}
