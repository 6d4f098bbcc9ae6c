import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { attemptCounters } from './schema';
import { hashToken } from './tokens';

/** Returns the count of `key` in its window, which starts with its first attempt. */
export async function incrementAttemptCounter(
  executor: Executor,
  key: string,
  { nowMs, windowMs }: { nowMs: number; windowMs: number },
): Promise<number> {
  const { keyHash, attemptCount, expiresAt } = attemptCounters;
  const isExpired = lte(expiresAt, nowMs);
  const [counter] = await executor
    .insert(attemptCounters)
    .values({ keyHash: hashToken(key), attemptCount: 1, expiresAt: nowMs + windowMs })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${nowMs + windowMs} else ${expiresAt} end`,
      },
    })
    .returning({ attemptCount });
  if (!counter) throw new Error('The upsert into attempt_counters returned no row');
  return counter.attemptCount;
}

export async function decrementAttemptCounter(executor: Executor, key: string): Promise<void> {
  const { keyHash, attemptCount } = attemptCounters;
  await executor
    .update(attemptCounters)
    .set({ attemptCount: sql`${attemptCount} - 1` })
    .where(and(eq(keyHash, hashToken(key)), gt(attemptCount, 0)));
}

export async function deleteExpiredAttemptCounters(
  executor: Executor,
  nowMs: number,
): Promise<void> {
  await executor.delete(attemptCounters).where(lte(attemptCounters.expiresAt, nowMs));
}
