import type { TrackedEvent } from '@/data/analytics/contract';

/** `occurredAtMs` is in epoch milliseconds, on the server's clock. */
export type ReceivedEvent = Pick<TrackedEvent, 'name' | 'props'> & { occurredAtMs: number };

export type EventStore = {
  /** Stores all of `events` or none, and resolves after the commit. */
  insertEvents(installId: string, events: readonly ReceivedEvent[]): Promise<void>;
  deleteEventsBefore(cutoff: Date): Promise<void>;
  deleteNotesBefore(cutoff: Date): Promise<void>;
};
