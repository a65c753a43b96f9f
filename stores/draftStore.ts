import { createStore, type StoreApi } from 'zustand/vanilla';

import { isEntryFields } from '@/data/journal/entrySchema';
import type { EntryFields } from '@/data/journal/types';
import { isRecord } from '@/data/json';
import type { StorageGateway } from '@/services/storage/gateway';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { Device } from '@/services/types';

import type { JournalStore } from './journalStore';
import { getFailedLoadState, type Loadable, LOADED, LOADING } from './loadStatus';

export const NEW_DRAFT_KEY_PREFIX = 'new:';

type Draft = {
  entryId: string;
  fields: EntryFields;
  /** Identifies what the form of a new entry was opened with. */
  prefillKey?: string;
};

type Drafts = Record<string, Draft>;

type DraftState = Loadable & {
  /** Keyed by `entryId`, after `NEW_DRAFT_KEY_PREFIX` if the entry does not exist yet. */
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
  /** The stored form of each loaded new draft that is still unchanged, by its key in memory. */
  const storedOrigins = new Map<string, { key: string; entryId: string }>();

  const store = createStore<DraftState>(() => ({
    ...LOADING,
    drafts: {},
    load: () => enqueue(loadDrafts),
    saveDraft: changeDraft,
    discardDraft: (key) => changeDraft(key, null),
  }));

  /**
   * Gives each new draft in `stored` a fresh `entryId`. The process or tab that wrote the draft may
   * save it too, and under the same id a different beer typed here would overwrite that entry.
   */
  function addStoredDrafts(drafts: Drafts, stored: Drafts): Drafts {
    const result = { ...drafts };
    const loadedKeys = [...storedOrigins.values()].map((origin) => origin.key);
    for (const [key, draft] of Object.entries(stored)) {
      if (key in drafts || loadedKeys.includes(key)) continue;
      if (key.startsWith(NEW_DRAFT_KEY_PREFIX)) {
        const entryId = device.createUuid();
        result[NEW_DRAFT_KEY_PREFIX + entryId] = { ...draft, entryId };
        storedOrigins.set(NEW_DRAFT_KEY_PREFIX + entryId, { key, entryId: draft.entryId });
      } else {
        result[key] = draft;
      }
    }
    return result;
  }

  async function loadDrafts(): Promise<void> {
    const { clearCount } = journal.getState();
    try {
      const stored = applyChanges((await record.read()) ?? {}, unsavedChanges);
      if (journal.getState().clearCount !== clearCount) return;

      store.setState({ drafts: addStoredDrafts(store.getState().drafts, stored), ...LOADED });
      discardSavedNewDrafts();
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
    const origin = storedOrigins.get(key);
    if (origin) unsavedChanges.set(origin.key, null);
    storedOrigins.delete(key);
    unsavedChanges.set(key, draft);
    store.setState(({ drafts }) => ({ drafts: applyChanges(drafts, unsavedChanges) }));
    queuedWrite ??= enqueue(writeChanges);
    return queuedWrite;
  }

  /** Completes a save that was interrupted between storing the entry and discarding its draft. */
  function discardSavedNewDrafts(): void {
    for (const [key, { entryId }] of storedOrigins) {
      if (journal.getState().entries.some((entry) => entry.id === entryId)) {
        changeDraft(key, null).catch(() => undefined);
      }
    }
  }

  journal.subscribe((state, previous) => {
    if (state.clearCount !== previous.clearCount) {
      unsavedChanges.clear();
      storedOrigins.clear();
      store.setState({ drafts: {}, ...LOADED });
    } else if (state.status !== previous.status) {
      discardSavedNewDrafts();
    }
  });

  return store;
}
