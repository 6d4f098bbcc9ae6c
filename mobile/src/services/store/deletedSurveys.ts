import { getSurveyId, type SyncedRecord, type VersionedRecord } from '@levelmark/core';
import { compact } from 'es-toolkit';

import { isUnsent, type RecordEntry } from './entry';
import { findEntry, getIndexPartitionName, type RecordsState } from './partitions';
import { updateExistingEntries } from './updateEntries';

/** Lists the survey tombstones among `received` whose content has an unsent edit in `state`. */
export function listDeletionsWithUnsentWork(
  state: RecordsState,
  received: readonly VersionedRecord[],
): VersionedRecord[] {
  return received.filter(({ record }) => {
    if (record.recordType !== 'survey' || !record.deleted) return false;
    const entries = Object.values(state.content[record.projectId]?.[record.id] ?? {});
    const isDeletedLocally = findEntry(state, record)?.record.deleted ?? true;
    return !isDeletedLocally && entries.some(isUnsent);
  });
}

/** Lists the surveys that a pull deleted before `edits` to their content, such as a photo import, were saved. */
export function listEditedDeletedSurveys(
  { index }: RecordsState,
  edits: readonly { record: SyncedRecord }[],
): RecordEntry[] {
  const surveyEntries = edits.map(({ record }) => {
    const surveyId = getSurveyId(record);
    return surveyId && index[getIndexPartitionName(record.projectId)]?.[surveyId];
  });
  return compact(surveyEntries).filter(({ record, pending }) => record.deleted && !pending);
}

/**
 * The server accepts content in a deleted survey, where no screen shows it. An undeleted conflict
 * copy of the survey flags the project, and restoring that copy shows the content again.
 */
export function addUndeletedCopies(
  state: RecordsState,
  deletions: readonly { record: SyncedRecord }[],
): RecordsState {
  return updateExistingEntries(state, deletions, (entry) => {
    const { record, conflictCopies = [] } = entry;
    if (record.recordType !== 'survey' || !record.deleted) return entry;
    if (conflictCopies.some((copy) => !copy.record.deleted)) return entry;
    const copy = { record: { ...record, deleted: false }, updatedBy: record.technicianId };
    return { ...entry, conflictCopies: [...conflictCopies, copy] };
  });
}
