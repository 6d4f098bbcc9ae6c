import {
  buildResetPage,
  hasStaleEpoch,
  type SyncRequest,
  type SyncResponse,
} from '@levelmark/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import { loadCompanyData, loadCompanyRow } from '../company/companyData';
import { type MemberRow, members } from '../company/schema';
import { type Executor, runTransaction } from '../database/connection';
import { readDatabaseEpoch } from '../database/epoch';
import type { ServerDependencies } from '../dependencies';
import { listRecentProjectIds } from '../projects/summaries';
import { pullRecords } from './pull';
import { pushChanges } from './push';

const LAST_SYNC_RESOLUTION_MS = millisecondsInMinute;

type PulledData = Omit<SyncResponse, 'databaseEpoch' | 'serverTime' | 'results'>;

async function recordSyncTime(executor: Executor, member: MemberRow, nowMs: number): Promise<void> {
  if (nowMs - (member.lastSyncAt ?? 0) < LAST_SYNC_RESOLUTION_MS) return;
  await executor.update(members).set({ lastSyncAt: nowMs }).where(eq(members.id, member.id));
}

async function pullData(
  transaction: Executor,
  companyId: string,
  request: SyncRequest,
  isEpochStale: boolean,
): Promise<PulledData> {
  const { dataVersion } = await loadCompanyRow(transaction, companyId);
  const hasCompanyData = !isEpochStale && request.companyVersion === dataVersion;
  const page = isEpochStale
    ? buildResetPage(request)
    : await pullRecords(transaction, companyId, request);
  return {
    ...page,
    recentProjectIds: await listRecentProjectIds(transaction, companyId),
    companyVersion: dataVersion,
    companyData: hasCompanyData ? undefined : await loadCompanyData(transaction, companyId),
  };
}

/** Applies the changes of `request`, then pulls from one snapshot of the database. */
export async function exchangeChanges(
  { database, getNowMs }: ServerDependencies,
  member: MemberRow,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { companyId } = member;
  const context = { companyId, memberId: member.id, nowMs: getNowMs() };
  const databaseEpoch = await readDatabaseEpoch(database);
  const isEpochStale = hasStaleEpoch(request, databaseEpoch);

  const results = isEpochStale ? [] : await pushChanges(database, context, request.changes);
  const pulledData = await runTransaction(
    database,
    (transaction) => pullData(transaction, companyId, request, isEpochStale),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  await recordSyncTime(database, member, context.nowMs);
  return { ...pulledData, databaseEpoch, serverTime: getNowMs(), results };
}
