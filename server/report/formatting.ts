import { format } from 'date-fns/format';
import pluralize from 'pluralize';

import { type LocalDate, parseLocalDate } from '@/data/dates';

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${pluralize(noun, count)}`;
}

/** Returns a dash when `total` is 0, where a percentage is undefined. */
export function formatPercent(count: number, total: number): string {
  if (total === 0) return '–';
  const percent = (100 * count) / total;
  return percent > 0 && percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}

export function formatDate(date: LocalDate, pattern = 'MMM d, yyyy'): string {
  return format(parseLocalDate(date), pattern);
}
