import { findNearestPoint } from '../geometry/point';
import type { UnitSystem } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import { formatElevation, formatElevationValue } from '../units/format';
import { computeElevations, type NodeElevation } from './computeElevations';
import type { PlanNode } from './grid';
import { findOutlierNodeIds } from './outliers';
import { listForeignReadings } from './reference';
import { buildRoute } from './route';
import { listSurveyNodes, type SurveyNode } from './surveyNodes';
import { findElevationRange } from './surveySummary';

/** A survey's nodes, and the state of each. */
export interface ElevationGrid {
  /** Every node, in the order in which it is offered. */
  route: SurveyNode[];
  elevations: NodeElevation[];
  elevationsByNodeId: Map<string, NodeElevation>;
  outlierNodeIds: Set<string>;
  /** The nodes whose reading was taken against another reference. */
  foreignNodeIds: Set<string>;
}

/** Computes the fields of the grid that take one pass over the readings. */
export function indexElevations(
  content: SurveyContent,
): Omit<ElevationGrid, 'route' | 'outlierNodeIds'> {
  const elevations = computeElevations(content);
  return {
    elevations,
    elevationsByNodeId: new Map(elevations.map((elevation) => [elevation.nodeId, elevation])),
    foreignNodeIds: new Set(listForeignReadings(content).map(({ nodeId }) => nodeId)),
  };
}

export function buildElevationGrid(
  content: SurveyContent,
  earlierContent?: SurveyContent,
  addedNodes?: readonly PlanNode[],
): ElevationGrid {
  const index = indexElevations(content);
  const nodes = listSurveyNodes(content, earlierContent, addedNodes);
  const reference = index.elevations.find(({ reading }) => !reading);
  return {
    ...index,
    route: buildRoute(nodes, reference ?? { x: 0, y: 0 }),
    outlierNodeIds: findOutlierNodeIds(index.elevations, content.survey.gridSpacingM),
  };
}

export function findGridNode(grid: ElevationGrid, nodeId?: string): SurveyNode | undefined {
  return grid.route.find((node) => node.nodeId === nodeId);
}

/** Counts the nodes that are proposed and have no reading. */
export function countRemainingNodes({ route, elevationsByNodeId }: ElevationGrid): number {
  return route.filter((node) => node.isProposed && !elevationsByNodeId.has(node.nodeId)).length;
}

/** Returns the elevation of `previousNode` or, without one, the measured elevation nearest to `node`. */
export function getExpectedElevationMm(
  grid: ElevationGrid,
  node: Point,
  previousNode?: PlanNode,
): number {
  const previous = previousNode && grid.elevationsByNodeId.get(previousNode.nodeId);
  return (previous ?? findNearestPoint(grid.elevations, node))?.valueMm ?? 0;
}

/** Formats the count, minimum and maximum: `31 of 91 · −1.8 to 0.0 in`. */
export function formatGridProgress(grid: ElevationGrid, units: UnitSystem): string {
  const measuredCount = grid.elevations.length;
  const count = `${measuredCount} of ${measuredCount + countRemainingNodes(grid)}`;
  const range = findElevationRange(grid.elevations, units);
  if (!range) return `${count} points`;
  return `${count} · ${formatElevationValue(range.low.valueMm, units)} to ${formatElevation(range.high.valueMm, units)}`;
}
