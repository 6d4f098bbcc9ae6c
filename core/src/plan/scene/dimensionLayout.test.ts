import { expect, it } from 'vitest';

import type { Bounds } from '../../geometry/bounds';
import { createBoxShape, createSegmentShape } from '../../scene/obstacles';
import { type DimensionSide, layOutDimensions } from './dimensionLayout';
import type { PlanObstacles } from './planObstacles';

/** Runs from 0 to 200 px along the x axis. Its outside is above it. */
const WALL = { start: { x: 0, y: 0 }, end: { x: 10, y: 0 } };
const VIEWPORT = { widthPx: 400, heightPx: 400, pxPerM: 20, originXPx: 0, originYPx: 0 };

function findLabelCenter(obstacles: Partial<PlanObstacles>, side?: DimensionSide) {
  const allObstacles = { outline: [], lines: [], markers: [], ...obstacles };
  return layOutDimensions([WALL], VIEWPORT, 'metric', allObstacles, side).at(0)?.labelCenter;
}

function findLabelCenterBeside(markerBounds: Bounds) {
  return findLabelCenter({ markers: [createBoxShape(markerBounds)] });
}

it('centres a label outside its wall', () => {
  expect(findLabelCenter({})).toEqual({ x: 100, y: -20 });
});

it('moves a label along its line, away from a marker', () => {
  const center = findLabelCenterBeside({ minX: 89, minY: -31, maxX: 111, maxY: -9 });
  expect(center).toEqual({ x: 40, y: -20 });
});

it('moves a label inside when markers cover the outside', () => {
  const center = findLabelCenterBeside({ minX: 0, minY: -31, maxX: 200, maxY: -9 });
  expect(center?.y).toBeGreaterThan(0);
});

it('puts a label inside when that side is preferred', () => {
  expect(findLabelCenter({}, 'inside')?.y).toBeGreaterThan(0);
});

it('moves a label past the end of its line when markers cover both sides', () => {
  const center = findLabelCenterBeside({ minX: 0, minY: -31, maxX: 200, maxY: 31 });
  expect(center?.x).toBeLessThan(0);
});

it('puts no label beyond the opposite wall of a narrow recess', () => {
  const oppositeWall = createSegmentShape({ start: { x: 0, y: -8 }, end: { x: 200, y: -8 } });
  expect(findLabelCenter({ outline: [oppositeWall] })?.y).toBeGreaterThan(0);
});

it('leaves out a dimension without a free position', () => {
  expect(findLabelCenterBeside({ minX: -99, minY: -99, maxX: 299, maxY: 99 })).toBeUndefined();
});
