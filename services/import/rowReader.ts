import { findStyle } from '@/data/catalog';
import { addLocalDays, type LocalDate } from '@/data/dates';
import { ENTRY_TEXT_LIMITS, type EntryFields, type ImportedValues } from '@/data/journal/types';
import { matchStyleName } from '@/data/search/matchStyleName';
import { truncateCodePoints } from '@/data/text';
import { unescapeFormula } from '@/services/export/journalCsvFormat';

import { getCell, isMissingValue, memoizeByCell, toSingleLine } from './cells';
import type { DateColumn } from './dateColumn';
import { createContentKeyReader } from './entryIds';
import { createExportedValuesReader, type ExportedValues } from './exportedRows';
import type { NameColumn } from './nameColumn';
import type { RatingColumn } from './ratings';
import { findRowProblem, type RowProblem } from './rowProblems';
import type { ColumnMapping, ImportRow, ImportTable } from './types';

/** Notion exports a relation as "Old Mill (https://www.notion.so/Old-Mill-0123abcd)". */
const NOTION_LINK = / \(https:\/\/(www|app)\.notion\.(so|com)\/[^\s)]*\)/g;
const COMBINING_CHARACTER = /[\u0300-\u036f\u1100-\u11ff\u3099\u309a]/;

const TEXT_FIELDS = ['beerName', 'brewery', 'note'] as const;
type EntryText = Pick<EntryFields, (typeof TEXT_FIELDS)[number]>;

/** Has `problem` or `fields`. `id` or `contentKey` is set once the name and date are read. */
export type RowReading = {
  rowNumber: number;
  id?: string;
  contentKey?: string;
  isUndated?: boolean;
  problem?: RowProblem;
  fields?: EntryFields & { imported?: ImportedValues };
  exported?: ExportedValues;
};

type RowReaderSettings = {
  table: ImportTable;
  columns: ColumnMapping;
  dateColumn: DateColumn;
  ratingColumn: RatingColumn;
  nameColumn: NameColumn | undefined;
  readCheckInId: ((row: ImportRow) => string | undefined) | undefined;
  /** Null skips undated rows. */
  fallbackDate: LocalDate | null;
  today: LocalDate;
};

/** Removes Notion's links, and joins accents that macOS stores apart from their letters. */
function cleanText(cell: string): string {
  const text = cell.replace(NOTION_LINK, '');
  return COMBINING_CHARACTER.test(text) ? text.normalize('NFC') : text;
}

export function createRowReader(settings: RowReaderSettings): (row: ImportRow) => RowReading {
  const { table, columns, dateColumn, ratingColumn, nameColumn, fallbackDate, today } = settings;
  const readExportedValues = createExportedValuesReader(table.headers);
  const readContentKey = createContentKeyReader(columns, table.detectedColumns);
  const tomorrow = addLocalDays(today, 1);

  const readStyle = memoizeByCell((cell) => {
    const text = isMissingValue(cell) ? '' : cleanText(toSingleLine(cell));
    return { text, style: text ? matchStyleName(text) : undefined };
  });

  function readStyleId(row: ImportRow, exported: ExportedValues | undefined) {
    const { text, style } = readStyle(getCell(row, columns.style));
    // An exported id holds unless the name of its style was edited in the file.
    if (exported?.styleId && (findStyle(exported.styleId)?.name ?? text) === text) {
      return { styleId: exported.styleId };
    }
    return { styleId: style?.id ?? null, sourceText: text === style?.name ? '' : text };
  }

  function readText(row: ImportRow, isExported: boolean): EntryText {
    const cleanCell = isExported ? unescapeFormula : cleanText;
    const beerName = cleanCell(getCell(row, columns.beer));
    const brewery = cleanCell(getCell(row, columns.brewery));
    const note = cleanCell(getCell(row, columns.note));
    if (isExported) return { beerName, brewery, note };
    const name = toSingleLine(beerName);
    const nameParts = nameColumn?.splitName(name);
    return {
      beerName: nameParts?.beerName ?? name,
      brewery: nameParts?.brewery ?? toSingleLine(brewery),
      note: note.replaceAll('\u00a0', ' ').trim(),
    };
  }

  function readFields(
    row: ImportRow,
    date: LocalDate | null,
    exported: ExportedValues | undefined,
  ): Pick<RowReading, 'problem' | 'fields'> {
    if (!date) return { problem: { reason: 'missingDate', value: getCell(row, columns.beer) } };
    // An exported entry may have been saved in a time zone where it is already tomorrow.
    if (date > (exported ? tomorrow : today)) {
      return { problem: { reason: 'futureDate', value: getCell(row, columns.date) || date } };
    }
    const ratingCell = getCell(row, columns.rating);
    const rated = ratingColumn.readRating(ratingCell);
    if ('skipReason' in rated) return { problem: { reason: rated.skipReason, value: ratingCell } };

    const imported: ImportedValues = exported?.imported ?? {};
    const { styleId, sourceText: styleText } = readStyleId(row, exported);
    if (rated.sourceText) imported.rating = rated.sourceText;
    if (styleText) imported.styleText = styleText;
    const text = readText(row, exported !== undefined);
    for (const field of TEXT_FIELDS) {
      const truncated = truncateCodePoints(text[field], ENTRY_TEXT_LIMITS[field]);
      if (truncated !== text[field]) imported[field] = text[field];
      text[field] = truncated;
    }

    const { beerName, brewery, note } = text;
    const fields: RowReading['fields'] = {
      beerName,
      brewery,
      date,
      rating: rated.rating,
      styleId,
      note,
    };
    const wasTypedInApp = exported && !exported.imported && rated.rating !== null;
    if (!wasTypedInApp || Object.keys(imported).length > 0) fields.imported = imported;
    return { fields };
  }

  return (row) => {
    const { rowNumber } = row;
    const rowProblem = findRowProblem(row, table.headers, columns);
    if (rowProblem) return { rowNumber, problem: rowProblem };
    const dateCell = getCell(row, columns.date);
    const dated = dateColumn.readDate(dateCell);
    if ('skipReason' in dated) {
      return { rowNumber, problem: { reason: dated.skipReason, value: dateCell } };
    }

    const exported = readExportedValues(row);
    const id = exported?.id ?? settings.readCheckInId?.(row);
    const contentKey = id ? undefined : readContentKey(row);
    const { problem, fields } = readFields(row, dated.date ?? fallbackDate, exported);
    return { rowNumber, id, contentKey, isUndated: !dated.date, problem, fields, exported };
  };
}
