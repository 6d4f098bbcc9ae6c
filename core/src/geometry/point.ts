import { minBy } from 'es-toolkit';

import type { Point } from '../records/fields';

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function findNearestPoint<Candidate extends Point>(
  candidates: readonly Candidate[],
  position: Point,
  maxDistance = Infinity,
): Candidate | undefined {
  const nearest = minBy(candidates, (candidate) => getDistance(candidate, position));
  return nearest && getDistance(nearest, position) <= maxDistance ? nearest : undefined;
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return addPoints(start, scalePoint(subtractPoints(end, start), fraction));
}

/** Returns the unit vector from `start` to `end`, or the x axis when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance === 0 ? { x: 1, y: 0 } : scalePoint(subtractPoints(end, start), 1 / distance);
}

/** Returns the clockwise angle from the x axis to the line from `start` to `end`. */
export function getAngleDeg(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

/** Rotates clockwise on the plan, whose y axis points down. */
export function rotatePoint(point: Point, angleDeg: number, center: Point = { x: 0, y: 0 }): Point {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const { x, y } = subtractPoints(point, center);
  return addPoints(center, { x: x * cosine - y * sine, y: x * sine + y * cosine });
}
