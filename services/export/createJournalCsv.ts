import { unparse } from 'papaparse';

import { findStyle } from '@/data/catalog';
import type { TastingEntry } from '@/data/journal/types';

import {
  FORMULA_START,
  JOURNAL_CSV_HEADER_LINE,
  JOURNAL_CSV_HEADERS,
  type JournalCsvColumn,
} from './journalCsvFormat';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function createRecord(entry: TastingEntry): Record<JournalCsvColumn, string | number | null> {
  return {
    beerName: entry.beerName,
    brewery: entry.brewery,
    date: entry.date,
    rating: entry.rating,
    styleName: findStyle(entry.styleId)?.name ?? null,
    note: entry.note,
    styleId: entry.styleId,
    id: entry.id,
    createdAt: entry.createdAt,
    updatedAt: entry.updatedAt,
    imported: entry.imported ? JSON.stringify(entry.imported) : null,
  };
}

/** Returns a CSV file, to be written as UTF-8, with one row per entry in the order given. */
export function createJournalCsv(entries: readonly TastingEntry[]): string {
  const head = BYTE_ORDER_MARK + JOURNAL_CSV_HEADER_LINE;
  if (entries.length === 0) return head;
  const body = unparse(entries.map(createRecord), {
    columns: Object.keys(JOURNAL_CSV_HEADERS),
    header: false,
    newline: '\r\n',
    escapeFormulae: FORMULA_START,
    // Excel splits on semicolons in locales with a decimal comma.
    quotes: (value) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return `${head}${body}\r\n`;
}
