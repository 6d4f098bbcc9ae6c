import { z } from 'zod';

import { companyDataSchema } from '../records/company';
import { idSchema, timestampSchema } from '../records/fields';
import { syncedRecordSchema } from '../records/syncedRecord';
import { LIMITS } from './limits';

const versionSchema = z.int().nonnegative();

const seenVersionsSchema = z.object({ index: versionSchema, content: versionSchema });
export type SeenVersions = z.infer<typeof seenVersionsSchema>;

const changeSchema = z.object({
  /** A repeated `changeId` gets its first result. */
  changeId: idSchema,
  /** The version on which the edit was made; 0 for a new record. */
  baseVersion: versionSchema,
  /** Validated per change, so that one invalid record does not fail the request. */
  record: z.unknown(),
  /** Only a change with this flag undeletes a project. */
  isRestore: z.boolean().optional(),
  /**
   * On the deletion of a project or survey: the index cursor and the project's content cursor at
   * the time of the deletion. It loses to another member's work that has a later version.
   */
  seenVersions: seenVersionsSchema.optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const syncRequestSchema = z.object({
  /** Null on first contact. On a mismatch the server applies and returns no record. */
  databaseEpoch: z.string().max(100).nullable(),
  /** Applied in order, so a project precedes its content. */
  changes: z.array(changeSchema).max(LIMITS.changesPerSync),
  /** The cursor of project and survey records; null pulls none of them. */
  indexCursor: versionSchema.nullable(),
  /** The content cursor of each project to pull, by project id. */
  projectCursors: z.record(idSchema, versionSchema),
  /** The version of the client's company data; 0 when it has none. */
  companyVersion: versionSchema,
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const authoredRecordSchema = z.object({ record: syncedRecordSchema, updatedBy: idSchema });
export type AuthoredRecord = z.infer<typeof authoredRecordSchema>;

export const versionedRecordSchema = authoredRecordSchema.extend({ version: versionSchema });
export type VersionedRecord = z.infer<typeof versionedRecordSchema>;

const rejectionCodeSchema = z.enum([
  'invalid_record',
  'limit_exceeded',
  'project_not_found',
  'project_deleted',
  'project_purged',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const changeResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied'), changeId: idSchema, current: versionedRecordSchema }),
  z.object({
    status: z.literal('conflict'),
    changeId: idSchema,
    current: versionedRecordSchema,
    /** The version that lost, from either side. The client keeps it as a conflict copy. */
    loser: authoredRecordSchema,
  }),
  z.object({
    status: z.literal('rejected'),
    changeId: idSchema,
    code: rejectionCodeSchema,
    message: z.string(),
  }),
]);
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const syncResponseSchema = z.object({
  databaseEpoch: z.string(),
  serverTime: timestampSchema,
  results: z.array(changeResultSchema),
  records: z.array(versionedRecordSchema),
  indexCursor: versionSchema.nullable(),
  projectCursors: z.record(idSchema, versionSchema),
  /** True when another request with the returned cursors pulls more records. */
  hasMore: z.boolean(),
  /** The 100 most recently changed projects that are not deleted. */
  recentProjectIds: z.array(idSchema),
  companyVersion: versionSchema,
  /** Present when `companyVersion` differs from the request's. */
  companyData: companyDataSchema.optional(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
