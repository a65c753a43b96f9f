import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, LogController } from 'fastify';

import type { HttpConfig } from './config';
import type { GuideEngine } from './guide/types';
import { BODY_LIMIT_BYTES, handleError, HttpError } from './http/errors';
import { createLoggerOptions, type LogStream } from './http/logging';
import { addEventsRoute } from './routes/events';
import { addGuideRoute } from './routes/guide';
import type { Stores } from './stores';

const UPLOAD_TIMEOUT_MS = 30_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

type AppOptions = {
  config: HttpConfig;
  stores: Stores;
  engine: GuideEngine;
  getNow(): Date;
  /** Defaults to standard output. */
  logStream?: LogStream;
};

export async function buildApp({
  config,
  stores,
  engine,
  getNow,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(
      404,
      'not_found',
      'The routes are POST /guide, POST /events and GET /health',
    );
  });
  // Node closes only idle connections at shutdown; an active one would stay open as keep-alive.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });

  if (config.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: config.CORS_ORIGINS,
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  await app.register(rateLimit, {
    global: false,
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });

  addEventsRoute(app, { eventStore: stores.eventStore, getNow });
  addGuideRoute(app, { engine, quotaStore: stores.quotaStore, getNow });
  app.get('/health', async () => {
    await stores.checkHealth();
    return { status: 'ok' };
  });
  return app;
}
