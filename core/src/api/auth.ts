import { z } from 'zod';

import { companySchema, memberSchema } from '../records/company';
import { emailSchema } from '../records/fields';

export const MAX_PASSWORD_LENGTH = 256;

export const SIGN_IN_REFUSED_MESSAGE = 'Account not found or not in a company';
export const ACCESS_REMOVED_MESSAGE = 'Access removed';

/** An email address as typed: surrounding spaces and capitals do not count. */
export const typedEmailSchema = z.string().trim().toLowerCase().pipe(emailSchema);

export const signInRequestSchema = z.object({
  email: typedEmailSchema,
  password: z.string().min(1, 'Enter your password').max(MAX_PASSWORD_LENGTH),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  member: memberSchema,
  company: companySchema,
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

/** The body of `POST /auth/forgot-password`, which answers 204 whether or not the account exists. */
export const forgotPasswordRequestSchema = z.object({ email: typedEmailSchema });
