import { expect, test } from 'vitest';

import { interpolateIdw } from './interpolateIdw';

const ORIGIN = { x: 0, y: 0 };
const ELEVATIONS = [
  { x: 1, y: 0, valueMm: 10 },
  { x: 0, y: 2, valueMm: 20 },
  { x: -9, y: 0, valueMm: 400 },
];

test('weights each elevation by its inverse squared distance', () => {
  expect(interpolateIdw(ELEVATIONS, ORIGIN, 3)).toBeCloseTo(
    (10 + 20 / 4 + 400 / 81) / (1 + 1 / 4 + 1 / 81),
  );
});

test('ignores elevations beyond the nearest neighborCount', () => {
  expect(interpolateIdw(ELEVATIONS, ORIGIN, 2)).toBeCloseTo(12);
});

test('returns an elevation unchanged at its own position', () => {
  expect(interpolateIdw(ELEVATIONS, { x: 0, y: 2 }, 3)).toBe(20);
});

test('includes every elevation that ties with the farthest neighbor', () => {
  const elevations = [
    { x: 1, y: 0, valueMm: 10 },
    { x: -1, y: 0, valueMm: 30 },
  ];
  expect(interpolateIdw(elevations, ORIGIN, 1)).toBeCloseTo(20);
});

test('rejects an empty list', () => {
  expect(() => interpolateIdw([], ORIGIN, 4)).toThrow(RangeError);
});
