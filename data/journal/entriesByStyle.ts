import type { TastingEntry } from './types';

type EntriesByStyle = ReadonlyMap<string, readonly TastingEntry[]>;

const groupsByEntries = new WeakMap<readonly TastingEntry[], EntriesByStyle>();

/** Groups `entries` by `styleId`, keeping their order. Memoized, since several screens share it. */
export function groupEntriesByStyle(entries: readonly TastingEntry[]): EntriesByStyle {
  const cachedGroups = groupsByEntries.get(entries);
  if (cachedGroups) return cachedGroups;

  const groups = new Map<string, TastingEntry[]>();
  for (const entry of entries) {
    if (entry.styleId === null) continue;
    const group = groups.get(entry.styleId);
    if (group) group.push(entry);
    else groups.set(entry.styleId, [entry]);
  }
  groupsByEntries.set(entries, groups);
  return groups;
}
