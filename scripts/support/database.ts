import { randomBytes } from 'node:crypto';

import type { QueryResultRow } from 'pg';

import { readDatabaseUrl } from '@/server/config';
import { connectClient } from '@/server/database/connection';

type TemporaryDatabase = { url: string; drop(): Promise<void> };

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = readDatabaseUrl(process.env);
  const databaseName = `hopstamp_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(
    adminUrl,
    `CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE template0`,
  );

  const url = new URL(adminUrl);
  url.pathname = `/${databaseName}`;
  return {
    url: url.href,
    async drop() {
      await queryDatabase(adminUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}
