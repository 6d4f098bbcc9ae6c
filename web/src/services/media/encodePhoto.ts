import { PALETTE, PHOTO_JPEG_OPTIONS, type Size } from '@levelmark/core';

interface EncodedPhoto extends Size {
  jpeg: Blob;
}

/** Returns an upright JPEG without metadata, at the size to which the app reduces its photos. */
export async function encodePhoto(file: File): Promise<EncodedPhoto> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Error(`${file.name} could not be opened. Choose a JPEG, PNG or WebP photo.`);
  });
  const scale = Math.min(1, PHOTO_JPEG_OPTIONS.maxSidePx / Math.max(bitmap.width, bitmap.height));
  const widthPx = Math.max(1, Math.round(bitmap.width * scale));
  const heightPx = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot resize photos.');

  // JPEG has no transparency, and would turn it black.
  context.fillStyle = PALETTE.surface;
  context.fillRect(0, 0, widthPx, heightPx);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, widthPx, heightPx);
  bitmap.close();
  return {
    widthPx,
    heightPx,
    jpeg: await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_OPTIONS.quality }),
  };
}
