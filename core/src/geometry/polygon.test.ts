import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Point } from '../records/fields';
import { rotatePoint, scalePoint } from './point';
import { getPolygonArea, isPointInPolygon, isPolygonClockwise, isSimplePolygon } from './polygon';

/** Vertices at equal angles around the origin, clockwise, each at its own distance. */
const starPolygonArbitrary = fc
  .array(fc.integer({ min: 1, max: 50 }), { minLength: 3, maxLength: 12 })
  .map((radiiM) =>
    radiiM.map((x, index) => rotatePoint({ x, y: 0 }, (360 * index) / radiiM.length)),
  );

async function checkStarPolygons(predicate: (polygon: Point[]) => boolean) {
  await fc.assert(fc.asyncProperty(starPolygonArbitrary, predicate), { seed: 4, numRuns: 500 });
}

describe('any star-shaped polygon', () => {
  it('is simple', () => checkStarPolygons(isSimplePolygon));

  it('is clockwise in one vertex order only', () =>
    checkStarPolygons(
      (polygon) => isPolygonClockwise(polygon) && !isPolygonClockwise([...polygon].reverse()),
    ));

  it('keeps its area when rotated', () =>
    checkStarPolygons(
      (polygon) =>
        Math.abs(
          getPolygonArea(polygon.map((vertex) => rotatePoint(vertex, 37, { x: 5, y: -8 }))) -
            getPolygonArea(polygon),
        ) < 1e-6,
    ));

  it('contains the positions up to each vertex and none beyond', () =>
    checkStarPolygons((polygon) =>
      polygon.every(
        (vertex) =>
          isPointInPolygon(scalePoint(vertex, 0.5), polygon) &&
          isPointInPolygon(vertex, polygon) &&
          !isPointInPolygon(scalePoint(vertex, 2), polygon),
      ),
    ));
});

describe('isSimplePolygon', () => {
  it.each([
    { name: 'crossing edges', xs: [0, 4, 0, 4], ys: [0, 0, 4, 4] },
    { name: 'a vertex on another edge', xs: [0, 4, 4, 2, 0], ys: [0, 0, 4, 0, 4] },
    { name: 'no area', xs: [0, 2, 4], ys: [0, 0, 0] },
    { name: 'a repeated vertex', xs: [0, 4, 4, 0], ys: [0, 0, 0, 4] },
  ])('rejects a polygon with $name', ({ xs, ys }) => {
    expect(isSimplePolygon(xs.map((x, index) => ({ x, y: ys[index] ?? 0 })))).toBe(false);
  });
});
