import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applySurveyEdit, type SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import { createTombstone } from '../records/syncedRecord';
import {
  addExcludedGarage,
  createFloorSurvey,
  FLOOR_SHAPES,
  L_SHAPED_OUTLINE,
} from '../topo/testFloors';
import { buildElevationGrid } from './elevationGrid';
import { createPositionNode, listGridNodes } from './grid';
import { createElevationGridSelector } from './gridSelector';
import { createReading } from './readings';
import { addReading } from './testSurvey';

const GRID_SPACING_M = 1.5;
const gridNodes = listGridNodes(L_SHAPED_OUTLINE, GRID_SPACING_M);

/** Creates a survey that lacks every `gapInterval`th node. */
function createPartialSurvey(gapInterval: number): SurveyContent {
  const nodes = gridNodes.filter((_node, index) => index % gapInterval !== 0);
  return createFloorSurvey({ shape: FLOOR_SHAPES.dome, gridSpacingM: GRID_SPACING_M, nodes });
}

const EDITS = {
  record: addReading,
  recordOffGrid: (content, { x, y }, valueMm) => addReading(content, { x: x + 0.2, y }, valueMm),
  clear: (content, position) =>
    applySurveyEdit(content, [
      createTombstone(createReading(content.survey, createPositionNode(position), 0)),
    ]),
  moveReference: (content, position) =>
    applySurveyEdit(content, [
      { ...content.survey, referenceNodeId: createPositionNode(position).nodeId },
    ]),
  excludeRoom: addExcludedGarage,
} satisfies Record<
  string,
  (content: SurveyContent, position: Point, valueMm: number) => SurveyContent
>;

const coordinateArbitrary = fc.integer({ min: 0, max: 9 }).map((index) => index * GRID_SPACING_M);
const editArbitrary = fc.record({
  name: fc.oneof(
    { weight: 4, arbitrary: fc.constant('record') },
    {
      weight: 1,
      arbitrary: fc.constantFrom('recordOffGrid', 'clear', 'moveReference', 'excludeRoom'),
    },
  ),
  position: fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }),
  valueMm: fc.integer({ min: -60, max: 60 }),
});

describe('createElevationGridSelector', () => {
  it.each([
    { name: 'first survey', earlierContent: undefined },
    { name: 'follow-up', earlierContent: createPartialSurvey(3) },
  ])('equals buildElevationGrid after any edits of a $name', ({ earlierContent }) =>
    fc.assert(
      fc.asyncProperty(fc.array(editArbitrary, { minLength: 20 }), (edits) => {
        const selectGrid = createElevationGridSelector();
        let content = createPartialSurvey(2);
        for (const { name, position, valueMm } of edits) {
          content = EDITS[name](content, position, valueMm);
          expect(selectGrid(content, earlierContent)).toEqual(
            buildElevationGrid(content, earlierContent),
          );
        }
      }),
      { seed: 4, numRuns: 20 },
    ),
  );

  it('keeps the route when a node on it is measured', () => {
    const selectGrid = createElevationGridSelector();
    const content = createPartialSurvey(1);
    const { route } = selectGrid(content);

    expect(selectGrid(addReading(content, { x: 3, y: 3 }, 5)).route).toBe(route);
  });

  it('drops an outlier whose reading is replaced by one against another reference', () => {
    const selectGrid = createElevationGridSelector();
    const node = createPositionNode({ x: 3, y: 3 });
    const content = addReading(createPartialSurvey(5), node, 200);
    expect(selectGrid(content).outlierNodeIds).toContain(node.nodeId);

    const foreignReading = { ...createReading(content.survey, node, 0), referenceNodeId: 'other' };
    const grid = selectGrid(applySurveyEdit(content, [foreignReading]));

    expect(grid.outlierNodeIds).not.toContain(node.nodeId);
  });

  it('adds a node to the route when addedNodes changes', () => {
    const selectGrid = createElevationGridSelector();
    const content = createPartialSurvey(2);
    const node = createPositionNode({ x: 2.2, y: 2.2 });
    selectGrid(content);

    expect(selectGrid(content, undefined, [node]).route).toContainEqual(
      expect.objectContaining(node),
    );
  });
});
