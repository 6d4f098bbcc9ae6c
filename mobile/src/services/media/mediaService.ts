import {
  LIMITS,
  type Media,
  PHOTO_JPEG_OPTIONS,
  UNDERLAY_MAX_SIDE_PX,
  UPLOAD_LIMIT_MESSAGE,
} from '@levelmark/core';

import type { JpegOptions } from '../adapters/imageProcessor';
import { UserFacingError } from '../api/requestErrors';
import { hasUnsentFile } from '../store/entry';
import { findEntry } from '../store/partitions';
import { recordActions } from '../store/recordsSlice';
import type { SyncScheduler } from '../sync/scheduler';
import type { SyncContext } from '../sync/syncContext';
import type { SyncEngine } from '../sync/syncEngine';
import { getLogoUri, getMediaUri } from './downloads';
import { getLocalPath } from './mediaFiles';
import { uploadFile } from './uploads';

type ImageKind = 'photo' | 'underlay';

const JPEG_OPTIONS: Record<ImageKind, JpegOptions> = {
  photo: PHOTO_JPEG_OPTIONS,
  underlay: { maxSidePx: UNDERLAY_MAX_SIDE_PX, quality: 0.85 },
};

/** An import copies the file to the device. Saving the returned record queues its upload. */
export interface MediaService {
  importImage: (projectId: string, kind: ImageKind, sourceUri: string) => Promise<Media>;
  importReport: (projectId: string, pdfUri: string) => Promise<Media>;
  /** Deletes an imported file whose record was not saved. */
  discardFile: (media: Media) => Promise<void>;
  /** Downloads the file unless the device has it. */
  getUri: (media: Media) => Promise<string>;
  getLogoUri: () => Promise<string | undefined>;
  /** Pushes the pending records, then the file. Rejects when either fails. */
  uploadNow: (media: Media) => Promise<void>;
  retryUpload: (media: Media) => void;
}

type MediaDetails = Pick<Media, 'projectId' | 'kind' | 'contentType' | 'widthPx' | 'heightPx'>;

export async function importMedia(
  context: SyncContext,
  sourceUri: string,
  details: MediaDetails,
): Promise<Media> {
  const { fileSystem } = context.adapters;
  const id = context.createId();
  const localPath = getLocalPath(context, { id, contentType: details.contentType });
  const byteCount = await fileSystem.importFile(sourceUri, localPath).catch((error: unknown) => {
    throw new UserFacingError(
      'The file could not be saved on this device. Free up some storage and try again.',
      { cause: error },
    );
  });
  if (byteCount > LIMITS.uploadBytes) {
    await fileSystem.deleteFile(localPath);
    throw new UserFacingError(UPLOAD_LIMIT_MESSAGE);
  }
  const { companyId } = context.replica.store.getState().account.member;
  return {
    ...details,
    recordType: 'media',
    id,
    companyId,
    byteCount,
    updatedAt: 0,
    deleted: false,
  };
}

export function createMediaService(
  context: SyncContext,
  engine: SyncEngine,
  scheduler: SyncScheduler,
): MediaService {
  const { store } = context.replica;
  return {
    async importImage(projectId, kind, sourceUri) {
      const { uri, widthPx, heightPx } = await context.adapters.imageProcessor.encodeJpeg(
        sourceUri,
        JPEG_OPTIONS[kind],
      );
      return importMedia(context, uri, {
        projectId,
        kind,
        contentType: 'image/jpeg',
        widthPx,
        heightPx,
      });
    },
    importReport: (projectId, pdfUri) =>
      importMedia(context, pdfUri, { projectId, kind: 'report', contentType: 'application/pdf' }),
    discardFile: (media) => context.adapters.fileSystem.deleteFile(getLocalPath(context, media)),
    getUri: (media) => getMediaUri(context, media),
    getLogoUri: () => getLogoUri(context),
    async uploadNow(media) {
      await engine.syncRecords();
      const entry = findEntry(store.getState().records, media);
      if (entry?.pending?.rejection) throw new UserFacingError(entry.pending.rejection.message);
      if (entry && hasUnsentFile(entry)) await uploadFile(context, media);
    },
    retryUpload(media) {
      store.dispatch(recordActions.registerFile({ record: media }));
      void scheduler.syncNow();
    },
  };
}
