import { z } from 'zod';

import { versionedRecordSchema } from '../api/sync';
import { calendarDateSchema, idSchema } from '../records/fields';
import { projectSchema } from '../records/project';
import { typedNameSchema } from './typedText';

export const projectTableQuerySchema = z.object({
  /** Every word must occur in the client's name or the address, in any case and with any accents. */
  search: typedNameSchema.default(''),
  /** `deleted` lists the projects that can still be restored. */
  status: z.enum(['active', 'deleted']).default('active'),
  assigneeId: idSchema.optional(),
  sort: z.enum(['lastChange', 'clientName', 'lastSurvey']).default('lastChange'),
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(100).default(25),
});
export type ProjectTableQuery = z.infer<typeof projectTableQuerySchema>;

const projectTableRowSchema = z.object({
  project: projectSchema,
  /** The `baseVersion` for an edit of `project`. */
  version: z.int(),
  /** The company's highest record version when the row was read, for a deletion's `seenVersions`. */
  cursor: z.int(),
  lastSurveyDate: calendarDateSchema.nullable(),
  surveyCount: z.int(),
});
export type ProjectTableRow = z.infer<typeof projectTableRowSchema>;

export const projectTableResponseSchema = z.object({
  rows: z.array(projectTableRowSchema),
  totalCount: z.int(),
});
export type ProjectTableResponse = z.infer<typeof projectTableResponseSchema>;

/** One project's record and its survey records. `POST /sync` pulls its content. */
export const projectIndexResponseSchema = z.object({ records: z.array(versionedRecordSchema) });
export type ProjectIndexResponse = z.infer<typeof projectIndexResponseSchema>;
