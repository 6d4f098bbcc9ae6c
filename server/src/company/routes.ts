import { companyDataSchema, companySchema, updateCompanyRequestSchema } from '@levelmark/core';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/app';
import { editCompanyData, loadCompanyData, updateCompany } from './companyData';

export function registerCompanyRoutes(app: App, { database }: ServerDependencies): void {
  app.get(
    '/company',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the company with its members, symbols and equipment',
        response: { 200: companyDataSchema },
      },
    },
    (request) => loadCompanyData(database, getCompanyId(request)),
  );

  app.patch(
    '/company',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Change the branding or the drawing defaults',
        body: updateCompanyRequestSchema,
        response: { 200: companySchema },
      },
    },
    (request) => {
      const companyId = getCompanyId(request);
      return editCompanyData(database, companyId, (transaction) =>
        updateCompany(transaction, companyId, request.body),
      );
    },
  );
}
