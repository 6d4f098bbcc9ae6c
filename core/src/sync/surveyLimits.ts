import { LIMITS } from '../api/limits';
import { getExtent } from '../geometry/bounds';
import { getSurveyId } from '../records/content';
import type { RecordType, SyncedRecord } from '../records/syncedRecord';
import { formatCount } from '../units/format';
import type { ChangeRejection } from './serverRecord';

const SURVEY_LIMITS: Partial<Record<RecordType, { maxCount: number; noun: string }>> = {
  reading: { maxCount: LIMITS.readingsPerSurvey, noun: 'reading' },
  planItem: { maxCount: LIMITS.planItemsPerSurvey, noun: 'plan item' },
  photoPin: { maxCount: LIMITS.photosPerSurvey, noun: 'photo' },
};

/** How much of a per-survey limit one or more records of `recordType` use. */
export interface SurveyUsage {
  surveyId: string | null;
  recordType: RecordType;
  itemCount: number;
}

export function countLimitedItems(record: SyncedRecord): number {
  if (record.deleted || !SURVEY_LIMITS[record.recordType]) return 0;
  return record.recordType === 'photoPin' ? record.mediaIds.length : 1;
}

export function getSurveyUsage(record: SyncedRecord): SurveyUsage {
  return {
    surveyId: getSurveyId(record) ?? null,
    recordType: record.recordType,
    itemCount: countLimitedItems(record),
  };
}

export function getUsageKey({ surveyId, recordType }: SurveyUsage): string {
  return `${recordType}/${surveyId ?? ''}`;
}

/** Returns by how many items replacing `stored` with `record` raises the survey's usage. */
export function countAddedItems(record: SyncedRecord, stored: SyncedRecord | undefined): number {
  return countLimitedItems(record) - (stored ? countLimitedItems(stored) : 0);
}

function isPlanTooLarge(record: SyncedRecord): boolean {
  return record.recordType === 'plan' && getExtent(record.outline) > LIMITS.planExtentM;
}

/** Rejects a `record` with which its survey would hold `itemCount` items of that type. */
export function findLimitRejection(
  record: SyncedRecord,
  itemCount: number,
): ChangeRejection | undefined {
  if (isPlanTooLarge(record)) {
    return {
      code: 'limit_exceeded',
      message: `A plan can be at most ${LIMITS.planExtentM} m across.`,
    };
  }
  const limit = SURVEY_LIMITS[record.recordType];
  if (!limit || itemCount <= limit.maxCount) return undefined;
  return {
    code: 'limit_exceeded',
    message: `A survey can hold at most ${formatCount(limit.maxCount, limit.noun)}.`,
  };
}
