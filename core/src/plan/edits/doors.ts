import { clamp } from 'es-toolkit';

import {
  addPoints,
  getDirection,
  getDistance,
  getDotProduct,
  scalePoint,
  subtractPoints,
} from '../../geometry/point';
import { findNearestPointOnSegment, getSegmentLength, type Segment } from '../../geometry/segment';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import type { PlanDrawing } from '../drawing';
import { getDoorOpening, getLeftNormal, getMidpoint, isAttachedToWall } from '../segments';
import { listAllWalls } from '../snapping';

type DoorSwing = NonNullable<PlanItem['doorSwing']>;

export const DOOR_WIDTH_RANGE_MM = { minMm: 300, maxMm: 6100 };

const NEXT_DOOR_SWINGS: Record<DoorSwing, DoorSwing> = {
  startLeft: 'startRight',
  startRight: 'endRight',
  endRight: 'endLeft',
  endLeft: 'startLeft',
};

/** Returns the jambs of a door in `wall`, centred as near to `center` as the wall's ends allow. */
export function fitDoorInWall(center: Point, wall: Segment, widthM: number): Point[] {
  const wallLengthM = getSegmentLength(wall);
  const halfWidthM = Math.min(widthM, wallLengthM) / 2;
  const centerDistanceM = clamp(
    getDistance(wall.start, findNearestPointOnSegment(center, wall)),
    halfWidthM,
    wallLengthM - halfWidthM,
  );
  const direction = getDirection(wall.start, wall.end);
  return [-halfWidthM, halfWidthM].map((offsetM) =>
    addPoints(wall.start, scalePoint(direction, centerDistanceM + offsetM)),
  );
}

/** Returns a swing to the side of `wall` that `point` is on, whose first flip changes the side. */
export function getSwingToward(point: Point, wall: Segment): DoorSwing {
  return getDotProduct(subtractPoints(point, wall.start), getLeftNormal(wall)) > 0
    ? 'startLeft'
    : 'endRight';
}

export function getDoorWidthM(door: PlanItem): number {
  return getSegmentLength(getDoorOpening(door));
}

export function isDoorInWall(door: PlanItem, wall: Segment): boolean {
  return door.points.every((jamb) => isAttachedToWall(jamb, wall));
}

/** Steps through the four combinations of side and hinge. */
export function flipDoorSwing(door: PlanItem): PlanItem {
  return { ...door, doorSwing: NEXT_DOOR_SWINGS[door.doorSwing ?? 'startLeft'] };
}

export function resizeDoor(door: PlanItem, widthM: number, drawing: PlanDrawing): PlanItem {
  const opening = getDoorOpening(door);
  const center = getMidpoint(opening);
  const direction = getDirection(opening.start, opening.end);
  const wall = listAllWalls(drawing).find((candidate) => isDoorInWall(door, candidate));
  if (!wall)
    return {
      ...door,
      points: [-0.5, 0.5].map((factor) =>
        addPoints(center, scalePoint(direction, factor * widthM)),
      ),
    };
  const points = fitDoorInWall(center, wall, widthM);
  return { ...door, points: isDoorReversed(door, wall) ? points.reverse() : points };
}

/** `doorSwing` depends on the order of the jambs, so an edit keeps that order. */
export function isDoorReversed(door: PlanItem, wall: Segment): boolean {
  const { start, end } = getDoorOpening(door);
  return getDotProduct(subtractPoints(end, start), subtractPoints(wall.end, wall.start)) < 0;
}
