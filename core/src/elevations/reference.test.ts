import { describe, expect, it } from 'vitest';

import { applySurveyEdit, type SurveyContent } from '../records/content';
import { buildElevationGrid } from './elevationGrid';
import { convertForeignReadings, groupForeignReadings, isReferenceFixed } from './reference';
import { addReading, createTestSurvey } from './testSurvey';

describe('isReferenceFixed', () => {
  it('is false without readings', () => {
    expect(isReferenceFixed(createTestSurvey())).toBe(false);
  });

  it('is true after the first reading', () => {
    expect(isReferenceFixed(addReading(createTestSurvey(), { x: 2, y: 1 }, 4))).toBe(true);
  });
});

describe('two devices that chose different references offline', () => {
  const firstDevice = addReading(
    createTestSurvey({ reference: { x: 1, y: 1 } }),
    { x: 2, y: 1 },
    -4,
  );
  const secondDevice = addReading(
    createTestSurvey({ reference: { x: 3, y: 1 } }),
    { x: 4, y: 1 },
    -5,
  );
  const merged = applySurveyEdit(firstDevice, secondDevice.readings);
  const foreignNodeId = 'x4000y1000';

  function getConvertedElevationMm(content: SurveyContent): number | undefined {
    const edit = groupForeignReadings(content).flatMap((group) =>
      convertForeignReadings(content, group),
    );
    return buildElevationGrid(applySurveyEdit(content, edit)).elevationsByNodeId.get(foreignNodeId)
      ?.valueMm;
  }

  it('leave the readings of the losing reference out', () => {
    expect(buildElevationGrid(merged).elevations.map(({ valueMm }) => valueMm)).toEqual([0, -4]);
  });

  it('flag those readings', () => {
    expect([...buildElevationGrid(merged).foreignNodeIds]).toEqual([foreignNodeId]);
  });

  it('convert nothing while the references are unrelated', () => {
    expect(getConvertedElevationMm(merged)).toBeUndefined();
  });

  it('convert the readings once the losing reference is measured', () => {
    expect(getConvertedElevationMm(addReading(merged, { x: 3, y: 1 }, -10))).toBe(-15);
  });

  it('convert the readings when they include the winning reference', () => {
    const { readings } = addReading(secondDevice, { x: 1, y: 1 }, 10);
    expect(getConvertedElevationMm(applySurveyEdit(firstDevice, readings))).toBe(-15);
  });
});
