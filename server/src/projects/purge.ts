import { rm } from 'node:fs/promises';

import { LIMITS, type Project } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, lte, ne } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { ServerDependencies } from '../dependencies';
import { getProjectDirectory } from '../media/files';
import { findRecord, isInProject } from '../sync/recordQueries';
import { type RecordLock, withRecordLock, writeServerFields } from '../sync/recordWrites';
import { changeResults, records } from '../sync/schema';
import { projectSummaries as summaries } from './schema';

/** A project that was deleted at or before the returned time is due for the purge. */
export function getPurgeCutoff(nowMs: number): number {
  return nowMs - LIMITS.deletedProjectDays * millisecondsInDay;
}

/** The tombstone holds nothing about the client. */
function createPurgedTombstone(project: Project): Project {
  return {
    ...pick(project, ['recordType', 'id', 'projectId', 'companyId', 'createdBy', 'updatedAt']),
    clientName: 'Deleted project',
    address: '',
    notes: '',
    deleted: true,
    deletedAt: project.deletedAt,
    isPurged: true,
  };
}

/** Returns false when the project was restored after it was selected for the purge. */
async function purgeRecords(
  lock: RecordLock,
  projectId: string,
  cutoffMs: number,
): Promise<boolean> {
  const { transaction, companyId } = lock;
  const stored = await findRecord(transaction, companyId, 'project', projectId);
  if (stored?.record.deletedAt === undefined || stored.record.deletedAt > cutoffMs) return false;
  if (stored.record.isPurged) return true;

  await transaction
    .delete(records)
    .where(and(isInProject(companyId, projectId), ne(records.id, projectId)));
  await transaction
    .delete(changeResults)
    .where(and(eq(changeResults.companyId, companyId), eq(changeResults.projectId, projectId)));
  await writeServerFields(lock, stored, createPurgedTombstone(stored.record));
  return true;
}

/** Erases the content and files of the projects whose restore period has ended. */
export async function purgeExpiredProjects(dependencies: ServerDependencies): Promise<void> {
  const { database, mediaDirectory } = dependencies;
  const cutoffMs = getPurgeCutoff(dependencies.getNowMs());
  const expiredProjects = await database
    .select({ companyId: summaries.companyId, projectId: summaries.projectId })
    .from(summaries)
    .where(lte(summaries.deletedAt, cutoffMs));

  for (const project of expiredProjects) {
    const { companyId, projectId } = project;
    const isPurged = await withRecordLock(database, companyId, (lock) =>
      purgeRecords(lock, projectId, cutoffMs),
    );
    if (!isPurged) continue;
    await rm(getProjectDirectory(mediaDirectory, project), { recursive: true, force: true });
    // The summary is deleted last, so that the next run finishes an interrupted purge.
    await database
      .delete(summaries)
      .where(and(eq(summaries.companyId, companyId), eq(summaries.projectId, projectId)));
  }
}
