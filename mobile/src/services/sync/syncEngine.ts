import { noop } from 'es-toolkit';

import {
  getErrorMessage,
  isConnectionError,
  isRequestError,
  UserFacingError,
} from '../api/requestErrors';
import { createTaskQueue } from '../createTaskQueue';
import { cacheOwnFiles } from '../media/downloads';
import { uploadQueuedFiles } from '../media/uploads';
import { reportError } from '../reportError';
import { activityActions } from '../store/activitySlice';
import { evictUnusedProjects } from './eviction';
import type { SyncContext } from './syncContext';
import { syncRecords } from './syncRecords';

/** Records, uploads and downloads have a queue each, so that a large file delays no edit. */
export interface SyncEngine {
  syncRecords: () => Promise<void>;
  uploadFiles: () => Promise<void>;
  downloadFiles: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { store } = context.replica;
  const queues = {
    records: createTaskQueue(),
    uploads: createTaskQueue(),
    downloads: createTaskQueue(),
  };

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

  return {
    syncRecords: () => queues.records(runRecordSync).catch(reportAndRethrow),
    uploadFiles: () => queues.uploads(() => uploadQueuedFiles(context)).catch(reportAndRethrow),
    downloadFiles: () => queues.downloads(() => cacheOwnFiles(context)).catch(reportAndRethrow),
    waitUntilIdle: () =>
      Promise.all(
        Object.values(queues).map((enqueueTask) => enqueueTask(() => Promise.resolve())),
      ).then(noop),
  };
}
