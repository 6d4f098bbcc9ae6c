import { z } from 'zod';

import { LIMITS } from '../api/limits';
import { coordinateSchema, idSchema, nameSchema, surveyRecordFields } from './fields';

export const measuredValueSchema = z
  .number()
  .min(-LIMITS.readingMagnitudeMm)
  .max(LIMITS.readingMagnitudeMm);

export const readingSchema = z.object({
  recordType: z.literal('reading'),
  ...surveyRecordFields,
  nodeId: idSchema,
  /** The reference against which `valueMm` was measured. */
  referenceNodeId: idSchema,
  gridX: z.int(),
  gridY: z.int(),
  x: coordinateSchema,
  y: coordinateSchema,
  /** The measured value, before its correction. */
  valueMm: measuredValueSchema,
  correctionId: idSchema.optional(),
  /** True once the same value was entered a second time, which clears "Check this reading". */
  isConfirmed: z.boolean().optional(),
});
export type Reading = z.infer<typeof readingSchema>;

export const correctionSchema = z.object({
  recordType: z.literal('correction'),
  ...surveyRecordFields,
  name: nameSchema,
  /** How much higher this surface is than the reference's. It is subtracted from a reading. */
  offsetMm: measuredValueSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

/** Two devices that measure one node write the same record, so that sync detects the conflict. */
export function getReadingId(surveyId: string, nodeId: string): string {
  return `${surveyId}_${nodeId}`;
}
