import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  member_inactive: 403,
  forbidden: 403,
  cross_origin_request: 403,
  not_found: 404,
  already_exists: 409,
  last_admin: 409,
  project_deleted: 409,
  file_not_uploaded: 409,
  link_expired: 410,
  limit_exceeded: 413,
  unsupported_file_type: 415,
  file_damaged: 422,
  file_password_protected: 422,
  processing_timeout: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every error response. `message` is written for the user. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Thrown by a route to send an error response. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
  }
}
