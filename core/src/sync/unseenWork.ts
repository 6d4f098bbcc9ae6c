import type { SeenVersions } from '../api/sync';
import { getSurveyId } from '../records/content';
import { isIndexRecord, type SyncedRecord } from '../records/syncedRecord';
import type { ServerRecord } from './serverRecord';

/** The tombstone of a project or survey also hides every record in it. */
export function isIndexTombstone(record: SyncedRecord): boolean {
  return record.deleted && isIndexRecord(record);
}

/** True when `record` is the project or survey `parent`, or belongs to it. */
export function isPartOf(record: SyncedRecord, parent: SyncedRecord): boolean {
  return [record.id, record.projectId, getSurveyId(record)].includes(parent.id);
}

/** True for another member's work that had not reached the device when `memberId` made a deletion. */
export function isUnseenWork(
  { record, editVersion, updatedBy }: ServerRecord,
  seenVersions: SeenVersions,
  memberId: string,
): boolean {
  // Site conditions are fetched, not entered.
  if (record.deleted || record.recordType === 'siteConditions') return false;
  const seenVersion = isIndexRecord(record) ? seenVersions.index : seenVersions.content;
  return updatedBy !== memberId && editVersion > seenVersion;
}
