import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTemporaryDatabase, queryDatabase } from '@/scripts/support/database';
import { startServerProcess } from '@/scripts/support/serverProcess';
import { connectClient } from '@/server/database/connection';
import { applyMigrations } from '@/server/database/migrate';
import { toUtcDate } from '@/server/utcDates';

import { createBatch, createGuideRequest } from '../support/fixtures';
import { fetchStatus, setUpDatabase, waitUntil } from '../support/testApp';

const database = setUpDatabase();

async function startReleaseServer(context) {
  const server = await startServerProcess({ DATABASE_URL: database.url });
  context.after(server.stop);
  return server;
}

test('the release server exits with one line when DATABASE_URL is not set', async () => {
  await assert.rejects(startServerProcess({ DATABASE_URL: '' }), {
    message: /exited with code 1:\nDATABASE_URL must be .+\n$/,
  });
});

test('the dev server works without a database and says so', async (context) => {
  const server = await startServerProcess({ DATABASE_URL: '' }, 'dev/server.ts');
  context.after(server.stop);
  assert.match(server.getOutput(), /kept in memory/);
  assert.equal(await fetchStatus(`${server.url}/guide`, createGuideRequest()), 200);
  assert.equal(await fetchStatus(`${server.url}/events`, createBatch()), 200);
});

test('concurrent starts on an empty database apply each migration once', async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);
  await Promise.all(Array.from({ length: 4 }, () => applyMigrations(url)));
  assert.deepEqual(
    await queryDatabase(url, 'SELECT DISTINCT count(*)::int FROM migrations GROUP BY name'),
    [{ count: 1 }],
  );
});

test('the server purges expired events at start', async (context) => {
  await database.query(
    "INSERT INTO events VALUES ('2020-01-01', gen_random_uuid(), 'app_opened', '{}')",
  );
  await startReleaseServer(context);
  await assert.doesNotReject(
    waitUntil(async () => (await database.query('SELECT FROM events')).length === 0),
  );
});

test('SIGTERM lets a request in progress finish, then exits with 0', async (context) => {
  const server = await startReleaseServer(context);
  const lockHolder = await connectClient(database.url);
  context.after(() => lockHolder.end());
  await lockHolder.query('BEGIN; LOCK TABLE events');
  const status = fetchStatus(`${server.url}/events`, createBatch());
  const blockedInsertSql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%INSERT%'`;
  await waitUntil(async () => (await database.query(blockedInsertSql)).length > 0);

  const exitCode = server.stop();
  await waitUntil(() => server.getOutput().includes('Shutting down'));
  await lockHolder.query('COMMIT');

  assert.deepEqual([await status, await exitCode], [200, 0]);
});

test('of 200 simultaneous Guide requests to two processes, exactly 10 succeed', async (context) => {
  const servers = await Promise.all([startReleaseServer(context), startReleaseServer(context)]);
  const request = createGuideRequest({ localDate: toUtcDate(new Date()) });

  const statuses = await Promise.all(
    servers.flatMap(({ url }) =>
      Array.from({ length: 100 }, () => fetchStatus(`${url}/guide`, request)),
    ),
  );

  assert.deepEqual(
    statuses.filter((status) => status !== 429 && status !== 503),
    Array(10).fill(200),
  );
});

test('an exhausted quota survives a restart', async (context) => {
  const request = createGuideRequest({ localDate: toUtcDate(new Date()) });
  const firstServer = await startReleaseServer(context);
  for (let index = 0; index < 10; index++) await fetchStatus(`${firstServer.url}/guide`, request);
  await firstServer.stop();

  const secondServer = await startReleaseServer(context);

  assert.equal(await fetchStatus(`${secondServer.url}/guide`, request), 429);
});
