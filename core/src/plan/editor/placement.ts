import { getBounds } from '../../geometry/bounds';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import { createPlanItem } from '../drawing';
import { fitDoorInWall, getDoorWidthM, getSwingToward } from '../edits/doors';
import { createPhotoPin, getNextCrackLabel, simplifyStroke } from '../edits/items';
import { findNearestWall, listAllWalls, SNAP_RADIUS_PX } from '../snapping';
import { addRecord, clearDraft } from './results';
import { findSelectedItem } from './selection';
import { snapPolygonVertex, snapPosition, snapSymbol } from './snapPointer';
import type {
  DragPreview,
  PlanDrag,
  PlanEditorContext,
  PlanEditorResult,
  PlanEditorState,
} from './types';

const DEFAULT_DOOR_WIDTHS_M = { imperial: 0.9144, metric: 0.9 };
const STROKE_TOLERANCE_PX = 1.5;
const MIN_ROOM_SIDE_PX = 8;

function createItem(
  { content, createId }: PlanEditorContext,
  fields: Parameters<typeof createPlanItem>[2],
): PlanItem {
  return createPlanItem(content.survey, createId(), fields);
}

function createCrack(context: PlanEditorContext, points: Point[]): PlanItem {
  return createItem(context, {
    kind: 'crack',
    points,
    label: getNextCrackLabel(context.content, context.surveys),
  });
}

/** A door needs a wall, so it snaps even with snapping off. It repeats the selected door's width. */
export function addDoor(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const { content, viewport, units } = context;
  const wall = findNearestWall(point, listAllWalls(content), SNAP_RADIUS_PX / viewport.pxPerM);
  if (!wall) return { state, error: 'Tap closer to a wall to add a door' };
  const previousDoor = findSelectedItem(content, state.selection, 'door');
  const widthM = previousDoor ? getDoorWidthM(previousDoor) : DEFAULT_DOOR_WIDTHS_M[units];
  const door = createItem(context, {
    kind: 'door',
    points: fitDoorInWall(point, wall, widthM),
    doorSwing: getSwingToward(point, wall),
  });
  return { ...addRecord(state, context, door), hasSnapped: true };
}

/** Repeats the selected symbol's rotation, so that a row of them takes one tap each. */
export function addSymbol(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const { symbolId, selection } = state;
  if (symbolId === undefined) return { state, error: 'Choose a symbol first' };
  const snap = snapSymbol(point, symbolId, state, context);
  const rotationDeg = findSelectedItem(context.content, selection, 'symbol')?.rotationDeg;
  const symbol = createItem(context, {
    kind: 'symbol',
    points: [snap.point],
    symbolId,
    rotationDeg,
  });
  return { ...addRecord(state, context, symbol), hasSnapped: snap.type !== 'none' };
}

/** A tap marks a crack that runs up a wall, and so has no length on the plan. */
export function addPointCrack(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const snap = snapPosition(point, state, context);
  return {
    ...addRecord(state, context, createCrack(context, [snap.point])),
    hasSnapped: snap.type !== 'none',
  };
}

export function addPhotoPin(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  return addRecord(state, context, createPhotoPin(context.content, context.createId(), point));
}

export function startNote(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const snap = snapPosition(point, state, context);
  return {
    state: { ...state, selection: undefined, draftPoints: [snap.point] },
    prompt: 'noteText',
    hasSnapped: snap.type !== 'none',
  };
}

/** Adds the note that `startNote` positioned, unless `text` is blank. */
export function addNote(
  state: PlanEditorState,
  text: string,
  context: PlanEditorContext,
): PlanEditorResult {
  const [position] = state.draftPoints;
  if (!position || text.trim() === '') return { state: clearDraft(state) };
  return addRecord(
    state,
    context,
    createItem(context, { kind: 'note', points: [position], text: text.trim() }),
  );
}

export function previewCrackStroke(
  state: PlanEditorState,
  { start, end, points }: PlanDrag,
  context: PlanEditorContext,
): DragPreview {
  const snap = snapPosition(end, state, context);
  const stroke = [snapPosition(start, state, context).point, ...points.slice(1, -1), snap.point];
  return { edit: [createCrack(context, stroke)], snap };
}

/** Simplifies a crack's stroke only now, because that is too slow for every move of a drag. */
export function addDrawnItem(
  state: PlanEditorState,
  item: PlanItem,
  context: PlanEditorContext,
): PlanEditorResult {
  const toleranceM = STROKE_TOLERANCE_PX / context.viewport.pxPerM;
  const points = item.kind === 'crack' ? simplifyStroke(item.points, toleranceM) : item.points;
  return addRecord(state, context, { ...item, points });
}

export function previewRoomRectangle(
  state: PlanEditorState,
  drag: PlanDrag,
  context: PlanEditorContext,
): DragPreview {
  const start = snapPolygonVertex(drag.start, [], state, context).point;
  const snap = snapPolygonVertex(drag.end, [], state, context);
  const { minX, minY, maxX, maxY } = getBounds([start, snap.point]);
  if (Math.min(maxX - minX, maxY - minY) * context.viewport.pxPerM < MIN_ROOM_SIDE_PX)
    return { edit: [], snap };
  const points = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  return { edit: [createItem(context, { kind: 'room', points })], snap };
}
