import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';

export type Logger = FastifyBaseLogger;

/** Logs the route pattern in place of the URL, which can hold a share token. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** Omits the parameters of a failed query, which hold tokens and project content. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query.slice(0, 500) };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return { type: error.name, message: error.message, stack: error.stack, cause };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
