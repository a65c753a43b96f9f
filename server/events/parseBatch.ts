import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { STORIES } from '@/content/stories';
import { MAX_EVENTS_PER_BATCH } from '@/data/analytics/contract';
import {
  EVENT_CATALOG,
  EVENT_NAMES,
  type EventName,
  type PropertySchema,
} from '@/data/analytics/eventCatalog';
import { ENTRY_TEXT_LIMITS } from '@/data/journal/types';
import { createTextSchema, installIdSchema, parseBody } from '@/server/http/validation';

import type { ReceivedEvent } from './types';

type ParsedBatch = { installId: string; events: ReceivedEvent[]; droppedCount: number };

function createPropertySchema(property: PropertySchema): z.ZodType {
  switch (property.type) {
    case 'count':
      return z.int32().nonnegative();
    case 'boolean':
      return z.boolean();
    case 'storyId':
      return z.enum(STORIES.map(({ id }) => id));
    case 'noteText':
      return createTextSchema(ENTRY_TEXT_LIMITS.note);
    case 'enum':
      return z.enum(property.values);
    case 'nullableEnum':
      return z.enum(property.values).nullable();
    case 'enumList':
      // Catalog order without duplicates lets the report group equal selections by equality.
      return z
        .array(z.enum(property.values))
        .overwrite((selection) => property.values.filter((value) => selection.includes(value)));
  }
}

/** Returns epoch milliseconds, or NaN for a missing or unreadable `timestamp`. */
function parseDeviceTime(timestamp: unknown): number {
  return typeof timestamp === 'string' ? Date.parse(timestamp) : NaN;
}

/** Strips unknown properties (a newer app) and allows missing ones (an older app). */
function createEventSchema(name: EventName) {
  const propertySchemas = Object.entries<PropertySchema>(EVENT_CATALOG[name]).map(
    ([key, property]) => [key, createPropertySchema(property).optional()] as const,
  );
  return z.object({
    name: z.literal(name),
    props: z.object(Object.fromEntries(propertySchemas)).default({}),
    occurredAt: z.unknown().optional(),
  });
}

type EventSchema = ReturnType<typeof createEventSchema>;

const eventSchema = z.discriminatedUnion(
  'name',
  EVENT_NAMES.map(createEventSchema) as [EventSchema, ...EventSchema[]],
);

const batchSchema = z.object({
  installId: installIdSchema,
  sentAt: z.unknown().optional(),
  events: z.array(z.unknown()).max(MAX_EVENTS_PER_BATCH),
});

/** Dates an event on the server's clock. An `ageMs` that is NaN, negative or over a day counts as 0. */
function resolveEventTime(receivedAt: Date, ageMs: number): number {
  const isPlausible = ageMs >= 0 && ageMs <= millisecondsInDay;
  return receivedAt.getTime() - (isPlausible ? ageMs : 0);
}

/** Throws for an invalid envelope. An event outside the catalog is dropped and the rest are kept. */
export function parseBatch(body: unknown, receivedAt: Date): ParsedBatch {
  const batch = parseBody(batchSchema, body);
  const sentAtMs = parseDeviceTime(batch.sentAt);
  const events: ReceivedEvent[] = [];
  for (const candidate of batch.events) {
    const event = eventSchema.safeParse(candidate).data;
    if (!event) continue;
    events.push({
      name: event.name,
      props: event.props,
      occurredAtMs: resolveEventTime(receivedAt, sentAtMs - parseDeviceTime(event.occurredAt)),
    });
  }
  return { installId: batch.installId, events, droppedCount: batch.events.length - events.length };
}
