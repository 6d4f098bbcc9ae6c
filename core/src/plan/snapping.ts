import { compact, minBy } from 'es-toolkit';

import {
  addPoints,
  getDistance,
  getDotProduct,
  scalePoint,
  subtractPoints,
} from '../geometry/point';
import { listPolygonEdges } from '../geometry/polygon';
import { findNearestPointOnSegment, getDistanceToSegment, type Segment } from '../geometry/segment';
import type { Point } from '../records/fields';
import { filterItemsByKind, type PlanDrawing } from './drawing';
import { getLeftNormal } from './segments';

export const SNAP_RADIUS_PX = 12;
// Keeps a position at exactly the radius inside it, after the conversion from pixels to metres.
const RADIUS_TOLERANCE_M = 1e-9;

export interface Snap {
  type: 'vertex' | 'wall' | 'guide' | 'none';
  point: Point;
  /** Lines from the positions that `point` is aligned with. */
  guides: Segment[];
}

/** Lists the walls of the outline, then those of the rooms. */
export function listAllWalls({
  plan,
  planItems,
}: Pick<PlanDrawing, 'plan' | 'planItems'>): Segment[] {
  const rooms = filterItemsByKind(planItems, 'room');
  return [plan.outline, ...rooms.map(({ points }) => points)].flatMap((polygon) =>
    listPolygonEdges<Point>(polygon),
  );
}

export function findNearestWithin<Value>(
  values: readonly Value[],
  getDistanceM: (value: Value) => number,
  radiusM: number,
): Value | undefined {
  return minBy(
    values.filter((value) => getDistanceM(value) <= radiusM + RADIUS_TOLERANCE_M),
    getDistanceM,
  );
}

export function findNearestWall<Wall extends Segment>(
  point: Point,
  walls: readonly Wall[],
  radiusM: number,
): Wall | undefined {
  return findNearestWithin(walls, (wall) => getDistanceToSegment(point, wall), radiusM);
}

/** Snaps to the nearest vertex within `radiusM`, or else to the nearest wall. */
export function snapToWalls(point: Point, walls: readonly Segment[], radiusM: number): Snap {
  const vertex = findNearestWithin(
    walls.map(({ start }) => start),
    (start) => getDistance(point, start),
    radiusM,
  );
  if (vertex) return { type: 'vertex', point: { x: vertex.x, y: vertex.y }, guides: [] };
  const wall = findNearestWall(point, walls, radiusM);
  if (wall) return { type: 'wall', point: findNearestPointOnSegment(point, wall), guides: [] };
  return { type: 'none', point, guides: [] };
}

/** Gives `point` the x and the y of the `anchors` that are nearest on each axis. */
export function alignWithAnchors(point: Point, anchors: readonly Point[], radiusM: number): Snap {
  const xAnchor = findNearestWithin(anchors, ({ x }) => Math.abs(x - point.x), radiusM);
  const yAnchor = findNearestWithin(anchors, ({ y }) => Math.abs(y - point.y), radiusM);
  const end = { x: xAnchor?.x ?? point.x, y: yAnchor?.y ?? point.y };
  const guides = compact([xAnchor, yAnchor]).map((start) => ({ start, end }));
  return { type: guides.length > 0 ? 'guide' : 'none', point: end, guides };
}

/** Moves `point` onto the line that leaves the end of `wall` at a right angle. */
export function alignAtRightAngle(point: Point, wall: Segment, radiusM: number): Snap {
  const normal = getLeftNormal(wall);
  const end = addPoints(
    wall.end,
    scalePoint(normal, getDotProduct(subtractPoints(point, wall.end), normal)),
  );
  if (getDistance(point, end) > radiusM) return { type: 'none', point, guides: [] };
  return { type: 'guide', point: end, guides: [{ start: wall.end, end }] };
}

/** Snaps to `walls`, and aligns with `anchors` as far as that leaves the position on its wall. */
export function snapWithGuides(
  point: Point,
  walls: readonly Segment[],
  anchors: readonly Point[],
  radiusM: number,
): Snap {
  const snap = snapToWalls(point, walls, radiusM);
  if (snap.type === 'vertex') return snap;
  const alignment = alignWithAnchors(snap.point, anchors, radiusM);
  const wall = findNearestWall(point, walls, radiusM);
  if (!wall) return alignment;
  return {
    ...alignWithAnchors(findNearestPointOnSegment(alignment.point, wall), anchors, 0),
    type: 'wall',
  };
}
