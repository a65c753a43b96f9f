import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { millisecondsInHour } from 'date-fns/constants';

import { purgeExpiredRows, schedulePurge } from '@/server/retention';

import { NOW } from '../support/fixtures';
import { setUpDatabase } from '../support/testApp';

const database = setUpDatabase();

function insertEvents(name, date, rowCount = 1) {
  return database.query(
    "INSERT INTO events SELECT $1, gen_random_uuid(), $2, '{}' FROM generate_series(1, $3)",
    [`${date}T12:00:00Z`, name, rowCount],
  );
}

async function listEventDates() {
  const rows = await database.query('SELECT occurred_at FROM events');
  return rows.map((row) => row.occurred_at.toISOString().slice(0, 10));
}

for (const [name, period, expiredDate, retainedDate] of [
  ['app_opened', '13 months', '2025-12-07', '2025-12-09'],
  ['note_shared', '90 days', '2026-10-09', '2026-10-11'],
]) {
  test(`${name} is deleted after ${period}`, async () => {
    await insertEvents(name, expiredDate);
    await insertEvents(name, retainedDate);
    await purgeExpiredRows(database.stores, NOW);
    assert.deepEqual(await listEventDates(), [retainedDate]);
  });
}

test('quota rows are deleted after 7 days', async () => {
  await database.query(
    "INSERT INTO guide_quota SELECT gen_random_uuid(), unnest($1::date[]), '{}'",
    [['2026-12-31', '2027-01-01']],
  );
  await purgeExpiredRows(database.stores, NOW);
  assert.deepEqual(await database.query('SELECT quota_date::text FROM guide_quota'), [
    { quota_date: '2027-01-01' },
  ]);
});

test('concurrent purges clear a backlog larger than their delete batches', async () => {
  await insertEvents('app_opened', '2020-01-01', 16_000);
  await Promise.all([
    purgeExpiredRows(database.stores, NOW),
    purgeExpiredRows(database.stores, NOW),
  ]);
  assert.deepEqual(await listEventDates(), []);
});

test('a purge that fails at start runs again an hour later', async ({ mock }) => {
  mock.timers.enable({ apis: ['setInterval'] });
  mock.method(database.stores.eventStore, 'deleteNotesBefore', () =>
    Promise.reject(new Error('outage')),
  );
  const onError = mock.fn();

  const cancelPurge = schedulePurge(database.stores, onError);
  mock.timers.tick(millisecondsInHour);
  cancelPurge();
  await flushMicrotasks();

  assert.equal(onError.mock.callCount(), 2);
});
