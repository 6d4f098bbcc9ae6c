import { clamp } from 'es-toolkit';

import type { Point } from '../records/fields';
import { getCrossProduct, getDistance, subtractPoints } from './point';

const CONTACT_TOLERANCE_M = 1e-6;

export interface Segment<Endpoint extends Point = Point> {
  start: Endpoint;
  end: Endpoint;
}

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

export function findNearestPointOnSegment(point: Point, { start, end }: Segment): Point {
  // Scalars avoid temporary points, which dominate snapping and scan conversion without a JIT.
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, findNearestPointOnSegment(point, segment));
}

export function isPointOnSegment(point: Point, segment: Segment): boolean {
  return getDistanceToSegment(point, segment) <= CONTACT_TOLERANCE_M;
}

function hasEndpointsOnOppositeSides(segment: Segment, line: Segment): boolean {
  const vector = subtractPoints(line.end, line.start);
  const startSide = getCrossProduct(vector, subtractPoints(segment.start, line.start));
  const endSide = getCrossProduct(vector, subtractPoints(segment.end, line.start));
  return startSide * endSide < -(CONTACT_TOLERANCE_M ** 3);
}

/** Returns true when the segments cross or touch. */
export function areSegmentsIntersecting(first: Segment, second: Segment): boolean {
  return (
    (hasEndpointsOnOppositeSides(first, second) && hasEndpointsOnOppositeSides(second, first)) ||
    isPointOnSegment(first.start, second) ||
    isPointOnSegment(first.end, second) ||
    isPointOnSegment(second.start, first) ||
    isPointOnSegment(second.end, first)
  );
}
