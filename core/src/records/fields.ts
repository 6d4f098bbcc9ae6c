import { z } from 'zod';

import { LIMITS } from '../api/limits';

const MAX_COORDINATE_M = 1000;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** Ids appear in file names and URLs, so they hold no separator or dot. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,159}$/);

export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

/** Midnight UTC of a calendar day, so that it is the same day in every time zone. */
export const calendarDateSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

export const nameSchema = z
  .string()
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`);

export const textSchema = z.string().max(LIMITS.textLength, 'Use at most 2,000 characters');

export const emailSchema = z.email('Enter a valid email address').max(254);

export const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);

/** A plan position in metres, x right and y down. */
export const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
export type Point = z.infer<typeof pointSchema>;

export const gridSpacingSchema = z.number().min(LIMITS.minGridSpacingM).max(LIMITS.maxGridSpacingM);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** The fields of every record that syncs both ways. Saving a record sets its `updatedAt`. */
export const projectRecordFields = {
  id: idSchema,
  projectId: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

export const surveyRecordFields = { ...projectRecordFields, surveyId: idSchema };
