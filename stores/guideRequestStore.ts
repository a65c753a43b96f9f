import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackEvent } from '@/data/analytics/eventCatalog';
import { toLocalDate } from '@/data/dates';
import { createGuidePayload } from '@/data/guide/payload';
import { getRemainingCount } from '@/data/guide/quota';
import type { GuideMessage } from '@/data/guide/thread';
import { askGuide, type GuideResult } from '@/services/guide/askGuide';
import type { GuideClient, Services } from '@/services/types';

import type { GuideQuotaStore } from './guideQuotaStore';
import type { GuideThreadStore } from './guideThreadStore';
import type { JournalStore } from './journalStore';
import type { SettingsStore } from './settingsStore';

type Submission = { requestId: string; text: string; source: 'draft' | 'retry' };

type GuideRequestState = {
  isSending: boolean;
  /** The device is offline, or the last request could not reach the server. */
  isOffline: boolean;
  /** The submission that waits for an answer to the notes disclosure. */
  unconfirmedSubmission: Submission | null;
  sendDraft(): Promise<void>;
  retryMessage(message: GuideMessage): Promise<void>;
  answerDisclosure(includeNotes: boolean): Promise<void>;
  dismissDisclosure(): void;
  /** Keeps `isOffline` current until the returned function is called. */
  watchConnectivity(): () => void;
};

type Dependencies = {
  services: Pick<Services, 'guideClient' | 'connectivity' | 'clock' | 'device'>;
  guideThread: GuideThreadStore;
  guideQuota: GuideQuotaStore;
  journal: JournalStore;
  settings: SettingsStore;
  track: TrackEvent;
};

export function createGuideRequestStore(dependencies: Dependencies): StoreApi<GuideRequestState> {
  const { guideThread, guideQuota, journal, settings, track } = dependencies;
  const { guideClient, connectivity, clock, device } = dependencies.services;
  /** The server may have charged it before the connection dropped, so a resend reuses its id. */
  let restoredSubmission: Submission | null = null;
  let activeController: AbortController | null = null;

  const store = createStore<GuideRequestState>((set, get) => ({
    isSending: false,
    isOffline: false,
    unconfirmedSubmission: null,
    async sendDraft() {
      const text = guideThread.getState().draft.trim();
      const { quota } = guideQuota.getState();
      if (text === '' || getRemainingCount(quota, toLocalDate(clock.now())) === 0) return;
      const requestId =
        restoredSubmission?.text === text ? restoredSubmission.requestId : device.createUuid();
      await submitRequest({ requestId, text, source: 'draft' });
    },
    retryMessage: ({ id, text }) => submitRequest({ requestId: id, text, source: 'retry' }),
    async answerDisclosure(includeNotes) {
      const submission = get().unconfirmedSubmission;
      if (!submission) return;
      set({ unconfirmedSubmission: null });
      // If the write fails, the choice holds in memory and the next launch asks again.
      settings
        .getState()
        .updateSettings({ includeNotes, notesDisclosureSeen: true })
        .catch(() => undefined);
      await submitRequest(submission);
    },
    dismissDisclosure: () => set({ unconfirmedSubmission: null }),
    watchConnectivity() {
      void refreshOfflineState();
      return connectivity.subscribe((isOffline) => set({ isOffline }));
    },
  }));

  async function refreshOfflineState(): Promise<void> {
    store.setState({ isOffline: await connectivity.isOffline().catch(() => false) });
  }

  async function submitRequest(submission: Submission): Promise<void> {
    if (!guideClient || store.getState().isSending) return;
    store.setState({ isSending: true });
    try {
      await refreshOfflineState();
      if (journal.getState().status === 'loading') await journal.getState().load();

      const { includeNotes, notesDisclosureSeen } = settings.getState();
      if (store.getState().isOffline) {
        track('guide_asked', { outcome: 'offline', includeNotes });
      } else if (includeNotes && !notesDisclosureSeen) {
        store.setState({ unconfirmedSubmission: submission });
      } else {
        await sendRequest(guideClient, submission);
      }
    } finally {
      store.setState({ isSending: false });
    }
  }

  async function sendRequest(client: GuideClient, submission: Submission): Promise<void> {
    const { requestId, text } = submission;
    const { installId, includeNotes } = settings.getState();
    const { entries, clearCount } = journal.getState();
    const localDate = toLocalDate(clock.now());
    const payload = createGuidePayload(
      { installId, text, includeNotes, localDate, requestId },
      entries,
    );

    const { draft, addMessages, setDraft } = guideThread.getState();
    addMessages([createQuestion(submission, 'pending')]);
    if (submission.source === 'draft' && draft.trim() === text) setDraft('');
    if (restoredSubmission?.requestId === requestId) restoredSubmission = null;

    activeController = new AbortController();
    const result = await askGuide(client, payload, activeController);
    if (journal.getState().clearCount !== clearCount) return;

    if (result.remainingCount !== undefined) {
      guideQuota.getState().setRemainingCount(localDate, result.remainingCount);
    }
    if (result.outcome === 'offline') store.setState({ isOffline: true });
    applyResultToThread(submission, result);
    track('guide_asked', { outcome: result.outcome, includeNotes });
  }

  function applyResultToThread(submission: Submission, { outcome, reply }: GuideResult): void {
    const { draft, addMessages, removeMessage, setDraft } = guideThread.getState();
    // Restoring the text must not overwrite a newer draft.
    const canRestoreDraft = submission.source === 'draft' && draft === '';

    if (reply) {
      const question = createQuestion(submission, 'done');
      addMessages([question, { ...question, ...reply, id: device.createUuid(), role: 'guide' }]);
    } else if (canRestoreDraft && (outcome === 'offline' || outcome === 'limit_reached')) {
      restoredSubmission = submission;
      setDraft(submission.text);
      removeMessage(submission.requestId);
    } else {
      addMessages([createQuestion(submission, 'failed')]);
    }
  }

  function createQuestion(
    { requestId, text }: Submission,
    status: GuideMessage['status'],
  ): GuideMessage {
    const createdAt = clock.now().toISOString();
    return { id: requestId, role: 'user', text, recommendations: [], createdAt, status };
  }

  journal.subscribe((state, previous) => {
    if (state.clearCount === previous.clearCount) return;
    restoredSubmission = null;
    activeController?.abort();
  });

  return store;
}
