import type { Elevation } from '../elevations/computeElevations';
import type { Point } from '../records/fields';

// Squared distances that differ by less than this fraction differ by rounding only.
const TIE_TOLERANCE = 1e-9;

interface Neighbor {
  valueMm: number;
  squaredDistance: number;
}

export interface IdwEstimate {
  valueMm: number;
  /** The distances to the nearest and farthest weighted elevations, in the unit of the positions. */
  nearestDistance: number;
  farthestDistance: number;
}

function getWeightedMean(neighbors: readonly Neighbor[]): number {
  let weightedSum = 0;
  let weightSum = 0;
  for (const { valueMm, squaredDistance } of neighbors) {
    weightedSum += valueMm / squaredDistance;
    weightSum += 1 / squaredDistance;
  }
  return weightedSum / weightSum;
}

/** Computes `interpolateIdw` together with the distances of the elevations that it weights. */
export function computeIdwEstimate(
  elevations: readonly Elevation[],
  point: Point,
  neighborCount: number,
): IdwEstimate {
  const candidates = elevations
    .map(({ x, y, valueMm }) => ({
      valueMm,
      squaredDistance: (x - point.x) * (x - point.x) + (y - point.y) * (y - point.y),
    }))
    .sort((first, second) => first.squaredDistance - second.squaredDistance);
  const nearest = candidates[0];
  const farthest = candidates[Math.min(neighborCount, candidates.length) - 1];
  if (!nearest || !farthest) {
    throw new RangeError(
      `elevations.length and neighborCount must be positive integers, received ${elevations.length} and ${neighborCount}`,
    );
  }
  const maxSquaredDistance = farthest.squaredDistance * (1 + TIE_TOLERANCE);
  const neighbors = candidates.filter((other) => other.squaredDistance <= maxSquaredDistance);
  return {
    valueMm: nearest.squaredDistance === 0 ? nearest.valueMm : getWeightedMean(neighbors),
    nearestDistance: Math.sqrt(nearest.squaredDistance),
    farthestDistance: Math.sqrt(farthest.squaredDistance),
  };
}

/**
 * Returns the inverse-distance weighted mean (power 2) of the `neighborCount` elevations nearest
 * to `point`. Ties are included, so the result does not depend on the order of `elevations`.
 */
export function interpolateIdw(
  elevations: readonly Elevation[],
  point: Point,
  neighborCount: number,
): number {
  return computeIdwEstimate(elevations, point, neighborCount).valueMm;
}
