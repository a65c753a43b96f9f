import { NOTE_EVENT_NAME } from '@/data/analytics/eventCatalog';
import type { Database } from '@/server/database/connection';
import { createGroupWriter } from '@/server/database/groupCommit';

import type { EventStore, ReceivedEvent } from './types';

type InstallEvents = { installId: string; events: readonly ReceivedEvent[] };

const INSERT_EVENTS_SQL = `
  INSERT INTO events (install_id, occurred_at, name, props)
  SELECT "installId", to_timestamp("occurredAtMs" / 1000), name, props
  FROM jsonb_to_recordset($1) AS batch ("installId" uuid, events jsonb),
       jsonb_to_recordset(batch.events) AS event ("occurredAtMs" float8, name text, props jsonb)`;

export function createPostgresEventStore(database: Database): EventStore {
  const writeBatch = createGroupWriter<InstallEvents>(async (batches) => {
    await database.runQuery({
      name: 'insert_events',
      text: INSERT_EVENTS_SQL,
      values: [JSON.stringify(batches)],
    });
  });

  return {
    insertEvents: (installId, events) => writeBatch({ installId, events }),
    deleteEventsBefore: (cutoff) =>
      database.deleteInBatches('events', 'occurred_at < $1', [cutoff]),
    deleteNotesBefore: (cutoff) =>
      database.deleteInBatches('events', 'occurred_at < $1 AND name = $2', [
        cutoff,
        NOTE_EVENT_NAME,
      ]),
  };
}
