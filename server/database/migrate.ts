import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { connectClient } from './connection';

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Instances that start together take turns instead of failing.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
