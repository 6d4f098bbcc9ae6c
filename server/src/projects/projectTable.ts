import {
  listSearchWords,
  type Project,
  type ProjectTableQuery,
  type ProjectTableResponse,
} from '@levelmark/core';
import { and, asc, desc, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import { companies } from '../company/schema';
import type { ServerDependencies } from '../dependencies';
import { records } from '../sync/schema';
import { getPurgeCutoff } from './purge';
import { projectSummaries as summaries } from './schema';

const SORT_ORDERS: Record<ProjectTableQuery['sort'], SQL> = {
  lastChange: desc(summaries.changedAt),
  clientName: asc(summaries.sortName),
  lastSurvey: sql`${summaries.lastSurveyDate} desc nulls last`,
};

function buildFilter(companyId: string, query: ProjectTableQuery, nowMs: number): SQL | undefined {
  const words = listSearchWords(query.search);
  return and(
    eq(summaries.companyId, companyId),
    query.status === 'active'
      ? isNull(summaries.deletedAt)
      : gt(summaries.deletedAt, getPurgeCutoff(nowMs)),
    query.assigneeId === undefined ? undefined : eq(summaries.assigneeId, query.assigneeId),
    ...words.map((word) => sql`strpos(${summaries.searchText}, ${word}) > 0`),
  );
}

export async function loadProjectTable(
  { database, getNowMs }: ServerDependencies,
  companyId: string,
  query: ProjectTableQuery,
): Promise<ProjectTableResponse> {
  const filter = buildFilter(companyId, query, getNowMs());
  const order = [SORT_ORDERS[query.sort], desc(summaries.projectId)];
  // The page is chosen first, so that only its records are joined.
  const pageIds = database
    .select({ projectId: summaries.projectId })
    .from(summaries)
    .where(filter)
    .orderBy(...order)
    .limit(query.pageSize)
    .offset((query.page - 1) * query.pageSize);
  const rows = await database
    .select({
      project: sql<Project>`${records.record}`,
      version: records.version,
      cursor: companies.recordVersion,
      lastSurveyDate: summaries.lastSurveyDate,
      surveyCount: summaries.surveyCount,
    })
    .from(summaries)
    .innerJoin(records, and(eq(records.companyId, companyId), eq(records.id, summaries.projectId)))
    .innerJoin(companies, eq(companies.id, companyId))
    .where(and(eq(summaries.companyId, companyId), inArray(summaries.projectId, pageIds)))
    .orderBy(...order);
  return { rows, totalCount: await database.$count(summaries, filter) };
}
