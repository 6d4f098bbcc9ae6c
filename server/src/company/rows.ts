import type { Company, Member, MemberAccount } from '@levelmark/core';
import { pick } from 'es-toolkit';

import type { CompanyRow, MemberRow } from './schema';

export function convertToCompany(row: CompanyRow): Company {
  const { logoId, recordVersion, dataVersion, ...company } = row;
  return logoId === null ? company : { ...company, logoUrl: `/company/logo/${logoId}` };
}

export function convertToMember(row: MemberRow): Member {
  return pick(row, ['id', 'companyId', 'email', 'name', 'role', 'active']);
}

export function convertToMemberAccount(row: MemberRow): MemberAccount {
  const { passwordHash, lastSyncAt } = row;
  return { ...convertToMember(row), hasPassword: passwordHash !== null, lastSyncAt };
}
