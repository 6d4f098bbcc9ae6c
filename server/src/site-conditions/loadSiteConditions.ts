import {
  ApiError,
  type Coordinates,
  formatCoordinates,
  formatRainfallPeriod,
  SITE_SOURCES,
  type SiteConditionsResponse,
  type SiteSource,
} from '@levelmark/core';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import type { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { findCachedValue, storeCachedValue } from './cache';
import {
  type Drought,
  droughtSchema,
  type Rainfall,
  rainfallSchema,
  type Soil,
  soilSchema,
} from './sources';

const CACHE_LIFETIMES_MS: Record<SiteSource, number> = {
  rainfall: 6 * millisecondsInHour,
  soil: 30 * millisecondsInDay,
  drought: 6 * millisecondsInHour,
};

interface SourceRequest<Value> {
  source: SiteSource;
  schema: z.ZodType<Value>;
  fetchValue: (site: Coordinates, nowMs: number) => Promise<Value | null>;
}

interface SourceResult<Value> {
  value: Value | null;
  hasFailed: boolean;
}

async function loadSource<Value>(
  { database, logger, getNowMs }: ServerDependencies,
  site: Coordinates,
  { source, schema, fetchValue }: SourceRequest<Value>,
): Promise<SourceResult<Value>> {
  const nowMs = getNowMs();
  const cacheKey = `${source} ${formatCoordinates(site)}`;
  const cached = schema.safeParse(await findCachedValue(database, cacheKey, nowMs));
  if (cached.success) return { value: cached.data, hasFailed: false };
  try {
    const value = schema.nullable().parse(await fetchValue(site, nowMs));
    if (value !== null)
      await storeCachedValue(database, {
        cacheKey,
        value,
        expiresAt: nowMs + CACHE_LIFETIMES_MS[source],
      });
    return { value, hasFailed: false };
  } catch (error) {
    logger.warn({ err: error, source }, 'Site data source failed');
    return { value: null, hasFailed: true };
  }
}

function buildSourceNote(
  rainfall: Rainfall | null,
  soil: Soil | null,
  drought: Drought | null,
): string {
  return compact([
    rainfall &&
      `Rainfall balance: NASA POWER precipitation minus Hargreaves reference evapotranspiration, ${formatRainfallPeriod(rainfall)}.`,
    soil && 'Soil: USDA NRCS Soil Survey.',
    soil?.soilComponent && `Shrink-swell is that of the ${soil.soilComponent} component.`,
    drought && 'Drought: U.S. Drought Monitor.',
  ]).join(' ');
}

/** Queries the three sources in parallel. One that fails gives null and is named in `failedSources`. */
export async function loadSiteConditions(
  dependencies: ServerDependencies,
  site: Coordinates,
): Promise<SiteConditionsResponse> {
  const { fetchRainfall, fetchSoil, fetchDrought } = dependencies.siteSources;
  const [rainfall, soil, drought] = await Promise.all([
    loadSource(dependencies, site, {
      source: 'rainfall',
      schema: rainfallSchema,
      fetchValue: fetchRainfall,
    }),
    loadSource(dependencies, site, { source: 'soil', schema: soilSchema, fetchValue: fetchSoil }),
    loadSource(dependencies, site, {
      source: 'drought',
      schema: droughtSchema,
      fetchValue: fetchDrought,
    }),
  ]);
  const results = { rainfall, soil, drought };
  const failedSources = SITE_SOURCES.filter((source) => results[source].hasFailed);
  if (failedSources.length === SITE_SOURCES.length) {
    throw new ApiError(
      'service_unavailable',
      'The soil and weather services aren’t responding. Try again later.',
    );
  }
  return {
    ...site,
    fetchedAt: dependencies.getNowMs(),
    rainfallBalanceMm:
      rainfall.value && rainfall.value.precipitationMm - rainfall.value.evapotranspirationMm,
    rainfallPeriod: rainfall.value ?? undefined,
    ...(soil.value ?? { soilUnit: null, soilShrinkSwell: 'unknown' }),
    ...(drought.value ?? { droughtCategory: null }),
    failedSources,
    sourceNote: buildSourceNote(rainfall.value, soil.value, drought.value),
  };
}
