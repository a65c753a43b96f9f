import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGuideRequest } from '../support/fixtures';
import { createTestApp, setUpDatabase } from '../support/testApp';

const database = setUpDatabase();
const origin = 'https://app.example.com';

for (const [CORS_ORIGINS, expectedHeader] of [
  ['', undefined],
  ['https://other.example.com', undefined],
  [origin, origin],
  ['*', '*'],
] as const) {
  test(`with CORS_ORIGINS="${CORS_ORIGINS}" a preflight allows ${expectedHeader ?? 'no origin'}`, async () => {
    const { app } = await createTestApp(database.stores, { env: { CORS_ORIGINS } });
    const response = await app.inject({
      method: 'OPTIONS',
      url: '/guide',
      headers: { origin, 'access-control-request-method': 'POST' },
    });
    assert.equal(response.headers['access-control-allow-origin'], expectedHeader);
  });
}

test('a rate-limit refusal is readable by an allowed origin', async () => {
  const { post } = await createTestApp(database.stores, {
    env: { CORS_ORIGINS: origin, RATE_LIMIT_PER_MINUTE: '1' },
  });
  await post('/guide', createGuideRequest(), { origin });
  const { statusCode, headers } = await post('/guide', createGuideRequest(), { origin });
  assert.deepEqual([statusCode, headers['access-control-allow-origin']], [503, origin]);
});
