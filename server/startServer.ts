import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import type { HttpConfig } from './config';
import { createGuideEngine } from './guide/engine';
import { schedulePurge } from './retention';
import type { Stores } from './stores';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Serves until SIGINT or SIGTERM, then finishes the requests in progress and exits. */
export async function startServer(config: HttpConfig, stores: Stores): Promise<void> {
  const engine = await createGuideEngine();
  const app = await buildApp({ config, stores, engine, getNow: () => new Date() });
  const cancelPurge = schedulePurge(stores, (err) => app.log.error({ err }, 'Purge failed'));

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'Shutting down after an uncaught error');
    else app.log.info({ signal }, 'Shutting down');
    cancelPurge();
    await app.close();
    await Promise.all([engine.close(), stores.close()]);
  });

  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new Error(
      `Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}: ${error.message}`,
    );
  });
}
