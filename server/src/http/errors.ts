import { ApiError, type ErrorResponse } from '@levelmark/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertValidationError({ validation = [] }: FastifyError): ApiError {
  const [issue] = validation;
  const isOverLimit = issue?.keyword === 'too_big' && issue.params.origin === 'array';
  const message = [issue?.instancePath.slice(1), issue?.message].filter(Boolean).join(': ');
  return new ApiError(isOverLimit ? 'limit_exceeded' : 'invalid_request', message);
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return convertValidationError(error);
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('limit_exceeded', 'This request is too large.');
  if (statusCode < 500) return new ApiError('invalid_request', 'This request is not valid.');
  return new ApiError('internal_error', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToApiError(error);
  const isDisconnection = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed;
  if (code === 'internal_error' && !isDisconnection)
    request.log.error({ err: error }, 'Request failed');
  void reply
    .status(statusCode)
    .removeHeader('content-disposition')
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message } satisfies ErrorResponse);
}

/** Returns `value`, or answers 404 when it is undefined. `noun` names it to the user. */
export function requireFound<Value>(value: Value | undefined, noun: string): Value {
  if (value === undefined) throw new ApiError('not_found', `This ${noun} was not found.`);
  return value;
}
