import { z } from 'zod';

import { idSchema, projectRecordFields, textSchema, timestampSchema } from './fields';

export const MAX_SURVEYS_PER_REPORT = 50;

export const reportSectionSchema = z.enum([
  'plan',
  'topo',
  'wallProfiles',
  'photos',
  'siteConditions',
  'disclaimer',
]);
export type ReportSection = z.infer<typeof reportSectionSchema>;

export const reportSchema = z.object({
  recordType: z.literal('report'),
  ...projectRecordFields,
  surveyIds: z.array(idSchema).min(1).max(MAX_SURVEYS_PER_REPORT),
  sections: z.array(reportSectionSchema).max(reportSectionSchema.options.length),
  /** The message to the homeowner. */
  message: textSchema.optional(),
  mediaId: idSchema,
  pageCount: z.int().positive().optional(),
  /** A hash of the surveys as they were printed, which reveals a later edit. */
  sourceHash: z.string().max(64).optional(),
  createdAt: timestampSchema,
  // Only the server sets the three share fields.
  shareToken: z.string().length(24).optional(),
  shareExpiresAt: timestampSchema.optional(),
  revoked: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
