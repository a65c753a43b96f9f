import { openDatabase } from './database/connection';
import { applyMigrations } from './database/migrate';
import { createPostgresEventStore } from './events/postgresEventStore';
import type { EventStore } from './events/types';
import { createPostgresQuotaStore } from './quota/postgresQuotaStore';
import type { QuotaStore } from './quota/types';

export type Stores = {
  eventStore: EventStore;
  quotaStore: QuotaStore;
  /** Rejects while the stores cannot serve requests. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
};

export async function openPostgresStores(databaseUrl: string): Promise<Stores> {
  await applyMigrations(databaseUrl);
  const database = openDatabase(databaseUrl);
  return {
    eventStore: createPostgresEventStore(database),
    quotaStore: createPostgresQuotaStore(database),
    async checkHealth() {
      await database.runQuery({ text: 'SELECT 1' });
    },
    close: database.close,
  };
}
