import {
  filterValidChanges,
  getSurveyId,
  isNumberedItem,
  type ParsedChange,
  type PushSnapshot,
  type ServerRecord,
  type SurveyUsage,
  type SyncedRecord,
} from '@levelmark/core';
import { and, eq, gt, inArray, not, or, sum } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

import { findChangeResults } from './changeResults';
import { findRecords, isInProject, SERVER_RECORD_COLUMNS } from './recordQueries';
import type { RecordLock } from './recordWrites';
import { records } from './schema';

function loadSurveyUsages(lock: RecordLock, surveyIds: string[]): Promise<SurveyUsage[]> {
  const { surveyId, recordType } = records;
  return lock.transaction
    .select({ surveyId, recordType, itemCount: sum(records.itemCount).mapWith(Number) })
    .from(records)
    .where(and(eq(records.companyId, lock.companyId), inArray(surveyId, surveyIds)))
    .groupBy(surveyId, recordType);
}

/** Loads the records on which the numbers of the cracks and pins among `pushedRecords` depend. */
async function loadNumberingRecords(
  lock: RecordLock,
  pushedRecords: SyncedRecord[],
): Promise<ServerRecord[]> {
  const projectIds = uniq(pushedRecords.filter(isNumberedItem).map(({ projectId }) => projectId));
  if (projectIds.length === 0) return [];
  return lock.transaction
    .select(SERVER_RECORD_COLUMNS)
    .from(records)
    .where(
      and(
        eq(records.companyId, lock.companyId),
        inArray(records.projectId, projectIds),
        inArray(records.recordType, ['survey', 'planItem', 'photoPin']),
      ),
    );
}

/** Loads the records that the deletions among `changes` were made without. */
async function loadUnseenRecords(
  lock: RecordLock,
  changes: ParsedChange[],
): Promise<ServerRecord[]> {
  const conditions = compact(
    filterValidChanges(changes).map(
      ({ record, seenVersions }) =>
        seenVersions &&
        and(
          isInProject(lock.companyId, record.projectId),
          or(
            and(records.isIndexRecord, gt(records.version, seenVersions.index)),
            and(not(records.isIndexRecord), gt(records.version, seenVersions.content)),
          ),
        ),
    ),
  );
  if (conditions.length === 0) return [];
  return lock.transaction
    .select(SERVER_RECORD_COLUMNS)
    .from(records)
    .where(or(...conditions));
}

export async function loadPushSnapshot(
  lock: RecordLock,
  changes: ParsedChange[],
): Promise<PushSnapshot> {
  const { transaction, companyId, version } = lock;
  const pushedRecords = filterValidChanges(changes).map(({ record }) => record);
  const recordIds = uniq(pushedRecords.flatMap(({ id, projectId }) => [id, projectId]));
  const surveyIds = uniq(compact(pushedRecords.map(getSurveyId)));
  const changeIds = changes.map((change) => change.changeId);
  return {
    version,
    records: [
      ...(await findRecords(transaction, companyId, recordIds)),
      ...(await loadNumberingRecords(lock, pushedRecords)),
      ...(await loadUnseenRecords(lock, changes)),
    ],
    results: await findChangeResults(transaction, companyId, changeIds),
    usages: await loadSurveyUsages(lock, surveyIds),
  };
}
