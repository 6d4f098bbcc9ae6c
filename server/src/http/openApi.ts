import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@levelmark/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { SESSION_COOKIE_NAME } from '../auth/sessionCookie';
import type { ServerDependencies } from '../dependencies';
import type { App } from './app';

export async function registerOpenApi(app: App, { publicUrl }: ServerDependencies): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Levelmark API', version: '1.1.0' },
      servers: [{ url: publicUrl }],
      security: [{ bearerToken: [] }, { sessionCookie: [] }],
      components: {
        securitySchemes: {
          bearerToken: { type: 'http', scheme: 'bearer' },
          sessionCookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE_NAME },
        },
      },
    },
    transform: (operation) => {
      const access = operation.route.config?.access;
      const schema = {
        ...operation.schema,
        ...(access === 'public' && { security: [] }),
        ...(access === 'admin' && { description: 'Needs the admin role.' }),
        response: Object.assign({ default: errorResponseSchema }, operation.route.schema?.response),
      };
      return jsonSchemaTransform({ ...operation, schema });
    },
  });
  app.get('/openapi.json', { schema: { summary: 'Get this document' } }, () => app.swagger());
}
