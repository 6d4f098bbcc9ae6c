import { addPoints, scalePoint } from '../geometry/point';
import { getSegmentLength } from '../geometry/segment';
import type { Point } from '../records/fields';
import type { PlanItem } from '../records/planItem';
import { getDoorOpening, getLeftNormal } from './segments';

// A wider opening is a sliding, folding or garage door, which is drawn without a swing.
const MAX_LEAF_WIDTH_M = 1.5;

export function hasSwing(door: PlanItem): boolean {
  return getSegmentLength(getDoorOpening(door)) <= MAX_LEAF_WIDTH_M;
}

/** Returns the plan positions of the hinged jamb, the other jamb and the tip of the open leaf. */
export function getDoorSwing(door: PlanItem): { hinge: Point; latch: Point; tip: Point } {
  const opening = getDoorOpening(door);
  const swing = door.doorSwing ?? 'startLeft';
  const [hinge, latch] = swing.startsWith('start')
    ? [opening.start, opening.end]
    : [opening.end, opening.start];
  if (!hasSwing(door)) return { hinge, latch, tip: latch };
  const leafLengthM = getSegmentLength(opening) * (swing.endsWith('Left') ? 1 : -1);
  return { hinge, latch, tip: addPoints(hinge, scalePoint(getLeftNormal(opening), leafLengthM)) };
}
