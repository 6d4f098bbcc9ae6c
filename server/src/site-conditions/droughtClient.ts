import { type Coordinates, timestampSchema } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import { isInDroughtCoverage } from './droughtCoverage';
import { type Endpoint, requestJson } from './requestJson';
import type { Drought } from './sources';

const attributesSchema = z.object({
  DM: z.literal([0, 1, 2, 3, 4]),
  MapDate: timestampSchema.nullish(),
});
// An error arrives with HTTP 200, as an object without `features`.
const responseSchema = z.object({ features: z.array(z.object({ attributes: attributesSchema })) });

/** Reads the category at `site` from the current map of the U.S. Drought Monitor. */
export async function fetchDrought(endpoint: Endpoint, site: Coordinates): Promise<Drought | null> {
  const query = {
    geometry: `${site.lng.toFixed(6)},${site.lat.toFixed(6)}`,
    geometryType: 'esriGeometryPoint',
    inSR: '4326',
    spatialRel: 'esriSpatialRelIntersects',
    outFields: 'DM,MapDate',
    returnGeometry: 'false',
    f: 'json',
  };
  const { features } = responseSchema.parse(await requestJson(endpoint, { query }));
  const driestFeature = maxBy(features, ({ attributes }) => attributes.DM);
  // A point outside the map has no feature either.
  if (!driestFeature) return isInDroughtCoverage(site) ? { droughtCategory: 'none' } : null;

  const { DM: level, MapDate: mapTimeMs } = driestFeature.attributes;
  return {
    droughtCategory: `D${level}`,
    droughtMapDate: mapTimeMs ? mapTimeMs - (mapTimeMs % millisecondsInDay) : undefined,
  };
}
