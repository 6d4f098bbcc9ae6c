import { expect, it } from 'vitest';

import { areBoundsOverlapping } from '../../geometry/bounds';
import { layOutDimensions } from './dimensionsScene';

it('moves a dimension label along its line, away from a marker', () => {
  const wall = { start: { x: 0, y: 0 }, end: { x: 10, y: 0 } };
  const viewport = { widthPx: 400, heightPx: 400, pxPerM: 20, originXPx: 0, originYPx: 0 };
  const markerBounds = { minX: 89, minY: -31, maxX: 111, maxY: -9 };

  const dimensions = layOutDimensions([wall], viewport, 'metric', [markerBounds]);

  expect(dimensions.map(({ bounds }) => areBoundsOverlapping(bounds, markerBounds))).toEqual([
    false,
  ]);
});

it('moves a dimension label past the end of a line that markers cover', () => {
  const wall = { start: { x: 0, y: 0 }, end: { x: 10, y: 0 } };
  const viewport = { widthPx: 400, heightPx: 400, pxPerM: 20, originXPx: 0, originYPx: 0 };
  const markerBounds = { minX: 0, minY: -31, maxX: 200, maxY: -9 };

  const [{ bounds }] = layOutDimensions([wall], viewport, 'metric', [markerBounds]);

  expect(areBoundsOverlapping(bounds, markerBounds)).toBe(false);
});
