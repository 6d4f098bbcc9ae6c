import {
  filterRecordsByType,
  normalizeSearchText,
  type Project,
  RECENT_PROJECT_COUNT,
  type SyncedRecord,
} from '@levelmark/core';
import { and, count, desc, eq, inArray, isNull, max, sql } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { records } from '../sync/schema';
import { projectSummaries as summaries } from './schema';

async function upsertProjectFields(transaction: Executor, projects: Project[]): Promise<void> {
  const rows = projects.map((project) => ({
    companyId: project.companyId,
    projectId: project.id,
    sortName: normalizeSearchText(project.clientName),
    searchText: normalizeSearchText(`${project.clientName} ${project.address}`),
    assigneeId: project.assigneeId,
    deletedAt: project.deletedAt,
  }));
  await transaction
    .insert(summaries)
    .values(rows)
    .onConflictDoUpdate({
      target: [summaries.companyId, summaries.projectId],
      set: {
        sortName: sql`excluded.sort_name`,
        searchText: sql`excluded.search_text`,
        assigneeId: sql`excluded.assignee_id`,
        deletedAt: sql`excluded.deleted_at`,
      },
    });
}

async function updateSurveyFields(
  transaction: Executor,
  companyId: string,
  projectIds: string[],
): Promise<void> {
  const totals = transaction
    .select({
      projectId: records.projectId,
      latestDate: max(records.surveyDate).as('latest_date'),
      dateCount: count(records.surveyDate).as('date_count'),
    })
    .from(records)
    .where(
      and(
        eq(records.companyId, companyId),
        inArray(records.projectId, projectIds),
        records.isIndexRecord,
      ),
    )
    .groupBy(records.projectId)
    .as('totals');
  await transaction
    .update(summaries)
    .set({ lastSurveyDate: sql`${totals.latestDate}`, surveyCount: sql`${totals.dateCount}` })
    .from(totals)
    .where(and(eq(summaries.companyId, companyId), eq(summaries.projectId, totals.projectId)));
}

async function updateChangeTimes(
  transaction: Executor,
  companyId: string,
  writtenRecords: SyncedRecord[],
): Promise<void> {
  const changes = sql`(
    select project_id, max(updated_at) as updated_at
    from unnest(
      ${sql.param(writtenRecords.map((record) => record.projectId))}::text[],
      ${sql.param(writtenRecords.map((record) => record.updatedAt))}::bigint[]
    ) as written (project_id, updated_at)
    group by project_id
  ) as changes`;
  await transaction
    .update(summaries)
    .set({ changedAt: sql`greatest(${summaries.changedAt}, changes.updated_at)` })
    .from(changes)
    .where(
      and(eq(summaries.companyId, companyId), eq(summaries.projectId, sql`changes.project_id`)),
    );
}

/** Call it in the transaction that stored `writtenRecords`. */
export async function updateProjectSummaries(
  transaction: Executor,
  companyId: string,
  writtenRecords: SyncedRecord[],
): Promise<void> {
  const projects = filterRecordsByType(writtenRecords, 'project');
  if (projects.length > 0) await upsertProjectFields(transaction, projects);
  const projectIds = filterRecordsByType(writtenRecords, 'survey').map(
    ({ projectId }) => projectId,
  );
  if (projectIds.length > 0) await updateSurveyFields(transaction, companyId, projectIds);
  await updateChangeTimes(transaction, companyId, writtenRecords);
}

export async function listRecentProjectIds(
  executor: Executor,
  companyId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ projectId: summaries.projectId })
    .from(summaries)
    .where(and(eq(summaries.companyId, companyId), isNull(summaries.deletedAt)))
    .orderBy(desc(summaries.changedAt), desc(summaries.projectId))
    .limit(RECENT_PROJECT_COUNT);
  return rows.map((row) => row.projectId);
}
