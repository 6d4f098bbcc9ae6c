import type { App } from '@levelmark/server/http/app';
import { z } from 'zod';

import { findChromiumPath } from '../prerequisites';

const POINTS_PER_INCH = 72;
const MAX_HTML_BYTES = 200 * 1024 * 1024;

const printRequestSchema = z.object({
  html: z.string(),
  widthPt: z.number().positive(),
  heightPt: z.number().positive(),
});

async function printHtml(request: z.infer<typeof printRequestSchema>): Promise<Buffer> {
  const { chromium } = await import('playwright-core');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(request.html);
    return await page.pdf({
      width: `${request.widthPt / POINTS_PER_INCH}in`,
      height: `${request.heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

/** Does for the browser preview what expo-print does on a phone. */
export function registerPrintRoute(app: App): void {
  app.post(
    '/dev/print',
    { bodyLimit: MAX_HTML_BYTES, schema: { hide: true, body: printRequestSchema } },
    async (request, reply) => reply.type('application/pdf').send(await printHtml(request.body)),
  );
}
