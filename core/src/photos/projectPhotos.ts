import { orderBy, sortBy, uniqBy } from 'es-toolkit';

import type { SurveyContent } from '../records/content';
import type { PhotoPin } from '../records/photoPin';
import type { Survey } from '../records/survey';
import { countSurveyPhotos } from './pinPhotos';
import { getTagKey, hasPinTag } from './tags';

export interface ProjectPhoto {
  survey: Survey;
  pin: PhotoPin;
  mediaId: string;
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

/** Lists the photos in the order of `surveys`, then by pin number. */
export function listProjectPhotos(surveys: readonly SurveyContent[], tag?: string): ProjectPhoto[] {
  return surveys.flatMap((content) =>
    listPhotoPins(content, tag).flatMap((pin) =>
      pin.mediaIds.map((mediaId) => ({ survey: content.survey, pin, mediaId })),
    ),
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
