import type { GuideRequest, GuideResponse, Recommendation } from '@/data/guide/contract';
import { selectKnownRecommendations } from '@/data/guide/response';
import type { GuideClient } from '@/services/types';

import { GuideRequestError, type GuideErrorCode } from './GuideRequestError';

const TIMEOUT_MS = 20_000;

export type GuideResult = {
  outcome: 'answered' | 'no_match' | 'declined' | 'timeout' | GuideErrorCode;
  /** Absent when the request failed. */
  reply?: { text: string; recommendations: Recommendation[] };
  /** Absent when the server did not report the quota. */
  remainingCount?: number;
};

function convertResponse(response: GuideResponse): GuideResult {
  if ('declined' in response) {
    return { outcome: 'declined', reply: { text: response.message, recommendations: [] } };
  }
  const recommendations = selectKnownRecommendations(response.recommendations);
  return {
    outcome: recommendations.length > 0 ? 'answered' : 'no_match',
    reply: { text: '', recommendations },
    remainingCount: response.remaining,
  };
}

function convertError(error: unknown): GuideResult {
  const outcome = error instanceof GuideRequestError ? error.code : 'server_error';
  return outcome === 'limit_reached' ? { outcome, remainingCount: 0 } : { outcome };
}

/**
 * Never rejects. Once `controller` is aborted, by the timeout or by the caller, the outcome is
 * `timeout` and a later reply is ignored.
 */
export function askGuide(
  client: GuideClient,
  payload: GuideRequest,
  controller: AbortController,
): Promise<GuideResult> {
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const abortResult = new Promise<GuideResult>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve({ outcome: 'timeout' }));
  });
  const clientResult = client.ask(payload, controller.signal).then(convertResponse, convertError);
  return Promise.race([abortResult, clientResult]).finally(() => clearTimeout(timer));
}
