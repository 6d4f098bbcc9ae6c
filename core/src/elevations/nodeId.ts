import type { Point } from '../records/fields';
import type { Vertex } from '../records/plan';
import { MM_PER_METER } from '../units/conversion';

const POSITION_NODE_ID_PATTERN = /^x(-?\d+)y(-?\d+)$/;

/** Returns the id of a node that is not a vertex: its position in whole millimetres. */
export function getPositionNodeId({ x, y }: Point): string {
  return `x${Math.round(x * MM_PER_METER)}y${Math.round(y * MM_PER_METER)}`;
}

/** Returns undefined when `nodeId` names a vertex that `outline` no longer has. */
export function findNodePosition(nodeId: string, outline: readonly Vertex[]): Point | undefined {
  const match = POSITION_NODE_ID_PATTERN.exec(nodeId);
  if (match) return { x: Number(match[1]) / MM_PER_METER, y: Number(match[2]) / MM_PER_METER };
  const vertex = outline.find(({ id }) => id === nodeId);
  return vertex && { x: vertex.x, y: vertex.y };
}
