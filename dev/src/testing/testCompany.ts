import { randomUUID } from 'node:crypto';

import type { Role } from '@levelmark/core';
import { hashPassword } from '@levelmark/server/auth/passwords';
import { createSession } from '@levelmark/server/auth/sessions';
import { insertCompany } from '@levelmark/server/company/createCompany';
import { DEFAULT_COMPANY_SETTINGS } from '@levelmark/server/company/defaults';
import { members } from '@levelmark/server/company/schema';
import type { Database } from '@levelmark/server/database/connection';
import { once } from 'es-toolkit';

import { type ApiClient, createApiClient } from './apiClient';

export const TEST_PASSWORD = 'test-password';

const getPasswordHash = once(() => hashPassword(TEST_PASSWORD));

/** Creates a company without projects, and returns a signed-in member of each role. */
export async function createTestCompany({
  url,
  database,
}: {
  url: string;
  database: Database;
}): Promise<Record<Role, ApiClient>> {
  const company = { ...DEFAULT_COMPANY_SETTINGS, id: randomUUID(), name: 'Test Company' };
  await insertCompany(database, company);

  async function addMember(role: Role): Promise<ApiClient> {
    const id = randomUUID();
    const member = {
      id,
      companyId: company.id,
      email: `${id}@example.com`,
      name: role,
      role,
      active: true,
    };
    await database.insert(members).values({ ...member, passwordHash: await getPasswordHash() });
    return createApiClient(url, {
      token: await createSession(database, id, Date.now()),
      member,
      company,
    });
  }
  return {
    admin: await addMember('admin'),
    office: await addMember('office'),
    field: await addMember('field'),
  };
}
