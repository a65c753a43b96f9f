import { isLocalDate, type LocalDate } from '@/data/dates';
import { countCodePoints } from '@/data/text';

import {
  ENTRY_TEXT_LIMITS,
  MAX_RATING,
  RATING_STEP,
  type EntryFields,
  type TastingEntry,
} from './types';

export const MAX_ENTRY_COUNT = 50_000;

const TEXT_FIELD_NAMES = ['beerName', 'brewery', 'note'] as const;
const FIELD_NAMES = [...TEXT_FIELD_NAMES, 'date', 'rating', 'styleId'] as const;

export type EntryErrors = Partial<
  Record<keyof EntryFields, 'required' | 'too_long' | 'future_date'>
>;

export function isRating(value: unknown): value is number {
  return (
    typeof value === 'number' &&
    value >= RATING_STEP &&
    value <= MAX_RATING &&
    Number.isInteger(value / RATING_STEP)
  );
}

/** `maxLength` is in code points. */
export function isTextWithin(value: unknown, maxLength: number): value is string {
  return (
    typeof value === 'string' && (value.length <= maxLength || countCodePoints(value) <= maxLength)
  );
}

/** Returns the editable fields of `fields` as they are stored, with the texts trimmed. */
export function trimEntryFields(fields: EntryFields): EntryFields {
  return {
    beerName: fields.beerName.trim(),
    brewery: fields.brewery.trim(),
    date: fields.date,
    rating: fields.rating,
    styleId: fields.styleId,
    note: fields.note.trim(),
  };
}

export function hasSameFields(first: EntryFields, second: EntryFields): boolean {
  return FIELD_NAMES.every((name) => first[name] === second[name]);
}

/** `original` is the entry being edited, if any. An empty result means that `fields` is valid. */
export function validateEntryFields(
  fields: EntryFields,
  { today, original }: { today: LocalDate; original?: TastingEntry },
): EntryErrors {
  const trimmed = trimEntryFields(fields);
  const errors: EntryErrors = {};

  for (const name of TEXT_FIELD_NAMES) {
    if (!isTextWithin(trimmed[name], ENTRY_TEXT_LIMITS[name])) errors[name] = 'too_long';
  }
  if (trimmed.beerName === '') errors.beerName = 'required';

  // An unchanged date can be after `today` once the device has moved west.
  if (!isLocalDate(fields.date)) errors.date = 'required';
  else if (fields.date > today && fields.date !== original?.date) errors.date = 'future_date';

  const staysUnrated = fields.rating === null && original?.rating === null;
  if (!isRating(fields.rating) && !staysUnrated) errors.rating = 'required';

  return errors;
}
