import { getCrossProduct, getDistance, subtractPoints } from '../../geometry/point';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import { buildPolylinePath, roundPixel, type Scene } from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { getDoorSwing, hasSwing } from '../doorSwing';
import { filterItemsByKind } from '../drawing';
import { OUTLINE_WIDTH_PX } from './outlineScene';

/** Returns the screen positions of the hinged jamb, the other jamb and the tip of the open leaf. */
export function getDoorSwingPoints(door: PlanItem, viewport: Viewport): [Point, Point, Point] {
  const { hinge, latch, tip } = getDoorSwing(door);
  return [
    convertToScreen(hinge, viewport),
    convertToScreen(latch, viewport),
    convertToScreen(tip, viewport),
  ];
}

function buildDoorShapes(door: PlanItem, viewport: Viewport): Scene {
  const [hinge, latch, tip] = getDoorSwingPoints(door, viewport);
  const radius = roundPixel(getDistance(hinge, latch));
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
