// In development Node runs this file without a bundler, so it imports only types from the workspaces.
import { readFile } from 'node:fs/promises';

import { type PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import type { PageImage, RenderUnderlayResponse } from '@levelmark/core';
import sharp from 'sharp';

const THUMBNAIL_SIDE_PX = 480;
const JPEG_QUALITY = 80;

export interface RenderTask {
  path: string;
  pageNumber: number | undefined;
  maxPageCount: number;
  longSidePx: number;
}

export type RenderRefusal = 'passwordProtected' | 'damaged' | 'tooManyPages' | 'pageMissing';
export type RenderResult = RenderUnderlayResponse | { refusal: RenderRefusal };

const library = await PDFiumLibrary.init();

async function renderPage(
  document: PDFiumDocument,
  pageNumber: number,
  longSidePx: number,
): Promise<PageImage> {
  const page = document.getPage(pageNumber - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longSidePx / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    colorSpace: 'RGBA',
    render: 'bitmap',
  });
  page.close();
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return {
    pageNumber,
    widthPx: width,
    heightPx: height,
    dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  };
}

async function renderDocument(document: PDFiumDocument, task: RenderTask): Promise<RenderResult> {
  const pageCount = document.getPageCount();
  if (pageCount === 0) return { refusal: 'damaged' };
  if (pageCount > task.maxPageCount) return { refusal: 'tooManyPages' };

  if (task.pageNumber !== undefined || pageCount === 1) {
    const pageNumber = task.pageNumber ?? 1;
    if (pageNumber > pageCount) return { refusal: 'pageMissing' };
    return { pageCount, pages: [await renderPage(document, pageNumber, task.longSidePx)] };
  }
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pages.push(await renderPage(document, pageNumber, THUMBNAIL_SIDE_PX));
  }
  return { pageCount, pages };
}

export default async function renderPdf(task: RenderTask): Promise<RenderResult> {
  const bytes = await readFile(task.path);
  try {
    const document = await library.loadDocument(bytes);
    return await renderDocument(document, task).finally(() => document.destroy());
  } catch (error) {
    // The PDFium binding gives the cause only in its message.
    const isEncrypted = error instanceof Error && /password|security/i.test(error.message);
    return { refusal: isEncrypted ? 'passwordProtected' : 'damaged' };
  }
}
