import { maxBy, minBy, sortBy } from 'es-toolkit';
import simplify from 'simplify-js';

import { getBounds, getBoundsCenter } from '../geometry/bounds';
import {
  addPoints,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  scalePoint,
  subtractPoints,
} from '../geometry/point';
import { isPolygonClockwise } from '../geometry/polygon';
import { getDistanceToSegment, type Segment } from '../geometry/segment';
import type { SegmentSearch } from '../geometry/segmentSearch';
import type { Point } from '../records/fields';

const COLLINEAR_TOLERANCE_M = 0.02;
// The rooms of a merged scan lie up to a wall's thickness away from its merged walls.
export const WALL_SNAP_RADIUS_M = 0.15;
const MIN_CORNER_SINE = 0.5;

function startPolygonAt(polygon: readonly Point[], vertex: Point | undefined): Point[] {
  const index = vertex ? polygon.indexOf(vertex) : 0;
  return [...polygon.slice(index), ...polygon.slice(0, index)];
}

/** Merges collinear vertices, and orders the others clockwise from the top left. */
export function cleanPolygon(polygon: readonly Point[]): Point[] {
  // Simplification keeps the first vertex, so that must be a true corner.
  const center = getBoundsCenter(getBounds(polygon));
  const farthestVertex = maxBy(polygon, (vertex) => getDistance(vertex, center));
  const ring = startPolygonAt(polygon, farthestVertex);
  const corners = simplify([...ring, ...ring.slice(0, 1)], COLLINEAR_TOLERANCE_M, true).slice(
    0,
    -1,
  );
  if (corners.length < 3) return [];
  const clockwise = isPolygonClockwise(corners) ? corners : corners.reverse();
  const topLeftVertex = minBy(clockwise, ({ x, y }) => x + y);
  return startPolygonAt(clockwise, topLeftVertex);
}

function projectOntoLine(point: Point, { start, end }: Segment): Point {
  const direction = getDirection(start, end);
  const distanceM = getDotProduct(subtractPoints(point, start), direction);
  return addPoints(start, scalePoint(direction, distanceM));
}

function areWallsAtCorner(first: Segment, second: Segment): boolean {
  const sine = getCrossProduct(
    getDirection(first.start, first.end),
    getDirection(second.start, second.end),
  );
  return Math.abs(sine) >= MIN_CORNER_SINE;
}

/** Moves a room's `vertex` onto the nearby walls, so that rooms share them. */
export function snapVertexToWalls(vertex: Point, findWallsNear: SegmentSearch): Point {
  const [nearestWall, ...otherWalls] = sortBy(findWallsNear(vertex, WALL_SNAP_RADIUS_M), [
    (wall) => getDistanceToSegment(vertex, wall),
  ]);
  if (!nearestWall) return vertex;
  const pointOnWall = projectOntoLine(vertex, nearestWall);
  const cornerWall = otherWalls.find((wall) => areWallsAtCorner(wall, nearestWall));
  return cornerWall ? projectOntoLine(pointOnWall, cornerWall) : pointOnWall;
}
