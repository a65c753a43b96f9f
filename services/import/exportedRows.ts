import type { Timestamp } from '@/data/dates';
import { isTimestamp } from '@/data/journal/entrySchema';
import type { ImportedValues } from '@/data/journal/types';
import { isRecord, parseJson } from '@/data/json';
import {
  JOURNAL_CSV_HEADERS,
  type JournalCsvColumn,
  unescapeFormula,
} from '@/services/export/journalCsvFormat';

import { getCell } from './cells';
import { findColumnIndex } from './headerNames';
import type { ImportRow } from './types';

const MAX_ID_LENGTH = 200;

/** What only a row of Hopstamp's own export has. A damaged value is left undefined. */
export type ExportedValues = {
  id: string;
  styleId?: string;
  createdAt?: Timestamp;
  updatedAt?: Timestamp;
  imported?: ImportedValues;
};

function parseId(cell: string): string | undefined {
  return cell !== '' && cell.length <= MAX_ID_LENGTH ? cell : undefined;
}

function parseTimestamp(cell: string): Timestamp | undefined {
  return isTimestamp(cell) ? cell : undefined;
}

function parseImportedValues(cell: string): ImportedValues | undefined {
  const values = cell && parseJson(cell);
  if (!isRecord(values)) return undefined;
  return Object.values(values).every((value) => typeof value === 'string') ? values : undefined;
}

/** The reader returns undefined for a row without a Hopstamp id. */
export function createExportedValuesReader(headers: readonly string[]) {
  const createCellReader = (column: JournalCsvColumn) => {
    const columnIndex = findColumnIndex(headers, JOURNAL_CSV_HEADERS[column]);
    return (row: ImportRow) => unescapeFormula(getCell(row, columnIndex).trim());
  };
  const readId = createCellReader('id');
  const readStyleId = createCellReader('styleId');
  const readCreatedAt = createCellReader('createdAt');
  const readUpdatedAt = createCellReader('updatedAt');
  const readImported = createCellReader('imported');

  return (row: ImportRow): ExportedValues | undefined => {
    const id = parseId(readId(row));
    if (!id) return undefined;
    return {
      id,
      styleId: parseId(readStyleId(row)),
      createdAt: parseTimestamp(readCreatedAt(row)),
      updatedAt: parseTimestamp(readUpdatedAt(row)),
      imported: parseImportedValues(readImported(row)),
    };
  };
}
