import { extname } from 'node:path';

import {
  ApiError,
  type ErrorCode,
  LIMITS,
  type RenderUnderlayResponse,
  UNDERLAY_MAX_SIDE_PX,
} from '@levelmark/core';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type { RenderRefusal, RenderResult, RenderTask } from './renderPdf.worker';

const WORKER_COUNT = 2;
const MAX_QUEUE_LENGTH = 20;
const RENDER_TIMEOUT_MS = 60_000;
// WebAssembly memory never shrinks, so an idle worker is stopped.
const IDLE_TIMEOUT_MS = 10_000;
// The worker is a `.ts` file in src/ and a `.js` file in dist/, like this module.
const WORKER_URL = new URL(`renderPdf.worker${extname(import.meta.filename)}`, import.meta.url);

const REFUSALS: Record<RenderRefusal | 'timeout' | 'busy', [ErrorCode, string]> = {
  passwordProtected: [
    'file_password_protected',
    'This PDF is password-protected. Save a copy without the password, or use a photo.',
  ],
  damaged: [
    'file_damaged',
    'This PDF is damaged and can’t be read. Ask for a new copy, or use a photo.',
  ],
  tooManyPages: [
    'limit_exceeded',
    `A PDF can have at most ${LIMITS.pdfPages} pages. Save the plan’s page as its own file.`,
  ],
  pageMissing: ['invalid_request', 'This PDF doesn’t have that page.'],
  timeout: [
    'processing_timeout',
    'This PDF took too long to open. Save the plan’s page as its own file, or use a photo.',
  ],
  busy: ['service_unavailable', 'The server is busy with other PDFs. Try again in a minute.'],
};

export interface PdfRenderer {
  /** Rejects with an `ApiError` that names the cause when the file is refused. */
  renderPages: (path: string, pageNumber?: number) => Promise<RenderUnderlayResponse>;
  close: () => Promise<void>;
}

/** Renders on worker threads, and terminates a worker that exceeds `timeoutMs`. */
export function createPdfRenderer(timeoutMs: number = RENDER_TIMEOUT_MS): PdfRenderer {
  const pool = new Piscina<RenderTask, RenderResult>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Tasks wait here, not in the pool, so that waiting does not count towards the timeout.
  const limitConcurrency = pLimit(WORKER_COUNT);

  async function runTask(task: RenderTask): Promise<RenderResult> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.run(task, { signal });
    } catch (error) {
      throw signal.aborted ? new ApiError(...REFUSALS.timeout) : error;
    }
  }

  return {
    async renderPages(path, pageNumber) {
      if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH) throw new ApiError(...REFUSALS.busy);
      const result = await limitConcurrency(runTask, {
        path,
        pageNumber,
        maxPageCount: LIMITS.pdfPages,
        longSidePx: UNDERLAY_MAX_SIDE_PX,
      });
      if ('refusal' in result) throw new ApiError(...REFUSALS[result.refusal]);
      return result;
    },
    close: () => pool.destroy(),
  };
}
