import { difference, isEqual } from 'es-toolkit';

import type { SurveyContent } from '../records/content';
import type { Reading } from '../records/reading';
import {
  buildElevationGrid,
  type ElevationGrid,
  findGridNode,
  indexElevations,
} from './elevationGrid';
import type { PlanNode } from './grid';
import { recheckOutliersNear } from './outliers';

/** Each reading costs a pass over the grid, so a rebuild is faster for a large pull. */
const MAX_UPDATED_READING_COUNT = 20;

interface GridInput {
  content: SurveyContent;
  earlierContent: SurveyContent | undefined;
  addedNodes: readonly PlanNode[] | undefined;
}

function omitReadings(input: GridInput): GridInput {
  return { ...input, content: { ...input.content, readings: [] } };
}

/** Lists the readings that `next` adds or replaces. Undefined when anything else differs. */
function listRecordedReadings(previous: GridInput, next: GridInput): Reading[] | undefined {
  if (!isEqual(omitReadings(previous), omitReadings(next))) return undefined;
  const recorded = difference(next.content.readings, previous.content.readings);
  const removed = difference(previous.content.readings, next.content.readings);
  const recordedNodeIds = new Set(recorded.map(({ nodeId }) => nodeId));
  return removed.every(({ nodeId }) => recordedNodeIds.has(nodeId)) ? recorded : undefined;
}

/** A reading anywhere else adds a node to the route, or makes it proposed. */
function isAtProposedNode({ nodeId, x, y }: Reading, grid: ElevationGrid): boolean {
  const node = findGridNode(grid, nodeId);
  return node !== undefined && node.isProposed && node.x === x && node.y === y;
}

/** Returns undefined when the route of `grid`, which was built from `previous`, may not fit `next`. */
function updateGrid(
  grid: ElevationGrid,
  previous: GridInput,
  next: GridInput,
): ElevationGrid | undefined {
  const readings = listRecordedReadings(previous, next);
  if (!readings || readings.length > MAX_UPDATED_READING_COUNT) return undefined;
  if (!readings.every((reading) => isAtProposedNode(reading, grid))) return undefined;

  const index = indexElevations(next.content);
  // A reading against another reference has no elevation, so its node would not be rechecked.
  if (readings.some(({ nodeId }) => index.foreignNodeIds.has(nodeId))) return undefined;

  const { gridSpacingM } = next.content.survey;
  let { outlierNodeIds } = grid;
  for (const reading of readings) {
    outlierNodeIds = recheckOutliersNear(reading, outlierNodeIds, index.elevations, gridSpacingM);
  }
  return { ...index, route: grid.route, outlierNodeIds };
}

/**
 * Returns `buildElevationGrid` for a screen that calls it after every edit. When the arguments differ
 * from the last call's only by readings on the route, it keeps the route and the distant outliers.
 */
export function createElevationGridSelector(): typeof buildElevationGrid {
  let previous: { input: GridInput; grid: ElevationGrid } | undefined;
  return (content, earlierContent, addedNodes) => {
    const input = { content, earlierContent, addedNodes };
    const updatedGrid = previous && updateGrid(previous.grid, previous.input, input);
    const grid = updatedGrid ?? buildElevationGrid(content, earlierContent, addedNodes);
    previous = { input, grid };
    return grid;
  };
}
