import { STYLE_IDS } from '@/content/styleIds';
import type { TastingEntry } from '@/data/journal/types';
import { truncateCodePoints } from '@/data/text';

import { GUIDE_LIMITS, type GuideJournalEntry, type GuideRequest } from './contract';

type RequestFields = Required<Omit<GuideRequest, 'entries' | 'styleIds'>>;

function selectRatedEntries(entries: readonly TastingEntry[]): GuideJournalEntry[] {
  const ratedEntries: GuideJournalEntry[] = [];
  for (const { beerName, styleId, rating, note } of entries) {
    if (ratedEntries.length === GUIDE_LIMITS.entryCount) break;
    if (rating === null) continue;
    ratedEntries.push({
      beerName,
      styleId,
      rating,
      note: truncateCodePoints(note, GUIDE_LIMITS.noteLength),
    });
  }
  return ratedEntries;
}

/** `journalEntries` must be sorted newest first. */
export function createGuidePayload(
  fields: RequestFields,
  journalEntries: readonly TastingEntry[],
): Required<GuideRequest> {
  return {
    ...fields,
    entries: fields.includeNotes ? selectRatedEntries(journalEntries) : [],
    styleIds: [...STYLE_IDS],
  };
}
