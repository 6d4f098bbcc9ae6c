import type { VersionedRecord } from '@levelmark/core';

import { isUnsent } from './entry';
import { findEntry, type RecordsState } from './partitions';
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

/**
 * The server accepts content in a deleted survey, where no screen shows it. An undeleted conflict
 * copy of the survey flags the project, and restoring that copy shows the content again.
 */
export function addUndeletedCopies(
  state: RecordsState,
  deletions: readonly VersionedRecord[],
): RecordsState {
  return updateExistingEntries(state, deletions, (entry) => {
    const { record, conflictCopies = [] } = entry;
    if (record.recordType !== 'survey' || !record.deleted) return entry;
    if (conflictCopies.some((copy) => !copy.record.deleted)) return entry;
    const copy = { record: { ...record, deleted: false }, updatedBy: record.technicianId };
    return { ...entry, conflictCopies: [...conflictCopies, copy] };
  });
}
