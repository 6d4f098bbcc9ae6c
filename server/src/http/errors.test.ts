import { PassThrough } from 'node:stream';

import fastify from 'fastify';
import { expect, test } from 'vitest';

import { createLogger } from '../logger';
import { sendError } from './errors';

async function getErrorLog(handleRequest) {
  const logLines = [];
  const loggerInstance = createLogger('error', { write: (line) => logLines.push(line) });
  const app = fastify({ loggerInstance }).setErrorHandler(sendError).post('/', handleRequest);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  await Promise.allSettled([fetch(url, { method: 'POST', body: 'text' })]);
  await app.close();
  return logLines.join();
}

test('logs a response stream that closes early', async () => {
  const log = await getErrorLog(async () => new PassThrough().destroy());

  expect(log).toContain('Premature close');
});

test('logs no error when the stream closes because the client disconnected', async () => {
  const log = await getErrorLog(async (request) => {
    setImmediate(() => request.socket.destroy());
    return new PassThrough();
  });

  expect(log).toBe('');
});
