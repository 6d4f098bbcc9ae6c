import { median } from 'es-toolkit';

import { getDistance } from '../geometry/point';
import type { Point } from '../records/fields';
import type { NodeElevation } from './computeElevations';
import { createRadiusSearch } from './radiusSearch';

const MIN_NEIGHBOR_COUNT = 2;
const MAX_NEIGHBOR_COUNT = 4;
/** Reaches the 4 adjacent nodes, which suffice inside a measured area. */
const ADJACENT_RADIUS_IN_SPACINGS = 1.1;
/** Reaches two nodes back, so that the first row of a walk is checked too. */
const SEARCH_RADIUS_IN_SPACINGS = 2.1;
/** Just over half an inch: a wrong sign on 0.3 in exceeds it. */
const MIN_TOLERANCE_MM = 13;
const TOLERANCE_MM_PER_SPACING_METER = 9;
const ROUNDING_TOLERANCE_M = 1e-6;

/** The tolerance grows with the neighbours' own spread, so that a steep slope is not flagged. */
function isFarFromNeighbors(valueMm: number, neighborsMm: number[], toleranceMm: number): boolean {
  const medianMm = median(neighborsMm);
  const spreadMm = median(neighborsMm.map((neighborMm) => Math.abs(neighborMm - medianMm)));
  return Math.abs(valueMm - medianMm) > toleranceMm + 3 * spreadMm;
}

function createOutlierPredicate(
  elevations: readonly NodeElevation[],
  gridSpacingM: number,
): (elevation: NodeElevation) => boolean {
  const findWithinRadius = createRadiusSearch(elevations);
  const toleranceMm = Math.max(MIN_TOLERANCE_MM, TOLERANCE_MM_PER_SPACING_METER * gridSpacingM);
  const listNeighbors = (elevation: NodeElevation, radiusInSpacings: number): NodeElevation[] =>
    findWithinRadius(elevation, gridSpacingM * radiusInSpacings).filter(
      (other) => other !== elevation && other.isExcluded === elevation.isExcluded,
    );

  return (elevation) => {
    if (!elevation.reading || elevation.reading.isConfirmed) return false;
    const adjacent = listNeighbors(elevation, ADJACENT_RADIUS_IN_SPACINGS);
    const neighbors =
      adjacent.length >= MAX_NEIGHBOR_COUNT
        ? adjacent
        : listNeighbors(elevation, SEARCH_RADIUS_IN_SPACINGS);
    if (neighbors.length < MIN_NEIGHBOR_COUNT) return false;
    const nearestValuesMm = neighbors
      .map((other) => ({ valueMm: other.valueMm, distanceM: getDistance(other, elevation) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, MAX_NEIGHBOR_COUNT)
      .map(({ valueMm }) => valueMm);
    return isFarFromNeighbors(elevation.valueMm, nearestValuesMm, toleranceMm);
  };
}

/** Finds the unconfirmed readings that are far from their neighbours. */
export function findOutlierNodeIds(
  elevations: readonly NodeElevation[],
  gridSpacingM: number,
): Set<string> {
  const isOutlier = createOutlierPredicate(elevations, gridSpacingM);
  return new Set(elevations.filter(isOutlier).map(({ nodeId }) => nodeId));
}

/** Returns `outlierNodeIds` with a new result for each reading that can have a neighbour at `position`. */
export function recheckOutliersNear(
  position: Point,
  outlierNodeIds: ReadonlySet<string>,
  elevations: readonly NodeElevation[],
  gridSpacingM: number,
): Set<string> {
  const radiusM = gridSpacingM * SEARCH_RADIUS_IN_SPACINGS + ROUNDING_TOLERANCE_M;
  // Twice the radius holds the affected readings and all of their neighbours.
  const nearby = elevations.filter((elevation) => getDistance(elevation, position) <= 2 * radiusM);
  const affected = nearby.filter((elevation) => getDistance(elevation, position) <= radiusM);
  const isOutlier = createOutlierPredicate(nearby, gridSpacingM);
  const updatedNodeIds = new Set(outlierNodeIds);
  for (const elevation of affected) {
    if (isOutlier(elevation)) updatedNodeIds.add(elevation.nodeId);
    else updatedNodeIds.delete(elevation.nodeId);
  }
  return updatedNodeIds;
}
