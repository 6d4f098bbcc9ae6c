import { findEditRejection, type SyncedRecord } from '@levelmark/core';
import { showErrorToast } from '../../components/common/toasts';
import type { AppThunk } from '../store';
import { createChange } from './createChange';
import { selectProjectRecords } from './selectors';
import { queueChanges } from './syncSlice';

/** Queues `edit` for the next push. Shows the reason and returns false when it is invalid or over a limit. */
export function saveRecords(edit: readonly SyncedRecord[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const [firstRecord] = edit;
    if (!firstRecord) return true;
    const state = getState();
    const rejection = findEditRejection(edit, [
      ...selectProjectRecords(state, firstRecord.projectId).values(),
    ]);
    if (rejection) {
      showErrorToast(rejection.message);
      return false;
    }
    dispatch(queueChanges(edit.map((record) => createChange(state.sync, record, Date.now()))));
    return true;
  };
}
