import { mergePinPhotos, type SyncedRecord } from '@levelmark/core';

import type { AppThunk, RootState } from '../store';
import { saveRecords } from './saveRecords';
import { selectProjectRecords } from './selectors';
import { discardConflictCopy } from './syncSlice';
import type { ConflictCopy } from './syncState';

function selectCurrentRecord(state: RootState, record: SyncedRecord): SyncedRecord {
  return selectProjectRecords(state, record.projectId).get(record.id) ?? record;
}

export function keepCurrentVersion({
  changeId,
  record,
  rejectionMessage,
}: ConflictCopy): AppThunk<void> {
  return (dispatch, getState) => {
    const current = selectCurrentRecord(getState(), record);
    // The photos of a rejected change would be rejected again.
    const merged = rejectionMessage === undefined ? mergePinPhotos(current, record) : current;
    if (merged === current || dispatch(saveRecords([merged])))
      dispatch(discardConflictCopy(changeId));
  };
}

export function restoreConflictCopy({ changeId, record }: ConflictCopy): AppThunk<void> {
  return (dispatch, getState) => {
    const restored = mergePinPhotos(record, selectCurrentRecord(getState(), record));
    if (dispatch(saveRecords([restored]))) dispatch(discardConflictCopy(changeId));
  };
}
