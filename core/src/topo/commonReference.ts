import type { NodeElevation } from '../elevations/computeElevations';
import { findNearestPoint } from '../geometry/point';

/** Two references within this distance are the same point. The margin covers binary fractions. */
export const REFERENCE_TOLERANCE_M = 0.25 + 1e-9;

export interface ReferencedElevations {
  elevations: readonly NodeElevation[];
  reference: NodeElevation;
}

/** One point as each of two surveys measured it. */
export interface CommonReference {
  /** False when the surveys have different references, one of which both measured. */
  isSameReference: boolean;
  earlier: NodeElevation;
  later: NodeElevation;
}

function findSamePoint(
  elevations: readonly NodeElevation[],
  point: NodeElevation,
): NodeElevation | undefined {
  // A corner keeps its node id when a corrected wall moves it on the plan.
  return (
    elevations.find(({ nodeId }) => nodeId === point.nodeId) ??
    findNearestPoint(elevations, point, REFERENCE_TOLERANCE_M)
  );
}

/** Returns undefined when neither survey measured the other's reference. */
export function findCommonReference(
  earlier: ReferencedElevations,
  later: ReferencedElevations,
): CommonReference | undefined {
  if (findSamePoint([earlier.reference], later.reference)) {
    return { isSameReference: true, earlier: earlier.reference, later: later.reference };
  }
  const earlierPoint = findSamePoint(earlier.elevations, later.reference);
  if (earlierPoint) {
    return { isSameReference: false, earlier: earlierPoint, later: later.reference };
  }
  const laterPoint = findSamePoint(later.elevations, earlier.reference);
  return laterPoint && { isSameReference: false, earlier: earlier.reference, later: laterPoint };
}
