import { isLocalDate, type Timestamp } from '@/data/dates';
import { isRecord } from '@/data/json';
import { truncateCodePoints } from '@/data/text';

import {
  ENTRY_TEXT_LIMITS,
  type EntryFields,
  type ImportedValues,
  type TastingEntry,
} from './types';
import { isRating, isTextWithin } from './validation';

const MAX_ID_LENGTH = 500;
const MAX_IMPORTED_VALUE_LENGTH = 20_000;
const IMPORTED_VALUE_NAMES = ['rating', 'styleText', 'beerName', 'brewery', 'note'] as const;

// These checks run for every entry at launch, so only February 29 constructs a Date.
const DAYS_1_TO_28 = '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])';
const DAYS_29_AND_30 = '(?:0[13-9]|1[0-2])-(?:29|30)';
const DAY_31 = '(?:0[13578]|1[02])-31';
const COMMON_DATE = `\\d{4}-(?:${DAYS_1_TO_28}|${DAYS_29_AND_30}|${DAY_31})`;
const TIME = 'T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z';
const COMMON_DATE_PATTERN = new RegExp(`^${COMMON_DATE}$`);
const COMMON_TIMESTAMP_PATTERN = new RegExp(`^${COMMON_DATE}${TIME}$`);
const TIMESTAMP_PATTERN = new RegExp(`^(.{10})${TIME}$`);

export function isTimestamp(value: unknown): value is Timestamp {
  return (
    typeof value === 'string' &&
    (COMMON_TIMESTAMP_PATTERN.test(value) || isLocalDate(TIMESTAMP_PATTERN.exec(value)?.[1]))
  );
}

/** Checks types only, so it also accepts a half-written form. */
export function isEntryFields(value: unknown): value is EntryFields & Record<string, unknown> {
  return (
    isRecord(value) &&
    typeof value.beerName === 'string' &&
    typeof value.brewery === 'string' &&
    typeof value.date === 'string' &&
    typeof value.note === 'string' &&
    (value.rating === null || typeof value.rating === 'number') &&
    (value.styleId === null || typeof value.styleId === 'string')
  );
}

function isOptionalText(value: unknown): boolean {
  return value === undefined || typeof value === 'string';
}

function isImportedValues(value: unknown): value is ImportedValues {
  return (
    isRecord(value) &&
    isOptionalText(value.rating) &&
    isOptionalText(value.styleText) &&
    isOptionalText(value.beerName) &&
    isOptionalText(value.brewery) &&
    isOptionalText(value.note)
  );
}

/** The one definition of a valid entry, for storage and backups. Unknown fields are allowed. */
export function isTastingEntry(value: unknown): value is TastingEntry {
  return (
    isEntryFields(value) &&
    value.id !== '' &&
    isTextWithin(value.id, MAX_ID_LENGTH) &&
    value.beerName.trim() !== '' &&
    isTextWithin(value.beerName, ENTRY_TEXT_LIMITS.beerName) &&
    isTextWithin(value.brewery, ENTRY_TEXT_LIMITS.brewery) &&
    isTextWithin(value.note, ENTRY_TEXT_LIMITS.note) &&
    (COMMON_DATE_PATTERN.test(value.date) || isLocalDate(value.date)) &&
    (value.rating === null || isRating(value.rating)) &&
    (value.styleId === null || value.styleId.length <= MAX_ID_LENGTH) &&
    isTimestamp(value.createdAt) &&
    (value.updatedAt === value.createdAt || isTimestamp(value.updatedAt)) &&
    (value.imported === undefined || isImportedValues(value.imported))
  );
}

/** Guards a write: an invalid entry would be stored and then hidden as damaged by the next load. */
export function assertValidEntry(entry: TastingEntry): void {
  const { id } = entry;
  if (!isTastingEntry(entry)) throw new TypeError(`Entry with id "${id}" has an invalid field`);
}

/** Bounds the size of an entry from a file: drops unknown fields and truncates `imported`. */
export function sanitizeEntry(entry: TastingEntry): TastingEntry {
  const { id, beerName, brewery, date, rating, styleId, note, createdAt, updatedAt } = entry;
  const knownFields = { id, beerName, brewery, date, rating, styleId, note, createdAt, updatedAt };
  if (!entry.imported) return knownFields;

  const imported: ImportedValues = {};
  for (const name of IMPORTED_VALUE_NAMES) {
    const value = entry.imported[name];
    if (value !== undefined) imported[name] = truncateCodePoints(value, MAX_IMPORTED_VALUE_LENGTH);
  }
  return { ...knownFields, imported };
}
