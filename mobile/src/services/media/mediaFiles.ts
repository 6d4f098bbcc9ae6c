import { filterRecordsByType, getMediaFileName, type Media } from '@levelmark/core';

import type { RecordEntry } from '../store/entry';
import type { SyncContext } from '../sync/syncContext';

type MediaFile = Pick<Media, 'id' | 'contentType'>;

export function getMemberDirectory({ replica }: SyncContext): string {
  return `media/${replica.store.getState().account.member.id}`;
}

/** The path is derived and relative, so it stays valid when the document directory moves. */
export function getLocalPath(context: SyncContext, media: MediaFile): string {
  return `${getMemberDirectory(context)}/${getMediaFileName(media)}`;
}

export function listMedia(entries: readonly RecordEntry[]): Media[] {
  return filterRecordsByType(
    entries.map(({ record }) => record),
    'media',
  );
}

export async function deleteMediaFiles(
  context: SyncContext,
  entries: readonly RecordEntry[],
): Promise<void> {
  for (const media of listMedia(entries))
    await context.adapters.fileSystem.deleteFile(getLocalPath(context, media));
}
