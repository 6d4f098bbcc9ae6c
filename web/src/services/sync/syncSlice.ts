import {
  type ChangeResult,
  hasEqualContent,
  LIMITS,
  type SyncResponse,
  type VersionedRecord,
} from '@levelmark/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findUndeletedCopy } from './deletedSurveys';
import { INITIAL_SYNC_STATE, type RecordChange, type SyncState } from './syncState';

interface SyncExchange {
  changes: readonly RecordChange[];
  response: SyncResponse;
  receivedAtMs: number;
}

function storeRecord(state: SyncState, versioned: VersionedRecord): void {
  const { id, projectId } = versioned.record;
  const projectRecords = (state.storedRecords[projectId] ??= {});
  if (versioned.version > (projectRecords[id]?.version ?? 0)) projectRecords[id] = versioned;
}

function applyResult(state: SyncState, { record }: RecordChange, result: ChangeResult): void {
  const { changeId } = result;
  state.sentChanges = state.sentChanges.filter((change) => change.changeId !== changeId);
  if (result.status === 'rejected') {
    const rejectionMessage = result.message;
    state.conflictCopies.push({ changeId, record, updatedBy: state.memberId, rejectionMessage });
    return;
  }

  storeRecord(state, result.current);
  if (result.status === 'conflict') state.conflictCopies.push({ changeId, ...result.loser });

  // A later edit was made on this change. If this change lost, that edit has not seen the winner.
  const hasLost = result.status === 'conflict' && hasEqualContent(result.loser.record, record);
  const laterChange = state.queuedChanges.find((change) => change.record.id === record.id);
  if (laterChange && !hasLost) laterChange.baseVersion = result.current.version;
}

/** After a restore from backup, no version that this page holds is valid. */
function discardVersions(state: SyncState): void {
  state.storedRecords = {};
  state.projectCursors = {};
  for (const change of [...state.sentChanges, ...state.queuedChanges]) change.baseVersion = 0;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    resetSync: (_, { payload }: PayloadAction<Pick<SyncState, 'memberId' | 'conflictCopies'>>) => ({
      ...INITIAL_SYNC_STATE,
      ...payload,
    }),
    queueChanges(state, { payload: changes }: PayloadAction<RecordChange[]>) {
      const recordIds = new Set(changes.map(({ record }) => record.id));
      const otherChanges = state.queuedChanges.filter(({ record }) => !recordIds.has(record.id));
      state.queuedChanges = [...otherChanges, ...changes];
    },
    startPush(state) {
      if (state.sentChanges.length > 0) return;
      state.sentChanges = state.queuedChanges.splice(0, LIMITS.changesPerSync);
    },
    finishPush(state, { payload: errorMessage }: PayloadAction<string | undefined>) {
      state.pushErrorMessage = errorMessage;
    },
    retryPush(state) {
      state.pushErrorMessage = undefined;
    },
    receiveRecords(state, { payload: records }: PayloadAction<VersionedRecord[]>) {
      for (const versioned of records) {
        const undeletedCopy = findUndeletedCopy(state, versioned);
        if (undeletedCopy) state.conflictCopies.push(undeletedCopy);
        storeRecord(state, versioned);
      }
    },
    receiveExchange(state, { payload }: PayloadAction<SyncExchange>) {
      const { changes, response, receivedAtMs } = payload;
      const previousEpoch = state.databaseEpoch ?? response.databaseEpoch;
      if (previousEpoch !== response.databaseEpoch) discardVersions(state);
      state.databaseEpoch = response.databaseEpoch;
      state.companyVersion = response.companyVersion;
      state.clockOffsetMs = response.serverTime - receivedAtMs;

      for (const result of response.results) {
        const change = changes.find(({ changeId }) => changeId === result.changeId);
        if (change) applyResult(state, change, result);
      }
      for (const versioned of response.records) storeRecord(state, versioned);
      Object.assign(state.projectCursors, response.projectCursors);
    },
    discardConflictCopy(state, { payload: changeId }: PayloadAction<string>) {
      state.conflictCopies = state.conflictCopies.filter((copy) => copy.changeId !== changeId);
    },
  },
});

export const {
  resetSync,
  queueChanges,
  startPush,
  finishPush,
  retryPush,
  receiveRecords,
  receiveExchange,
  discardConflictCopy,
} = syncSlice.actions;
