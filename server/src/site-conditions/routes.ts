import { latitudeSchema, longitudeSchema, siteConditionsResponseSchema } from '@levelmark/core';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/app';
import { loadSiteConditions } from './loadSiteConditions';

// Coercion alone would read a blank value as 0.
const decimalSchema = z
  .string()
  .regex(/^-?\d*\.?\d+(?:e-\d+)?$/, 'Expected decimal degrees')
  .transform(Number);
const querySchema = z.object({
  lat: decimalSchema.pipe(latitudeSchema),
  lng: decimalSchema.pipe(longitudeSchema),
});

export function registerSiteConditionsRoutes(app: App, dependencies: ServerDependencies): void {
  app.get(
    '/site-conditions',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the rainfall balance, soil and drought category at a position',
        querystring: querySchema,
        response: { 200: siteConditionsResponseSchema },
      },
    },
    (request) => loadSiteConditions(dependencies, request.query),
  );
}
