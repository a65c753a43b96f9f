import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

import type { EntryFields, TastingEntry } from '@/data/journal/types';
import { normalizeText } from '@/data/text';

import { getCell, memoizeByCell } from './cells';
import { parseDateCell } from './dateCell';
import { findColumnIndex } from './headerNames';
import { mapInTimeSlices } from '../timeSlices';
import type { ColumnMapping, ImportRow } from './types';

/** Changing the namespace or a key's format makes every earlier import look new. */
const ID_NAMESPACE = parseUuid('7c0b6a52-3f1e-4d8b-9a47-52e1c6d0b9f3');

const textEncoder = new TextEncoder();

function createEntryId(key: string): string {
  return createNameBasedUuid(textEncoder.encode(key), ID_NAMESPACE);
}

/** Returns undefined for a file without Untappd's check-in columns. */
export function createCheckInIdReader(headers: readonly string[]) {
  const urlColumn = findColumnIndex(headers, 'checkin_url');
  const idColumn = findColumnIndex(headers, 'checkin_id');
  if (urlColumn === null && idColumn === null) return undefined;
  return (row: ImportRow): string | undefined => {
    // The URL comes first, because a spreadsheet may shorten the id to 1.23457E+09.
    const checkInNumber =
      /\/(\d+)\/?\s*$/.exec(getCell(row, urlColumn))?.[1] ??
      /^\s*(\d+)([.,]0+)?\s*$/.exec(getCell(row, idColumn))?.[1];
    return checkInNumber && createEntryId(`untappd:${checkInNumber}`);
  };
}

/**
 * The key identifies a row that has no id. It omits rating, style and note, which people revise,
 * and sorts the parts of the date, so that it is the same for every date order. A column that the
 * user switches off still counts.
 */
export function createContentKeyReader(columns: ColumnMapping, detectedColumns: ColumnMapping) {
  const breweryColumn = columns.brewery ?? detectedColumns.brewery;
  const dateColumn = columns.date ?? detectedColumns.date;
  const readNameKey = memoizeByCell(normalizeText);
  const readDateKey = memoizeByCell((cell) => {
    const parsed = parseDateCell(cell);
    const date = parsed && (parsed.date ?? Object.values(parsed.datesByOrder).find(Boolean));
    return date?.slice(2).split('-').sort().join('-') ?? '';
  });
  return (row: ImportRow): string =>
    [
      readNameKey(getCell(row, columns.beer)),
      readNameKey(getCell(row, breweryColumn)),
      readDateKey(getCell(row, dateColumn)),
    ].join('\n');
}

/** `fields` is absent for a skipped row, which still takes an occurrence number. */
type KeyedRow = { id?: string; contentKey?: string; fields?: EntryFields };

function createSignature({ date, rating, note }: EntryFields): string {
  return `${date} ${rating} ${note}`;
}

/**
 * Returns an id for each row that has an `id` or a `contentKey`. Rows that share a key are
 * numbered in file order, except that a row equal to a stored entry takes that entry's number, so
 * a sheet may grow at the top or be sorted.
 */
export async function assignEntryIds(
  rows: readonly KeyedRow[],
  existingById: ReadonlyMap<string, TastingEntry>,
): Promise<(string | undefined)[]> {
  const groups = new Map<string, { ids: string[]; nextIndex: number }>();
  const storedIdsBySignature = new Map<string, string[]>();
  await mapInTimeSlices(rows, ({ contentKey }) => {
    if (contentKey === undefined) return;
    const group = groups.get(contentKey) ?? { ids: [], nextIndex: 0 };
    groups.set(contentKey, group);
    const id = createEntryId(`${contentKey}#${group.ids.length}`);
    group.ids.push(id);

    const storedEntry = existingById.get(id);
    if (!storedEntry) return;
    const signature = contentKey + createSignature(storedEntry);
    const storedIds = storedIdsBySignature.get(signature) ?? [];
    storedIdsBySignature.set(signature, storedIds);
    storedIds.push(id);
  });

  const matchedIds = await mapInTimeSlices(rows, ({ id, contentKey, fields }) =>
    contentKey !== undefined && fields
      ? storedIdsBySignature.get(contentKey + createSignature(fields))?.pop()
      : id,
  );
  const takenIds = new Set(matchedIds);
  return mapInTimeSlices(rows, ({ contentKey }, index) => {
    const group = contentKey === undefined ? undefined : groups.get(contentKey);
    let id = matchedIds[index];
    if (id || !group) return id;
    do {
      id = group.ids[group.nextIndex++];
    } while (id && takenIds.has(id));
    return id;
  });
}
