import { ApiError } from '@levelmark/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import type { App } from './app';

export function registerHealthRoutes(app: App, { database }: ServerDependencies): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server reaches its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        request.log.warn({ err: error }, 'Health check failed');
        throw new ApiError('service_unavailable', 'The database is not reachable.');
      }
      return { status: 'ok' as const };
    },
  );
}
