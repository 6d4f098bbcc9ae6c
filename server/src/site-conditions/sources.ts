import {
  type Coordinates,
  DROUGHT_CATEGORIES,
  siteConditionsResponseSchema,
  textSchema,
} from '@levelmark/core';
import { z } from 'zod';

const fields = siteConditionsResponseSchema.shape;

export const rainfallSchema = fields.rainfallPeriod.unwrap();
export type Rainfall = z.infer<typeof rainfallSchema>;

export const soilSchema = z.object({
  soilUnit: textSchema,
  soilShrinkSwell: fields.soilShrinkSwell,
  soilComponent: fields.soilComponent,
});
export type Soil = z.infer<typeof soilSchema>;

export const droughtSchema = z.object({
  droughtCategory: z.enum(DROUGHT_CATEGORIES),
  droughtMapDate: fields.droughtMapDate,
});
export type Drought = z.infer<typeof droughtSchema>;

/** Each function resolves to null when its source has no data for `site`, and rejects when it fails. */
export interface SiteSources {
  fetchRainfall: (site: Coordinates, nowMs: number) => Promise<Rainfall | null>;
  fetchSoil: (site: Coordinates) => Promise<Soil | null>;
  fetchDrought: (site: Coordinates) => Promise<Drought | null>;
}
