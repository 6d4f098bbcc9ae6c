import { mergePinPhotos } from '@levelmark/core';

import type { MemberSession } from '../session/memberSession';
import type { Conflict } from '../store/localWorkSelectors';
import { findEntry } from '../store/partitions';
import { recordActions } from '../store/recordsSlice';

/** Throws a `UserFacingError` when the survey cannot hold the photos of a copy. */
export function keepCurrentVersions(
  { replica: { store }, saveRecords }: MemberSession,
  conflicts: readonly Conflict[],
): void {
  const copies = conflicts.map(({ copy }) => copy);
  for (const { record } of copies) {
    // Read each time, because one pin can have several copies.
    const current = findEntry(store.getState().records, record)?.record ?? record;
    const merged = mergePinPhotos(current, record);
    if (merged !== current) saveRecords([merged]);
  }
  store.dispatch(recordActions.removeConflictCopies(copies));
}

/** Saves the copy as a new edit on top of the current version, which the member has now seen. */
export function restoreConflictCopy(
  { replica: { store }, saveRecords }: MemberSession,
  { current, copy }: Conflict,
): void {
  const restored = mergePinPhotos(copy.record, current.record);
  saveRecords([{ ...restored, updatedAt: current.record.updatedAt }]);
  store.dispatch(recordActions.removeConflictCopies([copy]));
}
