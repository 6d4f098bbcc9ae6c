import { isIndexRecord, type SyncedRecord } from '@levelmark/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { omit } from 'es-toolkit';

import { applySyncResponse, evictContent, resetDatabaseEpoch, saveEdits } from './actions';

// Coarse, so that a series of edits does not sort the project list again for each one.
const CHANGE_TIME_RESOLUTION_MS = millisecondsInMinute;

interface ProjectDownload {
  cursor: number;
  /** True once a pull has reached the end of the project's content. */
  isComplete?: boolean;
  isOpened?: boolean;
  /** The version of the latest pulled media record. */
  mediaVersion?: number;
  /** The `mediaVersion` up to which files are downloaded. */
  cachedMediaVersion?: number;
}

/** How far the device has pulled. It is stored after the records that it covers. */
export interface CheckpointState {
  databaseEpoch: string | null;
  indexCursor: number;
  /** The projects whose content the device holds, by project id. */
  downloads: Record<string, ProjectDownload>;
  /** The latest `updatedAt` in the content of each of those projects. */
  changeTimes: Record<string, number>;
  recentProjectIds: string[];
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  lastSyncedAt?: number;
}

const initialState: CheckpointState = {
  databaseEpoch: null,
  indexCursor: 0,
  downloads: {},
  changeTimes: {},
  recentProjectIds: [],
  clockOffsetMs: 0,
};

function ensureDownload(state: CheckpointState, projectId: string): ProjectDownload {
  return (state.downloads[projectId] ??= { cursor: 0 });
}

function updateChangeTimes(
  state: CheckpointState,
  items: readonly { record: SyncedRecord }[],
): void {
  const latestTimes = new Map<string, number>();
  for (const { record } of items) {
    if (!isIndexRecord(record))
      latestTimes.set(
        record.projectId,
        Math.max(record.updatedAt, latestTimes.get(record.projectId) ?? 0),
      );
  }
  for (const [projectId, updatedAt] of latestTimes) {
    if (updatedAt - (state.changeTimes[projectId] ?? 0) >= CHANGE_TIME_RESOLUTION_MS)
      state.changeTimes[projectId] = updatedAt;
  }
}

export const checkpointSlice = createSlice({
  name: 'checkpoint',
  initialState,
  reducers: {
    markProjectOpened: (state, { payload: projectId }: PayloadAction<string>) => {
      ensureDownload(state, projectId).isOpened = true;
    },
    markFilesCached: (
      state,
      { payload }: PayloadAction<{ projectId: string; mediaVersion?: number }>,
    ) => {
      const download = state.downloads[payload.projectId];
      if (download) download.cachedMediaVersion = payload.mediaVersion;
    },
    setDatabaseEpoch: (state, { payload }: PayloadAction<string>) => {
      state.databaseEpoch = payload;
    },
    setLastSyncedAt: (state, { payload }: PayloadAction<number>) => {
      state.lastSyncedAt = payload;
    },
    clearCursors: ({ databaseEpoch, clockOffsetMs }) => ({
      ...initialState,
      databaseEpoch,
      clockOffsetMs,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(saveEdits, (state, { payload }) => {
      for (const projectId of payload.createdProjectIds)
        state.downloads[projectId] = { cursor: 0, isComplete: true, isOpened: true };
      updateChangeTimes(state, payload.edits);
    });
    builder.addCase(applySyncResponse, (state, { payload: { response, receivedAt } }) => {
      state.indexCursor = response.indexCursor ?? state.indexCursor;
      state.clockOffsetMs = response.serverTime - receivedAt;
      state.recentProjectIds = response.recentProjectIds;
      for (const [projectId, cursor] of Object.entries(response.projectCursors)) {
        const download = ensureDownload(state, projectId);
        download.cursor = cursor;
        if (!response.hasMore) download.isComplete = true;
      }
      for (const { record, version } of response.records) {
        if (record.recordType === 'media')
          ensureDownload(state, record.projectId).mediaVersion = version;
      }
      updateChangeTimes(state, response.records);
    });
    builder.addCase(resetDatabaseEpoch, (state, { payload: databaseEpoch }) => {
      state.databaseEpoch = databaseEpoch;
      state.indexCursor = 0;
      for (const download of Object.values(state.downloads)) {
        download.cursor = 0;
        download.cachedMediaVersion = undefined;
      }
    });
    builder.addCase(evictContent, (state, { payload: projectId }) => {
      state.downloads = omit(state.downloads, [projectId]);
      state.changeTimes = omit(state.changeTimes, [projectId]);
    });
  },
});

export const checkpointActions = checkpointSlice.actions;
