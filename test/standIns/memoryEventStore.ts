import type { TrackedEvent } from '@/data/analytics/contract';
import { NOTE_EVENT_NAME } from '@/data/analytics/eventCatalog';
import type { EventStore } from '@/server/events/types';

type MemoryEventStore = EventStore & { events: (TrackedEvent & { installId: string })[] };

export function createMemoryEventStore(): MemoryEventStore {
  const store: MemoryEventStore = {
    events: [],
    async insertEvents(installId, events) {
      store.events.push(...events.map((event) => ({ ...event, installId })));
    },
    async deleteEventsBefore(cutoff) {
      store.events = store.events.filter(({ occurredAt }) => occurredAt >= cutoff.toISOString());
    },
    async deleteNotesBefore(cutoff) {
      store.events = store.events.filter(
        ({ name, occurredAt }) => name !== NOTE_EVENT_NAME || occurredAt >= cutoff.toISOString(),
      );
    },
  };
  return store;
}
