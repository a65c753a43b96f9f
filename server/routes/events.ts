import type { FastifyInstance } from 'fastify';

import { parseBatch } from '@/server/events/parseBatch';
import type { EventStore } from '@/server/events/types';
import { createRateLimitConfig } from '@/server/http/rateLimit';

type EventsRouteOptions = { eventStore: EventStore; getNow(): Date };

export function addEventsRoute(
  app: FastifyInstance,
  { eventStore, getNow }: EventsRouteOptions,
): void {
  app.post('/events', { config: createRateLimitConfig(429) }, async (request) => {
    const { installId, events, droppedCount } = parseBatch(request.body, getNow());
    if (events.length > 0) await eventStore.insertEvents(installId, events);
    return { accepted: events.length, dropped: droppedCount };
  });
}
