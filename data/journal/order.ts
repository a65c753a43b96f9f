import type { TastingEntry } from './types';

/** Orders by tasting date, then `createdAt`, newest first. The id makes the order total. */
export function compareNewestFirst(first: TastingEntry, second: TastingEntry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  if (first.id !== second.id) return first.id < second.id ? 1 : -1;
  return 0;
}

/** Adds `entry` to `sortedEntries`, or replaces the one with its id, without sorting again. */
export function upsertEntry(
  sortedEntries: readonly TastingEntry[],
  entry: TastingEntry,
): TastingEntry[] {
  const result = sortedEntries.filter((other) => other.id !== entry.id);
  const olderIndex = result.findIndex((other) => compareNewestFirst(entry, other) < 0);
  result.splice(olderIndex === -1 ? result.length : olderIndex, 0, entry);
  return result;
}

/** Returns `entries` with `changedEntries` added or replaced by id, newest first. */
export function upsertEntries(
  entries: readonly TastingEntry[],
  changedEntries: readonly TastingEntry[],
): TastingEntry[] {
  const changedById = new Map(changedEntries.map((entry) => [entry.id, entry]));
  const otherEntries = entries.filter((entry) => !changedById.has(entry.id));
  return [...otherEntries, ...changedById.values()].sort(compareNewestFirst);
}
