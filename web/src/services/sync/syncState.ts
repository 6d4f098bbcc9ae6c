import {
  type Change,
  idSchema,
  type SyncedRecord,
  syncedRecordSchema,
  type VersionedRecord,
} from '@levelmark/core';
import { z } from 'zod';

export interface RecordChange extends Change {
  record: SyncedRecord;
}

/** A version that lost a conflict or was rejected. It is kept until a member decides on it. */
export const conflictCopySchema = z.object({
  changeId: idSchema,
  record: syncedRecordSchema,
  updatedBy: idSchema.optional(),
  rejectionMessage: z.string().optional(),
});
export type ConflictCopy = z.infer<typeof conflictCopySchema>;

export interface SyncState {
  memberId?: string;
  databaseEpoch: string | null;
  /** The server's time minus this computer's. */
  clockOffsetMs: number;
  /** The server's records, by project id and then by record id. */
  storedRecords: Record<string, Record<string, VersionedRecord>>;
  projectCursors: Record<string, number>;
  companyVersion: number;
  /** Changes in flight. They are resent unchanged until the server returns their results. */
  sentChanges: RecordChange[];
  /** Changes that wait for the next push, at most one per record. */
  queuedChanges: RecordChange[];
  pushErrorMessage?: string;
  conflictCopies: ConflictCopy[];
}

export const INITIAL_SYNC_STATE: SyncState = {
  databaseEpoch: null,
  clockOffsetMs: 0,
  storedRecords: {},
  projectCursors: {},
  companyVersion: 0,
  sentChanges: [],
  queuedChanges: [],
  conflictCopies: [],
};
