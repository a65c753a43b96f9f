import { groupItems } from '@/data/lists';

import type { TastingEntry } from './types';

type EntriesByStyle = ReadonlyMap<string, readonly TastingEntry[]>;

const groupsByEntries = new WeakMap<readonly TastingEntry[], EntriesByStyle>();

/** Groups `entries` by `styleId`, keeping their order. Memoized, since several screens share it. */
export function groupEntriesByStyle(entries: readonly TastingEntry[]): EntriesByStyle {
  const cachedGroups = groupsByEntries.get(entries);
  if (cachedGroups) return cachedGroups;

  const groups = groupItems(entries, (entry) => entry.styleId);
  groupsByEntries.set(entries, groups);
  return groups;
}
