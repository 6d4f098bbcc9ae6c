import {
  listReportPhotos,
  type ProjectContent,
  REPORT_PHOTO_ENCODING,
  type ReportChoices,
  type ReportImage,
} from '@levelmark/core';
import sharp from 'sharp';

import type { ServerDependencies } from '../dependencies';
import { getMediaFilePath } from '../media/files';
import { hasStoredFile } from '../media/storeMedia';

/** `source` is an image or its path. */
export async function encodeReportImage(source: Buffer | string): Promise<ReportImage> {
  const { maxSidePx, quality } = REPORT_PHOTO_ENCODING;
  const { data, info } = await sharp(source, { autoOrient: true })
    .resize({ width: maxSidePx, height: maxSidePx, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
  return { jpegBase64: data.toString('base64'), widthPx: info.width, heightPx: info.height };
}

/** Omits a photo that is not uploaded or cannot be decoded, which the report then marks as missing. */
export async function loadReportPhotos(
  { mediaDirectory, logger }: ServerDependencies,
  content: ProjectContent,
  choices: ReportChoices,
): Promise<Map<string, ReportImage>> {
  const photosByMediaId = new Map<string, ReportImage>();
  for (const { mediaId } of listReportPhotos(content, choices)) {
    const media = content.media.find(({ id }) => id === mediaId);
    if (!media || !hasStoredFile(mediaDirectory, media)) continue;
    try {
      photosByMediaId.set(
        mediaId,
        await encodeReportImage(getMediaFilePath(mediaDirectory, media)),
      );
    } catch (error) {
      logger.warn({ err: error, mediaId }, 'Cannot decode a report photo');
    }
  }
  return photosByMediaId;
}
