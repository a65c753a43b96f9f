import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseConfig, serverConfigSchema } from '@/server/config';

const DATABASE_URL = 'postgres://127.0.0.1/hopstamp';

const parseEnvironment = (env) => parseConfig(serverConfigSchema, { DATABASE_URL, ...env });

test('the defaults bind to loopback and trust no origin or proxy', () => {
  assert.deepEqual(parseEnvironment({}), {
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 8787,
    RATE_LIMIT_PER_MINUTE: 600,
    CORS_ORIGINS: [],
    TRUST_PROXY: [],
  });
});

test('a blank variable counts as unset', () => {
  assert.deepEqual(parseEnvironment({ HOST: '', PORT: ' ' }), parseEnvironment({}));
});

test('origins are normalized to the form that browsers send', () => {
  const config = parseEnvironment({
    CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081,',
  });
  assert.deepEqual(config.CORS_ORIGINS, ['https://app.example.com', 'http://localhost:8081']);
});

for (const [name, value] of [
  ['DATABASE_URL', ''],
  ['HOST', 'http://localhost'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['CORS_ORIGINS', 'app.example.com'],
  ['CORS_ORIGINS', 'https://app.example.com/path'],
  ['CORS_ORIGINS', 'https://*.example.com'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
] as const) {
  test(`${name}="${value}" is rejected in one line`, () => {
    assert.throws(() => parseEnvironment({ [name]: value }), {
      message: new RegExp(`^${name} must be .+$`),
    });
  });
}

test('each invalid variable gets its own line', () => {
  assert.throws(() => parseEnvironment({ PORT: 'x', TRUST_PROXY: 'a,b' }), {
    message: /^PORT must be .+\nTRUST_PROXY must be .+$/,
  });
});

test('the error omits an invalid DATABASE_URL', () => {
  assert.throws(
    () => parseEnvironment({ DATABASE_URL: 'mysql://user:marker@127.0.0.1' }),
    (error: Error) => !error.message.includes('marker'),
  );
});
