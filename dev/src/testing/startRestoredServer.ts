import type { ServerDependencies } from '@levelmark/server/dependencies';

import { createDevDependencies } from '../server/createDevDependencies';
import { type SeededServer, startSeededServer } from '../server/startSeededServer';
import { createTestStorage } from './testStorage';

/** Starts a server on a new database and media directory, after `restore` has filled them. */
export async function startRestoredServer(
  restore: (dependencies: ServerDependencies, databaseUrl: string) => Promise<unknown>,
): Promise<SeededServer> {
  const { remove, ...storage } = await createTestStorage();
  const dependencies = createDevDependencies({ ...storage, publicUrl: 'http://127.0.0.1' });
  await restore(dependencies, storage.databaseUrl).finally(() =>
    dependencies.database.$client.end(),
  );
  const server = await startSeededServer({
    host: '127.0.0.1',
    port: 0,
    hasProjects: false,
    ...storage,
  });
  return { ...server, close: () => server.close().finally(remove) };
}
