import { hasStaleEpoch, isIndexRecord, type SyncRequest } from '@levelmark/core';
import { uniq } from 'es-toolkit';

import { postSync } from '../api/endpoints';
import { applySyncResponse, resetDatabaseEpoch } from '../store/actions';
import { checkpointActions } from '../store/checkpointSlice';
import { selectProjectCursors, selectPulledProjectIds } from './downloadScope';
import { prepareChanges, selectQueuedEntries } from './outbox';
import type { SyncContext } from './syncContext';

/** Pushes one batch and pulls one page. Resolves to true when another exchange is needed. */
async function exchangePage(context: SyncContext): Promise<boolean> {
  const { replica, httpClient, getNowMs } = context;
  const { store } = replica;
  const changes = prepareChanges(context);
  // A change is stored before it is sent, so that it is resent with the same `changeId` after a kill.
  await replica.flushWrites();

  const state = store.getState();
  const { databaseEpoch, indexCursor } = state.checkpoint;
  const request: SyncRequest = {
    databaseEpoch,
    changes,
    indexCursor,
    projectCursors: selectProjectCursors(state),
    companyVersion: state.account.companyVersion,
  };
  const response = await postSync(httpClient, request);
  const receivedAt = getNowMs();

  if (hasStaleEpoch(request, response.databaseEpoch)) {
    await replica.withContent(replica.listProjectIds(), () =>
      store.dispatch(resetDatabaseEpoch(response.databaseEpoch)),
    );
    return true;
  }

  if (databaseEpoch === null) {
    // The epoch is stored before the first version, so that a kill between them hides no restore.
    store.dispatch(checkpointActions.setDatabaseEpoch(response.databaseEpoch));
    await replica.flushWrites();
  }

  const projectIds = uniq(
    response.records
      .filter(({ record }) => !isIndexRecord(record))
      .map(({ record }) => record.projectId),
  );
  await replica.withContent(projectIds, () =>
    store.dispatch(applySyncResponse({ changes, response, receivedAt })),
  );
  await replica.unloadIdleContent();

  const hasUnpulledProject = selectPulledProjectIds(store.getState()).some(
    (projectId) => !(projectId in request.projectCursors),
  );
  return response.hasMore || hasUnpulledProject || selectQueuedEntries(store.getState()).length > 0;
}

/** Exchanges pages until nothing is left to push or pull. */
export async function syncRecords(context: SyncContext): Promise<void> {
  // Also frees memory while the device is offline and no exchange succeeds.
  await context.replica.unloadIdleContent();
  let hasMore = true;
  while (hasMore) hasMore = await exchangePage(context);
  context.replica.store.dispatch(checkpointActions.setLastSyncedAt(context.getNowMs()));
}
