import { median } from 'es-toolkit';

import { getDistance } from '../geometry/point';
import type { NodeElevation } from './computeElevations';
import { createRadiusSearch } from './radiusSearch';

const MIN_NEIGHBOR_COUNT = 2;
const MAX_NEIGHBOR_COUNT = 4;
/** Reaches two nodes back, so that the first row of a walk is checked too. */
const SEARCH_RADIUS_IN_SPACINGS = 2.1;
/** Just over half an inch: a wrong sign on 0.3 in exceeds it. */
const MIN_TOLERANCE_MM = 13;
const TOLERANCE_MM_PER_SPACING_METER = 9;

/** The tolerance grows with the neighbours' own spread, so that a steep slope is not flagged. */
function isFarFromNeighbors(valueMm: number, neighborsMm: number[], toleranceMm: number): boolean {
  const medianMm = median(neighborsMm);
  const spreadMm = median(neighborsMm.map((neighborMm) => Math.abs(neighborMm - medianMm)));
  return Math.abs(valueMm - medianMm) > toleranceMm + 3 * spreadMm;
}

/** Finds the unconfirmed readings that are far from their neighbours. */
export function findOutlierNodeIds(
  elevations: readonly NodeElevation[],
  gridSpacingM: number,
): Set<string> {
  const findWithinRadius = createRadiusSearch(elevations);
  const toleranceMm = Math.max(MIN_TOLERANCE_MM, TOLERANCE_MM_PER_SPACING_METER * gridSpacingM);

  const outliers = elevations.filter((elevation) => {
    if (!elevation.reading || elevation.reading.isConfirmed) return false;
    const neighbors = findWithinRadius(elevation, gridSpacingM * SEARCH_RADIUS_IN_SPACINGS).filter(
      (other) => other !== elevation && other.isExcluded === elevation.isExcluded,
    );
    if (neighbors.length < MIN_NEIGHBOR_COUNT) return false;
    const nearestValuesMm = neighbors
      .map((other) => ({ valueMm: other.valueMm, distanceM: getDistance(other, elevation) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, MAX_NEIGHBOR_COUNT)
      .map(({ valueMm }) => valueMm);
    return isFarFromNeighbors(elevation.valueMm, nearestValuesMm, toleranceMm);
  });
  return new Set(outliers.map(({ nodeId }) => nodeId));
}
