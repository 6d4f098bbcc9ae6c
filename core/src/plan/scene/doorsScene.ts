import { addPoints, getCrossProduct, scalePoint, subtractPoints } from '../../geometry/point';
import { getSegmentLength } from '../../geometry/segment';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import { buildPolylinePath, roundPixel, type Scene } from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { filterItemsByKind } from '../drawing';
import { getDoorOpening, getLeftNormal } from '../segments';
import { OUTLINE_WIDTH_PX } from './outlineScene';

// A wider opening is a sliding, folding or garage door, which is drawn without a swing.
const MAX_LEAF_WIDTH_M = 1.5;

function hasSwing(door: PlanItem): boolean {
  return getSegmentLength(getDoorOpening(door)) <= MAX_LEAF_WIDTH_M;
}

/** Returns the screen positions of the hinged jamb, the other jamb and the tip of the open leaf. */
export function getDoorSwingPoints(door: PlanItem, viewport: Viewport): [Point, Point, Point] {
  const { start, end } = getDoorOpening(door);
  const opening = { start: convertToScreen(start, viewport), end: convertToScreen(end, viewport) };
  const swing = door.doorSwing ?? 'startLeft';
  const [hinge, latch] = swing.startsWith('start')
    ? [opening.start, opening.end]
    : [opening.end, opening.start];
  if (!hasSwing(door)) return [hinge, latch, latch];
  const leafLengthPx = getSegmentLength(opening) * (swing.endsWith('Left') ? 1 : -1);
  return [hinge, latch, addPoints(hinge, scalePoint(getLeftNormal(opening), leafLengthPx))];
}

function buildDoorShapes(door: PlanItem, viewport: Viewport): Scene {
  const [hinge, latch, tip] = getDoorSwingPoints(door, viewport);
  const radius = roundPixel(getSegmentLength({ start: hinge, end: latch }));
  const isClockwise = getCrossProduct(subtractPoints(tip, hinge), subtractPoints(latch, hinge)) > 0;
  const arc = `A${radius} ${radius} 0 0 ${isClockwise ? 1 : 0} ${roundPixel(latch.x)} ${roundPixel(latch.y)}`;
  return [
    {
      type: 'path',
      d: buildPolylinePath([hinge, latch]),
      stroke: PALETTE.surface,
      strokeWidth: OUTLINE_WIDTH_PX + 1,
    },
    {
      type: 'path',
      d: buildPolylinePath([hinge, tip]) + (hasSwing(door) ? arc : ''),
      stroke: PALETTE.text,
      strokeWidth: 1,
    },
  ];
}

export function buildDoorsScene(planItems: readonly PlanItem[], viewport: Viewport): Scene {
  return filterItemsByKind(planItems, 'door').map((door) => ({
    type: 'group',
    id: door.id,
    children: buildDoorShapes(door, viewport),
  }));
}
