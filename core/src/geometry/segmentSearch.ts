import Flatbush from 'flatbush';

import type { Point } from '../records/fields';
import { type Bounds, expandBounds, getBounds } from './bounds';
import { getDistanceToSegment, type Segment } from './segment';

/** Finds the segments within `radiusM` of `point`, in their original order. */
export type SegmentSearch = (point: Point, radiusM: number) => Segment[];

/** Returns a function that lists the indexes of the `segments` whose bounding box touches `bounds`. */
export function indexSegmentBounds(segments: readonly Segment[]): (bounds: Bounds) => number[] {
  // Flatbush throws for 0 items.
  if (segments.length === 0) return () => [];
  const index = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    const { minX, minY, maxX, maxY } = getBounds([start, end]);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }) => index.search(minX, minY, maxX, maxY);
}

export function createSegmentSearch(segments: readonly Segment[]): SegmentSearch {
  const listIndexesInBounds = indexSegmentBounds(segments);
  return (point, radiusM) =>
    listIndexesInBounds(expandBounds(getBounds([point]), radiusM))
      .sort((first, second) => first - second)
      .flatMap((index) => segments[index] ?? [])
      .filter((segment) => getDistanceToSegment(point, segment) <= radiusM);
}
