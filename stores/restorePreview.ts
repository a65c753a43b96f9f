import type { Bookmark } from '@/data/bookmarks';
import type { TastingEntry } from '@/data/journal/types';
import { getEarnedFamilyIds, mergePassports } from '@/data/passport/stamps';
import type { TemperatureUnit } from '@/data/settings';
import type { Backup } from '@/services/backup/backupFormat';

type RestorePreview = {
  /** The entries that are missing from the journal or newer than its version. */
  changedEntries: TastingEntry[];
  /** How many of `changedEntries` replace an older version. */
  updatedCount: number;
  newBookmarks: Bookmark[];
  /** Null if the unit stays as it is. */
  newTempUnit: TemperatureUnit | null;
  hasEarlierStampDates: boolean;
};

/** Computes what restoring `backup` would change in `current`. */
export function previewRestore(backup: Backup, current: Backup): RestorePreview {
  const updatedAtById = new Map(current.entries.map(({ id, updatedAt }) => [id, updatedAt]));
  const changedEntries = backup.entries.filter(
    ({ id, updatedAt }) => updatedAt > (updatedAtById.get(id) ?? ''),
  );
  const bookmarkedIds = new Set(current.bookmarks.map(({ styleId }) => styleId));
  const mergedStamps = mergePassports(current.passport, backup.passport).stamps;

  return {
    changedEntries,
    updatedCount: changedEntries.filter(({ id }) => updatedAtById.has(id)).length,
    newBookmarks: backup.bookmarks.filter(({ styleId }) => !bookmarkedIds.has(styleId)),
    newTempUnit: backup.tempUnit === current.tempUnit ? null : backup.tempUnit,
    hasEarlierStampDates: getEarnedFamilyIds(current.passport).some(
      (familyId) => mergedStamps[familyId].earnedAt !== current.passport.stamps[familyId].earnedAt,
    ),
  };
}
