import type { TrackedEvent } from '@/data/analytics/contract';

export type EventStore = {
  /** Stores all of `events` or none, and resolves after the commit. */
  insertEvents(installId: string, events: readonly TrackedEvent[]): Promise<void>;
  deleteEventsBefore(cutoff: Date): Promise<void>;
  deleteNotesBefore(cutoff: Date): Promise<void>;
};
