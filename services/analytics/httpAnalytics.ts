import {
  type EventBatch,
  MAX_EVENTS_PER_BATCH,
  type TrackedEvent,
} from '@/data/analytics/contract';
import { postJson } from '@/services/http';
import type { Analytics, Clock } from '@/services/types';

const FLUSH_DELAY_MS = 5_000;
const FLUSH_EVENT_COUNT = 20;
const REQUEST_TIMEOUT_MS = 20_000;
const MAX_CONCURRENT_REQUESTS = 3;

type HttpAnalyticsOptions = {
  serverUrl: string;
  clock: Clock;
  /** Calls `listener` when the app leaves the foreground. Returns the unsubscribe function. */
  subscribeToBackground(listener: () => void): () => void;
};

type EventQueue = { installId: string; add(event: TrackedEvent): void; close(): void };

/** Holds the events of one period between `start` and `stop`. */
function openEventQueue(
  installId: string,
  { serverUrl, clock, subscribeToBackground }: HttpAnalyticsOptions,
): EventQueue {
  const queuedEvents: TrackedEvent[] = [];
  const activeRequests = new Set<AbortController>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendBatch(events: TrackedEvent[]) {
    const request = new AbortController();
    const timeoutTimer = setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
    activeRequests.add(request);
    const body: EventBatch = { installId, sentAt: clock.now().toISOString(), events };
    try {
      await postJson({ serverUrl, path: '/events', body, signal: request.signal });
    } catch {
      // A failed batch is dropped: analytics is never retried, stored or shown to the user.
    }
    clearTimeout(timeoutTimer);
    activeRequests.delete(request);
  }

  function scheduleFlush(delayMs: number) {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushEvents, delayMs);
  }

  function flushEvents() {
    clearTimeout(flushTimer);
    if (queuedEvents.length === 0) return;
    if (activeRequests.size >= MAX_CONCURRENT_REQUESTS) scheduleFlush(FLUSH_DELAY_MS);
    else void sendBatch(queuedEvents.splice(0));
  }

  const unsubscribeFromBackground = subscribeToBackground(flushEvents);

  return {
    installId,
    add(event) {
      if (queuedEvents.length >= MAX_EVENTS_PER_BATCH) return;
      queuedEvents.push(event);
      if (queuedEvents.length === 1) scheduleFlush(FLUSH_DELAY_MS);
      // The zero delay moves the send out of the caller's event handler.
      if (queuedEvents.length === FLUSH_EVENT_COUNT) scheduleFlush(0);
    },
    close() {
      unsubscribeFromBackground();
      clearTimeout(flushTimer);
      activeRequests.forEach((request) => request.abort());
    },
  };
}

export function createHttpAnalytics(options: HttpAnalyticsOptions): Analytics {
  let queue: EventQueue | undefined;

  return {
    start(installId) {
      if (queue?.installId === installId) return;
      queue?.close();
      queue = openEventQueue(installId, options);
    },
    stop() {
      queue?.close();
      queue = undefined;
    },
    track(name, props) {
      queue?.add({ name, props, occurredAt: options.clock.now().toISOString() });
    },
  };
}
