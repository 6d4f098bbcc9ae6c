import { compact, sortBy, upperFirst } from 'es-toolkit';

import { getDirection, getDistance, getDotProduct, subtractPoints } from '../geometry/point';
import { isPolygonClockwise, listPolygonEdges } from '../geometry/polygon';
import { findNearestPointOnSegment } from '../geometry/segment';
import type { UnitSystem } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import { MM_PER_INCH, MM_PER_METER } from '../units/conversion';
import { formatLength } from '../units/format';
import type { SurveyNode } from './surveyNodes';

const METERS_PER_INCH = MM_PER_INCH / MM_PER_METER;
const ON_WALL_TOLERANCE_M = METERS_PER_INCH / 2;
/** Two walls locate a point only when they meet at 30° or more. */
const MAX_PARALLEL_COSINE = Math.cos(Math.PI / 6);

export interface WallDistance {
  /** The point on the wall to which the tape runs. */
  wallPoint: Point;
  distanceM: number;
  /** The unit vector from the node toward the wall. */
  direction: Point;
}

/** Lists the distances to the edges of `polygon` that a tape from `point` meets at a right angle. */
function listPerpendicularDistances(point: Point, polygon: readonly Point[]): WallDistance[] {
  const outwardSign = isPolygonClockwise(polygon) ? 1 : -1;
  return listPolygonEdges(polygon).flatMap((edge) => {
    const along = getDirection(edge.start, edge.end);
    const wallPoint = findNearestPointOnSegment(point, edge);
    const overshootM = Math.abs(getDotProduct(subtractPoints(wallPoint, point), along));
    if (overshootM > ON_WALL_TOLERANCE_M) return [];

    const distanceM = getDistance(point, wallPoint);
    if (distanceM > ON_WALL_TOLERANCE_M) {
      return [{ wallPoint, distanceM, direction: getDirection(point, wallPoint) }];
    }
    const outward = { x: along.y * outwardSign, y: -along.x * outwardSign };
    return [{ wallPoint, distanceM: 0, direction: outward }];
  });
}

/** Finds the nearest wall, and the nearest wall across it. A room's sides count as walls. */
export function findNearestWalls(node: SurveyNode, content: SurveyContent): WallDistance[] {
  const rooms = node.room ? [node.room] : content.planItems.filter(({ kind }) => kind === 'room');
  const polygons = [...rooms.map(({ points }) => points), content.plan.outline];
  const [nearest, ...others] = sortBy(
    polygons.flatMap((polygon) => listPerpendicularDistances(node, polygon)),
    ['distanceM'],
  );
  if (!nearest) return [];
  const crossing = others.find(
    ({ direction }) => Math.abs(getDotProduct(direction, nearest.direction)) < MAX_PARALLEL_COSINE,
  );
  return compact([nearest, crossing]);
}

function getPlanSide({ x, y }: Point): string {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 'right' : 'left';
  return y > 0 ? 'bottom' : 'top';
}

function formatWallDistance({ distanceM, direction }: WallDistance, units: UnitSystem): string {
  const wallName = `${getPlanSide(direction)} wall`;
  if (distanceM === 0) return `at ${wallName}`;
  const wholeInchesM = Math.round(distanceM / METERS_PER_INCH) * METERS_PER_INCH;
  return `${formatLength(units === 'imperial' ? wholeInchesM : distanceM, units)} from ${wallName}`;
}

/** Names each wall by its side of the plan: `At top wall · 4' 0" from left wall`. */
export function formatWallDistances(distances: readonly WallDistance[], units: UnitSystem): string {
  return upperFirst(distances.map((distance) => formatWallDistance(distance, units)).join(' · '));
}
