import { randomUUID } from 'node:crypto';

import type { Executor } from './connection';
import { databaseEpoch } from './schema';

export async function createDatabaseEpochIfMissing(executor: Executor): Promise<void> {
  const rowCount = await executor.$count(databaseEpoch);
  if (rowCount === 0) await executor.insert(databaseEpoch).values({});
}

export async function readDatabaseEpoch(executor: Executor): Promise<string> {
  const [row] = await executor.select().from(databaseEpoch);
  if (!row) throw new Error('Table database_epoch has no row');
  return row.epoch;
}

export async function renewDatabaseEpoch(executor: Executor): Promise<void> {
  await executor.update(databaseEpoch).set({ epoch: randomUUID() });
}
