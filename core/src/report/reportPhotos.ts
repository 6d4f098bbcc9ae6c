import { listPhotoPins } from '../photos/projectPhotos';
import type { ProjectContent } from '../records/content';
import type { PhotoPin } from '../records/photoPin';
import { formatCount } from '../units/format';
import { listSelectedSurveys, type ReportChoices } from './choices';

/** About 230 dots an inch as printed, and small enough that a report of 40 photos can be emailed. */
export const REPORT_PHOTO_ENCODING = { maxSidePx: 840, quality: 0.62 };

/** An upright JPEG, encoded with `REPORT_PHOTO_ENCODING`. iOS prints only inline images. */
export interface ReportImage {
  jpegBase64: string;
  widthPx: number;
  heightPx: number;
}

export interface ReportPhoto {
  pin: PhotoPin;
  mediaId: string;
}

/** Lists the photos that the caller must load before it builds the report. */
export function listReportPhotos(content: ProjectContent, choices: ReportChoices): ReportPhoto[] {
  if (!choices.sections.includes('photos')) return [];
  return listSelectedSurveys(content, choices.surveyIds)
    .flatMap((survey) => listPhotoPins(survey))
    .flatMap((pin) => pin.mediaIds.map((mediaId) => ({ pin, mediaId })));
}

/** Names `photos` for the user: `3 photos at pins 2, 5`. */
export function describeReportPhotos(photos: readonly ReportPhoto[]): string {
  const pinNumbers = [...new Set(photos.map(({ pin }) => pin.pinNumber))];
  const pins = `${pinNumbers.length === 1 ? 'pin' : 'pins'} ${pinNumbers.join(', ')}`;
  return `${formatCount(photos.length, 'photo')} at ${pins}`;
}
