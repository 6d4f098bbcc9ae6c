import { describe, expect, it } from 'vitest';

import { applySurveyEdit, type SurveyContent } from '../records/content';
import { createFloorSurvey, FLOOR_SHAPES } from '../topo/testFloors';
import { buildElevationGrid } from './elevationGrid';
import { createPositionNode } from './grid';
import { confirmRepeatedReading, createReading } from './readings';
import { addReading } from './testSurvey';

// The floor is about 32 mm low at this node.
const node = createPositionNode({ x: 9, y: 1.5 });
const contentWithWrongSign = addReading(
  createFloorSurvey({ shape: FLOOR_SHAPES.settledCorner }),
  node,
  32,
);

function listOutlierNodeIds(content: SurveyContent): string[] {
  return [...buildElevationGrid(content).outlierNodeIds];
}

function repeatReading(valueMm: number): SurveyContent {
  const reading = createReading(contentWithWrongSign.survey, node, valueMm);
  return applySurveyEdit(contentWithWrongSign, [
    confirmRepeatedReading(reading, contentWithWrongSign),
  ]);
}

describe('outliers', () => {
  it.each(Object.entries(FLOOR_SHAPES))(
    'flags nothing on a correctly measured %s',
    (_name, shape) => {
      expect(listOutlierNodeIds(createFloorSurvey({ shape }))).toEqual([]);
    },
  );

  it('flags a wrong sign, and none of its neighbours', () => {
    expect(listOutlierNodeIds(contentWithWrongSign)).toEqual([node.nodeId]);
  });

  it('clears the flag when the same value is entered again', () => {
    expect(listOutlierNodeIds(repeatReading(32))).toEqual([]);
  });

  it('keeps the flag when another distant value is entered', () => {
    expect(listOutlierNodeIds(repeatReading(60))).toEqual([node.nodeId]);
  });
});
