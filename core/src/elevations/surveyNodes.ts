import { compact, differenceBy, memoize, uniqBy } from 'es-toolkit';

import { expandBounds, getBounds, isPointInBounds } from '../geometry/bounds';
import { formatIndexAsLetters } from '../geometry/walls';
import { filterItemsByKind, findRoomAt } from '../plan/drawing';
import type { SurveyContent } from '../records/content';
import type { Vertex } from '../records/plan';
import type { PlanItem } from '../records/planItem';
import {
  getGridIndex,
  type GridIndex,
  listCornerNodes,
  listGridNodes,
  type PlanNode,
  removeRedundantNodes,
} from './grid';
import { findNodePosition, getPositionNodeId } from './nodeId';

// Node positions are rounded to whole millimetres.
const GRID_LINE_TOLERANCE_M = 0.002;

export interface SurveyNode extends PlanNode, GridIndex {
  /** `F4` on the grid, `F4a` near that grid node, or `Corner 3`. */
  label: string;
  room: PlanItem | undefined;
  /** False for a node of a follow-up that the earlier survey did not measure. */
  isProposed: boolean;
}

/** Lists the reference and the nodes of the readings of `content`, as they lie on `outline`. */
function listMeasuredNodes(content: SurveyContent, outline: readonly Vertex[]): PlanNode[] {
  const nodes = content.readings.map(({ nodeId, x, y }) => ({
    nodeId,
    ...(findNodePosition(nodeId, outline) ?? { x, y }),
  }));
  const nodeId = content.survey.referenceNodeId;
  if (nodeId === undefined) return nodes;
  const position = findNodePosition(nodeId, outline);
  return position ? [{ nodeId, ...position }, ...nodes] : nodes;
}

/** Returns a function that labels each node once. Columns and rows count from the outline's top left. */
function createNodeLabeler({ plan, survey }: SurveyContent): (node: PlanNode) => string {
  const { gridSpacingM } = survey;
  const { minX, minY } = getBounds(plan.outline);
  const firstColumn = Math.ceil((minX - GRID_LINE_TOLERANCE_M) / gridSpacingM);
  const firstRow = Math.ceil((minY - GRID_LINE_TOLERANCE_M) / gridSpacingM);
  const cornerLabels = new Map(plan.outline.map(({ id }, index) => [id, `Corner ${index + 1}`]));
  const suffixCounts = new Map<string, number>();

  return (node) => {
    const cornerLabel = cornerLabels.get(node.nodeId);
    if (cornerLabel !== undefined) return cornerLabel;

    const { gridX, gridY } = getGridIndex(node, gridSpacingM);
    const column = formatIndexAsLetters(Math.max(gridX - firstColumn, 0));
    const gridLabel = `${column}${Math.max(gridY - firstRow, 0) + 1}`;
    const gridNodeId = getPositionNodeId({ x: gridX * gridSpacingM, y: gridY * gridSpacingM });
    if (node.nodeId === gridNodeId) return gridLabel;

    const suffixIndex = suffixCounts.get(gridLabel) ?? 0;
    suffixCounts.set(gridLabel, suffixIndex + 1);
    return gridLabel + formatIndexAsLetters(suffixIndex).toLowerCase();
  };
}

/** Returns `findRoomAt` for many nodes: bounding boxes spare it most of its polygon tests. */
function createRoomFinder(
  planItems: readonly PlanItem[],
): (node: PlanNode) => PlanItem | undefined {
  const rooms = filterItemsByKind(planItems, 'room').map((room) => ({
    room,
    bounds: expandBounds(getBounds(room.points), GRID_LINE_TOLERANCE_M),
  }));
  const listRoomsInRow = memoize((y: number) =>
    rooms.filter(({ bounds }) => bounds.minY <= y && y <= bounds.maxY),
  );
  return (node) => {
    const candidates = listRoomsInRow(node.y).filter(({ bounds }) => isPointInBounds(node, bounds));
    return findRoomAt(
      node,
      candidates.map(({ room }) => room),
    );
  };
}

/**
 * Lists every node that can be measured: those already measured in this survey or in
 * `earlierContent`, the outline's corners, the grid, and `addedNodes`, which have no reading yet.
 */
export function listSurveyNodes(
  content: SurveyContent,
  earlierContent?: SurveyContent,
  addedNodes: readonly PlanNode[] = [],
): SurveyNode[] {
  const { outline } = content.plan;
  const { gridSpacingM } = content.survey;
  const selectedNodes = [
    ...listMeasuredNodes(content, outline),
    ...(earlierContent ? listMeasuredNodes(earlierContent, outline) : []),
    ...addedNodes,
  ];
  const selectedNodeIds = new Set(selectedNodes.map(({ nodeId }) => nodeId));
  const gridNodes = listGridNodes(outline, gridSpacingM);
  const unselectedNodes = gridNodes.filter(({ nodeId }) => !selectedNodeIds.has(nodeId));
  const offGridNodes = differenceBy(selectedNodes, gridNodes, ({ nodeId }) => nodeId);
  const allNodes = [
    ...selectedNodes,
    ...listCornerNodes(outline),
    ...removeRedundantNodes(unselectedNodes, offGridNodes, gridSpacingM),
  ];

  const repeatsEarlierSurvey =
    earlierContent?.survey.gridSpacingM === gridSpacingM && earlierContent.readings.length > 0;
  const findRoom = createRoomFinder(content.planItems);
  const labelNode = createNodeLabeler(content);
  return uniqBy(allNodes, ({ nodeId }) => nodeId)
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map((node) => ({
      ...node,
      ...getGridIndex(node, gridSpacingM),
      label: labelNode(node),
      room: findRoom(node),
      isProposed: !repeatsEarlierSurvey || selectedNodeIds.has(node.nodeId),
    }));
}

/** Formats a node for a sentence or a heading: `Point F4`, `Corner 3`. */
export function formatNodeName({ label }: SurveyNode): string {
  return label.startsWith('Corner') ? label : `Point ${label}`;
}

/** Formats a node with its room: `Point F4 · Kitchen`. */
export function formatNodeLocation(node: SurveyNode): string {
  return compact([formatNodeName(node), node.room?.label]).join(' · ');
}
