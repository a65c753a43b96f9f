import { toLocalDate, type Timestamp } from '@/data/dates';
import { formatDate } from '@/i18n/format';

/** Returns the date of `timestamp` in the device's time zone, such as "Jan 8, 2027". */
export function formatStampDate(timestamp: Timestamp): string {
  return formatDate(toLocalDate(new Date(timestamp)), 'dayYear');
}
