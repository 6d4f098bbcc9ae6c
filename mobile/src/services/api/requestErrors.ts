import { type ErrorCode, type ErrorResponse, errorResponseSchema } from '@levelmark/core';
import { isAxiosError } from 'axios';

const CONNECTION_MESSAGE = 'Can’t reach the server. Check your connection and try again.';
const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

// A proxy or a captive portal answers with these when it does not pass a request on.
const GATEWAY_STATUSES = [502, 503, 504, 511];

/** A successful response that is not the API's, such as the page of a captive portal. */
export class UnexpectedResponseError extends Error {
  override name = 'UnexpectedResponseError';
}

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? errorResponseSchema.safeParse(error.response?.data).data : undefined;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorResponse(error)?.code === code;
}

/** True when the request got no response from the server. */
export function isConnectionError(error: unknown): boolean {
  if (!isAxiosError(error)) return error instanceof UnexpectedResponseError;
  return (
    !error.response ||
    (GATEWAY_STATUSES.includes(error.response.status) && !getErrorResponse(error))
  );
}

/** True for any failed request, as opposed to a fault on the device. */
export function isRequestError(error: unknown): boolean {
  return error instanceof UnexpectedResponseError || isAxiosError(error);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isConnectionError(error)) return CONNECTION_MESSAGE;
  return getErrorResponse(error)?.message ?? FALLBACK_MESSAGE;
}
