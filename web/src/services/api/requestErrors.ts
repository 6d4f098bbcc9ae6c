import { type ErrorCode, errorResponseSchema } from '@levelmark/core';
import { z } from 'zod';

const CONNECTION_MESSAGE = 'The server could not be reached. Check your connection and try again.';

const refusedRequestSchema = z.object({ data: errorResponseSchema });
const thrownErrorSchema = z.object({ message: z.string() });

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return refusedRequestSchema.safeParse(error).data?.data.code === code;
}

/** Returns the text for the user, given the `error` of a query or mutation. */
export function getErrorMessage(error: unknown): string {
  return (
    refusedRequestSchema.safeParse(error).data?.data.message ??
    thrownErrorSchema.safeParse(error).data?.message ??
    CONNECTION_MESSAGE
  );
}
