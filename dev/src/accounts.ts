import { roleSchema } from '@levelmark/core';
import { z } from 'zod';

import accountList from '../accounts.json' with { type: 'json' };

const accountSchema = z.object({ email: z.string(), password: z.string(), role: roleSchema });

const [admin, office, field, emptyCompany] = z
  .tuple([accountSchema, accountSchema, accountSchema, accountSchema])
  .parse(accountList);

/** The test logins. `emptyCompany` is the admin of a second company, which has no projects. */
export const ACCOUNTS = { admin, office, field, emptyCompany };

export type AccountName = keyof typeof ACCOUNTS;
