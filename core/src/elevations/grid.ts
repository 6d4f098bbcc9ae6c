import { getBounds } from '../geometry/bounds';
import { isPointInPolygon } from '../geometry/polygon';
import type { Point } from '../records/fields';
import type { Vertex } from '../records/plan';
import { MM_PER_METER } from '../units/conversion';
import { getPositionNodeId } from './nodeId';
import { createRadiusSearch } from './radiusSearch';

/** Twice the readings that a survey can hold. */
const MAX_GRID_CELL_COUNT = 6000;
/** A grid node closer than this fraction of the spacing to another node would measure the same position. */
const MIN_SEPARATION_RATIO = 0.3;

export interface PlanNode extends Point {
  nodeId: string;
}

export interface GridIndex {
  gridX: number;
  gridY: number;
}

export function createPositionNode(position: Point): PlanNode {
  return {
    nodeId: getPositionNodeId(position),
    x: Math.round(position.x * MM_PER_METER) / MM_PER_METER,
    y: Math.round(position.y * MM_PER_METER) / MM_PER_METER,
  };
}

/** Returns the index of the grid node that is nearest to a position. */
export function getGridIndex({ x, y }: Point, gridSpacingM: number): GridIndex {
  return { gridX: Math.round(x / gridSpacingM), gridY: Math.round(y / gridSpacingM) };
}

export function listCornerNodes(outline: readonly Vertex[]): PlanNode[] {
  return outline.map(({ id, x, y }) => ({ nodeId: id, x, y }));
}

/** Removes the `candidates` that are too near to one of `existingNodes` to be worth measuring. */
export function removeRedundantNodes(
  candidates: readonly PlanNode[],
  existingNodes: readonly PlanNode[],
  gridSpacingM: number,
): PlanNode[] {
  const findWithinRadius = createRadiusSearch(existingNodes);
  return candidates.filter(
    (node) => findWithinRadius(node, gridSpacingM * MIN_SEPARATION_RATIO).length === 0,
  );
}

/** Lists the outline's corners and the grid nodes inside it. A very large plan gets every nth line. */
export function listGridNodes(outline: readonly Vertex[], gridSpacingM: number): PlanNode[] {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const cellCount = ((maxX - minX) * (maxY - minY)) / gridSpacingM ** 2;
  const stepM = gridSpacingM * Math.max(1, Math.ceil(Math.sqrt(cellCount / MAX_GRID_CELL_COUNT)));

  const innerNodes: PlanNode[] = [];
  for (let row = Math.floor(minY / stepM); row <= Math.ceil(maxY / stepM); row++) {
    for (let column = Math.floor(minX / stepM); column <= Math.ceil(maxX / stepM); column++) {
      const node = createPositionNode({ x: column * stepM, y: row * stepM });
      if (isPointInPolygon(node, outline)) innerNodes.push(node);
    }
  }
  const corners = listCornerNodes(outline);
  return [...corners, ...removeRedundantNodes(innerNodes, corners, gridSpacingM)];
}
