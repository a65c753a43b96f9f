import { STYLE_IDS } from '@/content/styleIds';
import { MAX_MESSAGE_COUNT } from '@/data/guide/thread';
import { createStores } from '@/stores/createStores';
import { createFakeConnectivity } from '@/test/standIns/fakeConnectivity';
import { createFakeGuideClient, SLOW_REPLY_DELAY_MS } from '@/test/standIns/fakeGuideClient';
import { createFaultyStorage } from '@/test/standIns/faultyStorage';
import { createRecordingAnalytics } from '@/test/standIns/recordingAnalytics';

import { createEntries, createFields } from '../storage/support/testApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchGuide(behavior?, storage = createFaultyStorage()) {
  const services = {
    storage,
    analytics: createRecordingAnalytics(),
    guideClient: createFakeGuideClient(behavior),
    connectivity: createFakeConnectivity(),
    clock: { now: () => new Date(2027, 0, 8, 23, 59, 59) },
    device: { createUuid: () => crypto.randomUUID(), getTemperatureUnit: () => 'C' as const },
  };
  const stores = createStores(services);
  const { settings, journal, guideThread, guideQuota, guideRequest } = stores;
  await settings.getState().updateSettings({ ageConfirmed: true, notesDisclosureSeen: true });
  await Promise.all([journal, guideThread, guideQuota].map((store) => store.getState().load()));

  async function sendText(text = 'Mussels') {
    guideThread.getState().setDraft(text);
    void guideRequest.getState().sendDraft();
    await jest.advanceTimersByTimeAsync(0);
  }
  const retryFirstMessage = () =>
    guideRequest.getState().retryMessage(guideThread.getState().messages[0]!);
  return { ...services, ...stores, sendText, retryFirstMessage };
}

describe('the payload', () => {
  test('has exactly the contract fields, with notes cut at 300 code points', async () => {
    const app = await launchGuide();
    const fields = createFields({ styleId: 'gose', note: '🍺'.repeat(301) });
    await app.journal.getState().saveEntry('entry', fields);
    await app.sendText('  Mussels ');
    expect(app.guideClient.payloads).toStrictEqual([
      {
        installId: app.settings.getState().installId,
        text: 'Mussels',
        includeNotes: true,
        entries: [{ beerName: 'Low Tide', styleId: 'gose', rating: 4, note: '🍺'.repeat(300) }],
        styleIds: [...STYLE_IDS],
        localDate: '2027-01-08',
        requestId: expect.any(String),
      },
    ]);
  });

  test('has the 20 most recent rated entries', async () => {
    const app = await launchGuide();
    const entries = createEntries(30, (index) => ({
      beerName: `Beer ${index}`,
      rating: index < 5 ? null : 4,
    }));
    app.journal.setState({ entries });
    await app.sendText();
    expect(app.guideClient.payloads[0]!.entries.map(({ beerName }) => beerName)).toEqual(
      entries.slice(5, 25).map(({ beerName }) => beerName),
    );
  });

  test('has at most 500 code points of text', async () => {
    const app = await launchGuide();
    await app.sendText('🍺'.repeat(501));
    expect(app.guideClient.payloads[0]!.text).toBe('🍺'.repeat(500));
  });
});

describe('no request is sent', () => {
  test('for a blank draft', async () => {
    const app = await launchGuide();
    await app.sendText(' \n');
    expect(app.guideClient.payloads).toEqual([]);
  });

  test('while the device is offline', async () => {
    const app = await launchGuide();
    app.connectivity.setOffline(true);
    await app.sendText();
    expect(app.guideClient.payloads).toEqual([]);
    expect(app.guideThread.getState()).toMatchObject({ draft: 'Mussels', messages: [] });
  });

  test.each([
    ['while another is pending', 'slow'],
    ['at the daily limit', 'limitReached'],
  ])('%s', async (_condition, behavior) => {
    const app = await launchGuide(behavior);
    await app.sendText('First');
    await app.sendText('Second');
    expect(app.guideClient.payloads).toMatchObject([{ text: 'First' }]);
  });
});

test('Retry reuses requestId and works at 0 remaining', async () => {
  const app = await launchGuide('serverError');
  await app.sendText();
  app.guideQuota.getState().setRemainingCount('2027-01-08', 0);
  await app.retryFirstMessage();
  const [firstPayload, secondPayload] = app.guideClient.payloads;
  expect(secondPayload).toEqual(firstPayload);
});

test('a restored draft reuses requestId only while its text is unchanged', async () => {
  const app = await launchGuide('networkError');
  for (const text of ['Mussels', 'Mussels', 'Pizza']) await app.sendText(text);
  const [firstId, secondId, thirdId] = app.guideClient.payloads.map(({ requestId }) => requestId);
  expect(secondId).toBe(firstId);
  expect(thirdId).not.toBe(firstId);
});

test('a network error does not overwrite a draft typed during the request', async () => {
  const app = await launchGuide('networkError');
  const { ask } = app.guideClient;
  app.guideClient.ask = (payload) => {
    app.guideThread.getState().setDraft('Pizza');
    return ask(payload);
  };
  await app.sendText('Mussels');
  expect(app.guideThread.getState()).toMatchObject({
    draft: 'Pizza',
    messages: [{ text: 'Mussels', status: 'failed' }],
  });
});

test('the thread, draft and quota survive a relaunch', async () => {
  const app = await launchGuide();
  await app.sendText();
  app.guideThread.getState().setDraft('Pizza');
  await jest.advanceTimersByTimeAsync(0);
  const { guideThread, guideQuota } = await launchGuide('recommend', app.storage);
  expect(guideThread.getState()).toMatchObject({
    draft: 'Pizza',
    messages: [{ text: 'Mussels', status: 'done' }, { recommendations: [{ styleId: 'witbier' }] }],
  });
  expect(guideQuota.getState().quota).toEqual({ date: '2027-01-08', used: 1, limit: 10 });
});

test('a message that is pending at launch becomes failed', async () => {
  const app = await launchGuide('slow');
  await app.sendText();
  const { guideThread } = await launchGuide('recommend', app.storage);
  expect(guideThread.getState().messages).toMatchObject([{ text: 'Mussels', status: 'failed' }]);
});

test('the stored thread keeps only the newest messages', async () => {
  const app = await launchGuide('serverError');
  for (let index = 0; index <= MAX_MESSAGE_COUNT; index++) await app.sendText(`Request ${index}`);
  const { messages } = (await launchGuide('recommend', app.storage)).guideThread.getState();
  expect(messages).toHaveLength(MAX_MESSAGE_COUNT);
  expect(messages[0]!.text).toBe('Request 1');
});

test('a failed write is reported and the answer stays in memory', async () => {
  const app = await launchGuide();
  app.storage.faults = { isFull: true };
  await app.sendText();
  expect(app.snackbar.getState().message?.text).toMatch(/couldn’t be saved/);
  expect(app.guideThread.getState().messages).toHaveLength(2);
});

describe('Clear journal', () => {
  test.each(['recommend', 'slow', 'networkError'])(
    'leaves no request text in memory or storage with behavior "%s"',
    async (behavior) => {
      const app = await launchGuide(behavior);
      await app.sendText('Mussels');
      await app.journal.getState().clearJournal();
      await jest.advanceTimersByTimeAsync(SLOW_REPLY_DELAY_MS);
      expect(app.guideThread.getState()).toMatchObject({ messages: [], draft: '' });
      expect(JSON.stringify(app.storage.getSnapshot())).not.toMatch(/Mussels|witbier/);
    },
  );

  test('keeps the quota', async () => {
    const app = await launchGuide();
    await app.sendText();
    await app.journal.getState().clearJournal();
    const { guideQuota } = await launchGuide('recommend', app.storage);
    expect(guideQuota.getState().quota?.used).toBe(1);
  });
});

test.each([
  ['recommend', 'answered'],
  ['unknownOnly', 'no_match'],
  ['decline', 'declined'],
  ['limitReached', 'limit_reached'],
  ['slow', 'timeout'],
  ['networkError', 'offline'],
  ['serverError', 'server_error'],
])('behavior "%s" is tracked once as "%s"', async (behavior, outcome) => {
  const app = await launchGuide(behavior);
  await app.sendText();
  await jest.advanceTimersByTimeAsync(SLOW_REPLY_DELAY_MS);
  expect(app.analytics.events).toEqual([
    { name: 'guide_asked', props: { outcome, includeNotes: true } },
  ]);
});
