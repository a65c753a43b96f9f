import type { FamilyId } from '@/content/families';
import type { TrackEvent } from '@/data/analytics/eventCatalog';
import { findStyle } from '@/data/catalog';
import type { TastingEntry } from '@/data/journal/types';
import { countEarnedStamps, type Passport } from '@/data/passport/stamps';

import type { MergeResult } from './journalTypes';
import type { SettingsStore } from './settingsStore';

export function createJournalEvents(settings: SettingsStore, track: TrackEvent) {
  /** `previous` is the entry before the save, and is `entry` itself if nothing changed. */
  function trackSave(entry: TastingEntry, previous: TastingEntry | undefined): void {
    if (entry === previous) return;
    // A stored `styleId` can be any text from a backup, so only catalog ids are sent.
    const styleId = findStyle(entry.styleId)?.id ?? null;
    const hasNote = entry.note !== '';
    if (previous) track('entry_edited', { styleId });
    else track('entry_saved', { styleId, hasNote });

    const { analyticsEnabled, contentAnalyticsEnabled } = settings.getState();
    const hasNewNote = hasNote && entry.note !== previous?.note.trim();
    if (hasNewNote && analyticsEnabled && contentAnalyticsEnabled) {
      track('note_shared', { styleId, note: entry.note });
    }
  }

  /** `passport` already includes `earnedFamilyIds`. Each event has the count that it reached. */
  function trackStamps(earnedFamilyIds: readonly FamilyId[], passport: Passport): void {
    const previousCount = countEarnedStamps(passport) - earnedFamilyIds.length;
    earnedFamilyIds.forEach((familyId, index) => {
      track('stamp_earned', { familyId, stampCount: previousCount + index + 1 });
    });
  }

  function trackRestore({ addedCount, updatedCount, errorCode }: MergeResult): void {
    if (errorCode === null || addedCount + updatedCount > 0) {
      track('backup_restored', { addedCount, updatedCount });
    }
  }

  return { trackSave, trackStamps, trackRestore };
}
