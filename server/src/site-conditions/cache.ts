import { and, eq, gt, lte } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { siteSourceCache } from './schema';

export async function findCachedValue(
  database: Executor,
  cacheKey: string,
  nowMs: number,
): Promise<unknown> {
  const [row] = await database
    .select()
    .from(siteSourceCache)
    .where(and(eq(siteSourceCache.cacheKey, cacheKey), gt(siteSourceCache.expiresAt, nowMs)));
  return row?.value;
}

export async function storeCachedValue(
  database: Executor,
  row: typeof siteSourceCache.$inferInsert,
): Promise<void> {
  await database
    .insert(siteSourceCache)
    .values(row)
    .onConflictDoUpdate({ target: siteSourceCache.cacheKey, set: row });
}

export async function deleteExpiredSiteValues(database: Executor, nowMs: number): Promise<void> {
  await database.delete(siteSourceCache).where(lte(siteSourceCache.expiresAt, nowMs));
}
