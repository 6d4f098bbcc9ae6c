import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applySyncResponse } from './actions';

export interface SyncFailure {
  message: string;
  isConnectionError: boolean;
}

/** What sync is doing now. It is not stored. */
export interface ActivityState {
  hasNetwork: boolean;
  isSyncing: boolean;
  /** The number of records that the running sync has pulled. */
  receivedRecordCount: number;
  syncFailure?: SyncFailure;
  hasWriteFailure: boolean;
}

const initialState: ActivityState = {
  hasNetwork: true,
  isSyncing: false,
  receivedRecordCount: 0,
  hasWriteFailure: false,
};

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    setHasNetwork: (state, { payload }: PayloadAction<boolean>) => {
      state.hasNetwork = payload;
    },
    setHasWriteFailure: (state, { payload }: PayloadAction<boolean>) => {
      state.hasWriteFailure = payload;
    },
    startSync: (state) => {
      state.isSyncing = true;
      state.receivedRecordCount = 0;
    },
    finishSync: (state, { payload }: PayloadAction<SyncFailure | undefined>) => {
      state.isSyncing = false;
      state.syncFailure = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(applySyncResponse, (state, { payload }) => {
      state.receivedRecordCount += payload.response.records.length;
      state.syncFailure = undefined;
    });
  },
});

export const activityActions = activitySlice.actions;
