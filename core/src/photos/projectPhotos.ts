import { orderBy, sortBy, uniqBy } from 'es-toolkit';

import type { SurveyContent } from '../records/content';
import type { Media } from '../records/media';
import type { PhotoPin } from '../records/photoPin';
import type { Survey } from '../records/survey';
import { countSurveyPhotos } from './pinPhotos';
import { getTagKey, hasPinTag } from './tags';

export interface PinPhoto {
  survey: Survey;
  pin: PhotoPin;
  media: Media;
}

export interface TagCount {
  tag: string;
  photoCount: number;
}

/** Lists the pins of `content` in number order; with `tag`, only those that have it. */
export function listPhotoPins({ photoPins }: SurveyContent, tag?: string): PhotoPin[] {
  const pins = photoPins.filter((pin) => tag === undefined || hasPinTag(pin, tag));
  return sortBy(pins, ['pinNumber']);
}

/** Leaves out a photo whose media record is still to be pulled. */
export function listPinPhotos(
  survey: Survey,
  pin: PhotoPin,
  projectMedia: readonly Media[],
): PinPhoto[] {
  return pin.mediaIds.flatMap((mediaId) => {
    const media = projectMedia.find(({ id }) => id === mediaId);
    return media ? [{ survey, pin, media }] : [];
  });
}

/** Lists the photos in the order of `surveys`, then by pin number. */
export function listProjectPhotos(
  surveys: readonly SurveyContent[],
  projectMedia: readonly Media[],
  tag?: string,
): PinPhoto[] {
  return surveys.flatMap((content) =>
    listPhotoPins(content, tag).flatMap((pin) => listPinPhotos(content.survey, pin, projectMedia)),
  );
}

/** Counts the photos of each tag that has any, largest count first. */
export function countPhotosByTag(surveys: readonly SurveyContent[]): TagCount[] {
  const pins = surveys
    .flatMap(({ photoPins }) => photoPins)
    .filter((pin) => pin.mediaIds.length > 0);
  const tags = uniqBy(
    pins.flatMap((pin) => pin.tags),
    getTagKey,
  );
  const tagCounts = tags.map((tag) => ({
    tag,
    photoCount: countSurveyPhotos({ photoPins: pins.filter((pin) => hasPinTag(pin, tag)) }),
  }));
  return orderBy(tagCounts, ['photoCount', 'tag'], ['desc', 'asc']);
}
