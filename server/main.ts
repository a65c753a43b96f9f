import { runCommand } from './commandLine';
import { parseConfig, serverConfigSchema } from './config';
import { startServer } from './startServer';
import { openPostgresStores } from './stores';

runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  await startServer(config, await openPostgresStores(config.DATABASE_URL));
});
