import { difference } from 'es-toolkit';

import { deleteMediaFiles } from '../media/mediaFiles';
import { eraseSurveyState } from '../storage/surveyState';
import { evictContent } from '../store/actions';
import { checkpointActions } from '../store/checkpointSlice';
import type { ReplicaState } from '../store/createReplicaStore';
import { hasLocalWork, isProjectPurged } from '../store/entry';
import { listEntries, listProjectEntries } from '../store/partitions';
import { selectIndexedProjects } from '../store/projectSelectors';
import { recordActions } from '../store/recordsSlice';
import { selectProjectSyncStates } from '../store/syncSelectors';
import { selectPulledProjectIds } from './downloadScope';
import type { SyncContext } from './syncContext';

function selectEvictableProjectIds(state: ReplicaState): string[] {
  return difference(Object.keys(state.checkpoint.downloads), [
    ...selectPulledProjectIds(state),
    ...Object.keys(selectProjectSyncStates(state)),
  ]);
}

/** Removes the content and files of projects outside the download scope, unless they hold local work. */
export async function evictUnusedProjects(context: SyncContext): Promise<void> {
  const { store, withContent, unloadIdleContent } = context.replica;
  for (const projectId of selectEvictableProjectIds(store.getState())) {
    await withContent([projectId], async () => {
      // The project can have been opened while its content was loading.
      if (!selectEvictableProjectIds(store.getState()).includes(projectId)) return;
      const entries = listEntries(store.getState().records.content[projectId]);
      store.dispatch(evictContent(projectId));
      await deleteMediaFiles(context, entries);
    });
  }

  const state = store.getState();
  const purgedProjects = selectIndexedProjects(state).filter(
    ({ entry, project }) => isProjectPurged(entry) && !selectProjectSyncStates(state)[project.id],
  );
  store.dispatch(
    recordActions.removeEntries(
      purgedProjects.flatMap(({ project }) => listProjectEntries(state.records, project.id)),
    ),
  );
  await unloadIdleContent();
}

/** Erases every record and file that the server has. Local work stays for the member's next sign-in. */
export async function eraseSyncedData(context: SyncContext): Promise<void> {
  const { store, withContent, listProjectIds, flushWrites } = context.replica;
  await eraseSurveyState(context.adapters.keyValueStore, store.getState().account.member.id);
  store.dispatch(checkpointActions.clearCursors());
  await flushWrites();
  await withContent(listProjectIds(), async () => {
    const { index, content } = store.getState().records;
    const syncedEntries = [index, ...Object.values(content)]
      .flatMap((partitions) => listEntries(partitions))
      .filter((entry) => !hasLocalWork(entry));
    store.dispatch(recordActions.removeEntries(syncedEntries));
    await deleteMediaFiles(context, syncedEntries);
    await flushWrites();
  });
}
