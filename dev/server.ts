import { runCommand } from '@/server/commandLine';
import { parseConfig, serverConfigSchema } from '@/server/config';
import { startServer } from '@/server/startServer';
import { openPostgresStores, type Stores } from '@/server/stores';
import { createMemoryEventStore } from '@/test/standIns/memoryEventStore';
import { createMemoryQuotaStore } from '@/test/standIns/memoryQuotaStore';

async function openStores(databaseUrl: string | undefined): Promise<Stores> {
  if (databaseUrl) return openPostgresStores(databaseUrl);

  console.log('DATABASE_URL is not set: events and Guide quotas are kept in memory until exit.');
  return {
    eventStore: createMemoryEventStore(),
    quotaStore: createMemoryQuotaStore(),
    checkHealth: async () => {},
    close: async () => {},
  };
}

runCommand(async () => {
  const config = parseConfig(serverConfigSchema.partial({ DATABASE_URL: true }), process.env);
  await startServer(config, await openStores(config.DATABASE_URL));
});
