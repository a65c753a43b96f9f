import type { LocalDate } from '@/data/dates';

export function toUtcDate(date: Date): LocalDate {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
