import { getDistance } from '../../geometry/point';
import { isPointInPolygon } from '../../geometry/polygon';
import type { Point } from '../../records/fields';
import { addDraftPoint, isDraftTool, snapDraftPoint } from './draft';
import { previewMove } from './move';
import { addDrawnItem, previewCrackStroke, previewRoomRectangle } from './placement';
import { validateResult } from './results';
import { findHitTarget, findSelectedItem, HIT_RADIUS_PX } from './selection';
import type {
  DragPreview,
  PlanDrag,
  PlanEditorContext,
  PlanEditorResult,
  PlanEditorState,
  PlanSelection,
} from './types';

/** A drag draws a crack, a rectangular room, or the next wall from the draft's last vertex. */
function isDrawingDrag(
  state: PlanEditorState,
  point: Point,
  { content, viewport }: PlanEditorContext,
): boolean {
  const lastPoint = state.draftPoints.at(-1);
  if (!lastPoint) return state.tool === 'crack' || state.tool === 'room';
  return (
    isDraftTool(state, content.plan) &&
    getDistance(point, lastPoint) * viewport.pxPerM <= 2 * HIT_RADIUS_PX
  );
}

function findDragTarget(
  { tool, selection }: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanSelection | undefined {
  const target = findHitTarget(point, selection, context);
  // A tool that adds items can adjust only the item that it has just added.
  if (tool !== 'select' && tool !== 'outline')
    return target?.id === selection?.id ? target : undefined;
  if (target) return target;
  // Rooms cover the plan, so only a selected one moves. A drag on any other pans.
  const room = findSelectedItem(context.content, selection, 'room');
  return room && isPointInPolygon(point, room.points) ? selection : undefined;
}

/** Leaves `state.drag` undefined when the drag should pan the canvas. */
export function startDrag(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorState {
  const drag = { start: point, end: point, points: [point] };
  if (isDrawingDrag(state, point, context)) return { ...state, selection: undefined, drag };
  const target = findDragTarget(state, point, context);
  return target
    ? { ...state, selection: { type: target.type, id: target.id }, drag: { ...drag, target } }
    : cancelDrag(state);
}

export function cancelDrag(state: PlanEditorState): PlanEditorState {
  return { ...state, drag: undefined, preview: undefined };
}

function previewDrag(
  state: PlanEditorState,
  drag: PlanDrag,
  context: PlanEditorContext,
): DragPreview {
  if (drag.target) return previewMove(state, drag, context);
  if (state.draftPoints.length > 0)
    return { edit: [], snap: snapDraftPoint(state, drag.end, context) };
  return state.tool === 'crack'
    ? previewCrackStroke(state, drag, context)
    : previewRoomRectangle(state, drag, context);
}

function extendDrag(drag: PlanDrag, point: Point): PlanDrag {
  return getDistance(drag.end, point) === 0
    ? drag
    : { ...drag, end: point, points: [...drag.points, point] };
}

export function continueDrag(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  if (!state.drag) return { state };
  const drag = extendDrag(state.drag, point);
  const preview = previewDrag(state, drag, context);
  const snapType = preview.snap?.type ?? 'none';
  return {
    state: { ...state, drag, preview },
    hasSnapped: snapType !== 'none' && snapType !== state.preview?.snap?.type,
  };
}

export function endDrag(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  if (!state.drag) return { state };
  const idleState = cancelDrag(state);
  if (!state.drag.target && state.draftPoints.length > 0)
    return addDraftPoint(idleState, point, context);
  const { edit } = previewDrag(state, extendDrag(state.drag, point), context);
  const [record] = edit;
  if (!record) return { state: idleState };
  if (!state.drag.target && record.recordType === 'planItem')
    return addDrawnItem(idleState, record, context);
  return validateResult(idleState, context, { state: idleState, edit });
}
