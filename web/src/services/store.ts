import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';

import { baseApi } from './api/baseApi';
import { addSessionListeners } from './sessionListeners';
import { sessionSlice } from './sessionSlice';
import { addConflictStorageListener } from './sync/conflictStorage';
import { addPushListener } from './sync/pushListener';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineSlices(baseApi, sessionSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function createStore(): Store<RootState> {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  addSessionListeners(listeners.startListening);
  addPushListener(listeners.startListening);
  addConflictStorageListener(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware().prepend(listeners.middleware).concat(baseApi.middleware),
  });
  setupListeners(store.dispatch);
  return store;
}
