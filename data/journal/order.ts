import type { TastingEntry } from './types';

/** Orders by tasting date, then `createdAt`, newest first. The id makes the order total. */
export function compareNewestFirst(first: TastingEntry, second: TastingEntry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  if (first.id !== second.id) return first.id < second.id ? 1 : -1;
  return 0;
}

/** Adds or replaces `changedEntries` by id in `sortedEntries`, without sorting the whole list. */
export function upsertSortedEntries(
  sortedEntries: readonly TastingEntry[],
  changedEntries: readonly TastingEntry[],
): TastingEntry[] {
  const changedById = new Map(changedEntries.map((entry) => [entry.id, entry]));
  const insertions = [...changedById.values()].sort(compareNewestFirst);
  const result: TastingEntry[] = [];
  let insertionIndex = 0;

  for (const entry of sortedEntries) {
    if (changedById.has(entry.id)) continue;
    let insertion = insertions[insertionIndex];
    while (insertion && compareNewestFirst(insertion, entry) < 0) {
      result.push(insertion);
      insertionIndex += 1;
      insertion = insertions[insertionIndex];
    }
    result.push(entry);
  }
  return result.concat(insertions.slice(insertionIndex));
}
