import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LIMITS } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { createFileForm, signIn } from '@levelmark/dev/testing/apiClient';
import { buildPdf } from '@levelmark/dev/testing/buildPdf';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import { startTestServer } from '@levelmark/dev/testing/startTestServer';
import sharp from 'sharp';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createPdfRenderer } from './pdfRenderer';

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION_ENTRIES = `/ID [<01> <01>] /Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH}>>`;

const server = await startTestServer({ hasProjects: false });
const client = await signIn(server.url, ACCOUNTS.field);
afterAll(server.close);

async function renderPdf(bytes, query = '') {
  const response = await client.request('POST', `/underlays/render${query}`, createFileForm(bytes));
  return { status: response.status, ...(await response.json()) };
}

async function isPixelRed({ dataUri }, left, top) {
  const image = sharp(Buffer.from(dataUri.split(',')[1], 'base64'));
  const [red, , blue] = await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > 200 && blue < 50;
}

it('renders a single 36 × 24 in page at 150 dpi', async () => {
  expect((await renderPdf(buildPdf())).pages).toMatchObject([{ widthPx: 5400, heightPx: 3600 }]);
});

it('renders a thumbnail of each of several pages', async () => {
  const { pages } = await renderPdf(buildPdf({ pageCount: 2 }));
  expect(pages).toMatchObject([
    { pageNumber: 1, widthPx: 480 },
    { pageNumber: 2, widthPx: 480 },
  ]);
});

it('renders the requested page at full size', async () => {
  const { pages } = await renderPdf(buildPdf({ pageCount: 3 }), '?pageNumber=2');
  expect(pages).toMatchObject([{ pageNumber: 2, widthPx: 5400 }]);
});

it('applies the rotation of a page', async () => {
  const { pages } = await renderPdf(buildPdf({ pageEntries: '/Rotate 90' }));
  expect(await isPixelRed(pages[0], 50, 50)).toBe(true);
});

it('bounds the image of a page with extreme proportions', async () => {
  const { pages } = await renderPdf(buildPdf({ pageEntries: '/MediaBox [0 0 1000000 3]' }));
  expect(pages).toMatchObject([{ widthPx: 5400, heightPx: 1 }]);
});

it('accepts bytes before the PDF header', async () => {
  expect((await renderPdf(Buffer.concat([Buffer.from('\r\n'), buildPdf()]))).status).toBe(200);
});

it('answers 400 to a page past the last', async () => {
  expect((await renderPdf(buildPdf(), '?pageNumber=2')).status).toBe(400);
});

it.each([
  ['a password', 422, 'password-protected', () => buildPdf({ trailerEntries: ENCRYPTION_ENTRIES })],
  ['a truncated body', 422, 'damaged', () => buildPdf().subarray(0, 40)],
  ['no pages', 422, 'damaged', () => buildPdf({ pageCount: 0 })],
  ['201 pages', 413, 'at most 200 pages', () => buildPdf({ pageCount: 201 })],
  ['more than 50 MB', 413, 'at most 50 MB', () => Buffer.alloc(LIMITS.uploadBytes + 1)],
  ['JPEG content', 415, 'not a PDF', createSampleJpeg],
  ['no content', 415, 'not a PDF', () => Buffer.alloc(0)],
])('refuses a file with %s', async (_description, status, message, createFile) => {
  expect(await renderPdf(await createFile())).toMatchObject({
    status,
    message: expect.stringContaining(message),
  });
});

it('stops a render that exceeds the timeout', async () => {
  const path = join(server.mediaDirectory, 'plan.pdf');
  await writeFile(path, buildPdf());
  const renderer = createPdfRenderer(1);
  onTestFinished(renderer.close);
  await expect(renderer.renderPages(path)).rejects.toMatchObject({ code: 'processing_timeout' });
});
