import type { SyncedRecord } from '@levelmark/core';
import { useCallback } from 'react';

import { showErrorToast } from '../../components/common/toast';
import { UserFacingError } from '../api/requestErrors';
import { selectSyncStatus, type SyncStatus } from '../store/syncSelectors';
import { useMemberSession, useReplicaSelector } from './sessionHooks';

/** The returned function shows a toast and returns false when the edit is refused. */
export function useSaveRecords(): (edit: readonly SyncedRecord[]) => boolean {
  const { saveRecords } = useMemberSession();
  return useCallback(
    (edit) => {
      try {
        saveRecords(edit);
        return true;
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
        showErrorToast(error.message);
        return false;
      }
    },
    [saveRecords],
  );
}

export function useSyncStatus(): SyncStatus {
  return useReplicaSelector(selectSyncStatus);
}

/** The returned function never rejects. */
export function useSyncNow(): () => Promise<void> {
  return useMemberSession().scheduler.syncNow;
}
