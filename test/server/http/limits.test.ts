import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BODY_LIMIT_BYTES } from '@/server/http/errors';
import { MAX_CONCURRENT_GUIDE_REQUESTS } from '@/server/routes/guide';

import { createBatch, createGuideRequest } from '../support/fixtures';
import { createBlockedEngine, createTestApp, setUpDatabase, waitUntil } from '../support/testApp';

const database = setUpDatabase();

for (const route of ['/events', '/guide']) {
  for (const [description, body, expectedStatus] of [
    ['truncated JSON', '{"installId":', 400],
    ['an empty body', '', 400],
    ['a null body', 'null', 400],
    ['a raw NUL byte', '{"text":"\0"}', 400],
    ['invalid UTF-8', Buffer.from([0x22, 0xff, 0xfe, 0x22]), 400],
    ['deeply nested arrays', '['.repeat(50_000) + ']'.repeat(50_000), 400],
    ['an oversized body', ' '.repeat(BODY_LIMIT_BYTES + 1), 413],
  ]) {
    test(`${route} answers ${description} with a ${expectedStatus}`, async () => {
      const { post } = await createTestApp(database.stores);
      const response = await post(route, body);
      assert.deepEqual([response.statusCode, response.json().field], [expectedStatus, 'body']);
    });
  }

  test(`${route} answers text/plain with a 415`, async () => {
    const { post } = await createTestApp(database.stores);
    assert.equal((await post(route, '{}', { 'content-type': 'text/plain' })).statusCode, 415);
  });
}

for (const [route, createBody, expectedStatus] of [
  ['/events', createBatch, 429],
  ['/guide', createGuideRequest, 503],
] as const) {
  test(`the rate limit on ${route} is a ${expectedStatus} with Retry-After`, async () => {
    const { post } = await createTestApp(database.stores, { env: { RATE_LIMIT_PER_MINUTE: '1' } });
    await post(route, createBody());
    const response = await post(route, createBody());
    assert.deepEqual(
      [response.statusCode, response.json().error],
      [expectedStatus, 'rate_limited'],
    );
    assert.ok(Number(response.headers['retry-after']) > 0);
  });
}

test('/events does not consume the rate limit of /guide', async () => {
  const { post } = await createTestApp(database.stores, { env: { RATE_LIMIT_PER_MINUTE: '1' } });
  await post('/events', createBatch());
  assert.equal((await post('/guide', createGuideRequest())).statusCode, 200);
});

for (const [description, TRUST_PROXY, expectedStatus] of [
  ['is ignored by default', '', 429],
  ['separates the clients of a trusted proxy', '127.0.0.1', 200],
] as const) {
  test(`X-Forwarded-For ${description}`, async () => {
    const { post } = await createTestApp(database.stores, {
      env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY },
    });
    await post('/events', createBatch(), { 'x-forwarded-for': '192.0.2.1' });
    const response = await post('/events', createBatch(), { 'x-forwarded-for': '192.0.2.2' });
    assert.equal(response.statusCode, expectedStatus);
  });
}

async function createSaturatedApp(context) {
  const engine = createBlockedEngine();
  const { app, post } = await createTestApp(database.stores, { answer: engine.answer });
  const responses = Promise.all(
    Array.from({ length: MAX_CONCURRENT_GUIDE_REQUESTS }, () =>
      post('/guide', createGuideRequest()),
    ),
  );
  async function finishRequests() {
    engine.release();
    await responses;
  }
  context.after(finishRequests);
  await waitUntil(() => engine.callCount === MAX_CONCURRENT_GUIDE_REQUESTS);
  return { app, post, finishRequests };
}

test('a saturated /guide refuses with a 503 and Retry-After', async (context) => {
  const { post } = await createSaturatedApp(context);
  const response = await post('/guide', createGuideRequest());
  assert.deepEqual([response.statusCode, response.headers['retry-after']], [503, '2']);
});

test('a saturated /guide keeps the connection of a refused request open', async (context) => {
  const { app, post } = await createSaturatedApp(context);
  await app.listen({ host: '127.0.0.1', port: 0 });
  context.after(() => app.close());
  const response = await post('/guide', createGuideRequest());
  assert.equal(response.headers.connection, 'keep-alive');
});

test('/events is served while /guide is saturated', async (context) => {
  const { post } = await createSaturatedApp(context);
  assert.equal((await post('/events', createBatch())).statusCode, 200);
});

test('/guide admits requests again after saturation', async (context) => {
  const { post, finishRequests } = await createSaturatedApp(context);
  await finishRequests();
  assert.equal((await post('/guide', createGuideRequest())).statusCode, 200);
});
