import { createStore, type StoreApi } from 'zustand/vanilla';

import { GUIDE_LIMITS } from '@/data/guide/contract';
import {
  appendMessages,
  failPendingMessages,
  parseMessages,
  type GuideMessage,
} from '@/data/guide/thread';
import { truncateCodePoints } from '@/data/text';
import type { StorageGateway } from '@/services/storage/gateway';

import type { JournalStore } from './journalStore';
import { getFailedLoadState, type Loadable, LOADED, LOADING } from './loadStatus';
import type { SnackbarStore } from './snackbarStore';

/** Changes apply at once. A failed write is shown in the snackbar and the change stays in memory. */
type GuideThreadState = Loadable & {
  /** Oldest first. */
  messages: readonly GuideMessage[];
  draft: string;
  setDraft(text: string): void;
  addMessages(messages: readonly GuideMessage[]): void;
  removeMessage(messageId: string): void;
};

export type GuideThreadStore = StoreApi<GuideThreadState>;

type Dependencies = { gateway: StorageGateway; journal: JournalStore; snackbar: SnackbarStore };

export function createGuideThreadStore({
  gateway,
  journal,
  snackbar,
}: Dependencies): GuideThreadStore {
  const { showStorageError } = snackbar.getState();
  const threadRecord = gateway.createRecord({
    name: 'guide-thread',
    scope: 'journal',
    parse: parseMessages,
  });
  const draftRecord = gateway.createRecord({
    name: 'guide-draft',
    scope: 'journal',
    parse: (data) => (typeof data === 'string' ? data : null),
  });

  const store = createStore<GuideThreadState>(() => ({
    ...LOADING,
    messages: [],
    draft: '',
    load: loadThread,
    setDraft,
    addMessages: (added) => changeMessages((messages) => appendMessages(messages, added)),
    removeMessage: (messageId) =>
      changeMessages((messages) => messages.filter(({ id }) => id !== messageId)),
  }));

  async function loadThread(): Promise<void> {
    try {
      const [messages, draft] = await Promise.all([threadRecord.read(), draftRecord.read()]);
      // After an earlier load or a clear, the state in memory is newer than what was read.
      if (store.getState().status === 'loaded') return;
      store.setState({
        messages: failPendingMessages(messages ?? []),
        draft: draft ?? '',
        ...LOADED,
      });
    } catch (error) {
      store.setState(getFailedLoadState(store.getState(), error));
    }
  }

  function setDraft(text: string): void {
    store.setState({ draft: truncateCodePoints(text, GUIDE_LIMITS.textLength) });
    // The draft is read when the write runs, so one queued behind a clear stores an empty draft.
    draftRecord.update(() => store.getState().draft).catch(showStorageError);
  }

  /** Applies `transform` to the stored messages too, which may include another browser tab's. */
  function changeMessages(transform: (messages: readonly GuideMessage[]) => GuideMessage[]): void {
    const { clearCount } = journal.getState();
    store.setState(({ messages }) => ({ messages: transform(messages) }));
    threadRecord
      .update((stored) =>
        journal.getState().clearCount === clearCount ? transform(stored ?? []) : [],
      )
      .catch(showStorageError);
  }

  journal.subscribe((state, previous) => {
    if (state.clearCount !== previous.clearCount) {
      store.setState({ messages: [], draft: '', ...LOADED });
    }
  });

  return store;
}
