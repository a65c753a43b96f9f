import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createHttpAnalytics } from '@/services/analytics/httpAnalytics';
import { postJson } from '@/services/http';

import { createBatch } from '../support/fixtures';
import { createTestApp, setUpDatabase, waitUntil } from '../support/testApp';

const database = setUpDatabase();

async function listenOnLoopback(context) {
  const { app } = await createTestApp(database.stores);
  context.after(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test("an event tracked by the app's client becomes a row", async (context) => {
  const installId = randomUUID();
  let enterBackground = () => {};
  const analytics = createHttpAnalytics({
    serverUrl: `${await listenOnLoopback(context)}/`,
    clock: { now: () => new Date() },
    subscribeToBackground(listener) {
      enterBackground = listener;
      return () => {};
    },
  });
  const selectRows = () => database.query('SELECT install_id, name, props FROM events');

  analytics.start(installId);
  analytics.track('entry_edited', { styleId: 'gose' });
  enterBackground();
  await waitUntil(async () => (await selectRows()).length > 0);

  assert.deepEqual(await selectRows(), [
    { install_id: installId, name: 'entry_edited', props: { styleId: 'gose' } },
  ]);
});

test('postJson resolves with the status and body of a refusal', async (context) => {
  const serverUrl = await listenOnLoopback(context);
  assert.deepEqual(await postJson({ serverUrl, path: '/events', body: {} }), {
    status: 400,
    body: { error: 'invalid_body', message: 'installId: expected a UUID', field: 'installId' },
  });
});

test('postJson sends nothing when aborted while axios loads', async (context) => {
  const serverUrl = await listenOnLoopback(context);
  const request = new AbortController();
  const response = postJson({
    serverUrl,
    path: '/events',
    body: createBatch(),
    signal: request.signal,
  });
  request.abort();
  await assert.rejects(response, { code: 'ERR_CANCELED' });
  assert.deepEqual(await database.query('SELECT FROM events'), []);
});
