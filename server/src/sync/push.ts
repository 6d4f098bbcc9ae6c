import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type Change,
  type ChangeResult,
  LIMITS,
  parseChange,
  type PushContext,
  resolvePush,
  type SyncedRecord,
} from '@levelmark/core';
import { chunk } from 'es-toolkit';

import type { Database } from '../database/connection';
import { saveChangeResults } from './changeResults';
import { loadPushSnapshot } from './pushSnapshot';
import { withRecordLock, writeRecords } from './recordWrites';

export async function pushChanges(
  database: Database,
  context: PushContext,
  changes: Change[],
): Promise<ChangeResult[]> {
  if (changes.length === 0) return [];
  const parsedChanges = changes.map(parseChange);
  return withRecordLock(database, context.companyId, async (lock) => {
    const snapshot = await loadPushSnapshot(lock, parsedChanges);
    const { results, writes } = resolvePush(parsedChanges, snapshot, context);
    await writeRecords(lock, writes);
    await saveChangeResults(lock.transaction, context, results);
    return results;
  });
}

/** Stores records that the server created, under the rules of a push: all of them or none. */
export function insertRecords(
  database: Database,
  context: PushContext,
  newRecords: readonly SyncedRecord[],
): Promise<void> {
  const changes = newRecords.map((record) =>
    parseChange({ changeId: randomUUID(), baseVersion: 0, record }),
  );
  return withRecordLock(database, context.companyId, async (lock) => {
    for (const page of chunk(changes, LIMITS.changesPerSync)) {
      const { results, writes } = resolvePush(page, await loadPushSnapshot(lock, page), context);
      const rejection = results.find((result) => result.status === 'rejected');
      if (rejection) {
        const code = rejection.code === 'project_deleted' ? rejection.code : 'invalid_request';
        throw new ApiError(code, rejection.message);
      }
      await writeRecords(lock, writes);
    }
  });
}
