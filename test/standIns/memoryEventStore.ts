import { NOTE_EVENT_NAME } from '@/data/analytics/eventCatalog';
import type { EventStore, ReceivedEvent } from '@/server/events/types';

type MemoryEventStore = EventStore & { events: (ReceivedEvent & { installId: string })[] };

export function createMemoryEventStore(): MemoryEventStore {
  const store: MemoryEventStore = {
    events: [],
    async insertEvents(installId, events) {
      store.events.push(...events.map((event) => ({ ...event, installId })));
    },
    async deleteEventsBefore(cutoff) {
      store.events = store.events.filter(({ occurredAtMs }) => occurredAtMs >= cutoff.getTime());
    },
    async deleteNotesBefore(cutoff) {
      store.events = store.events.filter(
        ({ name, occurredAtMs }) => name !== NOTE_EVENT_NAME || occurredAtMs >= cutoff.getTime(),
      );
    },
  };
  return store;
}
