import KDBush from 'kdbush';

import type { Point } from '../records/fields';

// A search returns a few points, so KDBush's default leaves of 64 would be scanned mostly in vain.
const LEAF_SIZE = 8;

/** Indexes `points`, and returns a function that finds those within `radiusM` of `center`. */
export function createRadiusSearch<Item extends Point>(
  points: readonly Item[],
): (center: Point, radiusM: number) => Item[] {
  const index = new KDBush(points.length, LEAF_SIZE);
  for (const { x, y } of points) index.add(x, y);
  index.finish();
  return (center, radiusM) =>
    index.within(center.x, center.y, radiusM).flatMap((pointIndex) => points[pointIndex] ?? []);
}
