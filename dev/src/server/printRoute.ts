import type { App } from '@levelmark/server/http/app';
import { printPdf } from '@levelmark/server/reports/printPdf';
import { z } from 'zod';

import { findChromiumPath } from '../prerequisites';

const MAX_HTML_BYTES = 200 * 1024 * 1024;

/** Does for the browser preview what expo-print does on a phone. */
export function registerPrintRoute(app: App): void {
  app.post(
    '/dev/print',
    { bodyLimit: MAX_HTML_BYTES, schema: { hide: true, body: z.object({ html: z.string() }) } },
    async (request, reply) =>
      reply.type('application/pdf').send(await printPdf(request.body.html, findChromiumPath())),
  );
}
