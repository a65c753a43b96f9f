import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPostgresStores } from '@/server/stores';

import { startDatabaseProxy } from '../support/databaseProxy';
import { createBatch, createGuideRequest } from '../support/fixtures';
import { createTestApp, setUpDatabase } from '../support/testApp';

const database = setUpDatabase();

test('every route answers 503 during a database outage and recovers after it', async (context) => {
  const proxy = await startDatabaseProxy(database.url);
  context.after(proxy.close);
  const stores = await openPostgresStores(proxy.url);
  context.after(stores.close);
  const { app, post } = await createTestApp(stores);
  async function getStatuses() {
    const responses = [
      await app.inject('/health'),
      await post('/events', createBatch()),
      await post('/guide', createGuideRequest()),
    ];
    return responses.map(({ statusCode }) => statusCode);
  }

  assert.deepEqual(await getStatuses(), [200, 200, 200]);
  proxy.startOutage();
  assert.deepEqual(await getStatuses(), [503, 503, 503]);
  proxy.endOutage();
  assert.deepEqual(await getStatuses(), [200, 200, 200]);
});

test('an outage at start is a one-line error that names DATABASE_URL', async (context) => {
  const proxy = await startDatabaseProxy(database.url);
  context.after(proxy.close);
  proxy.startOutage();
  await assert.rejects(openPostgresStores(proxy.url), {
    message: /^Cannot connect to PostgreSQL at DATABASE_URL: .+$/,
  });
});
