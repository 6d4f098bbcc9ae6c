import { connectDatabase } from '@levelmark/server/database/connection';
import { createLogger } from '@levelmark/server/logger';
import { test as baseTest } from 'vitest';

import { type ServerProcess, startServerProcess } from './serverProcess';
import { createTestStorage } from './testStorage';

/** Each test gets an empty database and media directory, on which it starts server processes. */
export const test = baseTest
  .extend('storage', async ({}, { onCleanup }) => {
    const storage = await createTestStorage();
    onCleanup(storage.remove);
    return storage;
  })
  .extend('database', ({ storage }, { onCleanup }) => {
    const database = connectDatabase(storage.databaseUrl, createLogger('silent'));
    onCleanup(() => database.$client.end());
    return database;
  })
  .extend('startInstance', ({ storage }, { onCleanup }) => {
    const instances: ServerProcess[] = [];
    onCleanup(async () => {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    });
    return async () => {
      const instance = await startServerProcess(storage);
      instances.push(instance);
      return instance;
    };
  });
