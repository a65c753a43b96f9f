import { addLocalDays, isLocalDate, type LocalDate, toLocalDate } from '@/data/dates';
import { normalizeText } from '@/data/text';

import type { DateOrder } from './types';

const MAX_DATE_LENGTH = 100;
const EARLIEST_YEAR = 1900;
/** Two-digit years from this one up are 19xx. */
const CENTURY_PIVOT = 70;
/** Day 0 of spreadsheet serial numbers. */
const SERIAL_EPOCH = '1899-12-30';

const MONTH_NAMES = [
  'january januar januari janner janvier enero gennaio janeiro',
  'february februar februari fevrier febrero febbraio fevereiro',
  'march marz maerz mrz maart mrt mars marts marzo marco',
  'april avril abril aprile',
  'may mai maj mei mayo maggio maio',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august augustus augusti aout agosto',
  'september septembre septiembre setiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => names.split(' '));

/** A time of day and its UTC offset. Both are dropped, so the date stays as written. */
const TIME_OF_DAY =
  /\d\d?[:h]\d\d(:\d\d([.,]\d+)?)?( ?[ap]m)?(\s*\(?(utc|gmt)?[+-]\d\d?(:?\d\d)?)?|\d\d?(\.\d\d)?\s*([ap]m|uhr|uur)\b/;
const SERIAL_NUMBER = /^([2-7]\d{4})([.,]\d+)?$/;
/** Seconds or milliseconds since 1970, for the years 2001 to 2033. */
const UNIX_TIME = /^(1\d{9})(\d{3})?$/;
/** Notion writes a range as "March 4, 2024 → March 5, 2024". */
const RANGE_END = /→.*/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(t\d+z?)?$/;
const SHORT_ISO_DATE = /^\d\d-\d\d-\d\d(?!\d)/;

export type DateCell = {
  /** Set when the spelling leaves no doubt, as in "2024-03-04" and "4 Mar 2024". */
  date?: LocalDate;
  /** For other spellings, the date under each order in which it exists. */
  datesByOrder: Partial<Record<DateOrder, LocalDate>>;
};

function buildDate(year: string, month: string, day: string): LocalDate | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(fullYear) >= EARLIEST_YEAR && isLocalDate(date) ? date : undefined;
}

function findMonthNumber(text: string): number | undefined {
  const words = normalizeText(text).match(/[a-z]{3,}/g) ?? [];
  // The last match wins, because a leading "mar" may abbreviate mardi or martes.
  return words
    .map((word) => MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))))
    .map((monthIndex) => monthIndex + 1)
    .findLast((monthNumber) => monthNumber > 0);
}

/**
 * Returns undefined unless `cell` has a day, a month and a year. An impossible date, such as
 * 31 February, gives a `DateCell` without any date.
 */
export function parseDateCell(cell: string): DateCell | undefined {
  if (cell === '' || cell.length > MAX_DATE_LENGTH) return undefined;
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(RANGE_END, '')
    .replace(TIME_OF_DAY, ' ')
    .trim()
    .replace(COMPACT_DATE, '$1-$2-$3');

  const serialNumber = SERIAL_NUMBER.exec(text)?.[1];
  if (serialNumber) {
    return { date: addLocalDays(SERIAL_EPOCH, Number(serialNumber)), datesByOrder: {} };
  }
  const unixSeconds = UNIX_TIME.exec(text)?.[1];
  if (unixSeconds) {
    return { date: toLocalDate(new Date(Number(unixSeconds) * 1000)), datesByOrder: {} };
  }

  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || extraNumbers.length > 0) return undefined;
  if (!third) {
    const monthNumber = findMonthNumber(text);
    if (!monthNumber) return undefined;
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return { date: buildDate(year, String(monthNumber), day), datesByOrder: {} };
  }
  if (first.length === 4) return { date: buildDate(first, second, third), datesByOrder: {} };
  return {
    datesByOrder: {
      dayFirst: buildDate(third, second, first),
      monthFirst: buildDate(third, first, second),
      yearFirst: SHORT_ISO_DATE.test(text) ? buildDate(first, second, third) : undefined,
    },
  };
}
