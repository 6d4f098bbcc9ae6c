import { z } from 'zod';

import {
  calendarDateSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  projectRecordFields,
  textSchema,
  timestampSchema,
} from './fields';

export const SITE_SOURCES = ['rainfall', 'soil', 'drought'] as const;
export type SiteSource = (typeof SITE_SOURCES)[number];

export const DROUGHT_CATEGORIES = ['none', 'D0', 'D1', 'D2', 'D3', 'D4'] as const;
export type DroughtCategory = (typeof DROUGHT_CATEGORIES)[number];

export const SHRINK_SWELL_RATINGS = ['low', 'moderate', 'high'] as const;
export type ShrinkSwell = (typeof SHRINK_SWELL_RATINGS)[number] | 'unknown';

/** The response of `GET /site-conditions`. A value is null when its source gave none. */
export const siteConditionsResponseSchema = z.object({
  fetchedAt: timestampSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** Precipitation minus reference evapotranspiration over `rainfallPeriod`. */
  rainfallBalanceMm: z.number().nullable(),
  rainfallPeriod: z
    .object({
      precipitationMm: z.number().nonnegative(),
      evapotranspirationMm: z.number().nonnegative(),
      startDate: calendarDateSchema,
      endDate: calendarDateSchema,
    })
    .optional(),
  soilUnit: textSchema.nullable(),
  soilShrinkSwell: z.enum([...SHRINK_SWELL_RATINGS, 'unknown']),
  /** The component of `soilUnit` that `soilShrinkSwell` rates. */
  soilComponent: nameSchema.optional(),
  droughtCategory: z.enum(DROUGHT_CATEGORIES).nullable(),
  droughtMapDate: calendarDateSchema.optional(),
  /** The sources whose request failed. Any other source with a null value has no data here. */
  failedSources: z.array(z.enum(SITE_SOURCES)).max(SITE_SOURCES.length).optional(),
  sourceNote: textSchema,
});
export type SiteConditionsResponse = z.infer<typeof siteConditionsResponseSchema>;

/** Each fetch is a new, immutable record. */
export const siteConditionsSchema = z.object({
  recordType: z.literal('siteConditions'),
  ...projectRecordFields,
  ...siteConditionsResponseSchema.shape,
});
export type SiteConditions = z.infer<typeof siteConditionsSchema>;
