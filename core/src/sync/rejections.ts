import { lowerCase } from 'es-toolkit';
import type { z } from 'zod';

import { getSurveyId } from '../records/content';
import { hasEqualContent, type SyncedRecord } from '../records/syncedRecord';
import type { ChangeRejection } from './serverRecord';

export function describeInvalidRecord(error: z.ZodError): ChangeRejection {
  const [issue] = error.issues;
  const isOverLimit = issue?.code === 'too_big' && ['array', 'string'].includes(issue.origin);
  const detail = [lowerCase(issue?.path.join(' ') ?? ''), issue?.message]
    .filter(Boolean)
    .join(': ');
  return {
    code: isOverLimit ? 'limit_exceeded' : 'invalid_record',
    message: `This change could not be saved (${detail}).`,
  };
}

function hasSameIdentity(record: SyncedRecord, stored: SyncedRecord): boolean {
  return (
    record.recordType === stored.recordType &&
    record.projectId === stored.projectId &&
    getSurveyId(record) === getSurveyId(stored)
  );
}

function isImmutable(stored: SyncedRecord): boolean {
  if (stored.recordType === 'media') return stored.remoteUrl !== undefined;
  return stored.recordType === 'report' || stored.recordType === 'siteConditions';
}

/** Rejects a `record` that moves `stored`, or changes more than `deleted` of an immutable record. */
export function findRecordRejection(
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
): ChangeRejection | undefined {
  if (record.recordType === 'project' && record.projectId !== record.id) {
    return { code: 'invalid_record', message: 'A project cannot be part of another project.' };
  }
  if (!stored) return undefined;
  if (!hasSameIdentity(record, stored)) {
    return { code: 'invalid_record', message: 'This item belongs to another project or survey.' };
  }
  if (isImmutable(stored) && !hasEqualContent({ ...record, deleted: stored.deleted }, stored)) {
    return { code: 'invalid_record', message: 'This item cannot be changed once it is saved.' };
  }
  return undefined;
}

/** Rejects a `record` whose stored `project` is missing, deleted or purged. */
export function findProjectRejection(
  record: SyncedRecord,
  project: SyncedRecord | undefined,
): ChangeRejection | undefined {
  const isProject = record.recordType === 'project';
  if (project?.recordType !== 'project') {
    if (isProject) return undefined;
    return { code: 'project_not_found', message: 'This project is not on the server yet.' };
  }
  if (project.isPurged) {
    return { code: 'project_purged', message: 'This project was permanently deleted.' };
  }
  if (project.deleted && !(isProject && record.deleted)) {
    return { code: 'project_deleted', message: 'This project was deleted.' };
  }
  return undefined;
}
