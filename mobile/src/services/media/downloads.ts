import { getMediaPath, type Media } from '@levelmark/core';

import { downloadFile } from '../api/endpoints';
import { isConnectionError, isRequestError, UserFacingError } from '../api/requestErrors';
import { checkpointActions } from '../store/checkpointSlice';
import { listEntries } from '../store/partitions';
import { recordActions } from '../store/recordsSlice';
import { selectOwnProjectIds } from '../sync/downloadScope';
import type { SyncContext } from '../sync/syncContext';
import { getLocalPath, getMemberDirectory, listMedia } from './mediaFiles';

async function storeDownload(
  { adapters: { fileSystem }, httpClient }: SyncContext,
  remotePath: string,
  localPath: string,
): Promise<string> {
  await fileSystem.writeFile(localPath, await downloadFile(httpClient, remotePath));
  const uri = await fileSystem.findUri(localPath);
  if (!uri) throw new Error(`No file is at localPath ${localPath} after it was written`);
  return uri;
}

/** Downloads the file unless the device has it. */
export async function getMediaUri(context: SyncContext, media: Media): Promise<string> {
  const localPath = getLocalPath(context, media);
  const cachedUri = await context.adapters.fileSystem.findUri(localPath);
  if (cachedUri) return cachedUri;
  if (!media.remoteUrl)
    throw new UserFacingError('This file has not been uploaded from the device that made it.');
  const uri = await storeDownload(context, getMediaPath(media.id), localPath);
  context.replica.store.dispatch(recordActions.registerFile({ record: media }));
  return uri;
}

export async function getLogoUri(context: SyncContext): Promise<string | undefined> {
  const { logoUrl } = context.replica.store.getState().account.companyData.company;
  if (!logoUrl) return undefined;
  const localPath = `${getMemberDirectory(context)}/logo${logoUrl.replace(/\W/g, '-')}.png`;
  return (
    (await context.adapters.fileSystem.findUri(localPath)) ??
    storeDownload(context, logoUrl, localPath)
  );
}

/** Resolves to false when the server refuses the file, so that one file does not block the others. */
async function attemptDownload(download: Promise<unknown>): Promise<boolean> {
  try {
    await download;
    return true;
  } catch (error) {
    if (isRequestError(error) && !isConnectionError(error)) return false;
    throw error;
  }
}

async function cacheProjectFiles(context: SyncContext, projectId: string): Promise<void> {
  const { store } = context.replica;
  const { records, checkpoint } = store.getState();
  const uploadedMedia = listMedia(listEntries(records.content[projectId])).filter(
    (media) => !media.deleted && media.remoteUrl && media.kind !== 'report',
  );
  const outcomes: boolean[] = [];
  for (const media of uploadedMedia)
    outcomes.push(await attemptDownload(getMediaUri(context, media)));
  if (outcomes.every(Boolean))
    store.dispatch(
      checkpointActions.markFilesCached({
        projectId,
        mediaVersion: checkpoint.downloads[projectId]?.mediaVersion,
      }),
    );
}

/** Downloads the logo, and the photos and underlays of assigned and opened projects. */
export async function cacheOwnFiles(context: SyncContext): Promise<void> {
  const { store, withContent } = context.replica;
  await attemptDownload(getLogoUri(context));
  for (const projectId of selectOwnProjectIds(store.getState())) {
    const download = store.getState().checkpoint.downloads[projectId];
    if (download?.mediaVersion !== download?.cachedMediaVersion)
      await withContent([projectId], () => cacheProjectFiles(context, projectId));
  }
}
