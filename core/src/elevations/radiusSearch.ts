import KDBush from 'kdbush';

import type { Point } from '../records/fields';

// A search returns a few points, so KDBush's default leaves of 64 would be scanned mostly in vain.
const LEAF_SIZE = 8;

/** Returns a function that finds the `points` within `radiusM` of `center`, in their original order. */
export function createRadiusSearch<Item extends Point>(
  points: readonly Item[],
): (center: Point, radiusM: number) => Item[] {
  const index = new KDBush(points.length, LEAF_SIZE);
  for (const { x, y } of points) index.add(x, y);
  index.finish();
  return (center, radiusM) =>
    index
      .within(center.x, center.y, radiusM)
      .sort((first, second) => first - second)
      .map((pointIndex) => points[pointIndex])
      .filter((point) => point !== undefined);
}
