import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FamilyId } from '@/content/families';
import type { TrackEvent } from '@/data/analytics/eventCatalog';
import { assertValidEntry, sanitizeEntry } from '@/data/journal/entrySchema';
import { compareNewestFirst, upsertEntries, upsertEntry } from '@/data/journal/order';
import { applyEntryFields, reuseUnchangedEntries } from '@/data/journal/revisions';
import type { EntryFields, TastingEntry } from '@/data/journal/types';
import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import {
  EMPTY_PASSPORT,
  getEarnedFamilyIds,
  getTastingTimestamp,
  mergePassports,
  type Passport,
  reconcilePassport,
} from '@/data/passport/stamps';
import type { StorageGateway } from '@/services/storage/gateway';
import { mergeIntoShards } from '@/services/storage/mergeIntoShards';
import { createPassportRecord } from '@/services/storage/passportRecord';
import { readJournal } from '@/services/storage/readJournal';
import { getShardKey, updateShard } from '@/services/storage/shards';
import { StorageError, type StorageErrorCode } from '@/services/storage/StorageError';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { Clock } from '@/services/types';

import { createJournalEvents } from './journalEvents';
import type { Deletion, JournalState, MergeOptions, MergeResult, SaveResult } from './journalTypes';
import { getFailedLoadState, LOADED, LOADING } from './loadStatus';
import type { SettingsStore } from './settingsStore';

export type { Deletion, JournalState };

export type JournalStore = StoreApi<JournalState>;

type Dependencies = {
  gateway: StorageGateway;
  settings: SettingsStore;
  clock: Clock;
  track: TrackEvent;
};

const EMPTY_JOURNAL = {
  entries: [],
  passport: EMPTY_PASSPORT,
  damagedCount: 0,
  isDamageAcknowledged: false,
};

function createRefusedMerge(errorCode: StorageErrorCode): MergeResult {
  return { addedCount: 0, updatedCount: 0, unchangedCount: 0, earnedFamilyIds: [], errorCode };
}

export function createJournalStore(dependencies: Dependencies): JournalStore {
  const { gateway, settings, clock, track } = dependencies;
  const passportRecord = createPassportRecord(gateway);
  const acknowledgedDamageRecord = gateway.createRecord({
    name: 'acknowledged-damage-count',
    scope: 'journal',
    parse: (data) => (typeof data === 'number' ? data : null),
  });
  const events = createJournalEvents(settings, track);
  const enqueue = createTaskQueue();

  const store = createStore<JournalState>(() => ({
    ...LOADING,
    ...EMPTY_JOURNAL,
    clearCount: 0,
    load: () => enqueue(loadJournal),
    saveEntry: (id, fields) => enqueue(() => saveEntry(id, fields)),
    deleteEntry: (id) => enqueue(() => deleteEntry(id)),
    undoDeletions: (deletions) => enqueue(() => undoDeletions(deletions)),
    mergeEntries: (entries, options = {}) => enqueue(() => mergeEntries(entries, options)),
    clearJournal: () => enqueue(clearJournal),
    markCompletionSeen: () => enqueue(markCompletionSeen),
    acknowledgeDamage: () => enqueue(acknowledgeDamage),
    exportDamagedData: () => enqueue(exportDamagedData),
  }));
  const { getState, setState } = store;

  async function loadJournal(): Promise<void> {
    try {
      const stored = await readJournal(gateway);
      const storedPassport = await passportRecord.read();
      const sortedEntries = stored.entries.sort(compareNewestFirst);
      const entries = reuseUnchangedEntries(getState().entries, sortedEntries);
      const passport = reconcilePassport(storedPassport, entries);
      const damagedCount = stored.damagedItems.length;
      if (damagedCount > getState().damagedCount) gateway.reportFault('damaged_data');
      // A stamp whose entries are unreadable for now keeps its stored date.
      if (damagedCount > 0) passportRecord.setBaseline(passport);
      const isDamageAcknowledged =
        damagedCount > 0 && damagedCount === (await acknowledgedDamageRecord.read());
      setState({ ...LOADED, entries, passport, damagedCount, isDamageAcknowledged });
    } catch (error) {
      setState(getFailedLoadState(getState(), error));
    }
  }

  /** Retries a failed load. A write may follow a failed read, since it re-reads its own key. */
  async function prepareWrite(): Promise<void> {
    if (getState().status !== 'loaded') await loadJournal();
    if (getState().errorCode === 'newer_version') {
      throw new StorageError('newer_version', 'The journal holds data of a newer format version');
    }
  }

  /** Publishes a change whose entries are already stored. Returns the families that it earned. */
  async function publishChange(
    entries: readonly TastingEntry[],
    passport: Passport,
  ): Promise<FamilyId[]> {
    if (getState().status !== 'loaded') {
      // The other entries are unknown, so `entries` and `passport` are incomplete.
      await loadJournal();
      return [];
    }
    const previousFamilyIds = getEarnedFamilyIds(getState().passport);
    setState({ entries, passport });
    await passportRecord.write(passport);
    return getEarnedFamilyIds(passport).filter((id) => !previousFamilyIds.includes(id));
  }

  async function saveEntry(id: string, fields: EntryFields): Promise<SaveResult> {
    await prepareWrite();
    const state = getState();
    const now = clock.now();

    const { entry, previous } = await updateShard(gateway, getShardKey(id), (entriesById) => {
      // The entry is only in memory if another tab deleted it during the edit.
      const previous = entriesById.get(id) ?? state.entries.find((other) => other.id === id);
      if (!previous && state.entries.length >= MAX_ENTRY_COUNT) {
        throw new StorageError('entry_limit', `The journal holds ${MAX_ENTRY_COUNT} entries`);
      }
      const entry = applyEntryFields(previous, { id, fields, now });
      assertValidEntry(entry);
      entriesById.set(id, entry);
      return { entry, previous };
    });

    const entries = upsertEntry(state.entries, entry);
    const passport = reconcilePassport(state.passport, entries, () => now.toISOString());
    const earnedFamilyIds = await publishChange(entries, passport);
    events.trackSave(entry, previous);
    events.trackStamps(earnedFamilyIds, passport);
    return { entry, earnedFamilyIds };
  }

  async function deleteEntry(id: string): Promise<Deletion> {
    await prepareWrite();
    const { entries, passport, clearCount } = getState();

    const entry = await updateShard(gateway, getShardKey(id), (entriesById) => {
      const stored = entriesById.get(id);
      entriesById.delete(id);
      return stored ?? entries.find((other) => other.id === id) ?? null;
    });

    const remainingEntries = entries.filter((other) => other.id !== id);
    await publishChange(remainingEntries, reconcilePassport(passport, remainingEntries));
    if (entry) track('entry_deleted', {});
    return { entry, passport, clearCount };
  }

  /** The shared part of an import, a restore and an undo. */
  async function applyMerge(
    incoming: readonly TastingEntry[],
    { passport: savedPassport, onProgress }: MergeOptions,
  ): Promise<MergeResult> {
    const state = getState();
    const newEntriesById = new Map(incoming.map((entry) => [entry.id, entry]));
    for (const { id } of state.entries) newEntriesById.delete(id);
    const newEntries = [...newEntriesById.values()];
    if (newEntries.length > 0 && state.entries.length + newEntries.length > MAX_ENTRY_COUNT) {
      return createRefusedMerge('entry_limit');
    }

    // The dates are stored first, so an interrupted merge does not derive them from a subset.
    const basePassport = savedPassport
      ? mergePassports(state.passport, savedPassport)
      : reconcilePassport(
          state.passport,
          upsertEntries(state.entries, newEntries),
          getTastingTimestamp,
        );
    await passportRecord.write(basePassport);
    const { storedEntries, ...result } = await mergeIntoShards(dependencies, incoming, onProgress);

    const mergedEntries = upsertEntries(state.entries, storedEntries);
    const entries = reuseUnchangedEntries(state.entries, mergedEntries);
    const getEarnedAt = savedPassport ? undefined : getTastingTimestamp;
    const passport = reconcilePassport(basePassport, entries, getEarnedAt);
    return { ...result, earnedFamilyIds: await publishChange(entries, passport) };
  }

  async function undoDeletions(deletions: readonly Deletion[]): Promise<void> {
    await prepareWrite();
    const undoable = deletions.filter(({ clearCount }) => clearCount === getState().clearCount);
    const entries = undoable.flatMap(({ entry }) => entry ?? []);
    if (entries.length === 0) return;

    const passport = undoable.map((deletion) => deletion.passport).reduceRight(mergePassports);
    const { errorCode } = await applyMerge(entries, { passport });
    if (errorCode) throw new StorageError(errorCode, `Undo of ${entries.length} deletions failed`);
    track('entry_delete_undone', {});
  }

  async function mergeEntries(
    entries: readonly TastingEntry[],
    options: MergeOptions,
  ): Promise<MergeResult> {
    entries.forEach(assertValidEntry);
    // The entry limit and the stamps depend on all stored entries, including another tab's.
    await loadJournal();
    const { errorCode } = getState();
    if (errorCode) return createRefusedMerge(errorCode);

    const result = await applyMerge(entries.map(sanitizeEntry), options);
    if (options.passport) events.trackRestore(result);
    events.trackStamps(result.earnedFamilyIds, getState().passport);
    return result;
  }

  async function clearJournal(): Promise<void> {
    await prepareWrite();
    await gateway.clearJournalScope(() => {
      passportRecord.setBaseline(EMPTY_PASSPORT);
      setState({ ...LOADED, ...EMPTY_JOURNAL, clearCount: getState().clearCount + 1 });
    });
    track('journal_cleared', {});
  }

  async function markCompletionSeen(): Promise<void> {
    const { entries, passport } = getState();
    if (passport.page.completedAt === null || passport.isCompletionSeen) return;
    await publishChange(entries, { ...passport, isCompletionSeen: true });
  }

  async function acknowledgeDamage(): Promise<void> {
    await acknowledgedDamageRecord.update(() => getState().damagedCount);
    setState({ isDamageAcknowledged: true });
  }

  async function exportDamagedData(): Promise<string> {
    const { damagedItems } = await readJournal(gateway);
    return JSON.stringify({ exportedAt: clock.now().toISOString(), damagedItems }, null, 2);
  }

  return store;
}
