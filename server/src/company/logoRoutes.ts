import { companySchema } from '@levelmark/core';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema } from '../http/app';
import { requireFound } from '../http/errors';
import { withUploadedFile } from '../media/uploads';
import { loadCompanyRow } from './companyData';
import { deleteLogo, encodeLogo, readLogo, saveLogo } from './logo';

export function registerLogoRoutes(app: App, dependencies: ServerDependencies): void {
  const { database, mediaDirectory } = dependencies;

  app.get(
    '/company/logo/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Download the logo as a PNG', params: idParamsSchema },
    },
    async (request, reply) => {
      const companyId = getCompanyId(request);
      const { logoId } = await loadCompanyRow(database, companyId);
      const isCurrent = logoId === request.params.id;
      const png = requireFound(
        isCurrent ? await readLogo(dependencies, companyId) : undefined,
        'logo',
      );
      return reply.type('image/png').send(png);
    },
  );

  app.put(
    '/company/logo',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Replace the logo with the multipart field `file`',
        response: { 200: companySchema },
      },
    },
    async (request) => {
      const png = await withUploadedFile(request, mediaDirectory, encodeLogo);
      return saveLogo(database, getCompanyId(request), png);
    },
  );

  app.delete(
    '/company/logo',
    {
      config: { access: 'admin' },
      schema: { summary: 'Remove the logo', response: { 200: companySchema } },
    },
    (request) => deleteLogo(database, getCompanyId(request)),
  );
}
