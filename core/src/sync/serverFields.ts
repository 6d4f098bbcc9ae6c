import { hasEqualContent, type SyncedRecord } from '../records/syncedRecord';
import type { PushContext } from './serverRecord';

/** Replaces the fields of `incoming` that only the server sets, whatever the client sent in them. */
export function applyServerFields(
  incoming: SyncedRecord,
  stored: SyncedRecord | undefined,
  { companyId, memberId, nowMs }: PushContext,
): SyncedRecord {
  const record = { ...incoming, updatedAt: Math.min(incoming.updatedAt, nowMs) };
  switch (record.recordType) {
    case 'project': {
      const project = stored?.recordType === 'project' ? stored : undefined;
      return {
        ...record,
        companyId,
        createdBy: project?.createdBy ?? memberId,
        deletedAt: record.deleted ? (project?.deletedAt ?? nowMs) : undefined,
        isPurged: project?.isPurged,
      };
    }
    case 'media': {
      const media = stored?.recordType === 'media' ? stored : undefined;
      return { ...record, companyId, remoteUrl: media?.remoteUrl };
    }
    case 'report': {
      const report = stored?.recordType === 'report' ? stored : undefined;
      return {
        ...record,
        shareToken: report?.shareToken,
        shareExpiresAt: report?.shareExpiresAt,
        revoked: report?.revoked ?? false,
      };
    }
    default:
      return record;
  }
}

/** Compares two records, ignoring `updatedAt` and the fields that only the server sets. */
export function hasEqualEditableFields(first: SyncedRecord, second: SyncedRecord): boolean {
  const context = { companyId: '', memberId: '', nowMs: 0 };
  return hasEqualContent(
    applyServerFields(first, undefined, context),
    applyServerFields(second, undefined, context),
  );
}
