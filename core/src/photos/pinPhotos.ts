import { difference, sumBy, without } from 'es-toolkit';

import { LIMITS } from '../api/limits';
import type { SurveyContent } from '../records/content';
import type { PhotoPin } from '../records/photoPin';
import type { SyncedRecord } from '../records/syncedRecord';

/** Large enough to zoom in on a hairline crack, and small enough to upload from a driveway. */
export const PHOTO_JPEG_OPTIONS = { maxSidePx: 2048, quality: 0.8 };

export const PHOTO_LIMIT_MESSAGE = `A survey holds up to ${LIMITS.photosPerSurvey} photos. Remove one to add another.`;

export function countSurveyPhotos({ photoPins }: Pick<SurveyContent, 'photoPins'>): number {
  return sumBy(photoPins, ({ mediaIds }) => mediaIds.length);
}

export function getRemainingPhotoCount(content: Pick<SurveyContent, 'photoPins'>): number {
  return Math.max(0, LIMITS.photosPerSurvey - countSurveyPhotos(content));
}

export function addPinPhotos(pin: PhotoPin, mediaIds: readonly string[]): PhotoPin {
  return { ...pin, mediaIds: [...pin.mediaIds, ...mediaIds] };
}

/** The media record stays, so that undo and conflict copies still have their file. */
export function removePinPhoto(pin: PhotoPin, mediaId: string): PhotoPin {
  return { ...pin, mediaIds: without(pin.mediaIds, mediaId) };
}

/** Adds the photos of the `discarded` version of a pin, so that resolving a conflict loses none. */
export function mergePinPhotos(selected: SyncedRecord, discarded: SyncedRecord): SyncedRecord {
  if (selected.recordType !== 'photoPin' || discarded.recordType !== 'photoPin') return selected;
  const missingIds = difference(discarded.mediaIds, selected.mediaIds);
  return selected.deleted || missingIds.length === 0
    ? selected
    : addPinPhotos(selected, missingIds);
}
