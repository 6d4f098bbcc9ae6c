import type { ImageProcessor } from '@levelmark/mobile/services/adapters/imageProcessor';

import { readBlob } from './fileSystem';

export const browserImageProcessor: ImageProcessor = {
  encodeJpeg: async (sourceUri, { maxSidePx, quality }) => {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(blob), widthPx: canvas.width, heightPx: canvas.height };
  },
};
