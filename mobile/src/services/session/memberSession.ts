import type { SyncedRecord } from '@levelmark/core';

import { type ApiConnection, createHttpClient } from '../api/httpClient';
import { hasErrorCode } from '../api/requestErrors';
import { createMediaService, type MediaService } from '../media/mediaService';
import type { Replica } from '../storage/replica';
import { checkpointActions } from '../store/checkpointSlice';
import { selectIsOnDevice } from '../store/projectSelectors';
import { saveRecords } from '../store/saveRecords';
import { createSyncScheduler, type SyncScheduler } from '../sync/scheduler';
import type { SyncContext } from '../sync/syncContext';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

export type SessionEnvironment = ApiConnection &
  Pick<SyncContext, 'adapters' | 'getNowMs' | 'createId'>;

export type SessionEndReason = 'signedOut' | 'expired' | 'accessRemoved';

/** The services of a signed-in member. */
export interface MemberSession extends SyncContext {
  token: string;
  engine: SyncEngine;
  scheduler: SyncScheduler;
  mediaService: MediaService;
  /** Throws a `UserFacingError` when the edit is refused. */
  saveRecords: (edit: readonly SyncedRecord[], options?: { isRestore: boolean }) => void;
  /** Keeps the project's content and files on the device from now on. */
  markProjectOpened: (projectId: string) => void;
  /** Cancels all requests, and resolves when no sync task is running. */
  stopSync: () => Promise<void>;
}

export function createMemberSession(
  environment: SessionEnvironment,
  token: string,
  replica: Replica,
  onRefused: (reason: SessionEndReason) => void,
): MemberSession {
  const { adapters, getNowMs, createId } = environment;
  const { store } = replica;
  const abortController = new AbortController();
  const httpClient = createHttpClient(environment, { token, signal: abortController.signal });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (hasErrorCode(error, 'member_inactive')) onRefused('accessRemoved');
    if (hasErrorCode(error, 'unauthenticated')) onRefused('expired');
    throw error;
  });

  const context = { adapters, httpClient, replica, getNowMs, createId };
  const engine = createSyncEngine(context);
  const scheduler = createSyncScheduler(context, engine);

  return {
    ...context,
    token,
    engine,
    scheduler,
    mediaService: createMediaService(context, engine, scheduler),
    saveRecords(edit, options) {
      saveRecords(store, edit, { ...options, nowMs: getNowMs() });
      scheduler.requestSync();
    },
    markProjectOpened(projectId) {
      store.dispatch(checkpointActions.markProjectOpened(projectId));
      if (selectIsOnDevice(store.getState(), projectId)) scheduler.requestSync();
      else void scheduler.syncNow();
    },
    stopSync() {
      scheduler.stop();
      abortController.abort();
      return engine.waitUntilIdle();
    },
  };
}
