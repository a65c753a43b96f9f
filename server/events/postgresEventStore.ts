import { NOTE_EVENT_NAME } from '@/data/analytics/eventCatalog';
import type { Database } from '@/server/database/connection';

import type { EventStore } from './types';

const INSERT_EVENTS_SQL = `
  INSERT INTO events (install_id, occurred_at, name, props)
  SELECT $1, "occurredAt", name, props
  FROM jsonb_to_recordset($2) AS batch ("occurredAt" timestamptz, name text, props jsonb)`;

export function createPostgresEventStore(database: Database): EventStore {
  return {
    async insertEvents(installId, events) {
      await database.runQuery({
        name: 'insert_events',
        text: INSERT_EVENTS_SQL,
        values: [installId, JSON.stringify(events)],
      });
    },
    deleteEventsBefore: (cutoff) =>
      database.deleteInBatches('events', 'occurred_at < $1', [cutoff]),
    deleteNotesBefore: (cutoff) =>
      database.deleteInBatches('events', 'occurred_at < $1 AND name = $2', [
        cutoff,
        NOTE_EVENT_NAME,
      ]),
  };
}
