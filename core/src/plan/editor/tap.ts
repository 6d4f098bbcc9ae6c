import { findNearestPointOnSegment } from '../../geometry/segment';
import type { Point } from '../../records/fields';
import { findRoomAt } from '../drawing';
import { addVertex } from './commands';
import { addDraftPoint } from './draft';
import { addDoor, addPhotoPin, addPointCrack, addSymbol, startNote } from './placement';
import { findDimensionWall, findHitTarget, findSelectedElement } from './selection';
import type {
  PlanEditorContext,
  PlanEditorResult,
  PlanEditorState,
  PlanSelection,
  PlanTool,
} from './types';

type TapHandler = (
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
) => PlanEditorResult;

/** A tap on a dimension or a photo pin also opens its details. */
function selectElement(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const target = findHitTarget(point, undefined, context);
  if (target?.type === 'pin') return { state: { ...state, selection: target }, prompt: 'details' };
  const wall = findDimensionWall(point, context);
  if (wall)
    return {
      state: { ...state, selection: { type: 'wall', id: wall.wallKey } },
      prompt: 'details',
    };
  const room = findRoomAt(point, context.content.planItems);
  const roomSelection: PlanSelection | undefined = room && { type: 'item', id: room.id };
  return { state: { ...state, selection: target ?? roomSelection } };
}

function addOutlineVertex(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  if (context.content.plan.outline.length === 0) return addDraftPoint(state, point, context);
  const result = selectElement(state, point, context);
  const element = findSelectedElement(context.content, result.state.selection);
  if (element?.type !== 'wall' || result.prompt) return result;
  return addVertex(state, element.wall, findNearestPointOnSegment(point, element.wall), context);
}

function openOrAddPhotoPin(
  state: PlanEditorState,
  point: Point,
  context: PlanEditorContext,
): PlanEditorResult {
  const result = selectElement(state, point, context);
  return result.state.selection?.type === 'pin' ? result : addPhotoPin(state, point, context);
}

export const TAP_HANDLERS: Record<PlanTool, TapHandler> = {
  select: selectElement,
  outline: addOutlineVertex,
  door: addDoor,
  room: addDraftPoint,
  crack: addPointCrack,
  symbol: addSymbol,
  note: startNote,
  photoPin: openOrAddPhotoPin,
};
