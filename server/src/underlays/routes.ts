import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { ApiError, renderUnderlayQuerySchema, renderUnderlayResponseSchema } from '@levelmark/core';

import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/app';
import { withUploadedFile } from '../media/uploads';
import { createPdfRenderer } from './pdfRenderer';

// Readers accept bytes before the header, which some mail and download services add.
const MAX_HEADER_OFFSET = 1024;

async function hasPdfHeader(path: string): Promise<boolean> {
  const firstBytes = await buffer(createReadStream(path, { end: MAX_HEADER_OFFSET }));
  return firstBytes.includes('%PDF-');
}

export function registerUnderlayRoutes(app: App, { mediaDirectory }: ServerDependencies): void {
  const renderer = createPdfRenderer();
  app.addHook('onClose', renderer.close);

  app.post(
    '/underlays/render',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Render the pages of the PDF in the multipart field `file` as images',
        querystring: renderUnderlayQuerySchema,
        response: { 200: renderUnderlayResponseSchema },
      },
    },
    (request) =>
      withUploadedFile(request, mediaDirectory, async ({ path }) => {
        if (!(await hasPdfHeader(path)))
          throw new ApiError('unsupported_file_type', 'This file is not a PDF.');
        return renderer.renderPages(path, request.query.pageNumber);
      }),
  );
}
