import { memoize, sumBy } from 'es-toolkit';

import { getSurveyId } from '../records/content';
import { type SyncedRecord, syncedRecordSchema } from '../records/syncedRecord';
import { describeInvalidRecord } from './rejections';
import type { ChangeRejection } from './serverRecord';
import {
  countLimitedItems,
  findLimitRejection,
  getSurveyUsage,
  getUsageKey,
  type SurveyUsage,
} from './surveyLimits';

/** Applies the server's validation and limits to `edit`. `storedRecords` covers the surveys that it changes. */
export function findEditRejection(
  edit: readonly SyncedRecord[],
  storedRecords: readonly SyncedRecord[],
): ChangeRejection | undefined {
  for (const record of edit) {
    const { error } = syncedRecordSchema.safeParse(record);
    if (error) return describeInvalidRecord(error);
  }
  const editedIds = new Set(edit.map(({ id }) => id));
  const records = [...storedRecords.filter(({ id }) => !editedIds.has(id)), ...edit];
  const countItems = memoize(
    ({ recordType, surveyId }: SurveyUsage) =>
      sumBy(
        records.filter(
          (other) => other.recordType === recordType && getSurveyId(other) === surveyId,
        ),
        countLimitedItems,
      ),
    { getCacheKey: getUsageKey },
  );
  return edit
    .map((record) => findLimitRejection(record, countItems(getSurveyUsage(record))))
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
