import { randomUUID } from 'node:crypto';

import type { InviteMemberRequest, PasswordLink } from '@levelmark/core';

import { createPasswordLink } from '../auth/passwordLinks';
import { insertCompany } from '../company/createCompany';
import { DEFAULT_COMPANY_SETTINGS } from '../company/defaults';
import { findMemberByEmail, insertMember } from '../company/members';
import { runTransaction } from '../database/connection';
import type { ServerDependencies } from '../dependencies';

/** Returns the link on which the first admin sets a password. */
export async function createCompanyWithAdmin(
  dependencies: ServerDependencies,
  companyName: string,
  admin: Omit<InviteMemberRequest, 'role'>,
): Promise<PasswordLink> {
  const company = { ...DEFAULT_COMPANY_SETTINGS, id: randomUUID(), name: companyName };
  const member = await runTransaction(dependencies.database, async (transaction) => {
    await insertCompany(transaction, company);
    return insertMember(transaction, company.id, { ...admin, role: 'admin' });
  });
  return createPasswordLink(dependencies, member);
}

export async function createPasswordLinkForEmail(
  dependencies: ServerDependencies,
  email: string,
): Promise<PasswordLink> {
  const member = await findMemberByEmail(dependencies.database, email);
  if (!member?.active) throw new Error(`No active member has the email address ${email}.`);
  return createPasswordLink(dependencies, member);
}
