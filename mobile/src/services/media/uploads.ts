import { getMediaFileName, type Media } from '@levelmark/core';

import { postMedia } from '../api/endpoints';
import { hasErrorCode, isConnectionError, UserFacingError } from '../api/requestErrors';
import type { ReplicaState } from '../store/createReplicaStore';
import { hasFailedUpload, hasUnsentFile } from '../store/entry';
import { recordActions } from '../store/recordsSlice';
import { selectLocalWork } from '../store/syncSelectors';
import type { SyncContext } from '../sync/syncContext';
import { getLocalPath, listMedia } from './mediaFiles';

/** The server takes a file only once it has the media record. */
function selectQueuedUploads(state: ReplicaState): Media[] {
  return listMedia(
    selectLocalWork(state).filter(
      (entry) => entry.server && hasUnsentFile(entry) && !hasFailedUpload(entry),
    ),
  );
}

/** A lost connection or an ended session uses up no attempt. */
export async function uploadFile(context: SyncContext, media: Media): Promise<void> {
  const { fileSystem } = context.adapters;
  const { store } = context.replica;
  const { databaseEpoch } = store.getState().checkpoint;
  try {
    const uri = await fileSystem.findUri(getLocalPath(context, media));
    if (!uri) throw new UserFacingError('This file is not on this device.');
    const body = await fileSystem.createUploadBody({
      uri,
      fileName: getMediaFileName(media),
      contentType: media.contentType,
    });
    const remoteUrl = await postMedia(context.httpClient, media.id, body);
    // A server that was restored meanwhile can have lost the file.
    if (store.getState().checkpoint.databaseEpoch === databaseEpoch)
      store.dispatch(recordActions.completeUpload({ record: media, remoteUrl }));
  } catch (error) {
    if (!isConnectionError(error) && !hasErrorCode(error, 'unauthenticated'))
      store.dispatch(recordActions.countFailedUpload({ record: media }));
    throw error;
  }
}

/** Tries each queued file once, the smallest first, and rejects when any of them failed. */
export async function uploadQueuedFiles(context: SyncContext): Promise<void> {
  const queuedMedia = selectQueuedUploads(context.replica.store.getState()).sort(
    (first, second) => first.byteCount - second.byteCount,
  );
  const errors: unknown[] = [];
  for (const media of queuedMedia) {
    await uploadFile(context, media).catch((error: unknown) => {
      if (isConnectionError(error)) throw error;
      errors.push(error);
    });
  }
  if (errors.length > 0) throw errors[0];
}
