import { isEqual } from 'es-toolkit';

import { addPoints, getDistance, subtractPoints } from '../../geometry/point';
import { isSimplePolygon, listPolygonEdges } from '../../geometry/polygon';
import { findNearestPointOnSegment, type Segment } from '../../geometry/segment';
import { listWalls } from '../../geometry/walls';
import type { Point } from '../../records/fields';
import type { Vertex } from '../../records/plan';
import type { PlanItem } from '../../records/planItem';
import { filterItemsByKind, type PlanDrawing } from '../drawing';
import { arePointsCoincident, getDoorOpening, getMidpoint, isAttachedToWall } from '../segments';
import { fitDoorInWall, getDoorWidthM, isDoorInWall, isDoorReversed } from './doors';

const MIN_MOVE_M = 1e-6;

interface WallMove {
  before: Segment;
  after: Segment;
}

function hasMoved({ before, after }: WallMove): boolean {
  return getDistance(before.start, after.start) + getDistance(before.end, after.end) > MIN_MOVE_M;
}

/** Keeps `before` when rounding is the only difference, so that its record is not written again. */
function ignoreRounding(before: Point | undefined, after: Point): Point {
  return before && getDistance(before, after) <= MIN_MOVE_M ? before : { x: after.x, y: after.y };
}

function movePointWithWall(point: Point, { before, after }: WallMove): Point {
  if (arePointsCoincident(point, before.start)) return after.start;
  if (arePointsCoincident(point, before.end)) return after.end;
  const offset = subtractPoints(after.start, before.start);
  const isTranslation = getDistance(addPoints(before.end, offset), after.end) <= MIN_MOVE_M;
  return isTranslation ? addPoints(point, offset) : findNearestPointOnSegment(point, after);
}

function listOutlineMoves(before: readonly Vertex[], after: readonly Vertex[]): WallMove[] {
  const wallsByKey = new Map(listWalls(after).map((wall) => [wall.wallKey, wall]));
  return listWalls(before).map((wall) => ({
    before: wall,
    after: wallsByKey.get(wall.wallKey) ?? wall,
  }));
}

function listRoomMoves(
  planItems: readonly PlanItem[],
  editedRooms: readonly PlanItem[],
): WallMove[] {
  return filterItemsByKind(planItems, 'room').flatMap((room) => {
    const editedWalls = listPolygonEdges(
      editedRooms.find(({ id }) => id === room.id)?.points ?? [],
    );
    return listPolygonEdges(room.points).map((before, index) => ({
      before,
      after: editedWalls[index] ?? before,
    }));
  });
}

function moveRooms(planItems: readonly PlanItem[], outlineMoves: readonly WallMove[]): PlanItem[] {
  const moves = outlineMoves.filter(hasMoved);
  return filterItemsByKind(planItems, 'room').flatMap((room) => {
    const points = room.points.map((point) => {
      const move = moves.find(({ before }) => isAttachedToWall(point, before));
      return move ? ignoreRounding(point, movePointWithWall(point, move)) : point;
    });
    return isEqual(points, room.points) || !isSimplePolygon(points) ? [] : [{ ...room, points }];
  });
}

/** A door follows the outline. In a wall that two rooms share, it moves only when both rooms do. */
function findDoorMove(
  door: PlanItem,
  outlineMoves: readonly WallMove[],
  roomMoves: readonly WallMove[],
): WallMove | undefined {
  const holdsDoor = ({ before }: WallMove): boolean => isDoorInWall(door, before);
  const outlineMove = outlineMoves.find(holdsDoor);
  const moves = outlineMove ? [outlineMove] : roomMoves.filter(holdsDoor);
  return moves.every(hasMoved) ? moves[0] : undefined;
}

function moveDoors(
  planItems: readonly PlanItem[],
  outlineMoves: readonly WallMove[],
  editedRooms: readonly PlanItem[],
): PlanItem[] {
  const roomMoves = listRoomMoves(planItems, editedRooms);
  const movedWalls = [...outlineMoves, ...roomMoves].filter(hasMoved).map(({ before }) => before);
  return filterItemsByKind(planItems, 'door').flatMap((door) => {
    // This runs on each frame of a drag, and `findDoorMove` searches every wall.
    if (!movedWalls.some((wall) => isDoorInWall(door, wall))) return [];
    const move = findDoorMove(door, outlineMoves, roomMoves);
    if (!move) return [];
    const center = movePointWithWall(getMidpoint(getDoorOpening(door)), move);
    const jambs = fitDoorInWall(center, move.after, getDoorWidthM(door));
    if (isDoorReversed(door, move.before)) jambs.reverse();
    const points = jambs.map((jamb, index) => ignoreRounding(door.points[index], jamb));
    return isEqual(points, door.points) ? [] : [{ ...door, points }];
  });
}

/** Returns the rooms and doors that move when the plan's outline becomes `outline`. */
export function moveOutlineAttachments(
  { plan, planItems }: PlanDrawing,
  outline: readonly Vertex[],
): PlanItem[] {
  const outlineMoves = listOutlineMoves(plan.outline, outline);
  const rooms = moveRooms(planItems, outlineMoves);
  return [...rooms, ...moveDoors(planItems, outlineMoves, rooms)];
}

/** Returns the doors that move with the walls of `editedRoom`. */
export function moveRoomAttachments(
  { plan, planItems }: PlanDrawing,
  editedRoom: PlanItem,
): PlanItem[] {
  return moveDoors(planItems, listOutlineMoves(plan.outline, plan.outline), [editedRoom]);
}
