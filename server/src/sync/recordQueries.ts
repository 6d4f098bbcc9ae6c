import type { RecordOfType, RecordType, ServerRecord } from '@levelmark/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { records } from './schema';

export type StoredRecord<Type extends RecordType> = ServerRecord & { record: RecordOfType<Type> };

export const VERSIONED_RECORD_COLUMNS = {
  record: records.record,
  updatedBy: records.updatedBy,
  version: records.version,
};

export const SERVER_RECORD_COLUMNS = {
  ...VERSIONED_RECORD_COLUMNS,
  editVersion: records.editVersion,
};

export function isInProject(companyId: string, projectId: string): SQL | undefined {
  return and(eq(records.companyId, companyId), eq(records.projectId, projectId));
}

export function findRecords(
  executor: Executor,
  companyId: string,
  ids: string[],
): Promise<ServerRecord[]> {
  return executor
    .select(SERVER_RECORD_COLUMNS)
    .from(records)
    .where(and(eq(records.companyId, companyId), inArray(records.id, ids)));
}

/** Also finds a tombstone. */
export async function findRecord<Type extends RecordType>(
  executor: Executor,
  companyId: string,
  recordType: Type,
  id: string,
): Promise<StoredRecord<Type> | undefined> {
  const rows = await findRecords(executor, companyId, [id]);
  return rows.find((row): row is StoredRecord<Type> => row.record.recordType === recordType);
}
