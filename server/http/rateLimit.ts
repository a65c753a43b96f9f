import type { RateLimitOptions } from '@fastify/rate-limit';

import { HttpError } from './errors';

/** Returns route config that gives the route its own counters. The plugin sets Retry-After. */
export function createRateLimitConfig(statusCode: number): { rateLimit: RateLimitOptions } {
  return {
    rateLimit: {
      errorResponseBuilder: (_request, { max }) =>
        new HttpError(statusCode, 'rate_limited', `Limit of ${max} requests per minute exceeded`),
    },
  };
}
