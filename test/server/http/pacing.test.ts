import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPacer } from '@/server/http/pacing';

test('the event loop runs between callers that wait at the same time', async () => {
  const waitForSlot = createPacer();
  const steps = [];
  await Promise.all([
    waitForSlot().then(() => {
      steps.push('first caller');
      setImmediate(() => steps.push('event loop'));
    }),
    waitForSlot().then(() => steps.push('second caller')),
  ]);
  assert.deepEqual(steps, ['first caller', 'event loop', 'second caller']);
});
