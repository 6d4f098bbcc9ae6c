import stringifyStable from 'fast-json-stable-stringify';
import { z } from 'zod';

import { mediaSchema } from './media';
import { photoPinSchema } from './photoPin';
import { planSchema } from './plan';
import { planItemSchema } from './planItem';
import { type Project, projectSchema } from './project';
import { correctionSchema, readingSchema } from './reading';
import { reportSchema } from './report';
import { siteConditionsSchema } from './siteConditions';
import { type Survey, surveySchema } from './survey';
import { wallProfileSchema } from './wallProfile';

/** A record that syncs both ways. An edit is a list of these, each one whole. */
export const syncedRecordSchema = z.discriminatedUnion('recordType', [
  projectSchema,
  surveySchema,
  planSchema,
  planItemSchema,
  readingSchema,
  correctionSchema,
  wallProfileSchema,
  photoPinSchema,
  mediaSchema,
  siteConditionsSchema,
  reportSchema,
]);
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
export type RecordType = SyncedRecord['recordType'];
export type RecordOfType<Type extends RecordType> = Extract<SyncedRecord, { recordType: Type }>;

export type CreateId = () => string;

/** Every device holds all index records. The other records are a project's content. */
export function isIndexRecord(record: SyncedRecord): record is Project | Survey {
  return record.recordType === 'project' || record.recordType === 'survey';
}

export function filterRecordsByType<Type extends RecordType>(
  records: readonly SyncedRecord[],
  recordType: Type,
): RecordOfType<Type>[] {
  return records.filter((record): record is RecordOfType<Type> => record.recordType === recordType);
}

export function createTombstone<Value extends SyncedRecord>(record: Value): Value {
  return { ...record, deleted: true };
}

/** Compares two records as they are stored, ignoring `updatedAt` and key order. */
export function hasEqualContent(first: SyncedRecord, second: SyncedRecord): boolean {
  return (
    stringifyStable({ ...first, updatedAt: 0 }) === stringifyStable({ ...second, updatedAt: 0 })
  );
}

interface SurveyRecordBase {
  id: string;
  projectId: string;
  surveyId: string;
  updatedAt: number;
  deleted: boolean;
}

/** Returns the common fields of a new record in `survey`. */
export function createSurveyRecordBase(survey: Survey, id: string): SurveyRecordBase {
  return { id, projectId: survey.projectId, surveyId: survey.id, updatedAt: 0, deleted: false };
}
