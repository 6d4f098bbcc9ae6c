import {
  projectIndexResponseSchema,
  projectTableQuerySchema,
  projectTableResponseSchema,
} from '@levelmark/core';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema } from '../http/app';
import { requireFound } from '../http/errors';
import { loadProjectIndex } from './projectContent';
import { loadProjectTable } from './projectTable';

export function registerProjectRoutes(app: App, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  app.get(
    '/company/projects',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Search the projects, one page at a time',
        querystring: projectTableQuerySchema,
        response: { 200: projectTableResponseSchema },
      },
    },
    (request) => loadProjectTable(dependencies, getCompanyId(request), request.query),
  );

  app.get(
    '/company/projects/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get a project and its surveys',
        params: idParamsSchema,
        response: { 200: projectIndexResponseSchema },
      },
    },
    async (request) => {
      const records = await loadProjectIndex(database, getCompanyId(request), request.params.id);
      return { records: requireFound(records, 'project') };
    },
  );
}
