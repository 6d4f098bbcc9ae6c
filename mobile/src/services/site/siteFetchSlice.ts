import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SiteFetchStatus {
  isRefreshing: boolean;
  errorMessage?: string;
}

/** The latest site conditions request of each project, by project id. It is not stored. */
export type SiteFetchState = Record<string, SiteFetchStatus>;

const initialState: SiteFetchState = {};

export const siteFetchSlice = createSlice({
  name: 'siteFetches',
  initialState,
  reducers: {
    startFetch: (state, { payload: projectId }: PayloadAction<string>) => {
      state[projectId] = { isRefreshing: true };
    },
    finishFetch: (
      state,
      { payload }: PayloadAction<{ projectId: string; errorMessage?: string }>,
    ) => {
      state[payload.projectId] = { isRefreshing: false, errorMessage: payload.errorMessage };
    },
  },
});
