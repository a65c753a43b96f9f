import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { DatabaseUnavailableError } from '@/server/database/connection';

export const BODY_LIMIT_BYTES = 128 * 1024;

/** An intended refusal. Its message goes to the client and is not logged. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

function convertBodyParserError(statusCode: number): HttpError {
  switch (statusCode) {
    case 413:
      return new HttpError(
        413,
        'body_too_large',
        `body: expected at most ${BODY_LIMIT_BYTES} bytes`,
        { field: 'body' },
      );
    case 415:
      return new HttpError(415, 'unsupported_media_type', 'Content-Type must be application/json');
    default:
      return new HttpError(400, 'invalid_body', 'body: expected valid JSON in UTF-8', {
        field: 'body',
      });
  }
}

function sendHttpError(reply: FastifyReply, { statusCode, code, message, details }: HttpError) {
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(statusCode).send({ error: code, message, field: details.field });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500 } = error;
  if (error instanceof HttpError) {
    sendHttpError(reply, error);
  } else if (error instanceof DatabaseUnavailableError) {
    request.log.warn({ err: error.cause }, error.message);
    sendHttpError(
      reply,
      new HttpError(503, 'database_unavailable', error.message, { retryAfterSeconds: 5 }),
    );
  } else if (statusCode < 500) {
    sendHttpError(reply, convertBodyParserError(statusCode));
  } else {
    request.log.error({ err: error, req: request }, 'Unhandled error');
    sendHttpError(reply, new HttpError(500, 'internal_error', 'Internal server error'));
  }
}
