import {
  isIndexRecord,
  isIndexTombstone,
  type SeenVersions,
  type SyncedRecord,
} from '@levelmark/core';
import { v4 as createId } from 'uuid';

import type { RecordChange, SyncState } from './syncState';

function getSeenVersions(state: SyncState, projectId: string): SeenVersions {
  // The page has no index cursor, and the result of its own edit can be ahead of its last pull.
  const indexVersions = Object.values(state.storedRecords[projectId] ?? {})
    .filter(({ record, updatedBy }) => isIndexRecord(record) && updatedBy !== state.memberId)
    .map(({ version }) => version);
  return { index: Math.max(0, ...indexVersions), content: state.projectCursors[projectId] ?? 0 };
}

/** Stamps `record` with server-corrected time, and bases it on the version that the page shows. */
export function createChange(state: SyncState, record: SyncedRecord, nowMs: number): RecordChange {
  const stored = state.storedRecords[record.projectId]?.[record.id];
  const unsaved = [...state.sentChanges, ...state.queuedChanges].findLast(
    (change) => change.record.id === record.id,
  );
  const previousUpdatedAt = ((unsaved ?? stored)?.record ?? record).updatedAt;
  return {
    changeId: createId(),
    baseVersion: unsaved?.baseVersion ?? stored?.version ?? 0,
    record: { ...record, updatedAt: Math.max(nowMs + state.clockOffsetMs, previousUpdatedAt + 1) },
    seenVersions: isIndexTombstone(record) ? getSeenVersions(state, record.projectId) : undefined,
  };
}
