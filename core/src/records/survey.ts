import { z } from 'zod';

import {
  calendarDateSchema,
  gridSpacingSchema,
  idSchema,
  nameSchema,
  projectRecordFields,
  textSchema,
  timestampSchema,
} from './fields';

export const surveySchema = z.object({
  recordType: z.literal('survey'),
  ...projectRecordFields,
  date: calendarDateSchema,
  /** Orders surveys that have the same `date`. */
  createdAt: timestampSchema,
  seriesId: idSchema,
  areaName: nameSchema,
  /** The reference has no reading record: its elevation is 0 by definition. */
  referenceNodeId: idSchema.optional(),
  referenceNote: textSchema,
  gridSpacingM: gridSpacingSchema,
  status: z.enum(['draft', 'complete']),
  technicianId: idSchema,
  equipmentId: idSchema.optional(),
  equipmentCalibratedOn: calendarDateSchema.optional(),
});
export type Survey = z.infer<typeof surveySchema>;

/** Sorts surveys from the earliest to the latest, in the same order on every device. */
export function compareSurveysByDate(first: Survey, second: Survey): number {
  return (
    first.date - second.date ||
    first.createdAt - second.createdAt ||
    first.id.localeCompare(second.id, 'en')
  );
}

export const SURVEY_STATUS_LABELS: Record<Survey['status'], string> = {
  draft: 'Draft',
  complete: 'Complete',
};
