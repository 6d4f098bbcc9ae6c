import { type Company, STARTER_SYMBOLS } from '@levelmark/core';
import { kebabCase } from 'es-toolkit';

import type { Executor } from '../database/connection';
import { companies, symbols } from './schema';

/** Inserts `company` with the starter symbols, whose ids are their names in kebab case. */
export async function insertCompany(transaction: Executor, company: Company): Promise<void> {
  await transaction.insert(companies).values(company);
  const rows = STARTER_SYMBOLS.map((symbol) => ({
    ...symbol,
    id: kebabCase(symbol.name),
    companyId: company.id,
  }));
  await transaction.insert(symbols).values(rows);
}
