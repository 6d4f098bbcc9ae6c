import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../imageProcessor';

export const nativeImageProcessor: ImageProcessor = {
  encodeJpeg: async (sourceUri, { maxSidePx, quality }) => {
    const context = ImageManipulator.manipulate(sourceUri, {
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
    });
    const image = await context.renderAsync().finally(() => context.release());
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return { uri, widthPx: width, heightPx: height };
  },
};
