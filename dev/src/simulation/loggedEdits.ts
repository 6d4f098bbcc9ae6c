import { isIndexTombstone, isPartOf, type SyncedRecord } from '@levelmark/core';
import type { MemberSession } from '@levelmark/mobile/services/session/memberSession';
import { findEntry, listProjectEntries } from '@levelmark/mobile/services/store/partitions';

import { type EditLog, readEditNumber, writeEditNumber } from './editLog';
import type { Random } from './random';

export interface ActionContext {
  session: MemberSession;
  random: Random;
  log: EditLog;
  photoBytes: Uint8Array<ArrayBuffer>;
}

/** Lists the records that the device holds of the project or survey `parent`, with tombstones. */
export function listDeviceRecords(
  { session }: ActionContext,
  parent: SyncedRecord,
): SyncedRecord[] {
  return listProjectEntries(session.replica.store.getState().records, parent.projectId)
    .map(({ record }) => record)
    .filter((record) => isPartOf(record, parent));
}

/** Logs the edits that the member has seen, when `selected` deletes a project or survey. */
export function logDeletion(context: ActionContext, selected: SyncedRecord): void {
  if (!isIndexTombstone(selected)) return;
  const seenNumbers = listDeviceRecords(context, selected).map(readEditNumber);
  context.log.deletions.push({ recordId: selected.id, seenNumbers });
}

export async function saveLoggedEdit(
  context: ActionContext,
  records: SyncedRecord[],
  options?: { isRestore: boolean },
): Promise<void> {
  const { session, log } = context;
  const edit = records.map((record) => {
    if (record.recordType === 'media') return record;
    const seen = findEntry(session.replica.store.getState().records, record)?.record;
    log.replacedNumbers.push(seen ? [readEditNumber(seen)] : []);
    return writeEditNumber(record, log.replacedNumbers.length - 1);
  });
  for (const record of edit) logDeletion(context, record);
  session.saveRecords(edit, options);
  await session.replica.flushWrites();
  for (const record of edit) {
    if (record.recordType === 'media') log.acceptedMediaIds.push(record.id);
    else log.acceptedNumbers.push(readEditNumber(record));
  }
}
