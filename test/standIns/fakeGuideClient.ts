import { GUIDE_LIMITS, type GuideRequest, type GuideResponse } from '@/data/guide/contract';
import { GuideRequestError } from '@/services/guide/GuideRequestError';
import type { GuideClient } from '@/services/types';

export const SLOW_REPLY_DELAY_MS = 25_000;
export const DECLINE_MESSAGE = 'I only know my way around beer.';

const UNKNOWN_RECOMMENDATION = { styleId: 'moon-lager', reason: 'It is not in the catalog.' };

export const CANNED_RECOMMENDATIONS = [
  UNKNOWN_RECOMMENDATION,
  { styleId: 'witbier', reason: 'Orange peel and coriander suit the broth.' },
];

type Behavior =
  | 'recommend'
  | 'unknownOnly'
  | 'decline'
  | 'limitReached'
  | 'slow'
  | 'networkError'
  | 'serverError';

type FakeGuideClient = GuideClient & {
  /** How the next call behaves. Assign to it at any time. */
  behavior: Behavior;
  remainingCount: number;
  payloads: GuideRequest[];
};

/** Ignores the abort signal, so a slow reply still arrives after the caller's timeout. */
export function createFakeGuideClient(initialBehavior: Behavior = 'recommend'): FakeGuideClient {
  const client: FakeGuideClient = {
    behavior: initialBehavior,
    remainingCount: GUIDE_LIMITS.requestsPerDay,
    payloads: [],
    async ask(payload): Promise<GuideResponse> {
      const { behavior } = client;
      client.payloads.push(payload);
      if (behavior === 'limitReached') throw new GuideRequestError('limit_reached', 'Status 429');
      if (behavior === 'serverError') throw new GuideRequestError('server_error', 'Status 500');
      if (behavior === 'networkError') throw new GuideRequestError('offline', 'No response');
      if (behavior === 'decline') return { declined: true, message: DECLINE_MESSAGE };
      if (behavior === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS));
      }

      client.remainingCount = Math.max(client.remainingCount - 1, 0);
      return {
        recommendations:
          behavior === 'unknownOnly' ? [UNKNOWN_RECOMMENDATION] : CANNED_RECOMMENDATIONS,
        remaining: client.remainingCount,
      };
    },
  };
  return client;
}
