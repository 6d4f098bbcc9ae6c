import { randomUUID } from 'node:crypto';

import {
  createSymbolRequestSchema,
  type PlanSymbol,
  renameSymbolRequestSchema,
  symbolSchema,
} from '@levelmark/core';
import { and, eq } from 'drizzle-orm';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema, NO_CONTENT_RESPONSE } from '../http/app';
import { requireFound } from '../http/errors';
import { editCompanyData } from './companyData';
import { symbols } from './schema';

export function registerSymbolRoutes(app: App, { database }: ServerDependencies): void {
  function updateSymbol(
    companyId: string,
    id: string,
    changes: Partial<PlanSymbol>,
  ): Promise<PlanSymbol> {
    return editCompanyData(database, companyId, async (transaction) => {
      const [symbol] = await transaction
        .update(symbols)
        .set(changes)
        .where(and(eq(symbols.companyId, companyId), eq(symbols.id, id)))
        .returning();
      return requireFound(symbol, 'symbol');
    });
  }

  app.post(
    '/company/symbols',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add a symbol',
        body: createSymbolRequestSchema,
        response: { 200: symbolSchema },
      },
    },
    async (request) => {
      const companyId = getCompanyId(request);
      const symbol = { ...request.body, id: randomUUID(), companyId, deleted: false };
      await editCompanyData(database, companyId, (transaction) =>
        transaction.insert(symbols).values(symbol),
      );
      return symbol;
    },
  );

  app.patch(
    '/company/symbols/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Rename a symbol',
        params: idParamsSchema,
        body: renameSymbolRequestSchema,
        response: { 200: symbolSchema },
      },
    },
    (request) => updateSymbol(getCompanyId(request), request.params.id, request.body),
  );

  app.delete(
    '/company/symbols/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Remove a symbol from the library; plans that use it still draw it',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await updateSymbol(getCompanyId(request), request.params.id, { deleted: true });
      return reply.status(204).send();
    },
  );
}
