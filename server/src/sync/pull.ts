import {
  buildPullPage,
  type PullCursors,
  type PullPage,
  RECORDS_PER_PULL,
  type VersionedRecord,
} from '@levelmark/core';
import { and, eq, gt, not, sql } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { VERSIONED_RECORD_COLUMNS } from './recordQueries';
import { records } from './schema';

function pullIndexRecords(
  executor: Executor,
  companyId: string,
  cursor: number,
  rowLimit: number,
): Promise<VersionedRecord[]> {
  return executor
    .select(VERSIONED_RECORD_COLUMNS)
    .from(records)
    .where(
      and(eq(records.companyId, companyId), records.isIndexRecord, gt(records.version, cursor)),
    )
    .orderBy(records.version)
    .limit(rowLimit);
}

/** Reads one index range for each project, so the cost does not depend on the company's size. */
function pullContentRecords(
  executor: Executor,
  companyId: string,
  projectCursors: PullCursors['projectCursors'],
  rowLimit: number,
): Promise<VersionedRecord[]> {
  const cursors = sql`unnest(
    ${sql.param(Object.keys(projectCursors))}::text[],
    ${sql.param(Object.values(projectCursors))}::bigint[]
  ) with ordinality as cursors (project_id, version, ordinal)`;
  const content = executor
    .select(VERSIONED_RECORD_COLUMNS)
    .from(records)
    .where(
      and(
        eq(records.companyId, companyId),
        eq(records.projectId, sql`cursors.project_id`),
        not(records.isIndexRecord),
        gt(records.version, sql`cursors.version`),
      ),
    )
    .orderBy(records.version)
    .limit(rowLimit)
    .as('content');
  return executor
    .select({ record: content.record, updatedBy: content.updatedBy, version: content.version })
    .from(cursors)
    .crossJoinLateral(content)
    .orderBy(sql`cursors.ordinal`, content.version)
    .limit(rowLimit);
}

/** Returns the next page of records after `cursors`: index records first, then content. */
export async function pullRecords(
  executor: Executor,
  companyId: string,
  cursors: PullCursors,
): Promise<PullPage> {
  const { indexCursor, projectCursors } = cursors;
  // One row more than a page shows whether another page follows.
  const rowLimit = RECORDS_PER_PULL + 1;
  const rows =
    indexCursor === null ? [] : await pullIndexRecords(executor, companyId, indexCursor, rowLimit);
  if (rows.length < rowLimit) {
    const remainingCount = rowLimit - rows.length;
    rows.push(...(await pullContentRecords(executor, companyId, projectCursors, remainingCount)));
  }
  return buildPullPage(cursors, rows.slice(0, RECORDS_PER_PULL), rows.length === rowLimit);
}
