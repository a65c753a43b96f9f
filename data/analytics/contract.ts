import type { Timestamp } from '@/data/dates';

import type { EventName } from './eventCatalog';

/** The largest `events` array that `POST /events` accepts. */
export const MAX_EVENTS_PER_BATCH = 50;

export type TrackedEvent = {
  name: EventName;
  props: Record<string, unknown>;
  occurredAt: Timestamp;
};

/**
 * The body of `POST /events`. Both timestamps come from the device's clock, which may be wrong, so
 * the server uses only the difference between `sentAt` and each `occurredAt`.
 */
export type EventBatch = { installId: string; sentAt: Timestamp; events: TrackedEvent[] };
