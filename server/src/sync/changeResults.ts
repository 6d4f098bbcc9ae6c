import type { ChangeResult, PushContext } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, inArray, lt } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { changeResults } from './schema';

// A change that is repeated later is resolved again: it is equal content or a conflict.
const RETENTION_MS = 90 * millisecondsInDay;

export async function findChangeResults(
  executor: Executor,
  companyId: string,
  changeIds: string[],
): Promise<ChangeResult[]> {
  const rows = await executor
    .select({ result: changeResults.result })
    .from(changeResults)
    .where(and(eq(changeResults.companyId, companyId), inArray(changeResults.changeId, changeIds)));
  return rows.map((row) => row.result);
}

export async function saveChangeResults(
  transaction: Executor,
  { companyId, nowMs }: PushContext,
  results: ChangeResult[],
): Promise<void> {
  const rows = results.map((result) => ({
    companyId,
    changeId: result.changeId,
    result,
    projectId: result.status === 'rejected' ? null : result.current.record.projectId,
    createdAt: nowMs,
  }));
  await transaction.insert(changeResults).values(rows).onConflictDoNothing();
}

export async function deleteExpiredChangeResults(executor: Executor, nowMs: number): Promise<void> {
  await executor.delete(changeResults).where(lt(changeResults.createdAt, nowMs - RETENTION_MS));
}
