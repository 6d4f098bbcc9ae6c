import {
  findEditRejection,
  hasEqualContent,
  isIndexRecord,
  isIndexTombstone,
  keepItemNumber,
  keepUnknownFields,
  type SeenVersions,
  type SyncedRecord,
} from '@levelmark/core';
import { uniq } from 'es-toolkit';

import { UserFacingError } from '../api/requestErrors';
import { saveEdits } from './actions';
import type { ReplicaState, ReplicaStore } from './createReplicaStore';
import type { RecordEntry } from './entry';
import type { LocalEdit } from './entryTransitions';
import { findEntry, getPartitionName, listPartitionRecords, type RecordsState } from './partitions';

interface SaveOptions {
  /** The device's time. */
  nowMs: number;
  isRestore?: boolean;
}

/** The stored records that share a content partition with a record of `edit`. */
function listSiblingRecords(
  { content }: RecordsState,
  edit: readonly SyncedRecord[],
): SyncedRecord[] {
  const partitions = edit
    .filter((record) => !isIndexRecord(record))
    .map((record) => content[record.projectId]?.[getPartitionName(record)]);
  return uniq(partitions).flatMap((partition) => listPartitionRecords(partition));
}

/** Detects a form that stayed open while a pull replaced its record: the edit still has the old `updatedAt`. */
function isStaleEdit(record: SyncedRecord, entry: RecordEntry, memberId: string): boolean {
  return (
    record.updatedAt !== 0 &&
    record.updatedAt !== entry.record.updatedAt &&
    entry.server?.updatedBy !== memberId
  );
}

function selectSeenVersions({ checkpoint }: ReplicaState, projectId: string): SeenVersions {
  return { index: checkpoint.indexCursor, content: checkpoint.downloads[projectId]?.cursor ?? 0 };
}

function prepareEdits(
  state: ReplicaState,
  edit: readonly SyncedRecord[],
  { nowMs, isRestore }: SaveOptions,
): LocalEdit[] {
  const serverNowMs = nowMs + state.checkpoint.clockOffsetMs;
  return edit.flatMap((record): LocalEdit[] => {
    const entry = findEntry(state.records, record);
    if (!entry) return [{ record: { ...record, updatedAt: serverNowMs } }];
    const merged = keepItemNumber(keepUnknownFields(record, entry.record), entry.record);
    if (!isRestore && hasEqualContent(merged, entry.record)) return [];
    const updatedAt = Math.max(serverNowMs, entry.record.updatedAt + 1);
    return [
      {
        record: { ...merged, updatedAt },
        isRestore,
        seenVersions: isIndexTombstone(record)
          ? selectSeenVersions(state, record.projectId)
          : undefined,
        isStale: isStaleEdit(record, entry, state.account.member.id),
      },
    ];
  });
}

/** Saves all of `records` as pending edits, or throws a `UserFacingError` and saves none. */
export function saveRecords(
  store: ReplicaStore,
  records: readonly SyncedRecord[],
  options: SaveOptions,
): void {
  const state = store.getState();
  const edit = [...new Map(records.map((record) => [record.id, record])).values()];
  const createdProjectIds = edit
    .filter((record) => record.recordType === 'project' && !findEntry(state.records, record))
    .map(({ id }) => id);
  const isLoaded = edit.every(
    (record) =>
      isIndexRecord(record) ||
      record.projectId in state.records.content ||
      createdProjectIds.includes(record.projectId),
  );
  if (!isLoaded) throw new UserFacingError('Open the project and try again.');

  const rejection = findEditRejection(edit, listSiblingRecords(state.records, edit));
  if (rejection) throw new UserFacingError(rejection.message);

  const edits = prepareEdits(state, edit, options);
  if (edits.length > 0) store.dispatch(saveEdits({ edits, createdProjectIds }));
}
