import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, test } from 'node:test';

import { createMemoryQuotaStore } from '@/test/standIns/memoryQuotaStore';

import { createGuideRequest, JOURNAL_ENTRY, RECOMMENDATIONS } from '../support/fixtures';
import {
  createBlockedEngine,
  createTestApp,
  fetchStatus,
  setUpDatabase,
  waitUntil,
} from '../support/testApp';

const database = setUpDatabase();

async function answerByText({ text }) {
  if (text === 'throw') throw new Error('engine failure');
  if (text === 'decline') return { declined: true as const, message: 'Not about beer.' };
  return { recommendations: text === 'no match' ? [] : RECOMMENDATIONS };
}

async function createInstall(quotaStore) {
  const { post } = await createTestApp(
    { ...database.stores, quotaStore },
    { answer: answerByText },
  );
  const installId = randomUUID();
  const askGuide = (overrides = {}) =>
    post('/guide', createGuideRequest({ installId, ...overrides }));
  const askForRemaining = async (overrides = {}) => (await askGuide(overrides)).json().remaining;
  async function exhaustQuota() {
    for (let index = 0; index < 10; index++) await askGuide();
  }
  return { installId, askGuide, askForRemaining, exhaustQuota };
}

for (const [storeName, getQuotaStore] of [
  ['PostgreSQL', () => database.stores.quotaStore],
  ['the in-memory stand-in', createMemoryQuotaStore],
] as const) {
  describe(`the quota in ${storeName}`, () => {
    test('a success returns the recommendations and the remaining count', async () => {
      const { askGuide } = await createInstall(getQuotaStore());
      assert.deepEqual((await askGuide()).json(), {
        recommendations: RECOMMENDATIONS,
        remaining: 9,
      });
    });

    test('the eleventh request gets a 429', async () => {
      const { askGuide, exhaustQuota } = await createInstall(getQuotaStore());
      await exhaustQuota();
      const response = await askGuide();
      assert.deepEqual([response.statusCode, response.json().error], [429, 'daily_limit_reached']);
    });

    test('each install has its own quota', async () => {
      const { askForRemaining, exhaustQuota } = await createInstall(getQuotaStore());
      await exhaustQuota();
      assert.equal(await askForRemaining({ installId: randomUUID() }), 9);
    });

    test('the letter case of installId is ignored', async () => {
      const { installId, askGuide, askForRemaining } = await createInstall(getQuotaStore());
      await askGuide();
      assert.equal(await askForRemaining({ installId: installId.toUpperCase() }), 8);
    });

    for (const [text, expectedBody] of [
      ['decline', { declined: true, message: 'Not about beer.' }],
      ['no match', { recommendations: [], remaining: 10 }],
      ['throw', { error: 'internal_error', message: 'Internal server error' }],
    ]) {
      test(`the engine outcome "${text}" is not charged`, async () => {
        const { askGuide, askForRemaining } = await createInstall(getQuotaStore());
        assert.deepEqual((await askGuide({ text })).json(), expectedBody);
        assert.equal(await askForRemaining(), 9);
      });
    }

    for (const [localDate, expectedStatus] of [
      ['2027-01-06', 429],
      ['2027-01-07', 200],
      ['2027-01-08', 429],
      ['2027-01-09', 200],
      ['2027-01-10', 200],
      ['2027-01-11', 429],
    ]) {
      test(`with the UTC date 2027-01-08 exhausted, localDate ${localDate} gets a ${expectedStatus}`, async () => {
        const { askGuide, exhaustQuota } = await createInstall(getQuotaStore());
        await exhaustQuota();
        assert.equal((await askGuide({ localDate })).statusCode, expectedStatus);
      });
    }

    test('concurrent retries of one request are charged once', async () => {
      const { askForRemaining } = await createInstall(getQuotaStore());
      const requestId = randomUUID();
      const counts = await Promise.all(
        Array.from({ length: 20 }, () => askForRemaining({ requestId })),
      );
      assert.deepEqual(new Set(counts), new Set([9]));
    });

    test('a retry is answered with 0 remaining', async () => {
      const { askGuide, exhaustQuota } = await createInstall(getQuotaStore());
      const requestId = randomUUID();
      await askGuide({ requestId });
      await exhaustQuota();
      assert.deepEqual((await askGuide({ requestId })).json(), {
        recommendations: RECOMMENDATIONS,
        remaining: 0,
      });
    });

    test('a retry after midnight is not charged to the new date', async () => {
      const { askGuide, askForRemaining } = await createInstall(getQuotaStore());
      const requestId = randomUUID();
      await askGuide({ requestId, localDate: '2027-01-08' });
      assert.equal(await askForRemaining({ requestId, localDate: '2027-01-09' }), 10);
    });

    test('the same requestId with another text is charged', async () => {
      const { askGuide, askForRemaining } = await createInstall(getQuotaStore());
      const requestId = randomUUID();
      await askGuide({ requestId });
      assert.equal(await askForRemaining({ requestId, text: 'Something dark' }), 8);
    });
  });
}

test('a request whose client has disconnected is not charged', async (context) => {
  const engine = createBlockedEngine();
  const chargeRequest = context.mock.method(database.stores.quotaStore, 'chargeRequest');
  const { app } = await createTestApp(database.stores, { answer: engine.answer });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const socketClosed = once(app.server, 'connection').then(([socket]) => once(socket, 'close'));
  const client = new AbortController();
  const status = fetchStatus(`${url}/guide`, createGuideRequest(), client.signal);
  await waitUntil(() => engine.callCount === 1);

  client.abort();
  await assert.rejects(status);
  await socketClosed;
  engine.release();
  await app.close();

  assert.equal(chargeRequest.mock.callCount(), 0);
});

test('a quota row holds no text, note or requestId', async () => {
  const { askGuide } = await createInstall(database.stores.quotaStore);
  await askGuide({
    text: 'marker',
    requestId: 'marker',
    entries: [{ ...JOURNAL_ENTRY, note: 'marker' }],
  });
  const rows = await database.query('SELECT * FROM guide_quota');
  assert.equal(rows.length, 1);
  assert.doesNotMatch(JSON.stringify(rows), /marker/);
});

test('equal texts have different fingerprints', async () => {
  const { askGuide } = await createInstall(database.stores.quotaStore);
  await askGuide({ requestId: randomUUID() });
  await askGuide({ requestId: randomUUID() });
  const rows = await database.query('SELECT DISTINCT unnest(fingerprints) FROM guide_quota');
  assert.equal(rows.length, 2);
});
