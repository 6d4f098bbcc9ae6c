import { expandBounds, getBounds } from '../../geometry/bounds';
import { addPoints, subtractPoints } from '../../geometry/point';
import { listPolygonEdges, listPolylineSegments } from '../../geometry/polygon';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import { createBoxShape, createSegmentShape, createShape, type Shape } from '../../scene/obstacles';
import type { Viewport } from '../../scene/viewport';
import { hasSwing } from '../doorSwing';
import { filterItemsByKind, getItemPosition, type PlanDrawing } from '../drawing';
import { listCrackScreenPoints } from './cracksScene';
import { getDoorSwingPoints } from './doorsScene';
import { MARKER_RADIUS_PX } from './markersScene';
import { convertAllToScreen } from './screenPoints';

/** What is drawn on a plan before its labels are laid out. */
export interface PlanObstacles {
  outline: readonly Shape[];
  /** Room walls and cracks. */
  lines: readonly Shape[];
  /** Doors, symbols, note icons and photo pins. */
  markers: readonly Shape[];
}

function createDoorShape(door: PlanItem, viewport: Viewport): Shape {
  const [hinge, latch, tip] = getDoorSwingPoints(door, viewport);
  if (!hasSwing(door)) return createShape([hinge, latch]);
  return createShape([hinge, latch, addPoints(latch, subtractPoints(tip, hinge)), tip]);
}

export function getPlanObstacles(
  { plan, planItems, photoPins }: PlanDrawing,
  viewport: Viewport,
): PlanObstacles {
  const listEdgeShapes = (polygon: readonly Point[]): Shape[] =>
    listPolygonEdges(convertAllToScreen(polygon, viewport)).map(createSegmentShape);
  const icons = planItems.filter(({ kind }) => kind === 'symbol' || kind === 'note');
  const centers = convertAllToScreen([...icons.map(getItemPosition), ...photoPins], viewport);
  return {
    outline: listEdgeShapes(plan.outline),
    lines: [
      ...filterItemsByKind(planItems, 'room').flatMap(({ points }) => listEdgeShapes(points)),
      ...filterItemsByKind(planItems, 'crack').flatMap((crack) =>
        listPolylineSegments(listCrackScreenPoints(crack, viewport)).map(createSegmentShape),
      ),
    ],
    markers: [
      ...centers.map((center) =>
        createBoxShape(expandBounds(getBounds([center]), MARKER_RADIUS_PX)),
      ),
      ...filterItemsByKind(planItems, 'door').map((door) => createDoorShape(door, viewport)),
    ],
  };
}
