import { formatIsoDate } from '@levelmark/core';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/app';
import { createCompanyArchive } from './archive';

export function registerExportRoutes(app: App, dependencies: ServerDependencies): void {
  app.get(
    '/company/export',
    {
      config: { access: 'admin' },
      exposeHeadRoute: false,
      schema: { summary: 'Download the projects, readings and files as a ZIP archive' },
    },
    async (request, reply) => {
      const date = formatIsoDate(dependencies.getNowMs());
      return reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="levelmark-export-${date}.zip"`)
        .send(createCompanyArchive(dependencies, getCompanyId(request)));
    },
  );
}
