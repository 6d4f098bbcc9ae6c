import { minBy } from 'es-toolkit';

import { expandBounds, isPointInBounds } from '../../geometry/bounds';
import { getDistance } from '../../geometry/point';
import {
  getDistanceToBoundary,
  isPointInPolygon,
  listPolylineSegments,
} from '../../geometry/polygon';
import { getDistanceToSegment } from '../../geometry/segment';
import { listWalls, type Wall } from '../../geometry/walls';
import type { Point } from '../../records/fields';
import type { PhotoPin } from '../../records/photoPin';
import type { Vertex } from '../../records/plan';
import type { PlanItem } from '../../records/planItem';
import { convertToPlan, convertToScreen, type Viewport } from '../../scene/viewport';
import { getItemPosition, type PlanDrawing } from '../drawing';
import { listPlanDimensions } from '../scene/dimensionLayout';
import { getDoorSwingPoints } from '../scene/doorsScene';
import { MARKER_RADIUS_PX } from '../scene/markersScene';
import { getPlanObstacles } from '../scene/planObstacles';
import type { PlanEditorContext, PlanSelection } from './types';

/** Half of a 44 pt touch target. */
export const HIT_RADIUS_PX = 22;
const DIMENSION_MARGIN_PX = 14;

/** Subtracted from a distance, so that a small target wins over the wall that it lies on. */
const HIT_BIASES_PX = {
  roomVertex: MARKER_RADIUS_PX + 1,
  marker: MARKER_RADIUS_PX,
  vertex: MARKER_RADIUS_PX - 1,
  line: 4,
  wall: 0,
};

export type SelectedElement =
  | { type: 'item'; item: PlanItem }
  | { type: 'pin'; pin: PhotoPin }
  | { type: 'vertex'; vertex: Vertex }
  | { type: 'wall'; wall: Wall };

interface HitCandidate {
  selection: PlanSelection;
  distanceM: number;
  biasPx: number;
}

/** Returns undefined once the element is gone, as after an undo or a teammate's edit. */
export function findSelectedElement(
  { plan, planItems, photoPins }: PlanDrawing,
  selection: PlanSelection | undefined,
): SelectedElement | undefined {
  switch (selection?.type) {
    case 'item': {
      const item = planItems.find(({ id }) => id === selection.id);
      return item && { type: 'item', item };
    }
    case 'pin': {
      const pin = photoPins.find(({ id }) => id === selection.id);
      return pin && { type: 'pin', pin };
    }
    case 'vertex': {
      const vertex = plan.outline.find(({ id }) => id === selection.id);
      return vertex && { type: 'vertex', vertex };
    }
    case 'wall': {
      const wall = listWalls(plan.outline).find(({ wallKey }) => wallKey === selection.id);
      return wall && { type: 'wall', wall };
    }
    case undefined:
      return undefined;
  }
}

export function findSelectedItem(
  drawing: PlanDrawing,
  selection: PlanSelection | undefined,
  kind: PlanItem['kind'],
): PlanItem | undefined {
  const element = findSelectedElement(drawing, selection);
  return element?.type === 'item' && element.item.kind === kind ? element.item : undefined;
}

function getDistanceToItemM(point: Point, item: PlanItem, viewport: Viewport): number {
  if (item.points.length === 1) return getDistance(point, getItemPosition(item));
  if (item.kind !== 'door')
    return Math.min(
      ...listPolylineSegments(item.points).map((segment) => getDistanceToSegment(point, segment)),
    );
  const swingArea = getDoorSwingPoints(item, viewport).map((corner) =>
    convertToPlan(corner, viewport),
  );
  return isPointInPolygon(point, swingArea) ? 0 : getDistanceToBoundary(point, swingArea);
}

function listHitCandidates(
  point: Point,
  selection: PlanSelection | undefined,
  { content, viewport }: PlanEditorContext,
): HitCandidate[] {
  const room = findSelectedItem(content, selection, 'room');
  const roomVertices = room?.points.map((vertex, pointIndex): HitCandidate => ({
    selection: { type: 'item', id: room.id, pointIndex },
    distanceM: getDistance(point, vertex),
    biasPx: HIT_BIASES_PX.roomVertex,
  }));
  const pins = content.photoPins.map((pin): HitCandidate => ({
    selection: { type: 'pin', id: pin.id },
    distanceM: getDistance(point, pin),
    biasPx: HIT_BIASES_PX.marker,
  }));
  const items = content.planItems
    .filter(({ kind }) => kind !== 'room')
    .map((item): HitCandidate => ({
      selection: { type: 'item', id: item.id },
      distanceM: getDistanceToItemM(point, item, viewport),
      biasPx: item.points.length === 1 ? HIT_BIASES_PX.marker : HIT_BIASES_PX.line,
    }));
  const vertices = content.plan.outline.map((vertex): HitCandidate => ({
    selection: { type: 'vertex', id: vertex.id },
    distanceM: getDistance(point, vertex),
    biasPx: HIT_BIASES_PX.vertex,
  }));
  const walls = listWalls(content.plan.outline).map((wall): HitCandidate => ({
    selection: { type: 'wall', id: wall.wallKey },
    distanceM: getDistanceToSegment(point, wall),
    biasPx: HIT_BIASES_PX.wall,
  }));
  return [...(roomVertices ?? []), ...pins, ...items, ...vertices, ...walls];
}

/** Finds the marker, line or vertex under `point`. The inside of a room is not a hit. */
export function findHitTarget(
  point: Point,
  selection: PlanSelection | undefined,
  context: PlanEditorContext,
): PlanSelection | undefined {
  const { pxPerM } = context.viewport;
  const candidates = listHitCandidates(point, selection, context).filter(
    ({ distanceM }) => distanceM * pxPerM <= HIT_RADIUS_PX,
  );
  return minBy(candidates, ({ distanceM, biasPx }) => distanceM * pxPerM - biasPx)?.selection;
}

/** Finds the wall whose dimension label is under `point` and nearer to it than the wall itself. */
export function findDimensionWall(
  point: Point,
  { content, viewport, units }: PlanEditorContext,
): Wall | undefined {
  const screenPoint = convertToScreen(point, viewport);
  const obstacles = getPlanObstacles(content, viewport);
  const dimensions = listPlanDimensions(content.plan, viewport, units, obstacles).filter(
    ({ labelShape, line, wall }) =>
      isPointInBounds(screenPoint, expandBounds(labelShape, DIMENSION_MARGIN_PX)) &&
      getDistanceToSegment(screenPoint, line) < getDistanceToSegment(point, wall) * viewport.pxPerM,
  );
  return minBy(dimensions, ({ labelCenter }) => getDistance(screenPoint, labelCenter))?.wall;
}
