import type { SyncedRecord } from '@levelmark/core';
import { v4 as createId } from 'uuid';

import type { RecordChange, SyncState } from './syncState';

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
  };
}
