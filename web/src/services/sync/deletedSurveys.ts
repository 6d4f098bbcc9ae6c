import { getSurveyId, type VersionedRecord } from '@levelmark/core';

import type { ConflictCopy, SyncState } from './syncState';

/**
 * The server accepts content in a deleted survey, where no page shows it. When `received` deletes
 * a survey that this page edited afterwards, returns the undeleted survey as a conflict copy.
 */
export function findUndeletedCopy(
  state: SyncState,
  { record: survey, updatedBy, version }: VersionedRecord,
): ConflictCopy | undefined {
  if (survey.recordType !== 'survey' || !survey.deleted || updatedBy === state.memberId) {
    return undefined;
  }
  const projectRecords = state.storedRecords[survey.projectId] ?? {};
  if (projectRecords[survey.id]?.record.deleted !== false) return undefined;

  const laterEdits = Object.values(projectRecords).filter(
    (stored) => stored.updatedBy === state.memberId && stored.version > version,
  );
  const hasHiddenEdit = [...laterEdits, ...state.sentChanges, ...state.queuedChanges].some(
    ({ record }) => getSurveyId(record) === survey.id,
  );
  if (!hasHiddenEdit) return undefined;
  return {
    changeId: `${survey.id}_${version}`,
    record: { ...survey, deleted: false },
    updatedBy: state.memberId,
  };
}
