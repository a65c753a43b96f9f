import { FAMILY_IDS, type FamilyId } from '@/content/families';
import { findStyle } from '@/data/catalog';
import { parseLocalDate, type Timestamp } from '@/data/dates';
import type { TastingEntry } from '@/data/journal/types';

export type Stamp = { familyId: FamilyId; earnedAt: Timestamp | null; firstEntryId: string | null };

export type Passport = {
  stamps: Record<FamilyId, Stamp>;
  page: { page: 1; completedAt: Timestamp | null };
  /** Whether the animation of the current completion has played. */
  isCompletionSeen: boolean;
};

/** Returns `earnedAt` for a new stamp, given the earliest tasting of its family. */
type GetEarnedAt = (firstEntry: TastingEntry) => Timestamp;

export function createStamps(createStamp: (familyId: FamilyId) => Stamp): Passport['stamps'] {
  const pairs = FAMILY_IDS.map((familyId) => [familyId, createStamp(familyId)]);
  return Object.fromEntries(pairs) as Passport['stamps'];
}

function createLockedStamp(familyId: FamilyId): Stamp {
  return { familyId, earnedAt: null, firstEntryId: null };
}

export const EMPTY_PASSPORT: Passport = {
  stamps: createStamps(createLockedStamp),
  page: { page: 1, completedAt: null },
  isCompletionSeen: false,
};

export function getEarnedFamilyIds(passport: Passport): FamilyId[] {
  return FAMILY_IDS.filter((familyId) => passport.stamps[familyId].earnedAt !== null);
}

export function countEarnedStamps(passport: Passport): number {
  return getEarnedFamilyIds(passport).length;
}

export function isSameStamp(first: Stamp, second: Stamp): boolean {
  return first.earnedAt === second.earnedAt && first.firstEntryId === second.firstEntryId;
}

export function isSameCompletion(first: Passport, second: Passport): boolean {
  return (
    first.page.completedAt === second.page.completedAt &&
    first.isCompletionSeen === second.isCompletionSeen
  );
}

export function isSamePassport(first: Passport, second: Passport): boolean {
  return (
    isSameCompletion(first, second) &&
    FAMILY_IDS.every((familyId) => isSameStamp(first.stamps[familyId], second.stamps[familyId]))
  );
}

/** Local noon of the tasting date, which shows as that date up to 12 time zones away. */
export function getTastingTimestamp(entry: TastingEntry): Timestamp {
  const date = parseLocalDate(entry.date);
  date.setHours(12);
  return date.toISOString();
}

/** Reconstructs the date of a stamp that was never stored, such as after a crash. */
function inferEarnedAt(entry: TastingEntry): Timestamp {
  return entry.imported ? getTastingTimestamp(entry) : entry.createdAt;
}

function reconcileStamp(
  { familyId, earnedAt, firstEntryId }: Stamp,
  entries: readonly TastingEntry[],
  getEarnedAt: GetEarnedAt,
): Stamp {
  const isInFamily = (entry: TastingEntry) => findStyle(entry.styleId)?.familyId === familyId;
  const earliest = entries.findLast(isInFamily);
  if (!earliest) return createLockedStamp(familyId);
  if (earnedAt === null)
    return { familyId, earnedAt: getEarnedAt(earliest), firstEntryId: earliest.id };

  const firstEntry = entries.findLast((entry) => entry.id === firstEntryId && isInFamily(entry));
  return { familyId, earnedAt, firstEntryId: (firstEntry ?? earliest).id };
}

/**
 * Makes `passport` agree with `entries`, which are newest first: a stamp is earned exactly while
 * its family has an entry, and the page is complete exactly while every stamp is earned. Existing
 * dates are kept. Returns `passport` itself if nothing changes.
 */
export function reconcilePassport(
  passport: Passport,
  entries: readonly TastingEntry[],
  getEarnedAt: GetEarnedAt = inferEarnedAt,
): Passport {
  const stamps = createStamps((familyId) =>
    reconcileStamp(passport.stamps[familyId], entries, getEarnedAt),
  );

  const earnedTimes = FAMILY_IDS.flatMap((familyId) => stamps[familyId].earnedAt ?? []).sort();
  const isComplete = earnedTimes.length === FAMILY_IDS.length;
  const completedAt = isComplete ? (passport.page.completedAt ?? earnedTimes.at(-1) ?? null) : null;
  const reconciled: Passport = {
    stamps,
    page: { page: 1, completedAt },
    isCompletionSeen: isComplete && passport.isCompletionSeen,
  };
  return isSamePassport(passport, reconciled) ? passport : reconciled;
}

function isSavedDatePreferred(current: Timestamp | null, saved: Timestamp | null): boolean {
  return saved !== null && (current === null || saved <= current);
}

/** Restores the dates in `saved`, from a backup or an undo, unless `current` has earlier ones. */
export function mergePassports(current: Passport, saved: Passport): Passport {
  return {
    stamps: createStamps((familyId) =>
      isSavedDatePreferred(current.stamps[familyId].earnedAt, saved.stamps[familyId].earnedAt)
        ? saved.stamps[familyId]
        : current.stamps[familyId],
    ),
    page: isSavedDatePreferred(current.page.completedAt, saved.page.completedAt)
      ? saved.page
      : current.page,
    isCompletionSeen: current.isCompletionSeen || saved.isCompletionSeen,
  };
}
