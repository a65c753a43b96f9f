import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as YYYY-MM-DD. It has no time zone, and string order is date order. */
export type LocalDate = string;

/** An instant in the format of `Date.prototype.toISOString`. String order is time order. */
export type Timestamp = string;

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function isLocalDate(value: unknown): value is LocalDate {
  if (typeof value !== 'string') return false;
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(value);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}
