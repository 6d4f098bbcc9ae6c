import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getDistanceToSegment } from './segment';
import { createSegmentSearch } from './segmentSearch';

const coordinateArbitrary = fc.integer({ min: -20, max: 20 });
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
const segmentsArbitrary = fc.array(fc.record({ start: pointArbitrary, end: pointArbitrary }), {
  size: 'medium',
});

test('finds the segments that a linear search finds, in the same order', () =>
  fc.assert(
    fc.asyncProperty(segmentsArbitrary, pointArbitrary, fc.nat(5), (segments, point, radiusM) => {
      expect(createSegmentSearch(segments)(point, radiusM)).toEqual(
        segments.filter((segment) => getDistanceToSegment(point, segment) <= radiusM),
      );
    }),
    { seed: 4 },
  ));

test('finds nothing among 0 segments', () => {
  expect(createSegmentSearch([])({ x: 0, y: 0 }, 1)).toEqual([]);
});
