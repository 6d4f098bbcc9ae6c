import { z } from 'zod';

import { MAX_PASSWORD_LENGTH, typedEmailSchema } from '../api/auth';
import { companySchema, memberSchema, roleSchema } from '../records/company';
import { timestampSchema } from '../records/fields';
import { requiredNameSchema } from './typedText';

export const MIN_PASSWORD_LENGTH = 10;

/** The site's page for a one-time link. The token is in the fragment, so that no log holds it. */
export const SET_PASSWORD_PATH = '/set-password';

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const sessionResponseSchema = z.object({ member: memberSchema, company: companySchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password').max(MAX_PASSWORD_LENGTH),
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

const passwordLinkPurposeSchema = z.enum(['invitation', 'reset']);
export type PasswordLinkPurpose = z.infer<typeof passwordLinkPurposeSchema>;

export const passwordLinkRequestSchema = z.object({ token: z.string().max(200) });

export const passwordLinkDetailsSchema = z.object({
  purpose: passwordLinkPurposeSchema,
  email: z.string(),
  name: z.string(),
  companyName: z.string(),
});
export type PasswordLinkDetails = z.infer<typeof passwordLinkDetailsSchema>;

export const setPasswordRequestSchema = passwordLinkRequestSchema.extend({
  password: newPasswordSchema,
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;

export const passwordLinkSchema = z.object({
  purpose: passwordLinkPurposeSchema,
  url: z.string(),
  expiresAt: timestampSchema,
  /** False when the server has no `SMTP_URL` or the mail server refused the message. */
  isMailed: z.boolean(),
});
export type PasswordLink = z.infer<typeof passwordLinkSchema>;

export const memberAccountSchema = memberSchema.extend({
  /** False until the member accepts the invitation. */
  hasPassword: z.boolean(),
  lastSyncAt: timestampSchema.nullable(),
});
export type MemberAccount = z.infer<typeof memberAccountSchema>;

export const inviteMemberRequestSchema = z.object({
  email: typedEmailSchema,
  name: requiredNameSchema,
  role: roleSchema,
});
export type InviteMemberRequest = z.infer<typeof inviteMemberRequestSchema>;

export const inviteMemberResponseSchema = z.object({
  member: memberAccountSchema,
  link: passwordLinkSchema,
});
export type InviteMemberResponse = z.infer<typeof inviteMemberResponseSchema>;

export const updateMemberRequestSchema = z
  .object({ name: requiredNameSchema, role: roleSchema, active: z.boolean() })
  .partial();
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>;
