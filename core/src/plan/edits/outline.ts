import { takeWhile } from 'es-toolkit';

import { addPoints, getDirection, scalePoint } from '../../geometry/point';
import { listWalls, type Wall } from '../../geometry/walls';
import type { Point } from '../../records/fields';
import type { Vertex } from '../../records/plan';
import type { CreateId, SyncedRecord } from '../../records/syncedRecord';
import type { PlanDrawing } from '../drawing';
import { areSegmentsParallel } from '../segments';
import { moveOutlineAttachments } from './attachments';

/** Returns the plan with `outline`, and the rooms and doors that move with it. */
export function buildOutlineEdit(drawing: PlanDrawing, outline: Vertex[]): SyncedRecord[] {
  return [{ ...drawing.plan, outline }, ...moveOutlineAttachments(drawing, outline)];
}

/** Lists the other walls, starting with the one that follows `wall`. */
function listWallsAfter(outline: readonly Vertex[], wall: Wall): Wall[] {
  const walls = listWalls(outline);
  const index = walls.findIndex(({ wallKey }) => wallKey === wall.wallKey);
  return [...walls.slice(index + 1), ...walls.slice(0, index)];
}

function translateVertex(vertex: Vertex, offset: Point): Vertex {
  return { id: vertex.id, ...addPoints(vertex, offset) };
}

/** Moves the end of `wall`, and with it the next straight run of walls, which keeps its angle. */
export function resizeWall(outline: readonly Vertex[], wall: Wall, lengthM: number): Vertex[] {
  const otherWalls = listWallsAfter(outline, wall);
  const [nextWall = wall] = otherWalls;
  const movedWalls = areSegmentsParallel(wall, nextWall)
    ? []
    : takeWhile(otherWalls, (other) => areSegmentsParallel(other, nextWall));
  const movedIds = new Set([wall, ...movedWalls].map(({ end }) => end.id));
  const offset = scalePoint(getDirection(wall.start, wall.end), lengthM - wall.lengthM);
  return outline.map((vertex) =>
    movedIds.has(vertex.id) ? translateVertex(vertex, offset) : vertex,
  );
}

/** Moves `wall` by `offset`. A neighbour in line with it stays, joined by a new wall, as for a bay. */
export function translateWall(
  outline: readonly Vertex[],
  wall: Wall,
  offset: Point,
  createId: CreateId,
): Vertex[] {
  const otherWalls = listWallsAfter(outline, wall);
  const listRetainedVertices = (vertex: Vertex, neighbor: Wall | undefined): Vertex[] =>
    neighbor && areSegmentsParallel(wall, neighbor) ? [{ ...vertex, id: createId() }] : [];
  return outline.flatMap((vertex) => {
    if (vertex.id === wall.start.id)
      return [...listRetainedVertices(vertex, otherWalls.at(-1)), translateVertex(vertex, offset)];
    if (vertex.id === wall.end.id)
      return [translateVertex(vertex, offset), ...listRetainedVertices(vertex, otherWalls[0])];
    return [vertex];
  });
}

export function insertVertex(outline: readonly Vertex[], wall: Wall, newVertex: Vertex): Vertex[] {
  return outline.flatMap((vertex) =>
    vertex.id === wall.start.id ? [vertex, newVertex] : [vertex],
  );
}
