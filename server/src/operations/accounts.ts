import { randomUUID } from 'node:crypto';

import type { InviteMemberRequest, PasswordLink } from '@levelmark/core';

import { createPasswordLink } from '../auth/passwordLinks';
import { loadCompany } from '../company/companyData';
import { insertCompany } from '../company/createCompany';
import { DEFAULT_COMPANY_SETTINGS } from '../company/defaults';
import { insertMember, listMembersByEmail } from '../company/members';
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

/** `companyId` is required when `email` is active in several companies. */
export async function createPasswordLinkForEmail(
  dependencies: ServerDependencies,
  email: string,
  companyId?: string,
): Promise<PasswordLink> {
  const { database } = dependencies;
  const members = (await listMembersByEmail(database, email)).filter(
    (member) => member.active && (companyId === undefined || member.companyId === companyId),
  );
  const [member] = members;
  if (!member) throw new Error(`No active member has the email address ${email}.`);
  if (members.length === 1) return createPasswordLink(dependencies, member);

  const companies = await Promise.all(members.map((row) => loadCompany(database, row.companyId)));
  const options = companies.map(({ id, name }) => `  --company-id ${id} (${name})`);
  throw new Error([`${email} is in several companies. Add one of:`, ...options].join('\n'));
}
