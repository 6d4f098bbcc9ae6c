import { noop } from 'es-toolkit';

import {
  getErrorMessage,
  isConnectionError,
  isRequestError,
  UserFacingError,
} from '../api/requestErrors';
import { cacheOwnFiles } from '../media/downloads';
import { uploadQueuedFiles } from '../media/uploads';
import { reportError } from '../reportError';
import { activityActions } from '../store/activitySlice';
import { evictUnusedProjects } from './eviction';
import type { SyncContext } from './syncContext';
import { syncRecords } from './syncRecords';

/** Records, uploads and downloads run independently, so that a large file delays no edit. */
export interface SyncEngine {
  syncRecords: () => Promise<void>;
  uploadFiles: () => Promise<void>;
  downloadFiles: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

interface SerialTask {
  /** Starts a run after the current one. Calls share a run until it has started. */
  requestRun: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

function createSerialTask(runTask: () => Promise<void>): SerialTask {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return {
    requestRun() {
      if (isQueued) return lastRun;
      isQueued = true;
      lastRun = lastRun.catch(noop).then(() => {
        isQueued = false;
        return runTask();
      });
      return lastRun;
    },
    waitUntilIdle: () => lastRun.catch(noop),
  };
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { store } = context.replica;

  function reportAndRethrow(error: unknown): never {
    if (!isRequestError(error) && !(error instanceof UserFacingError))
      reportError(context.adapters.crashReporter, 'sync', error);
    throw error;
  }

  async function runRecordSync(): Promise<void> {
    store.dispatch(activityActions.startSync());
    try {
      await syncRecords(context);
      await evictUnusedProjects(context);
      store.dispatch(activityActions.finishSync());
    } catch (error) {
      store.dispatch(
        activityActions.finishSync({
          message: getErrorMessage(error),
          isConnectionError: isConnectionError(error),
        }),
      );
      throw error;
    }
  }

  const records = createSerialTask(() => runRecordSync().catch(reportAndRethrow));
  const uploads = createSerialTask(() => uploadQueuedFiles(context).catch(reportAndRethrow));
  const downloads = createSerialTask(() => cacheOwnFiles(context).catch(reportAndRethrow));

  return {
    syncRecords: records.requestRun,
    uploadFiles: uploads.requestRun,
    downloadFiles: downloads.requestRun,
    async waitUntilIdle() {
      for (const task of [records, uploads, downloads]) await task.waitUntilIdle();
    },
  };
}
