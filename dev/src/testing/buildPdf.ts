import { range } from 'es-toolkit';

interface PdfOptions {
  pageCount?: number;
  /** Entries of each page's dictionary. */
  pageEntries?: string;
  trailerEntries?: string;
}

// A red 100 pt square in the bottom left corner, and the walls of a three-room house.
const PAGE_CONTENT =
  '1 0 0 rg 0 0 100 100 re f 16 w 500 400 1600 950 re S 8 w 500 400 600 950 re 500 400 600 450 re S';

/** Builds a PDF of 36 × 24 in pages. It has no cross-reference table, which readers rebuild. */
export function buildPdf({
  pageCount = 1,
  pageEntries = '',
  trailerEntries = '',
}: PdfOptions = {}): Buffer {
  const pageIds = range(4, 4 + pageCount);
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    `2 0 obj <</Type /Pages /MediaBox [0 0 2592 1728] /Count ${pageCount}`,
    `/Kids [${pageIds.map((id) => `${id} 0 R`).join(' ')}]>> endobj`,
    `3 0 obj <</Length ${PAGE_CONTENT.length}>> stream\n${PAGE_CONTENT}\nendstream endobj`,
    ...pageIds.map(
      (id) => `${id} 0 obj <</Type /Page /Parent 2 0 R /Contents 3 0 R ${pageEntries}>> endobj`,
    ),
    `trailer <</Root 1 0 R ${trailerEntries}>>`,
    '%%EOF',
  ];
  return Buffer.from(lines.join('\n'));
}
