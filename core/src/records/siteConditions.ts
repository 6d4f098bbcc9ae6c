import { z } from 'zod';

import {
  latitudeSchema,
  longitudeSchema,
  projectRecordFields,
  textSchema,
  timestampSchema,
} from './fields';

/** Each fetch is a new, immutable record. A value is null when its source gave none. */
export const siteConditionsSchema = z.object({
  recordType: z.literal('siteConditions'),
  ...projectRecordFields,
  fetchedAt: timestampSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  rainfallBalanceMm: z.number().nullable(),
  soilUnit: textSchema.nullable(),
  soilShrinkSwell: z.enum(['low', 'moderate', 'high', 'unknown']),
  droughtCategory: z.enum(['none', 'D0', 'D1', 'D2', 'D3', 'D4']).nullable(),
  sourceNote: textSchema,
});
export type SiteConditions = z.infer<typeof siteConditionsSchema>;
