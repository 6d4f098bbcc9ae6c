import { isIndexRecord, type SyncedRecord } from '@levelmark/core';
import { groupBy, partition as splitBy } from 'es-toolkit';

import type { RecordEntry } from './entry';
import {
  findEntry,
  getPartitionName,
  type Partition,
  type Partitions,
  type RecordsState,
} from './partitions';

interface RecordItem {
  record: SyncedRecord;
}

/** Returns the new entry for `item`, or undefined to remove it. */
type UpdateEntry<Item, Entry = RecordEntry | undefined> = (
  entry: Entry,
  item: Item,
) => RecordEntry | undefined;

function updatePartition<Item extends RecordItem>(
  partition: Partition,
  items: readonly Item[],
  updateEntry: UpdateEntry<Item>,
): Partition {
  const updated = { ...partition };
  for (const item of items) {
    const entry = updateEntry(updated[item.record.id], item);
    if (entry) updated[item.record.id] = entry;
    else Reflect.deleteProperty(updated, item.record.id);
  }
  const hasChanged = items.some(({ record }) => updated[record.id] !== partition[record.id]);
  // A frozen object ends Immer's deep freeze, which would otherwise visit every entry.
  return hasChanged ? Object.freeze(updated) : partition;
}

function updatePartitions<Item extends RecordItem>(
  partitions: Partitions,
  items: readonly Item[],
  updateEntry: UpdateEntry<Item>,
): Partitions {
  let updated = partitions;
  for (const [name, partitionItems] of Object.entries(
    groupBy(items, ({ record }) => getPartitionName(record)),
  )) {
    const partition = updatePartition(partitions[name] ?? {}, partitionItems, updateEntry);
    if (partition !== partitions[name]) updated = { ...updated, [name]: partition };
  }
  return updated;
}

/** Updates the entry of each item's record. A partition without a change keeps its identity. */
export function updateEntries<Item extends RecordItem>(
  state: RecordsState,
  items: readonly Item[],
  updateEntry: UpdateEntry<Item>,
): RecordsState {
  if (items.length === 0) return state;
  const [indexItems, contentItems] = splitBy(items, ({ record }) => isIndexRecord(record));
  const content = { ...state.content };
  for (const [projectId, projectItems] of Object.entries(
    groupBy(contentItems, ({ record }) => record.projectId),
  )) {
    const partitions = content[projectId];
    if (!partitions)
      throw new Error(`The content of project ${projectId} must be loaded before it is updated`);
    content[projectId] = updatePartitions(partitions, projectItems, updateEntry);
  }
  return { index: updatePartitions(state.index, indexItems, updateEntry), content };
}

/** Skips the items whose record has no entry. */
export function updateExistingEntries<Item extends RecordItem>(
  state: RecordsState,
  items: readonly Item[],
  updateEntry: UpdateEntry<Item, RecordEntry>,
): RecordsState {
  const existingItems = items.filter(({ record }) => findEntry(state, record));
  return updateEntries(state, existingItems, (entry, item) => entry && updateEntry(entry, item));
}
