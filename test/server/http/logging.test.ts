import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBatch, createGuideRequest } from '../support/fixtures';
import { createTestApp, setUpDatabase } from '../support/testApp';

const database = setUpDatabase();

test('accepted and refused requests are not logged', async () => {
  const { post, logLines } = await createTestApp(database.stores);
  await post('/guide', createGuideRequest());
  await post('/events', createBatch());
  await post('/events', '{');
  await post('/unknown', {});
  assert.deepEqual(logLines, []);
});

test('an error is logged with its route and stack, without request text or address', async () => {
  const { post, logLines } = await createTestApp(database.stores, {
    answer: ({ text }) => Promise.reject(new TypeError(`cannot read ${text}`)),
  });
  await post('/guide?marker', createGuideRequest({ text: 'marker\n    at marker' }));

  const log = logLines.join('');
  assert.match(log, /TypeError.*logging\.test\.ts.*"route":"\/guide"/);
  assert.doesNotMatch(log, /marker|127\.0\.0\.1/);
});
