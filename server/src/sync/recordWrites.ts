import {
  getSurveyUsage,
  isIndexRecord,
  type ServerRecord,
  type SyncedRecord,
} from '@levelmark/core';
import { eq, sql } from 'drizzle-orm';

import { companies } from '../company/schema';
import { type Database, type Executor, runTransaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { updateProjectSummaries } from '../projects/summaries';
import { records } from './schema';

/** A transaction that holds the lock on one company's version counter. */
export interface RecordLock {
  transaction: Executor;
  companyId: string;
  /** The company's highest record version, including this transaction's writes. */
  version: number;
}

/** The lock makes versions commit in ascending order, so that no cursor skips a slow commit. */
export function withRecordLock<Result>(
  database: Database,
  companyId: string,
  operation: (lock: RecordLock) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [company] = await transaction
      .select({ version: companies.recordVersion })
      .from(companies)
      .where(eq(companies.id, companyId))
      .for('no key update');
    return operation({ transaction, companyId, version: requireFound(company, 'company').version });
  });
}

function convertToRow(companyId: string, write: ServerRecord): typeof records.$inferInsert {
  const { record } = write;
  return {
    ...write,
    ...getSurveyUsage(record),
    companyId,
    id: record.id,
    projectId: record.projectId,
    isIndexRecord: isIndexRecord(record),
    surveyDate: record.recordType === 'survey' && !record.deleted ? record.date : null,
    shareToken: record.recordType === 'report' ? record.shareToken : null,
  };
}

export async function writeRecords(lock: RecordLock, writes: ServerRecord[]): Promise<void> {
  if (writes.length === 0) return;
  const { transaction, companyId } = lock;
  await transaction
    .insert(records)
    .values(writes.map((write) => convertToRow(companyId, write)))
    .onConflictDoUpdate({
      target: [records.companyId, records.id],
      // A record never changes its type, project or survey.
      set: {
        record: sql`excluded.record`,
        version: sql`excluded.version`,
        editVersion: sql`excluded.edit_version`,
        updatedBy: sql`excluded.updated_by`,
        itemCount: sql`excluded.item_count`,
        surveyDate: sql`excluded.survey_date`,
        shareToken: sql`excluded.share_token`,
      },
    });
  lock.version = Math.max(...writes.map((write) => write.version));
  await transaction
    .update(companies)
    .set({ recordVersion: lock.version })
    .where(eq(companies.id, companyId));
  const writtenRecords = writes.map((write) => write.record);
  await updateProjectSummaries(transaction, companyId, writtenRecords);
}

/** Replaces `stored` with a `record` that differs in server-owned fields, which conflicts with no edit. */
export function writeServerFields(
  lock: RecordLock,
  stored: ServerRecord,
  record: SyncedRecord,
): Promise<void> {
  return writeRecords(lock, [{ ...stored, record, version: lock.version + 1 }]);
}
