import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';

export interface PdfPage {
  /** With each run of white space reduced to one space. */
  text: string;
  widthPt: number;
  heightPt: number;
  pathCount: number;
  /** The pixel size of each image, in drawing order. */
  images: { width: number; height: number }[];
}

async function mapPdfPages<Result>(
  pdf: Uint8Array,
  convertPage: (page: PDFiumPage) => Promise<Result>,
): Promise<Result[]> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const results: Result[] = [];
  for (const page of document.pages()) results.push(await convertPage(page));
  document.destroy();
  library.destroy();
  return results;
}

export function readPdfPages(pdf: Uint8Array): Promise<PdfPage[]> {
  return mapPdfPages(pdf, async (page) => {
    const objects = [...page.objects()];
    const images = await Promise.all(
      objects.filter((object) => object.type === 'image').map((image) => image.getImageDataRaw()),
    );
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return {
      text: page.getText().replace(/\s+/g, ' '),
      widthPt: Math.round(originalWidth),
      heightPt: Math.round(originalHeight),
      pathCount: objects.filter(({ type }) => type === 'path').length,
      images: images.map(({ width, height }) => ({ width, height })),
    };
  });
}

export async function readPdfText(pdf: Uint8Array): Promise<string> {
  return (await readPdfPages(pdf)).map(({ text }) => text).join('\n');
}

/** Returns a PNG of each page. */
export function renderPdfPages(pdf: Uint8Array): Promise<Buffer[]> {
  return mapPdfPages(pdf, async (page) => {
    const { data, width, height } = await page.render({ scale: 1.5, render: 'bitmap' });
    return sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer();
  });
}
