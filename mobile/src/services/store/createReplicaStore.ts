import { configureStore, type Store } from '@reduxjs/toolkit';

import { siteFetchSlice, type SiteFetchState } from '../site/siteFetchSlice';
import { type AccountState, createAccountReducer } from './accountSlice';
import { activitySlice, type ActivityState } from './activitySlice';
import { checkpointSlice, type CheckpointState } from './checkpointSlice';
import type { RecordsState } from './partitions';
import { recordsSlice } from './recordsSlice';

export interface StoredState {
  account: AccountState;
  records: RecordsState;
  checkpoint: CheckpointState;
}

export interface ReplicaState extends StoredState {
  activity: ActivityState;
  siteFetches: SiteFetchState;
}

export type ReplicaStore = Store<ReplicaState>;

/** Each member has a store of their own, so no late response can reach the next member's data. */
export function createReplicaStore(preloadedState: StoredState): ReplicaStore {
  return configureStore({
    reducer: {
      account: createAccountReducer(preloadedState.account),
      records: recordsSlice.reducer,
      checkpoint: checkpointSlice.reducer,
      activity: activitySlice.reducer,
      siteFetches: siteFetchSlice.reducer,
    },
    preloadedState,
    // Both development checks visit every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
