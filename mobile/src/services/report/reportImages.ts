import {
  type Company,
  listReportPhotos,
  type ProjectContent,
  REPORT_PHOTO_ENCODING,
  type ReportChoices,
  type ReportImage,
  type ReportPhoto,
} from '@levelmark/core';

import type { Adapters } from '../adapters/types';
import { isRequestError, UserFacingError } from '../api/requestErrors';
import type { MediaService } from '../media/mediaService';
import { reportError } from '../reportError';

export interface ReportDependencies {
  adapters: Pick<Adapters, 'crashReporter' | 'fileSystem' | 'imageProcessor' | 'printer'>;
  mediaService: Pick<MediaService, 'getLogoUri' | 'getUri' | 'importReport'>;
}

export interface ReportImages {
  logoSrc: string | undefined;
  photosByMediaId: ReadonlyMap<string, ReportImage>;
  /** True when the company has a logo that could not be loaded. */
  isLogoMissing: boolean;
  missingPhotos: ReportPhoto[];
}

interface ImageRequest {
  content: ProjectContent;
  choices: ReportChoices;
  company: Company;
  signal: AbortSignal;
  onProgress: (photoIndex: number, photoCount: number) => void;
}

async function loadLogo({
  adapters,
  mediaService,
}: ReportDependencies): Promise<string | undefined> {
  const uri = await mediaService.getLogoUri();
  return uri === undefined
    ? undefined
    : `data:image/png;base64,${await adapters.fileSystem.readBase64(uri)}`;
}

async function loadPhoto(
  { adapters, mediaService }: ReportDependencies,
  content: ProjectContent,
  mediaId: string,
): Promise<ReportImage | undefined> {
  const media = content.media.find(({ id }) => id === mediaId);
  if (!media) return undefined;
  const sourceUri = await mediaService.getUri(media);
  const { uri, ...size } = await adapters.imageProcessor.encodeJpeg(
    sourceUri,
    REPORT_PHOTO_ENCODING,
  );
  return { ...size, jpegBase64: await adapters.fileSystem.readBase64(uri) };
}

/** Loads one photo at a time, which bounds memory. An image that fails to load is listed as missing. */
export async function loadReportImages(
  dependencies: ReportDependencies,
  { content, choices, company, signal, onProgress }: ImageRequest,
): Promise<ReportImages> {
  const handleError = (error: unknown): undefined => {
    if (!isRequestError(error) && !(error instanceof UserFacingError))
      reportError(dependencies.adapters.crashReporter, 'loadReportImages', error);
    return undefined;
  };
  const logoSrc = await loadLogo(dependencies).catch(handleError);
  const photos = listReportPhotos(content, choices);
  const photosByMediaId = new Map<string, ReportImage>();
  for (const [photoIndex, { mediaId }] of photos.entries()) {
    if (signal.aborted) break;
    onProgress(photoIndex, photos.length);
    const image = await loadPhoto(dependencies, content, mediaId).catch(handleError);
    if (image) photosByMediaId.set(mediaId, image);
  }
  return {
    logoSrc,
    photosByMediaId,
    isLogoMissing: company.logoUrl !== undefined && logoSrc === undefined,
    missingPhotos: photos.filter(({ mediaId }) => !photosByMediaId.has(mediaId)),
  };
}
