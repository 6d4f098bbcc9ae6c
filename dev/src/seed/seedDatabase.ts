import { hashPassword } from '@levelmark/server/auth/passwords';
import { insertCompany } from '@levelmark/server/company/createCompany';
import { saveLogo } from '@levelmark/server/company/logo';
import { companies, equipment, members } from '@levelmark/server/company/schema';
import { runTransaction } from '@levelmark/server/database/connection';
import type { ServerDependencies } from '@levelmark/server/dependencies';
import { memoize } from 'es-toolkit';

import { buildSeedEquipment, SEED_COMPANIES, SEED_IDS, SEED_MEMBERS } from './companies';
import { drawSeedLogo } from './logo';
import { seedProjects } from './seedProjects';

// A test process seeds many databases.
const hashSeedPassword = memoize(hashPassword);

async function seedCompanies({ database, getNowMs }: ServerDependencies): Promise<void> {
  await runTransaction(database, async (transaction) => {
    for (const company of SEED_COMPANIES) await insertCompany(transaction, company);
    for (const { password, ...member } of SEED_MEMBERS) {
      const passwordHash = await hashSeedPassword(password);
      await transaction.insert(members).values({ ...member, passwordHash });
    }
    await transaction.insert(equipment).values(buildSeedEquipment(new Date(getNowMs())));
  });
  await saveLogo(database, SEED_IDS.company, await drawSeedLogo());
}

/** Leaves a database that already has a company unchanged. */
export async function seedDatabase(
  dependencies: ServerDependencies,
  { hasProjects }: { hasProjects: boolean },
): Promise<void> {
  if ((await dependencies.database.$count(companies)) > 0) return;
  await seedCompanies(dependencies);
  if (hasProjects) await seedProjects(dependencies);
}
