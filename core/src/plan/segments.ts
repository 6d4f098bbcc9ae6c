import { getDirection, interpolatePoint } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { Point } from '../records/fields';
import type { PlanItem } from '../records/planItem';
import { getItemPosition } from './drawing';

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
