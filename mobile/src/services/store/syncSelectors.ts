import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { ReplicaState } from './createReplicaStore';
import { isUnsent, type ProjectSyncState } from './entry';
import { listLocalWork } from './partitions';

export interface SyncStatus {
  isSyncing: boolean;
  /** False without a network, and after a request that got no response. */
  isOnline: boolean;
  /** True until the device has completed one sync. */
  isFirstSync: boolean;
  receivedRecordCount: number;
  /** The number of records and files that the server does not have yet. */
  pendingCount: number;
  lastSyncedAt?: number;
}

const selectIndexLocalWork = createSelector(
  [(state: ReplicaState) => state.records.index],
  (index) => listLocalWork(index),
);

export const selectLocalWork = createSelector(
  [selectIndexLocalWork, (state: ReplicaState) => state.records.content],
  (indexEntries, content) => [
    ...indexEntries,
    ...Object.values(content).flatMap((partitions) => listLocalWork(partitions)),
  ],
);

/** The state of each project that is not synced. The result keeps its identity while it is equal. */
export const selectProjectSyncStates = createSelector(
  [selectLocalWork],
  (entries) => {
    const states: Record<string, ProjectSyncState> = {};
    for (const { record, conflictCopies } of entries) {
      if (conflictCopies) states[record.projectId] = 'conflict';
      else states[record.projectId] ??= 'pending';
    }
    return states;
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

const selectPendingCount = createSelector(
  [selectLocalWork],
  (entries) => entries.filter(isUnsent).length,
);

export const selectSyncStatus = createSelector(
  [
    (state: ReplicaState) => state.activity,
    (state: ReplicaState) => state.checkpoint.lastSyncedAt,
    selectPendingCount,
  ],
  (
    { isSyncing, hasNetwork, syncFailure, receivedRecordCount },
    lastSyncedAt,
    pendingCount,
  ): SyncStatus => ({
    isSyncing,
    isOnline: hasNetwork && !syncFailure?.isConnectionError,
    isFirstSync: lastSyncedAt === undefined,
    receivedRecordCount,
    pendingCount,
    lastSyncedAt,
  }),
);
