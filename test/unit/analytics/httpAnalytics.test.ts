import { MAX_EVENTS_PER_BATCH } from '@/data/analytics/contract';
import { createHttpAnalytics } from '@/services/analytics/httpAnalytics';
import { postJson } from '@/services/http';

jest.mock('@/services/http');

const INSTALL_ID = '0b9f6a52-6f0e-4c2b-9a53-0d6f3f1c7e11';
const postJsonMock = jest.mocked(postJson);

function createClient() {
  const backgroundListeners = new Set<() => void>();
  const analytics = createHttpAnalytics({
    serverUrl: 'http://127.0.0.1:8787',
    clock: { now: () => new Date() },
    subscribeToBackground(listener) {
      backgroundListeners.add(listener);
      return () => backgroundListeners.delete(listener);
    },
  });
  const enterBackground = () => backgroundListeners.forEach((listener) => listener());
  const trackSearches = (eventCount: number) => {
    for (let index = 0; index < eventCount; index++) {
      analytics.track('style_searched', { resultCount: index });
    }
  };
  return { analytics, enterBackground, trackSearches };
}

function createStartedClient() {
  const client = createClient();
  client.analytics.start(INSTALL_ID);
  return client;
}

function getBatchSizes() {
  return postJsonMock.mock.calls.map(([{ body }]) => (body as { events: [] }).events.length);
}

function leaveRequestsPending() {
  postJsonMock.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  postJsonMock.mockReset().mockResolvedValue({ status: 200, body: {} });
});

afterEach(() => jest.useRealTimers());

test('sends queued events as one batch 5 s after the first', async () => {
  const { analytics } = createStartedClient();
  analytics.track('style_searched', { resultCount: 3 });
  await jest.advanceTimersByTimeAsync(4_000);
  analytics.track('entry_deleted', {});
  expect(postJsonMock).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(postJsonMock.mock.calls.map(([request]) => request)).toMatchObject([
    {
      path: '/events',
      body: {
        installId: INSTALL_ID,
        sentAt: '2027-01-08T12:00:05.000Z',
        events: [
          {
            name: 'style_searched',
            props: { resultCount: 3 },
            occurredAt: '2027-01-08T12:00:00.000Z',
          },
          { name: 'entry_deleted', props: {}, occurredAt: '2027-01-08T12:00:04.000Z' },
        ],
      },
    },
  ]);
});

test('sends a full batch right after, but not inside, the track call', async () => {
  createStartedClient().trackSearches(20);
  expect(getBatchSizes()).toEqual([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(getBatchSizes()).toEqual([20]);
});

test('sends without a timer when the app enters the background', () => {
  const { trackSearches, enterBackground } = createStartedClient();
  trackSearches(2);
  enterBackground();
  expect(getBatchSizes()).toEqual([2]);
});

test('sends no empty batch', async () => {
  createStartedClient().enterBackground();
  await jest.runAllTimersAsync();
  expect(getBatchSizes()).toEqual([]);
});

test('drops events tracked before start', async () => {
  const { analytics, trackSearches } = createClient();
  trackSearches(2);
  analytics.start(INSTALL_ID);
  trackSearches(1);
  await jest.runAllTimersAsync();
  expect(getBatchSizes()).toEqual([1]);
});

test('a repeated start keeps the queue', async () => {
  const { analytics, trackSearches } = createStartedClient();
  trackSearches(2);
  analytics.start(INSTALL_ID);
  await jest.runAllTimersAsync();
  expect(getBatchSizes()).toEqual([2]);
});

test('stop drops queued events, also after a later start', async () => {
  const { analytics, trackSearches, enterBackground } = createStartedClient();
  trackSearches(2);
  analytics.stop();
  analytics.start(INSTALL_ID);
  enterBackground();
  await jest.runAllTimersAsync();
  expect(getBatchSizes()).toEqual([]);
});

test('stop aborts a request in progress', () => {
  leaveRequestsPending();
  const { analytics, trackSearches, enterBackground } = createStartedClient();
  trackSearches(1);
  enterBackground();
  analytics.stop();
  expect(postJsonMock.mock.lastCall?.[0].signal?.aborted).toBe(true);
});

test('aborts a request after 20 s', async () => {
  leaveRequestsPending();
  const { trackSearches, enterBackground } = createStartedClient();
  trackSearches(1);
  enterBackground();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(postJsonMock.mock.lastCall?.[0].signal?.aborted).toBe(true);
});

test('drops a failed batch and sends later events', async () => {
  postJsonMock.mockRejectedValueOnce(new Error('Network Error'));
  const { trackSearches } = createStartedClient();
  trackSearches(2);
  await jest.runAllTimersAsync();
  trackSearches(1);
  await jest.runAllTimersAsync();
  expect(getBatchSizes()).toEqual([2, 1]);
});

test('bounds requests and the queue while the server does not respond', async () => {
  leaveRequestsPending();
  const { trackSearches } = createStartedClient();
  for (let index = 0; index < 50; index++) {
    trackSearches(20);
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.runAllTimersAsync();
  expect(getBatchSizes()).toEqual([20, 20, 20, MAX_EVENTS_PER_BATCH]);
});
