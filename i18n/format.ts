import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

import type { Style } from '@/content/types';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/data/dates';
import type { TemperatureUnit } from '@/data/settings';
import { getServingTemperatureRange, type Metric, type NumberRange } from '@/data/styleMetrics';

import { t } from '.';

const DATE_PATTERNS = {
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  day: 'MMM d',
  dayYear: 'MMM d, yyyy',
};

export function formatDate(date: LocalDate, patternName: keyof typeof DATE_PATTERNS): string {
  return format(parseLocalDate(date), DATE_PATTERNS[patternName]);
}

function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns "Today", "Yesterday", "Jan 3" or, in another year, "Dec 28, 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('common.today');
  if (date === addLocalDays(today, -1)) return t('common.yesterday');
  return formatDate(date, isSameYear(date, today) ? 'day' : 'dayYear');
}

/** Returns "May" for the most recent May, and "May 2025" for an earlier one. */
export function formatRelativeMonth(date: LocalDate, today: LocalDate): string {
  const ageInMonths = differenceInCalendarMonths(parseLocalDate(today), parseLocalDate(date));
  return formatDate(date, ageInMonths < 12 ? 'month' : 'monthYear');
}

function formatRange({ min, max }: NumberRange): string {
  return min === max ? String(min) : `${min}–${max}`;
}

/** Returns a range with its unit, such as "6–7.6%" or "15–25 IBU". */
export function formatMetricRange(metric: Metric, range: NumberRange): string {
  return t(`styles.metrics.${metric}.value`, { value: formatRange(range) });
}

export function formatServingTemperature(style: Style, unit: TemperatureUnit): string {
  return `${formatRange(getServingTemperatureRange(style, unit))} °${unit}`;
}

export function formatRating(rating: number | null): string {
  return rating === null ? t('common.rating.none') : t('common.rating.value', { rating });
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins lowercase `items` with commas and capitalizes the first. */
export function formatList(items: readonly string[]): string {
  return capitalizeText(items.join(', '));
}
