import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { EXPO_OFFLINE_ENVIRONMENT } from '@/scripts/support/expo';

const { values: options } = parseArgs({
  options: {
    sample: { type: 'boolean' },
    phone: { type: 'boolean' },
    port: { type: 'string', default: '8081' },
  },
});
const serverPort = process.env.PORT ?? '8787';

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --import tsx dev/server.ts',
      env: {
        HOST: options.phone ? '0.0.0.0' : '127.0.0.1',
        PORT: serverPort,
        CORS_ORIGINS: `http://localhost:${options.port},http://127.0.0.1:${options.port}`,
      },
    },
    {
      name: 'app',
      command: `expo start dev --port ${Number(options.port)} ${options.phone ? '--lan' : '--web --localhost'}`,
      env: {
        ...EXPO_OFFLINE_ENVIRONMENT,
        BROWSER: 'none',
        // Metro cannot serve a lazy chunk from outside its project root, which is dev/.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
        EXPO_PUBLIC_DEV_SAMPLE_JOURNAL: options.sample ? '1' : '',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
