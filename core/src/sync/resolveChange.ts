import type { AuthoredRecord, Change } from '../api/sync';
import { hasEqualContent, type SyncedRecord } from '../records/syncedRecord';
import { hasEqualContentExceptNumber } from './itemNumbers';
import { findProjectRejection, findRecordRejection } from './rejections';
import { applyServerFields } from './serverFields';
import type { ChangeRejection, PushContext, ServerRecord } from './serverRecord';
import { isIndexTombstone, isPartOf, isUnseenWork } from './unseenWork';

export type ValidChange = Change & { record: SyncedRecord };

/** What the server does with a change. A `loser` makes the result a conflict. */
type Resolution =
  | { action: 'reject'; rejection: ChangeRejection }
  | { action: 'keep'; current: ServerRecord; loser?: AuthoredRecord }
  | { action: 'write'; winner: AuthoredRecord; loser?: AuthoredRecord };

function resolveConflict(
  incoming: AuthoredRecord,
  baseVersion: number,
  stored: ServerRecord,
): Resolution {
  if (hasEqualContent(incoming.record, stored.record)) return { action: 'keep', current: stored };
  const hasSeenLastEdit = baseVersion >= stored.editVersion && baseVersion <= stored.version;
  if (hasSeenLastEdit) return { action: 'write', winner: incoming };
  if (incoming.record.updatedAt < stored.record.updatedAt) {
    return { action: 'keep', current: stored, loser: incoming };
  }
  const loser = { record: stored.record, updatedBy: stored.updatedBy };
  return { action: 'write', winner: incoming, loser };
}

/** A restore always undeletes the project. Only its other fields can conflict. */
function resolveRestore(
  incoming: AuthoredRecord,
  baseVersion: number,
  undeleted: ServerRecord,
): Resolution {
  const resolution = resolveConflict(incoming, baseVersion, undeleted);
  if (resolution.action !== 'keep') return resolution;
  return resolution.loser
    ? { action: 'write', winner: undeleted, loser: resolution.loser }
    : { action: 'write', winner: incoming };
}

function deletesUnseenWork(
  { record, seenVersions }: ValidChange,
  recordsById: ReadonlyMap<string, ServerRecord>,
  memberId: string,
): boolean {
  if (!seenVersions || !isIndexTombstone(record)) return false;
  return [...recordsById.values()].some(
    (stored) => isPartOf(stored.record, record) && isUnseenWork(stored, seenVersions, memberId),
  );
}

/** Decides one `change`, given the stored records by id. */
export function resolveChange(
  change: ValidChange,
  recordsById: ReadonlyMap<string, ServerRecord>,
  context: PushContext,
): Resolution {
  const stored = recordsById.get(change.record.id);
  const project = recordsById.get(change.record.projectId)?.record;
  const record = applyServerFields(change.record, stored?.record, context);
  const incoming = { record, updatedBy: context.memberId };
  const recordRejection = findRecordRejection(record, stored?.record);
  if (recordRejection) return { action: 'reject', rejection: recordRejection };

  if (stored && hasEqualContentExceptNumber(record, stored.record)) {
    return { action: 'keep', current: stored };
  }
  if (stored?.record.recordType === 'project' && stored.record.deleted) {
    if (stored.record.isPurged && record.deleted) return { action: 'keep', current: stored };
    if (!stored.record.isPurged && !record.deleted && change.isRestore) {
      const undeleted = { ...stored.record, deleted: false, deletedAt: undefined };
      return resolveRestore(incoming, change.baseVersion, { ...stored, record: undeleted });
    }
  }

  const projectRejection = findProjectRejection(record, project);
  if (projectRejection) return { action: 'reject', rejection: projectRejection };
  if (!stored) return { action: 'write', winner: incoming };
  if (!stored.record.deleted && deletesUnseenWork(change, recordsById, context.memberId)) {
    return { action: 'keep', current: stored, loser: incoming };
  }
  return resolveConflict(incoming, change.baseVersion, stored);
}
