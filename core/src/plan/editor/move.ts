import { addPoints, getDotProduct, scalePoint, subtractPoints } from '../../geometry/point';
import { findNearestPointOnSegment, getSegmentLength } from '../../geometry/segment';
import type { Wall } from '../../geometry/walls';
import type { Point } from '../../records/fields';
import type { Vertex } from '../../records/plan';
import type { PlanItem } from '../../records/planItem';
import { getItemPosition } from '../drawing';
import { moveRoomAttachments } from '../edits/attachments';
import { fitDoorInWall, getDoorWidthM, isDoorReversed } from '../edits/doors';
import { buildOutlineEdit, translateWall } from '../edits/outline';
import { arePointsCoincident, getDoorOpening, getLeftNormal, getMidpoint } from '../segments';
import {
  alignWithAnchors,
  findNearestWall,
  findNearestWithin,
  listAllWalls,
  type Snap,
} from '../snapping';
import { findSelectedElement } from './selection';
import {
  excludeItem,
  getSnapRadiusM,
  roundLengthM,
  roundPosition,
  snapPolygonVertex,
  snapPosition,
  snapSymbol,
} from './snapPointer';
import type { DragPreview, PlanDrag, PlanEditorContext, PlanEditorState } from './types';

const WIDTH_TOLERANCE_M = 1e-6;

interface Move {
  offset: Point;
  state: PlanEditorState;
  context: PlanEditorContext;
}

function moveVertex(vertex: Vertex, { offset, state, context }: Move): DragPreview {
  const { outline } = context.content.plan;
  const anchors = outline.filter(({ id }) => id !== vertex.id);
  const snap = alignWithAnchors(
    addPoints(vertex, roundPosition(offset, state, context)),
    anchors,
    getSnapRadiusM(state, context),
  );
  const movedOutline = outline.map((other) =>
    other.id === vertex.id ? { ...other, ...snap.point } : other,
  );
  return { edit: buildOutlineEdit(context.content, movedOutline), snap };
}

/** A wall moves only across its own direction, and snaps into line with the other vertices. */
function moveWall(wall: Wall, { offset, state, context }: Move): DragPreview {
  const { content, createId } = context;
  const normal = getLeftNormal(wall);
  const getOffsetM = (point: Point): number =>
    getDotProduct(subtractPoints(point, wall.start), normal);
  const draggedM = getDotProduct(offset, normal);
  const otherVertices = content.plan.outline.filter(
    ({ id }) => id !== wall.start.id && id !== wall.end.id,
  );
  const anchor = findNearestWithin(
    otherVertices,
    (vertex) => Math.abs(getOffsetM(vertex) - draggedM),
    getSnapRadiusM(state, context),
  );
  const wallOffset = scalePoint(
    normal,
    anchor ? getOffsetM(anchor) : roundLengthM(draggedM, state, context),
  );
  const point = addPoints(getMidpoint(wall), wallOffset);
  if (arePointsCoincident(point, getMidpoint(wall))) return { edit: [] };
  return {
    edit: buildOutlineEdit(
      content,
      translateWall(content.plan.outline, wall, wallOffset, createId),
    ),
    snap: anchor && { type: 'guide', point, guides: [{ start: anchor, end: point }] },
  };
}

function moveDoor(door: PlanItem, { offset, context }: Move): DragPreview {
  const center = addPoints(getMidpoint(getDoorOpening(door)), offset);
  const widthM = getDoorWidthM(door);
  const longEnoughWalls = listAllWalls(context.content).filter(
    (wall) => getSegmentLength(wall) >= widthM - WIDTH_TOLERANCE_M,
  );
  const wall = findNearestWall(center, longEnoughWalls, Infinity);
  if (!wall) return { edit: [] };
  const points = fitDoorInWall(center, wall, widthM);
  if (isDoorReversed(door, wall)) points.reverse();
  return {
    edit: [{ ...door, points }],
    snap: { type: 'wall', point: findNearestPointOnSegment(center, wall), guides: [] },
  };
}

function moveRoomVertex(
  room: PlanItem,
  pointIndex: number,
  { offset, state, context }: Move,
): DragPreview {
  const vertex = room.points[pointIndex];
  if (!vertex) return { edit: [] };
  const otherVertices = [...room.points.slice(pointIndex + 1), ...room.points.slice(0, pointIndex)];
  const snap = snapPolygonVertex(
    addPoints(vertex, offset),
    otherVertices,
    state,
    excludeItem(context, room.id),
  );
  const movedRoom = {
    ...room,
    points: room.points.map((point) => (point === vertex ? snap.point : point)),
  };
  return { edit: [movedRoom, ...moveRoomAttachments(context.content, movedRoom)], snap };
}

/** Moves all points of `item` together. A room snaps by any of its vertices, other items by their first point. */
function translateItem(item: PlanItem, { offset, state, context }: Move): DragPreview {
  const snapContext = excludeItem(context, item.id);
  const snapHandle = (handle: Point): { handle: Point; snap: Snap } => {
    const point = addPoints(handle, offset);
    return {
      handle,
      snap:
        item.kind === 'symbol'
          ? snapSymbol(point, item.symbolId, state, snapContext)
          : snapPosition(point, state, snapContext),
    };
  };
  const candidates = item.kind === 'room' ? item.points.map(snapHandle) : [];
  const { handle, snap } =
    candidates.find((candidate) => candidate.snap.type === 'vertex') ??
    candidates.find((candidate) => candidate.snap.type === 'wall') ??
    snapHandle(getItemPosition(item));
  const movedItem = {
    ...item,
    points: item.points.map((point) => addPoints(snap.point, subtractPoints(point, handle))),
  };
  const doors = item.kind === 'room' ? moveRoomAttachments(context.content, movedItem) : [];
  return { edit: [movedItem, ...doors], snap };
}

export function previewMove(
  state: PlanEditorState,
  { target, start, end }: PlanDrag,
  context: PlanEditorContext,
): DragPreview {
  const move = { offset: subtractPoints(end, start), state, context };
  const element = findSelectedElement(context.content, target);
  switch (element?.type) {
    case 'vertex':
      return moveVertex(element.vertex, move);
    case 'wall':
      return moveWall(element.wall, move);
    case 'pin':
      return { edit: [{ ...element.pin, ...addPoints(element.pin, move.offset) }] };
    case 'item':
      if (target?.pointIndex !== undefined)
        return moveRoomVertex(element.item, target.pointIndex, move);
      return element.item.kind === 'door'
        ? moveDoor(element.item, move)
        : translateItem(element.item, move);
    case undefined:
      return { edit: [] };
  }
}
