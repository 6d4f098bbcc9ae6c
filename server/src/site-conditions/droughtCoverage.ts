import { createRequire } from 'node:module';

import { type Coordinates, isPointInPolygon, type Point } from '@levelmark/core';
import { once } from 'es-toolkit';
import { merge } from 'topojson-client';
import type { MultiPolygon, Topology } from 'topojson-specification';

// The FIPS codes of American Samoa, Guam, the Northern Marianas and the Virgin Islands, which the
// Drought Monitor rates apart from its polygons.
const EXCLUDED_TERRITORY_IDS = new Set(['60', '66', '69', '78']);

type StateAtlas = Topology<{
  states: { type: 'GeometryCollection'; geometries: (MultiPolygon & { id: string })[] };
}>;

/** Maps longitude to 0–360, so that the Aleutian Islands do not wrap. */
function convertToPoint([lng = 0, lat = 0]: number[]): Point {
  return { x: (lng + 360) % 360, y: lat };
}

const loadCoveredPolygons = once((): Point[][] => {
  const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json') as StateAtlas;
  const states = atlas.objects.states.geometries.filter(
    ({ id }) => !EXCLUDED_TERRITORY_IDS.has(id),
  );
  return merge(atlas, states).coordinates.map(([outerRing = []]) => outerRing.map(convertToPoint));
});

/** Returns true in the 50 states, the District of Columbia and Puerto Rico. */
export function isInDroughtCoverage({ lat, lng }: Coordinates): boolean {
  const point = convertToPoint([lng, lat]);
  return loadCoveredPolygons().some((polygon) => isPointInPolygon(point, polygon));
}
