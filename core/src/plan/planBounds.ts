import { type Bounds, expandBounds, getBounds } from '../geometry/bounds';
import type { Point } from '../records/fields';
import { getDoorSwing } from './doorSwing';
import { filterItemsByKind, type PlanDrawing } from './drawing';

const PHOTO_PIN_MARGIN_M = 5;
const EMPTY_PLAN_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 14, maxY: 14 };

function listDrawnPoints({ plan, planItems }: PlanDrawing): Point[] {
  const doorTips = filterItemsByKind(planItems, 'door').map((door) => getDoorSwing(door).tip);
  return [...plan.outline, ...planItems.flatMap((item) => item.points), ...doorTips];
}

/** Returns the bounding box of everything on the plan; for an empty plan, a house-sized square. */
export function getPlanBounds(drawing: PlanDrawing): Bounds {
  const points = [...listDrawnPoints(drawing), ...drawing.photoPins];
  return points.length === 0 ? EMPTY_PLAN_BOUNDS : getBounds(points);
}

/** Pins do not count as drawing here, or each one would extend the bounds for the next. */
export function getPhotoPinBounds(drawing: PlanDrawing): Bounds {
  return expandBounds(getPlanBounds({ ...drawing, photoPins: [] }), PHOTO_PIN_MARGIN_M);
}
