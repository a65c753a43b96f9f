import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { createTemporaryDatabase } from './database';
import { exportApp } from './expo';
import { startServerProcess } from './serverProcess';

const BUILD_DIRECTORY = 'build/web';

/**
 * Builds and serves the release web app, against the release server and a temporary database.
 * Publishes APP_URL, SERVER_URL and SERVER_DATABASE_URL in `process.env`, where Playwright workers
 * inherit them. Starts nothing if APP_URL is already set. Returns the function that stops it all.
 */
export async function startReleaseStack(): Promise<() => Promise<void>> {
  if (process.env.APP_URL) return async () => {};

  const fileServer = createServer().listen(0, '127.0.0.1').unref();
  await once(fileServer, 'listening');
  const appUrl = `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`;

  const database = await createTemporaryDatabase();
  try {
    const server = await startServerProcess({ DATABASE_URL: database.url, CORS_ORIGINS: appUrl });
    exportApp({
      platforms: ['web'],
      outputDirectory: BUILD_DIRECTORY,
      environment: { EXPO_PUBLIC_SERVER_URL: server.url },
    });
    fileServer.on('request', sirv(BUILD_DIRECTORY, { single: true, etag: true }));
    Object.assign(process.env, {
      APP_URL: appUrl,
      SERVER_URL: server.url,
      SERVER_DATABASE_URL: database.url,
    });

    return async () => {
      fileServer.close();
      await server.stop();
      await database.drop();
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
