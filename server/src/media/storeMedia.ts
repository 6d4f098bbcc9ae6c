import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { getMediaPath, type Media } from '@levelmark/core';

import type { ServerDependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { findRecord } from '../sync/recordQueries';
import { withRecordLock, writeServerFields } from '../sync/recordWrites';
import { getMediaFilePath, moveFile, withTemporaryFile } from './files';

export type MediaStorage = Pick<ServerDependencies, 'database' | 'mediaDirectory'>;

export function hasStoredFile(mediaDirectory: string, media: Media): boolean {
  return media.remoteUrl !== undefined && existsSync(getMediaFilePath(mediaDirectory, media));
}

/**
 * Moves a complete file into the media directory, then sets and returns the record's `remoteUrl`.
 * A stored file is never replaced. The lock orders this against a purge and a repeated upload.
 */
export function storeMediaFile(
  { database, mediaDirectory }: MediaStorage,
  { companyId, id }: Media,
  temporaryPath: string,
): Promise<string> {
  const remoteUrl = getMediaPath(id);
  return withRecordLock(database, companyId, async (lock) => {
    const stored = requireFound(await findRecord(lock.transaction, companyId, 'media', id), 'file');
    if (hasStoredFile(mediaDirectory, stored.record)) return remoteUrl;
    await moveFile(temporaryPath, getMediaFilePath(mediaDirectory, stored.record));
    await writeServerFields(lock, stored, { ...stored.record, remoteUrl });
    return remoteUrl;
  });
}

/** Stores a file that the server created. Its `media` record must be stored already. */
export function storeMediaBytes(
  storage: MediaStorage,
  media: Media,
  bytes: Uint8Array,
): Promise<string> {
  return withTemporaryFile(storage.mediaDirectory, async (path) => {
    await writeFile(path, bytes, { flush: true });
    return storeMediaFile(storage, media, path);
  });
}
