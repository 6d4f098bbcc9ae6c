import { LIMITS, syncRequestSchema, syncResponseSchema } from '@levelmark/core';

import { getSession } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/app';
import { exchangeChanges } from './exchange';

export function registerSyncRoutes(app: App, dependencies: ServerDependencies): void {
  app.post(
    '/sync',
    {
      config: { access: 'member' },
      bodyLimit: LIMITS.syncBytes,
      schema: {
        summary: 'Push changes and pull newer records',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
      // Records were validated when they were stored, so the response is not validated again.
      serializerCompiler: () => (response) => JSON.stringify(response),
    },
    (request) => exchangeChanges(dependencies, getSession(request).member, request.body),
  );
}
