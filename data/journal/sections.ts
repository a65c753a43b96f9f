import type { LocalDate } from '@/data/dates';

import type { TastingEntry } from './types';

export type JournalItem =
  | { type: 'month'; key: string; date: LocalDate }
  | { type: 'rating'; key: string; rating: number | null }
  | { type: 'entry'; key: string; entry: TastingEntry };

/** Inserts a heading before each run of `entries` that shares a month or a rating. */
export function insertHeadings(
  entries: readonly TastingEntry[],
  headingType: 'month' | 'rating',
): JournalItem[] {
  const items: JournalItem[] = [];
  let previousHeadingKey = '';
  for (const entry of entries) {
    const heading: JournalItem =
      headingType === 'month'
        ? { type: 'month', key: `month:${entry.date.slice(0, 7)}`, date: entry.date }
        : { type: 'rating', key: `rating:${entry.rating}`, rating: entry.rating };
    if (heading.key !== previousHeadingKey) items.push(heading);
    previousHeadingKey = heading.key;
    items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
