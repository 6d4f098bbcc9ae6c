import { filterRecordsByType, type Media } from '@levelmark/core';

import type { RecordEntry } from '../store/entry';
import type { SyncContext } from '../sync/syncContext';

const FILE_EXTENSIONS: Record<Media['contentType'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

type MediaFile = Pick<Media, 'id' | 'contentType'>;

export function getMediaFileName({ id, contentType }: MediaFile): string {
  return `${id}.${FILE_EXTENSIONS[contentType]}`;
}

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
