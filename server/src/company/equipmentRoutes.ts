import { randomUUID } from 'node:crypto';

import { type Equipment, equipmentRequestSchema, equipmentSchema } from '@levelmark/core';
import { and, eq } from 'drizzle-orm';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema, NO_CONTENT_RESPONSE } from '../http/app';
import { requireFound } from '../http/errors';
import { editCompanyData } from './companyData';
import { equipment } from './schema';

export function registerEquipmentRoutes(app: App, { database }: ServerDependencies): void {
  function updateEquipment(
    companyId: string,
    id: string,
    changes: Partial<Equipment>,
  ): Promise<Equipment> {
    return editCompanyData(database, companyId, async (transaction) => {
      const [instrument] = await transaction
        .update(equipment)
        .set(changes)
        .where(and(eq(equipment.companyId, companyId), eq(equipment.id, id)))
        .returning();
      return requireFound(instrument, 'equipment');
    });
  }

  app.post(
    '/company/equipment',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add an equipment record',
        body: equipmentRequestSchema,
        response: { 200: equipmentSchema },
      },
    },
    async (request) => {
      const companyId = getCompanyId(request);
      const instrument = { ...request.body, id: randomUUID(), companyId, deleted: false };
      await editCompanyData(database, companyId, (transaction) =>
        transaction.insert(equipment).values(instrument),
      );
      return instrument;
    },
  );

  app.put(
    '/company/equipment/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Change an equipment record',
        params: idParamsSchema,
        body: equipmentRequestSchema,
        response: { 200: equipmentSchema },
      },
    },
    (request) => updateEquipment(getCompanyId(request), request.params.id, request.body),
  );

  app.delete(
    '/company/equipment/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Remove an equipment record; surveys that used it still name it',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await updateEquipment(getCompanyId(request), request.params.id, { deleted: true });
      return reply.status(204).send();
    },
  );
}
