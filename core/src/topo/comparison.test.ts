import { describe, expect, test } from 'vitest';

import { createPositionNode } from '../elevations/grid';
import { compareSurveys } from './comparison';
import { describeComparison, formatComparisonPeriod } from './comparisonText';
import { listTopoFigures } from './figures';
import { createFloorSurvey, FLOOR_SHAPES, L_SHAPED_OUTLINE } from './testFloors';

type SurveyOptions = Partial<Parameters<typeof createFloorSurvey>[0]>;

/** Both surveys default to the same tilted floor. */
function compareFloors(earlier: SurveyOptions, later: SurveyOptions) {
  const shape = FLOOR_SHAPES.tilt;
  return compareSurveys(
    createFloorSurvey({ shape, date: Date.UTC(2026, 2, 12), ...earlier }),
    createFloorSurvey({ shape, ...later }),
    { contourIntervalMm: 5 },
  );
}

test('acceptance 6: a node at 0 and then at −12 mm has a difference of −12 mm', () => {
  const { change } = compareFloors(
    { shape: () => 0 },
    { shape: ({ x, y }) => (x === 6 && y === 3 ? -12 : 0) },
  );
  expect(change?.low).toMatchObject({ x: 6, y: 3, valueMm: -12 });
});

test('matches only the shared nodes of surveys with different spacings', () => {
  const { change } = compareFloors({ gridSpacingM: 1 }, { gridSpacingM: 1.5 });
  const row = change?.points.filter(({ y }) => y === 3).sort((first, second) => first.x - second.x);
  expect(row).toMatchObject([0, 3, 6, 9, 12].map((x) => ({ x, valueMm: 0 })));
});

test('matches a corner reading after its wall is corrected by 2 in', () => {
  const outline = L_SHAPED_OUTLINE.map((vertex) =>
    vertex.x === 12.8 ? { ...vertex, x: 12.8508 } : vertex,
  );
  const { change } = compareFloors({}, { outline });
  expect(change?.points.map(({ nodeId }) => nodeId)).toContain('vertex1');
});

test('gives the earlier and the later map one color scale', () => {
  const { earlier, later } = compareFloors(
    { shape: () => 0 },
    { shape: FLOOR_SHAPES.settledCorner },
  );
  expect([earlier.scale.limitMm, later.scale.limitMm]).toEqual([50, 50]);
});

test('reports no drop and no rise for an unchanged floor', () => {
  const { change } = compareFloors({}, {});
  expect(change && listTopoFigures(change, 'imperial').slice(0, 2)).toMatchObject([
    { value: 'None' },
    { value: 'None' },
  ]);
});

test('keeps fewer than 4 differences without a heat map', () => {
  const { change } = compareFloors({}, { nodes: [createPositionNode({ x: 6, y: 3 })] });
  expect(change).toMatchObject({ points: { length: 2 }, map: undefined });
});

test('formats the period in months', () => {
  expect(formatComparisonPeriod(compareFloors({}, {}))).toBe('Change over 10 months');
});

describe('references', () => {
  test('0.25 m apart give no warning', () => {
    expect(
      describeComparison(compareFloors({}, { reference: { x: 3.25, y: 6 } }), 'metric'),
    ).toEqual({ note: 'Changes are relative to the reference point.' });
  });

  test('0.26 m apart give a warning', () => {
    expect(
      describeComparison(compareFloors({}, { reference: { x: 3.26, y: 6 } }), 'metric').warning,
    ).toContain('0.26 m apart');
  });

  test('that differ cause no false change when both surveys measured one of them', () => {
    const { change } = compareFloors({}, { reference: { x: 9, y: 3 } });
    expect([change?.low?.valueMm, change?.high?.valueMm]).toEqual([
      expect.closeTo(0),
      expect.closeTo(0),
    ]);
  });

  test('are named by the survey whose point both measured', () => {
    const comparison = compareFloors({}, { reference: { x: 8.2, y: 2.2 } });
    expect(describeComparison(comparison, 'metric').note).toContain(
      'the Mar 12, 2026 reference point',
    );
  });

  test('that neither survey shares give no difference map', () => {
    expect(
      compareFloors({ reference: { x: 2.2, y: 5.2 } }, { reference: { x: 8.2, y: 2.2 } }).change,
    ).toBeUndefined();
  });
});
