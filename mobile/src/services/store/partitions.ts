import { getSurveyId, isIndexRecord, type SyncedRecord } from '@levelmark/core';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { hasLocalWork, type RecordEntry } from './entry';

// Both constants are part of the storage format.
const INDEX_PARTITION_COUNT = 64;
export const PROJECT_PARTITION_NAME = '_project';

/** Entries by record id. A partition is stored as one value. */
export type Partition = Record<string, RecordEntry>;

/** Partitions by name. */
export type Partitions = Record<string, Partition>;

export interface RecordsState {
  /** All project and survey records. A project and its surveys share a partition. */
  index: Partitions;
  /** The content of the loaded projects, by project id: a partition per survey, and one for the rest. */
  content: Record<string, Partitions>;
}

export function getIndexPartitionName(projectId: string): string {
  let hash = 0;
  for (let index = 0; index < projectId.length; index += 1)
    hash = (hash * 31 + projectId.charCodeAt(index)) % 65_521;
  return String(hash % INDEX_PARTITION_COUNT);
}

export function getPartitionName(record: SyncedRecord): string {
  if (isIndexRecord(record)) return getIndexPartitionName(record.projectId);
  return getSurveyId(record) ?? PROJECT_PARTITION_NAME;
}

export function findEntry(records: RecordsState, record: SyncedRecord): RecordEntry | undefined {
  const partitions = isIndexRecord(record) ? records.index : records.content[record.projectId];
  return partitions?.[getPartitionName(record)]?.[record.id];
}

export function findProjectEntry(
  records: RecordsState,
  projectId: string,
): RecordEntry | undefined {
  return records.index[getIndexPartitionName(projectId)]?.[projectId];
}

/** Enumerating thousands of keys is slow, and several selectors read each version of a partition. */
export const listPartitionEntries = weakMapMemoize((partition: Partition): readonly RecordEntry[] =>
  Object.values(partition),
);

export function listPartitionRecords(partition: Partition = {}): SyncedRecord[] {
  return listPartitionEntries(partition).map(({ record }) => record);
}

export function listEntries(partitions: Partitions = {}): RecordEntry[] {
  return Object.values(partitions).flatMap((partition) => Object.values(partition));
}

/** The entries of a project's index records and of its loaded content. */
export function listProjectEntries(records: RecordsState, projectId: string): RecordEntry[] {
  const indexEntries = Object.values(records.index[getIndexPartitionName(projectId)] ?? {});
  return [
    ...indexEntries.filter(({ record }) => record.projectId === projectId),
    ...listEntries(records.content[projectId]),
  ];
}

const filterLocalWork = weakMapMemoize((partition: Partition) =>
  listPartitionEntries(partition).filter(hasLocalWork),
);

export function listLocalWork(partitions: Partitions = {}): RecordEntry[] {
  return Object.values(partitions).flatMap((partition) => filterLocalWork(partition));
}

/** The projects whose content holds local work. Such content is always loaded. */
export function listLocalWorkProjectIds(content: RecordsState['content']): string[] {
  return Object.keys(content).filter((projectId) => listLocalWork(content[projectId]).length > 0);
}
