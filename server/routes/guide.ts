import type { FastifyInstance, FastifyRequest } from 'fastify';

import { GUIDE_LIMITS, type GuideResponse } from '@/data/guide/contract';
import type { GuideEngine } from '@/server/guide/types';
import { HttpError } from '@/server/http/errors';
import { createPacer } from '@/server/http/pacing';
import { createRateLimitConfig } from '@/server/http/rateLimit';
import { parseBody } from '@/server/http/validation';
import { createQuotaKey } from '@/server/quota/quotaKey';
import type { QuotaStore } from '@/server/quota/types';

import { guideRequestSchema } from './guideRequestSchema';

/** Bounds the engine's queue so that an admitted request finishes within the app's 20 s timeout. */
export const MAX_CONCURRENT_GUIDE_REQUESTS = 50;

const DAILY_LIMIT = GUIDE_LIMITS.requestsPerDay;

const waitForEngineSlot = createPacer();

type GuideRouteOptions = { engine: GuideEngine; quotaStore: QuotaStore; getNow(): Date };

function createDailyLimitError(): HttpError {
  return new HttpError(
    429,
    'daily_limit_reached',
    `Limit of ${DAILY_LIMIT} requests per day reached`,
  );
}

async function answerRequest(
  httpRequest: FastifyRequest,
  { engine, quotaStore, getNow }: GuideRouteOptions,
): Promise<GuideResponse> {
  const request = parseBody(guideRequestSchema, httpRequest.body);
  const quotaKey = createQuotaKey(request, getNow());
  const usage = await quotaStore.getUsage(quotaKey);
  if (usage.usedCount >= DAILY_LIMIT && !usage.isCharged) throw createDailyLimitError();

  await waitForEngineSlot();
  const answer = await engine.answer({
    text: request.text,
    entries: request.includeNotes ? request.entries : [],
    styleIds: request.styleIds,
  });
  if ('declined' in answer) return { declined: true, message: answer.message };

  const { recommendations } = answer;
  // A closed socket means that the app has timed out and shown this request as failed.
  const isSuccess = recommendations.length > 0 && !httpRequest.socket.destroyed;
  const usedCount =
    isSuccess && !usage.isCharged
      ? await quotaStore.chargeRequest(quotaKey, DAILY_LIMIT)
      : usage.usedCount;
  if (usedCount === null) throw createDailyLimitError();
  return { recommendations, remaining: DAILY_LIMIT - usedCount };
}

export function addGuideRoute(app: FastifyInstance, options: GuideRouteOptions): void {
  let activeRequestCount = 0;

  // The app sets its counter to 0 on a 429, so every refusal but the daily limit is a 503.
  app.post('/guide', { config: createRateLimitConfig(503) }, async (request) => {
    if (activeRequestCount >= MAX_CONCURRENT_GUIDE_REQUESTS) {
      throw new HttpError(503, 'overloaded', 'Too many Guide requests are in progress', {
        retryAfterSeconds: 2,
      });
    }
    activeRequestCount += 1;
    try {
      return await answerRequest(request, options);
    } finally {
      activeRequestCount -= 1;
    }
  });
}
