import { listPolylineSegments } from '../../geometry/polygon';
import type { Point } from '../../records/fields';
import { MM_PER_INCH, MM_PER_METER } from '../../units/conversion';
import { filterItemsByKind, getItemPosition } from '../drawing';
import {
  alignAtRightAngle,
  alignWithAnchors,
  listAllWalls,
  type Snap,
  SNAP_RADIUS_PX,
  snapToWalls,
  snapWithGuides,
} from '../snapping';
import type { PlanEditorContext, PlanEditorState } from './types';

const LENGTH_STEPS_M = { imperial: MM_PER_INCH / MM_PER_METER, metric: 0.01 };

export function getSnapRadiusM(
  { isSnapEnabled }: PlanEditorState,
  { viewport }: PlanEditorContext,
): number {
  return isSnapEnabled ? SNAP_RADIUS_PX / viewport.pxPerM : 0;
}

/** Rounds to the inch or centimetre, since a finger is no more precise than that. */
export function roundLengthM(
  lengthM: number,
  { isSnapEnabled }: PlanEditorState,
  { units }: PlanEditorContext,
): number {
  const stepM = LENGTH_STEPS_M[units];
  return isSnapEnabled ? Math.round(lengthM / stepM) * stepM : lengthM;
}

export function roundPosition(
  { x, y }: Point,
  state: PlanEditorState,
  context: PlanEditorContext,
): Point {
  return { x: roundLengthM(x, state, context), y: roundLengthM(y, state, context) };
}

/** Returns `context` without one plan item, so that a dragged item does not snap to itself. */
export function excludeItem(context: PlanEditorContext, itemId: string): PlanEditorContext {
  const planItems = context.content.planItems.filter(({ id }) => id !== itemId);
  return { ...context, content: { ...context.content, planItems } };
}

export function snapPosition(
  point: Point,
  state: PlanEditorState,
  context: PlanEditorContext,
): Snap {
  return snapToWalls(point, listAllWalls(context.content), getSnapRadiusM(state, context));
}

/** Away from the walls, a symbol lines up with the others of its kind, as in a row of piers. */
export function snapSymbol(
  point: Point,
  symbolId: string | undefined,
  state: PlanEditorState,
  context: PlanEditorContext,
): Snap {
  const snap = snapPosition(point, state, context);
  if (snap.type !== 'none') return snap;
  const anchors = filterItemsByKind(context.content.planItems, 'symbol')
    .filter((item) => item.symbolId === symbolId)
    .map(getItemPosition);
  return alignWithAnchors(point, anchors, getSnapRadiusM(state, context));
}

/** Snaps a vertex of a polygon to the walls, and aligns it with the polygon's `otherVertices`. */
export function snapPolygonVertex(
  point: Point,
  otherVertices: readonly Point[],
  state: PlanEditorState,
  context: PlanEditorContext,
): Snap {
  const radiusM = getSnapRadiusM(state, context);
  const wallSnap = snapWithGuides(point, listAllWalls(context.content), otherVertices, radiusM);
  if (wallSnap.type === 'vertex' || wallSnap.type === 'wall') return wallSnap;
  const alignment = alignWithAnchors(roundPosition(point, state, context), otherVertices, radiusM);
  const previousWall = listPolylineSegments(otherVertices).at(-1);
  return alignment.type === 'none' && previousWall
    ? alignAtRightAngle(alignment.point, previousWall, radiusM)
    : alignment;
}
