import type { TastingEntry } from './types';

export type HeadingType = 'month' | 'rating';

/** Starts a run of entries that share the month or the rating of `firstEntry`. */
type Heading = { id: string; firstEntry: TastingEntry };

export function insertHeadings(
  entries: readonly TastingEntry[],
  headingType: HeadingType,
): (Heading | TastingEntry)[] {
  const items: (Heading | TastingEntry)[] = [];
  let previousValue: string | number | null | undefined;
  for (const entry of entries) {
    const value = headingType === 'month' ? entry.date.slice(0, 7) : entry.rating;
    if (value !== previousValue) items.push({ id: `${headingType}:${value}`, firstEntry: entry });
    previousValue = value;
    items.push(entry);
  }
  return items;
}
