import type { Database } from '@levelmark/server/database/connection';
import type { ServerDependencies } from '@levelmark/server/dependencies';

import { createFakeMailer, type FakeMailer } from '../fakes/mailer';
import { type SeededServer, startSeededServer } from '../server/startSeededServer';
import { createTestStorage } from './testStorage';

interface TestServerOptions extends Partial<ServerDependencies> {
  /** False seeds the companies and their members only. */
  hasProjects?: boolean;
}

export interface TestServer extends SeededServer {
  database: Database;
  databaseUrl: string;
  mediaDirectory: string;
  mailer: FakeMailer;
}

/** Starts the real server on a free port, with a seeded database that `close` drops. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { remove, ...storage } = await createTestStorage();
  const mailer = createFakeMailer();
  const seededServer = await startSeededServer({
    host: '127.0.0.1',
    port: 0,
    hasProjects: true,
    mailer,
    ...storage,
    ...options,
  });
  return {
    ...seededServer,
    ...storage,
    database: seededServer.dependencies.database,
    mailer,
    close: () => seededServer.close().finally(remove),
  };
}
