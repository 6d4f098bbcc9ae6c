import { mean, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { listGridNodes } from '../elevations/grid';
import { isPointInPolygon } from '../geometry/polygon';
import type { Point } from '../records/fields';
import { roundElevationMm } from '../units/format';
import { interpolateIdw } from './interpolateIdw';
import { FLOOR_SHAPES, L_SHAPED_OUTLINE as outline } from './testFloors';
import { buildTopoMap, sampleElevationMm } from './topoMap';

const MAP_INPUT = { outline, gridSpacingM: 1.5, contourIntervalMm: 5 };
const FULL_GRID = listGridNodes(outline, 1.5);
// Every fifth node is skipped, and furniture covers a block of six.
const GAPPY_GRID = FULL_GRID.filter(
  ({ x, y }, index) => index % 5 !== 4 && !(x > 2 && x < 7 && y > 4 && y < 7),
);
const SAMPLE_POINTS = range(64)
  .flatMap((column) => range(82).map((row) => ({ x: 0.1 + column * 0.2, y: 0.1 + row * 0.2 })))
  .filter((point) => isPointInPolygon(point, outline));

function measureNodes(nodes: Point[], shape: (point: Point) => number) {
  return nodes.map((node) => ({ ...node, valueMm: roundElevationMm(shape(node), 'imperial') }));
}

describe('RMS error relative to weighting every reading', () => {
  const cases = Object.entries(FLOOR_SHAPES).flatMap(([shapeName, shape]) =>
    Object.entries({ full: FULL_GRID, gappy: GAPPY_GRID }).map(([gridName, nodes]) => {
      const elevations = measureNodes(nodes, shape);
      const topoMap = buildTopoMap({ ...MAP_INPUT, elevations });
      const getRmsErrorMm = (estimate: (point: Point) => number) =>
        Math.sqrt(mean(SAMPLE_POINTS.map((point) => (estimate(point) - shape(point)) ** 2)));
      const mapErrorMm = getRmsErrorMm((point) => sampleElevationMm(topoMap, point));
      const baselineErrorMm = getRmsErrorMm((point) =>
        interpolateIdw(elevations, point, elevations.length),
      );
      const title = `${shapeName}, ${gridName}: ${mapErrorMm.toFixed(2)} of ${baselineErrorMm.toFixed(2)} mm`;
      return { title, errorRatio: mapErrorMm / baselineErrorMm };
    }),
  );

  test.each(cases)('is lower for $title', ({ errorRatio }) => {
    expect(errorRatio).toBeLessThan(1);
  });

  test('averages half or less', () => {
    expect(mean(cases.map(({ errorRatio }) => errorRatio))).toBeLessThanOrEqual(0.5);
  });
});

test('never leaves the range of the readings', async () => {
  const coordinate = fc.integer({ min: 0, max: 1600 }).map((centimeters) => centimeters / 100);
  const elevation = fc.record({
    x: coordinate,
    y: coordinate,
    valueMm: fc.integer({ min: -500, max: 500 }),
  });
  const property = fc.asyncProperty(
    fc.array(elevation, { minLength: 4, maxLength: 40 }),
    (elevations) => {
      const { valuesMm } = buildTopoMap({ ...MAP_INPUT, elevations });
      const readingsMm = elevations.map(({ valueMm }) => valueMm);
      expect(Math.min(...valuesMm)).toBeGreaterThanOrEqual(Math.min(...readingsMm) - 1e-6);
      expect(Math.max(...valuesMm)).toBeLessThanOrEqual(Math.max(...readingsMm) + 1e-6);
    },
  );
  await fc.assert(property, { seed: 5 });
});

test('shows each reading at its node, including corners that are off the grid', () => {
  const elevations = measureNodes(FULL_GRID, FLOOR_SHAPES.settledCorner);
  const topoMap = buildTopoMap({ ...MAP_INPUT, elevations });
  for (const elevation of elevations)
    expect(sampleElevationMm(topoMap, elevation)).toBeCloseTo(elevation.valueMm);
});

test('draws no false ring around a reading on a uniform tilt', () => {
  const { bands } = buildTopoMap({
    ...MAP_INPUT,
    elevations: measureNodes(FULL_GRID, FLOOR_SHAPES.tilt),
  });
  const innerRings = bands
    .flatMap(({ rings }) => rings)
    .filter((ring) => ring.every((point) => isPointInPolygon(point, outline)));
  expect(innerRings).toEqual([]);
});

test('draws a level floor as one band', () => {
  expect(
    buildTopoMap({ ...MAP_INPUT, elevations: measureNodes(FULL_GRID, () => 0) }).bands,
  ).toHaveLength(1);
});

test('rejects fewer than 4 elevations', () => {
  const elevations = measureNodes(FULL_GRID.slice(0, 3), FLOOR_SHAPES.tilt);
  expect(() => buildTopoMap({ ...MAP_INPUT, elevations })).toThrow('at least 4 items, received 3');
});
