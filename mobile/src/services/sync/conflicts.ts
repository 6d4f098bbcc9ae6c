import type { MemberSession } from '../session/memberSession';
import type { Conflict } from '../store/localWorkSelectors';
import { recordActions } from '../store/recordsSlice';

export function keepCurrentVersion(
  { replica }: MemberSession,
  conflicts: readonly Conflict[],
): void {
  replica.store.dispatch(recordActions.removeConflictCopies(conflicts.map(({ copy }) => copy)));
}

/** Saves the copy as a new edit on top of the current version, which the member has now seen. */
export function restoreConflictCopy(session: MemberSession, conflict: Conflict): void {
  session.saveRecords([{ ...conflict.copy.record, updatedAt: conflict.current.record.updatedAt }]);
  keepCurrentVersion(session, [conflict]);
}
