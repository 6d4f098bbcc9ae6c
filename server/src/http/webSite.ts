import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import fastifyStatic from '@fastify/static';
import { ApiError } from '@levelmark/core';

import type { ServerDependencies } from '../dependencies';
import type { App } from './app';

/** Serves the built site. Its router handles every page address that no API route matches. */
export async function registerWebSite(
  app: App,
  { webDirectory }: ServerDependencies,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    cacheControl: false,
    setHeaders: (reply, path) => {
      // Vite puts a content hash in the name of each asset.
      if (dirname(path) === join(webDirectory, 'assets')) {
        void reply.header('cache-control', 'public, max-age=31536000, immutable');
      } else if (dirname(path) === webDirectory) {
        void reply.header('cache-control', 'no-cache');
      }
    },
  });

  app.setNotFoundHandler(async (request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest) throw new ApiError('not_found', 'This address was not found.');
    const html = await readFile(join(webDirectory, 'index.html'), 'utf8');
    return reply.header('cache-control', 'no-cache').type('text/html; charset=utf-8').send(html);
  });
}
