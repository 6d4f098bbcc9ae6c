import { LIMITS } from '../../api/limits';
import { addPoints, getDistance, scalePoint, subtractPoints } from '../../geometry/point';
import { isSimplePolygon, listPolylineSegments } from '../../geometry/polygon';
import { areSegmentsIntersecting, isPointOnSegment, type Segment } from '../../geometry/segment';
import type { Point } from '../../records/fields';
import type { Plan } from '../../records/plan';
import { getNewOutlineFields } from '../../underlay/attachUnderlay';
import { createPlanItem, type PlanDrawing } from '../drawing';
import { CROSSING_WALLS_ERROR, findExtentError, findPolygonError } from '../edits/validation';
import { arePointsCoincident } from '../segments';
import { type Snap, SNAP_RADIUS_PX } from '../snapping';
import { addRecord, clearDraft } from './results';
import { snapPolygonVertex } from './snapPointer';
import type { PlanEditorContext, PlanEditorResult, PlanEditorState, WallDirection } from './types';

const DIRECTION_VECTORS: Record<WallDirection, Point> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** Returns true when a tap adds a vertex to `state.draftPoints`. */
export function isDraftTool({ tool }: PlanEditorState, { outline }: Plan): boolean {
  return tool === 'room' || (tool === 'outline' && outline.length === 0);
}

/** Returns the polygon that Close makes. A draft with only square corners gets a square last one. */
export function completeDraft(points: readonly Point[]): Point[] {
  const walls = listPolylineSegments(points);
  const first = points[0];
  const lastWall = walls.at(-1);
  if (
    !first ||
    !lastWall ||
    !walls.every(isAxisAligned) ||
    isAxisAligned({ start: lastWall.end, end: first })
  )
    return [...points];
  const { start, end } = lastWall;
  const isVertical = Math.abs(start.x - end.x) < Math.abs(start.y - end.y);
  const squaredPoints = [
    ...points,
    isVertical ? { x: first.x, y: end.y } : { x: end.x, y: first.y },
  ];
  return isSimplePolygon(squaredPoints) ? squaredPoints : [...points];
}

function isAxisAligned({ start, end }: Segment): boolean {
  const corner = { x: start.x, y: end.y };
  return arePointsCoincident(corner, start) || arePointsCoincident(corner, end);
}

/** Moves the first vertex to the origin of the elevation grid, unless the outline was drawn around something. */
function alignWithGrid(points: Point[], { plan, planItems, photoPins }: PlanDrawing): Point[] {
  const [first] = points;
  if (!first || plan.underlay || planItems.length + photoPins.length > 0) return points;
  return points.map((point) => subtractPoints(point, first));
}

function savePolygon(
  state: PlanEditorState,
  points: Point[],
  context: PlanEditorContext,
): PlanEditorResult {
  const { content, createId } = context;
  const error = findPolygonError(points);
  if (error !== undefined) return { state, error };
  if (state.tool === 'room')
    return addRecord(
      state,
      context,
      createPlanItem(content.survey, createId(), { kind: 'room', points }),
    );
  const outline = alignWithGrid(points, content).map((point) => ({ ...point, id: createId() }));
  return {
    state: { ...clearDraft(state), tool: 'select' },
    edit: [{ ...content.plan, ...getNewOutlineFields(content.plan), outline }],
  };
}

export function closeDraft(state: PlanEditorState, context: PlanEditorContext): PlanEditorResult {
  if (!isDraftTool(state, context.content.plan)) return { state };
  return savePolygon(state, completeDraft(state.draftPoints), context);
}

function isCrossingDraft(points: readonly Point[], end: Point): boolean {
  const walls = listPolylineSegments(points);
  const lastWall = walls.pop();
  if (!lastWall) return false;
  const newWall = { start: lastWall.end, end };
  return (
    isPointOnSegment(end, lastWall) ||
    isPointOnSegment(lastWall.start, newWall) ||
    walls.some((wall) => areSegmentsIntersecting(wall, newWall))
  );
}

function findDraftError(
  { tool }: PlanEditorState,
  points: readonly Point[],
  point: Point,
): string | undefined {
  const maxVertexCount = tool === 'room' ? LIMITS.pointsPerPlanItem : LIMITS.verticesPerOutline;
  if (points.length >= maxVertexCount) return `A shape can have at most ${maxVertexCount} corners`;
  return isCrossingDraft(points, point)
    ? CROSSING_WALLS_ERROR
    : findExtentError([...points, point]);
}

/** Appends `point` to `points`. A wall that ends at the first vertex closes the polygon. */
function extendDraft(
  state: PlanEditorState,
  points: readonly Point[],
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const first = points[0];
  const last = points.at(-1);
  if (last && arePointsCoincident(last, point)) return { state };
  if (first && points.length >= 3 && arePointsCoincident(first, point))
    return savePolygon(state, [...points], context);
  const error = findDraftError(state, points, point);
  if (error !== undefined) return { state, error };
  return { state: { ...clearDraft(state), selection: undefined, draftPoints: [...points, point] } };
}

/** The first vertex attracts the pointer even with snapping off, so that the polygon can be closed. */
export function snapDraftPoint(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): Snap {
  const [first] = state.draftPoints;
  if (
    first &&
    state.draftPoints.length >= 3 &&
    getDistance(first, point) * context.viewport.pxPerM <= SNAP_RADIUS_PX
  )
    return { type: 'vertex', point: first, guides: [] };
  return snapPolygonVertex(point, state.draftPoints, state, context);
}

export function addDraftPoint(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const snap = snapDraftPoint(state, point, context);
  return {
    ...extendDraft(state, state.draftPoints, snap.point, context),
    hasSnapped: snap.type !== 'none',
  };
}

/** Without a tapped vertex, the first wall starts at the plan's origin. */
export function addDraftWall(
  state: PlanEditorState,
  direction: WallDirection,
  lengthM: number,
  context: PlanEditorContext,
): PlanEditorResult {
  if (!isDraftTool(state, context.content.plan)) return { state };
  const start = state.draftPoints.at(-1) ?? { x: 0, y: 0 };
  const points = state.draftPoints.length > 0 ? state.draftPoints : [start];
  return extendDraft(
    state,
    points,
    addPoints(start, scalePoint(DIRECTION_VECTORS[direction], lengthM)),
    context,
  );
}

export function undoDraftPoint(state: PlanEditorState): PlanEditorState {
  const { draftPoints, undoneDraftPoints } = state;
  return {
    ...state,
    draftPoints: draftPoints.slice(0, -1),
    undoneDraftPoints: [...undoneDraftPoints, ...draftPoints.slice(-1)],
  };
}

export function redoDraftPoint(state: PlanEditorState): PlanEditorState {
  const { draftPoints, undoneDraftPoints } = state;
  return {
    ...state,
    draftPoints: [...draftPoints, ...undoneDraftPoints.slice(-1)],
    undoneDraftPoints: undoneDraftPoints.slice(0, -1),
  };
}
