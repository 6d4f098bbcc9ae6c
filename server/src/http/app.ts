import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { idSchema } from '@levelmark/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { fastify, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import type { Logger } from '../logger';
import { sendError } from './errors';

const MAX_PATH_PARAMETER_LENGTH = 2000;
// Long enough for the largest upload on a weak mobile connection.
const REQUEST_TIMEOUT_MS = 30 * millisecondsInMinute;

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, Logger, ZodTypeProvider>;

export const idParamsSchema = z.object({ id: idSchema });

/** The `response` schema of a route that answers 204. */
export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

/** Creates a Fastify instance that validates with zod and answers errors as `ErrorResponse`. */
export function createApp({
  logger,
  trustedProxies,
}: Pick<ServerDependencies, 'logger' | 'trustedProxies'>): App {
  const app = fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  return app;
}
