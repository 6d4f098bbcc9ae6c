import { globSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { vi } from 'vitest';

import { type ApiClient, createFileForm } from './apiClient';
import { SAMPLE_PDF } from './sampleFiles';

const FILE_BYTE_COUNT = 2_000_000;
const SENT_BYTE_COUNT = 1_000_000;

interface PartialUpload {
  finish(): Promise<Response>;
  abort(): Promise<void>;
}

/** Sends the first half of a PDF, and resolves once the server has written most of it to disk. */
export async function startPartialUpload(
  { url, mediaDirectory }: { url: string; mediaDirectory: string },
  { token }: ApiClient,
  mediaId: string,
): Promise<PartialUpload> {
  const encodedForm = new Response(createFileForm(Buffer.concat([SAMPLE_PDF], FILE_BYTE_COUNT)));
  const headers = { ...Object.fromEntries(encodedForm.headers), authorization: `Bearer ${token}` };
  const bytes = Buffer.from(await encodedForm.arrayBuffer());
  const body = new PassThrough();
  const controller = new AbortController();
  const pendingResponse = fetch(`${url}/media?mediaId=${mediaId}`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
    signal: controller.signal,
  });
  body.write(bytes.subarray(0, SENT_BYTE_COUNT));

  const isWritten = (path: string): boolean => statSync(path).size > SENT_BYTE_COUNT * 0.9;
  await vi.waitUntil(() => globSync(join(mediaDirectory, 'incoming', '*')).some(isWritten), {
    timeout: 30_000,
  });
  return {
    finish() {
      body.end(bytes.subarray(SENT_BYTE_COUNT));
      return pendingResponse;
    },
    async abort() {
      controller.abort();
      await Promise.allSettled([pendingResponse]);
    },
  };
}
