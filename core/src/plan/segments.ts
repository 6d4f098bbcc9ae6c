import { getCrossProduct, getDirection, getDistance, interpolatePoint } from '../geometry/point';
import { getDistanceToSegment, type Segment } from '../geometry/segment';
import type { Point } from '../records/fields';
import type { PlanItem } from '../records/planItem';
import { getItemPosition } from './drawing';

const MAX_PARALLEL_SINE = 1e-6;
const ATTACHMENT_TOLERANCE_M = 0.002;

export function getMidpoint({ start, end }: Segment): Point {
  return interpolatePoint(start, end, 0.5);
}

/** Returns the unit vector to the left of `segment`, seen from its start on the plan. */
export function getLeftNormal({ start, end }: Segment): Point {
  const { x, y } = getDirection(start, end);
  return { x: y, y: -x };
}

/** Returns the segment between the jambs of `door`. */
export function getDoorOpening(door: PlanItem): Segment {
  const start = getItemPosition(door);
  return { start, end: door.points[1] ?? start };
}

export function areSegmentsParallel(first: Segment, second: Segment): boolean {
  const sine = getCrossProduct(
    getDirection(first.start, first.end),
    getDirection(second.start, second.end),
  );
  return Math.abs(sine) < MAX_PARALLEL_SINE;
}

export function isAttachedToWall(point: Point, wall: Segment): boolean {
  return getDistanceToSegment(point, wall) <= ATTACHMENT_TOLERANCE_M;
}

export function arePointsCoincident(first: Point, second: Point): boolean {
  return getDistance(first, second) <= ATTACHMENT_TOLERANCE_M;
}
