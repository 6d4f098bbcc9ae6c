import {
  type ChangeResult,
  hasEqualEditableFields,
  type SeenVersions,
  type SyncedRecord,
  type VersionedRecord,
} from '@levelmark/core';

import { getServerRecord, type RecordEntry } from './entry';

export interface LocalEdit {
  record: SyncedRecord;
  isRestore?: boolean;
  seenVersions?: SeenVersions;
  /** True when `record` derives from a version that another member has replaced since. */
  isStale?: boolean;
}

export function applyEdit(
  entry: RecordEntry | undefined,
  { record, isRestore, seenVersions, isStale }: LocalEdit,
): RecordEntry {
  if (!entry) {
    const file = record.recordType === 'media' ? { failedUploadCount: 0 } : undefined;
    return { record, pending: { baseVersion: 0 }, file };
  }
  const shownVersion = isStale ? 0 : (entry.server?.version ?? 0);
  const pending = {
    baseVersion: entry.pending?.baseVersion ?? shownVersion,
    isRestore: isRestore ?? entry.pending?.isRestore,
    isResend: entry.pending?.isResend,
    seenVersions,
  };
  return { ...entry, record, server: getServerRecord(entry), pending };
}

/** True when `incoming` only deletes or restores the project version on which the pending edit was made. */
function changesOnlyDeletion(
  { record, server, pending }: RecordEntry,
  incoming: SyncedRecord,
): boolean {
  if (record.recordType !== 'project' || record.deleted) return false;
  if (!server?.record || server.version !== pending?.baseVersion) return false;
  return hasEqualEditableFields(incoming, { ...server.record, deleted: incoming.deleted });
}

/** A pending edit keeps its `baseVersion` when `incoming` edits a field, so the server detects the conflict. */
export function applyServerRecord(
  entry: RecordEntry | undefined,
  incoming: VersionedRecord,
): RecordEntry {
  const { record, ...server } = incoming;
  if (!entry) return { record, server };
  if (entry.server && entry.server.version >= incoming.version) return entry;
  const isPurge = record.recordType === 'project' && record.isPurged;
  const recordBeforePurge = isPurge ? entry.record : undefined;
  if (!entry.pending) return { ...entry, record, server, recordBeforePurge };
  const baseVersion = changesOnlyDeletion(entry, record)
    ? incoming.version
    : entry.pending.baseVersion;
  return {
    ...entry,
    server: incoming,
    pending: { ...entry.pending, baseVersion },
    recordBeforePurge,
  };
}

/** Returns undefined when the server has no version to return to. */
export function dropPendingEdit(entry: RecordEntry): RecordEntry | undefined {
  const serverRecord = getServerRecord(entry);
  if (!serverRecord) return undefined;
  const { record, ...server } = serverRecord;
  return { ...entry, record, server, pending: undefined, sent: undefined };
}

export function markSent(entry: RecordEntry, changeId: string): RecordEntry {
  const { record, pending } = entry;
  if (!pending || entry.sent) return entry;
  if (record.recordType === 'project' && record.deleted && !entry.server && !pending.isResend) {
    // The server accepts the content only while the project is undeleted. The tombstone follows as a later edit.
    const undeleted = { ...record, deleted: false, updatedAt: record.updatedAt - 1 };
    return {
      ...entry,
      sent: { changeId, record: undeleted, baseVersion: 0, precedesDeletion: true },
    };
  }
  const { baseVersion, isRestore, seenVersions } = pending;
  return { ...entry, sent: { changeId, record, baseVersion, isRestore, seenVersions } };
}

export function applyChangeResult(
  entry: RecordEntry,
  result: ChangeResult,
): RecordEntry | undefined {
  const { sent, pending } = entry;
  if (!pending || sent?.changeId !== result.changeId) return entry;
  // Every edit raises `updatedAt`.
  const hasLaterEdit = entry.record.updatedAt !== sent.record.updatedAt;

  if (result.status === 'rejected') {
    const isOutdated = hasLaterEdit && !sent.precedesDeletion;
    const rejection = isOutdated ? undefined : { code: result.code, message: result.message };
    return { ...entry, sent: undefined, pending: { ...pending, rejection } };
  }

  const received = { ...applyServerRecord(entry, result.current), sent: undefined };
  const loser = result.status === 'conflict' ? result.loser : undefined;
  const conflictCopies = loser ? [...(entry.conflictCopies ?? []), loser] : entry.conflictCopies;
  if (!hasLaterEdit) return dropPendingEdit({ ...received, conflictCopies });

  // The later edit replaces the sent one. It has not seen the winner, so it keeps its base version.
  if (loser && hasEqualEditableFields(loser.record, sent.record)) return received;
  const isRestore = result.current.record.deleted ? pending.isRestore : undefined;
  return {
    ...received,
    conflictCopies,
    pending: { baseVersion: result.current.version, isRestore, seenVersions: pending.seenVersions },
  };
}

export function clearRejection(entry: RecordEntry): RecordEntry {
  return entry.pending?.rejection
    ? { ...entry, pending: { ...entry.pending, rejection: undefined } }
    : entry;
}

/** Versions from before a server restore are void, so the record is sent again as a new one. */
export function queueResend(entry: RecordEntry): RecordEntry {
  const isResend = entry.server !== undefined || entry.pending?.isResend;
  return {
    ...entry,
    server: undefined,
    sent: undefined,
    pending: { baseVersion: 0, isRestore: entry.pending?.isRestore, isResend },
  };
}
