import type { EntryFields, TastingEntry } from './types';
import { hasSameFields, trimEntryFields } from './validation';

/** Returns the entry that saving `fields` produces, or `previous` itself if nothing changes. */
export function applyEntryFields(
  previous: TastingEntry | undefined,
  { id, fields, now }: { id: string; fields: EntryFields; now: Date },
): TastingEntry {
  const trimmed = trimEntryFields(fields);
  if (!previous) {
    return { id, ...trimmed, createdAt: now.toISOString(), updatedAt: now.toISOString() };
  }
  if (hasSameFields(previous, trimmed)) return previous;

  // `updatedAt` must increase even if the clock was set back, or an old backup would win a merge.
  const updatedTime = Math.max(now.getTime(), Date.parse(previous.updatedAt) + 1);
  return { ...previous, ...trimmed, updatedAt: new Date(updatedTime).toISOString() };
}

/** Returns `next` with unchanged entries taken from `previous`, or `previous` if all are. */
export function reuseUnchangedEntries(
  previous: readonly TastingEntry[],
  next: readonly TastingEntry[],
): readonly TastingEntry[] {
  if (previous.length === 0 && next.length > 0) return next;
  const previousById = new Map(previous.map((entry) => [entry.id, entry]));
  const entries = next.map((entry) => {
    const candidate = previousById.get(entry.id);
    const isUnchanged =
      candidate?.updatedAt === entry.updatedAt &&
      candidate.createdAt === entry.createdAt &&
      hasSameFields(candidate, entry);
    return isUnchanged ? candidate : entry;
  });
  const isSameList =
    entries.length === previous.length &&
    entries.every((entry, index) => entry === previous[index]);
  return isSameList ? previous : entries;
}
