import type {
  AuthoredRecord,
  RejectionCode,
  SeenVersions,
  SyncedRecord,
  VersionedRecord,
} from '@levelmark/core';

/** The first attempt and 3 retries. */
const MAX_UPLOAD_ATTEMPT_COUNT = 4;

export interface PendingEdit {
  /** The server version on which the edit was made; 0 when there is none. */
  baseVersion: number;
  isRestore?: boolean;
  /** On the deletion of a project or survey: how far the device had pulled by then. */
  seenVersions?: SeenVersions;
  /** True for a record that is sent again because the server was restored from a backup. */
  isResend?: boolean;
  /** A rejected edit stays on the device, and is not sent again until this is cleared. */
  rejection?: { code: RejectionCode; message: string };
}

export interface SentChange {
  changeId: string;
  baseVersion: number;
  record: SyncedRecord;
  isRestore?: boolean;
  seenVersions?: SeenVersions;
  /** True for the creation of a project that is already deleted on the device. */
  precedesDeletion?: boolean;
}

/** A record with all of its sync state, so that one storage write keeps the two consistent. */
export interface RecordEntry {
  /** What the app shows: the pending edit if there is one, otherwise the server's record. */
  record: SyncedRecord;
  /** The latest known server version. Its `record` is stored only while an edit hides it. */
  server?: { version: number; updatedBy: string; record?: SyncedRecord };
  pending?: PendingEdit;
  /** A change whose result has not arrived. It is resent unchanged. */
  sent?: SentChange;
  conflictCopies?: AuthoredRecord[];
  /** Set on a media record whose file is on this device. */
  file?: { failedUploadCount: number };
  /** On a purged project: the record that the purge replaced, for "Save as new project". */
  recordBeforePurge?: SyncedRecord;
}

export type UploadState = 'pending' | 'uploaded' | 'failed';
export type ProjectSyncState = 'synced' | 'pending' | 'conflict';

export function getServerRecord({ record, server }: RecordEntry): VersionedRecord | undefined {
  return server && { ...server, record: server.record ?? record };
}

export function isFileOnServer(entry: RecordEntry): boolean {
  const record = getServerRecord(entry)?.record;
  return record?.recordType === 'media' && record.remoteUrl !== undefined;
}

export function hasUnsentFile(entry: RecordEntry): boolean {
  return entry.file !== undefined && !entry.record.deleted && !isFileOnServer(entry);
}

export function hasFailedUpload(entry: RecordEntry): boolean {
  return hasUnsentFile(entry) && (entry.file?.failedUploadCount ?? 0) >= MAX_UPLOAD_ATTEMPT_COUNT;
}

export function getUploadState(entry: RecordEntry): UploadState {
  if (isFileOnServer(entry)) return 'uploaded';
  return hasFailedUpload(entry) ? 'failed' : 'pending';
}

export function isUnsent(entry: RecordEntry): boolean {
  return entry.pending !== undefined || hasUnsentFile(entry);
}

/** True when `entry` holds something that exists only on this device. */
export function hasLocalWork(entry: RecordEntry): boolean {
  return isUnsent(entry) || entry.conflictCopies !== undefined;
}

/** A pending edit does not hide a deletion on the server; only a pending restore does. */
export function isProjectDeleted(entry: RecordEntry): boolean {
  const isRestoring = entry.pending?.isRestore === true && !isProjectPurged(entry);
  return entry.record.deleted || (entry.server?.record?.deleted === true && !isRestoring);
}

export function isProjectPurged(entry: RecordEntry): boolean {
  const record = entry.server?.record ?? entry.record;
  return record.recordType === 'project' && record.isPurged === true;
}
