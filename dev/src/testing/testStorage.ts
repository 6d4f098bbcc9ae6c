import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../server/databases';

export interface TestStorage {
  databaseUrl: string;
  mediaDirectory: string;
  remove: () => Promise<void>;
}

/** Creates an empty database and an empty media directory. */
export async function createTestStorage(): Promise<TestStorage> {
  const databaseName = `levelmark_test_${randomBytes(8).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'levelmark-media-'));
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory,
    remove: async () => {
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
