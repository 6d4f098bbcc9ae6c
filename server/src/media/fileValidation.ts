import { ApiError, LIMITS, type Media } from '@levelmark/core';
import sharp from 'sharp';

import type { UploadedFile } from './uploads';

const FORMAT_NAMES: Record<Media['contentType'], string> = {
  'image/jpeg': 'JPEG image',
  'image/png': 'PNG image',
  'application/pdf': 'PDF',
};

export function rejectDamagedImage(): never {
  throw new ApiError('file_damaged', 'This image is damaged and cannot be read.');
}

/** Reads only the header, so an oversized image is refused before any pixel is decoded. */
export async function validateImageSize(path: string): Promise<void> {
  const image = sharp(path, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectDamagedImage);
  if (width * height > LIMITS.imagePixels) {
    const megapixelCount = LIMITS.imagePixels / 1_000_000;
    throw new ApiError('limit_exceeded', `An image can have at most ${megapixelCount} megapixels.`);
  }
}

export async function validateMediaFile(file: UploadedFile, { contentType }: Media): Promise<void> {
  if (file.contentType !== contentType) {
    throw new ApiError('unsupported_file_type', `This file is not a ${FORMAT_NAMES[contentType]}.`);
  }
  if (contentType !== 'application/pdf') await validateImageSize(file.path);
}
