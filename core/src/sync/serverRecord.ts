import type { RejectionCode, VersionedRecord } from '../api/sync';

/** A record as a server holds it. */
export interface ServerRecord extends VersionedRecord {
  /** The version of the last edit by a member. Later versions changed only server-owned fields. */
  editVersion: number;
}

/** Who pushes a change, and the server's time. */
export interface PushContext {
  companyId: string;
  memberId: string;
  nowMs: number;
}

export interface ChangeRejection {
  code: RejectionCode;
  message: string;
}

export function getVersionedRecord({ record, updatedBy, version }: ServerRecord): VersionedRecord {
  return { record, updatedBy, version };
}
