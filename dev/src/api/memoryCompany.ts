import {
  ApiError,
  buildPullPage,
  type Change,
  type ChangeResult,
  type CompanyData,
  getSurveyUsage,
  getVersionedRecord,
  isIndexRecord,
  parseChange,
  type PullCursors,
  type PullPage,
  RECENT_PROJECT_COUNT,
  type RecordOfType,
  RECORDS_PER_PULL,
  type RecordType,
  resolvePush,
  type ServerRecord,
  type SyncedRecord,
} from '@levelmark/core';
import { orderBy, sortBy, uniq } from 'es-toolkit';

/** One company's data in the in-memory API. */
export interface MemoryCompany {
  data: CompanyData;
  dataVersion: number;
  recordVersion: number;
  records: Map<string, ServerRecord>;
  results: ChangeResult[];
  filesByMediaId: Map<string, ArrayBuffer>;
}

export function createMemoryCompany(data: CompanyData): MemoryCompany {
  return {
    data,
    dataVersion: 1,
    recordVersion: 0,
    records: new Map(),
    results: [],
    filesByMediaId: new Map(),
  };
}

export function findRecord<Type extends RecordType>(
  company: MemoryCompany,
  recordType: Type,
  id: string,
): RecordOfType<Type> | undefined {
  return [company.records.get(id)?.record].find(
    (record): record is RecordOfType<Type> => record?.recordType === recordType,
  );
}

export function requireRecord<Type extends RecordType>(
  company: MemoryCompany,
  recordType: Type,
  id: string,
): RecordOfType<Type> {
  const record = findRecord(company, recordType, id);
  if (!record) throw new ApiError('not_found', 'This item was not found.');
  return record;
}

export function pushChanges(
  company: MemoryCompany,
  memberId: string,
  changes: readonly Change[],
): ChangeResult[] {
  const records = [...company.records.values()];
  const snapshot = {
    version: company.recordVersion,
    records,
    results: company.results,
    usages: records.map(({ record }) => getSurveyUsage(record)),
  };
  const { results, writes } = resolvePush(changes.map(parseChange), snapshot, {
    companyId: company.data.company.id,
    memberId,
    nowMs: Date.now(),
  });
  for (const write of writes) {
    company.records.set(write.record.id, write);
    company.recordVersion = Math.max(company.recordVersion, write.version);
  }
  company.results = company.results.concat(results);
  return results;
}

/** Replaces a stored record with one that differs only in server-owned fields. */
export function writeServerFields(company: MemoryCompany, record: SyncedRecord): void {
  const stored = company.records.get(record.id);
  if (!stored) throw new Error(`No record has the id ${record.id}`);
  company.recordVersion += 1;
  company.records.set(record.id, { ...stored, record, version: company.recordVersion });
}

export function pullRecords(company: MemoryCompany, cursors: PullCursors): PullPage {
  const newerRecords = [...company.records.values()].filter(
    ({ record, version }) =>
      version >
      ((isIndexRecord(record) ? cursors.indexCursor : cursors.projectCursors[record.projectId]) ??
        Infinity),
  );
  const page = sortBy(newerRecords, [({ record }) => !isIndexRecord(record), 'version']).slice(
    0,
    RECORDS_PER_PULL,
  );
  return buildPullPage(
    cursors,
    page.map(getVersionedRecord),
    newerRecords.length > RECORDS_PER_PULL,
  );
}

export function listRecentProjectIds(company: MemoryCompany): string[] {
  const latestFirst = orderBy(
    [...company.records.values()],
    [({ record }) => record.updatedAt],
    ['desc'],
  );
  return uniq(latestFirst.map(({ record }) => record.projectId))
    .filter((projectId) => !findRecord(company, 'project', projectId)?.deleted)
    .slice(0, RECENT_PROJECT_COUNT);
}
