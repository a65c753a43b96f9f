import { isTimestamp } from '@/data/journal/entrySchema';
import { isRecord } from '@/data/json';

import { createStamps, EMPTY_PASSPORT, type Passport } from './stamps';

/** Reads an invalid stamp or page date as unset; `reconcilePassport` then derives it again. */
export function parsePassport(data: unknown): Passport | null {
  if (!isRecord(data)) return null;
  const { stamps, page } = data;
  if (!isRecord(stamps)) return null;

  const completedAt = isRecord(page) && isTimestamp(page.completedAt) ? page.completedAt : null;
  return {
    stamps: createStamps((familyId) => {
      const stamp = stamps[familyId];
      if (!isRecord(stamp) || !isTimestamp(stamp.earnedAt)) return EMPTY_PASSPORT.stamps[familyId];
      const firstEntryId = typeof stamp.firstEntryId === 'string' ? stamp.firstEntryId : null;
      return { familyId, earnedAt: stamp.earnedAt, firstEntryId };
    }),
    page: { page: 1, completedAt },
    isCompletionSeen: completedAt !== null && data.isCompletionSeen === true,
  };
}
