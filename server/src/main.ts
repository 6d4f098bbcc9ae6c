import { mkdir } from 'node:fs/promises';

import { once } from 'es-toolkit';

import { buildServer } from './buildServer';
import { createDependencies } from './createDependencies';
import { migrateDatabase } from './database/migrate';
import { scheduleMaintenance } from './operations/maintenance';
import { runCommand } from './operations/runCommand';
import { parseSettings } from './settings';

const IDLE_CHECK_INTERVAL_MS = 100;

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const dependencies = createDependencies(settings);
  await mkdir(dependencies.mediaDirectory, { recursive: true });
  await migrateDatabase(dependencies.database);

  const server = await buildServer(dependencies);
  const stopMaintenance = scheduleMaintenance(dependencies);
  server.addHook('preClose', (done) => {
    // A keep-alive connection whose request ends during shutdown would stay open until its timeout.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    done();
  });
  const stopServer = once(async () => {
    await Promise.all([server.close(), stopMaintenance()]);
    await dependencies.database.$client.end();
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void stopServer());
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
