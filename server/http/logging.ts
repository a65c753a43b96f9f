import type { FastifyLoggerOptions } from 'fastify';

export type LogStream = FastifyLoggerOptions['stream'];

/** Replaces Fastify's serializers, which log the client's address and whole error objects. */
export function createLoggerOptions(stream: LogStream): FastifyLoggerOptions {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      // An error message may quote request data, as those of PostgreSQL and JSON.parse do.
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: '[redacted]',
        stack: error.stack?.replace(error.message, '') ?? '',
      }),
    },
  };
}
