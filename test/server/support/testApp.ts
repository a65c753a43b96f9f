import { after, afterEach, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createTemporaryDatabase, queryDatabase } from '@/scripts/support/database';
import { buildApp } from '@/server/app';
import { parseConfig, serverConfigSchema } from '@/server/config';
import type { GuideEngine } from '@/server/guide/types';
import { openPostgresStores, type Stores } from '@/server/stores';

import { NOW, RECOMMENDATIONS } from './fixtures';

const JSON_HEADERS = { 'content-type': 'application/json' };
const WAIT_TIMEOUT_MS = 30_000;

/** Gives the calling file a migrated database, emptied after each test. */
export function setUpDatabase() {
  let database: Awaited<ReturnType<typeof createTemporaryDatabase>>;
  let stores: Stores;
  const query = (sql: string, values?: unknown[]) => queryDatabase(database.url, sql, values);

  before(async () => {
    database = await createTemporaryDatabase();
    stores = await openPostgresStores(database.url);
  });
  afterEach(() => query('DELETE FROM events; DELETE FROM guide_quota'));
  after(async () => {
    await stores?.close();
    await database?.drop();
  });

  return {
    query,
    get url() {
      return database.url;
    },
    get stores() {
      return stores;
    },
  };
}

type TestAppOptions = { env?: Record<string, string>; answer?: GuideEngine['answer'] };

/** Builds the app in this process, with a fixed clock and a stub in place of the Guide's engine. */
export async function createTestApp(
  stores: Stores,
  { env = {}, answer = async () => ({ recommendations: RECOMMENDATIONS }) }: TestAppOptions = {},
) {
  const logLines: string[] = [];
  const app = await buildApp({
    config: parseConfig(serverConfigSchema.omit({ DATABASE_URL: true }), env),
    stores,
    engine: { answer, close: async () => {} },
    getNow: () => NOW,
    logStream: { write: (line) => logLines.push(line) },
  });

  /** Sends a string or a buffer as is, and any other `body` as JSON. */
  function post(url: string, body: unknown, headers = {}) {
    const payload = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    return app.inject({ method: 'POST', url, payload, headers: { ...JSON_HEADERS, ...headers } });
  }

  return { app, post, logLines };
}

/** Posts `body` over a real connection and returns the status code. */
export async function fetchStatus(url: string, body: unknown, signal?: AbortSignal) {
  const response = await fetch(url, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: JSON.stringify(body),
    signal,
  });
  await response.arrayBuffer();
  return response.status;
}

export async function waitUntil(predicate: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline)
      throw new Error(`predicate is still false after ${WAIT_TIMEOUT_MS} ms`);
    await sleep(20);
  }
}

/** An engine stub whose answers stay pending until `release` is called. */
export function createBlockedEngine() {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const engine = {
    callCount: 0,
    release,
    async answer() {
      engine.callCount += 1;
      await released;
      return { recommendations: RECOMMENDATIONS };
    },
  };
  return engine;
}
