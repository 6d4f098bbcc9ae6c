import {
  buildProjectContent,
  filterRecordsByType,
  type ProjectContent,
  type VersionedRecord,
} from '@levelmark/core';
import { and } from 'drizzle-orm';

import type { Executor } from '../database/connection';
import { isInProject, VERSIONED_RECORD_COLUMNS } from '../sync/recordQueries';
import { records } from '../sync/schema';

/** Also loads a deleted project. */
export async function loadProjectContent(
  executor: Executor,
  companyId: string,
  projectId: string,
): Promise<ProjectContent | undefined> {
  const rows = await executor
    .select({ record: records.record })
    .from(records)
    .where(isInProject(companyId, projectId));
  const projectRecords = rows.map((row) => row.record);
  const [project] = filterRecordsByType(projectRecords, 'project');
  return project && buildProjectContent(project, projectRecords);
}

/** Returns the project's record and its survey records. */
export async function loadProjectIndex(
  executor: Executor,
  companyId: string,
  projectId: string,
): Promise<VersionedRecord[] | undefined> {
  const rows = await executor
    .select(VERSIONED_RECORD_COLUMNS)
    .from(records)
    .where(and(isInProject(companyId, projectId), records.isIndexRecord))
    .orderBy(records.version);
  return rows.length > 0 ? rows : undefined;
}
