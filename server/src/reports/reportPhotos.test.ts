import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { encodeReportImage } from './reportPhotos';

it('reduces a photo without cropping it', async () => {
  expect(await encodeReportImage(await createSampleJpeg(2000, 1000))).toMatchObject({
    widthPx: 840,
    heightPx: 420,
  });
});

it('applies the EXIF orientation', async () => {
  const photo = await sharp(await createSampleJpeg(64, 48))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await encodeReportImage(photo)).toMatchObject({ widthPx: 48, heightPx: 64 });
});
