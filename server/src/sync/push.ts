import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type Change,
  type ChangeResult,
  idSchema,
  LIMITS,
  type PushContext,
  type PushSnapshot,
  resolvePush,
  type SurveyUsage,
  type SyncedRecord,
} from '@levelmark/core';
import { and, eq, inArray, sum } from 'drizzle-orm';
import { chunk, compact, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { findChangeResults, saveChangeResults } from './changeResults';
import { findRecords } from './recordQueries';
import { type RecordLock, withRecordLock, writeRecords } from './recordWrites';
import { records } from './schema';

const recordKeysSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  // A record type without this field is valid with any value in it, which validation strips.
  surveyId: idSchema.optional().catch(undefined),
});

function loadSurveyUsages(lock: RecordLock, surveyIds: string[]): Promise<SurveyUsage[]> {
  const { surveyId, recordType } = records;
  return lock.transaction
    .select({ surveyId, recordType, itemCount: sum(records.itemCount).mapWith(Number) })
    .from(records)
    .where(and(eq(records.companyId, lock.companyId), inArray(surveyId, surveyIds)))
    .groupBy(surveyId, recordType);
}

async function loadPushSnapshot(lock: RecordLock, changes: Change[]): Promise<PushSnapshot> {
  const { transaction, companyId, version } = lock;
  const keys = compact(changes.map((change) => recordKeysSchema.safeParse(change.record).data));
  const recordIds = uniq(keys.flatMap((key) => [key.id, key.projectId]));
  const surveyIds = uniq(compact(keys.map((key) => key.surveyId)));
  const changeIds = changes.map((change) => change.changeId);
  return {
    version,
    records: await findRecords(transaction, companyId, recordIds),
    results: await findChangeResults(transaction, companyId, changeIds),
    usages: await loadSurveyUsages(lock, surveyIds),
  };
}

export async function pushChanges(
  database: Database,
  context: PushContext,
  changes: Change[],
): Promise<ChangeResult[]> {
  if (changes.length === 0) return [];
  return withRecordLock(database, context.companyId, async (lock) => {
    const snapshot = await loadPushSnapshot(lock, changes);
    const { results, writes } = resolvePush(changes, snapshot, context);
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
  const changes = newRecords.map((record) => ({ changeId: randomUUID(), baseVersion: 0, record }));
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
