import { PALETTE } from '@levelmark/core';
import sharp from 'sharp';

/** One blank page. */
export const SAMPLE_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`);

export function createSampleJpeg(widthPx = 64, heightPx = 48): Promise<Buffer> {
  const size = { width: widthPx, height: heightPx };
  return sharp({ create: { ...size, channels: 3, background: PALETTE.brand } })
    .jpeg()
    .toBuffer();
}
