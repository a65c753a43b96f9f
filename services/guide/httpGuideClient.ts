import { isGuideResponse } from '@/data/guide/response';
import { postJson } from '@/services/http';
import type { GuideClient } from '@/services/types';

import { GuideRequestError } from './GuideRequestError';

export function createHttpGuideClient(serverUrl: string): GuideClient {
  return {
    async ask(payload, signal) {
      const request = postJson({ serverUrl, path: '/guide', body: payload, signal });
      const { status, body } = await request.catch((cause: unknown) => {
        throw new GuideRequestError('offline', 'POST /guide received no response', { cause });
      });

      if (status !== 200) {
        const code = status === 429 ? 'limit_reached' : 'server_error';
        throw new GuideRequestError(code, `POST /guide returned status ${status}`);
      }
      if (!isGuideResponse(body)) {
        throw new GuideRequestError('server_error', 'POST /guide body is not a GuideResponse');
      }
      return body;
    },
  };
}
