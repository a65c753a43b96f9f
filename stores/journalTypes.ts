import type { FamilyId } from '@/content/families';
import type { EntryFields, TastingEntry } from '@/data/journal/types';
import type { Passport } from '@/data/passport/stamps';
import type { MergeCounts, ProgressListener } from '@/services/storage/mergeIntoShards';
import type { StorageErrorCode } from '@/services/storage/StorageError';

import type { Loadable } from './loadStatus';

export type SaveResult = { entry: TastingEntry; earnedFamilyIds: FamilyId[] };

/** What `undoDeletions` needs to reverse one delete. */
export type Deletion = {
  /** Null if the entry was already gone. */
  entry: TastingEntry | null;
  /** The passport before the delete. */
  passport: Passport;
  clearCount: number;
};

export type MergeOptions = {
  onProgress?: ProgressListener;
  /** The saved stamp and page dates. Present for a restore and absent for an import. */
  passport?: Passport;
};

export type MergeResult = MergeCounts & {
  earnedFamilyIds: FamilyId[];
  /** Why the merge stopped early. The counts cover the entries handled until then. */
  errorCode: StorageErrorCode | null;
};

/** Actions run one at a time, in call order. A failed write rejects with a `StorageError`. */
export type JournalState = Loadable & {
  /** Newest first. An unchanged entry keeps its object identity. */
  entries: readonly TastingEntry[];
  passport: Passport;
  /** The number of invalid entries and unusable values that the last load set aside. */
  damagedCount: number;
  /** True from `acknowledgeDamage` until `damagedCount` changes. */
  isDamageAcknowledged: boolean;
  /** Increases with each clear, so that other stores can drop their journal-scoped state. */
  clearCount: number;
  /** Creates or updates the entry `id`. `fields` must have passed `validateEntryFields`. */
  saveEntry(id: string, fields: EntryFields): Promise<SaveResult>;
  deleteEntry(id: string): Promise<Deletion>;
  /** Takes `deletions` oldest first. After a rejection, calling it again restores the rest. */
  undoDeletions(deletions: readonly Deletion[]): Promise<void>;
  /** Merges by id, the newer `updatedAt` winning. Storage failures resolve with an `errorCode`. */
  mergeEntries(entries: readonly TastingEntry[], options?: MergeOptions): Promise<MergeResult>;
  clearJournal(): Promise<void>;
  /** Never rejects. */
  markCompletionSeen(): Promise<void>;
  acknowledgeDamage(): Promise<void>;
  /** Resolves to the JSON text of everything that `damagedCount` counts. */
  exportDamagedData(): Promise<string>;
};
