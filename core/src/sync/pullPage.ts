import { mapValues } from 'es-toolkit';

import type { SyncRequest, SyncResponse, VersionedRecord } from '../api/sync';
import { isIndexRecord } from '../records/syncedRecord';

export const RECORDS_PER_PULL = 5000;

/** The length of `recentProjectIds` in a company with that many projects. */
export const RECENT_PROJECT_COUNT = 100;

export type PullCursors = Pick<SyncRequest, 'indexCursor' | 'projectCursors'>;
export type PullPage = PullCursors & Pick<SyncResponse, 'records' | 'hasMore'>;

/** Advances each cursor to its last record. The `records` of one cursor ascend by version. */
export function buildPullPage(
  cursors: PullCursors,
  records: VersionedRecord[],
  hasMore: boolean,
): PullPage {
  let { indexCursor } = cursors;
  const projectCursors = { ...cursors.projectCursors };
  for (const { record, version } of records) {
    if (isIndexRecord(record)) indexCursor = version;
    else projectCursors[record.projectId] = version;
  }
  return { records, indexCursor, projectCursors, hasMore };
}

/** True when the versions in `request` were issued before the database was restored. */
export function hasStaleEpoch(request: SyncRequest, databaseEpoch: string): boolean {
  return request.databaseEpoch !== null && request.databaseEpoch !== databaseEpoch;
}

/** The page for a request with a stale epoch: no record, and every cursor back at 0. */
export function buildResetPage({ indexCursor, projectCursors }: PullCursors): PullPage {
  return {
    records: [],
    indexCursor: indexCursor === null ? null : 0,
    projectCursors: mapValues(projectCursors, () => 0),
    hasMore: true,
  };
}
