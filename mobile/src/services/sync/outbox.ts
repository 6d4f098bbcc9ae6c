import { LIMITS, type SyncedRecord } from '@levelmark/core';
import { compact, sortBy } from 'es-toolkit';

import type { ReplicaState } from '../store/createReplicaStore';
import type { RecordEntry, SentChange } from '../store/entry';
import { recordActions } from '../store/recordsSlice';
import { selectLocalWork } from '../store/syncSelectors';
import type { SyncContext } from './syncContext';

// Far below `LIMITS.syncBytes`, so that a request completes on a weak signal.
const MAX_BATCH_LENGTH = 500_000;

/** The server accepts content only in a project that exists and is not deleted. */
function getPushRank(record: SyncedRecord): number {
  if (record.recordType === 'project') return record.deleted ? 4 : 0;
  if (record.recordType === 'survey' || record.recordType === 'media') return 1;
  // A tombstone frees capacity under the survey's limits.
  return record.deleted ? 2 : 3;
}

function sortForPush<Item extends { record: SyncedRecord }>(items: Item[]): Item[] {
  return sortBy(items, [({ record }) => getPushRank(record)]);
}

export function selectQueuedEntries(state: ReplicaState): RecordEntry[] {
  return selectLocalWork(state).filter(({ pending }) => pending && !pending.rejection);
}

function selectSentChanges(state: ReplicaState): SentChange[] {
  return sortForPush(compact(selectLocalWork(state).map(({ sent }) => sent)));
}

function takeBatch<Item extends { record: SyncedRecord }>(items: Item[]): Item[] {
  const batch: Item[] = [];
  let batchLength = 0;
  for (const item of items.slice(0, LIMITS.changesPerSync)) {
    if (batchLength > MAX_BATCH_LENGTH) break;
    batch.push(item);
    batchLength += JSON.stringify(item.record).length;
  }
  return batch;
}

/** Returns the changes that still await a result or, without any, marks the next batch as sent. */
export function prepareChanges({ replica: { store }, createId }: SyncContext): SentChange[] {
  if (selectSentChanges(store.getState()).length === 0) {
    const batchId = createId();
    const batch = takeBatch(sortForPush(selectQueuedEntries(store.getState())));
    store.dispatch(
      recordActions.markChangesSent(
        batch.map(({ record }, index) => ({ record, changeId: `${batchId}_${index}` })),
      ),
    );
  }
  return takeBatch(selectSentChanges(store.getState()));
}
