import { type SyncedRecord, syncedRecordSchema } from '../records/syncedRecord';
import { describeInvalidRecord } from './rejections';
import type { ChangeRejection } from './serverRecord';
import { countAddedItems, findLimitRejection, getSurveyUsage, getUsageKey } from './surveyLimits';

/** Applies the server's validation and limits to `edit`. `storedRecords` covers the surveys that it changes. */
export function findEditRejection(
  edit: readonly SyncedRecord[],
  storedRecords: readonly SyncedRecord[],
): ChangeRejection | undefined {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const itemCounts = new Map<string, number>();
  function addItems(record: SyncedRecord, replaced?: SyncedRecord): void {
    const usageKey = getUsageKey(getSurveyUsage(record));
    itemCounts.set(usageKey, (itemCounts.get(usageKey) ?? 0) + countAddedItems(record, replaced));
  }
  for (const record of storedRecords) addItems(record);
  for (const record of edit) {
    const { error } = syncedRecordSchema.safeParse(record);
    if (error) return describeInvalidRecord(error);
    addItems(record, storedById.get(record.id));
  }
  return edit
    .map((record) =>
      findLimitRejection(record, itemCounts.get(getUsageKey(getSurveyUsage(record))) ?? 0),
    )
    .find(Boolean);
}

/** Adds to `record` the fields of `stored` that a newer version of the app wrote. */
export function keepUnknownFields(record: SyncedRecord, stored: SyncedRecord): SyncedRecord {
  const knownFields =
    syncedRecordSchema.options.find(({ shape }) => shape.recordType.value === record.recordType)
      ?.shape ?? {};
  const unknownFields = Object.entries(stored).filter(([name]) => !(name in knownFields));
  return { ...Object.fromEntries(unknownFields), ...record };
}
