import { findChromiumPath } from '@levelmark/dev/prerequisites';
import { readPdfText } from '@levelmark/dev/testing/readPdf';
import { TimeoutError } from 'es-toolkit';
import { fastify } from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';

import { printPdf } from './printPdf';

it('runs no script', async () => {
  const pdf = await printPdf(
    '<p>Static</p><script>document.write("Scripted")</script>',
    findChromiumPath(),
  );
  expect(await readPdfText(pdf)).toBe('Static');
});

it('makes no network request', async () => {
  const handleRequest = vi.fn(() => '');
  const imageServer = fastify().get('/image.png', handleRequest);
  const url = await imageServer.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => imageServer.close());
  await printPdf(`<img src="${url}/image.png">`, findChromiumPath());
  expect(handleRequest).not.toHaveBeenCalled();
});

it('rejects when printing exceeds timeoutMs', async () => {
  await expect(printPdf('<p>Text</p>', findChromiumPath(), 1)).rejects.toBeInstanceOf(TimeoutError);
});
