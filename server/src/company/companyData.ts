import type { Company, CompanyData } from '@levelmark/core';
import { eq, sql } from 'drizzle-orm';

import { type Database, type Executor, runTransaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { convertToCompany, convertToMember } from './rows';
import { companies, type CompanyRow, equipment, type MemberRow, members, symbols } from './schema';

export async function loadCompanyRow(executor: Executor, companyId: string): Promise<CompanyRow> {
  const [row] = await executor.select().from(companies).where(eq(companies.id, companyId));
  return requireFound(row, 'company');
}

export async function loadCompany(executor: Executor, companyId: string): Promise<Company> {
  return convertToCompany(await loadCompanyRow(executor, companyId));
}

export function listMembers(executor: Executor, companyId: string): Promise<MemberRow[]> {
  return executor
    .select()
    .from(members)
    .where(eq(members.companyId, companyId))
    .orderBy(sql`lower(${members.name})`, members.id);
}

export async function loadCompanyData(executor: Executor, companyId: string): Promise<CompanyData> {
  return {
    company: await loadCompany(executor, companyId),
    members: (await listMembers(executor, companyId)).map(convertToMember),
    symbols: await executor
      .select()
      .from(symbols)
      .where(eq(symbols.companyId, companyId))
      .orderBy(sql`lower(${symbols.name})`, symbols.id),
    equipment: await executor
      .select()
      .from(equipment)
      .where(eq(equipment.companyId, companyId))
      .orderBy(sql`lower(${equipment.name})`, equipment.id),
  };
}

/** Runs `edit` with the company locked, and raises the version so that devices pull the result. */
export function editCompanyData<Result>(
  database: Database,
  companyId: string,
  edit: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction
      .update(companies)
      .set({ dataVersion: sql`${companies.dataVersion} + 1` })
      .where(eq(companies.id, companyId));
    return edit(transaction);
  });
}

/** Call it inside `editCompanyData`. */
export async function updateCompany(
  transaction: Executor,
  companyId: string,
  changes: Partial<CompanyRow>,
): Promise<Company> {
  if (Object.keys(changes).length > 0) {
    await transaction.update(companies).set(changes).where(eq(companies.id, companyId));
  }
  return loadCompany(transaction, companyId);
}
