import { clamp } from 'es-toolkit';

import type { Point } from '../records/fields';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  interpolatePoint,
  subtractPoints,
} from './point';

const CONTACT_TOLERANCE_M = 1e-6;

export interface Segment<Endpoint extends Point = Point> {
  start: Endpoint;
  end: Endpoint;
}

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

export function findNearestPointOnSegment(point: Point, { start, end }: Segment): Point {
  const vector = subtractPoints(end, start);
  const squaredLength = getDotProduct(vector, vector);
  const projection = getDotProduct(subtractPoints(point, start), vector);
  const fraction = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return interpolatePoint(start, end, fraction);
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
