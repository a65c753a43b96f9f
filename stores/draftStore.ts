import { createStore, type StoreApi } from 'zustand/vanilla';

import { isEntryFields } from '@/data/journal/entrySchema';
import type { EntryFields } from '@/data/journal/types';
import { isRecord } from '@/data/json';
import type { StorageGateway } from '@/services/storage/gateway';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { Device } from '@/services/types';

import type { JournalStore } from './journalStore';
import { getFailedLoadState, type Loadable, LOADED, LOADING } from './loadStatus';

const NEW_DRAFT_KEY = 'new';

export type Draft = { entryId: string; fields: EntryFields };

type Drafts = Record<string, Draft>;

export type DraftState = Loadable & {
  /** Keyed by `'new'` or by the id of the entry being edited. */
  drafts: Drafts;
  /** Applies at once. If the write rejects, the draft stays in memory and the next write has it. */
  saveDraft(key: string, draft: Draft): Promise<void>;
  discardDraft(key: string): Promise<void>;
};

type Dependencies = { gateway: StorageGateway; journal: JournalStore; device: Device };

function isDraft(value: unknown): value is Draft {
  return isRecord(value) && typeof value.entryId === 'string' && isEntryFields(value.fields);
}

function parseDrafts(data: unknown): Drafts | null {
  return isRecord(data) && Object.values(data).every(isDraft) ? (data as Drafts) : null;
}

/** A null value in `changes` discards the draft. */
function applyChanges(drafts: Drafts, changes: ReadonlyMap<string, Draft | null>): Drafts {
  const result = { ...drafts };
  for (const [key, draft] of changes) {
    if (draft) result[key] = draft;
    else delete result[key];
  }
  return result;
}

export function createDraftStore({ gateway, journal, device }: Dependencies): StoreApi<DraftState> {
  const record = gateway.createRecord({ name: 'drafts', scope: 'journal', parse: parseDrafts });
  const enqueue = createTaskQueue();
  const unsavedChanges = new Map<string, Draft | null>();
  /** The write that has not started yet. Every change made until it starts shares it. */
  let queuedWrite: Promise<void> | null = null;
  /** The `entryId` that the `'new'` draft has in storage. */
  let storedNewEntryId: string | null = null;

  const store = createStore<DraftState>(() => ({
    ...LOADING,
    drafts: {},
    load: () => enqueue(loadDrafts),
    saveDraft: changeDraft,
    discardDraft: (key) => changeDraft(key, null),
  }));

  async function loadDrafts(): Promise<void> {
    const { clearCount } = journal.getState();
    try {
      const stored = applyChanges((await record.read()) ?? {}, unsavedChanges);
      if (journal.getState().clearCount !== clearCount) return;

      const { drafts } = store.getState();
      const newDraft = stored[NEW_DRAFT_KEY];
      if (newDraft && !drafts[NEW_DRAFT_KEY]) {
        // The process or tab that wrote this draft may have saved it too. Under the same id, a
        // different beer typed into it here would overwrite that entry.
        storedNewEntryId = newDraft.entryId;
        stored[NEW_DRAFT_KEY] = { ...newDraft, entryId: device.createUuid() };
      }
      store.setState({ drafts: { ...stored, ...drafts }, ...LOADED });
      discardSavedNewDraft();
    } catch (error) {
      store.setState(getFailedLoadState(store.getState(), error));
    }
  }

  async function writeChanges(): Promise<void> {
    queuedWrite = null;
    let writtenChanges = new Map<string, Draft | null>();
    await record.update((stored) => {
      // Copied here, not earlier: a clear queued ahead of this write empties `unsavedChanges`.
      writtenChanges = new Map(unsavedChanges);
      return applyChanges(stored ?? {}, writtenChanges);
    });
    for (const [key, draft] of writtenChanges) {
      if (unsavedChanges.get(key) === draft) unsavedChanges.delete(key);
    }
  }

  function changeDraft(key: string, draft: Draft | null): Promise<void> {
    if (key === NEW_DRAFT_KEY) storedNewEntryId = draft?.entryId ?? null;
    unsavedChanges.set(key, draft);
    store.setState(({ drafts }) => ({ drafts: applyChanges(drafts, unsavedChanges) }));
    queuedWrite ??= enqueue(writeChanges);
    return queuedWrite;
  }

  /** Completes a save that was interrupted between storing the entry and discarding its draft. */
  function discardSavedNewDraft(): void {
    const draft = store.getState().drafts[NEW_DRAFT_KEY];
    if (draft && journal.getState().entries.some((entry) => entry.id === storedNewEntryId)) {
      changeDraft(NEW_DRAFT_KEY, null).catch(() => undefined);
    }
  }

  journal.subscribe((state, previous) => {
    if (state.clearCount !== previous.clearCount) {
      unsavedChanges.clear();
      store.setState({ drafts: {}, ...LOADED });
    } else if (state.status !== previous.status) {
      discardSavedNewDraft();
    }
  });

  return store;
}
