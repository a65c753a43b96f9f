import { runCommand } from '@/server/commandLine';

import { getLaunchOptions } from './support/chromium';
import { createTemporaryDatabase } from './support/database';

// Fails with one line, before any slow step, when Chromium or PostgreSQL is unavailable.
runCommand(async () => {
  getLaunchOptions();
  const database = await createTemporaryDatabase();
  await database.drop();
});
