import { loadCompanyRow } from '@levelmark/server/company/companyData';
import { companies } from '@levelmark/server/company/schema';
import type { Database } from '@levelmark/server/database/connection';
import { renewDatabaseEpoch } from '@levelmark/server/database/epoch';
import { projectSummaries } from '@levelmark/server/projects/schema';
import { changeResults, records } from '@levelmark/server/sync/schema';
import { eq } from 'drizzle-orm';

export type RestoreBackup = () => Promise<void>;

/** Copies one company's sync tables. The returned function restores them under a new database epoch. */
export async function createCompanyBackup(
  database: Database,
  companyId: string,
): Promise<RestoreBackup> {
  const { recordVersion } = await loadCompanyRow(database, companyId);
  const tableCopies = await Promise.all(
    [records, changeResults, projectSummaries].map(async (table) => ({
      table,
      rows: await database.select().from(table).where(eq(table.companyId, companyId)),
    })),
  );
  return async () => {
    for (const { table, rows } of tableCopies) {
      await database.delete(table).where(eq(table.companyId, companyId));
      if (rows.length > 0) await database.insert(table).values(rows);
    }
    await database.update(companies).set({ recordVersion }).where(eq(companies.id, companyId));
    await renewDatabaseEpoch(database);
  };
}
